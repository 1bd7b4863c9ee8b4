import { APU_FIRE_DETECTED, matchHoldArmed } from "@/systems/shared/conditions";
import type { AlertDefinition } from "@/systems/shared/defineSystem";
import { SIDES, type Side } from "@/systems/shared/sides";
import {
  APU_BOTTLE_FIRED,
  CARGO_BOTTLES_FIRED,
  matchEngineBottleFired,
  matchEngineFireDetected,
} from "./conditions";
import {
  APU_BOTTLE,
  APU_DETECTION,
  BOTTLE_NUMBERS,
  type BottleNumber,
  CARGO_HOLDS,
  type CargoHold,
  CREW_RESTS,
  type CrewRest,
  getEngineBottleId,
  getSideIds,
  HIGH_RATE_BOTTLES,
  LAVATORY_SMOKE,
  WHEEL_WELL_DETECTION,
  WHEEL_WELL_FIRE,
  WHEEL_WELL_OVERHEAT,
} from "./ids";

const FIRE_WARNING = { level: "warning", aural: "fire-bell" } as const;

function defineEngineAlerts(side: Side): AlertDefinition[] {
  const { overheat, detection } = getSideIds(side);
  return [
    {
      ...FIRE_WARNING,
      text: `FIRE ENG ${side.letter}`,
      condition: matchEngineFireDetected(side),
      meaning: `A fire is detected in the ${side.id} engine.`,
    },
    {
      text: `OVERHEAT ENG ${side.letter}`,
      level: "caution",
      condition: { failedIds: [overheat], operatingIds: [detection] },
      meaning: `An overheat is detected under the ${side.id} engine’s cowling.`,
    },
    {
      text: `DET FIRE ENG ${side.letter}`,
      level: "advisory",
      condition: { all: [detection] },
      meaning: `A fire or overheat in the ${side.id} engine can no longer be detected.`,
    },
  ];
}

function defineEngineBottleAlert(bottleNumber: BottleNumber): AlertDefinition {
  return {
    text: `BOTTLE ${bottleNumber} DISCH ENG`,
    level: "advisory",
    condition: {
      anyOf: [
        matchEngineBottleFired(bottleNumber),
        { failedIds: [getEngineBottleId(bottleNumber)] },
      ],
    },
    meaning: `Engine fire bottle ${bottleNumber} has been fired or has lost its pressure.`,
  };
}

const apuAlerts: AlertDefinition[] = [
  {
    ...FIRE_WARNING,
    text: "FIRE APU",
    condition: APU_FIRE_DETECTED,
    meaning: "A fire is detected in the APU compartment.",
  },
  {
    text: "BOTTLE DISCH APU",
    level: "advisory",
    condition: { anyOf: [APU_BOTTLE_FIRED, { failedIds: [APU_BOTTLE] }] },
    meaning: "The APU fire bottle has been fired or has lost its pressure.",
  },
  {
    text: "DET FIRE APU",
    level: "advisory",
    condition: { all: [APU_DETECTION] },
    meaning: "An APU fire can no longer be detected.",
  },
];

function defineCargoAlerts({
  id,
  abbreviation,
  detection,
}: CargoHold): AlertDefinition[] {
  return [
    {
      ...FIRE_WARNING,
      text: `FIRE CARGO ${abbreviation}`,
      condition: matchHoldArmed(id),
      meaning: `Smoke is detected in the ${id} cargo hold.`,
    },
    {
      text: `DET FIRE CARGO ${abbreviation}`,
      level: "advisory",
      condition: { failedIds: [detection] },
      meaning: `Smoke in the ${id} cargo hold can no longer be detected.`,
    },
  ];
}

const wheelWellAlerts: AlertDefinition[] = [
  {
    ...FIRE_WARNING,
    text: "FIRE WHEEL WELL",
    condition: {
      failedIds: [WHEEL_WELL_FIRE],
      operatingIds: [WHEEL_WELL_DETECTION],
    },
    meaning: "A fire is detected in a main wheel well.",
  },
  {
    text: "OVERHEAT WHEEL WELL",
    level: "caution",
    condition: {
      failedIds: [WHEEL_WELL_OVERHEAT],
      operatingIds: [WHEEL_WELL_DETECTION],
    },
    meaning: "An overheat is detected in a main wheel well.",
  },
  {
    text: "DET FIRE WHEEL WELL",
    level: "advisory",
    condition: { failedIds: [WHEEL_WELL_DETECTION] },
    meaning:
      "A fire or overheat in the main wheel wells can no longer be detected.",
  },
];

function defineCrewRestAlert({ doorNumber, smoke }: CrewRest): AlertDefinition {
  return {
    text: `SMOKE REST UPR DR ${doorNumber}`,
    level: "caution",
    condition: { failedIds: [smoke] },
    meaning: `Smoke is detected in the overhead crew rest near door ${doorNumber}.`,
  };
}

export const alerts: AlertDefinition[] = [
  ...SIDES.flatMap(defineEngineAlerts),
  ...BOTTLE_NUMBERS.map(defineEngineBottleAlert),
  ...apuAlerts,
  ...CARGO_HOLDS.flatMap(defineCargoAlerts),
  {
    text: "BOTTLE DISCH CARGO",
    level: "advisory",
    condition: {
      anyOf: [CARGO_BOTTLES_FIRED, { failedIds: [HIGH_RATE_BOTTLES] }],
    },
    meaning:
      "The two rapid cargo fire bottles have been fired or have lost their pressure.",
  },
  ...wheelWellAlerts,
  ...CREW_RESTS.map(defineCrewRestAlert),
  {
    text: "SMOKE LAVATORY",
    level: "advisory",
    condition: { failedIds: [LAVATORY_SMOKE] },
    meaning: "Smoke is detected in a lavatory.",
  },
];
