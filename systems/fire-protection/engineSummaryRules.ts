import { getSideIds as getEngineIds } from "@/systems/engines/ids";
import { ENGINE_IDS } from "@/systems/shared/conditions";
import { Priority } from "@/systems/shared/priorities";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import type { SummaryRule } from "@/types/content";
import {
  matchEngineFireBurning,
  matchEngineFireOut,
  matchLastEngineBottle,
} from "./conditions";
import {
  BOTTLE_NUMBERS,
  type BottleNumber,
  ENGINE_BOTTLE_IDS,
  getDischargeId,
  getEngineBottleId,
  getOtherBottleNumber,
  getSideIds,
  listLoops,
} from "./ids";
import { secondFailureRules } from "./secondFailureRules";

/** The steps of the drill before a bottle is discharged, latest first. */
function defineDrillRules(side: Side): SummaryRule[] {
  const { fire, persistentFire, fireSwitch } = getSideIds(side);
  const { engine, fuelControl } = getEngineIds(side);
  const fireBurning = matchEngineFireBurning(side);
  return [
    {
      condition: {
        allOf: [fireBurning],
        failedIds: [fireSwitch],
        operatingIds: ENGINE_BOTTLE_IDS,
      },
      sentence: `The ${side.id} engine is isolated but still burns. Both bottles are armed, ready to fire.`,
      priority: Priority.emergency + 51,
    },
    ...BOTTLE_NUMBERS.map((bottleNumber) => ({
      condition: {
        allOf: [fireBurning, matchLastEngineBottle(bottleNumber)],
        failedIds: [fireSwitch],
      },
      sentence: `The ${side.id} engine is isolated but still burns. Only bottle ${bottleNumber} is left to fire.`,
      priority: Priority.emergency + 51,
    })),
    {
      condition: {
        allOf: [fireBurning],
        failedIds: [fuelControl],
        notFailedIds: [fireSwitch],
      },
      sentence: `Fuel is cut off, but the ${side.id} engine still burns. Its fire switch is not yet pulled.`,
      priority: Priority.emergency + 50,
    },
    {
      condition: {
        failedIds: [persistentFire],
        operatingIds: [engine, ...ENGINE_BOTTLE_IDS],
      },
      sentence: `The ${side.id} engine is on fire and still running. This fire will take both bottles.`,
      priority: Priority.emergency + 49,
    },
    {
      condition: { failedIds: [fire], operatingIds: [engine] },
      sentence: `The ${side.id} engine is on fire, and keeps running until the crew shuts it down.`,
      priority: Priority.emergency + 48,
    },
    {
      condition: {
        allOf: [fireBurning],
        all: [engine],
        notFailedIds: [fireSwitch],
      },
      sentence: `The ${side.id} engine has stopped and is on fire. Only its fire switch will isolate it.`,
      priority: Priority.emergency + 48,
    },
  ];
}

function defineDischargeRules(
  side: Side,
  bottleNumber: BottleNumber
): SummaryRule[] {
  const { fire, persistentFire } = getSideIds(side);
  const failedIds = [getDischargeId(side, bottleNumber)];
  const otherNumber = getOtherBottleNumber(bottleNumber);
  const operatingIds = [getEngineBottleId(otherNumber)];
  return [
    {
      condition: {
        failedIds,
        operatingIds,
        allOf: [matchEngineFireBurning(side)],
      },
      sentence: `The ${side.id} engine still burns after bottle ${bottleNumber}. Bottle ${otherNumber} is the last for either engine.`,
      priority: Priority.emergency + 52,
    },
    {
      condition: { failedIds, operatingIds, allOf: [matchEngineFireOut(side)] },
      sentence: `Bottle ${bottleNumber} has put the ${side.id} engine fire out. Bottle ${otherNumber} is left for either engine.`,
      priority: Priority.major + 69,
    },
    {
      condition: {
        failedIds,
        operatingIds,
        notFailedIds: [fire, persistentFire],
      },
      sentence: `The ${side.id} engine is shut down and bottle ${bottleNumber} is spent, with no fire. Bottle ${otherNumber} is left.`,
      priority: Priority.major + 61,
    },
  ];
}

