import { MAIN_AC } from "@/systems/electrical/ids";
import {
  getPfcId,
  LEFT_ELEVATOR,
  NORMAL_MODE,
  RIGHT_ELEVATOR,
  RUDDER,
} from "@/systems/flight-controls/ids";
import {
  CAPTAIN_DISPLAYS,
  CCR_IDS,
  DC_BUS_IDS,
  FIRST_OFFICER_DISPLAYS,
  FLIGHT_MANAGEMENT,
  getSideIds,
  ILS_IDS,
  INERTIAL_DATA,
  RADIO_ALTIMETER_IDS,
  VOTED_AIRSPEED,
} from "@/systems/navigation/ids";
import {
  citeManual,
  citePreliminaryManual,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";
import {
  BOTH_ENGINES_LOST,
  HYDRAULIC_SYSTEM_IDS,
  INSTRUMENT_BUS_IDS,
  matchEngineSecured,
} from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import {
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { requireAny, requireAtLeast } from "@/systems/shared/sources";
import {
  APPROACH_MODE,
  AUTOLAND,
  AUTOPILOT,
  AUTOTHROTTLE,
  BACKDRIVE_AXES,
  BASIC_MODES,
  type BackdriveAxis,
  CAPTAIN_FLIGHT_DIRECTOR,
  COMPUTER_IDS,
  CONTROL_NAMES,
  DISENGAGE_BAR,
  FIRST_OFFICER_FLIGHT_DIRECTOR,
  FLCH_MODE,
  getBackdriveId,
  getComputerId,
  getServoId,
  getThrustManagementId,
  LAND_3,
  LNAV_MODE,
  MCP,
  SERVO_IDS,
  THRUST_MANAGEMENT_IDS,
  VNAV_MODE,
} from "./ids";

const AUTOPILOT_CITATION = citeManual("4.20.1");
const AUTOLAND_CITATION = citeManual("4.20.4");
const ANY_COMPUTER = requireAny(...COMPUTER_IDS);
const ANY_CCR = requireAny(...CCR_IDS);
const SOFTWARE_LABELS = { unavailable: "Not running" };
const FUNCTION_LABELS = {
  degraded: "Less redundancy",
  unavailable: "Unavailable",
};

const MODE = {
  failable: false,
  statusLabels: { ...FUNCTION_LABELS, normal: "Available" },
} as const;

const ROUTE_MODE = {
  ...MODE,
  sources: [BASIC_MODES, FLIGHT_MANAGEMENT, INERTIAL_DATA],
  sourceCitation: citeManual("4.10.8"),
} as const;

const FLIGHT_DIRECTOR = {
  description:
    "Steering cues on this pilot’s primary flight display and head-up display. They show what the autopilot would do, so that the pilot can follow them by hand.",
  failable: false,
  statusLabels: FUNCTION_LABELS,
  sourceCitation: AUTOPILOT_CITATION,
} as const;

function defineComputer(position: Position): ComponentDefinition {
  return {
    id: getComputerId(position),
    name: `${position.title} autoflight computer`,
    description: `One of three copies of the software that works out autopilot and flight director commands. It runs in a flight control cabinet with the ${position.id} primary flight computer.`,
    kind: "computer",
    sources: [getPfcId(position)],
    statusLabels: SOFTWARE_LABELS,
    sourceCitation: AUTOPILOT_CITATION,
  };
}

function defineBackdrive(axis: BackdriveAxis): ComponentDefinition {
  return {
    id: getBackdriveId(axis),
    name: `Autopilot ${axis} backdrive`,
    description: `Electric actuators that move the ${CONTROL_NAMES[axis]} to mirror the autopilot, so that the pilots see and feel what it is doing.`,
    sources: [requireAny(...INSTRUMENT_BUS_IDS), AUTOPILOT],
    statusLabels: { unavailable: "Not moving" },
    sourceCitation: citePreliminaryManual("4.20.1"),
  };
}

function defineThrustChannel(side: Side): ComponentDefinition[] {
  const servo = getServoId(side);
  return [
    {
      id: getThrustManagementId(side),
      name: `${side.title} thrust management`,
      description: `Software in the ${side.id} common computing resource that works out where the thrust levers should be. Either copy can drive both levers, and neither needs a flight management computer.`,
      kind: "computer",
      sources: [getSideIds(side).ccr],
      statusLabels: SOFTWARE_LABELS,
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: servo,
      name: `${side.title} autothrottle servo`,
      description: `The electric motor that moves the ${side.id} thrust lever. The crew switches it off when they shut the ${side.id} engine down.`,
      sources: [
        requireAny(...DC_BUS_IDS),
        requireAny(...THRUST_MANAGEMENT_IDS),
      ],
      inhibitCondition: matchEngineSecured(side),
      statusLabels: { ...FUNCTION_LABELS, unavailable: "Not moving" },
      statusLabelRules: [
        {
          condition: {
            allOf: [matchEngineSecured(side)],
            notFailedIds: [servo],
          },
          label: "Switched off",
        },
      ],
      sourceCitation: TRAINING_MATERIAL,
    },
  ];
}

const autopilot: ComponentDefinition[] = [
  {
    id: AUTOPILOT,
    name: "Autopilot",
    description:
      "Flies the airplane by sending commands to the primary flight computers; it has no servos of its own. It works only in normal flight control mode, and needs an elevator that moves.",
    sources: [ANY_COMPUTER, MCP, NORMAL_MODE],
    inhibitCondition: {
      anyOf: [
        { failedIds: [DISENGAGE_BAR] },
        { all: [LEFT_ELEVATOR, RIGHT_ELEVATOR] },
      ],
    },
    statusLabels: {
      ...FUNCTION_LABELS,
      normal: "Engaged",
      unavailable: "Disconnected",
    },
    sourceCitation: AUTOPILOT_CITATION,
  },
  {
    id: MCP,
    name: "Mode control panel",
    description:
      "The mode control panel (MCP) on the glareshield is where the pilots engage the autopilot and autothrottle, choose their modes, and set speed, heading and altitude.",
    sources: INSTRUMENT_BUS_IDS,
    sourceLogic: "any",
    sourceCitation: AUTOPILOT_CITATION,
  },
  {
    id: DISENGAGE_BAR,
    name: "Autopilot disengage bar",
    description:
      "A bar on the mode control panel. While it is down, every autopilot drops out and none can be engaged.",
    role: "action",
    statusLabels: { standby: "Up", failed: "Pulled down" },
    actionLabels: { set: "Pull the bar down", clear: "Push the bar up" },
    sourceCitation: TRAINING_MATERIAL,
  },
  ...POSITIONS.map(defineComputer),
  {
    ...FLIGHT_DIRECTOR,
    id: CAPTAIN_FLIGHT_DIRECTOR,
    name: "Captain’s flight director",
    sources: [ANY_COMPUTER, VOTED_AIRSPEED, CAPTAIN_DISPLAYS],
  },
  {
    ...FLIGHT_DIRECTOR,
    id: FIRST_OFFICER_FLIGHT_DIRECTOR,
    name: "First officer’s flight director",
    sources: [ANY_COMPUTER, VOTED_AIRSPEED, FIRST_OFFICER_DISPLAYS],
  },
  ...BACKDRIVE_AXES.map(defineBackdrive),
];

const modes: ComponentDefinition[] = [
  {
    ...MODE,
    id: BASIC_MODES,
    name: "Basic autoflight modes",
    description:
      "Hold a heading (HDG), track (TRK), vertical speed (V/S), flight path angle (FPA) or altitude (ALT). They need neither flight management nor a common computing resource. Without inertial data, TRK and FPA are lost.",
    sources: [ANY_COMPUTER, MCP, VOTED_AIRSPEED],
    degradationCondition: { all: [INERTIAL_DATA] },
    statusLabelRules: [
      {
        condition: { all: [INERTIAL_DATA], operatingIds: [BASIC_MODES] },
        label: "No TRK or FPA",
      },
    ],
    sourceCitation: citePreliminaryManual("11.20.4"),
  },
  {
    ...MODE,
    id: FLCH_MODE,
    name: "FLCH mode",
    description:
      "Flight level change (FLCH) climbs or descends to the selected altitude at the selected speed. It needs one common computing resource.",
    sources: [BASIC_MODES, ANY_CCR],
    isNeverDegraded: true,
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    ...ROUTE_MODE,
    id: LNAV_MODE,
    name: "LNAV mode",
    description:
      "Lateral navigation (LNAV) steers along the route held in the flight management computer.",
  },
  {
    ...ROUTE_MODE,
    id: VNAV_MODE,
    name: "VNAV mode",
    description:
      "Vertical navigation (VNAV) flies the altitudes and speeds planned by the flight management computer.",
  },
  {
    ...MODE,
    id: APPROACH_MODE,
    name: "Approach mode",
    description:
      "Follows the localizer (LOC), which marks the runway centerline, and the glideslope (G/S), which marks the descent path. One approach receiver is enough.",
    sources: [BASIC_MODES, INERTIAL_DATA, requireAny(...ILS_IDS), ANY_CCR],
    sourceCitation: citePreliminaryManual("11.20.4"),
  },
];

const autothrottle: ComponentDefinition[] = [
  {
    id: AUTOTHROTTLE,
    name: "Autothrottle",
    description:
      "Moves the thrust levers to hold a speed or a thrust setting, with or without the autopilot. It can work one lever alone, and disconnects when both engines stop.",
    failable: false,
    sources: [requireAny(...SERVO_IDS), MCP, VOTED_AIRSPEED],
    inhibitCondition: BOTH_ENGINES_LOST,
    statusLabels: {
      normal: "Engaged",
      degraded: "One lever only",
      unavailable: "Disconnected",
    },
    sourceCitation: TRAINING_MATERIAL,
  },
  ...SIDES.flatMap(defineThrustChannel),
];

const autoland: ComponentDefinition[] = [
  {
    id: AUTOLAND,
    name: "Autoland",
    description:
      "The autopilot flares, touches down and tracks the runway centerline. The lower of its two levels, LAND 2, is fail passive: one more fault may end the automatic landing, but causes no large deviation.",
    failable: false,
    sources: [
      AUTOPILOT,
      requireAtLeast(2, ...COMPUTER_IDS),
      APPROACH_MODE,
      requireAny(...RADIO_ALTIMETER_IDS),
      requireAtLeast(2, ...HYDRAULIC_SYSTEM_IDS),
      MAIN_AC,
      RUDDER,
    ],
    inhibitCondition: BOTH_ENGINES_LOST,
    degradationCondition: { all: [LAND_3] },
    statusLabels: {
      normal: "Available",
      degraded: "LAND 2 expected",
      unavailable: "Unavailable",
    },
    sourceCitation: AUTOLAND_CITATION,
  },
  {
    id: LAND_3,
    name: "LAND 3",
    description:
      "The higher autoland level, called fail operational: the airplane still lands itself after one more fault. The status appears only below 1,500 ft, so in cruise this is what to expect on approach.",
    failable: false,
    sources: [
      AUTOLAND,
      ...COMPUTER_IDS,
      ...ILS_IDS,
      ...RADIO_ALTIMETER_IDS,
      ...HYDRAULIC_SYSTEM_IDS,
      AUTOTHROTTLE,
    ],
    statusLabels: {
      normal: "Expected on approach",
      unavailable: "Unavailable",
    },
    sourceCitation: AUTOLAND_CITATION,
  },
];

export const components: ComponentDefinition[] = [
  ...autopilot,
  ...modes,
  ...autothrottle,
  ...autoland,
];
