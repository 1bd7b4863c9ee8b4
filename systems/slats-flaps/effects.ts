import { MAIN_AC } from "@/systems/electrical/ids";
import {
  C1_PUMP,
  C2_PUMP,
  LEFT_SYSTEM,
  RIGHT_SYSTEM,
} from "@/systems/hydraulics/ids";
import { ENGINE_IDS } from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyLost,
  matchAnyOperating,
} from "@/systems/shared/groupConditions";
import type { Condition } from "@/types/condition";
import {
  BOTH_IN_ALTERNATE_MODE,
  BOTH_IN_PRIMARY_MODE,
  BOTH_IN_SECONDARY_MODE,
  BOTH_INOPERATIVE,
  BOTH_NEED_ALTERNATE_MODE,
  EXTENSION_SELECTED,
  matchAlternateMode,
  matchAlternateModeNeeded,
  matchDriveInoperative,
  matchPrimaryMode,
  matchPrimaryModeNeeded,
  matchSecondaryMode,
} from "./conditions";
import {
  CRUISE_FLAPS,
  DRIVE_IDS,
  DRIVES,
  type Drive,
  FLAP_DRIVE,
  getOtherDrive,
  LEVER_CONTROL,
  LEVER_EXTENDED,
  POSITION_SENSORS,
  SLAT_DRIVE,
} from "./ids";

const ALTERNATE_MODE_LIMITS = { slat: "the middle position", flap: "flaps 20" };

const driveLossEffects: EffectDefinition[] = [
  {
    trigger: { all: [MAIN_AC], allOf: [BOTH_INOPERATIVE] },
    text: "Slats and flaps do not move in any mode. RAT pressure never reaches their hydraulic motors, and standby power cannot run the electric ones.",
    outcome: "lost",
  },
  {
    trigger: { operatingIds: [MAIN_AC], allOf: [BOTH_INOPERATIVE] },
    text: "Slats and flaps do not move in any mode, not even with ALTN FLAPS.",
    outcome: "lost",
  },
  {
    trigger: { allOf: [BOTH_INOPERATIVE, matchAnyOperating(...ENGINE_IDS)] },
    text: "With a clean wing the approach is much faster and the landing longer. It is flown with manual thrust.",
    outcome: "limited",
  },
  {
    trigger: {
      allOf: [matchDriveInoperative(FLAP_DRIVE)],
      not: BOTH_INOPERATIVE,
    },
    text: "The flaps stay where they are in every mode. The less flap is out, the faster the approach and the longer the landing.",
    outcome: "lost",
  },
  {
    trigger: {
      allOf: [matchDriveInoperative(SLAT_DRIVE)],
      not: BOTH_INOPERATIVE,
    },
    text: "The slats stay where they are in every mode, so the approach is faster and the landing longer.",
    outcome: "lost",
  },
  {
    trigger: {
      all: [FLAP_DRIVE.id],
      operatingIds: [SLAT_DRIVE.id, LEVER_CONTROL],
    },
    text: "The slats have their own drive and still follow the lever. Alternate mode must not be used.",
    outcome: "kept",
  },
  {
    trigger: {
      all: [SLAT_DRIVE.id],
      operatingIds: [FLAP_DRIVE.id, LEVER_CONTROL],
    },
    text: "The flaps have their own drive and still follow the lever, for a flaps 20 landing. Alternate mode must not be used.",
    outcome: "kept",
  },
  {
    trigger: { allOf: [EXTENSION_SELECTED, matchAnyLost(...DRIVE_IDS)] },
    text: "Slats or flaps already out would stay out. Stopped panels show as retracted because this card treats every failure as present before flaps were selected.",
    outcome: "limited",
  },
];

const bothDrivesModeEffects: EffectDefinition[] = [
  {
    trigger: BOTH_NEED_ALTERNATE_MODE,
    text: "The lever moves neither slats nor flaps, and no backup starts by itself. The crew must use ALTN FLAPS, for a flaps 20 landing.",
    outcome: "limited",
  },
  {
    trigger: BOTH_IN_ALTERNATE_MODE,
    text: "Alternate mode ignores the lever and runs both electric motors. In about three minutes it reaches its limit: slats in the middle position and flaps 20.",
    outcome: "limited",
    severity: "mode",
  },
  {
    trigger: BOTH_IN_SECONDARY_MODE,
    text: "Slats and flaps change to secondary mode by themselves. The lever works as usual, but the electric motors need about four minutes from UP to flaps 20.",
    outcome: "limited",
    severity: "mode",
  },
];

