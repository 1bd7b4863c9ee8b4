import type { Point } from "@/types/drawing";
import { parsePoints } from "./drawing";
import { createPolygonPath, interpolatePoint, mapPathPoints } from "./pathData";

// A gas turbine section is written for one half, with points as [radius, axial position].

const BLADE_HALF_CHORD = 1.3;

interface StageLayout {
  /** The blade root of the first and of the last stage. */
  roots: readonly [Point, Point];
  stageCount: number;
  /** The blade tip radius of the first and of the last stage. */
  tipRadii: readonly [number, number];
}

export function reflectPoint([radius, axialPosition]: Point): Point {
  return [-radius, axialPosition];
}

/** `halfPath` and its reflection in the shaft axis. */
export function createSymmetricPath(halfPath: string): string {
  return `${halfPath} ${mapPathPoints(halfPath, reflectPoint)}`;
}

/** The closed outline that `halfPointList` forms with its reflection in the shaft axis. */
export function createSymmetricOutline(halfPointList: string): Point[] {
  const halfOutline = parsePoints(halfPointList);
  return [...halfOutline, ...halfOutline.map(reflectPoint).reverse()];
}

/** One half of a row of evenly spaced compressor or turbine stages. */
export function createStagePath({
  roots,
  stageCount,
  tipRadii: [firstRadius, lastRadius],
}: StageLayout): string {
  return Array.from({ length: stageCount }, (_, index) => {
    const fraction = index / (stageCount - 1);
    const [rootRadius, axialPosition] = interpolatePoint(...roots, fraction);
    const tipRadius = firstRadius + (lastRadius - firstRadius) * fraction;
    return createPolygonPath([
      [rootRadius, axialPosition - BLADE_HALF_CHORD],
      [tipRadius, axialPosition - BLADE_HALF_CHORD / 2],
      [tipRadius, axialPosition + BLADE_HALF_CHORD / 2],
      [rootRadius, axialPosition + BLADE_HALF_CHORD],
    ]);
  }).join(" ");
}
