import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawSurface,
  drawSymbol,
  mirrorForSide,
  parsePoints,
} from "@/systems/shared/drawing";
import {
  createBounds,
  fitUnitPath,
  interpolatePoint,
} from "@/systems/shared/pathData";
import { SIDES, type Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { drawLegPosition } from "./annunciatorDrawing";
import { getSideIds, NOSE_LEG } from "./ids";

const BRACE_HALF_WIDTH = 2.4;
const JOINT_DIAMETER = 8;
const JOINT_OUTLINE =
  "M0,-1 C0.55,-1 1,-0.55 1,0 C1,0.55 0.55,1 0,1 C-0.55,1 -1,0.55 -1,0 C-1,-0.55 -0.55,-1 0,-1 Z";

/** Trunnion, cylinder, piston, truck beam and two axles. */
const MAIN_LEG_OUTLINE =
  "M63,136 L81,136 Q84,136 84,139 L84,151 L78,159 L78,208 L75,208 L75,254 L85,254 L85,260 L75,260 L75,292 L85,292 L85,298 L59,298 L59,292 L69,292 L69,260 L59,260 L59,254 L69,254 L69,208 L66,208 L66,159 L60,151 L60,139 Q60,136 63,136 Z";
const NOSE_LEG_OUTLINE =
  "M171,159 L189,159 L184.5,168 L184.5,183 L182.5,183 L182.5,197 L189,197 L189,202 L171,202 L171,197 L177.5,197 L177.5,183 L175.5,183 L175.5,168 Z";

/** The nose strut and both wheels share one badge position, so one badge shows. */
const NOSE_LEG_BADGE_POINT: Point = [200, 185];

/** A folding brace from `start` to `end`, with a joint at each end and at the midpoint. */
function drawBrace(
  id: ComponentId,
  start: Point,
  end: Point
): ElementDefinition[] {
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const offsetPoint = ([x, y]: Point, sign: number): Point => [
    x - sign * BRACE_HALF_WIDTH * Math.sin(angle),
    y + sign * BRACE_HALF_WIDTH * Math.cos(angle),
  ];
  const jointPath = [start, interpolatePoint(start, end, 0.5), end]
    .map((center) =>
      fitUnitPath(
        JOINT_OUTLINE,
        createBounds(center, JOINT_DIAMETER, JOINT_DIAMETER)
      )
    )
    .join(" ");
  return [
    drawSurface(
      id,
      [
        offsetPoint(start, 1),
        offsetPoint(end, 1),
        offsetPoint(end, -1),
        offsetPoint(start, -1),
      ],
      { badgePoint: interpolatePoint(start, end, 0.75) }
    ),
    drawArtwork("panel", jointPath, { isForeground: true }),
    drawArtwork("stroke", jointPath, { componentId: id, isForeground: true }),
  ];
}

function drawMainGear(side: Side): ElementDefinition[] {
  const { leg, dragBrace, sideBrace } = getSideIds(side);
  return mirrorForSide(side, [
    drawSurface(
      leg,
      parsePoints("60,136 84,136 84,151 78,159 78,298 66,298 66,159 60,151"),
      {
        pathData: MAIN_LEG_OUTLINE,
        badgePoint: [81, 170],
      }
    ),
    // The torque links.
    drawArtwork("stroke", "M78,205 L89,219 L75,234 M78,210 L85,219 L75,229", {
      componentId: leg,
    }),
    ...drawLegPosition(leg, `${side.letter} MAIN`, [31, 218]),
    ...drawBrace(dragBrace, [63, 194], [32, 139]),
    drawLabel("DRAG\nBRACE", [22, 179], { componentId: dragBrace }),
    ...drawBrace(sideBrace, [81, 194], [146, 158]),
    drawLabel("SIDE\nBRACE", [126, 196], { componentId: sideBrace }),
  ]);
}

export const legDrawing: ElementDefinition[] = [
  drawSurface(
    NOSE_LEG,
    parsePoints("171,159 189,159 185,168 185,202 175,202 175,168"),
    {
      pathData: NOSE_LEG_OUTLINE,
      badgePoint: NOSE_LEG_BADGE_POINT,
    }
  ),
  ...[167, 193].map((x) =>
    drawSymbol("wheel", NOSE_LEG, [x, 199], {
      width: 14,
      height: 26,
      badgePoint: NOSE_LEG_BADGE_POINT,
    })
  ),
  ...drawLegPosition(NOSE_LEG, "NOSE", [180, 233]),
  ...SIDES.flatMap(drawMainGear),
];
