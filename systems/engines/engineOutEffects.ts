import { MAIN_AC } from "@/systems/electrical/ids";
import { NORMAL_MODE, STABILIZER } from "@/systems/flight-controls/ids";
import { EICAS } from "@/systems/navigation/ids";
import {
  BOTH_ENGINES_LOST,
  ENGINE_IDS,
  HYDRAULIC_SYSTEM_IDS,
  matchFireSwitchPulled,
} from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import { FLAP_DRIVE, SLAT_DRIVE } from "@/systems/slats-flaps/ids";
import type { Condition } from "@/types/condition";
import {
  matchEecUnpowered,
  matchEngineFailure,
  matchOnlyEngineLost,
  matchRelightPossible,
} from "./conditions";
import { getSideIds } from "./ids";

const ONE_ENGINE_LOST: Condition = { anyOf: SIDES.map(matchOnlyEngineLost) };

function matchWindmillStartOnly(side: Side): Condition {
  return {
    all: [getSideIds(side).starter],
    allOf: [matchRelightPossible(side)],
  };
}

const bothEnginesOutEffects: EffectDefinition[] = [
  {
    trigger: BOTH_ENGINES_LOST,
    text: "Neither engine gives thrust, so the airplane is gliding. There is no reverse thrust for landing either.",
    outcome: "lost",
  },
  {
    trigger: { all: ENGINE_IDS, anyOf: SIDES.map(matchRelightPossible) },
    text: "Auto-relight keeps trying, as ignition needs only standby power. A relight is likelier below FL300, and can take two and a half minutes to reach idle.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: {
      allOf: SIDES.map(matchEngineFailure),
      operatingIds: [EICAS],
    },
    text: "EICAS has no single line for a dual engine failure. ENG FAIL L and ENG FAIL R are cautions, so a long list can push them to the second page.",
    outcome: "limited",
  },
];

function defineCauseEffects(side: Side): EffectDefinition[] {
  const ids = getSideIds(side);
  return [
    {
      trigger: matchOnlyEngineLost(side),
      text: `The ${getOppositeSide(side).id} engine alone cannot hold cruise altitude, so the airplane drifts down and diverts.`,
      outcome: "limited",
    },
    {
      trigger: {
        ...matchOnlyEngineLost(side),
        not: matchFireSwitchPulled(side),
      },
      text: `Lost with the ${side.id} engine: its two generators, its hydraulic pump, its anti-ice and its reverser.`,
      outcome: "lost",
    },
    {
      trigger: matchFireSwitchPulled(side),
      text: `The ${side.id} engine cannot be restarted while its fire switch is pulled.`,
      outcome: "lost",
    },
    {
      trigger: { failedIds: [ids.fuelControl] },
      text: `CUTOFF holds the ${side.id} spar valve and engine fuel valve closed and the igniters off, so that engine does not try to relight.`,
      outcome: "lost",
    },
    {
      trigger: { failedIds: [ids.fuelPump] },
      text: `The ${side.id} engine cannot run without its own high pressure fuel pump, whatever the tank pumps deliver.`,
      outcome: "lost",
    },
    {
      trigger: { failedIds: [ids.fuelMeteringUnit] },
      text: `The ${side.id} metering unit passes no fuel, wherever the thrust lever is, so that engine cannot relight.`,
      outcome: "lost",
    },
    {
      trigger: { failedIds: [ids.fuelValve] },
      text: `The ${side.id} engine fuel valve is stuck closed. No fuel gets around it, so that engine cannot relight.`,
      outcome: "lost",
    },
    {
      trigger: { all: [ids.eecChannelA, ids.eecChannelB] },
      text: `Both ${side.id} EEC channels are lost. The thrust lever has no other link to the engine, so it cannot run.`,
      outcome: "lost",
    },
    {
      trigger: matchEecUnpowered(side),
      text: `The ${side.id} EEC has neither its alternator nor the ${side.id} 115 Vac bus, and the engine cannot run without it.`,
      outcome: "lost",
    },
  ];
}

function defineRelightEffects(side: Side): EffectDefinition[] {
  const { engine, igniter1, igniter2 } = getSideIds(side);
  return [
    {
      trigger: {
        allOf: [matchRelightPossible(side), matchOnlyEngineLost(side)],
      },
      text: `With its fuel control switch at RUN, the ${side.id} engine keeps trying to relight by itself.`,
      outcome: "kept",
      severity: "backup",
    },
    {
      trigger: {
        allOf: [matchWindmillStartOnly(side)],
        operatingIds: [MAIN_AC],
      },
      text: `No starter can turn the ${side.id} engine, so it can relight only by windmilling.`,
      outcome: "limited",
    },
    {
      trigger: { all: [engine, igniter1, igniter2] },
      text: `Neither igniter can fire, so the ${side.id} engine cannot relight.`,
      outcome: "lost",
    },
  ];
}

const starterEffects: EffectDefinition[] = [
  {
    trigger: { all: [MAIN_AC], anyOf: SIDES.map(matchRelightPossible) },
    text: "With no main bus the starters have no power, so a relight depends on windmilling.",
    outcome: "limited",
  },
  {
    trigger: {
      anyOf: SIDES.map(matchRelightPossible),
      not: { anyOf: SIDES.map(matchWindmillStartOnly) },
    },
    text: "Starter power is available if the airplane is too slow for a windmill start.",
    outcome: "kept",
  },
];

const handlingEffects: EffectDefinition[] = [
  {
    trigger: { ...ONE_ENGINE_LOST, notOperatingIds: [NORMAL_MODE] },
    text: "Outside normal mode the pilot must counter the yaw from the running engine unaided.",
    outcome: "lost",
    relatedCardIds: ["flight-controls"],
  },
  {
    trigger: {
      ...ONE_ENGINE_LOST,
      operatingIds: [
        NORMAL_MODE,
        FLAP_DRIVE.hydraulicMotor,
        FLAP_DRIVE.id,
        SLAT_DRIVE.id,
        STABILIZER,
      ],
      not: { atLeast: { minimumCount: 2, ids: HYDRAULIC_SYSTEM_IDS } },
    },
    text: "A single-engine landing uses flaps 20, or flaps 30 if performance permits.",
    outcome: "limited",
  },
];

export const engineOutEffects: EffectDefinition[] = [
  ...bothEnginesOutEffects,
  ...SIDES.flatMap(defineCauseEffects),
  ...SIDES.flatMap(defineRelightEffects),
  ...starterEffects,
  ...handlingEffects,
];
