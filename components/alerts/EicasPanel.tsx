import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Colors } from "@/constants/colors";
import { Radius, Spacing } from "@/constants/layout";
import { Typography } from "@/constants/typography";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import { LAMP_IDS, listLitLampIds } from "@/store/alertPanel";
import type { AlertDef } from "@/types/content";
import type { LampId } from "@/types/userData";
import type { QuizParameter } from "@/utils/navigation";
import { EicasLines } from "./EicasLines";
import { MasterLamp } from "./MasterLamp";

const ROW_COUNT = 5;
const SIDE_PANEL_ROW_COUNT = 10;

interface EicasPanelProps {
  canceledLampIds: readonly LampId[];
  isAlertingAvailable: boolean;
  lines: readonly AlertDef[];
  onCancelLamp: (lampId: LampId) => void;
  quiz?: QuizParameter;
}

/** The master lamps and the EICAS field. Its height does not depend on the lines, so the drawing never moves. */
export function EicasPanel({
  lines,
  isAlertingAvailable,
  canceledLampIds,
  onCancelLamp,
  quiz,
}: EicasPanelProps): ReactNode {
  const { isTablet, isTabletLandscape, hasLargeText, fontScale } =
    useWindowLayout();
  const areLampsOnTop = isTabletLandscape || hasLargeText;
  const rowCount = isTabletLandscape ? SIDE_PANEL_ROW_COUNT : ROW_COUNT;
  const variant = isTablet ? "eicasLarge" : "eicas";
  const litLampIds = listLitLampIds(lines, canceledLampIds);
  return (
    <View style={[styles.panel, !areLampsOnTop && styles.row]}>
      <View style={[styles.lamps, areLampsOnTop && styles.row]}>
        {LAMP_IDS.map((lampId) => (
          <MasterLamp
            isLit={litLampIds.includes(lampId)}
            key={lampId}
            lampId={lampId}
            onCancel={onCancelLamp}
          />
        ))}
      </View>
      <View
        style={[
          !areLampsOnTop && styles.field,
          {
            minHeight:
              rowCount * Math.ceil(Typography[variant].lineHeight * fontScale),
          },
        ]}
      >
        <EicasLines
          columnCount={isTablet && !areLampsOnTop ? 2 : 1}
          isAlertingAvailable={isAlertingAvailable}
          lines={lines}
          quiz={quiz}
          rowCount={rowCount}
          variant={variant}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 10,
    padding: Spacing.sm,
    borderWidth: 1,
    borderColor: Colors.border,
    borderRadius: Radius.panel,
    backgroundColor: Colors.eicasField,
  },
  row: { flexDirection: "row" },
  lamps: { gap: 6 },
  field: { flex: 1 },
});
