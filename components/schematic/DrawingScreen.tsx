import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Colors } from "@/constants/colors";
import { Spacing } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/useWindowLayout";

interface DrawingScreenProps {
  /** Always in view, at the bottom. */
  controls: ReactNode;
  /** Below the drawing, or beside it in landscape. */
  details: ReactNode;
  drawing: ReactNode;
  header: ReactNode;
  /** Above the drawing where there is room, otherwise above `details`. */
  intro: ReactNode;
}

/** The layout of the Card and of a quiz question. With large text, all text scrolls in a panel under the drawing. */
export function DrawingScreen({
  header,
  intro,
  drawing,
  details,
  controls,
}: DrawingScreenProps): ReactNode {
  const { isLandscape, isTablet, hasLargeText } = useWindowLayout();
  const isIntroInPanel = !isTablet && (isLandscape || hasLargeText);
  const isHeaderInPanel = !isTablet && isLandscape;
  return (
    <SafeAreaView style={styles.screen}>
      {!isHeaderInPanel && header}
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={styles.fill}>
          {!isIntroInPanel && <View style={styles.inset}>{intro}</View>}
          <View style={styles.drawing}>{drawing}</View>
        </View>
        <View
          style={[isLandscape && styles.sidePanel, hasLargeText && styles.fill]}
        >
          {isHeaderInPanel && header}
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.inset, styles.panelContent]}
          >
            {isIntroInPanel && intro}
            {details}
          </ScrollView>
          <View style={styles.inset}>{controls}</View>
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Colors.background },
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  inset: { paddingHorizontal: Spacing.md },
  drawing: { flex: 1, margin: Spacing.sm },
  sidePanel: { width: 400, maxWidth: "56%" },
  panelContent: { gap: Spacing.xs },
});
