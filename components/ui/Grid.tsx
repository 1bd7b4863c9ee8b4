import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Spacing } from "@/constants/layout";

interface GridProps {
  /** Each needs a `key`. */
  children: readonly ReactElement[];
  columnCount: number;
}

const HALF_GAP = Spacing.md / 2;

export function Grid({ columnCount, children }: GridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {children.map((child) => (
        <View
          key={child.key}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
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
