import { Colors, StatusColors } from "@/constants/colors";
import { VIEW_BOX } from "@/systems/shared/defineSystem";
import { createBounds, fitUnitPath } from "@/systems/shared/pathData";
import type { Appearance, Point, ShapeElement } from "@/types/drawing";
import { createCirclePath, type PathPrimitive } from "./primitives";

const BADGE_RADIUS = 5.5;
const MARKER_BADGE_RADIUS = 4;
const CROSS = "M-0.38,-0.38 L0.38,0.38 M0.38,-0.38 L-0.38,0.38";
const RIGHT_HALF_DISC = "M0,-0.8 C1.06,-0.8 1.06,0.8 0,0.8 Z";

/** The outline's vertex farthest to the upper right, kept inside the viewBox. */
function getBadgeCenter({ badgePoint, points }: ShapeElement): Point {
  const [x, y] =
    badgePoint ??
    points.reduce((best, point) =>
      point[0] - point[1] > best[0] - best[1] ? point : best
    );
  return [Math.min(x, VIEW_BOX.w - BADGE_RADIUS), Math.max(y, BADGE_RADIUS)];
}

/** The cross of a failed part or the half-filled disc of a degraded one. */
export function createBadgePaths(
  shape: ShapeElement,
  appearance: Appearance
): PathPrimitive[] {
  const isMarker = shape.symbol === "marker";
  const hasBadge =
    appearance === "failed" || (appearance === "degraded" && !isMarker);
  if (!hasBadge || shape.symbol === "fire") {
    return [];
  }
  const radius = isMarker ? MARKER_BADGE_RADIUS : BADGE_RADIUS;
  const center = getBadgeCenter(shape);
  const bounds = createBounds(center, 2 * radius, 2 * radius);
  const color = StatusColors[appearance];
  if (appearance === "failed") {
    return [
      {
        d: createCirclePath(center, radius),
        fill: color,
        stroke: Colors.background,
        strokeWidth: 1,
      },
      {
        d: fitUnitPath(CROSS, bounds),
        stroke: Colors.onAccent,
        strokeWidth: radius / 4,
      },
    ];
  }
  return [
    {
      d: createCirclePath(center, radius * 0.8),
      fill: Colors.background,
      stroke: color,
      strokeWidth: 1,
    },
    { d: fitUnitPath(RIGHT_HALF_DISC, bounds), fill: color },
  ];
}
