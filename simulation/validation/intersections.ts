import type { Point } from "@/types/drawing";
import {
  getDistanceToSegment,
  isInsidePolygon,
  listEdges,
  type Segment,
} from "../geometry";

/** Shapes and lines closer than this merely touch. In viewBox units. */
const TOUCH_TOLERANCE = 0.01;

/** The signed distance of `point` from the infinite line through `segment`. */
function getOffset([start, end]: Segment, point: Point): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  return (
    (deltaX * (point[1] - start[1]) - deltaY * (point[0] - start[0])) /
    Math.hypot(deltaX, deltaY)
  );
}

function separatesEnds(segment: Segment, [start, end]: Segment): boolean {
  const offsets = [getOffset(segment, start), getOffset(segment, end)];
  return (
    Math.min(...offsets) < -TOUCH_TOLERANCE &&
    Math.max(...offsets) > TOUCH_TOLERANCE
  );
}

export function doSegmentsCross(first: Segment, second: Segment): boolean {
  return separatesEnds(first, second) && separatesEnds(second, first);
}

export function isOnSegment(point: Point, segment: Segment): boolean {
  return getDistanceToSegment(point, segment) < TOUCH_TOLERANCE;
}

function isStrictlyInside(point: Point, polygon: readonly Point[]): boolean {
  return (
    isInsidePolygon(point, polygon) &&
    !listEdges(polygon).some((edge) => isOnSegment(point, edge))
  );
}

function getMidpoint([start, end]: Segment): Point {
  return [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
}

/** The edges of `polygon` and its short inner diagonals, which catch a segment that passes exactly through a vertex. */
function listChords(polygon: readonly Point[]): Segment[] {
  const diagonals = polygon
    .slice(2)
    .map((vertex, index): Segment => [polygon[index], vertex]);
  return [
    ...listEdges(polygon),
    ...diagonals.filter((diagonal) =>
      isStrictlyInside(getMidpoint(diagonal), polygon)
    ),
  ];
}

export function doesSegmentEnter(
  segment: Segment,
  polygon: readonly Point[]
): boolean {
  return (
    [...segment, getMidpoint(segment)].some((point) =>
      isStrictlyInside(point, polygon)
    ) || listChords(polygon).some((chord) => doSegmentsCross(segment, chord))
  );
}

export function doPolygonsOverlap(
  first: readonly Point[],
  second: readonly Point[]
): boolean {
  return (
    listChords(first).some((chord) => doesSegmentEnter(chord, second)) ||
    second.some((vertex) => isStrictlyInside(vertex, first))
  );
}
