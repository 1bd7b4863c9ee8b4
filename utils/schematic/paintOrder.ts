import { aircraft } from "@/data/aircraft";
import { getElementAppearance } from "@/simulation/elementAppearance";
import type { SystemCard } from "@/types/content";
import type { Appearance, DrawingElement } from "@/types/drawing";
import type { AircraftState } from "@/types/simulation";
import { createBadgePaths } from "./badgePrimitives";
import type { PathPrimitive } from "./primitives";
import { isLit } from "./shapePrimitives";

export interface VisibleElement {
  appearance: Appearance;
  element: DrawingElement;
}

const LAYER_NAMES = [
  "background",
  "containers",
  "unlitLines",
  "litLines",
  "shapes",
  "foreground",
] as const;

function getLayerName({
  element,
  appearance,
}: VisibleElement): (typeof LAYER_NAMES)[number] {
  switch (element.kind) {
    case "artwork":
      return element.isForeground ? "foreground" : "background";
    case "shape":
      return element.isContainer ? "containers" : "shapes";
    case "line":
      return isLit(appearance) || appearance === "selected"
        ? "litLines"
        : "unlitLines";
    default:
      return "foreground";
  }
}

export function listVisibleElements(
  card: SystemCard,
  state: AircraftState
): VisibleElement[] {
  return card.drawingPaths.flatMap((element) => {
    const appearance = getElementAppearance(aircraft, state, element);
    return appearance ? { element, appearance } : [];
  });
}

/** The visible elements of `card` in `state`, as layers from back to front. */
export function listLayers(
  card: SystemCard,
  state: AircraftState
): VisibleElement[][] {
  const visibleElements = listVisibleElements(card, state);
  return LAYER_NAMES.map((layerName) =>
    visibleElements.filter((visible) => getLayerName(visible) === layerName)
  );
}

/** Joins paths of the same style into one, in order of first use. */
export function mergePaths(paths: readonly PathPrimitive[]): PathPrimitive[] {
  const pathByStyle = new Map<string, PathPrimitive>();
  for (const path of paths) {
    const styleKey = `${path.fill} ${path.fillOpacity} ${path.stroke} ${path.strokeWidth} ${path.strokeOpacity} ${path.strokeDasharray}`;
    const mergedPath = pathByStyle.get(styleKey);
    if (mergedPath) {
      mergedPath.d += ` ${path.d}`;
    } else {
      pathByStyle.set(styleKey, { ...path });
    }
  }
  return [...pathByStyle.values()];
}

/** Badges are painted last, so that a neighboring shape never covers one. */
export function listBadgePaths(
  visibleElements: readonly VisibleElement[]
): PathPrimitive[] {
  return mergePaths(
    visibleElements.flatMap(({ element, appearance }) =>
      element.kind === "shape" ? createBadgePaths(element, appearance) : []
    )
  );
}
