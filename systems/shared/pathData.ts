import type { Bounds, Direction, Point } from "@/types/drawing";

// Path data in this app uses only absolute M, L, Q, C and Z commands, with each point written "x,y".
const POINT_PATTERN = /(-?[\d.]+),(-?[\d.]+)/g;

const ROTATIONS: Record<Direction, (point: Point) => Point> = {
  up: ([x, y]) => [x, y],
  right: ([x, y]) => [-y, x],
  down: ([x, y]) => [x, -y],
  left: ([x, y]) => [y, x],
};

export function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 100) / 100},${Math.round(y * 100) / 100}`;
}

export function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join(" L")}`;
}

export function createPolygonPath(points: readonly Point[]): string {
  return `${createPolylinePath(points)} Z`;
}

export function mapPathPoints(
  pathData: string,
  mapPoint: (point: Point) => Point
): string {
  return pathData.replace(POINT_PATTERN, (_match, x: string, y: string) =>
    formatPoint(mapPoint([Number(x), Number(y)]))
  );
}

/** Maps a point of the square from -1 to 1 into `bounds`. */
export function scaleToBounds(
  [x, y]: Point,
  { left, top, right, bottom }: Bounds
): Point {
  return [
    left + ((x + 1) / 2) * (right - left),
    top + ((y + 1) / 2) * (bottom - top),
  ];
}

/** Fits `unitPath`, drawn pointing up in the square from -1 to 1, into `bounds`. Opposite directions mirror each other. */
export function fitUnitPath(
  unitPath: string,
  bounds: Bounds,
  direction: Direction = "up"
): string {
  return mapPathPoints(unitPath, (point) =>
    scaleToBounds(ROTATIONS[direction](point), bounds)
  );
}

export function createBounds(
  [x, y]: Point,
  width: number,
  height: number
): Bounds {
  return {
    left: x - width / 2,
    right: x + width / 2,
    top: y - height / 2,
    bottom: y + height / 2,
  };
}

/** The point `fraction` of the way from `start` to `end`. */
export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number
): Point {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}
