import { BOTH_ENGINES_LOST } from "@/systems/shared/conditions";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawLabel,
  drawLine,
  drawSymbol,
  mirrorForSide,
} from "@/systems/shared/drawing";
import { LEFT, SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId } from "@/types/condition";
import { coolingDrawing } from "./coolingDrawing";
import { fuselageDrawing } from "./fuselageDrawing";
import {
  ALTERNATE_VENTILATION,
  CABIN_ZONE,
  FLIGHT_DECK_ZONE,
  getSideIds,
  PACK_IDS,
  UPPER_RECIRCULATION_FAN,
  VENTILATION_SWITCH,
} from "./ids";

// As on the AIR synoptic: packs at the outer edges, with flow running upward.
const FLIGHT_DECK_Y = 147;
const CABIN_Y = 173;
const RECIRCULATION_Y = 201;
const DISTRIBUTION_Y = 229;
const TRIM_AIR_Y = 257;
const COMPRESSOR_Y = 283;
const ATRU_Y = 309;

function drawCompressor(
  side: Side,
  channelNumber: 1 | 2,
  x: number
): ElementDefinition[] {
  const ids = getSideIds(side);
  const compressor = ids[`compressor${channelNumber}`];
  const atru = `electrical.atru.${side.prefix}${channelNumber}`;
  const text = `${side.letter}${channelNumber}`;
  return [
    drawLine(
      [createPair(compressor, ids.pack)],
      `42,${DISTRIBUTION_Y} 42,${TRIM_AIR_Y} ${x},${COMPRESSOR_Y}`,
      { junctions: [[42, TRIM_AIR_Y]] }
    ),
    drawSymbol("compressor", compressor, [x, COMPRESSOR_Y], {
      text,
      height: 22,
      badgePoint: [x + (side === LEFT ? 11 : -11), COMPRESSOR_Y - 11],
    }),
    drawLine(
      [createPair(atru, compressor)],
      `${x},${ATRU_Y} ${x},${COMPRESSOR_Y}`
    ),
    drawSymbol("marker", atru, [x, ATRU_Y], { text, width: 20 }),
    drawLine([createPair(ids.liquidLoop, atru)], `${x},332 ${x},${ATRU_Y}`),
  ];
}

function drawPackSide(side: Side): ElementDefinition[] {
  const { pack, airCycleMachine, trimAir } = getSideIds(side);
  const toFlightDeck = createPair(pack, FLIGHT_DECK_ZONE);
  const toTrimAir = createPair(pack, trimAir);
  return mirrorForSide(side, [
    drawLine(
      [toFlightDeck],
      `42,${DISTRIBUTION_Y} 42,${FLIGHT_DECK_Y} 180,${FLIGHT_DECK_Y}`
    ),
    drawLine(
      [createPair(pack, CABIN_ZONE)],
      `42,${DISTRIBUTION_Y} 180,${DISTRIBUTION_Y}`
    ),
    drawSymbol("unit", pack, [42, DISTRIBUTION_Y], {
      text: `${side.letter} PACK`,
      height: 24,
    }),
    drawLine(
      [createPair(pack, airCycleMachine)],
      `20,${DISTRIBUTION_Y} 20,196`
    ),
    drawSymbol("turbine", airCycleMachine, [20, 196], {
      width: 24,
      height: 24,
    }),
    drawLabel("ACM", [20, 175], { componentId: airCycleMachine }),
    drawLine([toTrimAir], `62,${TRIM_AIR_Y} 86,${TRIM_AIR_Y}`, {
      junctions: [[62, TRIM_AIR_Y]],
    }),
    drawSymbol("valve", trimAir, [95, TRIM_AIR_Y], { direction: "right" }),
    drawLine([toTrimAir], `104,${TRIM_AIR_Y} 138,${TRIM_AIR_Y}`),
    drawSymbol("heater", trimAir, [138, TRIM_AIR_Y]),
    drawLabel("TRIM HEAT", [138, TRIM_AIR_Y + 18], { componentId: trimAir }),
    ...drawCompressor(side, 1, side === LEFT ? 22 : 62),
    ...drawCompressor(side, 2, side === LEFT ? 62 : 22),
    drawLabel("CAC", [82, COMPRESSOR_Y + 7], { anchor: "start" }),
    drawLabel("SHED", [105, COMPRESSOR_Y + 7], {
      anchor: "start",
      appearance: "degraded",
      visibilityCondition: BOTH_ENGINES_LOST,
    }),
    drawLabel("ATRU", [82, ATRU_Y], { anchor: "start" }),
  ]);
}

function drawRecirculationFan(id: ComponentId, x: number): ElementDefinition[] {
  return [
    drawLine(id, `${x},${CABIN_Y + 9} ${x},${DISTRIBUTION_Y - 9}`),
    drawSymbol("fan", id, [x, RECIRCULATION_Y], { width: 22, height: 22 }),
  ];
}

const distribution: ElementDefinition[] = [
  drawSymbol("unit", FLIGHT_DECK_ZONE, [180, FLIGHT_DECK_Y], {
    text: "FLT DECK",
    width: 84,
    height: 18,
  }),
  drawSymbol("unit", CABIN_ZONE, [180, CABIN_Y], {
    text: "PASSENGER CABIN",
    width: 140,
    height: 18,
  }),
  drawLine(
    [...PACK_IDS, ALTERNATE_VENTILATION].map((id) =>
      createPair(id, CABIN_ZONE)
    ),
    `162,${DISTRIBUTION_Y} 162,${CABIN_Y}`
  ),
  ...drawRecirculationFan(UPPER_RECIRCULATION_FAN, 134),
  drawLabel("UPPER\nRECIRC", [118, RECIRCULATION_Y], { anchor: "end" }),
  ...SIDES.flatMap((side, index) =>
    drawRecirculationFan(
      getSideIds(side).lowerRecirculationFan,
      190 + index * 36
    )
  ),
  drawLabel("LOWER\nRECIRC", [243, RECIRCULATION_Y], { anchor: "start" }),
  drawSymbol("bus", CABIN_ZONE, [180, DISTRIBUTION_Y], {
    text: "AIR DISTRIBUTION",
    width: 140,
    height: 18,
  }),
];

const alternateVentilation: ElementDefinition[] = [
  drawLine(
    [createPair(ALTERNATE_VENTILATION, CABIN_ZONE)],
    `180,248 180,${DISTRIBUTION_Y}`
  ),
  drawSymbol("valve", ALTERNATE_VENTILATION, [180, TRIM_AIR_Y]),
  drawLine(ALTERNATE_VENTILATION, "180,289 180,266"),
  drawSymbol("switch", VENTILATION_SWITCH, [180, 299], {
    text: "ALTN VENT",
    width: 70,
    height: 20,
  }),
];

export const drawing: ElementDefinition[] = [
  ...fuselageDrawing,
  ...distribution,
  ...SIDES.flatMap(drawPackSide),
  ...alternateVentilation,
  ...coolingDrawing,
];
