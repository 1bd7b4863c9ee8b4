import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Spacing } from "@/constants/layout";
import { closeRoute } from "@/utils/navigation";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";

interface ScreenHeaderProps {
  backIconName?: IconName;
  backLabel?: string;
  /** Controls after the title. */
  children?: ReactNode;
  title: string;
}

export function ScreenHeader({
  title,
  backLabel = "Back",
  backIconName = "chevron-back",
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton
        accessibilityLabel={backLabel}
        iconName={backIconName}
        onPress={closeRoute}
        variant="accent"
      />
      <AppText
        accessibilityRole="header"
        style={styles.title}
        variant="heading"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.xs,
    minHeight: 48,
    paddingHorizontal: Spacing.xs,
  },
  title: { flex: 1 },
});
