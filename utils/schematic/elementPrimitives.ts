import { Colors, StatusColors, StatusTextColors } from "@/constants/colors";
import { FontFamily } from "@/constants/fonts";
import type {
  Appearance,
  ArtworkElement,
  DrawingElement,
  LabelElement,
} from "@/types/drawing";
import { createFadePaths } from "./fadePrimitives";
import { createLinePaths } from "./linePrimitives";
import {
  createTextPrimitives,
  type PathPrimitive,
  type Primitives,
  type TextPrimitive,
} from "./primitives";
import { createShapePrimitives } from "./shapePrimitives";

/** A part's caption stays muted until the part's status calls for attention. */
function createLabelTexts(
  label: LabelElement,
  appearance: Appearance
): TextPrimitive[] {
  const isMuted =
    !label.appearance && (appearance === "normal" || appearance === "standby");
  return createTextPrimitives(label.text, label.points[0], {
    fill: isMuted ? Colors.mutedText : StatusTextColors[appearance],
    fontFamily: label.appearance ? FontFamily.semibold : FontFamily.medium,
    fontSize: label.fontSize,
    textAnchor: label.anchor,
  });
}

function createArtworkPath(
  { style, pathData: d }: ArtworkElement,
  appearance: Appearance
): PathPrimitive {
  const color =
    appearance === "neutral"
      ? StatusColors.unavailable
      : StatusColors[appearance];
  switch (style) {
    case "airframe":
      return {
        d,
        fill: Colors.airframe,
        stroke: Colors.border,
        strokeWidth: 1,
      };
    case "panel":
      return {
        d,
        fill: Colors.eicasField,
        stroke: Colors.border,
        strokeWidth: 1,
      };
    case "fill":
      return { d, fill: color, fillOpacity: 0.22 };
    default:
      return { d, stroke: color, strokeWidth: 1, strokeOpacity: 0.8 };
  }
}

function createElementPrimitives(
  element: DrawingElement,
  appearance: Appearance
): Primitives {
  switch (element.kind) {
    case "line":
      return { paths: createLinePaths(element, appearance), texts: [] };
    case "label":
      return { paths: [], texts: createLabelTexts(element, appearance) };
    case "artwork":
      return {
        paths:
          element.style === "fade"
            ? createFadePaths(element.pathData)
            : [createArtworkPath(element, appearance)],
        texts: [],
      };
    default:
      return createShapePrimitives(element, appearance);
  }
}

const primitiveCache = new Map<string, Primitives>();

/** Cached, because cards and thumbnails draw the same elements in the same few appearances. */
export function getElementPrimitives(
  element: DrawingElement,
  appearance: Appearance
): Primitives {
  const cacheKey = `${element.id} ${appearance}`;
  const primitives =
    primitiveCache.get(cacheKey) ??
    createElementPrimitives(element, appearance);
  primitiveCache.set(cacheKey, primitives);
  return primitives;
}
