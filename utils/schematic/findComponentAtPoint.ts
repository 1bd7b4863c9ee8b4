import { getDistanceToPolygon, isInsidePolygon } from "@/simulation/geometry";
import { getLabelOutline } from "@/simulation/textLayout";
import type { ComponentId } from "@/types/condition";
import type { SystemCard } from "@/types/content";
import type { DrawingElement, Point } from "@/types/drawing";
import type { AircraftState } from "@/types/simulation";
import { listVisibleElements } from "./paintOrder";

/** A container counts as this fraction of the tap radius farther away, so a near miss reaches the part inside it. */
const CONTAINER_PENALTY = 0.25;

/** The mean width of a capital letter at font size 1. */
const CHARACTER_WIDTH = 0.62;

const OUT_OF_REACH = Number.POSITIVE_INFINITY;

function estimateTextWidth(text: string): number {
  return text.length * CHARACTER_WIDTH;
}

/** A shape takes taps within `tapRadius` of its outline, and a part's caption takes those that land on it. */
function getTapDistance(
  element: DrawingElement,
  point: Point,
  tapRadius: number
): number {
  if (element.kind === "label" && element.componentId) {
    return isInsidePolygon(point, getLabelOutline(element, estimateTextWidth))
      ? 0
      : OUT_OF_REACH;
  }
  if (element.kind !== "shape") {
    return OUT_OF_REACH;
  }
  const distance = getDistanceToPolygon(point, element.points);
  const penalty = element.isContainer ? CONTAINER_PENALTY * tapRadius : 0;
  return distance <= tapRadius ? distance + penalty : OUT_OF_REACH;
}

/** The component nearest to `point`, if one is in reach. `point` and `tapRadius` are in viewBox units. */
export function findComponentAtPoint(
  card: SystemCard,
  state: AircraftState,
  point: Point,
  tapRadius: number
): ComponentId | undefined {
  const candidates = listVisibleElements(card, state)
    .map(({ element }) => ({
      element,
      distance: getTapDistance(element, point, tapRadius),
    }))
    .filter(({ distance }) => distance !== OUT_OF_REACH);
  // Reversed first, so that of two nested containers the one painted last wins.
  const [nearest] = candidates
    .reverse()
    .sort((first, second) => first.distance - second.distance);
  return nearest?.element.componentId ?? undefined;
}
