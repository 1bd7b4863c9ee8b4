import { RAT_POWER_ONLY } from "@/systems/electrical/conditions";
import { CAPTAIN_BUS, HOT_BATTERY_BUS } from "@/systems/electrical/ids";
import {
  MAIN_LEGS_EXTENDABLE,
  matchLegDown,
} from "@/systems/landing-gear/conditions";
import { MAIN_LEG_IDS } from "@/systems/landing-gear/ids";
import {
  APU_FIRE_DETECTED,
  ENGINE_IDS,
  matchHoldArmed,
} from "@/systems/shared/conditions";
import { Priority } from "@/systems/shared/priorities";
import type { SummaryRule } from "@/types/content";
import { APU_AGENT_DELIVERED, CARGO_AGENT_UNAVAILABLE } from "./conditions";
import { engineSummaryRules } from "./engineSummaryRules";
import {
  APU_BOTTLE,
  APU_DETECTION,
  APU_FIRE,
  APU_FIRE_SWITCH,
  APU_LOOP_A,
  APU_LOOP_B,
  CARGO_BOTTLE_IDS,
  CARGO_DETECTION_IDS,
  CARGO_FIRE_IDS,
  CARGO_HOLDS,
  type CargoHold,
  CREW_RESTS,
  HIGH_RATE_BOTTLES,
  LAVATORY_SMOKE,
  LOW_RATE_BOTTLES,
  listLoops,
  WHEEL_WELL_DETECTION,
  WHEEL_WELL_FIRE,
  WHEEL_WELL_OVERHEAT,
} from "./ids";

const apuRules: SummaryRule[] = [
  {
    condition: { all: ENGINE_IDS, allOf: [APU_FIRE_DETECTED, RAT_POWER_ONLY] },
    sentence:
      "Both engines are out and a fire has stopped the APU. Only the RAT makes power.",
    priority: Priority.emergency + 86,
  },
  {
    condition: { failedIds: [APU_FIRE], all: [APU_DETECTION] },
    sentence:
      "An APU fire burns undetected: no warning, no automatic shutdown, no discharge.",
    priority: Priority.emergency + 44,
  },
  {
    condition: { allOf: [APU_FIRE_DETECTED], not: APU_AGENT_DELIVERED },
    sentence:
      "The APU is on fire and cannot run, and its only bottle will not discharge.",
    priority: Priority.emergency + 43,
  },
  {
    condition: APU_AGENT_DELIVERED,
    sentence:
      "The APU is on fire and cannot run. Its bottle fires by itself after 15 seconds.",
    priority: Priority.emergency + 15,
  },
  {
    condition: { all: [APU_DETECTION] },
    sentence:
      "Both APU loops are lost. A fire there would bring no warning and no discharge.",
    priority: Priority.minor + 40,
  },
  {
    condition: { failedIds: [APU_FIRE_SWITCH] },
    sentence:
      "The APU fire switch has shut off its fuel and air, so the APU cannot run.",
    priority: Priority.minor + 35,
  },
  {
    condition: { failedIds: [APU_BOTTLE] },
    sentence:
      "The APU’s only bottle has lost its pressure. Nothing could put out a fire there.",
    priority: Priority.minor + 5,
  },
  ...listLoops(APU_LOOP_A, APU_LOOP_B).map(
    ({ id, letter, otherId, otherLetter }) => ({
      condition: { failedIds: [id], operatingIds: [otherId] },
      sentence: `Loop ${otherLetter} alone watches the APU for fire. No alert shows that loop ${letter} is lost.`,
      priority: Priority.redundancy + 5,
    })
  ),
];

function defineHoldRules({ id, fire, detection }: CargoHold): SummaryRule[] {
  const operatingIds = [detection, HOT_BATTERY_BUS];
  return [
    {
      condition: { failedIds: [fire], all: [detection] },
      sentence: `A fire burns undetected in the ${id} hold: no warning, and no bottle fires.`,
      priority: Priority.emergency + 54,
    },
    {
      condition: { allOf: [matchHoldArmed(id), CARGO_AGENT_UNAVAILABLE] },
      sentence: `The ${id} hold is on fire, and none of the cargo bottles will discharge.`,
      priority: Priority.emergency + 54,
    },
    {
      condition: {
        failedIds: [fire, HIGH_RATE_BOTTLES],
        operatingIds: [detection, LOW_RATE_BOTTLES],
      },
      sentence: `The ${id} hold is on fire, with only the slow, metered bottles to fight it.`,
      priority: Priority.emergency + 46,
    },
    {
      condition: {
        failedIds: [fire, LOW_RATE_BOTTLES],
        notFailedIds: [HIGH_RATE_BOTTLES],
        operatingIds,
      },
      sentence: `Two bottles flood the burning ${id} hold, but none follow to keep the fire down.`,
      priority: Priority.emergency + 46,
    },
    {
      condition: {
        failedIds: [fire],
        notFailedIds: CARGO_BOTTLE_IDS,
        operatingIds,
      },
      sentence: `The ${id} hold is on fire. Two bottles flood it at once, and the metered ones follow.`,
      priority: Priority.emergency + 45,
    },
    {
      condition: { failedIds: [detection] },
      sentence: `Smoke in the ${id} hold would now bring no warning and no automatic discharge.`,
      priority: Priority.minor + 45,
    },
  ];
}

