import type { ComponentId, Condition, SupplyPair } from "@/types/condition";
import type { Predicate, Supply } from "@/types/simulation";
import { FAILED, OPERATING, STANDBY, UNAVAILABLE } from "./levels";
import { getComponentIndex } from "./references";
import { listActiveSourceIds } from "./supply";

interface ConditionContext {
  indexById: ReadonlyMap<ComponentId, number>;
  /** By component index. */
  supplies: readonly Supply[];
}

/** The level range that each id list of a `Condition` requires, most selective first. */
export const LEVEL_RANGES = [
  { field: "failedIds", minimum: FAILED, maximum: FAILED },
  { field: "all", minimum: FAILED, maximum: UNAVAILABLE },
  { field: "notOperatingIds", minimum: FAILED, maximum: STANDBY },
  { field: "operatingIds", minimum: OPERATING, maximum: OPERATING },
  { field: "none", minimum: STANDBY, maximum: OPERATING },
  { field: "notFailedIds", minimum: UNAVAILABLE, maximum: OPERATING },
] as const;

function compileSupplyPair(
  { sourceId, targetId }: SupplyPair,
  context: ConditionContext
): Predicate {
  const targetIndex = getComponentIndex(context.indexById, targetId);
  const supply = context.supplies[targetIndex];
  return (levels) =>
    levels[targetIndex] === OPERATING &&
    listActiveSourceIds(supply, levels).includes(sourceId);
}

function joinWithAnd(first: Predicate, second: Predicate): Predicate {
  return (levels) => first(levels) && second(levels);
}

export function compileCondition(
  condition: Condition,
  context: ConditionContext
): Predicate {
  const predicates: Predicate[] = [];
  for (const { field, minimum, maximum } of LEVEL_RANGES) {
    for (const id of condition[field] ?? []) {
      const index = getComponentIndex(context.indexById, id);
      predicates.push(
        (levels) => levels[index] <= maximum && levels[index] >= minimum
      );
    }
  }
  if (condition.atLeast) {
    const { ids, minimumCount } = condition.atLeast;
    const indexes = ids.map((id) => getComponentIndex(context.indexById, id));
    predicates.push(
      (levels) =>
        indexes.filter((index) => levels[index] <= UNAVAILABLE).length >=
        minimumCount
    );
  }
  for (const nestedCondition of condition.allOf ?? []) {
    predicates.push(compileCondition(nestedCondition, context));
  }
  if (condition.anyOf) {
    const alternatives = condition.anyOf.map((alternative) =>
      compileCondition(alternative, context)
    );
    predicates.push((levels) =>
      alternatives.some((isMatch) => isMatch(levels))
    );
  }
  if (condition.not) {
    const isExcluded = compileCondition(condition.not, context);
    predicates.push((levels) => !isExcluded(levels));
  }
  for (const pair of condition.supplyPairs ?? []) {
    predicates.push(compileSupplyPair(pair, context));
  }
  if (predicates.length === 0) {
    return () => true;
  }
  return predicates.reduceRight((rest, first) => joinWithAnd(first, rest));
}
