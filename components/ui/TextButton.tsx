import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Colors } from "@/constants/colors";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { SpringPressable } from "./SpringPressable";

interface TextButtonProps {
  accessibilityLabel: string;
  label: string;
  onPress: () => void;
}

export function TextButton({
  label,
  ...pressableProps
}: TextButtonProps): ReactNode {
  return (
    <SpringPressable {...pressableProps} style={styles.button}>
      <AppText color={Colors.accent} variant="bodyStrong">
        {label}
      </AppText>
      <Icon color={Colors.accent} name="chevron-forward" size={14} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 2 },
});
