import { CENTER_SYSTEM, NOSE_GEAR_VALVE } from "@/systems/hydraulics/ids";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import type { Condition } from "@/types/condition";
import {
  ALTERNATE_CONTROL,
  ALTERNATE_SWITCH,
  DRIVES,
  type Drive,
  ELECTRONICS,
  HYDRAULIC_MOTOR_ACE_IDS,
  LEVER,
  LEVER_CONTROL,
  LEVER_EXTENDED,
} from "./ids";

/** A failed hydraulic motor is detected at once, a lost supply only when the flaps are selected. */
export function matchPrimaryFailureDetected({
  hydraulicMotor,
}: Drive): Condition {
  return {
    anyOf: [
      { failedIds: [hydraulicMotor] },
      {
        failedIds: [LEVER_EXTENDED],
        anyOf: [
          { all: [CENTER_SYSTEM] },
          { failedIds: [NOSE_GEAR_VALVE] },
          { all: HYDRAULIC_MOTOR_ACE_IDS },
        ],
      },
    ],
  };
}

/** The lever no longer commands the drive, but alternate mode would move it. */
export function matchAlternateModeNeeded({
  id,
  electricMotor,
}: Drive): Condition {
  return {
    all: [LEVER_CONTROL],
    none: [electricMotor],
    notFailedIds: [id, ALTERNATE_SWITCH],
  };
}

export function matchPrimaryMode({ id, hydraulicMotor }: Drive): Condition {
  return { operatingIds: [id, hydraulicMotor] };
}

export function matchSecondaryMode({ id, electricMotor }: Drive): Condition {
  return { operatingIds: [id, electricMotor, LEVER_CONTROL] };
}

export function matchAlternateMode({ id }: Drive): Condition {
  return { operatingIds: [id, ALTERNATE_CONTROL] };
}

/** Alternate mode has no motor for the drive, but primary mode would move it. */
export function matchPrimaryModeNeeded({
  id,
  hydraulicMotor,
  electricMotor,
}: Drive): Condition {
  return {
    failedIds: [ALTERNATE_SWITCH],
    all: [electricMotor],
    operatingIds: [LEVER, ELECTRONICS, CENTER_SYSTEM],
    notFailedIds: [id, hydraulicMotor, NOSE_GEAR_VALVE],
    not: { all: HYDRAULIC_MOTOR_ACE_IDS },
  };
}

/** No mode can move the drive, whatever the crew selects. */
export function matchDriveInoperative(drive: Drive): Condition {
  return {
    all: [drive.id],
    not: {
      anyOf: [matchAlternateModeNeeded(drive), matchPrimaryModeNeeded(drive)],
    },
  };
}

export const EXTENSION_SELECTED = matchAnyFailed(
  LEVER_EXTENDED,
  ALTERNATE_SWITCH
);

export function matchPanelsExtended({ id }: Drive): Condition {
  return { operatingIds: [id], allOf: [EXTENSION_SELECTED] };
}

function matchBothDrives(matchDrive: (drive: Drive) => Condition): Condition {
  return { allOf: DRIVES.map(matchDrive) };
}

export const BOTH_IN_PRIMARY_MODE = matchBothDrives(matchPrimaryMode);
export const BOTH_IN_SECONDARY_MODE = matchBothDrives(matchSecondaryMode);
export const BOTH_IN_ALTERNATE_MODE = matchBothDrives(matchAlternateMode);
export const BOTH_NEED_ALTERNATE_MODE = matchBothDrives(
  matchAlternateModeNeeded
);
export const BOTH_INOPERATIVE = matchBothDrives(matchDriveInoperative);
