import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Colors, StatusColors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { AppText } from "./AppText";
import { SpringPressable } from "./SpringPressable";

const BACKGROUND_COLORS = {
  primary: Colors.accent,
  danger: StatusColors.failed,
  success: StatusColors.normal,
  secondary: Colors.elevated,
};

interface ButtonProps {
  isDisabled?: boolean;
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  variant?: keyof typeof BACKGROUND_COLORS;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const backgroundColor = isDisabled
    ? Colors.surface
    : BACKGROUND_COLORS[variant];
  const enabledTextColor =
    variant === "secondary" ? Colors.text : Colors.onAccent;
  return (
    <SpringPressable
      accessibilityLabel={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      <AppText
        color={isDisabled ? Colors.dimText : enabledTextColor}
        isCentered
        variant="subheading"
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: "center",
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.button,
  },
});
