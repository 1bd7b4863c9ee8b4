import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { Colors } from "@/constants/colors";
import {
  MAXIMUM_FONT_SCALE,
  type TextVariant,
  Typography,
} from "@/constants/typography";

interface AppTextProps extends TextProps {
  color?: string;
  isCentered?: boolean;
  variant?: TextVariant;
}

export function AppText({
  variant = "body",
  color = Colors.text,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={[styles[variant], isCentered && styles.centered, { color }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...Typography,
  centered: { textAlign: "center" },
});
