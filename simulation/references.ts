import type { Source } from "@/types/component";
import type { ComponentId, Condition } from "@/types/condition";

/** Every component id that `sources` names, nested groups included. */
export function listSourceIds(sources: readonly Source[]): ComponentId[] {
  return sources.flatMap((source) => {
    if (typeof source === "string") {
      return source;
    }
    return "notFailed" in source
      ? source.notFailed
      : listSourceIds(source.sources);
  });
}

/** Every component id that `condition` names, nested conditions included. */
export function listConditionIds(
  condition: Condition | undefined
): ComponentId[] {
  if (!condition) {
    return [];
  }
  return [
    condition.all,
    condition.none,
    condition.operatingIds,
    condition.notOperatingIds,
    condition.failedIds,
    condition.notFailedIds,
    condition.atLeast?.ids,
    condition.supplyPairs?.flatMap((pair) => [pair.sourceId, pair.targetId]),
    condition.anyOf?.flatMap(listConditionIds),
    condition.allOf?.flatMap(listConditionIds),
    listConditionIds(condition.not),
  ].flatMap((ids) => ids ?? []);
}

export function getComponentIndex(
  indexById: ReadonlyMap<ComponentId, number>,
  id: ComponentId
): number {
  const index = indexById.get(id);
  if (index === undefined) {
    throw new Error(`Unknown component id "${id}"`);
  }
  return index;
}
