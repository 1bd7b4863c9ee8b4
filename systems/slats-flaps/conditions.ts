import type { Condition } from "@/types/condition";
import {
  ALTERNATE_SWITCH,
  CENTER_SYSTEM,
  type Drive,
  HYDRAULIC_MOTOR_ACE_IDS,
  LEVER_CONTROL,
  LEVER_EXTENDED,
  NOSE_GEAR_VALVE,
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
