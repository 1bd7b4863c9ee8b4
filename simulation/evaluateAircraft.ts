import type { ComponentId } from "@/types/condition";
import type {
  AircraftState,
  CompiledAircraft,
  Levels,
} from "@/types/simulation";
import { selectAlerts } from "./alerts";
import { deriveComponentStates } from "./componentStates";
import { solveLevels } from "./solveLevels";

function selectSummary(
  aircraft: CompiledAircraft,
  levels: Levels,
  failureCount: number
): string | null {
  if (failureCount === 0) {
    return null;
  }
  const rule = aircraft.summaryRules.find(({ isMatch }) => isMatch(levels));
  const noun = failureCount === 1 ? "part" : "parts";
  return (
    rule?.sentence ?? `${failureCount} ${noun} failed — tap for consequences`
  );
}

/** The state of the whole aircraft. It depends on the set of `failedIds`, never their order. Throws on an unknown id. */
export function evaluateAircraft(
  aircraft: CompiledAircraft,
  failedIds: readonly ComponentId[]
): AircraftState {
  const { graph, content, normalState } = aircraft;
  const uniqueIds = [...new Set(failedIds)].sort();
  const levels = solveLevels(graph, uniqueIds, normalState.levels);
  const isAlertingAvailable = graph.getPredicate(content.alertingCondition)(
    levels
  );
  return {
    failedIds: uniqueIds,
    indexById: graph.indexById,
    levels,
    componentStates: deriveComponentStates(aircraft, levels),
    isAlertingAvailable,
    alerts: isAlertingAvailable ? selectAlerts(aircraft.alerts, levels) : [],
    summary: selectSummary(aircraft, levels, uniqueIds.length),
  };
}
