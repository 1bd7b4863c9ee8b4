import type { AlertDefinition } from "@/systems/shared/defineSystem";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import { DOORS_OPEN, DOWN_SELECTED, matchLegDown } from "./conditions";
import {
  ANTISKID,
  AUTOBRAKE,
  BRAKE_IDS,
  BRAKE_OVERHEAT,
  getSideIds,
  LEG_IDS,
  LEVER_DOWN,
  NORMAL_EXTENSION,
  STEERING,
  TIRE_PRESSURE_LOSS,
} from "./ids";

function matchBothBracesFailed(side: Side): Condition {
  const { dragBrace, sideBrace } = getSideIds(side);
  return { failedIds: [dragBrace, sideBrace] };
}

function defineSideAlerts(side: Side): AlertDefinition[] {
  const { leg, dragBrace, sideBrace, tiller } = getSideIds(side);
  const legDown = matchLegDown(leg);
  return [
    {
      text: `GEAR DRAG BRACE ${side.letter}`,
      level: "caution",
      condition: {
        allOf: [legDown],
        failedIds: [dragBrace],
        notFailedIds: [sideBrace],
      },
      meaning: `The ${side.id} main gear is down, but its drag brace has not locked.`,
    },
    {
      text: `GEAR SIDE BRACE ${side.letter}`,
      level: "caution",
      condition: {
        allOf: [legDown],
        failedIds: [sideBrace],
        notFailedIds: [dragBrace],
      },
      meaning: `The ${side.id} main gear is down, but its side brace has not locked.`,
    },
    {
      text: `TILLER ${side.letter}`,
      level: "caution",
      condition: { failedIds: [tiller] },
      meaning: `The ${side.id} steering tiller has failed.`,
    },
  ];
}

export const alerts: AlertDefinition[] = [
  {
    text: "GEAR DISAGREE",
    level: "caution",
    condition: {
      failedIds: [LEVER_DOWN],
      anyOf: [matchAnyLost(...LEG_IDS), ...SIDES.map(matchBothBracesFailed)],
    },
    meaning:
      "The gear lever is down, but at least one leg is not down and locked.",
  },
  ...SIDES.flatMap(defineSideAlerts),
  {
    text: "GEAR CONTROL",
    level: "advisory",
    condition: { failedIds: [NORMAL_EXTENSION] },
    meaning:
      "Normal gear extension has failed, so the lever alone will not lower the gear.",
  },
  {
    text: "GEAR DOOR",
    level: "advisory",
    condition: DOORS_OPEN,
    meaning: "At least one landing gear door is not closed.",
  },
  {
    text: "NOSE WHEEL STEERING",
    level: "advisory",
    condition: {
      anyOf: [
        { failedIds: [STEERING] },
        { all: [STEERING], allOf: [DOWN_SELECTED] },
      ],
    },
    meaning: "The nose wheels cannot be steered.",
  },
  {
    text: "BRAKES",
    level: "advisory",
    condition: { atLeast: { minimumCount: 2, ids: BRAKE_IDS } },
    meaning: "Two or more of the eight wheel brakes do not work.",
  },
  {
    text: "ANTISKID",
    level: "advisory",
    condition: { failedIds: [ANTISKID] },
    meaning: "The protection against skidding wheels has a fault.",
  },
  {
    text: "AUTOBRAKE",
    level: "advisory",
    condition: { all: [AUTOBRAKE] },
    meaning: "Automatic braking has disarmed or does not work.",
  },
  {
    text: "BRAKE TEMP",
    level: "advisory",
    condition: { failedIds: [BRAKE_OVERHEAT] },
    meaning: "At least one wheel brake is too hot.",
  },
  {
    text: "TIRE PRESS",
    level: "advisory",
    condition: { failedIds: [TIRE_PRESSURE_LOSS] },
    meaning: "Two or more tires are outside their normal pressure range.",
  },
];
