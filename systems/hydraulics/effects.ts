import { RAT } from "@/systems/electrical/ids";
import { HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import { matchOnlyOperating } from "@/systems/shared/groupConditions";
import {
  getOppositeSide,
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { Condition } from "@/types/condition";
import {
  C1_PUMP,
  C2_PUMP,
  CENTER_FLIGHT_CONTROLS,
  CENTER_RESERVOIR,
  CENTER_SYSTEM,
  getSideIds,
  NOSE_GEAR_VALVE,
  RAT_PUMP,
} from "./ids";

const RESERVOIR_IDS = POSITIONS.map(({ id }) => `hydraulic.reservoir.${id}`);
const ALL_FLUID_LOST: Condition = { failedIds: RESERVOIR_IDS };
const ALL_PUMPS_LOST: Condition = {
  all: HYDRAULIC_SYSTEM_IDS,
  none: RESERVOIR_IDS,
};

const tripleLossEffects: EffectDefinition[] = [
  {
    trigger: ALL_FLUID_LOST,
    text: "All three systems have lost their fluid, so no pump can pressurize them. HYD QTY LOW comes first, while each is still draining.",
    outcome: "lost",
    relatedCardIds: ["flight-controls"],
  },
  {
    trigger: ALL_PUMPS_LOST,
    text: "All three systems still have their fluid, but no engine pump or electric pump gives pressure.",
    outcome: "lost",
    relatedCardIds: ["flight-controls"],
  },
];

function defineSystemEffects({ id }: Position): EffectDefinition[] {
  const system = `hydraulic.system.${id}`;
  const reservoir = `hydraulic.reservoir.${id}`;
  return [
    {
      trigger: { failedIds: [reservoir], not: ALL_FLUID_LOST },
      text: `The ${id} system has lost its fluid, so no pump can pressurize it. HYD QTY LOW comes first, while it is still draining.`,
      outcome: "lost",
      relatedCardIds: ["flight-controls"],
    },
    {
      trigger: { all: [system], none: [reservoir], not: ALL_PUMPS_LOST },
      text: `The ${id} system still has its fluid, but neither of its pumps gives pressure.`,
      outcome: "lost",
      relatedCardIds: ["flight-controls"],
    },
    {
      trigger: matchOnlyOperating(HYDRAULIC_SYSTEM_IDS, system),
      text: `Only the ${id} system has pressure. Expect degraded handling, a faster approach and a longer landing, at the nearest suitable airport.`,
      outcome: "limited",
    },
  ];
}

function defineSidePumpEffects(side: Side): EffectDefinition[] {
  const { enginePump, demandPump } = getSideIds(side);
  return [
    {
      trigger: { all: [enginePump], operatingIds: [demandPump] },
      text: `The ${side.id} demand pump, powered from bus ${getOppositeSide(side).letter}2, holds the ${side.id} system in place of the engine pump.`,
      outcome: "kept",
      severity: "backup",
    },
    {
      trigger: { all: [demandPump], operatingIds: [enginePump] },
      text: `The ${side.id} demand pump cannot run. It is idle in cruise, so it raises no alert, but the ${side.id} system would now go with the ${side.id} engine.`,
      outcome: "limited",
    },
  ];
}

const centerEffects: EffectDefinition[] = [
  {
    trigger: { all: [C1_PUMP], operatingIds: [C2_PUMP] },
    text: "Pump C2 holds the center system in place of C1.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: { all: [C2_PUMP], operatingIds: [C1_PUMP] },
    text: "Pump C2 cannot run. C1 holds the center system alone, and losing it would lose the system.",
    outcome: "limited",
  },
  {
    trigger: { failedIds: [CENTER_RESERVOIR] },
    text: "The center isolation valves have closed to save fluid for alternate gear extension and for steering.",
    outcome: "kept",
    severity: "backup",
    relatedCardIds: ["landing-gear"],
  },
  {
    trigger: { failedIds: [NOSE_GEAR_VALVE], operatingIds: [CENTER_SYSTEM] },
    text: "The center system has pressure, but the stuck nose gear isolation valve keeps it from the slats, flaps, nose gear and steering. The valve itself raises no alert.",
    outcome: "limited",
    relatedCardIds: ["slats-flaps", "landing-gear"],
  },
];

const ratEffects: EffectDefinition[] = [
  {
    trigger: { supplyPairs: [createPair(RAT_PUMP, CENTER_FLIGHT_CONTROLS)] },
    text: "The RAT pump feeds the center flight controls. A check valve keeps its pressure from the flaps, gear and steering.",
    outcome: "kept",
    severity: "backup",
    relatedCardIds: ["flight-controls"],
  },
  {
    trigger: {
      operatingIds: [RAT],
      failedIds: [CENTER_RESERVOIR],
      notFailedIds: [RAT_PUMP],
    },
    text: "The RAT is out, but it draws on the empty center reservoir and has nothing to pump.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [RAT_PUMP] },
    text: "The RAT cannot give the center flight controls emergency pressure. Its pump raises no alert.",
    outcome: "lost",
  },
];

export const effects: EffectDefinition[] = [
  ...tripleLossEffects,
  ...POSITIONS.flatMap(defineSystemEffects),
  ...SIDES.flatMap(defineSidePumpEffects),
  ...centerEffects,
  ...ratEffects,
];
