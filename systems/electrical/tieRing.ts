import { createPair } from "@/systems/shared/sources";
import type { ComponentId, SupplyPair } from "@/types/condition";
import { BUS_SOURCE_IDS, CHANNELS, L1, L2, R1, R2 } from "./channels";
import { LEFT_APU_GENERATOR, RIGHT_APU_GENERATOR } from "./ids";

/** The generators in the order in which they join the ring of bus ties. */
const RING: readonly ComponentId[] = [
  L1.generator,
  L2.generator,
  LEFT_APU_GENERATOR,
  R1.generator,
  R2.generator,
  RIGHT_APU_GENERATOR,
];

function countStepsForward(startId: ComponentId, endId: ComponentId): number {
  return (
    (RING.indexOf(endId) - RING.indexOf(startId) + RING.length) % RING.length
  );
}

/** Whether the shorter route between two generators includes the tie that follows `tieStartId`. */
function isTieOnRoute(
  firstId: ComponentId,
  secondId: ComponentId,
  tieStartId: ComponentId
): boolean {
  const isForwardShorter =
    countStepsForward(firstId, secondId) <= RING.length / 2;
  const [startId, endId] = isForwardShorter
    ? [firstId, secondId]
    : [secondId, firstId];
  return (
    countStepsForward(startId, tieStartId) < countStepsForward(startId, endId)
  );
}

/** The routes through the tie between `tieStartId` and the next generator on the ring. */
export function listTiePairs(tieStartId: ComponentId): SupplyPair[] {
  return CHANNELS.flatMap(({ name, generator, bus }) =>
    BUS_SOURCE_IDS[name]
      .filter((sourceId) => isTieOnRoute(sourceId, generator, tieStartId))
      .map((sourceId) => createPair(sourceId, bus))
  );
}
