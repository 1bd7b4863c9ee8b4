import { CHANNELS, R2 } from "@/systems/electrical/channels";
import {
  APU_BATTERY,
  CAPTAIN_BUS,
  getSideIds as getElectricalIds,
  HOT_BATTERY_BUS,
  LEFT_APU_GENERATOR,
  RIGHT_APU_GENERATOR,
} from "@/systems/electrical/ids";
import { APU_AGENT_DELIVERED } from "@/systems/fire-protection/conditions";
import {
  APU_BOTTLE,
  APU_FIRE,
  APU_FIRE_SWITCH,
} from "@/systems/fire-protection/ids";
import { getSideIds as getFuelIds } from "@/systems/fuel/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSymbol,
} from "@/systems/shared/drawing";
import { createPanelPath } from "@/systems/shared/geometry";
import { drawLostSupply } from "@/systems/shared/markers";
import { LEFT, RIGHT, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { cutawayDrawing } from "./cutawayDrawing";
import {
  APU,
  APU_FUEL_VALVE,
  AUTO_START,
  CONTROLLER,
  DC_FUEL_PUMP,
  FUEL_MODULE,
  HIGH_EGT,
  HIGH_OIL_TEMPERATURE,
  IGNITION,
  LOW_OIL_PRESSURE,
  OVERSPEED,
  SELECTOR,
  START_POWER_UNIT,
  START_SYSTEM,
} from "./ids";

// The controls are above the tail cone. Start power, fuel and extinguishing are three columns below it.
const UPPER_ROW_Y = 328;
const MIDDLE_ROW_Y = 378;
const LOWER_ROW_Y = 428;

const { tank: LEFT_TANK, manifold: LEFT_MANIFOLD } = getFuelIds(LEFT);

function drawCaption(
  componentId: ComponentId,
  text: string,
  start: Point
): ElementDefinition {
  return drawLabel(text, start, { anchor: "start", componentId });
}

function drawExceedance(
  id: ComponentId,
  text: string,
  center: Point
): ElementDefinition {
  return drawSymbol("event", id, center, { text, width: 54, height: 28 });
}

function drawGenerator(side: Side, y: number): ElementDefinition[] {
  const { apuGenerator } = getElectricalIds(side);
  return [
    drawLine([createPair(APU, apuGenerator)], `64,${y} 42,${y}`),
    drawSymbol("generator", apuGenerator, [42, y], { text: side.letter }),
  ];
}

const control: ElementDefinition[] = [
  drawSymbol("switch", SELECTOR, [44, 28], {
    text: "START APU",
    width: 76,
    visibilityCondition: { notFailedIds: [SELECTOR] },
  }),
  drawSymbol("switch", SELECTOR, [44, 28], {
    text: "APU ON",
    width: 76,
    visibilityCondition: { failedIds: [SELECTOR] },
  }),
  drawLine(SELECTOR, "82,28 110,42 140,42"),
  drawSymbol("unit", AUTO_START, [44, 68], {
    text: "AUTO START",
    width: 76,
    height: 22,
  }),
  drawLine(AUTO_START, "82,68 110,54 140,54"),
  drawSymbol("marker", APU_BATTERY, [180, 12], { text: "APU BATT", width: 54 }),
  drawLine([createPair(APU_BATTERY, CONTROLLER)], "180,12 180,48"),
  drawSymbol("computer", CONTROLLER, [180, 48], {
    text: "CONTROLLER",
    width: 80,
    height: 30,
  }),
  drawLine([createPair(CONTROLLER, IGNITION)], "180,48 180,139"),
  drawSymbol("igniter", IGNITION, [180, 139]),
  drawLabel("IGN", [163, 139], { anchor: "end", componentId: IGNITION }),
  drawLine([createPair(IGNITION, APU)], "180,139 180,162"),
  drawExceedance(OVERSPEED, "OVER\nSPEED", [265, 28]),
  drawExceedance(HIGH_EGT, "HIGH\nEGT", [327, 28]),
  drawExceedance(LOW_OIL_PRESSURE, "OIL\nPRESS", [265, 68]),
  drawExceedance(HIGH_OIL_TEMPERATURE, "OIL\nTEMP", [327, 68]),
];

const startPower: ElementDefinition[] = [
  drawLabel("STARTER\nGENERATORS", [46, 145]),
  ...drawGenerator(LEFT, 179),
  ...drawGenerator(RIGHT, 221),
  drawLine([createPair(RIGHT_APU_GENERATOR, START_SYSTEM)], "42,328 42,221"),
  drawLine(
    [createPair(LEFT_APU_GENERATOR, START_SYSTEM)],
    "42,328 42,264 18,179 42,179",
    { junctions: [[42, 264]] }
  ),
  drawSymbol("computer", START_SYSTEM, [42, UPPER_ROW_Y], {
    text: "START\nCONTROL",
    width: 60,
    height: 30,
  }),
  drawLine(
    CHANNELS.map(({ generator }) => createPair(generator, START_SYSTEM)),
    "84,328 42,328"
  ),
  drawArtwork("airframe", createPanelPath([111, UPPER_ROW_Y], 53, 42, 8)),
  ...CHANNELS.map(({ name, side, generator }, index) =>
    drawSymbol(
      "marker",
      generator,
      [100 + 22 * (index % 2), side === LEFT ? 319 : 337],
      { text: name, width: 19 }
    )
  ),
  drawLabel("ENG GENS", [111, 358]),
  drawLine([createPair(START_POWER_UNIT, START_SYSTEM)], "42,378 42,328"),
  drawSymbol("converter", START_POWER_UNIT, [42, MIDDLE_ROW_Y], {
    text: "SPU",
    width: 42,
    height: 24,
  }),
  drawLine([createPair(R2.atru, START_POWER_UNIT)], "86,378 42,378"),
  drawSymbol("marker", R2.atru, [96, MIDDLE_ROW_Y], {
    text: "ATRU R2",
    width: 46,
  }),
  drawLine([createPair(APU_BATTERY, START_POWER_UNIT)], "42,428 42,378"),
  drawSymbol("battery", APU_BATTERY, [42, LOWER_ROW_Y], { text: "APU BATT" }),
];

const fuelFeed: ElementDefinition[] = [
  drawLine([createPair(FUEL_MODULE, APU)], "180,262 180,238"),
  drawSymbol("pump", FUEL_MODULE, [180, 262], { width: 26, height: 26 }),
  drawLabel("FUEL\nMODULE", [162, 263], {
    anchor: "end",
    componentId: FUEL_MODULE,
  }),
  drawLine([createPair(APU_FUEL_VALVE, FUEL_MODULE)], "180,328 180,262"),
  drawSymbol("valve", APU_FUEL_VALVE, [180, UPPER_ROW_Y]),
  drawCaption(APU_FUEL_VALVE, "VALVE", [196, UPPER_ROW_Y]),
  drawLostSupply(CAPTAIN_BUS, "CAPT", [211, 342], 31),
  drawLine([createPair(LEFT_MANIFOLD, APU_FUEL_VALVE)], "180,328 180,378"),
  drawSymbol("bus", LEFT_MANIFOLD, [180, MIDDLE_ROW_Y], {
    text: "L MANIFOLD",
    width: 70,
  }),
  drawLine(LEFT_MANIFOLD, "180,411 180,378"),
  drawLine(
    [createPair(DC_FUEL_PUMP, APU_FUEL_VALVE)],
    "180,328 180,353 242,378",
    { junctions: [[180, 353]] }
  ),
  drawSymbol("pump", DC_FUEL_PUMP, [242, MIDDLE_ROW_Y]),
  drawCaption(DC_FUEL_PUMP, "DC PUMP", [263, MIDDLE_ROW_Y]),
  drawLostSupply(CAPTAIN_BUS, "CAPT", [278, 392], 31),
  drawLine([createPair(LEFT_TANK, DC_FUEL_PUMP)], "180,428 242,378"),
  drawSymbol("reservoir", LEFT_TANK, [180, LOWER_ROW_Y], {
    text: "L MAIN",
    width: 70,
    height: 34,
  }),
];

const DISCHARGE_PIPE = "322,312 322,242 278,242";

const extinguishing: ElementDefinition[] = [
  drawSymbol("fire", APU_FIRE, [262, 239]),
  drawLabel("FIRE", [247, 246], { anchor: "end", componentId: APU_FIRE }),
  drawLine(APU_BOTTLE, DISCHARGE_PIPE, { appearance: "standby" }),
  drawLine(APU_BOTTLE, DISCHARGE_PIPE, {
    appearance: "backup",
    visibilityCondition: APU_AGENT_DELIVERED,
  }),
  drawSymbol("bottle", APU_BOTTLE, [322, UPPER_ROW_Y]),
  drawLabel("BOTTLE", [300, UPPER_ROW_Y], {
    anchor: "end",
    componentId: APU_BOTTLE,
  }),
  drawLostSupply(HOT_BATTERY_BUS, "HOT BATT", [274, 342], 54),
  drawLine(APU_FIRE_SWITCH, "322,428 322,348"),
  drawSymbol("switch", APU_FIRE_SWITCH, [322, LOWER_ROW_Y], {
    text: "FIRE SW",
  }),
];

export const drawing: ElementDefinition[] = [
  ...cutawayDrawing,
  ...control,
  ...startPower,
  ...fuelFeed,
  ...extinguishing,
];
