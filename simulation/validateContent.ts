import type { Component } from "@/types/component";
import type { Condition } from "@/types/condition";
import type { AircraftContent, Scenario, SystemCard } from "@/types/content";
import type { LineElement } from "@/types/drawing";
import { listConditionIds, listSourceIds } from "./references";
import type { MeasureText } from "./textLayout";
import { describeElement, validateLayout } from "./validation/validateLayout";

/** The narrowest banner text on a phone, in multiples of its font size. */
const BANNER_WIDTH = 21;
const BANNER_LINE_COUNT = 2;

/** An entry of the content, as error messages name it, with the ids that it refers to. */
type Reference = [
  entryName: string,
  ids: readonly (string | null | undefined)[],
];

function findDuplicates(
  idKind: string,
  entries: readonly { id: string }[]
): string[] {
  const ids = entries.map(({ id }) => id);
  return ids
    .filter((id, index) => ids.indexOf(id) !== index)
    .map((id) => `Duplicate ${idKind} id "${id}"`);
}

function findUnknownIds(
  idKind: string,
  entries: readonly { id: string }[],
  references: readonly Reference[]
): string[] {
  const knownIds = new Set(entries.map(({ id }) => id));
  return references.flatMap(([entryName, ids]) =>
    ids
      .filter((id) => id && !knownIds.has(id))
      .map((id) => `${entryName}: unknown ${idKind} id "${id}"`)
  );
}

function listComponentConditions(
  component: Component
): (Condition | undefined)[] {
  return [
    component.activationCondition,
    component.inhibitCondition,
    component.degradationCondition,
    component.precondition?.condition,
    ...(component.statusLabelRules ?? []).map(({ condition }) => condition),
  ];
}

function listComponentReferences(
  content: AircraftContent,
  scenarios: readonly Scenario[]
): Reference[] {
  return [
    ...content.components.map(
      (component): Reference => [
        `Component "${component.id}"`,
        [
          component.parentActionId,
          ...listSourceIds(component.sources),
          ...listComponentConditions(component).flatMap(listConditionIds),
        ],
      ]
    ),
    ...content.alerts.map(
      ({ id, condition }): Reference => [
        `Alert "${id}"`,
        listConditionIds(condition),
      ]
    ),
    ...content.effects.map(
      ({ text, trigger }): Reference => [
        `Effect "${text}"`,
        listConditionIds(trigger),
      ]
    ),
    ...content.summaryRules.map(
      ({ sentence, condition }): Reference => [
        `Summary "${sentence}"`,
        listConditionIds(condition),
      ]
    ),
    ...content.openPoints.map(
      ({ note, componentId, condition }): Reference => [
        `Open point "${note}"`,
        [componentId, ...listConditionIds(condition)],
      ]
    ),
    ...content.cards.map(
      ({ id, drawingPaths }): Reference => [
        `Card "${id}"`,
        drawingPaths.flatMap((element) => [
          element.componentId,
          ...listConditionIds(element.visibilityCondition),
        ]),
      ]
    ),
    ...scenarios.map(
      ({ id, failedIds, steps = [] }): Reference => [
        `Scenario "${id}"`,
        [...failedIds, ...steps.flatMap((step) => step.failedIds)],
      ]
    ),
  ];
}

function checkSupplyPairs(
  line: LineElement,
  componentById: ReadonlyMap<string, Component>
): string[] {
  return line.supplyPairs
    .filter(
      ({ sourceId, targetId }) =>
        !listSourceIds(componentById.get(targetId)?.sources ?? []).includes(
          sourceId
        )
    )
    .map(
      ({ sourceId, targetId }) =>
        `${describeElement(line)} has the supply pair "${sourceId}" to "${targetId}", which is not in the model`
    );
}

function validateCard(
  card: SystemCard,
  componentById: ReadonlyMap<string, Component>,
  measureText: MeasureText
): string[] {
  const drawnIds = card.drawingPaths
    .filter((element) => element.kind === "shape")
    .map((shape) => shape.componentId);
  const omittedIds = card.componentIds.filter((id) => {
    const component = componentById.get(id);
    return (
      component?.failable && component.role === "part" && !drawnIds.includes(id)
    );
  });
  return [
    ...omittedIds.map((id) => `the drawing omits the failable part "${id}"`),
    ...card.drawingPaths
      .filter((element) => element.kind === "line")
      .flatMap((line) => checkSupplyPairs(line, componentById)),
    ...validateLayout(card, componentById, measureText),
  ].map((problem) => `Card "${card.id}": ${problem}`);
}

function countBannerLines(sentence: string, measureText: MeasureText): number {
  let lineCount = 1;
  let line = "";
  for (const word of sentence.split(" ")) {
    line = `${line} ${word}`.trim();
    if (measureText(line) > BANNER_WIDTH) {
      lineCount += 1;
      line = word;
    }
  }
  return lineCount;
}

/** Returns one message per problem, each naming the offending entry. */
export function validateContent(
  content: AircraftContent,
  scenarios: readonly Scenario[],
  measureText: MeasureText
): string[] {
  const { cards, components, alerts, effects, summaryRules } = content;
  const componentById = new Map(
    components.map((component) => [component.id, component])
  );
  return [
    ...findDuplicates("card", cards),
    ...findDuplicates("component", components),
    ...findDuplicates("alert", alerts),
    ...findDuplicates("scenario", scenarios),
    ...findUnknownIds(
      "component",
      components,
      listComponentReferences(content, scenarios)
    ),
    ...findUnknownIds(
      "alert",
      alerts,
      alerts.map(({ id, suppressedBy }) => [`Alert "${id}"`, suppressedBy])
    ),
    ...findUnknownIds("card", cards, [
      ...effects.map(
        ({ text, cardIds }): Reference => [`Effect "${text}"`, cardIds]
      ),
      ...scenarios.map(
        ({ id, primaryCardId, cardIds }): Reference => [
          `Scenario "${id}"`,
          [primaryCardId, ...cardIds],
        ]
      ),
    ]),
    ...cards.flatMap((card) => validateCard(card, componentById, measureText)),
    ...summaryRules
      .filter(
        ({ sentence }) =>
          countBannerLines(sentence, measureText) > BANNER_LINE_COUNT
      )
      .map(
        ({ sentence }) =>
          `Summary "${sentence}": longer than the banner's ${BANNER_LINE_COUNT} lines`
      ),
  ];
}
