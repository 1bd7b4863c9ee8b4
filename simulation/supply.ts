import type { Source } from "@/types/component";
import type { ComponentId } from "@/types/condition";
import type { Levels, Supply } from "@/types/simulation";
import { FAILED, OPERATING, STANDBY, UNAVAILABLE } from "./levels";
import { getComponentIndex } from "./references";

export function compileSupply(
  source: Source,
  indexById: ReadonlyMap<ComponentId, number>
): Supply {
  if (typeof source === "string") {
    return {
      type: "component",
      id: source,
      index: getComponentIndex(indexById, source),
    };
  }
  if ("notFailed" in source) {
    const id = source.notFailed;
    return { type: "notFailed", id, index: getComponentIndex(indexById, id) };
  }
  const { sources, sourceLogic, minimumCount = 1 } = source;
  const isRoot = sources.length === 0;
  return {
    type: "group",
    children: sources.map((child) => compileSupply(child, indexById)),
    requiredCount:
      sourceLogic === "all" || isRoot ? sources.length : minimumCount,
    isPriority: sourceLogic === "priority",
  };
}

/** For a group: the highest level that `requiredCount` of its children reach. */
export function getSupplyLevel(supply: Supply, levels: Levels): number {
  if (supply.type !== "group") {
    const level = levels[supply.index];
    return supply.type === "notFailed" && level !== FAILED ? OPERATING : level;
  }
  let operatingCount = 0;
  let standbyCount = 0;
  for (const child of supply.children) {
    const level = getSupplyLevel(child, levels);
    if (level === OPERATING) {
      operatingCount += 1;
    } else if (level === STANDBY) {
      standbyCount += 1;
    }
  }
  if (operatingCount >= supply.requiredCount) {
    return OPERATING;
  }
  return operatingCount + standbyCount >= supply.requiredCount
    ? STANDBY
    : UNAVAILABLE;
}

function collectActiveSourceIds(
  supply: Supply,
  levels: Levels,
  activeIds: ComponentId[]
): void {
  if (supply.type !== "group") {
    if (levels[supply.index] === OPERATING && !activeIds.includes(supply.id)) {
      activeIds.push(supply.id);
    }
    return;
  }
  for (const child of supply.children) {
    if (getSupplyLevel(child, levels) === OPERATING) {
      collectActiveSourceIds(child, levels, activeIds);
      if (supply.isPriority) {
        return;
      }
    }
  }
}

/** The direct sources that carry an operating component with this `supply`. */
export function listActiveSourceIds(
  supply: Supply,
  levels: Levels
): ComponentId[] {
  const activeIds: ComponentId[] = [];
  collectActiveSourceIds(supply, levels, activeIds);
  return activeIds;
}
