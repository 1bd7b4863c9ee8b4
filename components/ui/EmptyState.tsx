import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Colors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
  action?: { label: string; onPress: () => void };
  iconName: IconName;
  message: string;
  title: string;
}

export function EmptyState({
  iconName,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.iconDisc}>
        <Icon color={Colors.accent} name={iconName} size={32} />
      </View>
      <AppText accessibilityRole="header" isCentered variant="heading">
        {title}
      </AppText>
      <AppText color={Colors.mutedText} isCentered variant="lead">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    alignSelf: "center",
    gap: Spacing.sm,
    width: "100%",
    maxWidth: 420,
    paddingVertical: Spacing.xl,
  },
  iconDisc: {
    marginBottom: Spacing.sm,
    padding: Spacing.lg,
    borderWidth: 1,
    borderColor: Colors.accentBorder,
    borderRadius: Radius.chip,
    backgroundColor: Colors.accentSurface,
  },
  button: { alignSelf: "stretch", marginTop: Spacing.lg },
});
