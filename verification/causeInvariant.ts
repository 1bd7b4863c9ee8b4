import { traceCause } from "@/simulation/traceCause";
import type { ComponentId } from "@/types/condition";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";
import { type Invariant, listChangedIds } from "./invariant";

/** The chain of `id` has a root, and each of its roots is in `failedIds`. */
function isTracedToFailures(
  aircraft: CompiledAircraft,
  state: AircraftState,
  id: ComponentId
): boolean {
  const rootSteps = traceCause(aircraft, state, id).filter(
    ({ causeIds }) => causeIds.length === 0
  );
  return (
    rootSteps.length > 0 &&
    rootSteps.every(({ componentId }) => state.failedIds.includes(componentId))
  );
}

export const causeInvariant: Invariant = {
  name: "every changed part traces to failedIds",
  findViolation(state, aircraft) {
    const untracedId = listChangedIds(aircraft, state).find(
      (id) => !isTracedToFailures(aircraft, state, id)
    );
    return untracedId && `${untracedId} does not trace to failedIds`;
  },
};
