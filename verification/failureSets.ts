import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { findUnmetPrecondition } from "@/simulation/failureSet";
import { getComponent } from "@/simulation/lookup";
import type { ComponentId } from "@/types/condition";
import type { CompiledAircraft } from "@/types/simulation";

export function listFailableIds({ content }: CompiledAircraft): ComponentId[] {
  return content.components
    .filter(({ failable }) => failable)
    .map(({ id }) => id);
}

/**
 * Whether some order of taps sets all of `failedIds` and meets each
 * precondition. A precondition needs its parent action set and parts operating,
 * so guarded actions and their parents are tried before any other failure.
 */
export function isReachable(
  aircraft: CompiledAircraft,
  failedIds: readonly ComponentId[]
): boolean {
  const guardedActions = failedIds
    .map((id) => getComponent(aircraft, id))
    .filter(({ precondition }) => precondition);
  const guardedIds = guardedActions.map(({ id }) => id);
  const parentIds = failedIds.filter((id) =>
    guardedActions.some(({ parentActionId }) => parentActionId === id)
  );
  return guardedIds.every((id, index) => {
    const previousState = evaluateAircraft(aircraft, [
      ...parentIds,
      ...guardedIds.slice(0, index),
    ]);
    return !findUnmetPrecondition(aircraft, previousState, id);
  });
}
