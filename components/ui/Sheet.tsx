import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CHART_GRADIENT, Colors, StatusColors } from "@/constants/colors";
import { Radius, Size, Spacing } from "@/constants/layout";
import { useSheetMotion } from "@/hooks/useSheetMotion";
import { closeRoute } from "@/utils/navigation";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface SheetProps {
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** For long content that arrives in stages, which would make the sheet jump. */
  isFullHeight?: boolean;
  /** Adds a back button, for a sheet with pages of its own. */
  onBack?: () => void;
  title: string;
}

/** The frame of a modal route: as tall as its content, over the dimmed screen. */
export function Sheet({
  title,
  onBack,
  footer,
  isFullHeight,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { dragGesture, offsetStyle } = useSheetMotion();
  return (
    <View
      style={[
        styles.overlay,
        {
          paddingTop: insets.top + Spacing.lg,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Pressable aria-hidden onPress={closeRoute} style={styles.scrim} />
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={closeRoute}
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { paddingBottom: insets.bottom },
          offsetStyle,
        ]}
        testID="sheet"
      >
        <LinearGradient colors={CHART_GRADIENT} style={styles.gradient} />
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              {onBack && (
                <IconButton
                  accessibilityLabel="Back"
                  iconName="chevron-back"
                  onPress={onBack}
                  variant="accent"
                />
              )}
              <AppText
                accessibilityRole="header"
                style={[styles.title, !onBack && styles.titleInset]}
                variant="title"
              >
                {title}
              </AppText>
              <IconButton
                accessibilityLabel="Close"
                iconName="close"
                onPress={closeRoute}
                variant="tonal"
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView contentContainerStyle={styles.content} key={title}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: Colors.scrim },
  sheet: {
    flexShrink: 1,
    overflow: "hidden",
    width: "100%",
    maxWidth: Size.readingWidth,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    backgroundColor: Colors.card,
  },
  fullHeight: { flexGrow: 1 },
  gradient: { position: "absolute", top: 0, left: 0, right: 0, height: 180 },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: Spacing.sm,
    borderRadius: Radius.chip,
    backgroundColor: StatusColors.unavailable,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: Spacing.xs,
    paddingRight: Spacing.sm,
    paddingVertical: Spacing.xs,
  },
  title: { flex: 1 },
  titleInset: { marginLeft: Spacing.md },
  content: {
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingBottom: Spacing.lg,
  },
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
    borderTopWidth: 1,
    borderColor: Colors.border,
  },
});
