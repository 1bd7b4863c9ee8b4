import type { AircraftContent } from "@/types/content";
import type { CompiledAircraft } from "@/types/simulation";
import { compileAlerts, selectAlerts } from "./alerts";
import { compileGraph } from "./compileGraph";
import { createComponentState } from "./componentStates";
import { STANDBY } from "./levels";
import { solveLevels } from "./solveLevels";

/** Resolves ids to indexes and evaluates the normal aircraft as the baseline. Throws on an unknown id. */
export function compileAircraft(content: AircraftContent): CompiledAircraft {
  const graph = compileGraph(content.components);
  const alerts = compileAlerts(content.alerts, graph);
  // The baseline has no baseline of its own, so no part counts as normally operating yet.
  const levels = solveLevels(
    graph,
    [],
    new Uint8Array(graph.nodes.length).fill(STANDBY)
  );
  return {
    content,
    graph,
    alerts,
    summaryRules: [...content.summaryRules]
      .sort((first, second) => second.priority - first.priority)
      .map(({ condition, sentence }) => ({
        isMatch: graph.getPredicate(condition),
        sentence,
      })),
    normalState: {
      failedIds: [],
      indexById: graph.indexById,
      levels,
      componentStates: graph.nodes.map((node) =>
        createComponentState(node, levels)
      ),
      isAlertingAvailable: graph.getPredicate(content.alertingCondition)(
        levels
      ),
      alerts: selectAlerts(alerts, levels),
      summary: null,
    },
  };
}
