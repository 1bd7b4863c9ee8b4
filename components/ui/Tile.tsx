import { LinearGradient } from "expo-linear-gradient";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CHART_GRADIENT, Colors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { SpringPressable } from "./SpringPressable";

/** A pressable surface on the night-chart gradient. */
export function Tile({
  style,
  children,
  ...pressableProps
}: ComponentProps<typeof SpringPressable>): ReactNode {
  return (
    <SpringPressable {...pressableProps} style={[styles.tile, style]}>
      <LinearGradient colors={CHART_GRADIENT} style={StyleSheet.absoluteFill} />
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    overflow: "hidden",
    padding: Spacing.md,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.panel,
  },
});
