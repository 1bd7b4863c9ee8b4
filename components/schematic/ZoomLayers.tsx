import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";
import { Colors } from "@/constants/colors";
import type { ZoomController } from "@/hooks/useZoom";
import type { SystemCard } from "@/types/content";
import type { AircraftState } from "@/types/simulation";
import {
  getTranslation,
  getViewBox,
  type Viewport,
} from "@/utils/schematic/zoom";
import { ChangePulse } from "./ChangePulse";
import { Schematic } from "./Schematic";

interface ZoomLayersProps {
  card: SystemCard;
  state: AircraftState;
  viewport: Viewport;
  zoom: ZoomController;
}

/**
 * An `Svg` rasterizes at its layout size, so scaling it blurs it. The Fit-scale
 * copy follows the gesture. Over it lies a copy rendered at the committed zoom,
 * whose transform cancels the live one exactly while no finger moves.
 */
export function ZoomLayers({
  card,
  state,
  viewport,
  zoom,
}: ZoomLayersProps): ReactNode {
  const { liveZoom, committedZoom, isZoomed } = zoom;
  const isMotionReduced = useReducedMotion();
  // The pulse renders after the cascade has been painted.
  const pulseState = useDeferredValue(state);
  const liveStyle = useAnimatedStyle(() => {
    const { x, y } = getTranslation(liveZoom.get(), viewport);
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: liveZoom.get().scale },
      ],
    };
  });
  const translation = getTranslation(committedZoom, viewport);
  const inverseTransform = [
    { scale: 1 / committedZoom.scale },
    { translateX: -translation.x },
    { translateY: -translation.y },
  ];
  const viewBox = getViewBox(committedZoom, viewport);
  return (
    <Animated.View style={[styles.layer, liveStyle]} testID="fit-layer">
      <Schematic card={card} state={state} />
      <View
        style={[
          styles.layer,
          { transform: inverseTransform },
          isZoomed && styles.opaque,
        ]}
        testID="sharp-layer"
      >
        {isZoomed && <Schematic card={card} state={state} viewBox={viewBox} />}
        {!isMotionReduced && (
          <ChangePulse card={card} state={pulseState} viewBox={viewBox} />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  opaque: { backgroundColor: Colors.background },
});
