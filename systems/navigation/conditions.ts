import type { ComponentId, Condition } from "@/types/condition";

/** Holds while all of `ids` except one are failed or unavailable. */
export function matchOneRemaining(ids: readonly ComponentId[]): Condition {
  return { atLeast: { minimumCount: ids.length - 1, ids }, not: { all: ids } };
}
