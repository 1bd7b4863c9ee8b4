import { matchAnyFailed, matchAnyLost } from "@/systems/shared/sources";
import type { Condition } from "@/types/condition";
import type { Capability, CapabilityRule } from "@/types/content";

// Each text completes a sentence that starts with the capability's name.

type Drive = "slat" | "flap";

/** The drive runs, or would run with ALTN FLAPS selected. */
function matchDriveUsable(drive: Drive): Condition {
  const driveId = `high-lift.${drive}-drive`;
  return {
    anyOf: [
      { operatingIds: [driveId] },
      { notFailedIds: [driveId], none: [`high-lift.${drive}-electric-motor`] },
    ],
  };
}

function matchElectricDrive(...drives: Drive[]): Condition {
  return {
    operatingIds: drives.map((drive) => `high-lift.${drive}-electric-motor`),
  };
}

const DRIVES_USABLE = [matchDriveUsable("slat"), matchDriveUsable("flap")];

const slatsAndFlaps: Capability = {
  name: "Slats and flaps",
  defaultVerdict: { text: "extend normally", outcome: "kept" },
  rules: [
    {
      condition: { not: { anyOf: DRIVES_USABLE } },
      text: "do not move in any mode",
      outcome: "lost",
    },
    {
      condition: { not: matchDriveUsable("flap") },
      text: "are down to slats only",
      outcome: "lost",
    },
    {
      condition: { not: matchDriveUsable("slat") },
      text: "are down to flaps only",
      outcome: "lost",
    },
    {
      condition: { all: ["high-lift.lever-control"] },
      text: "by ALTN FLAPS, to flaps 20 at most",
      outcome: "limited",
    },
    {
      condition: matchElectricDrive("slat", "flap"),
      text: "run slowly, on electric motors",
      outcome: "limited",
    },
    {
      condition: matchElectricDrive("flap"),
      text: "both extend, the flaps slowly",
      outcome: "limited",
    },
    {
      condition: matchElectricDrive("slat"),
      text: "both extend, the slats slowly",
      outcome: "limited",
    },
  ],
};

const LEGS_USABLE = ["gear.leg.nose", "gear.leg.left", "gear.leg.right"].map(
  (leg): Condition => ({
    anyOf: [
      { operatingIds: [leg] },
      { notFailedIds: [leg], none: ["gear.alternate-pump"] },
    ],
  })
);
const BRACE_IDS = [
  "gear.drag-brace.left",
  "gear.drag-brace.right",
  "gear.side-brace.left",
  "gear.side-brace.right",
];

const gear: Capability = {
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
        all: ["gear.normal-extension"],
        allOf: [matchAnyFailed(...BRACE_IDS)],
      },
      text: "by alternate extension, and a main leg may not lock",
      outcome: "limited",
    },
    {
      condition: matchAnyFailed(...BRACE_IDS),
      text: "comes down, but a main leg may not lock",
      outcome: "limited",
    },
    {
      condition: { all: ["gear.normal-extension"] },
      text: "by alternate extension only",
      outcome: "limited",
    },
    {
      condition: { failedIds: ["hydraulic.isolation-valve.nose-gear"] },
      text: "needs alternate extension for the nose leg",
      outcome: "limited",
    },
    {
      condition: { operatingIds: ["gear.alternate-pump"] },
      text: "is down by alternate extension, doors open",
      outcome: "limited",
    },
  ],
};

function listBrakeIds(...wheelNumbers: number[]): string[] {
  return wheelNumbers.map((wheelNumber) => `gear.brake.${wheelNumber}`);
}

const BRAKE_IDS = listBrakeIds(1, 2, 3, 4, 5, 6, 7, 8);

function defineLostBrakeRule(minimumCount: number): CapabilityRule {
  return {
    condition: { atLeast: { minimumCount, ids: BRAKE_IDS } },
    text: `work on ${BRAKE_IDS.length - minimumCount} of the 8 wheels`,
    outcome: "limited",
  };
}

const brakes: Capability = {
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
    {
      condition: { all: listBrakeIds(1, 2, 5, 6) },
      text: "work on the right side only",
      outcome: "limited",
    },
    {
      condition: { all: listBrakeIds(3, 4, 7, 8) },
      text: "work on the left side only",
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
  ],
};

const TILLER_IDS = ["gear.tiller.left", "gear.tiller.right"];

const steering: Capability = {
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
      condition: { all: ["navigation.ccr.left", "navigation.ccr.right"] },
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

const SPOILER_IDS = Array.from(
  { length: 14 },
  (_, index) => `flight-control.spoiler.${index + 1}`
);
const SPOILER_LOST = matchAnyLost(...SPOILER_IDS);
const AUTO_SPEEDBRAKE_LOST = matchAnyLost(
  "hydraulic.system.center",
  "flight-control.mode.normal"
);

const speedbrake: Capability = {
  name: "Speedbrake",
  defaultVerdict: { text: "deploys automatically", outcome: "kept" },
  rules: [
    {
      condition: { all: SPOILER_IDS },
      text: "has no panel left",
      outcome: "lost",
    },
    {
      condition: { allOf: [AUTO_SPEEDBRAKE_LOST, SPOILER_LOST] },
      text: "by hand, with fewer panels",
      outcome: "limited",
    },
    {
      condition: AUTO_SPEEDBRAKE_LOST,
      text: "by hand only",
      outcome: "limited",
    },
    {
      condition: SPOILER_LOST,
      text: "deploys with fewer panels",
      outcome: "limited",
    },
  ],
};

const reversers: Capability = {
  name: "Reversers",
  defaultVerdict: { text: "both work", outcome: "kept" },
  rules: [
    {
      condition: { all: ["engine.reverser.left", "engine.reverser.right"] },
      text: "are both lost",
      outcome: "lost",
    },
    {
      condition: { all: ["engine.reverser.left"] },
      text: "on the right engine only",
      outcome: "limited",
    },
    {
      condition: { all: ["engine.reverser.right"] },
      text: "on the left engine only",
      outcome: "limited",
    },
  ],
};

const autoland: Capability = {
  name: "Autoland",
  defaultVerdict: { text: "is expected to show LAND 3", outcome: "kept" },
  rules: [
    {
      condition: { all: ["autoflight.autoland"] },
      text: "is not available",
      outcome: "lost",
    },
    {
      condition: { not: { allOf: DRIVES_USABLE } },
      text: "is not to be used with a failed drive",
      outcome: "lost",
    },
    {
      condition: { all: ["autoflight.land-3"] },
      text: "is expected to show LAND 2",
      outcome: "limited",
    },
  ],
};

export const landingCapabilities: Capability[] = [
  slatsAndFlaps,
  gear,
  brakes,
  steering,
  speedbrake,
  reversers,
  autoland,
];
