import { MAIN_AC } from "@/systems/electrical/ids";
import { matchHoldArmed } from "@/systems/shared/conditions";
import {
  matchAnyFailed,
  matchAnyLost,
  matchAnyOperating,
} from "@/systems/shared/groupConditions";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import type { ComponentId, Condition } from "@/types/condition";
import { getSideIds, OVERRIDE_VALVE_IDS, PACK_IDS, SECTIONS } from "./ids";

export function listCompressorIds(side: Side): ComponentId[] {
  const { compressor1, compressor2 } = getSideIds(side);
  return [compressor1, compressor2];
}

// In both counts, a lost pack counts as two lost compressors.
const TWO_COMPRESSORS_LOST: Condition = {
  anyOf: [
    matchAnyLost(...PACK_IDS),
    { atLeast: { minimumCount: 2, ids: SIDES.flatMap(listCompressorIds) } },
  ],
};

export const THREE_COMPRESSORS_LOST: Condition = {
  anyOf: SIDES.map((side) => ({
    all: [getSideIds(side).pack],
    ...matchAnyLost(...listCompressorIds(getOppositeSide(side))),
  })),
};

/** Too little air comes in to hold cabin pressure at high altitude. */
export const PACK_ALTITUDE_LIMITED: Condition = {
  anyOf: [
    THREE_COMPRESSORS_LOST,
    {
      allOf: [TWO_COMPRESSORS_LOST, matchAnyOperating(...OVERRIDE_VALVE_IDS)],
    },
  ],
};

/** The loop is lost to a leak or a pump failure, rather than only to dead buses. */
export function matchLoopFault(side: Side): Condition {
  const { liquidLoop, liquidPump1, liquidPump2 } = getSideIds(side);
  return {
    all: [liquidLoop],
    operatingIds: [MAIN_AC],
    ...matchAnyFailed(liquidLoop, liquidPump1, liquidPump2),
  };
}

export const BOTH_LOOPS_LOST: Condition = {
  all: SIDES.map((side) => getSideIds(side).liquidLoop),
  operatingIds: [MAIN_AC],
};

/** The pack runs without its air cycle machine. */
export function matchStandbyCooling(side: Side): Condition {
  const { airCycleMachine, pack } = getSideIds(side);
  return { failedIds: [airCycleMachine], operatingIds: [pack] };
}

export const ANY_HOLD_ARMED: Condition = {
  anyOf: SECTIONS.map(({ id }) => matchHoldArmed(id)),
};
