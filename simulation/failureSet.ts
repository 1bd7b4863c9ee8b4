import type { Precondition } from "@/types/component";
import type { ComponentId } from "@/types/condition";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";
import { getComponent } from "./lookup";
import { matchesCondition } from "./matchesCondition";

/** `failedIds` without `removedIds` and without the actions that depend on them. */
export function removeFailures(
  aircraft: CompiledAircraft,
  failedIds: readonly ComponentId[],
  removedIds: readonly ComponentId[]
): ComponentId[] {
  function isRemoved(id: ComponentId): boolean {
    const { parentActionId } = getComponent(aircraft, id);
    return (
      removedIds.includes(id) ||
      (parentActionId !== undefined && isRemoved(parentActionId))
    );
  }
  return failedIds.filter((id) => !isRemoved(id));
}

export function toggleFailure(
  aircraft: CompiledAircraft,
  failedIds: readonly ComponentId[],
  id: ComponentId
): ComponentId[] {
  return failedIds.includes(id)
    ? removeFailures(aircraft, failedIds, [id])
    : [...failedIds, id];
}

/** The precondition that keeps the user from setting `id`. Clearing is always allowed. */
export function findUnmetPrecondition(
  aircraft: CompiledAircraft,
  state: AircraftState,
  id: ComponentId
): Precondition | undefined {
  const { precondition } = getComponent(aircraft, id);
  if (!precondition || state.failedIds.includes(id)) {
    return;
  }
  return matchesCondition(aircraft, state, precondition.condition)
    ? undefined
    : precondition;
}

export function isSameFailureSet(
  firstIds: readonly ComponentId[],
  secondIds: readonly ComponentId[]
): boolean {
  return (
    firstIds.length === secondIds.length &&
    firstIds.every((id) => secondIds.includes(id))
  );
}
