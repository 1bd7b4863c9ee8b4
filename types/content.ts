import type { Component } from "./component";
import type { ComponentId, Condition } from "./condition";
import type { DrawingElement } from "./drawing";

export interface SystemCard {
  componentIds: readonly ComponentId[];
  drawingPaths: readonly DrawingElement[];
  /** The meaning of each abbreviation in the drawing. */
  glossary: Readonly<Record<string, string>>;
  id: string;
  /** Position in the Gallery, from 1. */
  order: number;
  /** Fits a phone header and a chip. */
  shortTitle: string;
  title: string;
  viewBox: { w: number; h: number };
}

export type AlertLevel = "warning" | "caution" | "advisory" | "memo";

export type AuralId = "fire-bell" | "wailer" | "siren" | "beeper";

export interface AlertDef {
  aural: AuralId | null;
  cardId: string;
  condition: Condition;
  /** Equal to `text`, which is unique. */
  id: string;
  level: AlertLevel;
  /** The line in plain words. */
  meaning: string;
  /** Ids of alerts that hide this one while their own condition holds. */
  suppressedBy: readonly string[];
  text: string;
}

/** Whether a sentence reports something lost, limited or kept. */
export type Outcome = "lost" | "limited" | "kept";

export interface Effect {
  /** The owning card first, then other cards that show the effect. */
  cardIds: readonly string[];
  id: string;
  outcome: Outcome;
  severity: "info" | "backup" | "mode";
  text: string;
  trigger: Condition;
}

export interface SummaryRule {
  condition: Condition;
  /** The highest matching priority wins. Ties go to content order. */
  priority: number;
  sentence: string;
}

export type OpenPointKind = "not-specified" | "not-confirmed";

export interface OpenPoint {
  componentId: ComponentId;
  /** When the Consequence sheet shows it. Without one: while the component differs from the normal aircraft. */
  condition?: Condition;
  id: string;
  kind: OpenPointKind;
  note: string;
}

export interface CapabilityVerdict {
  outcome: Outcome;
  text: string;
}

export interface CapabilityRule extends CapabilityVerdict {
  condition: Condition;
}

/** Something the crew can still do, such as lower the gear. */
export interface Capability {
  /** Applies when no rule matches. */
  defaultVerdict: CapabilityVerdict;
  name: string;
  /** The first match wins. */
  rules: readonly CapabilityRule[];
}

export interface ScenarioStep {
  /** The complete failure set of this step. */
  failedIds: readonly ComponentId[];
  text: string;
  title: string;
}

export interface Scenario {
  /** Card tags, `primaryCardId` first. */
  cardIds: readonly string[];
  description: string;
  failedIds: readonly ComponentId[];
  /** Permanent: users' quiz records hold it. */
  id: string;
  primaryCardId: string;
  /** What the quiz asks the user to work out. */
  prompt: string;
  /** The sentence with which the quiz names the failure. */
  question: string;
  quizzable: boolean;
  /** Guided scenarios only. One step has the scenario's own `failedIds`. */
  steps?: readonly ScenarioStep[];
  title: string;
}

/** The rule tables of one system, or of the whole aircraft. */
export interface ContentTables {
  alerts: readonly AlertDef[];
  components: readonly Component[];
  effects: readonly Effect[];
  openPoints: readonly OpenPoint[];
  summaryRules: readonly SummaryRule[];
}

export interface SystemContent extends ContentTables {
  card: SystemCard;
}

export interface AircraftContent extends ContentTables {
  /** While this does not hold there is no EICAS line, lamp or aural. */
  alertingCondition: Condition;
  /** In Gallery order. */
  cards: readonly SystemCard[];
}
