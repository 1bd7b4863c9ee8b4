import type { Component } from "@/types/component";
import type { ComponentId } from "@/types/condition";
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

/** Sources that carry a degraded component in place of its normal ones. */
function listSubstituteIds(
  { normalState }: CompiledAircraft,
  state: AircraftState
): ComponentId[] {
  return state.componentStates.flatMap(({ status, activeSourceIds }, index) => {
    const normalSourceIds = normalState.componentStates[index].activeSourceIds;
    return status === "degraded"
      ? activeSourceIds.filter((id) => !normalSourceIds.includes(id))
      : [];
  });
}

/** Standby units that now run and sources that took over a load, if they have a `takeoverText`. */
export function selectActiveBackups(
  aircraft: CompiledAircraft,
  state: AircraftState
): Component[] {
  const substituteIds = listSubstituteIds(aircraft, state);
  return aircraft.content.components.filter(
    ({ id, takeoverText }) =>
      takeoverText !== undefined &&
      (getStatus(state, id) === "backup" || substituteIds.includes(id))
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
