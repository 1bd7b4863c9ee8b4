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

/** Holds while at least one of `ids` is failed or unavailable. */
export function matchAnyLost(...ids: ComponentId[]): Condition {
  return { atLeast: { minimumCount: 1, ids } };
}

/** Holds while at least one of `ids` is in the failure set. */
export function matchAnyFailed(...ids: ComponentId[]): Condition {
  return { not: { notFailedIds: ids } };
}

/** Holds while at least one of `ids` is operating. */
export function matchAnyOperating(...ids: ComponentId[]): Condition {
  return { not: { notOperatingIds: ids } };
}

/** The `activationCondition` of a unit that stays on standby in cruise. */
export const NEVER: Condition = { anyOf: [] };
