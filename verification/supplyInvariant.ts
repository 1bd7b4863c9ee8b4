import memoize from "lodash.memoize";
import { getComponentIndex } from "@/simulation/references";
import type { Source } from "@/types/component";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";
import type { Invariant } from "./invariant";

type StatePredicate = (state: AircraftState) => boolean;

/** Reads `source` as declared, independently of the solver's supplies. */
function compileSource(
  aircraft: CompiledAircraft,
  source: Source
): StatePredicate {
  if (typeof source === "string") {
    const index = getComponentIndex(aircraft.graph.indexById, source);
    return ({ componentStates }) => {
      const { status } = componentStates[index];
      return (
        status === "normal" || status === "degraded" || status === "backup"
      );
    };
  }
  if ("notFailed" in source) {
    return ({ failedIds }) => !failedIds.includes(source.notFailed);
  }
  const { sources, sourceLogic, minimumCount } = source;
  const children = sources.map((child) => compileSource(aircraft, child));
  if (sourceLogic === "all" || sources.length === 0) {
    return (state) => children.every((isMet) => isMet(state));
  }
  return minimumCount === undefined
    ? (state) => children.some((isMet) => isMet(state))
    : (state) =>
        children.filter((isMet) => isMet(state)).length >= minimumCount;
}

const getSupplyChecks = memoize((aircraft: CompiledAircraft) =>
  aircraft.content.components.map((component) => ({
    id: component.id,
    isOperating: compileSource(aircraft, component.id),
    isSupplied: compileSource(aircraft, component),
  }))
);

export const supplyInvariant: Invariant = {
  name: "nothing operates without its supply",
  findViolation(state, aircraft) {
    const failedCheck = getSupplyChecks(aircraft).find(
      ({ isOperating, isSupplied }) => !isSupplied(state) && isOperating(state)
    );
    return failedCheck && `${failedCheck.id} operates without its sources`;
  },
};
