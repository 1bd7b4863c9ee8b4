import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Switch } from "react-native";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Colors, StatusColors } from "@/constants/colors";
import {
  ABOUT_NOTICES,
  DISCLAIMERS,
  type Notice,
  PRIVACY_NOTICES,
} from "@/data/notices";
import { countExploredCards, useProgressStore } from "@/store/progressStore";
import { setSoundEnabled, useSettingsStore } from "@/store/settingsStore";
import { openRoute } from "@/utils/navigation";
import { formatCount } from "@/utils/text";

function renderNotice({ title, text }: Notice): ReactNode {
  return <ListRow detail={text} key={title} title={title} />;
}

export default function SettingsRoute(): ReactNode {
  const soundEnabled = useSettingsStore((store) => store.soundEnabled);
  const exploredCount = useProgressStore(countExploredCards);
  const answeredCount = useProgressStore((store) => store.quizRecords.length);
  const hasProgress = exploredCount + answeredCount > 0;
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <ListSection title="Training">
        <ListRow
          accessory={
            <Switch
              accessibilityLabel="Sound"
              ios_backgroundColor={Colors.border}
              onValueChange={setSoundEnabled}
              thumbColor={Colors.text}
              trackColor={{ false: Colors.border, true: StatusColors.normal }}
              value={soundEnabled}
            />
          }
          detail="Fire bell, wailer, siren and caution beeper"
          icon={{ name: "volume-medium-outline", color: Colors.accent }}
          title="Sound"
        />
        <ListRow
          detail={
            hasProgress
              ? `${formatCount(exploredCount, "card")} explored, ${formatCount(answeredCount, "scenario")} answered`
              : "Nothing to reset"
          }
          icon={{
            name: "trash-outline",
            color: hasProgress ? StatusColors.failed : Colors.dimText,
          }}
          onPress={hasProgress ? () => openRoute("/reset-progress") : undefined}
          title="Reset progress"
        />
      </ListSection>
      <ListSection title="Disclaimers">
        {DISCLAIMERS.map(renderNotice)}
      </ListSection>
      <ListSection title="Privacy">
        {PRIVACY_NOTICES.map(renderNotice)}
      </ListSection>
      <ListSection title="About">
        <ListRow
          detail={`Version ${Constants.expoConfig?.version}`}
          title="Crosstie"
        />
        {ABOUT_NOTICES.map(renderNotice)}
        <ListRow
          detail="IBM Plex Sans, under the SIL Open Font License 1.1"
          onPress={() => openRoute("/font-license")}
          title="Font license"
        />
      </ListSection>
    </ScrollScreen>
  );
}
