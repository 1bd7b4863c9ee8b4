import type { ComponentId } from "@/types/condition";
import type {
  CompiledComponent,
  Levels,
  SupplyGraph,
} from "@/types/simulation";
import { FAILED, OPERATING, STANDBY, UNAVAILABLE } from "./levels";
import { getComponentIndex } from "./references";
import { getSupplyLevel } from "./supply";

const PASS_LIMIT = 100;

/** The working arrays of one evaluation, by component index. */
interface Solver {
  activatedFlags: Uint8Array;
  /** 1 where an input changed since the level was last computed. */
  dirtyFlags: Uint8Array;
  graph: SupplyGraph;
  levels: Levels;
  normalLevels: Levels;
}

function computeLevel(solver: Solver, node: CompiledComponent): number {
  const { levels } = solver;
  if (levels[node.index] === FAILED) {
    return FAILED;
  }
  if (node.component.role !== "part") {
    return STANDBY;
  }
  if (node.isInhibited?.(levels)) {
    return UNAVAILABLE;
  }
  const supplyLevel = getSupplyLevel(node.supply, levels);
  const isIdle =
    node.shouldActivate !== null && solver.activatedFlags[node.index] === 0;
  const level = isIdle ? Math.min(supplyLevel, STANDBY) : supplyLevel;
  // A part that normally operates is lost, not idle, when only standby sources are left.
  return level === STANDBY && solver.normalLevels[node.index] === OPERATING
    ? UNAVAILABLE
    : level;
}

/** One pass in dependency order. Only a cycle leaves dirty components behind. */
function propagateLevels(solver: Solver): void {
  const { graph, levels, dirtyFlags } = solver;
  const { nodes } = graph;
  for (let index = 0; index < nodes.length; index += 1) {
    if (dirtyFlags[index] === 0) {
      continue;
    }
    dirtyFlags[index] = 0;
    const node = nodes[index];
    const level = computeLevel(solver, node);
    if (level !== levels[index]) {
      levels[index] = level;
      for (const dependentIndex of node.dependentIndexes) {
        dirtyFlags[dependentIndex] = 1;
      }
    }
  }
}

/** Switches each of `nodes` by its condition. A latched unit never switches off. */
function switchStandbyUnits(
  solver: Solver,
  nodes: readonly CompiledComponent[]
): void {
  const { levels, activatedFlags, dirtyFlags } = solver;
  for (const { index, component, shouldActivate } of nodes) {
    const isHeld = component.isLatched && activatedFlags[index] === 1;
    const activatedFlag = isHeld || shouldActivate?.(levels) ? 1 : 0;
    if (activatedFlag !== activatedFlags[index]) {
      activatedFlags[index] = activatedFlag;
      dirtyFlags[index] = 1;
    }
  }
}

function isSettled(solver: Solver): boolean {
  return !solver.dirtyFlags.includes(1);
}

/**
 * Iterates to a fixed point from "everything unavailable", so a cycle without a
 * root stays unavailable. Latched units wait until the unlatched ones have
 * settled: a demand pump that saves a system must not deploy the RAT.
 */
export function solveLevels(
  graph: SupplyGraph,
  failedIds: readonly ComponentId[],
  normalLevels: Levels
): Levels {
  const componentCount = graph.nodes.length;
  const solver: Solver = {
    graph,
    normalLevels,
    levels: new Uint8Array(componentCount).fill(UNAVAILABLE),
    activatedFlags: new Uint8Array(componentCount),
    dirtyFlags: new Uint8Array(componentCount).fill(1),
  };
  for (const id of failedIds) {
    solver.levels[getComponentIndex(graph.indexById, id)] = FAILED;
  }
  for (let passCount = 0; passCount < PASS_LIMIT; passCount += 1) {
    propagateLevels(solver);
    if (isSettled(solver)) {
      switchStandbyUnits(solver, graph.unlatchedNodes);
    }
    if (isSettled(solver)) {
      switchStandbyUnits(solver, graph.latchedNodes);
    }
    if (isSettled(solver)) {
      return solver.levels;
    }
  }
  throw new Error(
    `No fixed point after ${PASS_LIMIT} passes for failedIds [${failedIds.join(", ")}]`
  );
}
