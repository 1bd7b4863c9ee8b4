import type { ElementDefinition } from "@/systems/shared/defineSystem";
import { drawSymbol } from "@/systems/shared/drawing";
import { LEFT, type Side } from "@/systems/shared/sides";
import type { Point } from "@/types/drawing";
import { getSideIds } from "./ids";

export function drawInstrumentBusMarker(
  side: Side,
  center: Point
): ElementDefinition {
  return drawSymbol("marker", getSideIds(side).instrumentBus, center, {
    text: side === LEFT ? "CA" : "FO",
    width: 20,
  });
}

export function drawDcBusMarker(side: Side, center: Point): ElementDefinition {
  return drawSymbol("marker", getSideIds(side).dcBus, center, {
    text: `${side.letter} DC`,
    width: 28,
  });
}
