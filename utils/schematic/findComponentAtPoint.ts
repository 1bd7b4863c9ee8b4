import { getDistanceToPolygon } from "@/simulation/geometry";
import type { ComponentId } from "@/types/condition";
import type { SystemCard } from "@/types/content";
import type { Point } from "@/types/drawing";
import type { AircraftState } from "@/types/simulation";
import { listVisibleElements } from "./paintOrder";

/** A container counts as this fraction of the tap radius farther away, so a near miss reaches the part inside it. */
const CONTAINER_PENALTY = 0.25;

/** The component whose outline is nearest to `point`, if one is within `tapRadius`. Both are in viewBox units. */
export function findComponentAtPoint(
  card: SystemCard,
  state: AircraftState,
  point: Point,
  tapRadius: number
): ComponentId | undefined {
  const candidates = listVisibleElements(card, state).flatMap(({ element }) => {
    if (element.kind !== "shape") {
      return [];
    }
    const distance = getDistanceToPolygon(point, element.points);
    const penalty = element.isContainer ? CONTAINER_PENALTY * tapRadius : 0;
    return distance <= tapRadius
      ? { componentId: element.componentId, cost: distance + penalty }
      : [];
  });
  // Reversed first, so that of two nested containers the one painted last wins.
  return candidates
    .reverse()
    .sort((first, second) => first.cost - second.cost)[0]?.componentId;
}
