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
import { createRoundedRectanglePath } from "@/systems/shared/geometry";
import { LEFT, RIGHT, SIDES } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { drawSwitch } from "@/systems/shared/switches";
import type { ComponentId, Condition } from "@/types/condition";
import type { LineElement, Point } from "@/types/drawing";
import {
  APU_AGENT_DELIVERED,
  CARGO_AGENT_UNAVAILABLE,
  CARGO_BOTTLES_FIRED,
} from "./conditions";
import { drawLoop, drawOverheat } from "./detectionDrawing";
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
      leadingRoot: [140, 134],
      leadingOutboard: [16, 216],
      tip: [3, 266],
      trailingOutboard: [20, 261],
      trailingKink: [98, 256],
      trailingRoot: [140, 256],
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
  // The flight deck windows.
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
  height = 50
): ElementDefinition[] {
  return [
    drawArtwork(
      "panel",
      createRoundedRectanglePath(
        { left: 144, top, right: 216, bottom: top + height },
        8
      )
    ),
    drawLabel(title, [180, top + 10], { componentId: fire }),
    drawSymbol("fire", fire, [160, top + 32], { width: 19, height: 24 }),
    drawSymbol("unit", detection, [196, top + 33], {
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
    drawLabel(`CARGO\n${caption}`, [x, 12], { componentId: id }),
    drawSymbol("bottle", id, [x, 40], { width: 26, height: 26 }),
    ...drawPipe(
      { allOf: [CARGO_BOTTLES_FIRED], notFailedIds: [id] },
      `231,61 ${x},56`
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
  ...drawPipe(matchHoldDischarge(FORWARD_HOLD), "267,61 231,91 216,91", {
    junctions: [
      [267, 61],
      [231, 91],
    ],
  }),
  ...drawCompartment("FWD CARGO", FORWARD_HOLD, 66),
  ...drawPipe(matchHoldDischarge(AFT_HOLD), "267,61 231,340 216,340", {
    junctions: [
      [267, 61],
      [231, 91],
    ],
    gaps: BOTTLE_NUMBERS.map((bottleNumber) => [
      231,
      ENGINE_BOTTLE_LAYOUTS[bottleNumber].y,
    ]),
  }),
  ...drawCompartment("AFT CARGO", AFT_HOLD, 315),
];

const engineBottles: ElementDefinition[] = [
  drawLabel("ENG BOTTLES", [180, 127]),
  ...BOTTLE_NUMBERS.map((bottleNumber) =>
    drawSymbol(
      "bottle",
      getEngineBottleId(bottleNumber),
      [180, ENGINE_BOTTLE_LAYOUTS[bottleNumber].y],
      { text: `${bottleNumber}`, width: 28, height: 28 }
    )
  ),
  drawSymbol("marker", HOT_BATTERY_BUS, [180, 216], {
    text: "HOT BATT",
    width: 54,
  }),
];

const wheelWells: ElementDefinition[] = [
  ...drawCompartment(
    "WHEEL WELL",
    { fire: WHEEL_WELL_FIRE, detection: WHEEL_WELL_DETECTION },
    230,
    79
  ),
  drawOverheat(WHEEL_WELL_OVERHEAT, [180, 296]),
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
  drawSymbol("bottle", APU_BOTTLE, [180, 385], {
    text: "BTL",
    width: 28,
    height: 28,
    badgePoint: [193, 375],
  }),
  ...drawPipe(APU_AGENT_DELIVERED, "180,402 180,408"),
  drawSymbol("apu", APU, [180, 427], {
    width: 64,
    height: 38,
    isContainer: true,
  }),
  drawLabel("APU", [166, 424], { componentId: APU }),
  drawSymbol("fire", APU_FIRE, [195, 423], { width: 17, height: 22 }),
  drawLoop(APU_LOOP_A, "A", [118, 427]),
  drawLine([createPair(APU_LOOP_A, APU_DETECTION)], "150,427 118,427"),
  drawLoop(APU_LOOP_B, "B", [242, 427]),
  drawLine([createPair(APU_LOOP_B, APU_DETECTION)], "210,427 242,427"),
  ...drawSwitch(
    APU_FIRE_SWITCH,
    [317, 427],
    "APU FIRE\nSWITCH",
    "APU SWITCH\nPULLED",
    { width: 78, height: 32 }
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
