import { HOT_BATTERY_BUS } from "@/systems/electrical/ids";
import { getSideIds as getEngineIds } from "@/systems/engines/ids";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import { SIDES, type Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import {
  matchEngineFireBurning,
  matchEngineFireOut,
  matchLastEngineBottle,
} from "./conditions";
import {
  BOTTLE_NUMBERS,
  ENGINE_BOTTLE_IDS,
  getDischargeId,
  getOtherBottleNumber,
  getSideIds,
  listLoops,
} from "./ids";

const BOTH_ENGINES_ON_LOOP_A: Condition = {
  operatingIds: SIDES.map((side) => getSideIds(side).loopA),
  all: SIDES.map((side) => getSideIds(side).loopB),
};

function defineFireEffects(side: Side): EffectDefinition[] {
  const { fireSwitch, detection } = getSideIds(side);
  const { engine } = getEngineIds(side);
  const fireBurning = matchEngineFireBurning(side);
  return [
    {
      trigger: { allOf: [fireBurning], all: [detection] },
      text: `The ${side.id} engine is burning with no loop to sense it: no bell, no FIRE ENG ${side.letter} and no light in its fire switch.`,
      outcome: "lost",
    },
    {
      trigger: { allOf: [fireBurning], operatingIds: [engine] },
      text: `The burning ${side.id} engine still runs and still gets fuel. An engine fire brings no automatic shutdown or discharge.`,
      outcome: "limited",
      relatedCardIds: ["engines"],
    },
    {
      trigger: {
        allOf: [fireBurning],
        all: [engine],
        notFailedIds: [fireSwitch],
      },
      text: `The ${side.id} engine has stopped but still burns. Until its fire switch is pulled, its hydraulic shutoff valve stays open and no bottle can be fired into it.`,
      outcome: "limited",
    },
    ...BOTTLE_NUMBERS.map(
      (bottleNumber): EffectDefinition => ({
        trigger: {
          allOf: [fireBurning],
          failedIds: [getDischargeId(side, bottleNumber)],
        },
        text: `The ${side.id} engine fire has outlasted bottle ${bottleNumber}. A discharge message confirms only that the bottle is empty, not that the fire is out.`,
        outcome: "lost",
      })
    ),
    {
      trigger: matchEngineFireOut(side),
      text: `The ${side.id} engine fire is out. The engine stays shut down, and the crew lands at the nearest suitable airport.`,
      outcome: "kept",
    },
  ];
}

const bottleEffects: EffectDefinition[] = [
  {
    trigger: { all: ENGINE_BOTTLE_IDS, operatingIds: [HOT_BATTERY_BUS] },
    text: "Both engine bottles are empty, so neither engine has an extinguisher. The APU and cargo bottles cannot reach the engines.",
    outcome: "lost",
  },
  ...BOTTLE_NUMBERS.map(
    (bottleNumber): EffectDefinition => ({
      trigger: matchLastEngineBottle(bottleNumber),
      text: `Bottle ${getOtherBottleNumber(bottleNumber)} is empty. Bottle ${bottleNumber} is still charged and can be fired once, into either engine.`,
      outcome: "limited",
    })
  ),
];

function defineFireSwitchEffects(side: Side): EffectDefinition[] {
  const failedIds = [getSideIds(side).fireSwitch];
  return [
    {
      trigger: { failedIds },
      text: `The ${side.id} fire switch has isolated its engine: fuel, hydraulic and anti-ice valves closed, both generators tripped and the reverser disabled.`,
      outcome: "lost",
      relatedCardIds: [
        "engines",
        "fuel",
        "electrical",
        "hydraulics",
        "ice-rain",
      ],
    },
    {
      trigger: { failedIds, operatingIds: ENGINE_BOTTLE_IDS },
      text: `Both bottles are armed for the ${side.id} engine. Neither fires until the switch is turned to 1 or 2.`,
      outcome: "kept",
    },
  ];
}

function defineDetectionEffects(side: Side): EffectDefinition[] {
  const { overheat, loopA, loopB, detection } = getSideIds(side);
  const fireBurning = matchEngineFireBurning(side);
  return [
    {
      trigger: {
        failedIds: [overheat],
        operatingIds: [detection, getEngineIds(side).engine],
        not: fireBurning,
      },
      text: `The ${side.id} engine is too hot under its cowling, but not on fire. The crew reduces thrust and shuts it down if the heat stays. No bottle is used.`,
      outcome: "limited",
      relatedCardIds: ["engines"],
    },
    {
      trigger: { all: [detection], not: fireBurning },
      text: `With both loops lost, nothing warns of a fire or overheat in the ${side.id} engine.`,
      outcome: "lost",
    },
    ...listLoops(loopA, loopB).map(
      ({ id, otherId, otherLetter }): EffectDefinition => ({
        trigger: {
          all: [id],
          operatingIds: [otherId],
          not: BOTH_ENGINES_ON_LOOP_A,
        },
        text: `The ${side.id} engine’s two loops normally have to agree. Loop ${otherLetter} now decides alone, so a fire is still detected.`,
        outcome: "kept",
        severity: "backup",
      })
    ),
  ];
}

export const engineFireEffects: EffectDefinition[] = [
  ...SIDES.flatMap(defineFireEffects),
  ...bottleEffects,
  ...SIDES.flatMap(defineFireSwitchEffects),
];

export const engineDetectionEffects: EffectDefinition[] = [
  ...SIDES.flatMap(defineDetectionEffects),
  {
    trigger: BOTH_ENGINES_ON_LOOP_A,
    text: "Both engines keep their fire detection, each on loop A alone.",
    outcome: "kept",
    severity: "backup",
  },
];
