import type { Condition } from "@/types/condition";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";

export function matchesCondition(
  aircraft: CompiledAircraft,
  state: AircraftState,
  condition: Condition
): boolean {
  return aircraft.graph.getPredicate(condition)(state.levels);
}