function defineIsolatedEngineRules(side: Side): SummaryRule[] {
  const { fire, persistentFire, fireSwitch } = getSideIds(side);
  return [
    {
      condition: { allOf: [matchEngineFireOut(side)], all: ENGINE_BOTTLE_IDS },
      sentence: `The ${side.id} engine fire is out. No bottle is left for a fire in the ${getOppositeSide(side).id} engine.`,
      priority: Priority.major + 69,
    },
    {
      condition: {
        failedIds: [fireSwitch],
        notFailedIds: [fire, persistentFire],
        all: ENGINE_BOTTLE_IDS,
      },
      sentence: `The ${side.id} engine is shut down, and no bottle is left if either engine catches fire.`,
      priority: Priority.major + 61,
    },
    {
      condition: { failedIds: [fireSwitch] },
      sentence: `The fire switch has cut off the ${side.id} engine: no fuel, hydraulic fluid or generators.`,
      priority: Priority.major + 60,
    },
  ];
}

function defineDetectionRules(side: Side): SummaryRule[] {
  const { overheat, loopA, loopB, detection } = getSideIds(side);
  const { engine } = getEngineIds(side);
  return [
    {
      condition: { failedIds: [overheat], all: [detection] },
      sentence: `The ${side.id} engine is overheating, but with both loops lost no caution tells the crew.`,
      priority: Priority.major + 6,
    },
    {
      condition: { failedIds: [overheat], operatingIds: [detection, engine] },
      sentence: `The ${side.id} engine is overheating. It needs less thrust or a shutdown, but no bottle.`,
      priority: Priority.major + 5,
    },
    {
      condition: { all: [detection] },
      sentence: `Both ${side.id} engine loops are lost. A fire or overheat there would go unannounced.`,
      priority: Priority.minor + 64,
    },
    ...listLoops(loopA, loopB).map(({ id, letter, otherId, otherLetter }) => ({
      condition: { failedIds: [id], operatingIds: [otherId] },
      sentence: `Loop ${otherLetter} alone watches the ${side.id} engine for fire. No alert shows that loop ${letter} is lost.`,
      priority: Priority.redundancy + 15,
    })),
  ];
}

function defineBottleRule(bottleNumber: BottleNumber): SummaryRule {
  const otherNumber = getOtherBottleNumber(bottleNumber);
  return {
    condition: {
      failedIds: [getEngineBottleId(bottleNumber)],
      operatingIds: [getEngineBottleId(otherNumber)],
    },
    sentence: `Fire bottle ${bottleNumber} has lost its pressure. Bottle ${otherNumber} is the only one for both engines.`,
    priority: Priority.minor + 10,
  };
}

export const engineSummaryRules: SummaryRule[] = [
  ...secondFailureRules,
  ...SIDES.flatMap((side) => [
    ...defineDrillRules(side),
    ...BOTTLE_NUMBERS.flatMap((bottleNumber) =>
      defineDischargeRules(side, bottleNumber)
    ),
    ...defineIsolatedEngineRules(side),
    ...defineDetectionRules(side),
  ]),
  {
    condition: {
      failedIds: SIDES.map((side) => getSideIds(side).overheat),
      operatingIds: ENGINE_IDS,
    },
    sentence:
      "Both engines are overheating under their cowlings, though neither is on fire.",
    priority: Priority.major + 47,
  },
  {
    condition: { failedIds: ENGINE_BOTTLE_IDS },
    sentence:
      "Both engine bottles have lost pressure. Nothing is left to put out an engine fire.",
    priority: Priority.minor + 65,
  },
  ...BOTTLE_NUMBERS.map(defineBottleRule),
];
