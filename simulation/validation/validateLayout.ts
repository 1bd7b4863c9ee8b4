import type { Component } from "@/types/component";
import type { SystemCard } from "@/types/content";
import type {
  Bounds,
  DrawingElement,
  LabelElement,
  LineElement,
  Point,
  ShapeElement,
} from "@/types/drawing";
import {
  getBounds,
  getDistance,
  listLineVertices,
  listSegments,
} from "../geometry";
import { listPairs } from "../listPairs";
import {
  getLabelOutline,
  type MeasureText,
  measureBlock,
  SHAPE_FONT_SIZE,
} from "../textLayout";
import {
  doesSegmentEnter,
  doPolygonsOverlap,
  doSegmentsCross,
  isOnSegment,
} from "./intersections";

const TAP_SPACING = 36;
const MARKER_TAP_SPACING = 18;
const SHAPE_TEXT_PADDING = 3;

interface Footprint {
  bounds: Bounds;
  element: ShapeElement | LabelElement;
  outline: readonly Point[];
}

export function describeElement(element: DrawingElement): string {
  if (element.kind === "line") {
    return `line "${element.points.join(" ")}"`;
  }
  return `${element.kind} ${JSON.stringify(element.kind === "label" ? element.text : element.componentId)}`;
}

function checkFit(
  { element, bounds }: Footprint,
  card: SystemCard,
  measureText: MeasureText
): string[] {
  const problems: string[] = [];
  if (
    bounds.left < 0 ||
    bounds.top < 0 ||
    bounds.right > card.viewBox.w ||
    bounds.bottom > card.viewBox.h
  ) {
    problems.push("lies outside the viewBox");
  }
  if (element.kind === "label" && element.fontSize < SHAPE_FONT_SIZE) {
    problems.push(`has a fontSize below ${SHAPE_FONT_SIZE}`);
  }
  if (element.kind === "shape" && element.text) {
    const [width, height] = measureBlock(
      element.text,
      SHAPE_FONT_SIZE,
      measureText
    );
    const margin = Math.min(
      bounds.right - bounds.left - width,
      bounds.bottom - bounds.top - height
    );
    if (margin < SHAPE_TEXT_PADDING) {
      problems.push(
        `is too small for its text of ${Math.ceil(width)} x ${Math.ceil(height)}`
      );
    }
  }
  return problems.map((problem) => `${describeElement(element)} ${problem}`);
}

function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function checkOverlap([first, second]: [Footprint, Footprint]): string[] {
  // Two conditional elements are taken to be alternatives for one position.
  const areAlternatives =
    first.element.visibilityCondition && second.element.visibilityCondition;
  if (
    areAlternatives ||
    !doBoundsOverlap(first.bounds, second.bounds) ||
    !doPolygonsOverlap(first.outline, second.outline)
  ) {
    return [];
  }
  return [
    `${describeElement(first.element)} overlaps ${describeElement(second.element)}`,
  ];
}

function getCenter(shape: ShapeElement): Point {
  const { left, top, right, bottom } = getBounds(shape.points);
  return [(left + right) / 2, (top + bottom) / 2];
}

function getIdStem(shape: ShapeElement): string {
  return shape.componentId.slice(0, shape.componentId.lastIndexOf("."));
}

function checkTapSpacing([first, second]: [
  ShapeElement,
  ShapeElement,
]): string[] {
  const symbols = [first.symbol, second.symbol];
  const areLikePanels =
    symbols.every((symbol) => symbol === "surface") &&
    getIdStem(first) === getIdStem(second);
  const minimumDistance = symbols.includes("marker")
    ? MARKER_TAP_SPACING
    : TAP_SPACING;
  const distance =
    Math.round(getDistance(getCenter(first), getCenter(second)) * 10) / 10;
  if (
    areLikePanels ||
    first.componentId === second.componentId ||
    distance >= minimumDistance
  ) {
    return [];
  }
  return [
    `${describeElement(first)} and ${describeElement(second)} are ${distance} apart, below the tap spacing of ${minimumDistance}`,
  ];
}

function checkLineClearance(
  line: LineElement,
  footprints: readonly Footprint[]
): string[] {
  const relatedIds = [
    line.componentId,
    ...line.supplyPairs.flatMap((pair) => [pair.sourceId, pair.targetId]),
  ];
  const segments = listSegments(listLineVertices(line));
  return footprints
    .filter(
      ({ element }) =>
        element.kind === "label" || !relatedIds.includes(element.componentId)
    )
    .filter(({ outline, bounds }) =>
      segments.some(
        (segment) =>
          doBoundsOverlap(getBounds(segment), bounds) &&
          doesSegmentEnter(segment, outline)
      )
    )
    .map(
      ({ element }) =>
        `${describeElement(line)} runs through ${describeElement(element)}`
    );
}

function checkCrossing([first, second]: [LineElement, LineElement]): string[] {
  const markedPoints = [
    ...first.gaps,
    ...first.junctions,
    ...second.gaps,
    ...second.junctions,
  ];
  const secondSegments = listSegments(listLineVertices(second));
  const hasUnmarkedCrossing = listSegments(listLineVertices(first)).some(
    (firstSegment) =>
      secondSegments.some(
        (secondSegment) =>
          doSegmentsCross(firstSegment, secondSegment) &&
          !markedPoints.some(
            (point) =>
              isOnSegment(point, firstSegment) &&
              isOnSegment(point, secondSegment)
          )
      )
  );
  return hasUnmarkedCrossing
    ? [
        `${describeElement(first)} crosses ${describeElement(second)} without a gap or junction`,
      ]
    : [];
}

/** Checks that nothing in the drawing of `card` overlaps, and that failable parts are far enough apart to tap. */
export function validateLayout(
  card: SystemCard,
  componentById: ReadonlyMap<string, Component>,
  measureText: MeasureText
): string[] {
  const lines = card.drawingPaths.filter((element) => element.kind === "line");
  const footprints = card.drawingPaths
    .filter((element) => element.kind === "shape" || element.kind === "label")
    .map((element): Footprint => {
      const outline =
        element.kind === "label"
          ? getLabelOutline(element, measureText)
          : element.points;
      return { element, outline, bounds: getBounds(outline) };
    });
  const solidFootprints = footprints.filter(
    ({ element }) => element.kind === "label" || !element.isContainer
  );
  const tapTargets = card.drawingPaths
    .filter((element) => element.kind === "shape")
    .filter(
      (shape) =>
        !shape.isContainer && componentById.get(shape.componentId)?.failable
    );
  return [
    ...footprints.flatMap((footprint) =>
      checkFit(footprint, card, measureText)
    ),
    ...listPairs(solidFootprints).flatMap(checkOverlap),
    ...listPairs(tapTargets).flatMap(checkTapSpacing),
    ...lines.flatMap((line) => checkLineClearance(line, solidFootprints)),
    ...listPairs(lines).flatMap(checkCrossing),
  ];
}
