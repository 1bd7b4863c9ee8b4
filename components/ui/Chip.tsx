import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Colors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { AppText } from "./AppText";
import { Icon, type IconProps } from "./Icon";

interface ChipProps {
  /** Its color is the label's too. */
  icon?: IconProps;
  label: string;
}

export function Chip({ label, icon }: ChipProps): ReactNode {
  return (
    <View style={styles.chip}>
      {icon && <Icon size={14} {...icon} />}
      <AppText color={icon?.color} style={styles.label} variant="label">
        {label}
      </AppText>
    </View>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: Radius.chip,
    backgroundColor: Colors.elevated,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
