import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import type { ComponentId } from "@/types/condition";
import type { AircraftState, CompiledAircraft } from "@/types/simulation";
import {
  combinedAlertInvariant,
  hydraulicAlertInvariant,
  ratAlertInvariant,
} from "./alertInvariants";
import { causeInvariant } from "./causeInvariant";
import { isReachable } from "./failureSets";
import { autopilotInvariant, modeInvariant } from "./flightControlInvariants";
import type { Invariant } from "./invariant";
import { mirrorInvariant } from "./mirrorInvariant";
import { supplyInvariant } from "./supplyInvariant";

/** Bounds memory and output when one error breaks millions of sets. */
export const MESSAGE_LIMIT = 20;

/** The invariants that read one evaluated state, cheap enough for all triples. */
export const STATE_INVARIANTS: readonly Invariant[] = [
  modeInvariant,
  autopilotInvariant,
  supplyInvariant,
  hydraulicAlertInvariant,
  ratAlertInvariant,
  combinedAlertInvariant,
];

export const ALL_INVARIANTS: readonly Invariant[] = [
  ...STATE_INVARIANTS,
  causeInvariant,
  mirrorInvariant,
];

export interface VerificationReport {
  checkedCount: number;
  /** The first `MESSAGE_LIMIT` violations. */
  messages: string[];
  /** Sets that a precondition makes unreachable. */
  skippedCount: number;
  violationCount: number;
}

/** Convergence is always checked, since `invariants` need a state. */
function listViolations(
  aircraft: CompiledAircraft,
  failedIds: readonly ComponentId[],
  invariants: readonly Invariant[]
): string[] {
  let state: AircraftState;
  try {
    state = evaluateAircraft(aircraft, failedIds);
  } catch (error) {
    return [`evaluation converges: ${error}`];
  }
  return invariants.flatMap(({ name, findViolation }) => {
    const violation = findViolation(state, aircraft);
    return violation ? `${name}: ${violation}` : [];
  });
}

/** Checks `invariants` on each reachable set. */
export function verifyFailureSets(
  aircraft: CompiledAircraft,
  failureSets: readonly ComponentId[][],
  invariants: readonly Invariant[]
): VerificationReport {
  const report: VerificationReport = {
    checkedCount: 0,
    skippedCount: 0,
    violationCount: 0,
    messages: [],
  };
  for (const failedIds of failureSets) {
    if (!isReachable(aircraft, failedIds)) {
      report.skippedCount += 1;
      continue;
    }
    report.checkedCount += 1;
    for (const violation of listViolations(aircraft, failedIds, invariants)) {
      report.violationCount += 1;
      if (report.messages.length < MESSAGE_LIMIT) {
        report.messages.push(`[${failedIds.join(" ")}] ${violation}`);
      }
    }
  }
  return report;
}
