import {
  getPfcId,
  LEFT_ELEVATOR,
  NORMAL_MODE,
  RIGHT_ELEVATOR,
} from "@/systems/flight-controls/ids";
import {
  FLIGHT_MANAGEMENT,
  getSideIds,
  INERTIAL_DATA,
  VOTED_AIRSPEED,
} from "@/systems/navigation/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import { drawLabel, drawLine, drawSymbol } from "@/systems/shared/drawing";
import { drawLostSupply } from "@/systems/shared/markers";
import {
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { annunciatorDrawing } from "./annunciatorDrawing";
import {
  AUTOPILOT_X,
  COLUMN_SPACING,
  COMMAND_Y,
  controlsDrawing,
  QUADRANT_X,
} from "./controlsDrawing";
import {
  AUTOPILOT,
  AUTOTHROTTLE,
  BASIC_MODES,
  getComputerId,
  getThrustManagementId,
  MCP,
  SERVO_IDS,
} from "./ids";
import { panelDrawing } from "./panelDrawing";

// Commands flow down from the panel: thrust on the left, flight path on the right.
const INPUT_Y = 211;
const COMPUTER_Y = 238;
const HOST_Y = 263;
const HOST_OFFSET = 17;
const OUTPUT_Y = 273;
const THRUST_MANAGEMENT_X = { left: 34, right: 92 } as const;
const COMPUTER_SIZE = { width: 48, height: 30 };
const COMMAND_HEIGHT = 24;

function drawThrustManagement(side: Side): ElementDefinition[] {
  const id = getThrustManagementId(side);
  const x = THRUST_MANAGEMENT_X[side.id];
  return [
    drawLine(
      [createPair(MCP, AUTOTHROTTLE)],
      `${QUADRANT_X},200 ${QUADRANT_X},${INPUT_Y} ${x},222`,
      { junctions: [[QUADRANT_X, INPUT_Y]] }
    ),
    drawSymbol("computer", id, [x, COMPUTER_Y], {
      ...COMPUTER_SIZE,
      text: `THRUST\nMGT ${side.letter}`,
    }),
    drawLostSupply(getSideIds(side).ccr, "CCR", [x - HOST_OFFSET, HOST_Y], 26),
    drawLine(
      SERVO_IDS.map((servo) => createPair(id, servo)),
      `${QUADRANT_X},285 ${QUADRANT_X},${OUTPUT_Y} ${x},${COMPUTER_Y}`,
      { junctions: [[QUADRANT_X, OUTPUT_Y]] }
    ),
  ];
}

function drawComputer(position: Position, index: number): ElementDefinition[] {
  const id = getComputerId(position);
  const x = AUTOPILOT_X + (index - 1) * COLUMN_SPACING;
  return [
    drawLine(
      [createPair(id, BASIC_MODES)],
      `${AUTOPILOT_X},200 ${AUTOPILOT_X},${INPUT_Y} ${x},222`,
      { junctions: [[AUTOPILOT_X, INPUT_Y]] }
    ),
    drawSymbol("computer", id, [x, COMPUTER_Y], {
      ...COMPUTER_SIZE,
      text: `AUTO\nFLT ${position.letter}`,
    }),
    drawLostSupply(getPfcId(position), "PFC", [x - HOST_OFFSET, HOST_Y], 26),
    drawLine(
      [createPair(id, AUTOPILOT)],
      `${AUTOPILOT_X},${COMMAND_Y} ${AUTOPILOT_X},${OUTPUT_Y} ${x},${COMPUTER_Y}`,
      { junctions: [[AUTOPILOT_X, OUTPUT_Y]] }
    ),
  ];
}

const lostData: ElementDefinition[] = [
  drawLostSupply(VOTED_AIRSPEED, "AIRSPEED", [157, COMMAND_Y - 8], 58),
  drawLostSupply(INERTIAL_DATA, "IRS", [140.5, COMMAND_Y + 8], 25),
  drawLostSupply(FLIGHT_MANAGEMENT, "FMC", [171.5, COMMAND_Y + 8], 29),
];

const NORMAL_MODE_LOST = { all: [NORMAL_MODE] };

const autopilot: ElementDefinition[] = [
  drawSymbol("unit", AUTOPILOT, [AUTOPILOT_X, COMMAND_Y], {
    text: "AUTOPILOT",
    width: 84,
    height: COMMAND_HEIGHT,
  }),
  drawLine(
    [createPair(NORMAL_MODE, AUTOPILOT)],
    `${AUTOPILOT_X},${COMMAND_Y} 328,${COMMAND_Y}`,
    { visibilityCondition: NORMAL_MODE_LOST }
  ),
  drawSymbol("marker", NORMAL_MODE, [328, COMMAND_Y], {
    text: "NORMAL\nMODE",
    width: 52,
    height: 27,
    visibilityCondition: NORMAL_MODE_LOST,
  }),
  drawLabel("NO ELEVATORS", [290, 321], {
    appearance: "failed",
    visibilityCondition: { all: [LEFT_ELEVATOR, RIGHT_ELEVATOR] },
  }),
];

export const drawing: ElementDefinition[] = [
  ...annunciatorDrawing,
  ...panelDrawing,
  ...SIDES.flatMap(drawThrustManagement),
  drawSymbol("unit", AUTOTHROTTLE, [QUADRANT_X, COMMAND_Y], {
    text: "AUTOTHROTTLE",
    width: 106,
    height: COMMAND_HEIGHT,
  }),
  ...lostData,
  ...POSITIONS.flatMap(drawComputer),
  ...autopilot,
  ...controlsDrawing,
];
