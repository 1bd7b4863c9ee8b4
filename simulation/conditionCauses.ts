import type { ComponentId, Condition } from "@/types/condition";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";
import { LEVEL_RANGES } from "./compileCondition";
import { differsFromNormal } from "./componentStates";
import { matchesCondition } from "./matchesCondition";
import { listConditionIds } from "./references";

/** The tests in `condition` that nest no further, one id or pair each. */
function listLeafConditions(condition: Condition): Condition[] {
  return [
    ...LEVEL_RANGES.flatMap(({ field }) =>
      (condition[field] ?? []).map((id) => ({ [field]: [id] }))
    ),
    ...(condition.atLeast?.ids ?? []).map((id) => ({ all: [id] })),
    ...(condition.supplyPairs ?? []).map((pair) => ({ supplyPairs: [pair] })),
  ];
}

/** The components that turned `condition` from its value on the normal aircraft to its value in `state`. */
export function listConditionCauseIds(
  aircraft: CompiledAircraft,
  state: AircraftState,
  condition: Condition | undefined
): ComponentId[] {
  if (!condition) {
    return [];
  }
  const value = matchesCondition(aircraft, state, condition);

  function hasTurnedToValue(part: Condition): boolean {
    return (
      matchesCondition(aircraft, state, part) === value &&
      matchesCondition(aircraft, aircraft.normalState, part) !== value
    );
  }

  if (!hasTurnedToValue(condition)) {
    return [];
  }
  const turnedAlternatives = (condition.anyOf ?? []).filter(hasTurnedToValue);
  const nestedConditions = [
    // The first alternative that holds is sufficient. Later ones are often its consequences.
    ...(value ? turnedAlternatives.slice(0, 1) : turnedAlternatives),
    ...(condition.allOf ?? []).filter(hasTurnedToValue),
  ];
  return [
    ...listLeafConditions(condition)
      .filter(hasTurnedToValue)
      .flatMap(listConditionIds),
    ...[...nestedConditions, condition.not].flatMap((nested) =>
      listConditionCauseIds(aircraft, state, nested)
    ),
  ].filter((id) => differsFromNormal(aircraft, state, id));
}
