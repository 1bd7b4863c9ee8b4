import type { ComponentId, Condition, SupplyPair } from "@/types/condition";
import type {
  Appearance,
  ArtworkElement,
  ArtworkStyle,
  Direction,
  LabelElement,
  LineElement,
  Point,
  ShapeElement,
  SymbolName,
} from "@/types/drawing";
import { type ElementDefinition, VIEW_BOX } from "./defineSystem";
import { createBounds, mapPathPoints, scaleToBounds } from "./pathData";
import { LEFT, type Side } from "./sides";
import { SYMBOLS } from "./symbols";

type CommonOption = "appearance" | "visibilityCondition";
type ShapeOptions = Partial<
  Pick<ShapeElement, CommonOption | "text" | "isContainer" | "badgePoint">
>;
type SymbolOptions = ShapeOptions & {
  width?: number;
  height?: number;
  direction?: Direction;
};
type LineOptions = Partial<
  Pick<LineElement, CommonOption | "junctions" | "gaps">
>;
type LabelOptions = Partial<
  Pick<LabelElement, CommonOption | "anchor" | "componentId" | "fontSize">
>;
type ArtworkOptions = Partial<
  Pick<ArtworkElement, CommonOption | "componentId" | "isForeground">
>;

const UNIT_SQUARE: readonly Point[] = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

const CIRCLE_VERTEX_COUNT = 8;
const UNIT_CIRCLE = Array.from(
  { length: CIRCLE_VERTEX_COUNT },
  (_, index): Point => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return [Math.cos(angle), Math.sin(angle)];
  }
);

export function drawSurface(
  componentId: ComponentId,
  points: readonly Point[],
  options: ShapeOptions & Pick<ShapeElement, "pathData"> = {}
): ElementDefinition {
  return {
    kind: "shape",
    symbol: "surface",
    componentId,
    points,
    curve: "linear",
    direction: "up",
    isContainer: false,
    ...options,
  };
}

/** `width` and `height` are measured on the drawing, whatever the `direction`. */
export function drawSymbol(
  symbol: SymbolName,
  componentId: ComponentId,
  center: Point,
  options: SymbolOptions = {}
): ElementDefinition {
  const { body, size } = SYMBOLS[symbol];
  const { width = size[0], height = size[1], ...shapeOptions } = options;
  const bounds = createBounds(center, width, height);
  const points = (body === "circle" ? UNIT_CIRCLE : UNIT_SQUARE).map((point) =>
    scaleToBounds(point, bounds)
  );
  return {
    kind: "shape",
    symbol,
    componentId,
    points,
    curve: "linear",
    direction: "up",
    isContainer: false,
    ...shapeOptions,
  };
}

/** Reads points written as in SVG: `"10,20 30,40"`. */
export function parsePoints(pointList: string): Point[] {
  return pointList.split(" ").map((pointText) => {
    const [x, y] = pointText.split(",");
    return [Number(x), Number(y)];
  });
}

/**
 * A square line through `pointList`, written `"10,20 30,40"`. Two points that are
 * not aligned are joined horizontally, then vertically. `supply` is the pairs that
 * flow through the line, or the component whose status it takes.
 */
export function drawLine(
  supply: readonly SupplyPair[] | ComponentId,
  pointList: string,
  options: LineOptions = {}
): ElementDefinition {
  const binding =
    typeof supply === "string"
      ? { componentId: supply, supplyPairs: [] }
      : { componentId: null, supplyPairs: supply };
  return {
    kind: "line",
    points: parsePoints(pointList),
    curve: "step",
    gaps: [],
    junctions: [],
    ...binding,
    ...options,
  };
}

export function drawLabel(
  text: string,
  point: Point,
  options: LabelOptions = {}
): ElementDefinition {
  return {
    kind: "label",
    text,
    points: [point],
    componentId: null,
    curve: "linear",
    anchor: "middle",
    fontSize: 10,
    ...options,
  };
}

export function drawArtwork(
  style: ArtworkStyle,
  pathData: string,
  options: ArtworkOptions = {}
): ElementDefinition {
  return {
    kind: "artwork",
    style,
    pathData,
    points: [],
    componentId: null,
    curve: "linear",
    isForeground: false,
    ...options,
  };
}

const MIRRORED_DIRECTIONS = {
  up: "up",
  down: "down",
  left: "right",
  right: "left",
} as const;
const MIRRORED_ANCHORS = {
  start: "end",
  middle: "middle",
  end: "start",
} as const;

function mirrorPoint([x, y]: Point): Point {
  return [VIEW_BOX.w - x, y];
}

function mirrorElement(element: ElementDefinition): ElementDefinition {
  const points = element.points.map(mirrorPoint);
  switch (element.kind) {
    case "line":
      return {
        ...element,
        points,
        gaps: element.gaps.map(mirrorPoint),
        junctions: element.junctions.map(mirrorPoint),
      };
    case "label":
      return { ...element, points, anchor: MIRRORED_ANCHORS[element.anchor] };
    case "artwork":
      return {
        ...element,
        pathData: mapPathPoints(element.pathData, mirrorPoint),
      };
    default:
      return {
        ...element,
        points,
        direction: MIRRORED_DIRECTIONS[element.direction],
        pathData:
          element.pathData && mapPathPoints(element.pathData, mirrorPoint),
        badgePoint: element.badgePoint && mirrorPoint(element.badgePoint),
      };
  }
}

/** Takes `elements` laid out for the left side, and mirrors them if `side` is the right. */
export function mirrorForSide(
  side: Side,
  elements: ElementDefinition[]
): ElementDefinition[] {
  return side === LEFT ? elements : elements.map(mirrorElement);
}

/** Artwork that is painted over the shapes. */
export function drawOverlay(
  style: ArtworkStyle,
  pathData: string,
  appearance: Appearance = "standby"
): ElementDefinition {
  return drawArtwork(style, pathData, { appearance, isForeground: true });
}

/** Combines `condition` with each element's own `visibilityCondition`. */
export function restrictVisibility(
  condition: Condition,
  elements: readonly ElementDefinition[]
): ElementDefinition[] {
  return elements.map((element) => ({
    ...element,
    visibilityCondition: element.visibilityCondition
      ? { allOf: [condition, element.visibilityCondition] }
      : condition,
  }));
}
