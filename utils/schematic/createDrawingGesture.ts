import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "@/types/drawing";
import { startDoubleTapInterval } from "@/utils/ignoreDoubleTap";
import {
  applyPan,
  applyPinch,
  getDrawingPoint,
  getUnitSize,
  type Viewport,
  type Zoom,
} from "./zoom";

/** In screen points. */
const TAP_RADIUS = 22;
const DRAG_THRESHOLD = 10;
const LONG_PRESS_MS = 450;

/** `point` and `tapRadius` are in viewBox units. */
export interface DrawingPress {
  isLongPress: boolean;
  point: Point;
  tapRadius: number;
}

/** Pinch and pan, long press or tap: whichever activates first cancels the others. */
export function createDrawingGesture(
  liveZoom: SharedValue<Zoom>,
  viewport: Viewport,
  commitZoom: (zoom: Zoom) => void,
  onPress: (press: DrawingPress) => void
): ComposedGesture {
  const commitLiveZoom = (): void => {
    "worklet";
    scheduleOnRN(commitZoom, liveZoom.get());
  };

  const reportPress = (x: number, y: number, isLongPress: boolean): void => {
    "worklet";
    const zoom = liveZoom.get();
    const tapRadius = TAP_RADIUS / getUnitSize(zoom.scale, viewport);
    scheduleOnRN(onPress, {
      point: getDrawingPoint(zoom, viewport, x, y),
      tapRadius,
      isLongPress,
    });
  };

  const pinch = Gesture.Pinch()
    .withTestId("drawing-pinch")
    .onChange((event) => {
      "worklet";
      liveZoom.set(applyPinch(liveZoom.get(), viewport, event));
    })
    .onEnd(commitLiveZoom);

  const pan = Gesture.Pan()
    .withTestId("drawing-pan")
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .onChange((event) => {
      "worklet";
      liveZoom.set(applyPan(liveZoom.get(), viewport, event));
    })
    .onEnd(commitLiveZoom);

  const longPress = Gesture.LongPress()
    .withTestId("drawing-long-press")
    .minDuration(LONG_PRESS_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      "worklet";
      reportPress(event.x, event.y, true);
    })
    .onEnd(() => {
      "worklet";
      // The lifting finger must not press the sheet that has opened under it.
      scheduleOnRN(startDoubleTapInterval);
    });

  const tap = Gesture.Tap()
    .withTestId("drawing-tap")
    .maxDuration(LONG_PRESS_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onTouchesDown((event, stateManager) => {
      "worklet";
      // A pinch too small to activate must not count as a tap.
      if (event.numberOfTouches > 1) {
        stateManager.fail();
      }
    })
    .onStart((event) => {
      "worklet";
      reportPress(event.x, event.y, false);
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), longPress, tap);
}
