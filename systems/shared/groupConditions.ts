import type { ComponentId, Condition } from "@/types/condition";

// Conditions over a group of ids. "Lost" means failed or unavailable.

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

/** Holds while exactly `lostCount` of `ids` are failed or unavailable. */
export function matchLostCount(
  ids: readonly ComponentId[],
  lostCount: number
): Condition {
  return {
    atLeast: { minimumCount: lostCount, ids },
    not: { atLeast: { minimumCount: lostCount + 1, ids } },
  };
}

/** Holds while all of `ids` except one are failed or unavailable. */
export function matchOneRemaining(ids: readonly ComponentId[]): Condition {
  return matchLostCount(ids, ids.length - 1);
}

/** At least one of `groupIds` is lost, but not all of them. */
export function matchPartialLoss(groupIds: readonly ComponentId[]): Condition {
  return {
    atLeast: { minimumCount: 1, ids: groupIds },
    not: { all: groupIds },
  };
}

/** Of `groupIds`, those in `lostIds` are lost and the others operate. */
export function matchOnlyLost(
  groupIds: readonly ComponentId[],
  ...lostIds: ComponentId[]
): Condition {
  return {
    all: lostIds,
    operatingIds: groupIds.filter((id) => !lostIds.includes(id)),
  };
}

/** Of `groupIds`, those in `operatingIds` operate and the others are lost. */
export function matchOnlyOperating(
  groupIds: readonly ComponentId[],
  ...operatingIds: ComponentId[]
): Condition {
  return {
    operatingIds,
    all: groupIds.filter((id) => !operatingIds.includes(id)),
  };
}

/** `id` is in the failure set and the rest of `groupIds` operate. */
export function matchOnlyFailed(
  groupIds: readonly ComponentId[],
  id: ComponentId
): Condition {
  return {
    failedIds: [id],
    operatingIds: groupIds.filter((groupId) => groupId !== id),
  };
}

/** One of `groupIds` is lost and the others operate. */
export function matchExactlyOneLost(
  groupIds: readonly ComponentId[]
): Condition {
  return { anyOf: groupIds.map((id) => matchOnlyLost(groupIds, id)) };
}
