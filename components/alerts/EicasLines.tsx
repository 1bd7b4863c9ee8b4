import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Colors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import type { TextVariant } from "@/constants/typography";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import type { AlertDef } from "@/types/content";
import { describeLines } from "@/utils/alertText";
import { openRoute, type QuizParameter } from "@/utils/navigation";
import { EicasLine } from "./EicasLine";

/** Narrow enough to wrap "+11 more", which leaves room for the longest line beside it. */
const MORE_TEXT_WIDTH = 32;

interface EicasLinesProps {
  columnCount: number;
  isAlertingAvailable: boolean;
  lines: readonly AlertDef[];
  quiz: QuizParameter;
  rowCount: number;
  variant: TextVariant;
}

/** The lines that fit and a count of the rest. A tap opens the full list. */
export function EicasLines({
  lines,
  isAlertingAvailable,
  rowCount,
  columnCount,
  quiz,
  variant,
}: EicasLinesProps): ReactNode {
  const { fontScale } = useWindowLayout();
  if (lines.length === 0) {
    return (
      <View accessible style={styles.message}>
        {!isAlertingAvailable && (
          <AppText variant="bodyStrong">EICAS unavailable</AppText>
        )}
        <AppText color={Colors.mutedText}>
          {isAlertingAvailable
            ? "No alerts"
            : "No line, lamp or sound reaches the crew."}
        </AppText>
      </View>
    );
  }
  const visibleLines = lines.slice(0, rowCount * columnCount);
  const hiddenCount = lines.length - visibleLines.length;
  const columnStarts = Array.from(
    { length: columnCount },
    (_, columnIndex) => columnIndex * rowCount
  );
  return (
    <SpringPressable
      accessibilityHint="Opens the full list with what each line means"
      accessibilityLabel={`EICAS. ${describeLines(lines)}`}
      onPress={() => openRoute({ pathname: "/eicas", params: { quiz } })}
      style={styles.columns}
    >
      {columnStarts.map((startIndex) => (
        <View key={startIndex} style={styles.column}>
          {visibleLines.slice(startIndex, startIndex + rowCount).map((line) => (
            <EicasLine key={line.id} line={line} variant={variant} />
          ))}
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.moreChip}>
          <AppText
            isCentered
            style={{ width: MORE_TEXT_WIDTH * fontScale }}
            variant="label"
          >{`+${hiddenCount} more`}</AppText>
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: "center" },
  columns: { flexGrow: 1, flexDirection: "row" },
  column: { flex: 1 },
  moreChip: {
    alignSelf: "flex-end",
    padding: Spacing.xs,
    borderRadius: Radius.lamp,
    backgroundColor: Colors.elevated,
  },
});
