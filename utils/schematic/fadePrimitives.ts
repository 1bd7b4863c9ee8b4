import { Colors } from "@/constants/colors";
import { VIEW_BOX } from "@/systems/shared/defineSystem";
import { createRoundedRectanglePath, type PathPrimitive } from "./primitives";

const BAND_COUNT = 15;
const BAND_WIDTH = 2;

/** Counterclockwise, so that a clockwise outline inside it is a hole. */
const SURROUNDINGS = "M-1000,-1000 L-1000,1500 L1500,1500 L1500,-1000 Z";

function createBand(bandIndex: number): PathPrimitive {
  const inset = bandIndex * BAND_WIDTH;
  return {
    d: createRoundedRectanglePath(
      {
        left: inset,
        top: inset,
        right: VIEW_BOX.w - inset,
        bottom: VIEW_BOX.h - inset,
      },
      0
    ),
    stroke: Colors.background,
    strokeWidth: BAND_WIDTH,
    strokeOpacity: 1 - bandIndex / BAND_COUNT,
  };
}

/** Covers everything outside `viewBoxOutline`, and the edge inside it with ever fainter bands. */
export function createFadePaths(viewBoxOutline: string): PathPrimitive[] {
  return [
    { d: `${SURROUNDINGS} ${viewBoxOutline}`, fill: Colors.background },
    ...Array.from({ length: BAND_COUNT }, (_, bandIndex) =>
      createBand(bandIndex)
    ),
  ];
}
