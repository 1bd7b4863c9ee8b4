import { matchAnyOperating } from "@/systems/shared/groupConditions";
import { getOppositeSide, type Side } from "@/systems/shared/sides";
import { createPair, listPairs } from "@/systems/shared/sources";
import type { ComponentId, Condition } from "@/types/condition";
import {
  CENTER_EMPTY,
  CENTER_PUMP_IDS,
  getSideIds,
  JETTISON_SYSTEM,
  MAIN_JETTISON,
  MAIN_PUMP_IDS,
  SCAVENGE,
} from "./ids";

export const ALL_PUMPS_LOST: Condition = {
  all: [...MAIN_PUMP_IDS, ...CENTER_PUMP_IDS],
};

/** Excludes `CENTER_EMPTY`, with which both pumps are off in normal operation. */
export const CENTER_PUMPS_LOST: Condition = {
  all: CENTER_PUMP_IDS,
  notFailedIds: [CENTER_EMPTY],
};

export const CENTER_FUEL_UNUSABLE: Condition = {
  ...CENTER_PUMPS_LOST,
  notOperatingIds: [SCAVENGE],
};

/** At least one tank has a working path to a jettison nozzle. */
export const JETTISON_AVAILABLE: Condition = {
  none: [JETTISON_SYSTEM],
  anyOf: [matchAnyOperating(...CENTER_PUMP_IDS), { none: [MAIN_JETTISON] }],
};

/** At least one of `pumpIds` supplies at least one of `manifoldIds`. */
export function matchAnyFeeding(
  pumpIds: readonly ComponentId[],
  manifoldIds: readonly ComponentId[]
): Condition {
  return {
    anyOf: listPairs(pumpIds, manifoldIds).map((pair) => ({
      supplyPairs: [pair],
    })),
  };
}

/** The engine of `engineSide` runs on the main pumps of `tankSide`. */
export function matchMainTankFeed(tankSide: Side, engineSide: Side): Condition {
  const { forwardPump, aftPump } = getSideIds(tankSide);
  const { engine, manifold } = getSideIds(engineSide);
  return {
    ...matchAnyFeeding([forwardPump, aftPump], [manifold]),
    operatingIds: [engine],
  };
}

/** The center pump of `side` supplies both running engines. */
export function matchCenterCrossfeed(side: Side): Condition {
  const { engine, centerPump } = getSideIds(side);
  const oppositeIds = getSideIds(getOppositeSide(side));
  return {
    operatingIds: [engine, oppositeIds.engine],
    supplyPairs: [createPair(centerPump, oppositeIds.manifold)],
  };
}

/** `side` leaks and the opposite side does not. */
export function matchSingleLeak(side: Side): Condition {
  return {
    failedIds: [getSideIds(side).leak],
    notFailedIds: [getSideIds(getOppositeSide(side)).leak],
  };
}
