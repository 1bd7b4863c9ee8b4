import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Colors } from "@/constants/colors";
import { Spacing } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/useWindowLayout";

const SIDE_PANEL_WIDTH = 400;
const PANEL_LIMIT = "56%";

interface DrawingScreenProps {
  /** Always in view, at the bottom. */
  controls: ReactNode;
  /** Below the drawing, or beside it in landscape. */
  details: ReactNode;
  drawing: ReactNode;
  header: ReactNode;
  /** Above the drawing where there is room, otherwise above `details`. */
  intro: ReactNode;
  /** Moves `intro` to the side panel on a tablet in landscape too. */
  prefersSideIntro?: boolean;
}

/** The layout of the Card and of a quiz question. Text that outgrows its panel scrolls there. */
export function DrawingScreen({
  header,
  intro,
  drawing,
  details,
  controls,
  prefersSideIntro,
}: DrawingScreenProps): ReactNode {
  const { isLandscape, isTablet, hasLargeText, fontScale } = useWindowLayout();
  const isIntroInPanel = isTablet
    ? isLandscape && prefersSideIntro
    : isLandscape || hasLargeText;
  const isHeaderInPanel = !isTablet && isLandscape;
  return (
    <SafeAreaView style={styles.screen}>
      {!isHeaderInPanel && header}
      <View
        style={[styles.fill, isLandscape && styles.row]}
        testID="drawing-and-details"
      >
        <View style={styles.fill}>
          {!isIntroInPanel && <View style={styles.inset}>{intro}</View>}
          <View style={styles.drawing}>{drawing}</View>
        </View>
        <View
          style={
            isLandscape
              ? { width: SIDE_PANEL_WIDTH * fontScale, maxWidth: PANEL_LIMIT }
              : { maxHeight: PANEL_LIMIT }
          }
          testID="details-panel"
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

  panelContent: { gap: Spacing.xs },
});
