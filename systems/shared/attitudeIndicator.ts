import type { Point } from "@/types/drawing";
import type { ElementDefinition } from "./defineSystem";
import { drawOverlay } from "./drawing";
import { createBounds, fitUnitPath } from "./pathData";

// Path constants lie in the square from -1 to 1.
const UPPER_HALF =
  "M-1,0 L-1,-0.8 Q-1,-1 -0.84,-1 L0.84,-1 Q1,-1 1,-0.8 L1,0 Z";
const PITCH_LADDER =
  "M-1,0 L-0.7,0 M0.7,0 L1,0 M-0.26,-0.56 L0.26,-0.56 M-0.12,-0.28 L0.12,-0.28 M-0.12,0.28 L0.12,0.28 M-0.26,0.56 L0.26,0.56 M0,-0.94 L0.07,-0.78 L-0.07,-0.78 Z";
const AIRPLANE_SYMBOL =
  "M-0.7,-0.05 L-0.24,-0.05 L-0.24,0.2 L-0.31,0.2 L-0.31,0.05 L-0.7,0.05 Z M0.7,-0.05 L0.24,-0.05 L0.24,0.2 L0.31,0.2 L0.31,0.05 L0.7,0.05 Z M-0.04,-0.05 L0.04,-0.05 L0.04,0.05 L-0.04,0.05 Z";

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
