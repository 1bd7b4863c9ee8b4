import type { Component, ComponentStatus } from "./component";
import type { ComponentId, Condition } from "./condition";
import type { AircraftContent, AlertDef } from "./content";

/** One level per component index. See `simulation/levels.ts`. */
export type Levels = Uint8Array;

export type Predicate = (levels: Levels) => boolean;

/** A `Source` with ids resolved to indexes. */
export type Supply =
  | { type: "component" | "notFailed"; id: ComponentId; index: number }
  | {
      type: "group";
      children: readonly Supply[];
      requiredCount: number;
      isPriority: boolean;
    };

export interface CompiledComponent {
  component: Component;
  /** Components whose level or status reads this one. */
  dependentIndexes: readonly number[];
  index: number;
  isDegraded: Predicate | null;
  isInhibited: Predicate | null;
  shouldActivate: Predicate | null;
  supply: Supply;
}

export interface SupplyGraph {
  /** Returns the predicate of `condition`, compiled on first use. */
  getPredicate: (condition: Condition) => Predicate;
  indexById: ReadonlyMap<ComponentId, number>;
  latchedNodes: readonly CompiledComponent[];
  /** Sources come before the components that they supply, cycles aside. */
  nodes: readonly CompiledComponent[];
  unlatchedNodes: readonly CompiledComponent[];
}

export interface CompiledAlert {
  alert: AlertDef;
  /** Components that the condition names. */
  inputIndexes: readonly number[];
  isRaised: Predicate;
  suppressors: readonly Predicate[];
}

export interface ComponentState {
  /** The direct sources that carry the component. Empty unless it is operating. */
  activeSourceIds: readonly ComponentId[];
  status: ComponentStatus;
}

/** Read components through `getStatus` and `getComponentState`. */
export interface AircraftState {
  /** The lines shown: by level, root messages first, then in content order. */
  alerts: readonly AlertDef[];
  componentStates: readonly ComponentState[];
  /** Sorted and unique. */
  failedIds: readonly ComponentId[];
  indexById: ReadonlyMap<ComponentId, number>;
  isAlertingAvailable: boolean;
  levels: Levels;
  /** Null with no failure set. */
  summary: string | null;
}

export interface CompiledAircraft {
  alerts: readonly CompiledAlert[];
  content: AircraftContent;
  graph: SupplyGraph;
  normalState: AircraftState;
  /** Highest priority first. */
  summaryRules: readonly { isMatch: Predicate; sentence: string }[];
}
