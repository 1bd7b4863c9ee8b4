import { RAT } from "@/systems/electrical/ids";
import { HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import type { AlertDefinition } from "@/systems/shared/defineSystem";
import { matchOnlyLost } from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import {
  C1_PUMP,
  C2_PUMP,
  CENTER_SYSTEM,
  getSideIds,
  LEFT_SYSTEM,
  RIGHT_SYSTEM,
} from "./ids";

const LOW_PRESSURE_LINES = [
  {
    suffix: "L+C+R",
    lostIds: HYDRAULIC_SYSTEM_IDS,
    subject: "All three hydraulic systems have",
  },
  {
    suffix: "L+C",
    lostIds: [LEFT_SYSTEM, CENTER_SYSTEM],
    subject: "The left and center hydraulic systems have",
  },
  {
    suffix: "L+R",
    lostIds: [LEFT_SYSTEM, RIGHT_SYSTEM],
    subject: "The left and right hydraulic systems have",
  },
  {
    suffix: "R+C",
    lostIds: [RIGHT_SYSTEM, CENTER_SYSTEM],
    subject: "The right and center hydraulic systems have",
  },
  {
    suffix: "L",
    lostIds: [LEFT_SYSTEM],
    subject: "The left hydraulic system has",
  },
  {
    suffix: "C",
    lostIds: [CENTER_SYSTEM],
    subject: "The center hydraulic system has",
  },
  {
    suffix: "R",
    lostIds: [RIGHT_SYSTEM],
    subject: "The right hydraulic system has",
  },
];

function defineEnginePumpAlert(side: Side): AlertDefinition {
  const { engine, enginePump, system } = getSideIds(side);
  return {
    text: `HYD PRESS PRI ${side.letter}`,
    level: "advisory",
    condition: { all: [enginePump], operatingIds: [system, engine] },
    meaning: `The ${side.id} engine-driven hydraulic pump gives no pressure.`,
  };
}

function defineCenterPumpAlert(
  pumpName: string,
  pumpId: string
): AlertDefinition {
  return {
    text: `HYD PRESS ${pumpName}`,
    level: "advisory",
    condition: { all: [pumpId], operatingIds: [CENTER_SYSTEM] },
    meaning: `Center hydraulic pump ${pumpName} gives no pressure.`,
  };
}

export const alerts: AlertDefinition[] = [
  ...LOW_PRESSURE_LINES.map(
    ({ suffix, lostIds, subject }): AlertDefinition => ({
      text: `HYD PRESS SYS ${suffix}`,
      level: "caution",
      condition: matchOnlyLost(HYDRAULIC_SYSTEM_IDS, ...lostIds),
      meaning: `${subject} low pressure.`,
    })
  ),
  ...SIDES.map(defineEnginePumpAlert),
  defineCenterPumpAlert("C1", C1_PUMP),
  defineCenterPumpAlert("C2", C2_PUMP),
  {
    text: "RAT UNLOCKED",
    level: "advisory",
    condition: { operatingIds: [RAT] },
    meaning: "The ram air turbine is out. It cannot be stowed in flight.",
  },
];
