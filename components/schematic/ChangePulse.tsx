import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { StatusColors } from "@/constants/colors";
import { getStatus } from "@/simulation/componentStates";
import type { SystemCard } from "@/types/content";
import type { AircraftState } from "@/types/simulation";
import { listVisibleElements, mergePaths } from "@/utils/schematic/paintOrder";
import type { PathPrimitive } from "@/utils/schematic/primitives";
import { createOutlinePath } from "@/utils/schematic/shapePrimitives";
import { Canvas, renderPaths } from "./Canvas";

interface ChangePulseProps {
  card: SystemCard;
  state: AircraftState;
  viewBox: string;
}

function listHaloPaths(
  card: SystemCard,
  previousState: AircraftState,
  state: AircraftState
): PathPrimitive[] {
  return listVisibleElements(card, state).flatMap(({ element, appearance }) => {
    if (
      element.kind !== "shape" ||
      getStatus(previousState, element.componentId) ===
        getStatus(state, element.componentId)
    ) {
      return [];
    }
    return {
      d: createOutlinePath(element),
      stroke: StatusColors[appearance],
      strokeWidth: 7,
      strokeOpacity: 0.4,
    };
  });
}

/** Flashes a halo once around each part whose status has just changed. */
export function ChangePulse({
  card,
  state,
  viewBox,
}: ChangePulseProps): ReactNode {
  const opacity = useSharedValue(0);
  const [change, setChange] = useState({ previousState: state, state });
  if (change.state !== state) {
    setChange({ previousState: change.state, state });
  }

  useEffect(() => {
    if (change.previousState !== change.state) {
      opacity.set(
        withSequence(
          withTiming(1, { duration: 120 }),
          withTiming(0, { duration: 480 })
        )
      );
    }
  }, [change, opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, pulseStyle]}
      testID="change-pulse"
    >
      <Canvas viewBox={viewBox}>
        {renderPaths(
          mergePaths(listHaloPaths(card, change.previousState, change.state))
        )}
      </Canvas>
    </Animated.View>
  );
}
