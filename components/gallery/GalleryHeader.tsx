import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Colors } from "@/constants/colors";
import { Spacing } from "@/constants/layout";
import { openRoute } from "@/utils/navigation";

export function GalleryHeader(): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText accessibilityRole="header" variant="display">
          Crosstie
        </AppText>
        <AppText color={Colors.mutedText} variant="caption">
          787-9 systems failure trainer
        </AppText>
      </View>
      <IconButton
        accessibilityLabel="Settings"
        iconName="settings-outline"
        onPress={() => openRoute("/settings")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -Spacing.sm,
    marginTop: Spacing.md,
    marginBottom: Spacing.xs,
  },
  titles: { flex: 1 },
});
