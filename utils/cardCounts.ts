import { aircraft } from "@/data/aircraft";
import { differsFromNormal } from "@/simulation/componentStates";
import type { SystemCard } from "@/types/content";
import type { AircraftState } from "@/types/simulation";

export function countFailures(card: SystemCard, state: AircraftState): number {
  return state.failedIds.filter((id) => card.componentIds.includes(id)).length;
}

/** Parts that differ from the normal aircraft without being failed themselves. */
export function countAffectedParts(
  card: SystemCard,
  state: AircraftState
): number {
  return (
    card.componentIds.filter((id) => differsFromNormal(aircraft, state, id))
      .length - countFailures(card, state)
  );
}
