import { L1, R1 } from "@/systems/electrical/channels";
import { RAT } from "@/systems/electrical/ids";
import { LEFT_FLAPERON, RUDDER } from "@/systems/flight-controls/ids";
import { NORMAL_EXTENSION, STEERING } from "@/systems/landing-gear/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSymbol,
  mirrorForSide,
} from "@/systems/shared/drawing";
import { createBounds, fitUnitPath } from "@/systems/shared/pathData";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { FLAP_DRIVE, SLAT_DRIVE } from "@/systems/slats-flaps/ids";
import type { ComponentId } from "@/types/condition";
import type { Direction, Point } from "@/types/drawing";
import {
  ALTERNATE_EXTEND_VALVE,
  C1_PUMP,
  C2_PUMP,
  CENTER_FLIGHT_CONTROLS,
  CENTER_RESERVOIR,
  CENTER_SYSTEM,
  getSideIds,
  NOSE_GEAR_VALVE,
  RAT_PUMP,
  RESERVE_STEERING_VALVE,
} from "./ids";

// As on the HYD synoptic: left, center and right columns, with flow running upward.
const SYSTEM_Y = 212;
const PUMP_Y = 290;
const RESERVOIR_Y = 426;

function drawUser(
  id: ComponentId,
  text: string,
  center: Point,
  width = 62
): ElementDefinition {
  return drawSymbol("unit", id, center, { text, width, height: 30 });
}

function drawSystem(
  id: ComponentId,
  letter: string,
  x: number
): ElementDefinition {
  return drawSymbol("bus", id, [x, SYSTEM_Y], {
    text: `${letter} SYSTEM`,
    width: 82,
    height: 24,
  });
}

/** A pump with its caption, and below that a marker for what drives it. */
function drawPump(
  id: ComponentId,
  caption: string,
  x: number,
  driveId: ComponentId,
  driveText: string
): ElementDefinition[] {
  return [
    drawSymbol("pump", id, [x, PUMP_Y]),
    drawLabel(caption, [x, PUMP_Y + 24], { componentId: id }),
    drawSymbol("marker", driveId, [x, PUMP_Y + 39], {
      text: driveText,
      width: 20,
    }),
  ];
}

function drawSideSystem(side: Side): ElementDefinition[] {
  const { engine, reservoir, shutoffValve, enginePump, demandPump, system } =
    getSideIds(side);
  const { prefix: oppositePrefix, letter: oppositeLetter } =
    getOppositeSide(side);
  const reverser = `engine.reverser.${side.id}`;
  const toFlightControls = [
    createPair(system, `flight-control.elevator.${side.id}`),
    createPair(system, LEFT_FLAPERON),
    createPair(system, RUDDER),
  ];
  const toReverser = createPair(system, reverser);
  return mirrorForSide(side, [
    drawUser(reverser, `${side.letter} REV`, [49, 68]),
    drawUser(system, "FLT CTRL", [49, 146]),
    drawLine([toReverser], "6,146 6,68 49,68"),
    drawLine(
      [...toFlightControls, toReverser],
      "49,212 49,184 6,184 6,146 49,146",
      { junctions: [[6, 146]] }
    ),
    drawSystem(system, side.letter, 49),
    drawLine([createPair(enginePump, system)], "49,212 49,250 27,290", {
      junctions: [[49, 250]],
    }),
    drawLine([createPair(demandPump, system)], "49,212 49,250 71,290", {
      junctions: [[49, 250]],
    }),
    ...drawPump(enginePump, "ENG", 27, engine, side.letter),
    ...drawPump(
      demandPump,
      "ELEC",
      71,
      `electrical.atru.${oppositePrefix}2`,
      `${oppositeLetter}2`
    ),
    drawSymbol("valve", shutoffValve, [27, 364]),
    drawLabel("SOV", [38, 364], { anchor: "start", componentId: shutoffValve }),
    drawLine(
      [createPair(reservoir, enginePump), createPair(shutoffValve, enginePump)],
      "49,426 49,390 27,340",
      { junctions: [[49, 390]] }
    ),
    drawLine([createPair(reservoir, demandPump)], "49,426 49,390 71,340", {
      junctions: [[49, 390]],
    }),
    drawSymbol("reservoir", reservoir, [49, RESERVOIR_Y], {
      text: side.title.toUpperCase(),
    }),
  ]);
}

/** The valve is open while it stands by. A bar across the line shows it closed. */
function drawIsolationValve(
  id: ComponentId,
  center: Point,
  direction: Direction
): ElementDefinition[] {
  return [
    drawSymbol("valve", id, center, { direction }),
    drawArtwork(
      "stroke",
      fitUnitPath("M-1,0 L1,0", createBounds(center, 21, 21), direction),
      {
        componentId: id,
        isForeground: true,
        visibilityCondition: {
          anyOf: [{ operatingIds: [id] }, { failedIds: [id] }],
        },
      }
    ),
  ];
}

