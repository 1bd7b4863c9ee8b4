import { aircraft } from "@/data/aircraft";
import { listPairs } from "@/simulation/listPairs";
import type { ComponentId } from "@/types/condition";
import {
  STATE_INVARIANTS,
  type VerificationReport,
  verifyFailureSets,
} from "@/verification/verifyFailureSets";

/** Checks `firstId` together with every pair of `otherIds`. */
export function verifyBatch(
  firstId: ComponentId,
  otherIds: readonly ComponentId[]
): VerificationReport {
  const triples = listPairs(otherIds).map((pair) => [firstId, ...pair]);
  return verifyFailureSets(aircraft, triples, STATE_INVARIANTS);
}
