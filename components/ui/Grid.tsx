import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Spacing } from "@/constants/layout";

interface GridProps {
  /** Each needs a `key`. */
  children: readonly ReactElement[];
  columnCount: number;
}

const HALF_GAP = Spacing.md / 2;
/** Yoga sums widths as 32-bit floats, so five cells of exactly 20% can overflow and wrap. */
const ROUNDING_TOLERANCE_PERCENT = 0.01;

export function Grid({ columnCount, children }: GridProps): ReactNode {
  const widthPercent = 100 / columnCount - ROUNDING_TOLERANCE_PERCENT;
  return (
    <View style={styles.grid}>
      {children.map((child) => (
        <View
          key={child.key}
          style={[styles.cell, { width: `${widthPercent}%` }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
