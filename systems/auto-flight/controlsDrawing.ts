import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSurface,
  drawSymbol,
  parsePoints,
  restrictVisibility,
} from "@/systems/shared/drawing";
import { createCirclePath, createPanelPath } from "@/systems/shared/geometry";
import { drawLostDcBus, drawLostSupply } from "@/systems/shared/markers";
import { formatPoint, mapPathPoints } from "@/systems/shared/pathData";
import { LEFT, RIGHT, SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import {
  AUTOPILOT,
  AUTOTHROTTLE,
  BACKDRIVE_AXES,
  type BackdriveAxis,
  getBackdriveId,
  getServoId,
} from "./ids";

export const QUADRANT_X = 63;
export const AUTOPILOT_X = 244;
export const COLUMN_SPACING = 73;
export const COMMAND_Y = 297;
const CONTROL_Y = 390;
const BACKDRIVE_Y = 330;
const MOTOR_SIZE = { width: 22, height: 22 };

/** Coordinates are relative to the center of the control. */
interface ControlOutline {
  detailPath: string;
  outlinePath: string;
  tapPoints: string;
}

const THRUST_LEVER: ControlOutline = {
  outlinePath:
    "M-24,-38 L-5,-38 Q-2,-38 -2,-35 L-2,-26 Q-2,-23 -5,-23 L-8,-23 L-9,19 Q-12,22 -15,19 L-16,-23 L-24,-23 C-33,-23 -33,-38 -24,-38 Z",
  detailPath: "M-24,-38 L-24,-23 M-15.7,-11 L-8.3,-11 M-15.6,-7 L-8.4,-7",
  tapPoints: "-31,-38 -2,-38 -2,-23 -9,20 -15,20 -16,-23 -31,-23",
};

interface BackdrivenControl extends ControlOutline {
  caption: string;
  /** Where the line from the backdrive motor ends. */
  inputY: number;
  /** Arrows, shown while the backdrive operates. */
  motionPath: string;
  x: number;
}

const BACKDRIVEN_CONTROLS: Record<BackdriveAxis, BackdrivenControl> = {
  wheel: {
    caption: "WHEEL",
    x: AUTOPILOT_X - COLUMN_SPACING,
    inputY: 390,
    outlinePath:
      "M-10,-6 L10,-6 L13,3 Q24,7 26,0 L25,-19 C25,-27 34,-27 35,-19 C40,6 36,18 20,19 L7,20 L6,40 L-6,40 L-7,20 L-20,19 C-36,18 -40,6 -35,-19 C-34,-27 -25,-27 -25,-19 L-26,0 Q-24,7 -13,3 Z",
    detailPath: `${createPanelPath([0, 7], 12, 17, 2)} M-7,20 L7,20 M-35,-15 L-25.3,-15 M35,-15 L25.3,-15`,
    motionPath:
      "M-14,28 Q-26,28 -34,22 M-32,27 L-34,22 L-29,22 M14,28 Q26,28 34,22 M32,27 L34,22 L29,22",
    tapPoints: "-35,-24 35,-24 37,16 6,40 -6,40 -37,16",
  },
  column: {
    caption: "COLUMN",
    x: AUTOPILOT_X,
    inputY: 380,
    outlinePath:
      "M-5,-9 Q-5,-16 2,-16 L11,-16 L10,-26 C10,-31 16,-31 17,-26 L19,-6 C19,0 13,0 12,-5 L12,-7 L4,-6 L4,27 C12,33 7,41 0,41 C-7,41 -12,33 -5,27 Z",
    detailPath: `${createCirclePath([0, 33], 2.5)} M11,-16 L12,-7`,
    motionPath:
      "M-10,10 L-21,12 M-18,8 L-21,12 L-16,14.5 M9,10 L20,12 M17,8 L20,12 L15,14.5",
    tapPoints: "-6,-16 10,-29 18,-29 19,-2 8,41 -8,41",
  },
  pedal: {
    caption: "PEDALS",
    x: AUTOPILOT_X + COLUMN_SPACING,
    inputY: 426,
    outlinePath:
      "M-27,-20 L-11,-20 Q-7,-20 -7,-16 L-8,13 Q-8,17 -12,17 L-16,17 L-16,33 L16,33 L16,17 L12,17 Q8,17 8,13 L7,-16 Q7,-20 11,-20 L27,-20 Q31,-20 31,-16 L30,13 Q30,17 26,17 L22,17 L22,37 Q22,40 19,40 L-19,40 Q-22,40 -22,37 L-22,17 L-26,17 Q-30,17 -30,13 L-31,-16 Q-31,-20 -27,-20 Z",
    detailPath: [-12, -5, 2, 9]
      .map((y) => `M-25,${y} L-13,${y} M13,${y} L25,${y}`)
      .join(" "),
    motionPath:
      "M-29,36 L-29,24 M-32,28 L-29,24 L-26,28 M29,24 L29,36 M26,32 L29,36 L32,32",
    tapPoints: "-31,-20 31,-20 30,17 22,40 -22,40 -30,17",
  },
};

/** Lit while motor `id` moves it. Otherwise it is hollow, never dashed, because the pilot can still move it. */
function drawControl(
  id: ComponentId,
  { outlinePath, detailPath, tapPoints }: ControlOutline,
  transformPoint: (point: Point) => Point
): ElementDefinition[] {
  const variants = [
    { appearance: "normal", visibilityCondition: { operatingIds: [id] } },
    { appearance: "standby", visibilityCondition: { notOperatingIds: [id] } },
  ] as const;
  return variants.flatMap((variant) => [
    drawSurface(id, parsePoints(tapPoints).map(transformPoint), {
      ...variant,
      pathData: mapPathPoints(outlinePath, transformPoint),
    }),
    drawArtwork("stroke", mapPathPoints(detailPath, transformPoint), {
      ...variant,
      isForeground: true,
    }),
  ]);
}

function drawBackdrive(axis: BackdriveAxis): ElementDefinition[] {
  const id = getBackdriveId(axis);
  const control = BACKDRIVEN_CONTROLS[axis];
  const translatePoint = ([x, y]: Point): Point => [
    control.x + x,
    CONTROL_Y + y,
  ];
  return [
    drawSymbol("motor", id, [control.x, 350], MOTOR_SIZE),
    ...drawControl(id, control, translatePoint),
    ...restrictVisibility({ operatingIds: [id] }, [
      drawArtwork("stroke", mapPathPoints(control.motionPath, translatePoint), {
        appearance: "standby",
      }),
    ]),
    drawLabel(control.caption, [control.x, 441], { componentId: id }),
    drawLine(
      [createPair(AUTOPILOT, id)],
      `${AUTOPILOT_X},${COMMAND_Y} ${AUTOPILOT_X},${BACKDRIVE_Y} ${control.x},${control.inputY}`,
      { junctions: [[AUTOPILOT_X, BACKDRIVE_Y]] }
    ),
  ];
}

function drawThrustLever(side: Side): ElementDefinition[] {
  const servo = getServoId(side);
  const transformPoint = ([x, y]: Point): Point => [
    QUADRANT_X + (side === LEFT ? x : -x),
    CONTROL_Y + y,
  ];
  const motorCenter = transformPoint([-43, 4]);
  return [
    ...drawControl(servo, THRUST_LEVER, transformPoint),
    drawArtwork("panel", createPanelPath(transformPoint([-12, 6]), 13, 36, 5)),
    drawSymbol("motor", servo, motorCenter, MOTOR_SIZE),
    drawLabel("SERVO", transformPoint([-42.5, 23]), { componentId: servo }),
    drawLine(
      [createPair(servo, AUTOTHROTTLE)],
      `${QUADRANT_X},${COMMAND_Y} ${QUADRANT_X},323 ${formatPoint(motorCenter)} ${formatPoint(transformPoint([-12, 4]))}`,
      { junctions: [[QUADRANT_X, 323]] }
    ),
    drawLostSupply(`engine.${side.id}`, "ENG", transformPoint([-14, 37]), 25),
  ];
}

export const controlsDrawing: ElementDefinition[] = [
  drawArtwork("airframe", createPanelPath([QUADRANT_X, 396], 45, 44, 9)),
  ...SIDES.flatMap(drawThrustLever),
  drawLostDcBus(LEFT, [QUADRANT_X - 16, 337]),
  drawLostDcBus(RIGHT, [QUADRANT_X + 16, 337]),
  drawLabel("THRUST LEVERS", [QUADRANT_X, 441]),
  drawLabel("BACKDRIVE", [208, 321]),
  ...BACKDRIVE_AXES.flatMap(drawBackdrive),
];
