import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { isDoubleTap } from "@/utils/ignoreDoubleTap";
import { closeRoute } from "@/utils/navigation";

const ENTRY_OFFSET = 64;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

interface SheetMotion {
  dragGesture: PanGesture;
  offsetStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in, and closes its route when the user drags it down. */
export function useSheetMotion(): SheetMotion {
  const offset = useSharedValue(ENTRY_OFFSET);

  useEffect(() => {
    offset.set(withTiming(0, { easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  function dismissSheet(): void {
    // `closeRoute` does nothing within the double tap interval, so the sheet slides back.
    if (isDoubleTap()) {
      offset.set(withTiming(0));
    } else {
      closeRoute();
    }
  }

  const dragGesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .activeOffsetY(10)
    .onChange(({ translationY }) => {
      "worklet";
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      "worklet";
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismissSheet);
      } else {
        offset.set(withTiming(0));
      }
    });

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return { dragGesture, offsetStyle };
}
