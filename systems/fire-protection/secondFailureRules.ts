import {
  BATTERY_POWER_ONLY,
  RAT_POWER_ONLY,
} from "@/systems/electrical/conditions";
import { HOT_BATTERY_BUS } from "@/systems/electrical/ids";
import { matchOnlyEngineLost } from "@/systems/engines/conditions";
import { EICAS } from "@/systems/navigation/ids";
import { ENGINE_IDS } from "@/systems/shared/conditions";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import type { SummaryRule } from "@/types/content";
import { matchEngineFireBurning, matchLastEngineBottle } from "./conditions";
import {
  APU_FIRE,
  BOTTLE_NUMBERS,
  CARGO_FIRE_IDS,
  ENGINE_BOTTLE_IDS,
  getSideIds,
  listDischargeIds,
  WHEEL_WELL_FIRE,
} from "./ids";

const OTHER_FIRES = [
  { ids: CARGO_FIRE_IDS, location: "a cargo hold" },
  { ids: [WHEEL_WELL_FIRE], location: "a main wheel well" },
  { ids: [APU_FIRE], location: "the APU" },
];

const BOTH_ENGINES_BURNING = { allOf: SIDES.map(matchEngineFireBurning) };

const dualFireRules: SummaryRule[] = [
  {
    condition: { ...BOTH_ENGINES_BURNING, all: ENGINE_IDS },
    sentence:
      "Both engines are on fire and neither is running, so the airplane is gliding.",
    priority: Priority.emergency + 92,
  },
  {
    condition: { ...BOTH_ENGINES_BURNING, operatingIds: ENGINE_BOTTLE_IDS },
    sentence:
      "Both engines are on fire, with only two bottles to share between them.",
    priority: Priority.emergency + 59,
  },
  ...BOTTLE_NUMBERS.map((bottleNumber) => ({
    condition: {
      ...BOTH_ENGINES_BURNING,
      ...matchLastEngineBottle(bottleNumber),
    },
    sentence: `Both engines are on fire. Bottle ${bottleNumber} is the last, and can go to only one of them.`,
    priority: Priority.emergency + 59,
  })),
  {
    condition: { ...BOTH_ENGINES_BURNING, all: ENGINE_BOTTLE_IDS },
    sentence:
      "Both engines are on fire, and the crew has no bottle left to fire into either.",
    priority: Priority.emergency + 59,
  },
];

/** An engine fire together with a second emergency, or with a failure that defeats the drill. */
function defineSecondFailureRules(side: Side): SummaryRule[] {
  const { persistentFire, detection, fireSwitch } = getSideIds(side);
  const fireBurning = matchEngineFireBurning(side);
  return [
    {
      condition: { allOf: [fireBurning, BATTERY_POWER_ONLY], all: ENGINE_IDS },
      sentence: `The ${side.id} engine is on fire, and the airplane is gliding with ten minutes of battery.`,
      priority: Priority.emergency + 91,
    },
    {
      condition: { allOf: [fireBurning, RAT_POWER_ONLY], all: ENGINE_IDS },
      sentence: `The ${side.id} engine is on fire, and the airplane is gliding with only the RAT for power.`,
      priority: Priority.emergency + 91,
    },
    {
      condition: { allOf: [fireBurning], all: ENGINE_IDS },
      sentence: `The ${side.id} engine is on fire and neither engine is running, so the airplane is gliding.`,
      priority: Priority.emergency + 83,
    },
    {
      condition: {
        allOf: [fireBurning],
        all: [detection],
        notFailedIds: [fireSwitch],
      },
      sentence: `The ${side.id} engine is on fire, but with both loops lost no warning tells the crew.`,
      priority: Priority.emergency + 58,
    },
    {
      condition: {
        allOf: [fireBurning],
        all: [EICAS],
        notFailedIds: [fireSwitch],
      },
      sentence: `The ${side.id} engine is on fire, and with every main display blank EICAS cannot show it.`,
      priority: Priority.emergency + 58,
    },
    {
      condition: { allOf: [fireBurning], all: [HOT_BATTERY_BUS] },
      sentence: `The ${side.id} engine is on fire, and with the hot battery bus dead no bottle will fire.`,
      priority: Priority.emergency + 57,
    },
    {
      condition: { allOf: [fireBurning], all: ENGINE_BOTTLE_IDS },
      sentence: `The ${side.id} engine is on fire, and no bottle is left to fight it.`,
      priority: Priority.emergency + 56,
    },
    {
      condition: {
        allOf: [fireBurning, matchOnlyEngineLost(getOppositeSide(side))],
      },
      sentence: `The ${side.id} engine is on fire, and it is the only engine still running.`,
      priority: Priority.emergency + 55,
    },
    ...OTHER_FIRES.map(({ ids, location }) => ({
      condition: { allOf: [fireBurning, matchAnyFailed(...ids)] },
      sentence: `The ${side.id} engine is on fire, and another fire is burning in ${location}.`,
      priority: Priority.emergency + 55,
    })),
    ...BOTTLE_NUMBERS.map((bottleNumber) => ({
      condition: {
        failedIds: [persistentFire],
        notFailedIds: listDischargeIds(side),
        allOf: [matchLastEngineBottle(bottleNumber)],
      },
      sentence: `The ${side.id} engine fire will take two bottles, and only bottle ${bottleNumber} is left.`,
      priority: Priority.emergency + 55,
    })),
  ];
}

export const secondFailureRules: SummaryRule[] = [
  ...dualFireRules,
  ...SIDES.flatMap(defineSecondFailureRules),
];
