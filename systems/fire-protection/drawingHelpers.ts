import type { ElementDefinition } from "@/systems/shared/defineSystem";
import { drawSymbol } from "@/systems/shared/drawing";
import type { ComponentId } from "@/types/condition";
import type { Bounds, Point } from "@/types/drawing";

const CORNER_RADIUS = 8;
const SWITCH_SIZE = { width: 104, height: 24 };

/** Path data of a rounded rectangle, without arcs so that it can be mirrored. */
export function createPanelPath({ left, top, right, bottom }: Bounds): string {
  return [
    `M${left + CORNER_RADIUS},${top}`,
    `L${right - CORNER_RADIUS},${top} Q${right},${top} ${right},${top + CORNER_RADIUS}`,
    `L${right},${bottom - CORNER_RADIUS} Q${right},${bottom} ${right - CORNER_RADIUS},${bottom}`,
    `L${left + CORNER_RADIUS},${bottom} Q${left},${bottom} ${left},${bottom - CORNER_RADIUS}`,
    `L${left},${top + CORNER_RADIUS} Q${left},${top} ${left + CORNER_RADIUS},${top} Z`,
  ].join(" ");
}

/** A switch that reads `setText` while its action is set, and `clearedText` otherwise. */
export function drawSwitch(
  id: ComponentId,
  center: Point,
  clearedText: string,
  setText: string,
  size = SWITCH_SIZE
): ElementDefinition[] {
  return [
    drawSymbol("switch", id, center, {
      ...size,
      text: clearedText,
      visibilityCondition: { notFailedIds: [id] },
    }),
    drawSymbol("switch", id, center, {
      ...size,
      text: setText,
      visibilityCondition: { failedIds: [id] },
    }),
  ];
}

export function drawLoop(
  id: ComponentId,
  loopLetter: "A" | "B",
  center: Point
): ElementDefinition {
  return drawSymbol("unit", id, center, {
    text: `LOOP ${loopLetter}`,
    width: 47,
    height: 20,
  });
}

export function drawOverheat(
  id: ComponentId,
  center: Point
): ElementDefinition {
  return drawSymbol("event", id, center, {
    text: "OVHT",
    width: 46,
    height: 17,
  });
}
