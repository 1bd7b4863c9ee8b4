import { AUTOPILOT } from "@/systems/auto-flight/ids";
import { MAIN_BUS_IDS } from "@/systems/electrical/channels";
import { getSideIds as getFireIds } from "@/systems/fire-protection/ids";
import { RUDDER, STABILIZER } from "@/systems/flight-controls/ids";
import { getSideIds as getFuelIds, LOW_QUANTITY } from "@/systems/fuel/ids";
import { ALL_LEGS_EXTENDABLE } from "@/systems/landing-gear/conditions";
import { BRACES } from "@/systems/landing-gear/ids";
import { HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import {
  matchLostCount,
  matchOnlyLost,
} from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import {
  getOppositeSide,
  POSITIONS,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { matchDriveInoperative } from "@/systems/slats-flaps/conditions";
import { DRIVES } from "@/systems/slats-flaps/ids";
import type { Condition } from "@/types/condition";
import type { SummaryRule } from "@/types/content";
import { matchOnlyEngineLost } from "./conditions";
import { getSideIds } from "./ids";

/** A failure that shares the banner with the loss of one engine. */
interface SecondFailure {
  /** Follows "The left engine is out, and". */
  clause: string;
  condition: Condition;
  priority: number;
}

const AIRFRAME_FAILURES: readonly SecondFailure[] = [
  {
    condition: { all: [RUDDER] },
    clause: "there is no rudder to counter the yaw",
    priority: Priority.severe + 35,
  },
  {
    condition: {
      anyOf: [
        { not: ALL_LEGS_EXTENDABLE },
        ...BRACES.map(({ id, partner }) => ({ failedIds: [id, partner] })),
      ],
    },
    clause: "not all of the gear will come down and lock",
    priority: Priority.severe + 12,
  },
  ...DRIVES.map((drive) => ({
    condition: matchDriveInoperative(drive),
    clause: `no mode can move the ${drive.surface}s for the landing`,
    priority: Priority.severe + 7,
  })),
  {
    condition: { failedIds: [LOW_QUANTITY] },
    clause: "little fuel is left in a main tank",
    priority: Priority.major + 82,
  },
  ...POSITIONS.map(({ id }) => ({
    condition: matchOnlyLost(HYDRAULIC_SYSTEM_IDS, `hydraulic.system.${id}`),
    clause: `${id} hydraulics are lost as well`,
    priority: Priority.major + 74,
  })),
  {
    condition: { all: [STABILIZER] },
    clause: "the stabilizer no longer trims",
    priority: Priority.major + 73,
  },
  {
    condition: matchLostCount(MAIN_BUS_IDS, 2),
    clause: "two of the four main buses are dead",
    priority: Priority.major + 72,
  },
  {
    condition: { all: [AUTOPILOT] },
    clause: "with no autopilot you fly the drift down by hand",
    priority: Priority.major + 63,
  },
  {
    condition: matchLostCount(MAIN_BUS_IDS, 1),
    clause: "one of the four main buses is dead",
    priority: Priority.major + 62,
  },
];

function listRunningEngineFailures(runningSide: Side): SecondFailure[] {
  const { oilPump, oilCooler, surge } = getSideIds(runningSide);
  return [
    {
      condition: { failedIds: [oilPump] },
      clause: "the only running engine has low oil pressure",
      priority: Priority.major + 91,
    },
    {
      condition: { failedIds: [surge] },
      clause: "the only running engine is surging",
      priority: Priority.major + 90,
    },
    {
      condition: { failedIds: [getFireIds(runningSide).overheat] },
      clause: "the only running engine is overheating",
      priority: Priority.major + 89,
    },
    {
      condition: { failedIds: [getFuelIds(runningSide).leak] },
      clause: "fuel is leaking on the side of the only running engine",
      priority: Priority.major + 88,
    },
    {
      condition: { failedIds: [oilCooler] },
      clause: "the oil of the only running engine is too hot",
      priority: Priority.major + 83,
    },
  ];
}

export const secondFailureRules: SummaryRule[] = SIDES.flatMap((side) =>
  [
    ...AIRFRAME_FAILURES,
    ...listRunningEngineFailures(getOppositeSide(side)),
  ].map(({ condition, clause, priority }) => ({
    condition: { allOf: [matchOnlyEngineLost(side), condition] },
    sentence: `The ${side.id} engine is out, and ${clause}.`,
    priority,
  }))
);
