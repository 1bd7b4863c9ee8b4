import { HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  getOppositeSide,
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { matchOnlySystemsLost } from "./conditions";
import {
  C1_PUMP,
  C2_PUMP,
  CENTER_FLIGHT_CONTROLS,
  CENTER_RESERVOIR,
  CENTER_SYSTEM,
  getSideIds,
  NOSE_GEAR_VALVE,
  RAT,
  RAT_PUMP,
} from "./ids";

function defineSystemEffects({ id }: Position): EffectDefinition[] {
  const system = `hydraulic.system.${id}`;
  const reservoir = `hydraulic.reservoir.${id}`;
  return [
    {
      trigger: { failedIds: [reservoir] },
      text: `The ${id} system has lost its fluid, so no pump can pressurize it. HYD QTY LOW comes first, while it is still draining.`,
      outcome: "lost",
      relatedCardIds: ["flight-controls"],
    },
    {
      trigger: { all: [system], none: [reservoir] },
      text: `The ${id} system still has its fluid, but neither of its pumps gives pressure.`,
      outcome: "lost",
      relatedCardIds: ["flight-controls"],
    },
    {
      trigger: matchOnlySystemsLost(
        ...HYDRAULIC_SYSTEM_IDS.filter((systemId) => systemId !== system)
      ),
      text: `Only the ${id} system has pressure. Expect degraded handling, a faster approach and a longer landing, at the nearest suitable airport.`,
      outcome: "limited",
    },
  ];
}

function defineSidePumpEffects(side: Side): EffectDefinition[] {
  const { shutoffValve, enginePump, demandPump } = getSideIds(side);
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
    {
      trigger: { all: [shutoffValve] },
      text: `The fire switch has shut off the fluid to the ${side.id} engine pump.`,
      outcome: "lost",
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
    text: "The center isolation valves have closed, trapping fluid for alternate gear extension and for steering.",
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
  ...POSITIONS.flatMap(defineSystemEffects),
  ...SIDES.flatMap(defineSidePumpEffects),
  ...centerEffects,
  ...ratEffects,
];
