import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import type { ElementDefinition } from "./defineSystem";
import { drawSymbol } from "./drawing";

const SWITCH_SIZE = { width: 104, height: 24 };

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
