import {
  ALTERNATE_SWITCH,
  DRIVES,
  type Drive,
  FLAP_DRIVE,
  LEVER_CONTROL,
  SLAT_DRIVE,
} from "@/systems/slats-flaps/ids";
import type { Condition } from "@/types/condition";
import type { Capability, CapabilityRule } from "@/types/content";

/** The drive runs, or would run with ALTN FLAPS selected. */
function matchDriveUsable({ id, electricMotor }: Drive): Condition {
  return {
    anyOf: [
      { operatingIds: [id] },
      { notFailedIds: [id], none: [electricMotor] },
    ],
  };
}

function matchElectricDrive(...drives: Drive[]): Condition {
  return {
    operatingIds: drives.map(({ electricMotor }) => electricMotor),
  };
}

export const DRIVES_USABLE = DRIVES.map(matchDriveUsable);

const LEVER_CONTROL_LOST: Condition = { all: [LEVER_CONTROL] };

function defineSingleDriveRules(
  lostDrive: Drive,
  usableDrive: Drive
): CapabilityRule[] {
  const driveLost: Condition = { not: matchDriveUsable(lostDrive) };
  return [
    {
      condition: { allOf: [driveLost, LEVER_CONTROL_LOST] },
      text: `are down to ${usableDrive.surface}s, by ALTN FLAPS`,
      outcome: "lost",
    },
    {
      condition: driveLost,
      text: `are down to ${usableDrive.surface}s only`,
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
        failedIds: [ALTERNATE_SWITCH],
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
    ...defineSingleDriveRules(FLAP_DRIVE, SLAT_DRIVE),
    ...defineSingleDriveRules(SLAT_DRIVE, FLAP_DRIVE),
    {
      condition: LEVER_CONTROL_LOST,
      text: "by ALTN FLAPS, to flaps 20 at most",
      outcome: "limited",
    },
    {
      condition: matchElectricDrive(SLAT_DRIVE, FLAP_DRIVE),
      text: "run slowly, on electric motors",
      outcome: "limited",
    },
    {
      condition: matchElectricDrive(FLAP_DRIVE),
      text: "both extend, the flaps slowly",
      outcome: "limited",
    },
    {
      condition: matchElectricDrive(SLAT_DRIVE),
      text: "both extend, the slats slowly",
      outcome: "limited",
    },
  ],
};
