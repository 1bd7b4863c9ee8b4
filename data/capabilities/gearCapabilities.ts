import { MAIN_AC, MAIN_BATTERY } from "@/systems/electrical/ids";
import { NOSE_GEAR_VALVE } from "@/systems/hydraulics/ids";
import {
  ALL_LEGS_EXTENDABLE,
  ANY_LEG_EXTENDABLE,
  RESERVE_STEERING_POSSIBLE,
} from "@/systems/landing-gear/conditions";
import {
  ALTERNATE_PUMP,
  ANTISKID,
  AUTOBRAKE,
  BRACES,
  BRAKE_IDS,
  BRAKE_OVERHEAT,
  DOORS,
  listSideBrakeIds,
  NORMAL_EXTENSION,
  STEERING,
  TILLER_IDS,
} from "@/systems/landing-gear/ids";
import { BOTH_CCRS_LOST } from "@/systems/navigation/conditions";
import { matchAnyFailed, matchAnyLost } from "@/systems/shared/groupConditions";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import type { Capability, CapabilityRule } from "@/types/content";

const BRACE_FAILED = matchAnyFailed(...BRACES.map(({ id }) => id));
const NORMAL_EXTENSION_LOST: Condition = { all: [NORMAL_EXTENSION] };
const NOSE_GEAR_ISOLATED: Condition = {
  failedIds: [NOSE_GEAR_VALVE],
};

export const gear: Capability = {
  name: "Gear",
  defaultVerdict: { text: "extends normally", outcome: "kept" },
  rules: [
    {
      condition: { not: ANY_LEG_EXTENDABLE },
      text: "cannot be lowered",
      outcome: "lost",
    },
    {
      condition: { not: ALL_LEGS_EXTENDABLE },
      text: "does not come down on every leg",
      outcome: "lost",
    },
    {
      condition: {
        allOf: [BRACE_FAILED],
        anyOf: [NORMAL_EXTENSION_LOST, NOSE_GEAR_ISOLATED],
      },
      text: "by alternate extension, and a main leg may not lock",
      outcome: "limited",
    },
    {
      condition: BRACE_FAILED,
      text: "comes down, but a main leg may not lock",
      outcome: "limited",
    },
    {
      condition: { operatingIds: [ALTERNATE_PUMP] },
      text: "is down by alternate extension, doors open",
      outcome: "limited",
    },
    {
      condition: NORMAL_EXTENSION_LOST,
      text: "by alternate extension only",
      outcome: "limited",
    },
    {
      condition: NOSE_GEAR_ISOLATED,
      text: "needs alternate extension for the nose leg",
      outcome: "limited",
    },
    {
      condition: { failedIds: [DOORS] },
      text: "extends, but its doors do not close",
      outcome: "limited",
    },
  ],
};

function defineSingleSideRules(lostSide: Side): CapabilityRule[] {
  const brakingSide = getOppositeSide(lostSide);
  const lostIds = listSideBrakeIds(lostSide);
  return [
    {
      condition: { all: lostIds, none: listSideBrakeIds(brakingSide) },
      text: `work on the ${brakingSide.id} side only`,
      outcome: "limited",
    },
    {
      condition: { all: lostIds },
      text: `work on part of the ${brakingSide.id} side only`,
      outcome: "limited",
    },
  ];
}

function defineLostBrakeRule(minimumCount: number): CapabilityRule {
  return {
    condition: { atLeast: { minimumCount, ids: BRAKE_IDS } },
    text: `work on ${BRAKE_IDS.length - minimumCount} of the 8 wheels`,
    outcome: "limited",
  };
}

export const brakes: Capability = {
  name: "Brakes",
  defaultVerdict: { text: "work normally, with autobrake", outcome: "kept" },
  rules: [
    {
      condition: { all: BRAKE_IDS },
      text: "are lost on every wheel",
      outcome: "lost",
    },
    {
      condition: { all: [MAIN_AC, MAIN_BATTERY] },
      text: "are not assured without the battery",
      outcome: "lost",
    },
    ...SIDES.flatMap(defineSingleSideRules),
    {
      condition: {
        all: [ANTISKID],
        atLeast: { minimumCount: 1, ids: BRAKE_IDS },
      },
      text: "work on fewer wheels, without antiskid",
      outcome: "limited",
    },
    ...[6, 5, 4, 3, 2, 1].map(defineLostBrakeRule),
    {
      condition: { all: [ANTISKID] },
      text: "by pedal, without antiskid",
      outcome: "limited",
    },
    {
      condition: { all: [MAIN_AC] },
      text: "by pedal, backed by the battery",
      outcome: "limited",
    },
    {
      condition: { all: [AUTOBRAKE] },
      text: "by pedal, with no autobrake",
      outcome: "limited",
    },
    {
      condition: { failedIds: [BRAKE_OVERHEAT] },
      text: "work, but one is hot",
      outcome: "limited",
    },
  ],
};

export const steering: Capability = {
  name: "Steering",
  defaultVerdict: { text: "works normally", outcome: "kept" },
  rules: [
    {
      condition: RESERVE_STEERING_POSSIBLE,
      text: "is lost, unless reserve fluid restores it",
      outcome: "lost",
    },
    { condition: { all: [STEERING] }, text: "is lost", outcome: "lost" },
    {
      condition: BOTH_CCRS_LOST,
      text: "may be lost",
      outcome: "limited",
    },
    {
      condition: { all: TILLER_IDS },
      text: "by rudder pedals only",
      outcome: "limited",
    },
    {
      condition: matchAnyLost(...TILLER_IDS),
      text: "by one tiller and the pedals",
      outcome: "limited",
    },
  ],
};
