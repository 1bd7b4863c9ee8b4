import { matchAnyOperating } from "@/systems/shared/sources";
import type { ComponentId, Condition } from "@/types/condition";
import {
  BACKUP_AIRSPEED,
  BACKUP_ALTITUDE,
  DISPLAY_IDS,
  GPS_IDS,
  IRU_IDS,
  ISFD,
  VOTED_AIRSPEED,
  VOTED_ALTITUDE,
} from "./ids";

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

/** `id` is in the failure set and the rest of `groupIds` operate. */
export function matchOnlyFailed(
  id: ComponentId,
  groupIds: readonly ComponentId[]
): Condition {
  return {
    failedIds: [id],
    operatingIds: groupIds.filter((groupId) => groupId !== id),
  };
}

/** `id` is failed or unavailable and the rest of `groupIds` operate. */
export function matchOnlyLost(
  id: ComponentId,
  groupIds: readonly ComponentId[]
): Condition {
  return {
    all: [id],
    operatingIds: groupIds.filter((groupId) => groupId !== id),
  };
}

export const ANY_DISPLAY_OPERATING = matchAnyOperating(...DISPLAY_IDS);

/** An AHRU gives a position only with GPS, so it is not a source of its own. */
export const POSITION_AVAILABLE = matchAnyOperating(...IRU_IDS, ...GPS_IDS);

export const ISFD_AIRSPEED_IN_USE: Condition = {
  all: [VOTED_AIRSPEED, BACKUP_AIRSPEED],
  operatingIds: [ISFD],
};

export const ISFD_ALTITUDE_IN_USE: Condition = {
  all: [VOTED_ALTITUDE, BACKUP_ALTITUDE],
  operatingIds: [ISFD],
};
