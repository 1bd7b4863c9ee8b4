import { L1, R1 } from "@/systems/electrical/channels";
import { RAT } from "@/systems/electrical/ids";
import { citeManual, TRAINING_MATERIAL } from "@/systems/shared/citations";
import { matchFireSwitchPulled } from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import {
  CENTER,
  getOppositeSide,
  LEFT,
  type Position,
  RIGHT,
  type Side,
} from "@/systems/shared/sides";
import {
  ALTERNATE_EXTEND_VALVE,
  C1_PUMP,
  C2_PUMP,
  CENTER_FLIGHT_CONTROLS,
  CENTER_RESERVOIR,
  CENTER_SYSTEM,
  getSideIds,
  NOSE_GEAR_VALVE,
  RAT_PUMP,
  RESERVE_STEERING_VALVE,
} from "./ids";

const MANUAL = citeManual("13.20.2");
const SYSTEM_LABELS = { unavailable: "No pressure" };
const PUMP_LABELS = { unavailable: "Not pumping" };

const ISOLATION_VALVE = {
  kind: "valve",
  activationCondition: { failedIds: [CENTER_RESERVOIR] },
  statusLabels: { standby: "Open", backup: "Closed", failed: "Stuck shut" },
  sourceCitation: MANUAL,
} as const;

function defineReservoir({ id, title }: Position): ComponentDefinition {
  return {
    id: `hydraulic.reservoir.${id}`,
    name: `${title} reservoir`,
    description: `Holds the fluid for every pump of the ${id} hydraulic system. The three systems share no fluid, so a leak empties only one of them.`,
    statusLabels: { failed: "Leaking" },
    actionLabels: { set: "Start a leak", clear: "Stop the leak" },
    sourceCitation: TRAINING_MATERIAL,
  };
}

function defineSideSystem(side: Side): ComponentDefinition[] {
  const { engine, reservoir, shutoffValve, enginePump, demandPump, system } =
    getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      id: system,
      name: `${side.title} hydraulic system`,
      description: `One of three independent 5,000 psi systems. It moves its share of the flight controls and the ${side.id} thrust reverser.`,
      failable: false,
      sources: [enginePump, demandPump],
      sourceLogic: "priority",
      degradationCondition: matchAnyLost(enginePump, demandPump),
      statusLabels: SYSTEM_LABELS,
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: enginePump,
      name: `${side.title} engine pump`,
      description: `The main source of ${side.id} system pressure, turned by the ${side.id} engine’s gearbox. It unloads below idle, so a windmilling engine gives no pressure.`,
      kind: "pump",
      sources: [engine, shutoffValve, reservoir],
      statusLabels: PUMP_LABELS,
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: demandPump,
      name: `${side.title} demand pump`,
      description: `An electric pump that helps at peak demand and holds the ${side.id} system when the engine pump stops. Its power comes from the ${oppositeSide.id} side of the airplane.`,
      kind: "pump",
      sources: [reservoir, `electrical.atru.${oppositeSide.prefix}2`],
      activationCondition: { all: [enginePump] },
      takeoverText: "Started on low pressure",
      statusLabels: PUMP_LABELS,
      sourceCitation: MANUAL,
    },
    {
      id: shutoffValve,
      name: `${side.title} hydraulic shutoff valve`,
      description: `Closes when the ${side.id} fire switch is pulled, so no fluid reaches a burning engine. The demand pump has its own suction line and is not affected.`,
      kind: "valve",
      failable: false,
      inhibitCondition: matchFireSwitchPulled(side),
      statusLabels: { normal: "Open", unavailable: "Closed" },
      sourceCitation: TRAINING_MATERIAL,
    },
    defineReservoir(side),
  ];
}

const centerSystem: ComponentDefinition[] = [
  {
    id: CENTER_SYSTEM,
    name: "Center hydraulic system",
    description:
      "The busiest of the three systems: flight controls, slats, flaps, landing gear and nose wheel steering. Two electric pumps pressurize it. The RAT never does.",
    failable: false,
    sources: [C1_PUMP, C2_PUMP],
    sourceLogic: "priority",
    degradationCondition: matchAnyLost(C1_PUMP, C2_PUMP),
    statusLabels: SYSTEM_LABELS,
    sourceCitation: MANUAL,
  },
  {
    id: C1_PUMP,
    name: "Center pump C1",
    description:
      "One of the center system’s two electric pumps. They take turns to lead, C1 on odd dates, as here. After a center leak, C1 can still serve the steering on reserve fluid.",
    kind: "pump",
    sources: [CENTER_RESERVOIR, L1.atru],
    statusLabels: PUMP_LABELS,
    sourceCitation: MANUAL,
  },
  {
    id: C2_PUMP,
    name: "Center pump C2",
    description:
      "The center system’s second electric pump. It joins C1 for takeoff, for landing and while the flaps move, and takes over when pressure falls.",
    kind: "pump",
    sources: [CENTER_RESERVOIR, R1.atru],
    activationCondition: { all: [C1_PUMP] },
    takeoverText: "Started on low pressure",
    statusLabels: PUMP_LABELS,
    sourceCitation: MANUAL,
  },
  {
    id: RAT_PUMP,
    name: "RAT pump",
    description:
      "The hydraulic pump on the ram air turbine. It draws center fluid and feeds only the center flight controls: not the flaps, gear or steering.",
    kind: "pump",
    sources: [RAT, CENTER_RESERVOIR],
    statusLabels: PUMP_LABELS,
    sourceCitation: MANUAL,
  },
  {
    id: CENTER_FLIGHT_CONTROLS,
    name: "Center flight control supply",
    description:
      "The branch that feeds every center-powered control surface. A check valve keeps RAT pressure in here, away from the heavy users of the center system.",
    failable: false,
    sources: [CENTER_SYSTEM, RAT_PUMP],
    sourceLogic: "priority",
    degradationCondition: matchAnyLost(C1_PUMP, C2_PUMP, RAT_PUMP),
    statusLabels: SYSTEM_LABELS,
    sourceCitation: MANUAL,
  },
  {
    ...ISOLATION_VALVE,
    id: NOSE_GEAR_VALVE,
    name: "Nose gear isolation valve",
    description:
      "Closes by itself in a center leak, to cut off the nose gear and steering lines. Stuck shut, it also starves the slat and flap motors.",
  },
  {
    ...ISOLATION_VALVE,
    id: RESERVE_STEERING_VALVE,
    name: "Reserve steering isolation valve",
    description:
      "The last valve to close in a center leak, at a quarter of normal quantity. It parts C1 from C2 to save the remaining fluid for steering.",
    failable: false,
  },
  {
    ...ISOLATION_VALVE,
    id: ALTERNATE_EXTEND_VALVE,
    name: "Alternate extend isolation valve",
    description:
      "The first valve to close in a center leak, at half of normal quantity. It traps enough fluid for the alternate gear pump to release the landing gear.",
    failable: false,
    takeoverText: "Closed to keep fluid for alternate gear extension",
  },
  defineReservoir(CENTER),
];

export const components: ComponentDefinition[] = [
  ...defineSideSystem(LEFT),
  ...centerSystem,
  ...defineSideSystem(RIGHT),
];
