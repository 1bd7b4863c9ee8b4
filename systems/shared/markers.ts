import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { INSTRUMENT_BUS_IDS } from "./conditions";
import type { ElementDefinition } from "./defineSystem";
import { drawSymbol } from "./drawing";
import { LEFT, type Side } from "./sides";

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
  const [captainBus, firstOfficerBus] = INSTRUMENT_BUS_IDS;
  return side === LEFT
    ? drawLostSupply(captainBus, "CAPT", center, 31)
    : drawLostSupply(firstOfficerBus, "F/O", center, 23);
}

export function drawLostDcBus(side: Side, center: Point): ElementDefinition {
  return drawLostSupply(
    `electrical.dc-bus.${side.id}`,
    `${side.letter} DC`,
    center,
    28
  );
}
