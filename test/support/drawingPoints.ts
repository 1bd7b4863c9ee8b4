import { aircraft } from "@/data/aircraft";
import { getBounds } from "@/simulation/geometry";
import { getCard } from "@/simulation/lookup";

/** Where the center of the first `kind` element of `componentId` lies in a viewport of `width` x `height` at Fit. */
export function getFitPoint(
  cardId,
  componentId,
  { width, height },
  kind = "shape"
) {
  const { drawingPaths, viewBox } = getCard(aircraft, cardId);
  const target = drawingPaths.find(
    (element) => element.kind === kind && element.componentId === componentId
  );
  if (!target) {
    throw new Error(`Card "${cardId}" has no ${kind} for "${componentId}"`);
  }
  const { left, right, top, bottom } = getBounds(target.points);
  const unitSize = Math.min(width / viewBox.w, height / viewBox.h);
  return {
    x: width / 2 + ((left + right - viewBox.w) / 2) * unitSize,
    y: height / 2 + ((top + bottom - viewBox.h) / 2) * unitSize,
  };
}
