import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { aircraft } from "@/data/aircraft";
import { DOUBLE_TAP_INTERVAL_MS } from "@/utils/ignoreDoubleTap";
import { advanceTime, VIEWPORT } from "./appLifecycle";
import { getFitPoint } from "./drawingPoints";

const VIEWPORT_CENTER = {
  x: VIEWPORT.width / 2,
  y: VIEWPORT.height / 2,
};

async function performGesture(
  testId,
  events,
  delayMs = DOUBLE_TAP_INTERVAL_MS
) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      { ...events[0], state: State.BEGAN },
      ...events.map((event) => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: State.END },
    ]);
    // Worklets reach React through a microtask.
    await jest.advanceTimersByTimeAsync(0);
  });
  await advanceTime(delayMs);
}

/** Where the drawing in view shows `componentId` at Fit. */
export function getPartPoint(componentId) {
  const { accessibilityLabel } = screen.getByTestId("drawing").props;
  const card = aircraft.content.cards.find(
    ({ title }) => accessibilityLabel === `${title} schematic`
  );
  return getFitPoint(card.id, componentId, VIEWPORT);
}

export function tapPoint(point, delayMs) {
  return performGesture("drawing-tap", [point], delayMs);
}

export async function tapParts(...componentIds) {
  for (const componentId of componentIds) {
    await tapPoint(getPartPoint(componentId));
  }
}

export function longPressPart(componentId) {
  return performGesture("drawing-long-press", [getPartPoint(componentId)]);
}

export function pinchDrawing(scale, { x, y } = VIEWPORT_CENTER) {
  return performGesture("drawing-pinch", [
    { scale: 1, focalX: x, focalY: y },
    { scale, focalX: x, focalY: y },
  ]);
}

export function dragDrawing(
  translationX,
  translationY,
  { x, y } = VIEWPORT_CENTER
) {
  return performGesture("drawing-pan", [
    { x, y, translationX: 0, translationY: 0 },
    { x: x + translationX, y: y + translationY, translationX, translationY },
  ]);
}

export function dragSheet(translationY) {
  return performGesture(
    "sheet-drag",
    [{ translationY: 0 }, { translationY }],
    1000
  );
}