function defineModeEffects(drive: Drive): EffectDefinition[] {
  const { surface } = drive;
  const limit = ALTERNATE_MODE_LIMITS[surface];
  return [
    {
      trigger: matchPrimaryModeNeeded(drive),
      text: `Alternate mode cannot move the ${surface}s without their electric motor. Disarming ALTN FLAPS gives them back to the lever and the hydraulic motor.`,
      outcome: "lost",
    },
    {
      trigger: {
        allOf: [matchAlternateModeNeeded(drive)],
        not: BOTH_NEED_ALTERNATE_MODE,
      },
      text: `The lever no longer moves the ${surface}s. Only ALTN FLAPS could, as far as ${limit}.`,
      outcome: "limited",
    },
    {
      trigger: {
        allOf: [matchAlternateMode(drive)],
        not: BOTH_IN_ALTERNATE_MODE,
      },
      text: `Alternate mode ignores the lever and extends the ${surface}s electrically, as far as ${limit}.`,
      outcome: "limited",
      severity: "mode",
    },
    {
      trigger: {
        allOf: [matchSecondaryMode(drive)],
        not: BOTH_IN_SECONDARY_MODE,
      },
      text: `The ${surface}s change to secondary mode by themselves. Their electric motor is slow, so the approach needs more time.`,
      outcome: "limited",
      severity: "mode",
    },
  ];
}

const protectionEffects: EffectDefinition[] = [
  {
    trigger: {
      allOf: [matchSecondaryMode(FLAP_DRIVE)],
      operatingIds: [SLAT_DRIVE.id],
    },
    text: "The landing is made with flaps 20, because the electric motor would retract more flap too slowly in a go-around.",
    outcome: "limited",
  },
  {
    trigger: { anyOf: DRIVES.map(matchAlternateMode) },
    text: "Alternate mode has no asymmetry protection, load relief, autogap or pregap. Nothing stops an extension at cruise speed or altitude.",
    outcome: "lost",
  },
  {
    trigger: matchSecondaryMode(FLAP_DRIVE),
    text: "Flap load relief is lost: the flaps no longer retract by themselves in an overspeed.",
    outcome: "lost",
  },
  {
    trigger: matchSecondaryMode(SLAT_DRIVE),
    text: "Pregap replaces autogap. With the lever out of UP, the slats extend fully below 240 knots instead of waiting for a near stall.",
    outcome: "kept",
    severity: "backup",
  },
];

function defineRedundancyEffects(drive: Drive): EffectDefinition[] {
  const { surface, electricMotor } = drive;
  const landingClause =
    drive === FLAP_DRIVE
      ? ". Slow slats do not limit the landing flap setting"
      : "";
  return [
    {
      trigger: { all: [electricMotor], allOf: [matchPrimaryMode(drive)] },
      text: `The ${surface}s still move in primary mode, but without their electric motor they have no secondary or alternate mode.`,
      outcome: "limited",
    },
    {
      trigger: {
        allOf: [
          matchPrimaryMode(drive),
          matchSecondaryMode(getOtherDrive(drive)),
        ],
      },
      text: `The ${surface}s stay in primary mode and move at their normal rate${landingClause}.`,
      outcome: "kept",
    },
  ];
}

const ancillaryEffects: EffectDefinition[] = [
  {
    trigger: { all: [POSITION_SENSORS], operatingIds: DRIVE_IDS },
    text: "Slats and flaps still move, but nothing reports where they are. The flight controls need that data for their normal mode.",
    outcome: "limited",
    relatedCardIds: ["flight-controls"],
  },
  {
    trigger: { all: [CRUISE_FLAPS], operatingIds: [FLAP_DRIVE.id] },
    text: "Cruise flaps no longer trim the wing’s camber, so drag in cruise is slightly higher.",
    outcome: "lost",
  },
];

const PRIMARY_MODE_WITH_BACKUPS: Condition = {
  allOf: [BOTH_IN_PRIMARY_MODE],
  none: DRIVES.map(({ electricMotor }) => electricMotor),
};

const primaryModeEffects: EffectDefinition[] = [
  {
    trigger: { all: ENGINE_IDS, allOf: [BOTH_IN_PRIMARY_MODE] },
    text: "The APU powers the center hydraulic system, so slats and flaps stay in primary mode.",
    outcome: "kept",
  },
  {
    trigger: {
      allOf: [
        PRIMARY_MODE_WITH_BACKUPS,
        matchAnyLost(...ENGINE_IDS),
        matchAnyOperating(...ENGINE_IDS),
      ],
    },
    text: "Slats and flaps work normally, because the center hydraulic pumps are electric.",
    outcome: "kept",
  },
  {
    trigger: {
      operatingIds: ENGINE_IDS,
      allOf: [
        PRIMARY_MODE_WITH_BACKUPS,
        matchAnyLost(LEFT_SYSTEM, RIGHT_SYSTEM, C1_PUMP, C2_PUMP),
      ],
    },
    text: "Slats and flaps stay in primary mode. They use only the center hydraulic system, and one of its pumps is enough.",
    outcome: "kept",
  },
  {
    trigger: { failedIds: [LEVER_EXTENDED], allOf: [BOTH_IN_PRIMARY_MODE] },
    text: "The slats go out first and come in last. Autogap, flap load relief and asymmetry protection are all ready.",
    outcome: "kept",
  },
];

export const effects: EffectDefinition[] = [
  ...driveLossEffects,
  ...bothDrivesModeEffects,
  ...DRIVES.flatMap(defineModeEffects),
  ...protectionEffects,
  ...DRIVES.flatMap(defineRedundancyEffects),
  ...ancillaryEffects,
  ...primaryModeEffects,
];
