import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Colors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { Typography } from "@/constants/typography";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { openConsequences, type QuizParameter } from "@/utils/navigation";

const VERTICAL_INSET = 2 * (Spacing.sm + 1);

interface SummaryBannerProps {
  quiz?: QuizParameter;
  /** Null shows the hint. */
  summary: string | null;
}

/** The summary or the hint, in a slot that fits the longest summary, so that the drawing never moves. */
export function SummaryBanner({
  summary,
  quiz,
}: SummaryBannerProps): ReactNode {
  const { isTablet, fontScale } = useWindowLayout();
  const variant = isTablet ? "lead" : "bodyMedium";
  const lineCount = isTablet ? 2 : Math.ceil(2 * fontScale);
  const minHeight =
    lineCount * Typography[variant].lineHeight * fontScale + VERTICAL_INSET;
  if (summary === null) {
    return (
      <View style={[styles.slot, { minHeight }]}>
        <Icon color={Colors.mutedText} name="hand-left-outline" />
        <AppText color={Colors.mutedText} style={styles.hint}>
          Tap a part to fail it. Hold to see what it does.
        </AppText>
      </View>
    );
  }
  return (
    <SpringPressable
      accessibilityHint="Opens every consequence"
      accessibilityLabel={summary}
      onPress={() => openConsequences(quiz)}
      style={[styles.slot, styles.banner, { minHeight }]}
      testID="summary-banner"
    >
      <AppText style={styles.summary} variant={variant}>
        {summary}
      </AppText>
      <Icon color={Colors.accent} name="chevron-forward" size={16} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  banner: {
    paddingLeft: Spacing.md,
    paddingRight: Spacing.sm,
    paddingVertical: Spacing.sm,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.panel,
    backgroundColor: Colors.surface,
  },
  summary: { flex: 1 },
  hint: { flexShrink: 1, marginLeft: Spacing.sm },
});
