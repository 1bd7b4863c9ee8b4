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
import { createPanelPath } from "@/systems/navigation/instrumentArtwork";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSymbol,
} from "@/systems/shared/drawing";
import {
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { annunciatorDrawing } from "./annunciatorDrawing";
import { ACE_X, controlsDrawing, QUADRANT_X } from "./controlsDrawing";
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
const INPUT_Y = 209;
const COMPUTER_Y = 233;
const HOST_Y = 257.5;
const OUTPUT_Y = 273;
const COMMAND_Y = 297;
const THRUST_MANAGEMENT_X = { left: 34, right: 92 } as const;
const COMPUTER_X = { left: 223, center: 277, right: 331 } as const;
const COMPUTER_SIZE = { width: 47, height: 27 };

function drawThrustManagement(side: Side): ElementDefinition[] {
  const id = getThrustManagementId(side);
  const x = THRUST_MANAGEMENT_X[side.id];
  return [
    drawLine(
      [createPair(MCP, AUTOTHROTTLE)],
      `${QUADRANT_X},200 ${QUADRANT_X},${INPUT_Y} ${x},219`,
      { junctions: [[QUADRANT_X, INPUT_Y]] }
    ),
    drawSymbol("computer", id, [x, COMPUTER_Y], {
      ...COMPUTER_SIZE,
      text: `THRUST\nMGT ${side.letter}`,
    }),
    drawSymbol("marker", getSideIds(side).ccr, [x, HOST_Y], {
      text: "CCR",
      width: 28,
    }),
    drawLine(
      SERVO_IDS.map((servo) => createPair(id, servo)),
      `${QUADRANT_X},283 ${QUADRANT_X},${OUTPUT_Y} ${x},264`,
      { junctions: [[QUADRANT_X, OUTPUT_Y]] }
    ),
  ];
}

function drawComputer(position: Position): ElementDefinition[] {
  const id = getComputerId(position);
  const x = COMPUTER_X[position.id];
  return [
    drawLine(
      [createPair(MCP, BASIC_MODES)],
      `${COMPUTER_X.center},200 ${COMPUTER_X.center},${INPUT_Y} ${x},219`,
      { junctions: [[COMPUTER_X.center, INPUT_Y]] }
    ),
    drawSymbol("computer", id, [x, COMPUTER_Y], {
      ...COMPUTER_SIZE,
      text: `AUTO\nFLT ${position.letter}`,
    }),
    drawSymbol("marker", getPfcId(position), [x, HOST_Y], {
      text: "PFC",
      width: 28,
    }),
    drawLine(
      [createPair(id, AUTOPILOT)],
      `168,${COMMAND_Y} 168,${OUTPUT_Y} ${x},264`,
      { junctions: position.id === "right" ? [] : [[x, OUTPUT_Y]] }
    ),
  ];
}

const dataSupplies: ElementDefinition[] = [
  drawArtwork("airframe", createPanelPath([158, 235], 68, 52, 6)),
  drawLabel("DATA", [158, 218]),
  drawSymbol("marker", VOTED_AIRSPEED, [158, 233], {
    text: "AIRSPEED",
    width: 58,
  }),
  drawSymbol("marker", INERTIAL_DATA, [141.5, 250], { text: "IRS", width: 25 }),
  drawSymbol("marker", FLIGHT_MANAGEMENT, [172.5, 250], {
    text: "FMC",
    width: 29,
  }),
];

const AUTOPILOT_COMMANDS = [createPair(NORMAL_MODE, AUTOPILOT)];

const commandPath: ElementDefinition[] = [
  drawSymbol("unit", AUTOPILOT, [168, COMMAND_Y], {
    text: "AUTOPILOT",
    width: 72,
  }),
  drawLine(AUTOPILOT_COMMANDS, `168,${COMMAND_Y} 279,${COMMAND_Y}`),
  drawSymbol("unit", NORMAL_MODE, [241, COMMAND_Y], {
    text: "NORMAL\nMODE",
    width: 52,
  }),
  drawArtwork("airframe", createPanelPath([ACE_X, COMMAND_Y + 2], 76, 33, 6)),
  drawLabel("ACEs", [ACE_X, 291]),
  drawLabel("ELEV", [298, 305]),
  drawSymbol("marker", LEFT_ELEVATOR, [323, 305], { text: "L" }),
  drawSymbol("marker", RIGHT_ELEVATOR, [341, 305], { text: "R" }),
];

export const drawing: ElementDefinition[] = [
  ...annunciatorDrawing,
  ...panelDrawing,
  ...SIDES.flatMap(drawThrustManagement),
  drawSymbol("unit", AUTOTHROTTLE, [QUADRANT_X, COMMAND_Y], {
    text: "AUTOTHROTTLE",
    width: 105,
  }),
  ...dataSupplies,
  ...POSITIONS.flatMap(drawComputer),
  ...commandPath,
  ...controlsDrawing,
];
