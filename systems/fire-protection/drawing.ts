import { APU } from "@/systems/apu/ids";
import {
  CAPTAIN_BUS,
  FIRST_OFFICER_BUS,
  getSideIds as getElectricalIds,
  HOT_BATTERY_BUS,
} from "@/systems/electrical/ids";
import { drawAirframe } from "@/systems/shared/airframe";
import { matchHoldArmed } from "@/systems/shared/conditions";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSymbol,
} from "@/systems/shared/drawing";
import { LEFT, RIGHT, SIDES } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId, Condition } from "@/types/condition";
import type { LineElement, Point } from "@/types/drawing";
import {
  APU_AGENT_DELIVERED,
  CARGO_AGENT_UNAVAILABLE,
  CARGO_BOTTLES_FIRED,
} from "./conditions";
import {
  createPanelPath,
  drawLoop,
  drawOverheat,
  drawSwitch,
} from "./drawingHelpers";
import { drawEngineSide, ENGINE_BOTTLE_LAYOUTS } from "./engineDrawing";
import {
  APU_BOTTLE,
  APU_DETECTION,
  APU_FIRE,
  APU_FIRE_SWITCH,
  APU_LOOP_A,
  APU_LOOP_B,
  BOTTLE_NUMBERS,
  CARGO_HOLDS,
  type CargoHold,
  CREW_RESTS,
  getEngineBottleId,
  HIGH_RATE_BOTTLES,
  LAVATORY_SMOKE,
  LOW_RATE_BOTTLES,
  WHEEL_WELL_DETECTION,
  WHEEL_WELL_FIRE,
  WHEEL_WELL_OVERHEAT,
} from "./ids";

const [FORWARD_HOLD, AFT_HOLD] = CARGO_HOLDS;
const [FORWARD_REST, AFT_REST] = CREW_RESTS;

const airframe: ElementDefinition[] = [
  ...drawAirframe({
    noseY: 4,
    tailY: 449,
    fuselageHalfWidth: 41,
    wing: {
      leadingRoot: [140, 140],
      leadingOutboard: [25, 216],
      tip: [4, 264],
      trailingOutboard: [24, 255],
      trailingKink: [98, 239],
      trailingRoot: [140, 238],
    },
    tailplane: {
      leadingRoot: [156, 390],
      leadingOutboard: [106, 427],
      tip: [97, 447],
      trailingOutboard: [110, 445],
      trailingKink: [140, 440],
      trailingRoot: [170, 435],
    },
  }),
  drawArtwork("fill", "M163,38 Q180,18 197,38 L194,43 Q180,31 166,43 Z"),
];

/** An extinguisher pipe, lit while `discharge` holds. */
function drawPipe(
  discharge: Condition,
  pointList: string,
  options: Partial<Pick<LineElement, "gaps" | "junctions">> = {}
): ElementDefinition[] {
  return [
    drawLine([], pointList, options),
    drawLine([], pointList, {
      ...options,
      appearance: "selected",
      visibilityCondition: discharge,
    }),
  ];
}

function drawCompartment(
  title: string,
  { fire, detection }: Record<"fire" | "detection", ComponentId>,
  top: number,
  height = 46
): ElementDefinition[] {
  return [
    drawArtwork(
      "panel",
      createPanelPath({ left: 144, top, right: 216, bottom: top + height })
    ),
    drawLabel(title, [180, top + 9], { componentId: fire }),
    drawSymbol("fire", fire, [160, top + 29], { width: 19, height: 24 }),
    drawSymbol("unit", detection, [196, top + 30], {
      text: "DET",
      width: 29,
      height: 20,
    }),
  ];
}

function drawCargoBottle(
  id: ComponentId,
  caption: string,
  x: number
): ElementDefinition[] {
  return [
    drawLabel(`CARGO\n${caption}`, [x, 13], { componentId: id }),
    drawSymbol("bottle", id, [x, 40], { width: 26, height: 26 }),
    ...drawPipe(
      { allOf: [CARGO_BOTTLES_FIRED], notFailedIds: [id] },
      `226,62 ${x},56`
    ),
  ];
}

function matchHoldDischarge({ id }: CargoHold): Condition {
  return {
    allOf: [matchHoldArmed(id)],
    not: CARGO_AGENT_UNAVAILABLE,
  };
}

