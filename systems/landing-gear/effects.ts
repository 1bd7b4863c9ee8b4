import { WHEEL_WELL_FIRE } from "@/systems/fire-protection/ids";
import { RUDDER } from "@/systems/flight-controls/ids";
import { BOTH_CCRS_LOST } from "@/systems/navigation/conditions";
import { EICAS } from "@/systems/navigation/ids";
import { BOTH_ENGINES_LOST, ENGINE_IDS } from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import type { ComponentId, Condition } from "@/types/condition";
import { brakeEffects } from "./brakeEffects";
import {
  ALL_LEGS_EXTENDABLE,
  ALL_LEGS_LOCKED_DOWN,
  ANY_LEG_EXTENDABLE,
  DIFFERENTIAL_BRAKING_AVAILABLE,
  DOWN_SELECTED,
  matchAlternateExtensionNeeded,
  matchLegDown,
  matchLegExtendable,
  RESERVE_STEERING_POSSIBLE,
} from "./conditions";
import {
  ALTERNATE_PUMP,
  BRACES,
  BRAKE_IDS,
  type Brace,
  DOORS,
  getSideIds,
  LEG_IDS,
  LEVER_DOWN,
  MAIN_LEG_IDS,
  NORMAL_EXTENSION,
  NOSE_LEG,
  RETRACTION,
  STEERING,
  TILLER_IDS,
} from "./ids";

const ALTERNATE_EXTENSION_NEEDED: Condition = {
  all: [NORMAL_EXTENSION],
  anyOf: LEG_IDS.map(matchAlternateExtensionNeeded),
};

function defineBlockedLegEffect(
  legId: ComponentId,
  legName: string
): EffectDefinition {
  return {
    trigger: { not: matchLegExtendable(legId), allOf: [ANY_LEG_EXTENDABLE] },
    text: `Neither the lever nor ALTN GEAR brings the ${legName} gear down.`,
    outcome: "lost",
  };
}

const blockedLegEffects: EffectDefinition[] = [
  {
    trigger: { not: ANY_LEG_EXTENDABLE },
    text: "Neither the lever nor ALTN GEAR can lower any leg, so the landing will be gear up.",
    outcome: "lost",
  },
  defineBlockedLegEffect(NOSE_LEG, "nose"),
  ...SIDES.map((side) =>
    defineBlockedLegEffect(getSideIds(side).leg, `${side.id} main`)
  ),
  {
    trigger: { not: ALL_LEGS_EXTENDABLE, allOf: [ANY_LEG_EXTENDABLE] },
    text: "The crew lands on the gear that does come down, with the fuel pumps off and the cabin depressurized.",
    outcome: "limited",
  },
  {
    trigger: { not: ALL_LEGS_EXTENDABLE, operatingIds: [EICAS] },
    text: "Expect the CONFIG GEAR warning on approach: it sounds with landing flaps, or at idle thrust below 800 ft.",
    outcome: "limited",
  },
];

function defineUnlockedLegEffect(side: Side): EffectDefinition {
  const { leg, dragBrace, sideBrace } = getSideIds(side);
  return {
    trigger: {
      failedIds: [dragBrace, sideBrace],
      allOf: [matchLegExtendable(leg)],
    },
    text: `The ${side.id} main gear comes down, but nothing locks it. With the lever down that counts as GEAR DISAGREE, not as a brace fault.`,
    outcome: "lost",
  };
}

function defineBraceEffect({
  id,
  partner,
  leg,
  side,
  braceType,
}: Brace): EffectDefinition {
  return {
    trigger: {
      failedIds: [id],
      notFailedIds: [partner],
      allOf: [matchLegExtendable(leg)],
    },
    text: `The ${side.id} main gear comes down, but with its ${braceType} brace unlocked only one brace holds it there.`,
    outcome: "limited",
  };
}

const extensionEffects: EffectDefinition[] = [
  {
    trigger: { ...ALTERNATE_EXTENSION_NEEDED, notFailedIds: [LEVER_DOWN] },
    text: "The lever cannot lower the gear. ALTN GEAR still can, with its own pump on the hot battery bus, but the doors then stay open.",
    outcome: "limited",
  },
  {
    trigger: { ...ALTERNATE_EXTENSION_NEEDED, failedIds: [LEVER_DOWN] },
    text: "The lever is down, but the gear still hangs on its uplocks. It takes ALTN GEAR to release them.",
    outcome: "limited",
  },
  {
    trigger: {
      allOf: [DOWN_SELECTED],
      not: { allOf: LEG_IDS.map(matchLegDown) },
    },
    text: "Gear already down and locked would stay down. It shows as up because this card treats every failure as present before the gear was selected.",
    outcome: "limited",
  },
  {
    trigger: {
      operatingIds: [NORMAL_EXTENSION],
      allOf: [matchAlternateExtensionNeeded(NOSE_LEG)],
    },
    text: "No pressure reaches the nose gear, so the lever cannot lower it. ALTN GEAR still can.",
    outcome: "limited",
  },
  {
    trigger: { operatingIds: [ALTERNATE_PUMP], allOf: [ANY_LEG_EXTENDABLE] },
    text: "The alternate pump has released the uplocks, leaving the rest to gravity. The doors stay open and add drag.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: { all: [RETRACTION, ...ENGINE_IDS], allOf: [ANY_LEG_EXTENDABLE] },
    text: "Once down, the gear cannot be raised, and its drag shortens the glide.",
    outcome: "lost",
  },
  {
    trigger: {
      all: [RETRACTION],
      allOf: [ANY_LEG_EXTENDABLE],
      not: BOTH_ENGINES_LOST,
    },
    text: "Once down, the gear cannot be raised, so a go-around carries its drag.",
    outcome: "lost",
  },
  {
    trigger: { all: [ALTERNATE_PUMP], allOf: [ANY_LEG_EXTENDABLE] },
    text: "The ALTN GEAR switch does nothing. Losing center hydraulics now would leave no way to lower the gear.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [DOORS], notOperatingIds: [ALTERNATE_PUMP] },
    text: "A gear door stays open wherever the lever is. Expect more noise and drag.",
    outcome: "limited",
  },
];

