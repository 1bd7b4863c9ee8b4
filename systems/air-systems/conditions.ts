import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import { matchAnyLost, matchAnyOperating } from "@/systems/shared/sources";
import type { ComponentId, Condition } from "@/types/condition";
import { AFT, FORWARD, getSideIds, PACK_IDS } from "./ids";

function listCompressorIds(side: Side): ComponentId[] {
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

const THREE_COMPRESSORS_LOST: Condition = {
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
      allOf: [
        TWO_COMPRESSORS_LOST,
        matchAnyOperating(FORWARD.overrideValve, AFT.overrideValve),
      ],
    },
  ],
};

/** The pack runs without its air cycle machine. */
export function matchStandbyCooling(side: Side): Condition {
  const { airCycleMachine, pack } = getSideIds(side);
  return { failedIds: [airCycleMachine], operatingIds: [pack] };
}
