import type { ComponentStatus } from "./component";
import type { ComponentId, Condition, SupplyPair } from "./condition";

/** `[x, y]` in viewBox units. */
export type Point = readonly [number, number];

export interface Bounds {
  bottom: number;
  left: number;
  right: number;
  top: number;
}

export type Direction = "up" | "right" | "down" | "left";

/** How an element is drawn: its component's status, `selected` for a set action, `neutral` without a component. */
export type Appearance = ComponentStatus | "selected" | "neutral";

export type SymbolName =
  | "antenna"
  | "apu"
  | "battery"
  | "bottle"
  | "bus"
  | "checkValve"
  | "compressor"
  | "computer"
  | "converter"
  | "display"
  | "engine"
  | "event"
  | "fan"
  | "filter"
  | "fire"
  | "generator"
  | "gyro"
  | "heater"
  | "heatExchanger"
  | "igniter"
  | "leak"
  | "marker"
  | "motor"
  | "probe"
  | "pump"
  | "reservoir"
  | "sensor"
  | "switch"
  | "turbine"
  | "unit"
  | "valve"
  | "wheel";

interface ElementBase {
  /** Fixes how the element is drawn. Otherwise that follows the aircraft state. */
  appearance?: Appearance;
  componentId: ComponentId | null;
  /** `step` joins two points with a horizontal then a vertical segment. */
  curve: "linear" | "step";
  id: string;
  /** A line's vertices, a shape's outline or a label's anchor. */
  points: readonly Point[];
  /** The element is drawn only while this holds. */
  visibilityCondition?: Condition;
}

export interface LineElement extends ElementBase {
  /** Crossings at which this line is interrupted. */
  gaps: readonly Point[];
  /** Points that get a junction dot. */
  junctions: readonly Point[];
  kind: "line";
  /** The line is lit while any pair carries supply. Without pairs it takes the status of `componentId`. */
  supplyPairs: readonly SupplyPair[];
}

export interface ShapeElement extends ElementBase {
  /** Where the status badge sits. Defaults to the upper right of the outline. */
  badgePoint?: Point;
  componentId: ComponentId;
  direction: Direction;
  /** Other elements may lie inside it, as pumps do in a tank. */
  isContainer: boolean;
  kind: "shape";
  /** SVG path data of a curved `surface`. `points` then approximates it for taps. */
  pathData?: string;
  /** A `surface` is drawn as its own outline. */
  symbol: SymbolName | "surface";
  /** Text inside the shape. `\n` separates lines. */
  text?: string;
}

export interface LabelElement extends ElementBase {
  anchor: "start" | "middle" | "end";
  fontSize: number;
  kind: "label";
  /** `\n` separates lines. The block is centered vertically on the anchor point. */
  text: string;
}

/** A `fade` blends the artwork under it into the background, toward the edges of the viewBox. */
export type ArtworkStyle = "airframe" | "fade" | "panel" | "stroke" | "fill";

/** An airframe, a cutaway or a detail. It takes no taps. */
export interface ArtworkElement extends ElementBase {
  /** Draws it over the shapes instead of under everything. */
  isForeground: boolean;
  kind: "artwork";
  pathData: string;
  style: ArtworkStyle;
}

export type DrawingElement =
  | LineElement
  | ShapeElement
  | LabelElement
  | ArtworkElement;
