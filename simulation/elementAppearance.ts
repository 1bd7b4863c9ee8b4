import type { SupplyPair } from "@/types/condition";
import type { Appearance, DrawingElement } from "@/types/drawing";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";
import { getStatus, isLost, isSupplyActive } from "./componentStates";
import { matchesCondition } from "./matchesCondition";
import { getComponentAppearance } from "./statusLabels";

/** Lit as `normal` on a route of the normal aircraft, and as `backup` when it carries only rerouted supply. */
function getLineAppearance(
  aircraft: CompiledAircraft,
  state: AircraftState,
  pairs: readonly SupplyPair[]
): Appearance {
  const activePairs = pairs.filter((pair) => isSupplyActive(state, pair));
  if (activePairs.length > 0) {
    return activePairs.some((pair) =>
      isSupplyActive(aircraft.normalState, pair)
    )
      ? "normal"
      : "backup";
  }
  const isEveryRouteLost = pairs.every(
    ({ sourceId, targetId }) =>
      isLost(getStatus(state, sourceId)) || isLost(getStatus(state, targetId))
  );
  return isEveryRouteLost ? "unavailable" : "standby";
}

/** Null while the element is hidden. */
export function getElementAppearance(
  aircraft: CompiledAircraft,
  state: AircraftState,
  element: DrawingElement
): Appearance | null {
  if (
    element.visibilityCondition &&
    !matchesCondition(aircraft, state, element.visibilityCondition)
  ) {
    return null;
  }
  if (element.appearance) {
    return element.appearance;
  }
  if (element.kind === "line" && element.supplyPairs.length > 0) {
    return getLineAppearance(aircraft, state, element.supplyPairs);
  }
  return element.componentId
    ? getComponentAppearance(aircraft, state, element.componentId)
    : "neutral";
}
