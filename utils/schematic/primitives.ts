import { LINE_HEIGHT_RATIO } from "@/simulation/textLayout";
import type { Bounds, LabelElement, Point } from "@/types/drawing";

/** Field names are SVG attributes. Omitted paints are "none". */
export interface PathPrimitive {
  d: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeDasharray?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
}

export interface TextPrimitive {
  fill: string;
  fontFamily: string;
  fontSize: number;
  text: string;
  textAnchor: LabelElement["anchor"];
  x: number;
  /** The baseline. */
  y: number;
}

/** What one drawing element paints, in order. */
export interface Primitives {
  paths: PathPrimitive[];
  texts: TextPrimitive[];
}

export const DASH_PATTERN = "2.5 3";

/** Half the cap height of IBM Plex Sans. `alignmentBaseline` differs between iOS and Android, so baselines are computed. */
const BASELINE_OFFSET_RATIO = 0.35;

/** One primitive per line of `text`, the block centered vertically on `point`. */
export function createTextPrimitives(
  text: string,
  [x, y]: Point,
  style: Omit<TextPrimitive, "text" | "x" | "y">
): TextPrimitive[] {
  const lines = text.split("\n");
  return lines.map((line, index) => {
    const lineOffset = (index - (lines.length - 1) / 2) * LINE_HEIGHT_RATIO;
    return {
      ...style,
      text: line,
      x,
      y: y + (lineOffset + BASELINE_OFFSET_RATIO) * style.fontSize,
    };
  });
}

export function createCirclePath([x, y]: Point, radius: number): string {
  const arc = `A${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y} ${arc} ${x + radius} ${y} ${arc} ${x - radius} ${y} Z`;
}

export function createRoundedRectanglePath(
  { left, top, right, bottom }: Bounds,
  cornerRadius: number
): string {
  const radius = Math.min(cornerRadius, (right - left) / 2, (bottom - top) / 2);
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${left + radius} ${top}`,
    `H${right - radius} ${arc} ${right} ${top + radius}`,
    `V${bottom - radius} ${arc} ${right - radius} ${bottom}`,
    `H${left + radius} ${arc} ${left} ${bottom - radius}`,
    `V${top + radius} ${arc} ${left + radius} ${top} Z`,
  ].join(" ");
}
