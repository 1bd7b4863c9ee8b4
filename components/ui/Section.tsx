import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Colors } from "@/constants/colors";
import { Spacing } from "@/constants/layout";
import { AppText } from "./AppText";

interface SectionProps {
  action?: ReactNode;
  children: ReactNode;
  title: string;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <AppText
          accessibilityRole="header"
          color={Colors.mutedText}
          style={styles.title}
          variant="overline"
        >
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: Spacing.sm },
  title: { flex: 1, paddingVertical: Spacing.sm },
});
