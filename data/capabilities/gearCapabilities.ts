import { BOTH_CCRS_LOST } from "@/systems/navigation/conditions";
import { matchAnyFailed, matchAnyLost } from "@/systems/shared/groupConditions";
import type { Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import type { Capability, CapabilityRule } from "@/types/content";

const LEGS_USABLE = ["gear.leg.nose", "gear.leg.left", "gear.leg.right"].map(
  (leg): Condition => ({
    anyOf: [
      { operatingIds: [leg] },
      { notFailedIds: [leg], none: ["gear.alternate-pump"] },
    ],
  })
);
const BRACE_FAILED = matchAnyFailed(
  "gear.drag-brace.left",
  "gear.drag-brace.right",
  "gear.side-brace.left",
  "gear.side-brace.right"
);
const NORMAL_EXTENSION_LOST: Condition = { all: ["gear.normal-extension"] };
const NOSE_GEAR_ISOLATED: Condition = {
  failedIds: ["hydraulic.isolation-valve.nose-gear"],
};

export const gear: Capability = {
  name: "Gear",
  defaultVerdict: { text: "extends normally", outcome: "kept" },
  rules: [
    {
      condition: { not: { anyOf: LEGS_USABLE } },
      text: "cannot be lowered",
      outcome: "lost",
    },
    {
      condition: { not: { allOf: LEGS_USABLE } },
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
      condition: { operatingIds: ["gear.alternate-pump"] },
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
      condition: { failedIds: ["gear.doors"] },
      text: "extends, but its doors do not close",
      outcome: "limited",
    },
  ],
};

function listBrakeIds(...wheelNumbers: number[]): string[] {
  return wheelNumbers.map((wheelNumber) => `gear.brake.${wheelNumber}`);
}

const BRAKE_IDS_BY_SIDE = {
  left: listBrakeIds(1, 2, 5, 6),
  right: listBrakeIds(3, 4, 7, 8),
};
const BRAKE_IDS = Object.values(BRAKE_IDS_BY_SIDE).flat();

function defineSingleSideRules(
  lostSideId: Side["id"],
  brakingSideId: Side["id"]
): CapabilityRule[] {
  const lostIds = BRAKE_IDS_BY_SIDE[lostSideId];
  return [
    {
      condition: { all: lostIds, none: BRAKE_IDS_BY_SIDE[brakingSideId] },
      text: `work on the ${brakingSideId} side only`,
      outcome: "limited",
    },
    {
      condition: { all: lostIds },
      text: `work on part of the ${brakingSideId} side only`,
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
      condition: { all: ["electrical.main-ac", "electrical.battery.main"] },
      text: "are not assured without the battery",
      outcome: "lost",
    },
    ...defineSingleSideRules("left", "right"),
    ...defineSingleSideRules("right", "left"),
    {
      condition: {
        all: ["gear.antiskid"],
        atLeast: { minimumCount: 1, ids: BRAKE_IDS },
      },
      text: "work on fewer wheels, without antiskid",
      outcome: "limited",
    },
    ...[6, 5, 4, 3, 2, 1].map(defineLostBrakeRule),
    {
      condition: { all: ["gear.antiskid"] },
      text: "by pedal, without antiskid",
      outcome: "limited",
    },
    {
      condition: { all: ["electrical.main-ac"] },
      text: "by pedal, backed by the battery",
      outcome: "limited",
    },
    {
      condition: { all: ["gear.autobrake"] },
      text: "by pedal, with no autobrake",
      outcome: "limited",
    },
    {
      condition: { failedIds: ["gear.brake-overheat"] },
      text: "work, but one is hot",
      outcome: "limited",
    },
  ],
};

const TILLER_IDS = ["gear.tiller.left", "gear.tiller.right"];

export const steering: Capability = {
  name: "Steering",
  defaultVerdict: { text: "works normally", outcome: "kept" },
  rules: [
    {
      condition: {
        failedIds: ["hydraulic.reservoir.center"],
        notFailedIds: [
          "gear.steering",
          "hydraulic.electric-pump.c1",
          "hydraulic.isolation-valve.nose-gear",
        ],
        operatingIds: ["electrical.atru.l1"],
      },
      text: "is lost, unless reserve fluid restores it",
      outcome: "lost",
    },
    { condition: { all: ["gear.steering"] }, text: "is lost", outcome: "lost" },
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
