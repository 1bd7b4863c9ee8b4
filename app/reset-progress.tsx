import { router } from "expo-router";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { ListRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/Sheet";
import { getOutcomeIcon } from "@/components/ui/statusIcons";
import { resetProgress } from "@/store/progressStore";
import { ignoreDoubleTap } from "@/utils/ignoreDoubleTap";
import { closeRoute } from "@/utils/navigation";

function confirmReset(): void {
  ignoreDoubleTap(() => {
    resetProgress();
    router.back();
  });
}

export default function ResetProgressRoute(): ReactNode {
  return (
    <Sheet
      footer={
        <ButtonPair
          primary={{ label: "Reset", variant: "danger", onPress: confirmReset }}
          secondary={{ label: "Cancel", onPress: closeRoute }}
        />
      }
      title="Reset progress?"
    >
      <AppText variant="lead">This cannot be undone.</AppText>
      <Panel>
        <ListRow
          icon={getOutcomeIcon("lost")}
          text="are cleared from every card"
          title="Explored ticks"
        />
        <ListRow
          icon={getOutcomeIcon("lost")}
          text="is erased, so every scenario is new again"
          title="Quiz history"
        />
        <ListRow
          icon={getOutcomeIcon("kept")}
          text="stay as they are"
          title="Your failures and settings"
        />
      </Panel>
    </Sheet>
  );
}
