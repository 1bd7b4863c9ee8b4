import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Colors } from "@/constants/colors";
import { Size, Spacing } from "@/constants/layout";

interface ScrollScreenProps {
  children: ReactNode;
  footer?: ReactNode;
  header?: ReactNode;
  /** Lets a grid use the whole window, beyond the reading width. */
  isWide?: boolean;
}

export function ScrollScreen({
  header,
  footer,
  isWide,
  children,
}: ScrollScreenProps): ReactNode {
  const widthStyle = !isWide && styles.readingColumn;
  return (
    <SafeAreaView style={styles.screen}>
      {header}
      <ScrollView contentContainerStyle={[styles.content, widthStyle]}>
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, widthStyle]}>{footer}</View>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Colors.background },
  content: {
    flexGrow: 1,
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingBottom: Spacing.xl,
  },
  readingColumn: {
    alignSelf: "center",
    width: "100%",
    maxWidth: Size.readingWidth,
  },
  footer: { paddingHorizontal: Spacing.md, paddingVertical: Spacing.sm },
});
