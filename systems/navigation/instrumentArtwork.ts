import type { ElementDefinition } from "@/systems/shared/defineSystem";
import { drawArtwork } from "@/systems/shared/drawing";
import {
  createBounds,
  createPolylinePath,
  fitUnitPath,
} from "@/systems/shared/pathData";
import type { Condition } from "@/types/condition";
import type { Appearance, ArtworkStyle, Point } from "@/types/drawing";

// Flight deck instrument faces. Path constants lie in the square from -1 to 1.
const CIRCLE =
  "M0,-1 C0.552,-1 1,-0.552 1,0 C1,0.552 0.552,1 0,1 C-0.552,1 -1,0.552 -1,0 C-1,-0.552 -0.552,-1 0,-1 Z";
const UPPER_HALF =
  "M-1,0 L-1,-0.8 Q-1,-1 -0.84,-1 L0.84,-1 Q1,-1 1,-0.8 L1,0 Z";
const PITCH_LADDER =
  "M-1,0 L-0.7,0 M0.7,0 L1,0 M-0.26,-0.56 L0.26,-0.56 M-0.12,-0.28 L0.12,-0.28 M-0.12,0.28 L0.12,0.28 M-0.26,0.56 L0.26,0.56 M0,-0.94 L0.07,-0.78 L-0.07,-0.78 Z";
const AIRPLANE_SYMBOL =
  "M-0.7,-0.05 L-0.24,-0.05 L-0.24,0.2 L-0.31,0.2 L-0.31,0.05 L-0.7,0.05 Z M0.7,-0.05 L0.24,-0.05 L0.24,0.2 L0.31,0.2 L0.31,0.05 L0.7,0.05 Z M-0.04,-0.05 L0.04,-0.05 L0.04,0.05 L-0.04,0.05 Z";

export function createDiscPath(center: Point, radius: number): string {
  return fitUnitPath(CIRCLE, createBounds(center, 2 * radius, 2 * radius));
}

export function createPanelPath(
  center: Point,
  width: number,
  height: number,
  radius = 3
): string {
  const { left, top, right, bottom } = createBounds(center, width, height);
  return [
    `M${left + radius},${top}`,
    `L${right - radius},${top} Q${right},${top} ${right},${top + radius}`,
    `L${right},${bottom - radius} Q${right},${bottom} ${right - radius},${bottom}`,
    `L${left + radius},${bottom} Q${left},${bottom} ${left},${bottom - radius}`,
    `L${left},${top + radius} Q${left},${top} ${left + radius},${top} Z`,
  ].join(" ");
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

/** Artwork that is painted over the shapes. */
export function drawOverlay(
  style: ArtworkStyle,
  pathData: string,
  appearance: Appearance = "standby"
): ElementDefinition {
  return drawArtwork(style, pathData, { appearance, isForeground: true });
}

/** Combines `condition` with each element's own `visibilityCondition`. */
export function restrictVisibility(
  condition: Condition,
  elements: readonly ElementDefinition[]
): ElementDefinition[] {
  return elements.map((element) => ({
    ...element,
    visibilityCondition: element.visibilityCondition
      ? { allOf: [condition, element.visibilityCondition] }
      : condition,
  }));
}

/** The translucent accent and amber fills give a blue sky and brown ground. */
export function drawAttitudeIndicator(
  center: Point,
  width: number,
  height: number
): ElementDefinition[] {
  const bounds = createBounds(center, width, height);
  return [
    drawOverlay("fill", fitUnitPath(UPPER_HALF, bounds), "selected"),
    drawOverlay("fill", fitUnitPath(UPPER_HALF, bounds, "down"), "degraded"),
    drawOverlay(
      "stroke",
      fitUnitPath(`${PITCH_LADDER} ${AIRPLANE_SYMBOL}`, bounds)
    ),
  ];
}
