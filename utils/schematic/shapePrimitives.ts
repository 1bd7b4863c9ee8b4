import {
  Colors,
  MarkerColors,
  StatusColors,
  StatusFills,
} from "@/constants/colors";
import { FontFamily } from "@/constants/fonts";
import { getBounds } from "@/simulation/geometry";
import { SHAPE_FONT_SIZE } from "@/simulation/textLayout";
import {
  createPolylinePath,
  fitUnitPath,
  scaleToBounds,
} from "@/systems/shared/pathData";
import { SYMBOLS } from "@/systems/shared/symbols";
import type { Appearance, ShapeElement } from "@/types/drawing";
import {
  createCirclePath,
  createRoundedRectanglePath,
  createTextPrimitives,
  DASH_PATTERN,
  type PathPrimitive,
  type Primitives,
} from "./primitives";

// Markers come in tight rows that degrade together, so they show it in their own body and not by a badge.
const DEGRADED_MARKER_FILL =
  "M-1,0 L1,0 L1,0.5 Q1,1 0.7,1 L-0.7,1 Q-1,1 -1,0.5 Z";

export function isLit(appearance: Appearance): boolean {
  return (
    appearance === "normal" ||
    appearance === "degraded" ||
    appearance === "backup"
  );
}

/** An event that is not set is only a tap target, so it stays in the background. */
function isDormantEvent(
  { symbol }: ShapeElement,
  appearance: Appearance
): boolean {
  return (
    appearance === "standby" &&
    (symbol === "event" || symbol === "fire" || symbol === "leak")
  );
}

function getColor(shape: ShapeElement, appearance: Appearance): string {
  return isDormantEvent(shape, appearance)
    ? Colors.dimText
    : StatusColors[appearance];
}

/** A healthy supply from another card needs no attention, so its marker is a quiet tag. */
function isQuietMarker(
  { symbol }: ShapeElement,
  appearance: Appearance
): boolean {
  return symbol === "marker" && appearance === "normal";
}

function isSolid({ symbol }: ShapeElement, appearance: Appearance): boolean {
  return (
    appearance === "selected" ||
    (symbol === "marker" && appearance === "backup") ||
    (symbol === "fire" && appearance === "failed")
  );
}

export function createOutlinePath(shape: ShapeElement): string {
  if (shape.symbol === "surface") {
    return shape.pathData ?? `${createPolylinePath(shape.points)} Z`;
  }
  const { body } = SYMBOLS[shape.symbol];
  const bounds = getBounds(shape.points);
  if (body === "circle") {
    return createCirclePath(
      scaleToBounds([0, 0], bounds),
      (bounds.right - bounds.left) / 2
    );
  }
  return "path" in body
    ? fitUnitPath(body.path, bounds, shape.direction)
    : createRoundedRectanglePath(bounds, body.cornerRadius);
}

function createBody(
  shape: ShapeElement,
  appearance: Appearance
): PathPrimitive {
  const d = createOutlinePath(shape);
  if (isQuietMarker(shape, appearance)) {
    return { d, fill: MarkerColors.fill };
  }
  const color = getColor(shape, appearance);
  return {
    d,
    fill: isSolid(shape, appearance) ? color : StatusFills[appearance],
    stroke: color,
    strokeWidth: isLit(appearance) || appearance === "failed" ? 1.4 : 0.9,
    strokeDasharray: appearance === "unavailable" ? DASH_PATTERN : undefined,
  };
}

/** The inner paths of a symbol, in the square from -1 to 1. */
function createUnitDetails(
  shape: ShapeElement,
  appearance: Appearance
): PathPrimitive[] {
  if (shape.symbol === "surface") {
    return [];
  }
  const color = getColor(shape, appearance);
  const { contents, glyph, detail } = SYMBOLS[shape.symbol];
  const details: PathPrimitive[] = [];
  if (contents && isLit(appearance)) {
    details.push({ d: contents, fill: color, fillOpacity: 0.28 });
  }
  if (glyph) {
    details.push({
      d: glyph,
      fill: isLit(appearance) ? color : undefined,
      stroke: color,
      strokeWidth: 0.9,
    });
  }
  if (detail) {
    details.push({
      d: detail,
      stroke: isSolid(shape, appearance) ? StatusFills[appearance] : color,
      strokeWidth: 1,
    });
  }
  if (shape.symbol === "marker" && appearance === "degraded") {
    details.push({ d: DEGRADED_MARKER_FILL, fill: color, fillOpacity: 0.35 });
  }

  return details;
}

function getTextColor(shape: ShapeElement, appearance: Appearance): string {
  if (isSolid(shape, appearance)) {
    return Colors.onAccent;
  }
  if (isQuietMarker(shape, appearance)) {
    return MarkerColors.text;
  }
  if (isDormantEvent(shape, appearance)) {
    return Colors.mutedText;
  }
  return appearance === "unavailable" ? Colors.dimText : Colors.text;
}

export function createShapePrimitives(
  shape: ShapeElement,
  appearance: Appearance
): Primitives {
  const bounds = getBounds(shape.points);
  const textY =
    shape.symbol === "surface" ? 0 : (SYMBOLS[shape.symbol].textY ?? 0);
  const details = createUnitDetails(shape, appearance).map((path) => ({
    ...path,
    d: fitUnitPath(path.d, bounds, shape.direction),
  }));
  return {
    paths: [createBody(shape, appearance), ...details],
    texts: shape.text
      ? createTextPrimitives(shape.text, scaleToBounds([0, textY], bounds), {
          fill: getTextColor(shape, appearance),
          fontFamily: FontFamily.semibold,
          fontSize: SHAPE_FONT_SIZE,
          textAnchor: "middle",
        })
      : [],
  };
}
