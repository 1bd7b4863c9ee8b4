import type { Component } from "@/types/component";
import type {
  Capability,
  CapabilityVerdict,
  Effect,
  OpenPoint,
} from "@/types/content";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";
import { differsFromNormal, getStatus } from "./componentStates";
import { matchesCondition } from "./matchesCondition";

export function selectEffects(
  aircraft: CompiledAircraft,
  state: AircraftState
): Effect[] {
  return aircraft.content.effects.filter(({ trigger }) =>
    matchesCondition(aircraft, state, trigger)
  );
}

export function selectOpenPoints(
  aircraft: CompiledAircraft,
  state: AircraftState
): OpenPoint[] {
  return aircraft.content.openPoints.filter(({ condition, componentId }) =>
    condition
      ? matchesCondition(aircraft, state, condition)
      : differsFromNormal(aircraft, state, componentId)
  );
}

/** The running backups that the crew would name. Their sub-parts have no `takeoverText`. */
export function selectActiveBackups(
  aircraft: CompiledAircraft,
  state: AircraftState
): Component[] {
  return aircraft.content.components.filter(
    ({ id, takeoverText }) =>
      takeoverText !== undefined && getStatus(state, id) === "backup"
  );
}

export function assessCapability(
  aircraft: CompiledAircraft,
  state: AircraftState,
  { rules, defaultVerdict }: Capability
): CapabilityVerdict {
  return (
    rules.find(({ condition }) =>
      matchesCondition(aircraft, state, condition)
    ) ?? defaultVerdict
  );
}
