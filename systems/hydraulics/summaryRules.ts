import { ALTERNATE_PUMP } from "@/systems/landing-gear/ids";
import { ENGINE_IDS, HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import { matchOnlyLost } from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import {
  getOppositeSide,
  LEFT,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { FLAP_DRIVE, SLAT_DRIVE } from "@/systems/slats-flaps/ids";
import type { SummaryRule } from "@/types/content";
import {
  C1_PUMP,
  C2_PUMP,
  CENTER_FLIGHT_CONTROLS,
  CENTER_RESERVOIR,
  CENTER_SYSTEM,
  getSideIds,
  LEFT_SYSTEM,
  NOSE_GEAR_VALVE,
  RAT_PUMP,
  RIGHT_SYSTEM,
} from "./ids";

const ELECTRIC_SURFACE_IDS = [
  "stabilizer",
  "spoiler.4",
  "spoiler.5",
  "spoiler.10",
  "spoiler.11",
].map((name) => `flight-control.${name}`);

const tripleLossRules: SummaryRule[] = [
  {
    condition: {
      all: [...ENGINE_IDS, ...HYDRAULIC_SYSTEM_IDS, CENTER_FLIGHT_CONTROLS],
    },
    sentence:
      "Gliding with no hydraulic pressure. Only electric surfaces can still move.",
    priority: Priority.emergency + 75,
  },

  {
    condition: {
      all: [...HYDRAULIC_SYSTEM_IDS, CENTER_FLIGHT_CONTROLS],
      operatingIds: ELECTRIC_SURFACE_IDS,
    },
    sentence:
      "No hydraulics: the stabilizer gives pitch and two electric spoiler pairs give roll.",
    priority: Priority.emergency + 36,
  },
  {
    condition: { all: [...HYDRAULIC_SYSTEM_IDS, CENTER_FLIGHT_CONTROLS] },
    sentence:
      "No hydraulic pressure is left, and not even all of the electric surfaces still move.",
    priority: Priority.emergency + 35,
  },
  {
    condition: { all: HYDRAULIC_SYSTEM_IDS, operatingIds: [RAT_PUMP] },
    sentence:
      "All three hydraulic systems are low. The RAT feeds the center flight controls.",
    priority: Priority.emergency + 20,
  },
];

function defineSystemLossRules(side: Side): SummaryRule[] {
  const { engine, demandPump, reservoir, system } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  const spoilerPairs = side === LEFT ? "one spoiler pair" : "two spoiler pairs";
  return [
    {
      condition: matchOnlyLost(HYDRAULIC_SYSTEM_IDS, system, CENTER_SYSTEM),
      sentence: `${side.title} and center hydraulics are lost. Only the ${oppositeSide.id} system keeps its pressure.`,
      priority: Priority.severe + 61,
    },
    {
      condition: {
        all: [engine, demandPump],
        none: [reservoir],
        allOf: [matchOnlyLost(HYDRAULIC_SYSTEM_IDS, system)],
      },
      sentence: `The ${side.id} engine and demand pump are both out, so ${side.id} hydraulics are lost.`,
      priority: Priority.major + 75,
    },
    {
      condition: matchOnlyLost(HYDRAULIC_SYSTEM_IDS, system),
      sentence: `${side.title} hydraulics are lost, and with them the ${side.id} reverser and ${spoilerPairs}.`,
      priority: Priority.major + 20,
    },
  ];
}

function defineSidePumpRules(side: Side): SummaryRule[] {
  const { enginePump, demandPump } = getSideIds(side);
  return [
    {
      condition: { failedIds: [enginePump], operatingIds: [demandPump] },
      sentence: `The ${side.id} demand pump has taken over, so the ${side.id} system keeps full pressure.`,
      priority: Priority.redundancy + 60,
    },
    {
      condition: { failedIds: [demandPump], operatingIds: [enginePump] },
      sentence: `The ${side.id} system rests on its engine pump alone. No alert shows the lost backup.`,
      priority: Priority.redundancy + 20,
    },
  ];
}

const ENGINE_PUMP_IDS = SIDES.map((side) => getSideIds(side).enginePump);
const DEMAND_PUMP_IDS = SIDES.map((side) => getSideIds(side).demandPump);

const bothSidesPumpRules: SummaryRule[] = [
  {
    condition: { failedIds: ENGINE_PUMP_IDS, operatingIds: DEMAND_PUMP_IDS },
    sentence:
      "Both engine pumps are lost. The demand pumps hold the left and right systems.",
    priority: Priority.minor + 30,
  },
  {
    condition: { failedIds: DEMAND_PUMP_IDS, operatingIds: ENGINE_PUMP_IDS },
    sentence:
      "Left and right hydraulics each rest on their engine pump alone. No alert shows it.",
    priority: Priority.redundancy + 21,
  },
];

const centerRules: SummaryRule[] = [
  {
    condition: {
      allOf: [matchOnlyLost(HYDRAULIC_SYSTEM_IDS, CENTER_SYSTEM)],
      operatingIds: [FLAP_DRIVE.id, SLAT_DRIVE.id],
      none: [ALTERNATE_PUMP],
    },
    sentence:
      "Center hydraulics are lost: electric flaps and alternate gear extension remain.",
    priority: Priority.major + 31,
  },
  {
    condition: matchOnlyLost(HYDRAULIC_SYSTEM_IDS, CENTER_SYSTEM),
    sentence:
      "Center hydraulics are lost, and with them normal flap drive and gear extension.",
    priority: Priority.major + 30,
  },
  {
    condition: { failedIds: [NOSE_GEAR_VALVE], none: [CENTER_RESERVOIR] },
    sentence:
      "A stuck valve cuts pressure to the slats, flaps, nose gear and steering.",
    priority: Priority.major + 10,
  },
  {
    condition: { failedIds: [C1_PUMP], operatingIds: [C2_PUMP] },
    sentence:
      "Pump C2 has taken over, so the center system keeps full pressure.",
    priority: Priority.redundancy + 60,
  },
  {
    condition: { failedIds: [C2_PUMP], operatingIds: [C1_PUMP] },
    sentence:
      "Pump C1 holds the center system alone, with no second pump behind it.",
    priority: Priority.redundancy + 57,
  },
  {
    condition: { failedIds: [RAT_PUMP] },
    sentence:
      "The RAT can no longer pump for the flight controls. No alert shows it.",
    priority: Priority.redundancy + 20,
  },
];

export const summaryRules: SummaryRule[] = [
  ...tripleLossRules,
  {
    condition: matchOnlyLost(HYDRAULIC_SYSTEM_IDS, LEFT_SYSTEM, RIGHT_SYSTEM),
    sentence:
      "Left and right hydraulics are lost. Only the center system keeps its pressure.",
    priority: Priority.severe + 60,
  },
  ...SIDES.flatMap(defineSystemLossRules),
  ...centerRules,
  ...bothSidesPumpRules,
  ...SIDES.flatMap(defineSidePumpRules),
];
