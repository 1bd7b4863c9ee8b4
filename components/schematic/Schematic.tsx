import { memo, type ReactNode } from "react";
import type { SystemCard } from "@/types/content";
import type { AircraftState } from "@/types/simulation";
import { getElementPrimitives } from "@/utils/schematic/elementPrimitives";
import {
  listBadgePaths,
  listLayers,
  mergePaths,
  type VisibleElement,
} from "@/utils/schematic/paintOrder";
import type { PathPrimitive } from "@/utils/schematic/primitives";
import { Canvas, renderPaths } from "./Canvas";
import { SchematicElement } from "./SchematicElement";

interface SchematicProps {
  card: SystemCard;
  /** Leaves out text and badges, and merges each layer into a few paths. */
  isThumbnail?: boolean;
  state: AircraftState;
  /** The area to show. Defaults to the whole drawing. */
  viewBox?: string;
}

function mergeLayer(layer: readonly VisibleElement[]): PathPrimitive[] {
  return mergePaths(
    layer.flatMap(
      ({ element, appearance }) =>
        getElementPrimitives(element, appearance).paths
    )
  );
}

/** Draws `card` as it stands in `state`, filling its parent. */
export const Schematic = memo(function Schematic({
  card,
  state,
  viewBox,
  isThumbnail,
}: SchematicProps): ReactNode {
  const layers = listLayers(card, state);
  if (isThumbnail) {
    return <Canvas>{renderPaths(layers.flatMap(mergeLayer))}</Canvas>;
  }
  const visibleElements = layers.flat();
  return (
    <Canvas viewBox={viewBox}>
      {visibleElements.map(({ element, appearance }) => (
        <SchematicElement
          appearance={appearance}
          element={element}
          key={element.id}
        />
      ))}
      {renderPaths(listBadgePaths(visibleElements))}
    </Canvas>
  );
});
