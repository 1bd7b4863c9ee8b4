import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Colors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { openRoute } from "@/utils/navigation";

interface EntryButtonProps {
  href: Href;
  iconName: IconName;
  subtitle: string;
  title: string;
}

export function EntryButton({
  href,
  iconName,
  title,
  subtitle,
}: EntryButtonProps): ReactNode {
  return (
    <SpringPressable
      accessibilityHint={subtitle}
      accessibilityLabel={title}
      onPress={() => openRoute(href)}
      style={styles.button}
    >
      <Icon color={Colors.accent} name={iconName} size={24} />
      <AppText variant="subheading">{title}</AppText>
      <AppText color={Colors.mutedText} variant="caption">
        {subtitle}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    gap: 2,
    padding: Spacing.md,
    borderWidth: 1,
    borderColor: Colors.accentBorder,
    borderRadius: Radius.panel,
    backgroundColor: Colors.accentSurface,
  },
});
