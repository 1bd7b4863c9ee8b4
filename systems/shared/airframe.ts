import type { Point } from "@/types/drawing";
import { type ElementDefinition, VIEW_BOX } from "./defineSystem";
import { drawArtwork, mirrorForSide } from "./drawing";
import {
  createBounds,
  fitUnitPath,
  formatPoint,
  interpolatePoint,
} from "./pathData";
import { SIDES } from "./sides";
import { NACELLE_OUTLINE } from "./symbols";

const CENTER_X = VIEW_BOX.w / 2;

/** The corners of a left wing or tailplane, from the leading edge root around the tip. */
export interface Planform {
  /** Where the straight leading edge starts to rake back. */
  leadingOutboard: Point;
  leadingRoot: Point;
  tip: Point;
  trailingKink: Point;
  trailingOutboard: Point;
  trailingRoot: Point;
}

/** A plan view, nose up. Cards stretch it to make room, and it may run off the viewBox. */
interface AirframeLayout {
  fuselageHalfWidth: number;
  /** The left nacelle. Omit it when the card draws the engines as symbols. */
  nacelle?: { center: Point; width: number; height: number };
  noseY: number;
  tailplane?: Planform;
  tailY: number;
  wing: Planform;
}

function createPlanformPath(planform: Planform): string {
  const {
    leadingRoot,
    leadingOutboard,
    tip,
    trailingOutboard,
    trailingKink,
    trailingRoot,
  } = planform;
  const tipFraction =
    (tip[0] - leadingRoot[0]) / (leadingOutboard[0] - leadingRoot[0]);
  const rakeControl = interpolatePoint(
    leadingRoot,
    leadingOutboard,
    1 + (tipFraction - 1) * 0.6
  );
  const trailingEdge = [trailingOutboard, trailingKink, trailingRoot]
    .map(formatPoint)
    .join(" L");
  return `M${formatPoint(leadingRoot)} L${formatPoint(leadingOutboard)} Q${formatPoint(rakeControl)} ${formatPoint(tip)} L${trailingEdge} Z`;
}

function createFuselagePath({
  noseY,
  tailY,
  fuselageHalfWidth: halfWidth,
}: AirframeLayout): string {
  const noseEndY = noseY + halfWidth * 3;
  const tailStartY = tailY - Math.min(halfWidth * 6, 130);
  const tailControlY = (tailStartY + tailY) / 2;
  const left = CENTER_X - halfWidth;
  const right = CENTER_X + halfWidth;
  const tipOffset = halfWidth * 0.3;
  const coneOffset = halfWidth * 0.2;
  return [
    `M${CENTER_X},${noseY}`,
    `C${CENTER_X + tipOffset},${noseY} ${right},${noseY + halfWidth} ${right},${noseEndY}`,
    `L${right},${tailStartY} Q${right},${tailControlY} ${CENTER_X + coneOffset},${tailY}`,
    `L${CENTER_X - coneOffset},${tailY} Q${left},${tailControlY} ${left},${tailStartY}`,
    `L${left},${noseEndY}`,
    `C${left},${noseY + halfWidth} ${CENTER_X - tipOffset},${noseY} ${CENTER_X},${noseY} Z`,
  ].join(" ");
}

/** The 787 silhouette, with raked wing tips and chevron nacelles. */
export function drawAirframe(layout: AirframeLayout): ElementDefinition[] {
  const { wing, tailplane, nacelle } = layout;
  const sidePaths = [
    nacelle &&
      fitUnitPath(
        NACELLE_OUTLINE,
        createBounds(nacelle.center, nacelle.width, nacelle.height)
      ),
    createPlanformPath(wing),
    tailplane && createPlanformPath(tailplane),
  ];
  const leftSide = sidePaths.flatMap((pathData) =>
    pathData ? drawArtwork("airframe", pathData) : []
  );
  return [
    ...SIDES.flatMap((side) => mirrorForSide(side, leftSide)),
    drawArtwork("airframe", createFuselagePath(layout)),
  ];
}

/** Follows an airframe that runs off the viewBox, so that it has no hard edge on any screen. */
export const EDGE_FADE: ElementDefinition = drawArtwork(
  "fade",
  `M0,0 L${VIEW_BOX.w},0 L${VIEW_BOX.w},${VIEW_BOX.h} L0,${VIEW_BOX.h} Z`
);
