import { router } from "expo-router";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { StatusTextColors } from "@/constants/colors";
import { aircraft } from "@/data/aircraft";
import { findUnmetPrecondition } from "@/simulation/failureSet";
import { getActionLabel } from "@/simulation/statusLabels";
import { toggleComponent } from "@/store/aircraftStore";
import type { ComponentId } from "@/types/condition";
import { ignoreDoubleTap } from "@/utils/ignoreDoubleTap";
import type { PartProps } from "./partProps";

/** The sheet closes, so that the user sees the cascade. */
function toggleAndClose(id: ComponentId): void {
  ignoreDoubleTap(() => {
    toggleComponent(id);
    router.back();
  });
}

/** The main button of Part info, with what is needed first if it is disabled. */
export function PartAction({
  component: { id, role },
  state,
}: PartProps): ReactNode {
  const unmetPrecondition = findUnmetPrecondition(aircraft, state, id);
  const addsFailure = role !== "action" && !state.failedIds.includes(id);
  return (
    <>
      {unmetPrecondition && (
        <AppText
          color={StatusTextColors.degraded}
          isCentered
          variant="bodyMedium"
        >
          {unmetPrecondition.requirement}
        </AppText>
      )}
      <Button
        isDisabled={unmetPrecondition !== undefined}
        label={getActionLabel(aircraft, state, id)}
        onPress={() => toggleAndClose(id)}
        variant={addsFailure ? "danger" : "primary"}
      />
    </>
  );
}
