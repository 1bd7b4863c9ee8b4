import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Canvas, renderPaths } from "@/components/schematic/Canvas";
import { SchematicElement } from "@/components/schematic/SchematicElement";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { ListSection } from "@/components/ui/ListSection";
import { Spacing } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { PART_STATUS_LABELS } from "@/simulation/statusLabels";
import { drawLine, drawSymbol } from "@/systems/shared/drawing";
import type { ComponentStatus } from "@/types/component";
import type { DrawingElement, SymbolName } from "@/types/drawing";
import {
  listBadgePaths,
  type VisibleElement,
} from "@/utils/schematic/paintOrder";

function createSample(
  symbol: SymbolName,
  width: number,
  height: number,
  text?: string
): DrawingElement {
  return {
    id: `legend.${symbol}`,
    ...drawSymbol(symbol, "legend", [15, 15], { width, height, text }),
  };
}

const PUMP = createSample("pump", 22, 22);
const LINE: DrawingElement = {
  id: "legend.line",
  ...drawLine("legend", "3,15 27,15"),
};
const STATUSES: readonly ComponentStatus[] = [
  "normal",
  "degraded",
  "backup",
  "standby",
  "unavailable",
  "failed",
];

const ENTRIES: readonly (VisibleElement & { label: string })[] = [
  ...STATUSES.map((status) => ({
    element: PUMP,
    appearance: status,
    label: PART_STATUS_LABELS[status],
  })),
  { element: LINE, appearance: "normal", label: "Normal supply" },
  { element: LINE, appearance: "backup", label: "Rerouted supply" },
  {
    element: createSample("switch", 26, 14),
    appearance: "selected",
    label: "Crew action, set",
  },
  {
    element: createSample("event", 26, 14),
    appearance: "standby",
    label: "Event to set",
  },
  {
    element: createSample("marker", 15, 14, "L"),
    appearance: "normal",
    label: "From another card",
  },
];

export function Legend(): ReactNode {
  const { hasLargeText } = useWindowLayout();
  return (
    <ListSection title="Legend">
      <View style={styles.content}>
        <Grid columnCount={hasLargeText ? 1 : 2}>
          {ENTRIES.map(({ label, ...sample }) => (
            <View key={label} style={styles.entry}>
              <View aria-hidden style={styles.sample}>
                <Canvas viewBox="0 0 30 30">
                  <SchematicElement {...sample} />
                  {renderPaths(listBadgePaths([sample]))}
                </Canvas>
              </View>
              <AppText style={styles.label} variant="caption">
                {label}
              </AppText>
            </View>
          ))}
        </Grid>
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  content: { padding: Spacing.md },
  entry: { flexDirection: "row", alignItems: "center", gap: Spacing.sm },
  sample: { width: 30, height: 30, marginVertical: -Spacing.xs },
  label: { flex: 1 },
});
