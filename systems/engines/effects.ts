import { MAIN_AC } from "@/systems/electrical/ids";
import { VOTED_AIRSPEED } from "@/systems/navigation/ids";
import { BOTH_ENGINES_LOST, ENGINE_IDS } from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed, matchAnyLost } from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import { engineOutEffects } from "./engineOutEffects";
import { getSideIds, listBothSideIds } from "./ids";

const BOTH_REVERSERS_LOST: Condition = {
  all: listBothSideIds("reverser"),
  operatingIds: ENGINE_IDS,
};

function defineFaultEffects(side: Side): EffectDefinition[] {
  const ids = getSideIds(side);
  return [
    {
      trigger: { failedIds: [ids.oilPump] },
      text: `The ${side.id} engine’s bearings and gearbox are short of oil. Nothing stops the engine automatically: that is left to the crew.`,
      outcome: "limited",
    },
    {
      trigger: { failedIds: [ids.surge] },
      text: `Airflow through the ${side.id} compressor has broken down. Nothing stops the engine automatically: the crew reduces its thrust.`,
      outcome: "limited",
    },
    {
      trigger: { failedIds: [ids.oilCooler] },
      text: `The ${side.id} engine’s oil no longer gives its heat to the fuel and the air, so it runs hot.`,
      outcome: "limited",
    },
    {
      trigger: { failedIds: [ids.eecAlternate] },
      text: `In alternate mode the ${side.id} EEC still guards the red lines, but full lever can now exceed the thrust rating. The mode change itself alters neither thrust nor the autothrottle.`,
      outcome: "limited",
      severity: "mode",
    },
    {
      trigger: { failedIds: [ids.oilFilter] },
      text: `The ${side.id} oil filter’s bypass is open, so debris in the oil can reach the bearings.`,
      outcome: "limited",
    },
    {
      trigger: { failedIds: [ids.fuelFilter] },
      text: `The ${side.id} fuel filter’s bypass is open. Fuel keeps flowing, but contaminants can reach the metering unit.`,
      outcome: "limited",
    },
    {
      trigger: { all: [ids.reverser], not: BOTH_REVERSERS_LOST },
      text: `The ${side.id} reverser is not available for landing. That takes nothing from forward thrust.`,
      outcome: "lost",
    },
  ];
}

function defineRedundancyEffects(side: Side): EffectDefinition[] {
  const ids = getSideIds(side);
  const bothIgnitersLost = { all: [ids.igniter1, ids.igniter2] };
  return [
    {
      trigger: { all: [ids.pma] },
      text: `The ${side.id} 115 Vac bus powers the ${side.id} EEC in place of its alternator. Losing that bus would now stop the engine.`,
      outcome: "kept",
      severity: "backup",
    },
    {
      trigger: matchAnyFailed(ids.eecChannelA, ids.eecChannelB),
      text: `One EEC channel has full control of the ${side.id} engine. Losing that one too would stop the engine.`,
      outcome: "kept",
      severity: "backup",
    },
    {
      trigger: bothIgnitersLost,
      text: `The ${side.id} engine needs no ignition to keep running, but with both igniters lost it could not relight.`,
      outcome: "lost",
    },
    {
      trigger: {
        all: [ids.starter],
        operatingIds: [MAIN_AC],
        not: bothIgnitersLost,
      },
      text: `No starter can turn the ${side.id} engine. After a flameout it could relight only by windmilling.`,
      outcome: "limited",
    },
    {
      trigger: {
        ...matchAnyLost(ids.igniter1, ids.igniter2),
        not: bothIgnitersLost,
      },
      text: `The ${side.id} engine is down to one igniter for a relight. It needs none while it runs.`,
      outcome: "limited",
    },
  ];
}

function defineRunningEffects(side: Side): EffectDefinition[] {
  return [...defineFaultEffects(side), ...defineRedundancyEffects(side)].map(
    (effect) => ({
      ...effect,
      trigger: {
        operatingIds: [getSideIds(side).engine],
        allOf: [effect.trigger],
      },
    })
  );
}

export const effects: EffectDefinition[] = [
  ...engineOutEffects,
  {
    trigger: {
      failedIds: listBothSideIds("fuelFilter"),
      operatingIds: ENGINE_IDS,
    },
    text: "Two clogged fuel filters point to contaminated fuel, which threatens both engines at once.",
    outcome: "limited",
    relatedCardIds: ["fuel"],
  },
  {
    trigger: { all: [MAIN_AC], operatingIds: ENGINE_IDS },
    text: "Both engines run without airplane power: each has its own alternator for the EEC and its own fuel pump.",
    outcome: "kept",
  },
  {
    trigger: BOTH_REVERSERS_LOST,
    text: "Neither reverser is available for landing.",
    outcome: "lost",
  },
  {
    trigger: {
      all: SIDES.map(({ id }) => `hydraulic.system.${id}`),
      operatingIds: ENGINE_IDS,
    },
    text: "Both engines still give forward thrust, which needs no hydraulic system.",
    outcome: "kept",
  },
  ...SIDES.flatMap(defineRunningEffects),
  {
    trigger: { all: [VOTED_AIRSPEED], not: BOTH_ENGINES_LOST },
    text: "Thrust asymmetry protection is lost with the airspeed data. Nothing trims the good engine at low speed after an engine failure.",
    outcome: "lost",
  },
];
