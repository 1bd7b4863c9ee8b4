import { HOT_BATTERY_BUS } from "@/systems/electrical/ids";
import { APU_FIRE_DETECTED, matchHoldArmed } from "@/systems/shared/conditions";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import {
  APU_BOTTLE,
  type BottleNumber,
  CARGO_BOTTLE_IDS,
  CARGO_HOLDS,
  getDischargeId,
  getEngineBottleId,
  getOtherBottleNumber,
  getSideIds,
  listDischargeIds,
} from "./ids";

/**
 * A fire is set and has been extinguished: by one bottle, or by both if it is
 * persistent. A set discharge counts as delivered, because its precondition
 * required a charged, powered bottle.
 */
export function matchEngineFireOut(side: Side): Condition {
  const { fire, persistentFire, fireSwitch } = getSideIds(side);
  const dischargeIds = listDischargeIds(side);
  return {
    failedIds: [fireSwitch],
    anyOf: [
      { failedIds: [persistentFire, ...dischargeIds] },
      {
        failedIds: [fire],
        notFailedIds: [persistentFire],
        allOf: [matchAnyFailed(...dischargeIds)],
      },
    ],
  };
}

/** A fire is set and not yet extinguished, whether or not it is detected. */
export function matchEngineFireBurning(side: Side): Condition {
  const { fire, persistentFire } = getSideIds(side);
  return {
    allOf: [matchAnyFailed(fire, persistentFire)],
    not: matchEngineFireOut(side),
  };
}

export function matchEngineFireDetected(side: Side): Condition {
  return {
    allOf: [matchEngineFireBurning(side)],
    operatingIds: [getSideIds(side).detection],
  };
}

/** Bottle `bottleNumber` can be discharged and the other engine bottle cannot. */
export function matchLastEngineBottle(bottleNumber: BottleNumber): Condition {
  return {
    operatingIds: [getEngineBottleId(bottleNumber)],
    all: [getEngineBottleId(getOtherBottleNumber(bottleNumber))],
  };
}

/** The bottle has been discharged into either engine. */
export function matchEngineBottleFired(bottleNumber: BottleNumber): Condition {
  return matchAnyFailed(
    ...SIDES.map((side) => getDischargeId(side, bottleNumber))
  );
}

export const APU_BOTTLE_FIRED: Condition = {
  allOf: [APU_FIRE_DETECTED],
  operatingIds: [HOT_BATTERY_BUS],
};

export const CARGO_BOTTLES_FIRED: Condition = {
  anyOf: CARGO_HOLDS.map(({ id }) => matchHoldArmed(id)),
  operatingIds: [HOT_BATTERY_BUS],
};

/** The APU bottle has fired, and was charged when it did. */
export const APU_AGENT_DELIVERED: Condition = {
  allOf: [APU_BOTTLE_FIRED],
  notFailedIds: [APU_BOTTLE],
};

/** No cargo bottle has both pressure and power. */
export const CARGO_AGENT_UNAVAILABLE: Condition = {
  anyOf: [{ failedIds: CARGO_BOTTLE_IDS }, { all: [HOT_BATTERY_BUS] }],
};