const SLAT_MOTOR = SLAT_DRIVE.hydraulicMotor;
const FLAP_MOTOR = FLAP_DRIVE.hydraulicMotor;
const TO_SLATS = createPair(CENTER_SYSTEM, SLAT_MOTOR);
const TO_FLAPS = createPair(CENTER_SYSTEM, FLAP_MOTOR);
const TO_STEERING = createPair(CENTER_SYSTEM, STEERING);
const TO_GEAR = createPair(CENTER_SYSTEM, NORMAL_EXTENSION);
const TO_FLIGHT_CONTROLS = createPair(CENTER_SYSTEM, CENTER_FLIGHT_CONTROLS);
const THROUGH_NOSE_GEAR_VALVE = [TO_SLATS, TO_FLAPS, TO_STEERING];

const centerUsers: ElementDefinition[] = [
  drawUser(STEERING, "NOSE WHEEL STEERING", [172, 22], 144),
  drawUser(SLAT_MOTOR, "SLATS", [131, 68]),
  drawUser(FLAP_MOTOR, "FLAPS", [213, 68]),
  drawLine([TO_STEERING], "172,68 172,22"),
  drawLine([TO_SLATS], "172,68 131,68"),
  drawLine([TO_FLAPS], "172,68 213,68"),
  drawLine(THROUGH_NOSE_GEAR_VALVE, "172,98 172,68", {
    junctions: [[172, 68]],
  }),
  ...drawIsolationValve(NOSE_GEAR_VALVE, [172, 107], "up"),
  drawLabel("NOSE GEAR ISLN", [186, 107], {
    anchor: "start",
    componentId: NOSE_GEAR_VALVE,
  }),
  drawLine(THROUGH_NOSE_GEAR_VALVE, "172,146 172,116"),
  drawUser(NORMAL_EXTENSION, "GEAR", [131, 146]),
  drawLine([TO_GEAR], "172,146 131,146"),
  drawLine([TO_GEAR, ...THROUGH_NOSE_GEAR_VALVE], "172,212 172,146", {
    junctions: [[172, 146]],
  }),
  drawUser(CENTER_FLIGHT_CONTROLS, "FLT CTRL", [234, 146]),
  drawSymbol("checkValve", CENTER_SYSTEM, [205, 184], {
    direction: "right",
    appearance: "neutral",
  }),
  drawLine([TO_FLIGHT_CONTROLS], "172,212 172,184"),
  drawLine([TO_FLIGHT_CONTROLS], "234,146 234,184 172,184", {
    junctions: [
      [172, 184],
      [234, 184],
    ],
  }),
];

const centerSources: ElementDefinition[] = [
  drawSystem(CENTER_SYSTEM, "C", 172),
  drawLine([createPair(C1_PUMP, CENTER_SYSTEM)], "116,290 116,250 135,250"),
  ...drawIsolationValve(RESERVE_STEERING_VALVE, [144, 250], "right"),
  drawLabel("ISLN", [144, 267], { componentId: RESERVE_STEERING_VALVE }),
  drawLine([createPair(C1_PUMP, CENTER_SYSTEM)], "172,212 172,250 153,250", {
    junctions: [[172, 250]],
  }),
  drawLine([createPair(C2_PUMP, CENTER_SYSTEM)], "172,212 172,290", {
    junctions: [[172, 250]],
  }),
  ...drawPump(C1_PUMP, "C1", 116, L1.atru, "L1"),
  ...drawPump(C2_PUMP, "C2", 172, R1.atru, "R1"),
  drawLine([createPair(RAT_PUMP, CENTER_FLIGHT_CONTROLS)], "234,146 234,246", {
    junctions: [[234, 184]],
  }),
  drawSymbol("pump", RAT_PUMP, [234, 246]),
  drawLine([createPair(RAT, RAT_PUMP)], "234,290 234,246"),
  drawSymbol("turbine", RAT, [234, PUMP_Y]),
  drawLabel("RAT", [234, PUMP_Y + 24], { componentId: RAT }),
  drawLine(
    [createPair(CENTER_RESERVOIR, RAT_PUMP)],
    "172,426 172,364 204,246 234,246",
    { junctions: [[172, 364]] }
  ),
  drawLine([createPair(CENTER_RESERVOIR, C1_PUMP)], "172,426 172,390 116,340", {
    junctions: [[172, 390]],
  }),
  drawLine([createPair(CENTER_RESERVOIR, C2_PUMP)], "172,426 172,340"),
  drawSymbol("reservoir", CENTER_RESERVOIR, [172, RESERVOIR_Y], {
    text: "CENTER",
  }),
  drawLine(ALTERNATE_EXTEND_VALVE, "205,416 240,416"),
  ...drawIsolationValve(ALTERNATE_EXTEND_VALVE, [240, 416], "right"),
  drawLabel("ALTN GEAR\nISLN", [240, 438], {
    componentId: ALTERNATE_EXTEND_VALVE,
  }),
];

export const drawing: ElementDefinition[] = [
  ...SIDES.flatMap(drawSideSystem),
  ...centerUsers,
  ...centerSources,
];
