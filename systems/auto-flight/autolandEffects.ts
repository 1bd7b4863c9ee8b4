import { MAIN_AC } from "@/systems/electrical/ids";
import { RUDDER } from "@/systems/flight-controls/ids";
import { ALL_LEGS_EXTENDABLE } from "@/systems/landing-gear/conditions";
import { STEERING } from "@/systems/landing-gear/ids";
import { BOTH_CCRS_LOST } from "@/systems/navigation/conditions";
import {
  GPS_IDS,
  ILS_IDS,
  RADIO_ALTIMETER_IDS,
} from "@/systems/navigation/ids";
import {
  BOTH_ENGINES_LOST,
  ENGINE_IDS,
  HYDRAULIC_SYSTEM_IDS,
} from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyLost,
  matchOneRemaining,
} from "@/systems/shared/groupConditions";
import { FLAP_DRIVE, SLAT_DRIVE } from "@/systems/slats-flaps/ids";
import type { Condition } from "@/types/condition";
import { AUTOLAND_STATUS_UNCERTAIN } from "./conditions";
import { AUTOLAND, AUTOPILOT, AUTOTHROTTLE, COMPUTER_IDS, LAND_3 } from "./ids";

interface Cause {
  condition: Condition;
  /** Opens a sentence. */
  phrase: string;
}

const HIGH_LIFT_DRIVE_IDS = [FLAP_DRIVE.id, SLAT_DRIVE.id];
const AUTOLAND_USABLE: Condition = {
  operatingIds: [AUTOLAND],
  none: HIGH_LIFT_DRIVE_IDS,
};
const ONE_ENGINE_LOST = matchOneRemaining(ENGINE_IDS);

const NO_AUTOLAND_CAUSES: readonly Cause[] = [
  { condition: { all: [AUTOPILOT] }, phrase: "Without the autopilot" },
  {
    condition: { all: [MAIN_AC] },
    phrase: "With no power for the flaps or stabilizer",
  },
  { condition: BOTH_ENGINES_LOST, phrase: "With both engines out" },
  {
    condition: { atLeast: { minimumCount: 2, ids: HYDRAULIC_SYSTEM_IDS } },
    phrase: "With fewer than two hydraulic systems",
  },
  { condition: { all: [RUDDER] }, phrase: "Without the rudder" },
  {
    condition: matchOneRemaining(COMPUTER_IDS),
    phrase: "On one autoflight computer",
  },
  {
    condition: BOTH_CCRS_LOST,
    phrase: "With no CCR to run the approach mode",
  },
  {
    condition: { all: ILS_IDS },
    phrase: "With no receiver for LOC and G/S to follow",
  },
  {
    condition: { all: RADIO_ALTIMETER_IDS },
    phrase: "With no radio altitude for the flare",
  },
];

const LAND_2_CAUSES: readonly Cause[] = [
  {
    condition: matchAnyLost(...HYDRAULIC_SYSTEM_IDS),
    phrase: "On two hydraulic systems",
  },
  {
    condition: matchAnyLost(...COMPUTER_IDS),
    phrase: "On two autoflight computers",
  },
  { condition: matchAnyLost(...ILS_IDS), phrase: "On one approach receiver" },
  {
    condition: matchAnyLost(...RADIO_ALTIMETER_IDS),
    phrase: "On one radio altimeter",
  },
  { condition: { all: [AUTOTHROTTLE] }, phrase: "Without the autothrottle" },
];

/** Holds while `causes[index]` is the first of `causes` that holds. */
function matchFirstCause(causes: readonly Cause[], index: number): Condition {
  return {
    allOf: [causes[index].condition],
    not: { anyOf: causes.slice(0, index).map(({ condition }) => condition) },
  };
}

export const autolandEffects: EffectDefinition[] = [
  ...NO_AUTOLAND_CAUSES.map(
    ({ phrase }, index): EffectDefinition => ({
      trigger: {
        all: [AUTOLAND],
        allOf: [matchFirstCause(NO_AUTOLAND_CAUSES, index)],
      },
      text: `${phrase}, there is no autoland. The landing is flown by hand.`,
      outcome: "lost",
    })
  ),
  {
    trigger: {
      operatingIds: [AUTOLAND],
      allOf: [matchAnyLost(...HIGH_LIFT_DRIVE_IDS)],
    },
    text: "Autoland is not to be used with the flap or slat drive lost, although NO AUTOLAND does not show.",
    outcome: "lost",
    relatedCardIds: ["slats-flaps"],
  },
  ...LAND_2_CAUSES.map(
    ({ phrase }, index): EffectDefinition => ({
      trigger: {
        all: [LAND_3],
        allOf: [AUTOLAND_USABLE, matchFirstCause(LAND_2_CAUSES, index)],
      },
      text: `${phrase}, expect LAND 2 on approach: autoland works, but one more fault may end it.`,
      outcome: "limited",
    })
  ),
  {
    trigger: { all: GPS_IDS, allOf: [AUTOLAND_USABLE] },
    text: "Without GPS, autoland works on an ILS approach only, not on GLS.",
    outcome: "limited",
  },
  {
    trigger: {
      all: [STEERING],
      allOf: [AUTOLAND_USABLE, ALL_LEGS_EXTENDABLE],
    },
    text: "The automatic rollout uses nose wheel steering, so do not count on it to hold the centerline.",
    outcome: "limited",
    relatedCardIds: ["landing-gear"],
  },
  {
    trigger: { all: [LAND_3], allOf: [AUTOLAND_USABLE, ONE_ENGINE_LOST] },
    text: "Autoland is approved on one engine.",
    outcome: "kept",
  },
  {
    trigger: {
      operatingIds: [LAND_3],
      allOf: [AUTOLAND_USABLE, ONE_ENGINE_LOST],
    },
    text: "The autopilot stays engaged on one engine. Autoland is approved, though its status may be downgraded.",
    outcome: "kept",
  },
  {
    trigger: {
      operatingIds: [LAND_3],
      allOf: [AUTOLAND_USABLE, AUTOLAND_STATUS_UNCERTAIN],
      not: ONE_ENGINE_LOST,
    },
    text: "NO LAND 3 does not show, but the autoland status may still be downgraded on approach.",
    outcome: "limited",
  },
];
