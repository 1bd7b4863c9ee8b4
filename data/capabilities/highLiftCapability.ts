import type { Condition } from "@/types/condition";
import type { Capability, CapabilityRule } from "@/types/content";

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

export const DRIVES_USABLE = [
  matchDriveUsable("slat"),
  matchDriveUsable("flap"),
];

const LEVER_CONTROL_LOST: Condition = { all: ["high-lift.lever-control"] };

function defineSingleDriveRules(
  lostDrive: Drive,
  usableDrive: Drive
): CapabilityRule[] {
  const driveLost: Condition = { not: matchDriveUsable(lostDrive) };
  return [
    {
      condition: { allOf: [driveLost, LEVER_CONTROL_LOST] },
      text: `are down to ${usableDrive}s, by ALTN FLAPS`,
      outcome: "lost",
    },
    {
      condition: driveLost,
      text: `are down to ${usableDrive}s only`,
      outcome: "lost",
    },
  ];
}

export const slatsAndFlaps: Capability = {
  name: "Slats and flaps",
  defaultVerdict: { text: "extend normally", outcome: "kept" },
  rules: [
    {
      condition: {
        failedIds: ["high-lift.alternate-switch"],
        not: { anyOf: DRIVES_USABLE },
      },
      text: "do not move by ALTN FLAPS",
      outcome: "lost",
    },
    {
      condition: { not: { anyOf: DRIVES_USABLE } },
      text: "do not move in any mode",
      outcome: "lost",
    },
    ...defineSingleDriveRules("flap", "slat"),
    ...defineSingleDriveRules("slat", "flap"),
    {
      condition: LEVER_CONTROL_LOST,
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