const STEERING_LOST: Condition = {
  all: [STEERING],
  allOf: [matchLegExtendable(NOSE_LEG)],
};

function defineTillerEffect(side: Side): EffectDefinition {
  const oppositeSide = getOppositeSide(side);
  return {
    trigger: {
      all: [getSideIds(side).tiller],
      operatingIds: [getSideIds(oppositeSide).tiller],
    },
    text: `Tight turns can be steered only from the ${oppositeSide.id} seat. The ${side.id} seat keeps the 8° that the rudder pedals give.`,
    outcome: "limited",
  };
}

const steeringEffects: EffectDefinition[] = [
  {
    trigger: {
      operatingIds: [RUDDER],
      allOf: [STEERING_LOST, DIFFERENTIAL_BRAKING_AVAILABLE],
    },
    text: "Expect no nose wheel steering. The rudder and differential braking keep the airplane straight on the runway.",
    outcome: "lost",
  },
  {
    trigger: {
      all: [RUDDER],
      allOf: [STEERING_LOST, DIFFERENTIAL_BRAKING_AVAILABLE],
    },
    text: "Expect no nose wheel steering. With the rudder lost too, differential braking has to keep the airplane straight.",
    outcome: "lost",
  },
  {
    trigger: { allOf: [STEERING_LOST], not: DIFFERENTIAL_BRAKING_AVAILABLE },
    text: "Expect no nose wheel steering. Differential braking cannot replace it, since that takes braking on both sides.",
    outcome: "lost",
  },
  {
    trigger: {
      ...RESERVE_STEERING_POSSIBLE,
      allOf: [STEERING_LOST],
    },
    text: "Reserve fluid may bring the steering back for landing, but the crew cannot count on it.",
    outcome: "limited",
  },
  {
    trigger: {
      operatingIds: [STEERING],
      allOf: [BOTH_CCRS_LOST, matchLegExtendable(NOSE_LEG)],
    },
    text: "Nose wheel steering still has pressure, but without either CCR it may not work.",
    outcome: "limited",
  },
  {
    trigger: { not: BOTH_CCRS_LOST, all: TILLER_IDS, operatingIds: [STEERING] },
    text: "Pedal steering holds the runway centerline, but its 8° is too little for tight taxi turns. The tillers gave 70°.",
    outcome: "limited",
  },
  ...SIDES.map(defineTillerEffect),
];

const SIDE_SYSTEM_IDS = SIDES.map(({ id }) => `hydraulic.system.${id}`);

const GEAR_FUNCTION_IDS = [
  NORMAL_EXTENSION,
  ...LEG_IDS,
  ...BRACES.map(({ id }) => id),
  ...TILLER_IDS,
  ...BRAKE_IDS,
];

const retainedFunctionEffects: EffectDefinition[] = [
  {
    trigger: {
      failedIds: [WHEEL_WELL_FIRE],
      allOf: MAIN_LEG_IDS.map(matchLegDown),
    },
    text: "The main wheels are out of their wells and in the airstream, which is all that can fight a fire there.",
    outcome: "kept",
  },
  {
    trigger: {
      notOperatingIds: [ALTERNATE_PUMP],
      allOf: [ALL_LEGS_LOCKED_DOWN],
    },
    text: "Center pressure has released the uplocks, and all three legs have fallen and locked under their own weight.",
    outcome: "kept",
  },
  {
    trigger: {
      operatingIds: [ALTERNATE_PUMP, RETRACTION, NORMAL_EXTENSION],
      allOf: [ANY_LEG_EXTENDABLE],
    },
    text: "The center system has pressure, so the gear can be raised again after this alternate extension.",
    outcome: "kept",
  },
  {
    trigger: {
      ...matchAnyLost(...SIDE_SYSTEM_IDS),
      operatingIds: GEAR_FUNCTION_IDS,
    },
    text: "Gear, steering and brakes still work. None of them uses left or right hydraulics.",
    outcome: "kept",
  },
  {
    trigger: {
      ...matchAnyLost(...ENGINE_IDS),
      operatingIds: [...GEAR_FUNCTION_IDS, ...SIDE_SYSTEM_IDS],
    },
    text: "Gear, steering and brakes still work. The center hydraulic pumps are electric, and so are the brakes.",
    outcome: "kept",
  },
];

export const effects: EffectDefinition[] = [
  ...blockedLegEffects,
  ...SIDES.map(defineUnlockedLegEffect),
  ...BRACES.map(defineBraceEffect),
  ...extensionEffects,
  ...steeringEffects,
  ...brakeEffects,
  ...retainedFunctionEffects,
];
