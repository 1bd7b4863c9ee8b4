import { R2 } from "@/systems/electrical/channels";
import {
  APU_BATTERY,
  CAPTAIN_BUS,
  LEFT_APU_GENERATOR,
  RIGHT_APU_GENERATOR,
} from "@/systems/electrical/ids";
import { APU_FIRE_SWITCH } from "@/systems/fire-protection/ids";
import { getSideIds as getFuelIds } from "@/systems/fuel/ids";
import {
  citeManual,
  citePreliminaryManual,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";
import {
  APU_FIRE_DETECTED,
  APU_RUN_DEMAND,
  ENGINE_GENERATOR_IDS,
} from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { LEFT } from "@/systems/shared/sides";
import { requireAll, requireAny, requireFirst } from "@/systems/shared/sources";
import type { Condition } from "@/types/condition";
import {
  APU,
  APU_FUEL_VALVE,
  AUTO_START,
  CONTROLLER,
  DC_FUEL_PUMP,
  FUEL_MODULE,
  GEARBOX,
  HIGH_EGT,
  HIGH_OIL_TEMPERATURE,
  IGNITION,
  INLET_DOOR,
  LOW_OIL_PRESSURE,
  OVERSPEED,
  SELECTOR,
  START_POWER_UNIT,
  START_SYSTEM,
} from "./ids";

const { tank: LEFT_TANK, manifold: LEFT_MANIFOLD } = getFuelIds(LEFT);

const FIRE_SWITCH_PULLED: Condition = { failedIds: [APU_FIRE_SWITCH] };
const SHUTDOWN_COMMANDED: Condition = {
  anyOf: [matchAnyFailed(OVERSPEED, APU_FIRE_SWITCH), APU_FIRE_DETECTED],
};

const EXCEEDANCE = {
  role: "event",
  sourceCitation: TRAINING_MATERIAL,
} as const;

const coreComponents: ComponentDefinition[] = [
  {
    id: APU,
    name: "APU",
    description:
      "The auxiliary power unit (APU) is a small gas turbine in the tail cone that turns two generators. It makes only electricity, no air, and is normally off in cruise.",
    kind: "engine",
    sources: [CONTROLLER, INLET_DOOR, FUEL_MODULE, IGNITION, START_SYSTEM],
    activationCondition: APU_RUN_DEMAND,
    inhibitCondition: SHUTDOWN_COMMANDED,
    takeoverText: "Started, and running as a backup source of electricity",
    statusLabels: {
      standby: "Off",
      backup: "Running",
      unavailable: "Cannot start",
    },
    statusLabelRules: [
      {
        condition: {
          notFailedIds: [APU],
          allOf: [APU_RUN_DEMAND, SHUTDOWN_COMMANDED],
        },
        label: "Shut down",
      },
    ],
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: SELECTOR,
    name: "APU selector",
    description:
      "The overhead knob with which the crew starts the auxiliary power unit (APU), as after losing an engine or a generator. It springs back from START to ON.",
    role: "action",
    statusLabels: { standby: "OFF", failed: "ON" },
    actionLabels: { set: "Start the APU", clear: "Select OFF" },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: AUTO_START,
    name: "APU automatic start",
    description:
      "In flight the auxiliary power unit (APU) starts by itself when three or more engine generators are offline, wherever its selector is. One failed engine takes only two.",
    failable: false,
    activationCondition: {
      atLeast: { minimumCount: 3, ids: ENGINE_GENERATOR_IDS },
    },
    isLatched: true,
    statusLabels: { standby: "Armed", backup: "Triggered" },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: CONTROLLER,
    name: "APU controller",
    description:
      "The computer that starts, governs and protects the auxiliary power unit (APU). Its only supply is the APU battery, so without that battery the APU cannot run.",
    kind: "computer",
    sources: [APU_BATTERY],
    activationCondition: APU_RUN_DEMAND,
    statusLabels: { backup: "Working" },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: INLET_DOOR,
    name: "APU air inlet door",
    description:
      "Lets air into the auxiliary power unit (APU) and must be fully open before a start. The APU battery moves it, and the APU fire switch closes it.",
    sources: [APU_BATTERY],
    activationCondition: APU_RUN_DEMAND,
    inhibitCondition: FIRE_SWITCH_PULLED,
    statusLabels: { standby: "Closed", backup: "Open", failed: "Stuck closed" },
    statusLabelRules: [
      {
        condition: { ...FIRE_SWITCH_PULLED, notFailedIds: [INLET_DOOR] },
        label: "Closed",
      },
    ],
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: GEARBOX,
    name: "APU gearbox",
    description:
      "Couples the auxiliary power unit (APU) to its two generators. During a start the drive runs the other way, from one generator to the turbine.",
    failable: false,
    sources: [APU],
    statusLabels: { backup: "Turning", unavailable: "Stopped" },
    sourceCitation: TRAINING_MATERIAL,
  },
];

const fuelComponents: ComponentDefinition[] = [
  {
    id: DC_FUEL_PUMP,
    name: "APU DC fuel pump",
    description:
      "A direct current (DC) pump in the left main tank, with no switch. It feeds the auxiliary power unit (APU) while the left fuel manifold has no pressure, and stops once pressure returns.",
    kind: "pump",
    sources: [LEFT_TANK, CAPTAIN_BUS],
    activationCondition: { allOf: [APU_RUN_DEMAND], all: [LEFT_MANIFOLD] },
    sourceCitation: citeManual("12.20.2"),
  },
  {
    id: APU_FUEL_VALVE,
    name: "APU fuel valve",
    description:
      "Opens the fuel line from the left wing to the auxiliary power unit (APU) when a start is commanded. The APU fire switch closes it.",
    kind: "valve",
    sources: [requireFirst(LEFT_MANIFOLD, DC_FUEL_PUMP), CAPTAIN_BUS],
    activationCondition: APU_RUN_DEMAND,
    inhibitCondition: FIRE_SWITCH_PULLED,
    statusLabels: {
      standby: "Closed",
      backup: "Open",
      unavailable: "No pressure",
      failed: "Stuck closed",
    },
    statusLabelRules: [
      {
        condition: { ...FIRE_SWITCH_PULLED, notFailedIds: [APU_FUEL_VALVE] },
        label: "Closed",
      },
      {
        condition: { all: [CAPTAIN_BUS], notFailedIds: [APU_FUEL_VALVE] },
        label: "Unpowered",
      },
    ],
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: FUEL_MODULE,
    name: "APU fuel module",
    description:
      "An electric pump and metering unit on the auxiliary power unit (APU). It raises the fuel pressure and sets the flow to the combustor.",
    kind: "pump",
    sources: [APU_FUEL_VALVE, APU_BATTERY],
    activationCondition: APU_RUN_DEMAND,
    statusLabels: { backup: "Working", unavailable: "No fuel" },
    statusLabelRules: [
      {
        condition: { all: [APU_BATTERY], notFailedIds: [FUEL_MODULE] },
        label: "Unpowered",
      },
    ],
    sourceCitation: TRAINING_MATERIAL,
  },
];

const startComponents: ComponentDefinition[] = [
  {
    id: IGNITION,
    name: "APU ignition",
    description:
      "Lights the fuel while the auxiliary power unit (APU) starts. After that the flame keeps itself going.",
    sources: [CONTROLLER],
    activationCondition: APU_RUN_DEMAND,
    statusLabels: { backup: "On for the start" },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: START_POWER_UNIT,
    name: "APU start power unit",
    description:
      "Turns battery power into alternating current, so that the auxiliary power unit (APU) can start with no engine generator left. It works only with the right APU generator.",
    sources: [APU_BATTERY, { notFailed: R2.atru }],
    activationCondition: { allOf: [APU_RUN_DEMAND], all: ENGINE_GENERATOR_IDS },
    statusLabels: { backup: "On for the start", unavailable: "Not available" },
    sourceCitation: citePreliminaryManual("6.20"),
  },
  {
    id: START_SYSTEM,
    name: "APU start motor controller",
    description:
      "Drives one generator of the auxiliary power unit (APU) as its starter motor. On engine generator power either one will do; on the battery, only the right one.",
    kind: "computer",
    failable: false,
    sources: [
      requireAll(
        requireAny(...ENGINE_GENERATOR_IDS),
        requireFirst(
          { notFailed: RIGHT_APU_GENERATOR },
          { notFailed: LEFT_APU_GENERATOR }
        )
      ),
      requireAll(START_POWER_UNIT, { notFailed: RIGHT_APU_GENERATOR }),
    ],
    sourceLogic: "priority",
    activationCondition: APU_RUN_DEMAND,
    statusLabels: { backup: "On for the start", unavailable: "Not available" },
    sourceCitation: citePreliminaryManual("6.20"),
  },
];

const exceedances: ComponentDefinition[] = [
  {
    ...EXCEEDANCE,
    id: OVERSPEED,
    name: "APU overspeed",
    description:
      "The auxiliary power unit (APU) turns too fast. Its controller stops it at once, even in flight.",
    statusLabels: { standby: "Within limits", failed: "Tripped" },
    actionLabels: { set: "Cause an overspeed", clear: "Clear the overspeed" },
  },
  {
    ...EXCEEDANCE,
    id: HIGH_EGT,
    name: "APU high EGT",
    description:
      "The exhaust gas temperature (EGT) of the auxiliary power unit (APU) is over its limit. In flight the APU keeps running and the crew decides whether to stop it.",
    statusLabels: { standby: "Within limits", failed: "Too hot" },
    actionLabels: { set: "Overheat the exhaust", clear: "Clear the overheat" },
  },
  {
    ...EXCEEDANCE,
    id: HIGH_OIL_TEMPERATURE,
    name: "APU high oil temperature",
    description:
      "The oil of the auxiliary power unit (APU) is too hot. That stops an unattended APU on the ground, but in flight it keeps running.",
    statusLabels: { standby: "Within limits", failed: "Too hot" },
    actionLabels: { set: "Overheat the oil", clear: "Clear the overheat" },
  },
  {
    ...EXCEEDANCE,
    id: LOW_OIL_PRESSURE,
    name: "APU low oil pressure",
    description:
      "The auxiliary power unit (APU) has too little oil pressure. That stops an unattended APU on the ground, but in flight it keeps running.",
    statusLabels: { standby: "Within limits", failed: "Too low" },
    actionLabels: {
      set: "Drop the oil pressure",
      clear: "Restore the oil pressure",
    },
  },
];

export const components: ComponentDefinition[] = [
  ...coreComponents,
  ...fuelComponents,
  ...startComponents,
  ...exceedances,
];
