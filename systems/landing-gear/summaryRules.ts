import { RUDDER } from "@/systems/flight-controls/ids";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import type { SummaryRule } from "@/types/content";
import { brakeSummaryRules } from "./brakeSummaryRules";
import {
  ALL_LEGS_EXTENDABLE,
  ALL_LEGS_LOCKED_DOWN,
  DIFFERENTIAL_BRAKING_AVAILABLE,
  matchLegDown,
  matchOnlyLegExtendable,
  matchOnlyLegsBlocked,
} from "./conditions";
import {
  ALTERNATE_PUMP,
  BRACES,
  type Brace,
  DOORS,
  getSideIds,
  LEG_IDS,
  LEVER_DOWN,
  NORMAL_EXTENSION,
  NOSE_LEG,
  STEERING,
  TILLER_IDS,
} from "./ids";

const extensionRules: SummaryRule[] = [
  {
    condition: { all: [NORMAL_EXTENSION, ALTERNATE_PUMP] },
    sentence:
      "Normal and alternate extension are both lost. Nothing can lower the gear.",
    priority: Priority.severe + 65,
  },
  {
    condition: matchOnlyLegsBlocked(...LEG_IDS),
    sentence:
      "None of the three legs will come down, so the airplane must land gear up.",
    priority: Priority.severe + 64,
  },
  {
    condition: matchOnlyLegExtendable(NOSE_LEG),
    sentence:
      "Neither main gear will come down. Only the nose gear can be lowered.",
    priority: Priority.severe + 15,
  },
  {
    condition: matchOnlyLegsBlocked(NOSE_LEG),
    sentence:
      "The nose gear will not come down. The airplane must land on its main gear alone.",
    priority: Priority.severe + 10,
  },
  {
    condition: {
      failedIds: [NORMAL_EXTENSION],
      allOf: LEG_IDS.map(matchLegDown),
    },
    sentence:
      "With normal extension lost, ALTN GEAR has lowered the gear. The doors stay open.",
    priority: Priority.moderate + 11,
  },
  {
    condition: {
      failedIds: [NORMAL_EXTENSION],
      notOperatingIds: [ALTERNATE_PUMP],
      allOf: [ALL_LEGS_EXTENDABLE],
    },
    sentence:
      "The lever cannot lower the gear, but the ALTN GEAR switch still can.",
    priority: Priority.moderate + 10,
  },
  {
    condition: {
      allOf: SIDES.map(getSideIds).map(({ dragBrace, sideBrace }) =>
        matchAnyFailed(dragBrace, sideBrace)
      ),
    },
    sentence:
      "Each main gear has a brace that will not lock, leaving one brace to hold it down.",
    priority: Priority.moderate + 26,
  },
  {
    condition: { failedIds: [DOORS] },
    sentence:
      "A gear door will not close, so it hangs in the airstream and adds drag.",
    priority: Priority.minor + 25,
  },
  {
    condition: {
      failedIds: [ALTERNATE_PUMP],
      operatingIds: [NORMAL_EXTENSION],
    },
    sentence:
      "Only the lever can lower the gear now. No alert shows that its backup is gone.",
    priority: Priority.redundancy + 38,
  },
  {
    condition: {
      operatingIds: [ALTERNATE_PUMP],
      allOf: [ALL_LEGS_LOCKED_DOWN],
    },
    sentence:
      "ALTN GEAR has let all three legs fall and lock down. The doors stay open.",
    priority: Priority.crewAction + 20,
  },
  {
    condition: {
      failedIds: [LEVER_DOWN],
      operatingIds: [DOORS],
      notOperatingIds: [ALTERNATE_PUMP],
      allOf: [ALL_LEGS_LOCKED_DOWN],
    },
    sentence:
      "All three legs are down and locked, and the doors have closed behind them.",
    priority: Priority.crewAction + 10,
  },
];

function defineMainGearRules(side: Side): SummaryRule[] {
  const { leg, dragBrace, sideBrace } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  const failedIds = [dragBrace, sideBrace];
  return [
    {
      condition: matchOnlyLegExtendable(leg),
      sentence: `Only the ${side.id} main gear can be lowered. The nose and ${oppositeSide.id} main gear stay up.`,
      priority: Priority.severe + 14,
    },
    {
      condition: matchOnlyLegsBlocked(leg),
      sentence: `The ${side.id} main gear is jammed up, leaving the nose and ${oppositeSide.id} main gear to land on.`,
      priority: Priority.severe + 11,
    },
    {
      condition: { failedIds, allOf: [matchLegDown(leg)] },
      sentence: `The ${side.id} main gear is down, but neither brace locks it. It could fold on landing.`,
      priority: Priority.severe + 6,
    },
    {
      condition: { failedIds, not: matchLegDown(leg) },
      sentence: `Neither brace will lock the ${side.id} main gear. No alert shows it while the gear is up.`,
      priority: Priority.severe + 5,
    },
  ];
}

function defineBraceRules({
  id,
  partner,
  leg,
  side,
  braceType,
}: Brace): SummaryRule[] {
  return [
    {
      condition: {
        failedIds: [id],
        operatingIds: [partner],
        allOf: [matchLegDown(leg)],
      },
      sentence: `The ${side.id} main gear is down on one brace: its ${braceType} brace has not locked.`,
      priority: Priority.moderate + 25,
    },
    {
      condition: { failedIds: [id], not: matchLegDown(leg) },
      sentence: `The ${side.id} gear’s ${braceType} brace will not lock. No alert shows it until the gear is down.`,
      priority: Priority.minor + 45,
    },
  ];
}

function defineTillerRule(side: Side): SummaryRule {
  const oppositeSide = getOppositeSide(side);
  return {
    condition: {
      failedIds: [getSideIds(side).tiller],
      operatingIds: [getSideIds(oppositeSide).tiller],
    },
    sentence: `The ${side.id} tiller no longer steers. The ${oppositeSide.id} tiller and the rudder pedals still do.`,
    priority: Priority.moderate + 1,
  };
}

const steeringRules: SummaryRule[] = [
  {
    condition: {
      failedIds: [STEERING],
      operatingIds: [RUDDER],
      allOf: [DIFFERENTIAL_BRAKING_AVAILABLE],
    },
    sentence:
      "The nose wheels cannot be steered. Rudder and differential braking remain.",
    priority: Priority.moderate + 3,
  },
  {
    condition: { failedIds: TILLER_IDS, operatingIds: [STEERING] },
    sentence:
      "Neither tiller steers. The rudder pedals still turn the nose wheels, but only 8°.",
    priority: Priority.moderate + 2,
  },
  ...SIDES.map(defineTillerRule),
];

export const summaryRules: SummaryRule[] = [
  ...extensionRules,
  ...SIDES.flatMap(defineMainGearRules),
  ...BRACES.flatMap(defineBraceRules),
  ...steeringRules,
  ...brakeSummaryRules,
];
