import type { ComponentId, Condition } from "./condition";

export type ComponentKind =
  | "engine"
  | "generator"
  | "bus"
  | "pump"
  | "computer"
  | "valve"
  | "surface"
  | "bottle"
  | "other";

/** An event is a fire or leak, an action is a crew switch. All three are stored in `failedIds`. */
export type ComponentRole = "part" | "event" | "action";

export type ComponentStatus =
  | "normal"
  | "degraded"
  | "backup"
  | "standby"
  | "unavailable"
  | "failed";

/** `priority` is `any` in which only the first operating source carries the load. */
export type SourceLogic = "any" | "all" | "priority";

export interface SourceGroup {
  /** With `any`: the number of sources needed. Defaults to 1. */
  minimumCount?: number;
  sourceLogic: SourceLogic;
  sources: readonly Source[];
}

/** `notFailed` needs a part intact but not running, which cuts a self-sustaining loop. */
export type Source = ComponentId | SourceGroup | { notFailed: ComponentId };

export interface Precondition {
  condition: Condition;
  /** Tells the user what is needed first. */
  requirement: string;
}

export interface StatusLabelRule {
  condition: Condition;
  label: string;
}

export interface Component {
  /** Button text of an event or action, such as "Pull fire switch". */
  actionLabels?: { set: string; clear: string };
  /** Makes this a standby unit that runs only while the condition holds. */
  activationCondition?: Condition;
  cardId: string;
  /** Degraded while this holds, in addition to losing a source that normally carries it. */
  degradationCondition?: Condition;
  description: string;
  failable: boolean;
  /** Permanent: users' saved data holds it. */
  id: ComponentId;
  /** Unavailable while this holds. */
  inhibitCondition?: Condition;
  /** Once activated, stays activated for the rest of the evaluation. */
  isLatched?: boolean;
  /** For a mode, which is either in force or not. */
  isNeverDegraded?: boolean;
  kind: ComponentKind;
  name: string;
  /** Clearing that action clears this one. */
  parentActionId?: ComponentId;
  /** Checked only when the user sets this action. */
  precondition?: Precondition;
  role: ComponentRole;
  sourceCitation: string;
  sourceLogic: SourceLogic;
  sources: readonly Source[];
  /** Status wording that depends on other parts. The first match wins over `statusLabels`. */
  statusLabelRules?: readonly StatusLabelRule[];
  /** Replaces the default wording of a status, such as "No pressure" for `unavailable`. */
  statusLabels?: Partial<Record<ComponentStatus, string>>;
  /** How this backup came to run, such as "Started on low pressure". Lists it on the Consequence sheet. */
  takeoverText?: string;
}
