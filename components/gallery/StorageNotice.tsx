import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { StatusColors, StatusFills } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import {
  dismissStorageProblems,
  type StorageProblemCause,
  useStorageStatusStore,
} from "@/store/storageStatusStore";
import { formatList } from "@/systems/shared/text";
import { ignoreDoubleTap } from "@/utils/ignoreDoubleTap";

const MESSAGES: Record<StorageProblemCause, (records: string) => string> = {
  invalid: (records) =>
    `Crosstie had to reset your ${records}. Everything readable was kept.`,
  "read-error": (records) =>
    `Your ${records} did not load, so changes there will not be saved. Restart Crosstie to try again.`,
  "newer-version": (records) =>
    `A newer Crosstie saved your ${records}. That data is untouched, and changes there will not be saved until you update.`,
};

export function StorageNotice(): ReactNode {
  const problems = useStorageStatusStore((store) => store.problems);
  if (problems.length === 0) {
    return null;
  }
  const causes = [...new Set(problems.map(({ cause }) => cause))];
  return (
    <View style={styles.notice}>
      <View accessibilityRole="alert" accessible style={styles.texts}>
        <AppText color={StatusColors.degraded} variant="bodyStrong">
          Some saved data could not be read
        </AppText>
        {causes.map((cause) => {
          const recordLabels = problems
            .filter((problem) => problem.cause === cause)
            .map(({ recordLabel }) => recordLabel);
          return (
            <AppText key={cause}>
              {MESSAGES[cause](formatList(recordLabels))}
            </AppText>
          );
        })}
      </View>
      <IconButton
        accessibilityLabel="Dismiss the notice"
        iconName="close"
        onPress={() => ignoreDoubleTap(dismissStorageProblems)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "flex-start",
    borderWidth: 1,
    borderColor: StatusColors.degraded,
    borderRadius: Radius.panel,
    backgroundColor: StatusFills.degraded,
  },
  texts: {
    flex: 1,
    gap: Spacing.xs,
    paddingLeft: Spacing.md,
    paddingVertical: Spacing.md,
  },
});
