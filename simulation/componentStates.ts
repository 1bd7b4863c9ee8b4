import type { ComponentStatus } from "@/types/component";
import type { ComponentId, SupplyPair } from "@/types/condition";
import type {
  AircraftState,
  CompiledAircraft,
  CompiledComponent,
  ComponentState,
  Levels,
} from "@/types/simulation";
import { OPERATING } from "./levels";
import { getComponentIndex } from "./references";
import { listActiveSourceIds } from "./supply";

const STATUS_BY_LEVEL: readonly ComponentStatus[] = [
  "failed",
  "unavailable",
  "standby",
  "normal",
];

/** The state that `levels` alone gives: an operating component counts as normal. */
export function createComponentState(
  node: CompiledComponent,
  levels: Levels
): ComponentState {
  const level = levels[node.index];
  return {
    status: STATUS_BY_LEVEL[level],
    activeSourceIds:
      level === OPERATING ? listActiveSourceIds(node.supply, levels) : [],
  };
}

function getOperatingStatus(
  node: CompiledComponent,
  levels: Levels,
  activeSourceIds: readonly ComponentId[],
  normalState: AircraftState
): ComponentStatus {
  if (normalState.levels[node.index] !== OPERATING) {
    return "backup";
  }
  if (node.component.isNeverDegraded) {
    return "normal";
  }
  const normalSourceIds =
    normalState.componentStates[node.index].activeSourceIds;
  const hasLostSource = normalSourceIds.some(
    (id) => !activeSourceIds.includes(id)
  );
  return hasLostSource || node.isDegraded?.(levels) ? "degraded" : "normal";
}

/** Components whose own level and inputs are as on the normal aircraft keep its state object. */
export function deriveComponentStates(
  { graph, normalState }: CompiledAircraft,
  levels: Levels
): ComponentState[] {
  const changedFlags = new Uint8Array(levels.length);
  for (const { index, dependentIndexes } of graph.nodes) {
    if (levels[index] !== normalState.levels[index]) {
      changedFlags[index] = 1;
      for (const dependentIndex of dependentIndexes) {
        changedFlags[dependentIndex] = 1;
      }
    }
  }
  return graph.nodes.map((node, index) => {
    if (changedFlags[index] === 0) {
      return normalState.componentStates[index];
    }
    const componentState = createComponentState(node, levels);
    if (levels[index] === OPERATING) {
      componentState.status = getOperatingStatus(
        node,
        levels,
        componentState.activeSourceIds,
        normalState
      );
    }
    return componentState;
  });
}

export function getComponentState(
  state: AircraftState,
  id: ComponentId
): ComponentState {
  return state.componentStates[getComponentIndex(state.indexById, id)];
}

export function getStatus(
  state: AircraftState,
  id: ComponentId
): ComponentStatus {
  return getComponentState(state, id).status;
}

export function isOperating(status: ComponentStatus): boolean {
  return status === "normal" || status === "degraded" || status === "backup";
}

export function isLost(status: ComponentStatus): boolean {
  return status === "failed" || status === "unavailable";
}

export function isSupplyActive(
  state: AircraftState,
  { sourceId, targetId }: SupplyPair
): boolean {
  return getComponentState(state, targetId).activeSourceIds.includes(sourceId);
}

export function differsFromNormal(
  aircraft: CompiledAircraft,
  state: AircraftState,
  id: ComponentId
): boolean {
  return getStatus(state, id) !== getStatus(aircraft.normalState, id);
}
