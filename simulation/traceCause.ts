import type { ComponentId } from "@/types/condition";
import type {
  AircraftState,
  CompiledAircraft,
  CompiledComponent,
  Levels,
  Supply,
} from "@/types/simulation";
import {
  differsFromNormal,
  getComponentState,
  getStatus,
  isLost,
} from "./componentStates";
import { listConditionCauseIds } from "./conditionCauses";
import { evaluateAircraft } from "./evaluateAircraft";
import { FAILED } from "./levels";
import { getNode } from "./lookup";
import { getSupplyLevel } from "./supply";

/** How a component's status follows from its causes. `set` is a failure that the user set, and has none. */
type CauseRelation = "set" | "lostSupply" | "gainedSupply" | "condition";

export interface CauseStep {
  causeIds: readonly ComponentId[];
  /** The state in which the causes hold. For a latched unit, that can be the state before it started. */
  causeState: AircraftState;
  componentId: ComponentId;
  relation: CauseRelation;
  /** The state in which the component has the status that is explained. */
  state: AircraftState;
}

type DirectCause = Pick<CauseStep, "relation" | "causeIds">;

/** The lost sources that keep `supply` below `requiredLevel`. */
function listMissingSourceIds(
  supply: Supply,
  levels: Levels,
  requiredLevel: number
): ComponentId[] {
  if (getSupplyLevel(supply, levels) >= requiredLevel) {
    return [];
  }
  if (supply.type !== "group") {
    return [supply.id];
  }
  const missingChildren = supply.children.filter(
    (child) => getSupplyLevel(child, levels) < requiredLevel
  );
  const failedChildren = missingChildren.filter(
    (child) => getSupplyLevel(child, levels) === FAILED
  );
  // Where all sources are needed, one loss explains it. The user's own failures are the shortest explanation.
  const sufficientChildren =
    failedChildren.length > 0 ? failedChildren : missingChildren.slice(0, 1);
  const children =
    supply.requiredCount === supply.children.length
      ? sufficientChildren
      : missingChildren;
  return children.flatMap((child) =>
    listMissingSourceIds(child, levels, requiredLevel)
  );
}

/** The explanations of the status of `node`, in priority order. Some may have no causes. */
function listCandidateCauses(
  aircraft: CompiledAircraft,
  state: AircraftState,
  node: CompiledComponent
): DirectCause[] {
  const { id, inhibitCondition, activationCondition, degradationCondition } =
    node.component;
  const { status, activeSourceIds } = getComponentState(state, id);
  const normalSourceIds = getComponentState(
    aircraft.normalState,
    id
  ).activeSourceIds;
  const activation: DirectCause = {
    relation: "condition",
    causeIds: listConditionCauseIds(aircraft, state, activationCondition),
  };
  const newSupply: DirectCause = {
    relation: "gainedSupply",
    causeIds: activeSourceIds.filter(
      (sourceId) => getStatus(state, sourceId) === "backup"
    ),
  };
  switch (status) {
    case "unavailable":
      return [
        {
          relation: "condition",
          causeIds: listConditionCauseIds(aircraft, state, inhibitCondition),
        },
        {
          relation: "lostSupply",
          causeIds: listMissingSourceIds(
            node.supply,
            state.levels,
            aircraft.normalState.levels[node.index]
          ).filter((sourceId) => isLost(getStatus(state, sourceId))),
        },
        activation,
      ];
    case "degraded":
      return [
        {
          relation: "lostSupply",
          causeIds: normalSourceIds.filter((sourceId) =>
            isLost(getStatus(state, sourceId))
          ),
        },
        {
          relation: "condition",
          causeIds: listConditionCauseIds(
            aircraft,
            state,
            degradationCondition
          ),
        },
        newSupply,
      ];
    case "backup":
      return [activation, newSupply];
    default:
      return [];
  }
}

/** A latched unit can remove its own trigger, as when the RAT repowers the TRUs. Returns a state that still shows it. */
function findTriggerState(
  aircraft: CompiledAircraft,
  state: AircraftState,
  node: CompiledComponent
): AircraftState {
  const { component, shouldActivate } = node;
  if (
    !component.isLatched ||
    getStatus(state, component.id) !== "backup" ||
    shouldActivate?.(state.levels)
  ) {
    return state;
  }
  const otherLatchedNodes = aircraft.graph.latchedNodes.filter(
    (other) => other !== node
  );
  const earlierStates = [[], otherLatchedNodes].map((latchedNodes) =>
    evaluateAircraft(
      { ...aircraft, graph: { ...aircraft.graph, latchedNodes } },
      state.failedIds
    )
  );
  return earlierStates.find(({ levels }) => shouldActivate?.(levels)) ?? state;
}

/** The chain from what the user failed to `id`, causes first. Empty if `id` is as on the normal aircraft. */
export function traceCause(
  aircraft: CompiledAircraft,
  finalState: AircraftState,
  id: ComponentId
): CauseStep[] {
  const steps: CauseStep[] = [];
  const visitedIds = new Set<ComponentId>();

  function visitComponent(
    state: AircraftState,
    componentId: ComponentId
  ): void {
    if (
      visitedIds.has(componentId) ||
      !differsFromNormal(aircraft, state, componentId)
    ) {
      return;
    }
    visitedIds.add(componentId);
    const node = getNode(aircraft, componentId);
    const causeState = findTriggerState(aircraft, state, node);
    const cause: DirectCause | undefined =
      causeState === state
        ? listCandidateCauses(aircraft, state, node).find(
            (candidate) => candidate.causeIds.length > 0
          )
        : {
            relation: "condition",
            causeIds: listConditionCauseIds(
              aircraft,
              causeState,
              node.component.activationCondition
            ),
          };
    const causeIds = [...new Set(cause?.causeIds)];
    for (const causeId of causeIds) {
      visitComponent(causeState, causeId);
    }
    steps.push({
      componentId,
      state,
      causeState,
      causeIds,
      relation: cause?.relation ?? "set",
    });
  }

  visitComponent(finalState, id);
  return steps;
}
