import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Colors, StatusColors } from "@/constants/colors";
import { Radius } from "@/constants/layout";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

const VARIANTS = {
  plain: { color: Colors.text, size: 24, backgroundColor: "transparent" },
  accent: { color: Colors.accent, size: 26, backgroundColor: "transparent" },
  tonal: { color: Colors.text, size: 18, backgroundColor: Colors.border },
  filled: { color: Colors.onAccent, size: 18, backgroundColor: Colors.accent },
  disabled: {
    color: StatusColors.unavailable,
    size: 18,
    backgroundColor: Colors.surface,
  },
};

interface IconButtonProps {
  accessibilityLabel: string;
  iconName: IconName;
  isDisabled?: boolean;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, "disabled">;
}

export function IconButton({
  iconName,
  variant = "plain",
  ...pressableProps
}: IconButtonProps): ReactNode {
  const { color, size, backgroundColor } =
    VARIANTS[pressableProps.isDisabled ? "disabled" : variant];
  return (
    <SpringPressable {...pressableProps} style={styles.centered}>
      <View style={[styles.centered, styles.disc, { backgroundColor }]}>
        <Icon color={color} name={iconName} size={size} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  disc: { width: 30, height: 30, borderRadius: Radius.chip },
});
