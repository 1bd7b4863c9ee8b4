import type { AlertDef, AlertLevel } from "@/types/content";
import type { CompiledAlert, Levels, SupplyGraph } from "@/types/simulation";
import { FAILED } from "./levels";
import { getComponentIndex, listConditionIds } from "./references";

/** Top of the EICAS list to bottom. */
const ALERT_LEVELS: readonly AlertLevel[] = [
  "warning",
  "caution",
  "advisory",
  "memo",
];

/** Groups `alerts` by level and keeps their order within each level. */
export function sortByLevel(alerts: readonly AlertDef[]): AlertDef[] {
  return ALERT_LEVELS.flatMap((level) =>
    alerts.filter((alert) => alert.level === level)
  );
}

export function compileAlerts(
  alerts: readonly AlertDef[],
  graph: SupplyGraph
): CompiledAlert[] {
  const alertById = new Map(alerts.map((alert) => [alert.id, alert]));
  return alerts.map((alert) => ({
    alert,
    isRaised: graph.getPredicate(alert.condition),
    inputIndexes: listConditionIds(alert.condition).map((id) =>
      getComponentIndex(graph.indexById, id)
    ),
    suppressors: alert.suppressedBy.map((suppressorId) => {
      const suppressor = alertById.get(suppressorId);
      if (!suppressor) {
        throw new Error(
          `Unknown alert id "${suppressorId}" in suppressedBy of "${alert.id}"`
        );
      }
      return graph.getPredicate(suppressor.condition);
    }),
  }));
}

/** Within a level, root messages come first: those whose condition names a failed component. */
export function selectAlerts(
  alerts: readonly CompiledAlert[],
  levels: Levels
): AlertDef[] {
  const rootAlerts: AlertDef[] = [];
  const consequentialAlerts: AlertDef[] = [];
  for (const { alert, isRaised, suppressors, inputIndexes } of alerts) {
    if (
      isRaised(levels) &&
      !suppressors.some((isSuppressing) => isSuppressing(levels))
    ) {
      const isRoot = inputIndexes.some((index) => levels[index] === FAILED);
      (isRoot ? rootAlerts : consequentialAlerts).push(alert);
    }
  }
  return sortByLevel([...rootAlerts, ...consequentialAlerts]);
}
