import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Colors, StatusColors } from "@/constants/colors";
import { Spacing } from "@/constants/layout";
import { useWindowLayout } from "@/hooks/useWindowLayout";
import type { ZoomController } from "@/hooks/useZoom";
import {
  resetAircraft,
  resetCard,
  undoLastChange,
  useAircraftStore,
} from "@/store/aircraftStore";
import type { SystemCard } from "@/types/content";
import { countFailures } from "@/utils/cardCounts";
import { openRoute } from "@/utils/navigation";

interface ToolbarButtonProps {
  iconName: IconName;
  isEnabled: boolean;
  label: string;
  onPress: () => void;
}

function ToolbarButton({
  iconName,
  label,
  isEnabled,
  onPress,
}: ToolbarButtonProps): ReactNode {
  const { hasLargeText } = useWindowLayout();
  const color = isEnabled ? Colors.text : StatusColors.unavailable;
  return (
    <SpringPressable
      accessibilityLabel={label}
      isDisabled={!isEnabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon color={color} name={iconName} size={22} />
      <AppText color={color} isCentered variant="label">
        {hasLargeText ? label.replace(" ", "\n") : label}
      </AppText>
    </SpringPressable>
  );
}

export function CardToolbar({
  card,
  zoom,
}: {
  card: SystemCard;
  zoom: ZoomController;
}): ReactNode {
  const canUndo = useAircraftStore(({ undoStack }) => undoStack.length > 0);
  const canResetCard = useAircraftStore(
    ({ state }) => countFailures(card, state) > 0
  );
  const canResetAircraft = useAircraftStore(
    ({ state }) => state.failedIds.length > 0
  );
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        iconName="grid-outline"
        isEnabled
        label="Cards"
        onPress={() =>
          openRoute({ pathname: "/cards", params: { currentCardId: card.id } })
        }
      />
      <ToolbarButton
        iconName="arrow-undo-outline"
        isEnabled={canUndo}
        label="Undo"
        onPress={undoLastChange}
      />
      <ToolbarButton
        iconName="refresh-outline"
        isEnabled={canResetCard}
        label="Reset card"
        onPress={() => resetCard(card)}
      />
      <ToolbarButton
        iconName="sync-outline"
        isEnabled={canResetAircraft}
        label="Reset all"
        onPress={resetAircraft}
      />
      <ToolbarButton
        iconName="scan-outline"
        isEnabled={zoom.isZoomed}
        label="Fit"
        onPress={zoom.fitDrawing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", paddingVertical: Spacing.xs },
  button: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,

    padding: Spacing.xs,
  },
});
