import { type ReactNode, useMemo, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";
import type { ZoomController } from "@/hooks/useZoom";
import type { ComponentId } from "@/types/condition";
import type { SystemCard } from "@/types/content";
import type { AircraftState } from "@/types/simulation";
import { playLightHaptic } from "@/utils/haptics";
import { isDoubleTap } from "@/utils/ignoreDoubleTap";
import {
  createDrawingGesture,
  type DrawingPress,
} from "@/utils/schematic/createDrawingGesture";
import { findComponentAtPoint } from "@/utils/schematic/findComponentAtPoint";
import { clampZoom, type Viewport } from "@/utils/schematic/zoom";
import { ZoomLayers } from "./ZoomLayers";

const UNMEASURED_VIEWPORT: Viewport = { width: 1, height: 1 };

interface ZoomableSchematicProps {
  card: SystemCard;
  onLongPressComponent: (id: ComponentId) => void;
  onTapComponent: (id: ComponentId) => void;
  state: AircraftState;
  zoom: ZoomController;
}

export function ZoomableSchematic({
  card,
  state,
  zoom,
  onTapComponent,
  onLongPressComponent,
}: ZoomableSchematicProps): ReactNode {
  const { liveZoom, committedZoom, commitZoom } = zoom;
  const [viewport, setViewport] = useState(UNMEASURED_VIEWPORT);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen reports an empty layout.
    if (layout.width === 0 || layout.height === 0) {
      return;
    }
    const clampedZoom = clampZoom(committedZoom, layout);
    setViewport({ width: layout.width, height: layout.height });
    liveZoom.set(clampedZoom);
    commitZoom(clampedZoom);
  }

  // Hit-testing uses gesture coordinates, because `onPress` on SVG elements misses taps on Android.
  function handlePress({ point, tapRadius, isLongPress }: DrawingPress): void {
    const id = findComponentAtPoint(card, state, point, tapRadius);
    // The second tap on a tile or a Close button must not reach the part that appears under it.
    if (!id || isDoubleTap()) {
      return;
    }
    playLightHaptic();
    if (isLongPress) {
      onLongPressComponent(id);
    } else {
      onTapComponent(id);
    }
  }

  // A stable callback keeps each tap from rebuilding the gestures and sending their worklets to the UI thread again.
  const onPress = useLatestCallback(handlePress);
  const gesture = useMemo(
    () => createDrawingGesture(liveZoom, viewport, commitZoom, onPress),
    [liveZoom, viewport, commitZoom, onPress]
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessibilityHint="The Parts list has every part with its status"
        accessibilityLabel={`${card.title} schematic`}
        accessibilityRole="image"
        accessible
        onLayout={handleLayout}
        style={styles.viewport}
        testID="drawing"
      >
        <ZoomLayers card={card} state={state} viewport={viewport} zoom={zoom} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
