import { NORMAL_MODE } from "@/systems/flight-controls/ids";
import { CENTER_SYSTEM, NOSE_GEAR_VALVE } from "@/systems/hydraulics/ids";
import {
  citeManual,
  citePreliminaryManual,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { SIDES, type Side } from "@/systems/shared/sides";
import { requireFirst } from "@/systems/shared/sources";
import { matchAlternateModeNeeded } from "./conditions";
import {
  ALTERNATE_CONTROL,
  ALTERNATE_SWITCH,
  ASYMMETRY_PROTECTION,
  AUTOGAP,
  CRUISE_FLAPS,
  DRIVES,
  type Drive,
  ELECTRIC_MOTOR_ACE_IDS,
  ELECTRONICS,
  FLAP_DRIVE,
  FLAP_LOAD_RELIEF,
  getSideIds,
  HYDRAULIC_MOTOR_ACE_IDS,
  LEVER,
  LEVER_CONTROL,
  LEVER_EXTENDED,
  POSITION_SENSORS,
  PREGAP,
  SLAT_DRIVE,
} from "./ids";

const LEVER_CITATION = citePreliminaryManual("9.20.18");
const MODE_CITATION = citePreliminaryManual("9.20.19");

const PANEL = {
  kind: "surface",
  failable: false,
  statusLabels: { unavailable: "Not moving" },
  sourceCitation: citePreliminaryManual("9.20.17"),
} as const;

const PROTECTION = {
  failable: false,
  statusLabels: {
    normal: "Ready",
    backup: "Active",
    unavailable: "Not available",
  },
  sourceCitation: citeManual("9.20.21"),
} as const;

function defineDrive(drive: Drive): ComponentDefinition[] {
  const { id, surface, title, hydraulicMotor, electricMotor } = drive;
  return [
    {
      id,
      name: `${title} drive`,
      description: `The gearbox and shafts that move the ${surface}s of both wings together, turned by a hydraulic or an electric motor. After a jam or an asymmetry shutdown, no mode can move it.`,
      sources: [hydraulicMotor, electricMotor],
      sourceLogic: "priority",
      statusLabels: {
        degraded: "On electric motor",
        unavailable: "Not moving",
        failed: "Jammed",
      },
      statusLabelRules: [
        {
          condition: matchAlternateModeNeeded(drive),
          label: "Needs ALTN FLAPS",
        },
      ],
      actionLabels: { set: "Jam this drive", clear: "Free this drive" },
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: hydraulicMotor,
      name: `${title} hydraulic motor`,
      description: `Turns the ${surface} drive in primary mode, on center hydraulic pressure. Pressure from the ram air turbine never reaches it.`,
      sources: [CENTER_SYSTEM, LEVER_CONTROL, { notFailed: NOSE_GEAR_VALVE }],
      inhibitCondition: { all: HYDRAULIC_MOTOR_ACE_IDS },
      statusLabels: { unavailable: "No pressure" },
      statusLabelRules: [
        {
          condition: {
            all: [hydraulicMotor],
            operatingIds: [CENTER_SYSTEM],
            notFailedIds: [hydraulicMotor, NOSE_GEAR_VALVE],
          },
          label: "No commands",
        },
      ],
      sourceCitation: citeManual("13.20.2"),
    },
    {
      id: electricMotor,
      name: `${title} electric motor`,
      description: `The slow backup motor of the ${surface} drive. It engages by itself in secondary mode, or at the crew’s command in alternate mode. Neither the ram air turbine nor the battery can run it.`,
      sources: [
        drive.electricMotorBus,
        drive.electricMotorAce,
        requireFirst(LEVER_CONTROL, ALTERNATE_CONTROL),
      ],
      activationCondition: { all: [hydraulicMotor] },
      takeoverText: "Stands in for the hydraulic motor, at a much slower rate",
      statusLabels: { backup: "Engaged as backup" },
      statusLabelRules: [
        {
          condition: {
            all: [electricMotor],
            operatingIds: [drive.electricMotorBus],
            notFailedIds: [electricMotor],
          },
          label: "No commands",
        },
      ],
      sourceCitation: TRAINING_MATERIAL,
    },
  ];
}

function definePanels(side: Side): ComponentDefinition[] {
  const { inboardSlat, outboardSlats, kruegerFlap, inboardFlap, outboardFlap } =
    getSideIds(side);
  return [
    {
      ...PANEL,
      id: inboardSlat,
      name: `${side.title} inboard slat`,
      description: `The leading edge panel between the fuselage and the ${side.id} engine. It delays the stall, and has three positions: up, middle and fully extended.`,
      sources: [SLAT_DRIVE.id],
    },
    {
      ...PANEL,
      id: outboardSlats,
      name: `${side.title} outboard slats`,
      description: `Five leading edge panels outboard of the ${side.id} engine that delay the stall. Slats extend before the flaps and retract after them.`,
      sources: [SLAT_DRIVE.id],
    },
    {
      ...PANEL,
      id: kruegerFlap,
      name: `${side.title} Krueger flap`,
      description: `A two-position panel that closes the gap between the inboard slat and the ${side.id} engine. Despite its name, it moves with the slats.`,
      sources: [SLAT_DRIVE.id],
    },
    {
      ...PANEL,
      id: inboardFlap,
      name: `${side.title} inboard flap`,
      description: `The trailing edge panel between the fuselage and the ${side.id} flaperon. It adds lift and drag for takeoff and landing.`,
      sources: [FLAP_DRIVE.id],
    },
    {
      ...PANEL,
      id: outboardFlap,
      name: `${side.title} outboard flap`,
      description: `The trailing edge panel between the ${side.id} flaperon and aileron. It adds lift and drag for takeoff and landing.`,
      sources: [FLAP_DRIVE.id],
    },
  ];
}

const controls: ComponentDefinition[] = [
  {
    id: LEVER,
    name: "Flap lever",
    description:
      "Selects the slat and flap position in primary and secondary mode. If it fails, nothing moves and no alert appears.",
    sourceCitation: LEVER_CITATION,
  },
  {
    id: LEVER_EXTENDED,
    name: "Flap selection",
    description:
      "The crew moves the flap lever out of UP for the approach. Only then does the airplane find out that a drive has lost its supply.",
    role: "action",
    statusLabels: { standby: "UP", failed: "Out of UP" },
    actionLabels: {
      set: "Select flaps for approach",
      clear: "Select flaps up",
    },
    sourceCitation: LEVER_CITATION,
  },
  {
    id: ELECTRONICS,
    name: "Flap and slat electronics",
    description:
      "Move the slats and flaps in the right order and watch both drives for faults. They work through any of the four actuator control electronics (ACE) units of the flight controls.",
    kind: "computer",
    sources: [...HYDRAULIC_MOTOR_ACE_IDS, ...ELECTRIC_MOTOR_ACE_IDS],
    sourceLogic: "any",
    statusLabels: {
      degraded: "Fewer channels",
      unavailable: "No channel left",
    },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: LEVER_CONTROL,
    name: "Flap lever control",
    description:
      "The monitored path from the flap lever to the motors, used in primary and secondary mode. Arming alternate mode switches it off.",
    failable: false,
    sources: [LEVER, ELECTRONICS],
    inhibitCondition: { failedIds: [ALTERNATE_SWITCH] },
    statusLabels: { unavailable: "No commands" },
    statusLabelRules: [
      { condition: { failedIds: [ALTERNATE_SWITCH] }, label: "Overridden" },
    ],
    sourceCitation: MODE_CITATION,
  },
  {
    id: ALTERNATE_SWITCH,
    name: "Alternate flaps switch",
    description:
      "The crew arms ALTN FLAPS (alternate flaps) and turns its selector to EXT (extend). This overrides the flap lever. Alternate mode never starts by itself.",
    role: "action",
    statusLabels: { standby: "Off", failed: "Armed, set to extend" },
    actionLabels: { set: "Extend with ALTN FLAPS", clear: "Disarm ALTN FLAPS" },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: ALTERNATE_CONTROL,
    name: "Alternate flap control",
    description:
      "Runs both electric motors directly, bypassing the lever and the electronics. It stops at the middle slat position and flaps 20, and has no asymmetry protection or load relief.",
    failable: false,
    sources: ELECTRIC_MOTOR_ACE_IDS,
    sourceLogic: "any",
    activationCondition: { failedIds: [ALTERNATE_SWITCH] },
    statusLabels: { backup: "In control", unavailable: "Not available" },
    sourceCitation: MODE_CITATION,
  },
  {
    id: POSITION_SENSORS,
    name: "Flap and slat position sensors",
    description:
      "Report where the slats and flaps are. With all position data lost, the flight controls drop to their secondary mode.",
    sourceCitation: citeManual("9.20.7"),
  },
];

const automaticFunctions: ComponentDefinition[] = [
  {
    ...PROTECTION,
    id: AUTOGAP,
    name: "Slat autogap",
    description:
      "Near the stall, runs the slats from the middle position to fully extended. It works only in primary mode, on the hydraulic motor.",
    sources: [SLAT_DRIVE.hydraulicMotor, SLAT_DRIVE.id],
  },
  {
    ...PROTECTION,
    id: PREGAP,
    name: "Slat pregap",
    description:
      "Replaces autogap in secondary mode. With the lever out of UP, it extends the slats fully ahead of need at low speed, and brings them back to the middle position at high speed to ease the load.",
    sources: [SLAT_DRIVE.electricMotor, SLAT_DRIVE.id, LEVER_CONTROL],
    activationCondition: { failedIds: [LEVER_EXTENDED] },
    statusLabelRules: [
      {
        condition: { operatingIds: [AUTOGAP], none: [PREGAP] },
        label: "Not needed",
      },
    ],
  },
  {
    ...PROTECTION,
    id: FLAP_LOAD_RELIEF,
    name: "Flap load relief",
    description:
      "Retracts the flaps, no further than flaps 5, when the airplane is too fast for them. The lever does not move. It works only in primary mode.",
    sources: [FLAP_DRIVE.hydraulicMotor, FLAP_DRIVE.id],
  },
  {
    ...PROTECTION,
    id: ASYMMETRY_PROTECTION,
    name: "Flap and slat asymmetry protection",
    description:
      "Stops a drive if the two wings’ panels move unevenly or without a command. Alternate mode does not have it.",
    sources: [LEVER_CONTROL],
    sourceCitation: MODE_CITATION,
  },
  {
    id: CRUISE_FLAPS,
    name: "Cruise flaps",
    description:
      "Moves the trailing edge slightly in cruise to cut drag, with no crew input. It needs the flap electric motor and the flight controls in normal mode.",
    sources: [
      NORMAL_MODE,
      FLAP_DRIVE.id,
      FLAP_DRIVE.electricMotorBus,
      FLAP_DRIVE.electricMotorAce,
      { notFailed: FLAP_DRIVE.electricMotor },
    ],
    statusLabels: { unavailable: "Not available" },
    sourceCitation: TRAINING_MATERIAL,
  },
];

export const components: ComponentDefinition[] = [
  ...controls,
  ...DRIVES.flatMap(defineDrive),
  ...SIDES.flatMap(definePanels),
  ...automaticFunctions,
];
