import type { Source, SourceGroup } from "@/types/component";
import type { ComponentId, Condition, SupplyPair } from "@/types/condition";

export function requireAll(...sources: Source[]): SourceGroup {
  return { sourceLogic: "all", sources };
}

/** Every operating source shares the load. */
export function requireAny(...sources: Source[]): SourceGroup {
  return { sourceLogic: "any", sources };
}

/** Only the first operating source carries the load. */
export function requireFirst(...sources: Source[]): SourceGroup {
  return { sourceLogic: "priority", sources };
}

export function requireAtLeast(
  minimumCount: number,
  ...sources: Source[]
): SourceGroup {
  return { sourceLogic: "any", sources, minimumCount };
}

export function createPair(
  sourceId: ComponentId,
  targetId: ComponentId
): SupplyPair {
  return { sourceId, targetId };
}

/** One pair for each combination of `sourceIds` and `targetIds`. */
export function listPairs(
  sourceIds: readonly ComponentId[],
  targetIds: readonly ComponentId[]
): SupplyPair[] {
  return sourceIds.flatMap((sourceId) =>
    targetIds.map((targetId) => createPair(sourceId, targetId))
  );
}

/** The `activationCondition` of a unit that stays on standby in cruise. */
export const NEVER: Condition = { anyOf: [] };