const cargoRules: SummaryRule[] = [
  {
    condition: { failedIds: CARGO_FIRE_IDS, not: CARGO_AGENT_UNAVAILABLE },
    sentence:
      "Both cargo holds are on fire, and the bottles are sized for only one.",
    priority: Priority.emergency + 53,
  },
  ...CARGO_HOLDS.flatMap(defineHoldRules),
  {
    condition: { all: CARGO_DETECTION_IDS },
    sentence:
      "Neither cargo hold has smoke detection. A fire in either would go unannounced.",
    priority: Priority.minor + 47,
  },
  {
    condition: { failedIds: CARGO_BOTTLE_IDS },
    sentence:
      "Every cargo bottle has lost its pressure. Nothing could fight a fire in either hold.",
    priority: Priority.minor + 46,
  },
  {
    condition: {
      failedIds: [HIGH_RATE_BOTTLES],
      operatingIds: [LOW_RATE_BOTTLES],
    },
    sentence:
      "No rapid bottle is left to knock a cargo fire down. Only the metered ones remain.",
    priority: Priority.minor + 15,
  },
  {
    condition: {
      failedIds: [LOW_RATE_BOTTLES],
      operatingIds: [HIGH_RATE_BOTTLES],
    },
    sentence:
      "No metered bottle is left to keep a cargo fire down. No alert shows it.",
    priority: Priority.minor + 14,
  },
];

const wheelWellRules: SummaryRule[] = [
  {
    condition: { failedIds: [WHEEL_WELL_FIRE], all: [WHEEL_WELL_DETECTION] },
    sentence:
      "A main wheel well is on fire, but with its detectors lost no warning tells the crew.",
    priority: Priority.emergency + 47,
  },
  {
    condition: { failedIds: [WHEEL_WELL_FIRE], not: MAIN_LEGS_EXTENDABLE },
    sentence:
      "A main wheel well is on fire. It has no bottle, and a main gear cannot be lowered.",
    priority: Priority.emergency + 42,
  },
  {
    condition: {
      failedIds: [WHEEL_WELL_FIRE],
      allOf: MAIN_LEG_IDS.map(matchLegDown),
    },
    sentence:
      "A main wheel well is on fire. The gear is down, and only the airstream can fight it.",
    priority: Priority.emergency + 42,
  },
  {
    condition: { failedIds: [WHEEL_WELL_FIRE] },
    sentence:
      "A main wheel well is on fire. It has no bottle: only lowering the gear can help.",
    priority: Priority.emergency + 42,
  },
  {
    condition: {
      failedIds: [WHEEL_WELL_OVERHEAT],
      all: [WHEEL_WELL_DETECTION],
    },
    sentence:
      "A main wheel well is too hot, but with its detectors lost no caution tells the crew.",
    priority: Priority.moderate + 41,
  },
  {
    condition: {
      failedIds: [WHEEL_WELL_OVERHEAT],
      notFailedIds: [WHEEL_WELL_FIRE],
    },
    sentence:
      "A main wheel well is too hot, though not on fire. It has no extinguisher.",
    priority: Priority.moderate + 40,
  },
  {
    condition: { failedIds: [WHEEL_WELL_DETECTION] },
    sentence:
      "A fire or overheat in the main wheel wells would now go unannounced.",
    priority: Priority.minor + 38,
  },
];

const cabinRules: SummaryRule[] = [
  {
    condition: { failedIds: CREW_RESTS.map(({ smoke }) => smoke) },
    sentence:
      "There is smoke in both crew rests, and neither has a built-in extinguisher.",
    priority: Priority.major + 3,
  },

  ...CREW_RESTS.map(({ doorNumber, smoke }) => ({
    condition: { failedIds: [smoke] },
    sentence: `There is smoke in the door ${doorNumber} crew rest, which has no built-in extinguisher.`,
    priority: Priority.major + 2,
  })),
  {
    condition: { failedIds: [LAVATORY_SMOKE] },
    sentence:
      "There is smoke in a lavatory. Only its waste bin has an automatic extinguisher.",
    priority: Priority.moderate + 45,
  },
];

export const summaryRules: SummaryRule[] = [
  ...engineSummaryRules,
  ...apuRules,
  ...cargoRules,
  ...wheelWellRules,
  ...cabinRules,
  {
    condition: { all: [CAPTAIN_BUS, HOT_BATTERY_BUS] },
    sentence:
      "The captain’s bus and the hot battery bus are dead, so no fire bottle can be fired.",
    priority: Priority.moderate + 75,
  },
];