const cargoHolds: ElementDefinition[] = [
  ...drawCargoBottle(HIGH_RATE_BOTTLES, "RAPID", 267),
  ...drawCargoBottle(LOW_RATE_BOTTLES, "METERED", 323),
  ...drawPipe(matchHoldDischarge(FORWARD_HOLD), "267,62 226,95 216,95", {
    junctions: [
      [267, 62],
      [226, 95],
    ],
  }),
  ...drawCompartment("FWD CARGO", FORWARD_HOLD, 72),
  ...drawPipe(matchHoldDischarge(AFT_HOLD), "267,62 226,337 216,337", {
    junctions: [
      [267, 62],
      [226, 95],
    ],
    gaps: BOTTLE_NUMBERS.map((bottleNumber) => [
      226,
      ENGINE_BOTTLE_LAYOUTS[bottleNumber].y,
    ]),
  }),
  ...drawCompartment("AFT CARGO", AFT_HOLD, 314),
];

const engineBottles: ElementDefinition[] = [
  drawLabel("ENG BOTTLES", [180, 126]),
  ...BOTTLE_NUMBERS.map((bottleNumber) =>
    drawSymbol(
      "bottle",
      getEngineBottleId(bottleNumber),
      [180, ENGINE_BOTTLE_LAYOUTS[bottleNumber].y],
      { text: `${bottleNumber}`, width: 28, height: 28 }
    )
  ),
  drawSymbol("marker", HOT_BATTERY_BUS, [180, 215], {
    text: "HOT BATT",
    width: 54,
  }),
];

const wheelWells: ElementDefinition[] = [
  ...drawCompartment(
    "WHEEL WELL",
    { fire: WHEEL_WELL_FIRE, detection: WHEEL_WELL_DETECTION },
    231,
    76
  ),
  drawOverheat(WHEEL_WELL_OVERHEAT, [180, 294]),
];

const cabinSmoke: ElementDefinition[] = [
  drawLabel("CABIN SMOKE", [69, 20]),
  drawSymbol("event", FORWARD_REST.smoke, [26, 41], {
    text: "REST 1",
    width: 44,
  }),
  drawSymbol("event", LAVATORY_SMOKE, [69, 41], { text: "LAV", width: 30 }),
  drawSymbol("event", AFT_REST.smoke, [112, 41], { text: "REST 4", width: 44 }),
];

const apuCompartment: ElementDefinition[] = [
  drawSymbol("bottle", APU_BOTTLE, [180, 382], {
    text: "APU\nBTL",
    badgePoint: [196, 372],
  }),
  ...drawPipe(APU_AGENT_DELIVERED, "180,402 180,408"),
  drawSymbol("apu", APU, [180, 427], {
    width: 36,
    height: 38,
    isContainer: true,
  }),
  drawSymbol("fire", APU_FIRE, [180, 423], { width: 19, height: 24 }),
  drawLoop(APU_LOOP_A, "A", [129, 427]),
  drawLine([createPair(APU_LOOP_A, APU_DETECTION)], "162,427 129,427"),
  drawLoop(APU_LOOP_B, "B", [231, 427]),
  drawLine([createPair(APU_LOOP_B, APU_DETECTION)], "198,427 231,427"),
  ...drawSwitch(
    APU_FIRE_SWITCH,
    [315, 427],
    "APU FIRE\nSWITCH",
    "APU SWITCH\nPULLED",
    { width: 82, height: 32 }
  ),
];

function drawBusMarker(
  id: ComponentId,
  text: string,
  center: Point
): ElementDefinition {
  return drawSymbol("marker", id, center, { text, width: 31 });
}

const detectionPower: ElementDefinition[] = [
  drawLabel("DET POWER", [43, 406]),
  drawBusMarker(CAPTAIN_BUS, "CAPT", [25, 421]),
  drawBusMarker(FIRST_OFFICER_BUS, "F/O", [61, 421]),
  drawBusMarker(getElectricalIds(LEFT).dcBus, "L DC", [25, 439]),
  drawBusMarker(getElectricalIds(RIGHT).dcBus, "R DC", [61, 439]),
];

export const drawing: ElementDefinition[] = [
  ...airframe,
  ...SIDES.flatMap(drawEngineSide),
  ...engineBottles,
  ...cargoHolds,
  ...wheelWells,
  ...apuCompartment,
  ...cabinSmoke,
  ...detectionPower,
];
