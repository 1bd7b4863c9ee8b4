import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Colors, StatusColors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import type { QuizRound } from "@/store/quizStore";

/** One segment per question. A missed one is hollow. */
export function RoundProgress({
  round: { questions, results },
}: {
  round: QuizRound;
}): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      {questions.map(({ id }, index) => (
        <View
          key={id}
          style={[
            styles.segment,
            index === results.length && styles.current,
            index < results.length && styles[results[index]],
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    alignSelf: "stretch",
    gap: Spacing.xs,
    paddingHorizontal: Spacing.lg,
    paddingBottom: Spacing.md,
  },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: Radius.chip,
    backgroundColor: Colors.border,
  },
  current: { backgroundColor: Colors.accent },
  got: { backgroundColor: StatusColors.normal },
  missed: {
    borderWidth: 1.5,
    borderColor: StatusColors.degraded,
    backgroundColor: "transparent",
  },
});
