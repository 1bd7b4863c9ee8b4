import type { Component } from "@/types/component";
import type {
  AlertDef,
  Effect,
  OpenPoint,
  SummaryRule,
  SystemCard,
  SystemContent,
} from "@/types/content";
import type { DrawingElement } from "@/types/drawing";

export const VIEW_BOX = { w: 360, h: 450 } as const;

/** `Entry` without the `Derived` fields, and with the `Defaulted` fields optional. */
type Definition<
  Entry,
  Derived extends keyof Entry,
  Defaulted extends keyof Entry = never,
> = Entry extends unknown
  ? Omit<Entry, Derived | Defaulted> & Partial<Pick<Entry, Defaulted>>
  : never;

/** Defaults: a failable part of kind "other" that needs all of its sources. */
export type ComponentDefinition = Definition<
  Component,
  "cardId",
  "failable" | "kind" | "role" | "sources" | "sourceLogic"
>;

/** `aural` defaults to the beeper for a caution and to null otherwise. */
export type AlertDefinition = Definition<
  AlertDef,
  "id" | "cardId",
  "aural" | "suppressedBy"
>;

/** `severity` defaults to "info". */
export type EffectDefinition = Definition<
  Effect,
  "id" | "cardIds",
  "severity"
> & {
  /** Other cards on which the effect can be seen. */
  relatedCardIds?: readonly string[];
};

export type OpenPointDefinition = Definition<OpenPoint, "id">;

export type ElementDefinition = Definition<DrawingElement, "id">;

interface SystemDefinition
  extends Pick<SystemCard, "id" | "title" | "order" | "glossary"> {
  alerts: readonly AlertDefinition[];
  components: readonly ComponentDefinition[];
  drawing: readonly ElementDefinition[];
  effects: readonly EffectDefinition[];
  openPoints: readonly OpenPointDefinition[];
  /** Defaults to `title`. */
  shortTitle?: string;
  summaryRules: readonly SummaryRule[];
}

/** Fills in the defaults and the derived ids of one card's content. */
export function defineSystem(definition: SystemDefinition): SystemContent {
  const { id: cardId, title, shortTitle = title, order, glossary } = definition;
  return {
    card: {
      id: cardId,
      title,
      shortTitle,
      order,
      glossary,
      viewBox: VIEW_BOX,
      componentIds: definition.components.map(({ id }) => id),
      drawingPaths: definition.drawing.map((element, index) => ({
        id: `${cardId}.element.${index}`,
        ...element,
      })),
    },
    components: definition.components.map((component) => ({
      cardId,
      failable: true,
      kind: "other",
      role: "part",
      sources: [],
      sourceLogic: "all",
      ...component,
    })),
    alerts: definition.alerts.map((alert) => ({
      id: alert.text,
      cardId,
      aural: alert.level === "caution" ? "beeper" : null,
      suppressedBy: [],
      ...alert,
    })),
    effects: definition.effects.map(
      ({ relatedCardIds = [], ...effect }, index) => ({
        id: `${cardId}.effect.${index}`,
        cardIds: [cardId, ...relatedCardIds],
        severity: "info",
        ...effect,
      })
    ),
    openPoints: definition.openPoints.map((openPoint, index) => ({
      id: `${cardId}.open-point.${index}`,
      ...openPoint,
    })),
    summaryRules: definition.summaryRules,
  };
}
