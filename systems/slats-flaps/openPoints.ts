import { MAIN_AC } from "@/systems/electrical/ids";
import { NORMAL_MODE } from "@/systems/flight-controls/ids";
import { CENTER_SYSTEM } from "@/systems/hydraulics/ids";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import {
  matchPrimaryFailureDetected,
  matchPrimaryMode,
  matchSecondaryMode,
} from "./conditions";
import {
  AUTOGAP,
  CRUISE_FLAPS,
  DRIVE_IDS,
  DRIVES,
  type Drive,
  FLAP_DRIVE,
  FLAP_LOAD_RELIEF,
  LEVER_EXTENDED,
  POSITION_SENSORS,
  SLAT_DRIVE,
} from "./ids";

function defineDriveOpenPoints(drive: Drive): OpenPointDefinition[] {
  const { id, surface, electricMotor, electricMotorBus, electricMotorBusName } =
    drive;
  const alertPrefix = `${surface.toUpperCase()}S`;
  return [
    {
      kind: "not-confirmed",
      componentId: electricMotor,
      condition: { all: [electricMotorBus], operatingIds: [MAIN_AC] },
      note: `Which main bus powers the ${surface} electric motor. This card assumes ${electricMotorBusName}.`,
    },
    {
      kind: "not-confirmed",
      componentId: id,
      condition: {
        allOf: [matchPrimaryFailureDetected(drive)],
        anyOf: [{ failedIds: [id] }, { all: [electricMotor] }],
      },
      note: `Whether ${alertPrefix} DRIVE replaces ${alertPrefix} PRIMARY FAIL. This card assumes that it does.`,
    },
  ];
}

export const openPoints: OpenPointDefinition[] = [
  {
    kind: "not-specified",
    componentId: AUTOGAP,
    condition: { failedIds: [LEVER_EXTENDED], operatingIds: [AUTOGAP] },
    note: "The angle of attack at which autogap extends the slats.",
  },
  {
    kind: "not-specified",
    componentId: POSITION_SENSORS,
    condition: { failedIds: [POSITION_SENSORS] },
    note: "What happens when only part of the position data is lost. This card shows a total loss.",
  },
  ...DRIVES.flatMap(defineDriveOpenPoints),
  {
    kind: "not-confirmed",
    componentId: FLAP_DRIVE.id,
    condition: { all: [MAIN_AC], notFailedIds: [LEVER_EXTENDED] },
    note: "Whether the loss of main power brings slat or flap messages. This card adds none until flaps are selected.",
  },
  {
    kind: "not-confirmed",
    componentId: FLAP_DRIVE.id,
    condition: { all: [NORMAL_MODE], operatingIds: DRIVE_IDS },
    note: "Which mode the slats and flaps use without position data, or with the flight controls out of normal mode. This card drops only cruise flaps.",
  },
  {
    kind: "not-confirmed",
    componentId: AUTOGAP,
    condition: {
      allOf: [matchPrimaryMode(SLAT_DRIVE), matchSecondaryMode(FLAP_DRIVE)],
    },
    note: "Whether autogap still works with only the flaps in secondary mode. This card keeps it.",
  },
  {
    kind: "not-confirmed",
    componentId: FLAP_LOAD_RELIEF,
    condition: {
      allOf: [matchPrimaryMode(FLAP_DRIVE), matchSecondaryMode(SLAT_DRIVE)],
    },
    note: "Whether flap load relief still works with only the slats in secondary mode. This card keeps it.",
  },
  {
    kind: "not-confirmed",
    componentId: CRUISE_FLAPS,
    condition: { all: [CENTER_SYSTEM], operatingIds: [CRUISE_FLAPS] },
    note: "Whether cruise flaps work without center hydraulics. This card keeps them and shows no CRUISE FLAPS SYS.",
  },
];
