import {
  CAPTAIN_BUS,
  FIRST_OFFICER_BUS,
  HOT_BATTERY_BUS,
} from "@/systems/electrical/ids";
import { INERTIAL_DATA, VOTED_AIRSPEED } from "@/systems/navigation/ids";
import {
  citeManual,
  citePreliminaryManual,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import {
  LEFT,
  POSITIONS,
  type Position,
  RIGHT,
  type Side,
} from "@/systems/shared/sides";
import { requireAny } from "@/systems/shared/sources";
import { POSITION_SENSORS } from "@/systems/slats-flaps/ids";
import type { Condition } from "@/types/condition";
import {
  ACE_IDS,
  BACKUP_WIRING,
  CABINET_KEYS,
  CABINET_LABELS,
  type CabinetKey,
  DIRECT_MODE,
  getAceId,
  getBatteryId,
  getCabinetId,
  getPfcId,
  NORMAL_MODE,
  PFC_DISCONNECT,
  PFC_IDS,
  SECONDARY_MODE,
} from "./ids";
import { surfaceComponents } from "./surfaceComponents";

const ANY_PFC = requireAny(...PFC_IDS);
const ANY_ACE = requireAny(...ACE_IDS);
const PFCS_DISCONNECTED: Condition = { failedIds: [PFC_DISCONNECT] };

const CABINET = {
  kind: "computer",
  sourceLogic: "priority",
  statusLabels: { degraded: "On backup power" },
  sourceCitation: TRAINING_MATERIAL,
} as const;

const MODE = {
  failable: false,
  isNeverDegraded: true,
  statusLabels: {
    normal: "In force",
    backup: "In force",
    unavailable: "Unavailable",
  },
} as const;

function defineSideCabinet(side: Side): ComponentDefinition[] {
  const { id, letter, title } = side;
  const cabinet = getCabinetId(id);
  const battery = getBatteryId(side);
  const primarySourceIds = [`electrical.pmg.${id}`, `electrical.dc-bus.${id}`];
  return [
    {
      ...CABINET,
      id: cabinet,
      name: `Flight control cabinet ${letter}`,
      description: `Houses and powers the ${id} primary flight computer and actuator control electronics. Its own permanent magnet generator on the ${id} engine feeds it first, then the ${id} DC bus, then a backup battery.`,
      sources: [...primarySourceIds, battery],
      statusLabelRules: [
        {
          condition: { operatingIds: [cabinet, battery] },
          label: "On its battery",
        },
      ],
    },
    {
      id: battery,
      name: `${title} flight control battery`,
      description: `The last source of power for flight control cabinet ${letter}. It bridges a gap in the other two sources and lasts only a short time.`,
      activationCondition: { all: primarySourceIds, notFailedIds: [cabinet] },
      takeoverText: `Powering cabinet ${letter} for a short time`,
      statusLabels: { backup: "Discharging" },
      sourceCitation: TRAINING_MATERIAL,
    },
  ];
}

const centerCabinets: ComponentDefinition[] = [
  {
    ...CABINET,
    id: getCabinetId("c1"),
    name: "Flight control cabinet C1",
    description:
      "Houses the center primary flight computer and actuator control electronics C1, and also powers the standby display and the left navigation receiver. Its own permanent magnet generator on the left engine feeds it first, then the captain’s instrument bus, then the hot battery bus.",
    sources: ["electrical.pmg.center", CAPTAIN_BUS, HOT_BATTERY_BUS],
  },
  {
    ...CABINET,
    id: getCabinetId("c2"),
    name: "Flight control cabinet C2",
    description:
      "Houses actuator control electronics C2, and also powers the right navigation receiver. It has no flight computer and no generator of its own: the first officer’s instrument bus feeds it, then the hot battery bus.",
    sources: [FIRST_OFFICER_BUS, HOT_BATTERY_BUS],
  },
];

function definePfc(position: Position): ComponentDefinition {
  return {
    id: getPfcId(position),
    name: `${position.title} PFC`,
    description:
      "One of three primary flight computers (PFCs), which turn pilot and autopilot inputs into commands for the control surfaces. Any one of them is enough.",
    kind: "computer",
    sources: [getCabinetId(position.id === "center" ? "c1" : position.id)],
    sourceCitation: citePreliminaryManual("9.20.5"),
  };
}

function defineAce(cabinetKey: CabinetKey): ComponentDefinition {
  return {
    id: getAceId(cabinetKey),
    name: `ACE ${CABINET_LABELS[cabinetKey]}`,
    description:
      "One of four actuator control electronics units (ACEs). It reads the pilots’ controls, passes them to the primary flight computers, and drives its own share of the actuators with the commands that come back.",
    kind: "computer",
    sources: [getCabinetId(cabinetKey)],
    sourceCitation: citePreliminaryManual("9.20.1"),
  };
}

/** Exactly one of these four operates in every state. */
const modes: ComponentDefinition[] = [
  {
    ...MODE,
    id: NORMAL_MODE,
    name: "Normal flight control mode",
    description:
      "The full control laws, with stall, overspeed and bank angle protection, and the only mode with an autopilot. It needs a primary flight computer, airspeed, inertial data and the position of the slats and flaps.",
    sources: [
      ANY_PFC,
      ANY_ACE,
      VOTED_AIRSPEED,
      INERTIAL_DATA,
      POSITION_SENSORS,
    ],
    inhibitCondition: PFCS_DISCONNECTED,
    sourceCitation: citeManual("9.20.7"),
  },
  {
    ...MODE,
    id: SECONDARY_MODE,
    name: "Secondary flight control mode",
    description:
      "Simpler control laws that the primary flight computers fall back on when they lack the data for normal mode. There is no autopilot and no envelope protection. The crew cannot select it.",
    sources: [ANY_PFC, ANY_ACE],
    inhibitCondition: PFCS_DISCONNECTED,
    activationCondition: { all: [NORMAL_MODE] },
    takeoverText: "Took over when normal mode lost its data",
    sourceCitation: citeManual("9.20.7"),
  },
  {
    ...MODE,
    id: DIRECT_MODE,
    name: "Direct flight control mode",
    description:
      "With the primary flight computers lost or disconnected, the actuator control electronics drive the surfaces straight from the pilots’ controls. As in secondary mode, there is no autopilot and no envelope protection.",
    sources: [ANY_ACE],
    activationCondition: { all: [NORMAL_MODE, SECONDARY_MODE] },
    takeoverText: "Took over from the primary flight computers",
    sourceCitation: citeManual("9.20.8"),
  },
  {
    id: BACKUP_WIRING,
    name: "Flight control backup wiring",
    description:
      "Wires that bypass all the flight control electronics: from the control wheel to spoilers 4 and 11, and from the alternate trim switches to the stabilizer. They carry signals only, so those surfaces still need electrical power.",
    failable: false,
    activationCondition: { all: ACE_IDS },
    takeoverText: "Took over with all four ACEs lost",
    statusLabels: { backup: "In use" },
    sourceCitation: citeManual("9.20.2"),
  },
];

export const components: ComponentDefinition[] = [
  ...modes,
  ...POSITIONS.map(definePfc),
  {
    id: PFC_DISCONNECT,
    name: "PFC disconnect switch",
    description:
      "The PRIMARY FLIGHT COMPUTERS switch. At DISC it takes all three computers (PFCs) out of the loop, which selects direct mode.",
    role: "action",
    statusLabels: { standby: "At AUTO", failed: "At DISC" },
    actionLabels: { set: "Select DISC", clear: "Select AUTO" },
    sourceCitation: citeManual("9.20.8"),
  },
  ...CABINET_KEYS.map(defineAce),
  ...defineSideCabinet(LEFT),
  ...centerCabinets,
  ...defineSideCabinet(RIGHT),
  ...surfaceComponents,
];
