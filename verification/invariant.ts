import { getStatus, isOperating } from "@/simulation/componentStates";
import type { ComponentId } from "@/types/condition";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";

/**
 * A rule that holds for every reachable failure set. Invariants name ids and
 * EICAS texts literally and import nothing from `systems/`, so that they cannot
 * share an error with the content.
 */
export interface Invariant {
  /** Describes how `state` breaks the rule. Undefined if the rule holds. */
  findViolation: (
    state: AircraftState,
    aircraft: CompiledAircraft
  ) => string | undefined;
  name: string;
}

export function isComponentOperating(
  state: AircraftState,
  id: ComponentId
): boolean {
  return isOperating(getStatus(state, id));
}

export function isAlertShown(state: AircraftState, text: string): boolean {
  return state.alerts.some((alert) => alert.text === text);
}

/** The components whose status differs from the normal aircraft. */
export function listChangedIds(
  { graph, normalState }: CompiledAircraft,
  { componentStates }: AircraftState
): ComponentId[] {
  return graph.nodes
    .filter(
      (_, index) =>
        componentStates[index].status !==
        normalState.componentStates[index].status
    )
    .map(({ component }) => component.id);
}
