import type { Component } from "@/types/component";
import type { ComponentId, Condition } from "@/types/condition";
import type {
  CompiledComponent,
  Predicate,
  SupplyGraph,
} from "@/types/simulation";
import { compileCondition } from "./compileCondition";
import {
  getComponentIndex,
  listConditionIds,
  listSourceIds,
} from "./references";
import { compileSupply } from "./supply";

function listLevelInputIds(component: Component): ComponentId[] {
  return [
    ...listSourceIds(component.sources),
    ...listConditionIds(component.inhibitCondition),
  ];
}

/** Depth-first post-order: inputs come first, and a cycle is cut where the search re-enters it. */
function sortByDependency(components: readonly Component[]): Component[] {
  const unvisitedById = new Map(
    components.map((component) => [component.id, component])
  );
  const sortedComponents: Component[] = [];

  function visitComponent(id: ComponentId): void {
    const component = unvisitedById.get(id);
    if (!component) {
      return;
    }
    unvisitedById.delete(id);
    for (const inputId of listLevelInputIds(component)) {
      visitComponent(inputId);
    }
    sortedComponents.push(component);
  }

  for (const { id } of components) {
    visitComponent(id);
  }
  return sortedComponents;
}

function listDependentIndexes(
  components: readonly Component[],
  indexById: ReadonlyMap<ComponentId, number>
): number[][] {
  const dependentIndexes = components.map((): number[] => []);
  for (const [index, component] of components.entries()) {
    const inputIds = [
      ...listLevelInputIds(component),
      ...listConditionIds(component.degradationCondition),
    ];
    for (const inputId of new Set(inputIds)) {
      dependentIndexes[getComponentIndex(indexById, inputId)].push(index);
    }
  }
  return dependentIndexes;
}

export function compileGraph(
  unsortedComponents: readonly Component[]
): SupplyGraph {
  const components = sortByDependency(unsortedComponents);
  const indexById = new Map(components.map(({ id }, index) => [id, index]));
  const supplies = components.map((component) =>
    compileSupply(component, indexById)
  );
  const dependentIndexes = listDependentIndexes(components, indexById);
  const predicateCache = new WeakMap<Condition, Predicate>();

  function getPredicate(condition: Condition): Predicate {
    const predicate =
      predicateCache.get(condition) ??
      compileCondition(condition, { indexById, supplies });
    predicateCache.set(condition, predicate);
    return predicate;
  }

  const nodes = components.map((component, index): CompiledComponent => {
    const { activationCondition, inhibitCondition, degradationCondition } =
      component;
    return {
      component,
      index,
      supply: supplies[index],
      dependentIndexes: dependentIndexes[index],
      shouldActivate: activationCondition
        ? getPredicate(activationCondition)
        : null,
      isInhibited: inhibitCondition ? getPredicate(inhibitCondition) : null,
      isDegraded: degradationCondition
        ? getPredicate(degradationCondition)
        : null,
    };
  });
  const standbyNodes = nodes.filter((node) => node.shouldActivate);
  return {
    nodes,
    indexById,
    getPredicate,
    latchedNodes: standbyNodes.filter((node) => node.component.isLatched),
    unlatchedNodes: standbyNodes.filter((node) => !node.component.isLatched),
  };
}
