import {
  array,
  assert,
  double,
  integer,
  oneof,
  property,
  record,
} from "fast-check";
import {
  applyPan,
  applyPinch,
  clampZoom,
  FIT_ZOOM,
  getDrawingPoint,
  getTranslation,
  getViewBox,
} from "@/utils/schematic/zoom";

const PARAMETERS = { seed: 787, numRuns: 200 };
const TOLERANCE = 1e-6;
/** One screen point per viewBox unit at Fit. */
const UNIT_VIEWPORT = { width: 360, height: 450 };

const lengths = integer({ min: 200, max: 1400 });
const offsets = integer({ min: -2000, max: 2000 });
const viewports = record({ width: lengths, height: lengths });
const gestureSequences = array(
  oneof(
    record({ changeX: offsets, changeY: offsets }),
    record({
      scaleChange: integer({ min: 1, max: 60 }).map((tenths) => tenths / 10),
      focalX: lengths,
      focalY: lengths,
    })
  )
);

function applyGestures(gestures, viewport) {
  return gestures.reduce(
    (zoom, gesture) =>
      ("scaleChange" in gesture ? applyPinch : applyPan)(
        zoom,
        viewport,
        gesture
      ),
    FIT_ZOOM
  );
}

/** An axis shows only the drawing, or all of it, centered. */
function isAxisBounded(start, length, drawingLength) {
  return length > drawingLength
    ? Math.abs(2 * start + length - drawingLength) < TOLERANCE
    : start > -TOLERANCE && start + length < drawingLength + TOLERANCE;
}

function isBounded(zoom, viewport) {
  const [left, top, width, height] = getViewBox(zoom, viewport)
    .split(" ")
    .map(Number);
  return isAxisBounded(left, width, 360) && isAxisBounded(top, height, 450);
}

function matchPoint(point) {
  return point.map((coordinate) => expect.closeTo(coordinate));
}

it("shows exactly the drawing at Fit", () => {
  expect(getViewBox(FIT_ZOOM, { width: 720, height: 900 })).toBe("0 0 360 450");
});

it("moves the drawing as far as the finger", () => {
  const zoom = applyPan({ ...FIT_ZOOM, scale: 2 }, UNIT_VIEWPORT, {
    changeX: 40,
    changeY: -60,
  });
  expect(getDrawingPoint(zoom, UNIT_VIEWPORT, 220, 165)).toEqual([180, 225]);
});

it("stays between 1x and 4x and on the drawing after any gestures", () => {
  assert(
    property(gestureSequences, viewports, (gestures, viewport) => {
      const zoom = applyGestures(gestures, viewport);
      expect(zoom.scale).toBeGreaterThanOrEqual(1);
      expect(zoom.scale).toBeLessThanOrEqual(4);
      expect(isBounded(zoom, viewport)).toBe(true);
    }),
    PARAMETERS
  );
});

it("keeps its scale and stays on the drawing when the viewport changes", () => {
  assert(
    property(
      gestureSequences,
      viewports,
      viewports,
      (gestures, viewport, nextViewport) => {
        const zoom = applyGestures(gestures, viewport);
        const nextZoom = clampZoom(zoom, nextViewport);
        expect(nextZoom.scale).toBe(zoom.scale);
        expect(isBounded(nextZoom, nextViewport)).toBe(true);
      }
    ),
    PARAMETERS
  );
});

it("keeps the point under the fingers there during a pinch, also past 4x", () => {
  const pinches = record({
    scaleChange: double({ min: 1, max: 8, noNaN: true }),
    focalX: integer({ min: 0, max: 360 }),
    focalY: integer({ min: 0, max: 450 }),
  });
  assert(
    property(pinches, (pinch) => {
      const focalPoint = [pinch.focalX, pinch.focalY];
      const zoom = applyPinch(FIT_ZOOM, UNIT_VIEWPORT, pinch);
      expect(getDrawingPoint(zoom, UNIT_VIEWPORT, ...focalPoint)).toEqual(
        matchPoint(focalPoint)
      );
    }),
    PARAMETERS
  );
});

it("hit-tests a point where the live transform draws it", () => {
  assert(
    property(
      gestureSequences,
      viewports,
      lengths,
      lengths,
      (gestures, viewport, fitX, fitY) => {
        const zoom = applyGestures(gestures, viewport);
        const translation = getTranslation(zoom, viewport);
        const x =
          translation.x +
          fitX * zoom.scale +
          (viewport.width / 2) * (1 - zoom.scale);
        const y =
          translation.y +
          fitY * zoom.scale +
          (viewport.height / 2) * (1 - zoom.scale);
        expect(getDrawingPoint(zoom, viewport, x, y)).toEqual(
          matchPoint(getDrawingPoint(FIT_ZOOM, viewport, fitX, fitY))
        );
      }
    ),
    PARAMETERS
  );
});
