import type { ElementDefinition } from "@/systems/shared/defineSystem";
import { drawSymbol } from "@/systems/shared/drawing";
import { LEFT, type Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { getSideIds } from "./ids";

/** A marker that is drawn only while the supply `id` is lost. */
export function drawLostSupply(
  id: ComponentId,
  text: string,
  center: Point,
  width: number
): ElementDefinition {
  return drawSymbol("marker", id, center, {
    text,
    width,
    visibilityCondition: { all: [id] },
  });
}

export function drawLostInstrumentBus(
  side: Side,
  center: Point
): ElementDefinition {
  const { instrumentBus } = getSideIds(side);
  return side === LEFT
    ? drawLostSupply(instrumentBus, "CAPT", center, 31)
    : drawLostSupply(instrumentBus, "F/O", center, 23);
}

export function drawLostDcBus(side: Side, center: Point): ElementDefinition {
  return drawLostSupply(
    getSideIds(side).dcBus,
    `${side.letter} DC`,
    center,
    28
  );
}
