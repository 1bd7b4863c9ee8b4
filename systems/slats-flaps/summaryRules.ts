import { SECONDARY_MODE } from "@/systems/flight-controls/ids";
import { CENTER_SYSTEM } from "@/systems/hydraulics/ids";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import type { SummaryRule } from "@/types/content";
import {
  BOTH_IN_ALTERNATE_MODE,
  BOTH_IN_PRIMARY_MODE,
  BOTH_IN_SECONDARY_MODE,
  BOTH_INOPERATIVE,
  BOTH_NEED_ALTERNATE_MODE,
  matchAlternateModeNeeded,
  matchDriveInoperative,
  matchPrimaryMode,
  matchPrimaryModeNeeded,
  matchSecondaryMode,
} from "./conditions";
import {
  CRUISE_FLAPS,
  DRIVES,
  type Drive,
  ELECTRONICS,
  getOtherDrive,
  LEVER,
  LEVER_EXTENDED,
  POSITION_SENSORS,
} from "./ids";

function defineDriveLossRules(drive: Drive): SummaryRule[] {
  const { id, surface, electricMotor } = drive;
  const otherDrive = getOtherDrive(drive);
  const operatingIds = [otherDrive.id];
  return [
    {
      condition: { failedIds: [id], operatingIds },
      sentence: `The ${surface}s are jammed, and no mode can move them. The ${otherDrive.surface}s still work.`,
      priority: Priority.severe + 4,
    },
    {
      condition: { all: [CENTER_SYSTEM, electricMotor], operatingIds },
      sentence: `No center hydraulics and no ${surface} electric motor: only the ${otherDrive.surface}s can still move.`,
      priority: Priority.severe + 3,
    },
    {
      condition: {
        allOf: [matchDriveInoperative(drive)],
        notFailedIds: [id],
        operatingIds,
      },
      sentence: `Neither ${surface} motor can run, so the ${surface}s stay where they are. The ${otherDrive.surface}s still work.`,
      priority: Priority.severe + 2,
    },
    {
      condition: {
        allOf: [
          matchDriveInoperative(drive),
          matchAlternateModeNeeded(otherDrive),
        ],
      },
      sentence: `No mode can move the ${surface}s, and only ALTN FLAPS can move the ${otherDrive.surface}s.`,
      priority: Priority.severe + 5,
    },
    {
      condition: {
        allOf: [
          matchDriveInoperative(drive),
          matchPrimaryModeNeeded(otherDrive),
        ],
      },
      sentence: `No mode can move the ${surface}s, and the ${otherDrive.surface}s stay put while ALTN FLAPS is armed.`,
      priority: Priority.severe + 5,
    },
    {
      condition: { allOf: [matchPrimaryModeNeeded(drive)], operatingIds },
      sentence: `Without the ${surface} electric motor, ALTN FLAPS extends only the ${otherDrive.surface}s.`,
      priority: Priority.moderate + 45,
    },
  ];
}

function defineMotorRules(drive: Drive): SummaryRule[] {
  const { surface, hydraulicMotor, electricMotor } = drive;
  const otherDrive = getOtherDrive(drive);
  return [
    {
      condition: {
        failedIds: [hydraulicMotor],
        allOf: [matchSecondaryMode(drive), matchPrimaryMode(otherDrive)],
      },
      sentence: `The ${surface}s move slowly on their electric motor. The ${otherDrive.surface}s stay hydraulic.`,
      priority: Priority.moderate + 15,
    },
    {
      condition: {
        failedIds: [electricMotor],
        allOf: [matchPrimaryMode(drive)],
      },
      sentence: `The ${surface}s still work, but without their electric backup. No alert shows it.`,
      priority: Priority.redundancy + 20,
    },
  ];
}

const bothDrivesRules: SummaryRule[] = [
  {
    condition: BOTH_INOPERATIVE,
    sentence:
      "No mode can move the slats or the flaps. Expect a fast landing with a clean wing.",
    priority: Priority.severe + 15,
  },
  {
    condition: { allOf: DRIVES.map(matchPrimaryModeNeeded) },
    sentence:
      "ALTN FLAPS has no electric motor to run. Nothing moves until it is disarmed.",
    priority: Priority.moderate + 46,
  },
  {
    condition: BOTH_IN_SECONDARY_MODE,
    sentence:
      "Slats and flaps still follow the lever, but slowly, on their electric motors.",
    priority: Priority.moderate + 16,
  },
  {
    condition: {
      failedIds: DRIVES.map(({ electricMotor }) => electricMotor),
      allOf: [BOTH_IN_PRIMARY_MODE],
    },
    sentence:
      "Slats and flaps rest on center hydraulics alone. No alert shows the lost backups.",
    priority: Priority.redundancy + 48,
  },
];

const controlRules: SummaryRule[] = [
  {
    condition: {
      failedIds: [POSITION_SENSORS],
      operatingIds: [SECONDARY_MODE],
    },
    sentence:
      "With no flap or slat position data, the flight controls drop to secondary mode.",
    priority: Priority.severe + 25,
  },
  {
    condition: {
      allOf: [BOTH_IN_ALTERNATE_MODE, matchAnyLost(LEVER, ELECTRONICS)],
    },
    sentence:
      "ALTN FLAPS bypasses the fault and gives flaps 20, slowly and with no protections.",
    priority: Priority.moderate + 42,
  },
  {
    condition: { failedIds: [ELECTRONICS], allOf: [BOTH_NEED_ALTERNATE_MODE] },
    sentence:
      "Lever commands no longer reach the slats and flaps. ALTN FLAPS can still move them.",
    priority: Priority.moderate + 41,
  },
  {
    condition: {
      failedIds: [LEVER],
      operatingIds: [ELECTRONICS],
      allOf: [BOTH_NEED_ALTERNATE_MODE],
    },
    sentence:
      "The flap lever moves nothing, and no alert shows it. ALTN FLAPS still works.",
    priority: Priority.moderate + 40,
  },
  {
    condition: { failedIds: [CRUISE_FLAPS] },
    sentence:
      "The flaps no longer trim the wing in cruise, so drag is slightly higher.",
    priority: Priority.minor,
  },
  {
    condition: BOTH_IN_ALTERNATE_MODE,
    sentence:
      "ALTN FLAPS overrides the lever: the electric motors extend as far as flaps 20.",
    priority: Priority.moderate,
  },
  {
    condition: { failedIds: [LEVER_EXTENDED], allOf: [BOTH_IN_PRIMARY_MODE] },
    sentence:
      "Flaps are selected. Center hydraulics extend the slats first, then the flaps.",
    priority: Priority.crewAction,
  },
];

export const summaryRules: SummaryRule[] = [
  ...bothDrivesRules,
  ...DRIVES.flatMap(defineDriveLossRules),
  ...controlRules,
  ...DRIVES.flatMap(defineMotorRules),
];
