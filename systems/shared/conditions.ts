import type { Condition } from "@/types/condition";
import { matchAnyFailed } from "./groupConditions";
import type { Side } from "./sides";

// Conditions that several systems test.

export const ENGINE_IDS = ["engine.left", "engine.right"];

export const ENGINE_GENERATOR_IDS = [
  "electrical.generator.l1",
  "electrical.generator.l2",
  "electrical.generator.r1",
  "electrical.generator.r2",
];

export const INSTRUMENT_BUS_IDS = [
  "electrical.instrument-bus.captain",
  "electrical.instrument-bus.first-officer",
];

export const HYDRAULIC_SYSTEM_IDS = [
  "hydraulic.system.left",
  "hydraulic.system.center",
  "hydraulic.system.right",
];

export const BOTH_ENGINES_LOST: Condition = { all: ENGINE_IDS };

/** The crew or the automatic start has asked for the APU. */
export const APU_RUN_DEMAND: Condition = {
  anyOf: [
    { failedIds: ["apu.selector"] },
    { operatingIds: ["apu.auto-start"] },
  ],
};

/** The main power rule: without main AC power, nothing reports one more unpowered load. */
export function matchWithMainPower(condition: Condition): Condition {
  return { allOf: [condition, { operatingIds: ["electrical.main-ac"] }] };
}

/** The crew has shut the engine down, by fuel control switch or fire switch. */
export function matchEngineSecured(side: Side): Condition {
  return matchAnyFailed(
    `engine.fuel-control.${side.id}`,
    `fire.engine-switch.${side.id}`
  );
}

export function matchFireSwitchPulled(side: Side): Condition {
  return { failedIds: [`fire.engine-switch.${side.id}`] };
}

/** A cargo hold counts as armed while its fire is detected. */
export function matchHoldArmed(hold: "forward" | "aft"): Condition {
  return {
    failedIds: [`fire.cargo-fire.${hold}`],
    operatingIds: [`fire.cargo-detection.${hold}`],
  };
}

export const APU_FIRE_DETECTED: Condition = {
  failedIds: ["fire.apu-fire"],
  operatingIds: ["fire.apu-detection"],
};
