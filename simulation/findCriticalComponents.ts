import type { Component } from "@/types/component";
import type { ComponentId } from "@/types/condition";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";
import { OPERATING } from "./levels";
import { getComponent, getNode } from "./lookup";
import { listConditionIds, listSourceIds } from "./references";
import { solveLevels } from "./solveLevels";

/** `id` and every component that its level can depend on. */
function collectUpstreamIds(
  aircraft: CompiledAircraft,
  id: ComponentId
): Set<ComponentId> {
  const upstreamIds = new Set([id]);
  // Iterating a Set also visits the entries that are added on the way.
  for (const upstreamId of upstreamIds) {
    const { sources, inhibitCondition, activationCondition } = getComponent(
      aircraft,
      upstreamId
    );
    for (const inputId of [
      ...listSourceIds(sources),
      ...listConditionIds(inhibitCondition),
      ...listConditionIds(activationCondition),
    ]) {
      upstreamIds.add(inputId);
    }
  }
  return upstreamIds;
}

/** The other parts and events of which any one, failed on top of `state`, would stop the operating component `id`. */
export function findCriticalComponents(
  aircraft: CompiledAircraft,
  state: AircraftState,
  id: ComponentId
): Component[] {
  const { graph, content, normalState } = aircraft;
  const { index } = getNode(aircraft, id);
  if (state.levels[index] !== OPERATING) {
    return [];
  }
  const upstreamIds = collectUpstreamIds(aircraft, id);
  return content.components
    .filter(
      (candidate) =>
        candidate.failable &&
        candidate.role !== "action" &&
        candidate.id !== id &&
        upstreamIds.has(candidate.id)
    )
    .filter(
      (candidate) =>
        solveLevels(
          graph,
          [...state.failedIds, candidate.id],
          normalState.levels
        )[index] !== OPERATING
    );
}
