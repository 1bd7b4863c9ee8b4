import type { ElementDefinition } from "@/systems/shared/defineSystem";
import { drawSymbol } from "@/systems/shared/drawing";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";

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
