import { act, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import {
  advanceTime,
  launchApp,
  launchCard,
  PHONE,
  resizeDrawing,
  setWindow,
  VIEWPORT,
} from "@/test/support/appLifecycle";
import {
  dragDrawing,
  getPartPoint,
  pinchDrawing,
  tapParts,
  tapPoint,
} from "@/test/support/drawingGestures";
import { getFitPoint } from "@/test/support/drawingPoints";
import { pressButton } from "@/test/support/screenActions";
import {
  getButton,
  getVisibleArea,
  listAppearances,
  listDrawnElements,
  listEicasTexts,
} from "@/test/support/screenQueries";
import { getElementPrimitives } from "@/utils/schematic/elementPrimitives";

// Every schematic element and thumbnail calls this when it renders.
jest.mock("@/utils/schematic/elementPrimitives", () => ({
  getElementPrimitives: jest.fn(
    jest.requireActual("@/utils/schematic/elementPrimitives")
      .getElementPrimitives
  ),
}));

const PUMP = "hydraulic.engine-pump.left";
const SECOND_PUMP = "hydraulic.electric-pump.c2";

function getLiveScale() {
  return getAnimatedStyle(screen.getByTestId("fit-layer")).transform.at(-1)
    .scale;
}

it("fails a part on a tap on its caption", async () => {
  const valveId = "hydraulic.isolation-valve.nose-gear";
  await launchCard("hydraulics");
  await tapPoint(getFitPoint("hydraulics", valveId, VIEWPORT, "label"));
  expect(listAppearances(valveId)).toEqual(["failed"]);
});

describe("zoom", () => {
  beforeEach(() => launchCard("hydraulics"));

  it("acceptance check 11: Fit shows the whole drawing after a pinch to 3x and a drag", async () => {
    const fitArea = getVisibleArea();
    await pinchDrawing(3);
    expect(getLiveScale()).toBe(3);
    await dragDrawing(-5000, 5000);
    expect(getVisibleArea()).toMatchObject({
      left: expect.closeTo(240),
      top: expect.closeTo(0),
      width: expect.closeTo(120),
    });
    await pressButton("Fit");
    expect(getLiveScale()).toBe(1);
    expect(getVisibleArea()).toEqual({
      ...fitArea,
      left: expect.closeTo(0),
      width: expect.closeTo(360),
    });
    expect(getButton("Fit")).toBeDisabled();
  });

  it("fails the part under the finger at 4x after a pan", async () => {
    const focalPoint = getPartPoint(PUMP);
    const targetPoint = getPartPoint(SECOND_PUMP);
    await pinchDrawing(4, focalPoint);
    // The first drag returns the second pump to its position at Fit.
    await dragDrawing(
      3 * (focalPoint.x - targetPoint.x),
      3 * (focalPoint.y - targetPoint.y)
    );
    await dragDrawing(-120, 0);
    await tapPoint({ x: targetPoint.x - 120, y: targetPoint.y });
    expect(listEicasTexts()).toEqual(["HYD PRESS C2"]);
  });

  it("fails nothing on a pinch or a drag that starts on a part", async () => {
    await pinchDrawing(2, getPartPoint(PUMP));
    await dragDrawing(12, 0, getPartPoint(PUMP));
    expect(getButton("Fit")).toBeEnabled();
    expect(getButton("Reset all")).toBeDisabled();
  });

  it("cancels a tap when a second finger lands", () => {
    const tap = getByGestureTestId("drawing-tap");
    const stateManager = { fail: jest.fn() };
    tap.handlers.onTouchesDown({ numberOfTouches: 1 }, stateManager);
    expect(stateManager.fail).not.toHaveBeenCalled();
    tap.handlers.onTouchesDown({ numberOfTouches: 2 }, stateManager);
    expect(stateManager.fail).toHaveBeenCalled();
  });

  it("cancels a tap when the finger moves as far as a drag", () => {
    expect(
      getByGestureTestId("drawing-tap").config.maxDist
    ).toBeLessThanOrEqual(getByGestureTestId("drawing-pan").config.minDist);
  });

  it("keeps the scale, stays on the drawing and fills the viewport after a rotation", async () => {
    await pinchDrawing(3, { x: 0, y: 0 });
    setWindow({ width: PHONE.height, height: PHONE.width });
    resizeDrawing({ width: 500, height: 375 });
    await advanceTime(100);
    expect(getLiveScale()).toBe(3);
    expect(getVisibleArea()).toMatchObject({
      left: expect.closeTo(0),
      width: expect.closeTo(200),
      height: expect.closeTo(150),
    });
  });
});

describe("motion", () => {
  afterEach(() => useReducedMotion.mockReturnValue(false));

  it("pulses the changed parts once", async () => {
    await launchCard("hydraulics");
    await tapPoint(getPartPoint(PUMP), 100);
    const pulse = screen.getByTestId("change-pulse");
    expect(getAnimatedStyle(pulse).opacity).toBeGreaterThan(0);
    await advanceTime(1000);
    expect(getAnimatedStyle(pulse).opacity).toBe(0);
  });

  it("shows the failure without a pulse under reduce-motion", async () => {
    useReducedMotion.mockReturnValue(true);
    await launchCard("hydraulics");
    await tapParts(PUMP);
    expect(listAppearances(PUMP)).toEqual(["failed"]);
    expect(screen.queryByTestId("change-pulse")).not.toBeOnTheScreen();
  });
});

describe("renders", () => {
  it("renders only the changed elements on a tap, and no thumbnail of the hidden Gallery", async () => {
    await launchApp();
    await pressButton("Hydraulics");
    const appearanceByElement = new Map(
      listDrawnElements().map(({ element, appearance }) => [
        element,
        appearance,
      ])
    );
    getElementPrimitives.mockClear();
    await tapParts(PUMP);
    const changedIds = listDrawnElements()
      .filter(
        ({ element, appearance }) =>
          appearanceByElement.get(element) !== appearance
      )
      .map(({ element }) => element.id);
    expect(changedIds).not.toEqual([]);
    expect(getElementPrimitives.mock.calls.map(([{ id }]) => id)).toEqual(
      changedIds
    );
  });

  it("remounts each Path that loses its dash array, because iOS would keep it dashed", async () => {
    function listPaths() {
      return screen.getByTestId("drawing").findAllByType("Path");
    }
    await launchCard("hydraulics", { failedIds: ["hydraulic.reservoir.left"] });
    const dashedPaths = listPaths().filter(
      ({ props }) => props.strokeDasharray
    );
    await tapParts("hydraulic.reservoir.left");
    const reusedPaths = listPaths().filter(
      (path) => dashedPaths.includes(path) && !path.props.strokeDasharray
    );
    expect(dashedPaths.length).toBeGreaterThan(0);
    expect(reusedPaths.length).toBe(0);
  });

  it.each([
    ["drawing-pinch", { scaleChange: 1.05, focalX: 100, focalY: 100 }],
    ["drawing-pan", { changeX: 5, changeY: 5 }],
  ])("causes no React render until a %s gesture ends", async (testId, event) => {
    const onCommit = jest.fn();
    await launchCard("hydraulics", { onCommit });
    await pinchDrawing(2);
    const fitLayer = screen.getByTestId("fit-layer");
    const { transform } = getAnimatedStyle(fitLayer);
    const { handlers } = getByGestureTestId(testId);
    onCommit.mockClear();
    for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
      act(() => handlers.onChange(event));
      await advanceTime(20);
    }
    expect(getAnimatedStyle(fitLayer).transform).not.toEqual(transform);
    expect(onCommit).not.toHaveBeenCalled();
    handlers.onEnd();
    await advanceTime(20);
    expect(onCommit).toHaveBeenCalled();
  });
});
