import type { LabelElement, Point } from "@/types/drawing";

/** The width of one line of `text` at font size 1. */
export type MeasureText = (text: string) => number;

/** Font size of the text inside a shape. Also the smallest size of a label. */
export const SHAPE_FONT_SIZE = 10;

/** Distance between text lines, as a multiple of the font size. */
export const LINE_HEIGHT_RATIO = 1.15;

const CAP_HEIGHT_RATIO = 0.9;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

export function measureBlock(
  text: string,
  fontSize: number,
  measureText: MeasureText
): Point {
  const lines = text.split("\n");
  const height = CAP_HEIGHT_RATIO + (lines.length - 1) * LINE_HEIGHT_RATIO;
  return [Math.max(...lines.map(measureText)) * fontSize, height * fontSize];
}

export function getLabelOutline(
  label: LabelElement,
  measureText: MeasureText
): Point[] {
  const [width, height] = measureBlock(label.text, label.fontSize, measureText);
  const left = label.points[0][0] - width * ANCHOR_FRACTIONS[label.anchor];
  const top = label.points[0][1] - height / 2;
  return [
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height],
  ];
}
