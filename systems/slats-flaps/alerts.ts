import type { AlertDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { matchPrimaryFailureDetected } from "./conditions";
import {
  ALTERNATE_SWITCH,
  CRUISE_FLAPS,
  DRIVES,
  type Drive,
  ELECTRONICS,
} from "./ids";

const CONTROL_ALERT = "FLAP/SLAT CONTROL";

function defineDriveAlerts(drive: Drive): AlertDefinition[] {
  const { id, surface, electricMotor } = drive;
  const prefix = `${surface.toUpperCase()}S`;
  const driveAlert = `${prefix} DRIVE`;
  const primaryFailureDetected = matchPrimaryFailureDetected(drive);
  return [
    {
      text: driveAlert,
      level: "caution",
      condition: {
        anyOf: [
          { failedIds: [id] },
          { allOf: [primaryFailureDetected], all: [electricMotor] },
        ],
      },
      meaning: `The ${surface}s cannot be moved in any mode.`,
    },
    {
      text: `${prefix} PRIMARY FAIL`,
      level: "caution",
      condition: primaryFailureDetected,
      suppressedBy: [driveAlert, CONTROL_ALERT],
      meaning: `The ${surface}s have lost their hydraulic motor and are in secondary mode, on the slow electric one.`,
    },
  ];
}

export const alerts: AlertDefinition[] = [
  ...DRIVES.flatMap(defineDriveAlerts),
  {
    text: CONTROL_ALERT,
    level: "caution",
    condition: matchAnyFailed(ELECTRONICS, ALTERNATE_SWITCH),
    meaning:
      "The flap lever no longer controls the slats and flaps. Only alternate mode can command them.",
  },
  {
    text: "CRUISE FLAPS SYS",
    level: "advisory",
    condition: { failedIds: [CRUISE_FLAPS] },
    meaning:
      "The system that trims the flaps for less drag in cruise has failed.",
  },
];
