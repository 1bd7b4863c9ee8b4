import type { Bounds, Point } from "@/types/drawing";
import { createBounds, createPolylinePath, fitUnitPath } from "./pathData";

const UNIT_CIRCLE_PATH =
  "M0,-1 C0.552,-1 1,-0.552 1,0 C1,0.552 0.552,1 0,1 C-0.552,1 -1,0.552 -1,0 C-1,-0.552 -0.552,-1 0,-1 Z";

export function createCirclePath(center: Point, radius: number): string {
  return fitUnitPath(
    UNIT_CIRCLE_PATH,
    createBounds(center, 2 * radius, 2 * radius)
  );
}

export function createRoundedRectanglePath(
  { left, top, right, bottom }: Bounds,
  radius: number
): string {
  return [
    `M${left + radius},${top}`,
    `L${right - radius},${top} Q${right},${top} ${right},${top + radius}`,
    `L${right},${bottom - radius} Q${right},${bottom} ${right - radius},${bottom}`,
    `L${left + radius},${bottom} Q${left},${bottom} ${left},${bottom - radius}`,
    `L${left},${top + radius} Q${left},${top} ${left + radius},${top} Z`,
  ].join(" ");
}

/** A rounded rectangle given by its `center` and size. */
export function createPanelPath(
  center: Point,
  width: number,
  height: number,
  radius: number
): string {
  return createRoundedRectanglePath(
    createBounds(center, width, height),
    radius
  );
}

/** `degrees` is measured clockwise from the top. */
function getPolarPoint([x, y]: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

/** Angles in degrees from `start` to `end`, both included. */
export function listAngles(start: number, end: number, step: number): number[] {
  return Array.from(
    { length: Math.floor((end - start) / step) + 1 },
    (_, index) => start + index * step
  );
}

export function createArcPath(
  center: Point,
  radius: number,
  angles: readonly number[]
): string {
  return createPolylinePath(
    angles.map((angle) => getPolarPoint(center, radius, angle))
  );
}

export function createRadialTicksPath(
  center: Point,
  radii: readonly [inner: number, outer: number],
  angles: readonly number[]
): string {
  return angles
    .map((angle) =>
      createPolylinePath(
        radii.map((radius) => getPolarPoint(center, radius, angle))
      )
    )
    .join(" ");
}

/** `toothRadii` are the radii of one tooth's evenly spaced vertices. `vertexOffset` rotates the gear by that many vertices. */
export function listGearVertices(
  [x, y]: Point,
  toothCount: number,
  toothRadii: readonly number[],
  vertexOffset = 0
): Point[] {
  const vertexCount = toothCount * toothRadii.length;
  return Array.from({ length: vertexCount }, (_, index): Point => {
    const angle = (2 * Math.PI * (index + vertexOffset)) / vertexCount;
    const radius = toothRadii[index % toothRadii.length];
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}
