import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Colors, StatusColors } from "@/constants/colors";
import { aircraft } from "@/data/aircraft";
import { findUnmetPrecondition } from "@/simulation/failureSet";
import { getActionLabel, getStatusLabel } from "@/simulation/statusLabels";
import { toggleComponent } from "@/store/aircraftStore";
import type { ComponentRole } from "@/types/component";
import { openPartInfo, type QuizParameter } from "@/utils/navigation";
import { getPartIcon, type PartProps } from "./partProps";

const SHORT_ACTION_LABELS: Record<
  ComponentRole,
  { set: string; clear: string }
> = {
  part: { set: "Fail", clear: "Restore" },
  event: { set: "Set", clear: "Clear" },
  action: { set: "Select", clear: "Deselect" },
};

function ToggleButton({
  component: { id, name, role },
  state,
}: PartProps): ReactNode {
  const isDisabled = findUnmetPrecondition(aircraft, state, id) !== undefined;
  const labels = SHORT_ACTION_LABELS[role];
  return (
    <SpringPressable
      accessibilityLabel={`${name}: ${getActionLabel(aircraft, state, id)}`}
      isDisabled={isDisabled}
      onPress={() => toggleComponent(id)}
      style={styles.button}
    >
      <AppText
        color={isDisabled ? StatusColors.unavailable : Colors.accent}
        variant="bodyStrong"
      >
        {state.failedIds.includes(id) ? labels.clear : labels.set}
      </AppText>
    </SpringPressable>
  );
}

export function PartRow({
  component,
  state,
  quiz,
}: PartProps & { quiz: QuizParameter }): ReactNode {
  return (
    <ListRow
      accessory={
        component.failable &&
        !quiz && <ToggleButton component={component} state={state} />
      }
      detail={getStatusLabel(aircraft, state, component.id)}
      icon={getPartIcon(state, component.id)}
      onPress={() => openPartInfo(component.id, quiz)}
      title={component.name}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "flex-end", justifyContent: "center", minWidth: 60 },
});
