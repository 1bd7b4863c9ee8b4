import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSurface,
  drawSymbol,
  parsePoints,
} from "@/systems/shared/drawing";
import { drawLostInstrumentBus } from "@/systems/shared/markers";
import { createBounds, fitUnitPath } from "@/systems/shared/pathData";
import { LEFT, RIGHT } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { Point } from "@/types/drawing";
import {
  AFT,
  BULK_CARGO_HEAT,
  CABIN_LEAK,
  CABIN_ZONE,
  FLIGHT_DECK_ZONE,
  FORWARD,
  FORWARD_CARGO_HEAT,
  MANUAL_PRESSURE_CONTROL,
  NEGATIVE_RELIEF_VALVE,
  PASSENGER_OXYGEN,
  POSITIVE_RELIEF_VALVE,
  PRESSURIZATION,
  type Section,
} from "./ids";

// A side view, nose left, in paint order.
const AIRFRAME_PATHS = {
  fin: "M266,47 Q282,45 290,37 L322,7 Q325,4 330,4 L343,4 L328,53 Z",
  fuselage:
    "M5,82 C5,77 12,72 21,66 C37,54 56,46 88,46 L278,46 C308,46 334,52 355,58 L355,64 C326,76 296,100 250,100 L64,100 C30,100 5,91 5,82 Z",
  tailplane: "M309,65 Q312,61 318,58 L347,39 L355,39 L336,64 Q322,67 309,65 Z",
  pylon: "M150,104 L166,96 L184,103 L166,111 Z",
  wing: "M152,90 Q172,84 198,92 L208,104 L238,121 L250,130 Q238,127 226,122 Z",
  exhaust: "M158,106 L171,110 L178,113 L171,116 L158,120 Z",
  nacelle:
    "M131,104 Q146,99 164,104 L161,107 L165,110 L161,113 L165,116 L161,119 L164,122 Q146,127 131,122 Q128,113 131,104 Z",
};
const INLET_LIP_PATH = "M135,103.5 Q132.5,113 135,122.5";
const OXYGEN_MASK_PATH = "M0,-1 L0,0.3 M-0.55,0.3 L0.55,0.3 L1,1 L-1,1 Z";
const OUTFLOW_ARROW_PATH = "M0,-1 L0,1 M-1,0.2 L0,1 L1,0.2";

const CABIN_LEFT_X = 98;
const CABIN_ZONE_WIDTH = 49;
const CABIN_ZONE_NAMES = ["A", "B", "C", "D"];

function drawCabinZone(name: string, index: number): ElementDefinition[] {
  const left = CABIN_LEFT_X + index * CABIN_ZONE_WIDTH;
  const centerX = left + CABIN_ZONE_WIDTH / 2;
  const divider = drawArtwork("stroke", `M${left},52 L${left},72`, {
    componentId: CABIN_ZONE,
    isForeground: true,
  });
  const oxygenMasks = [centerX - 13, centerX + 13].map((x) =>
    drawArtwork(
      "stroke",
      fitUnitPath(OXYGEN_MASK_PATH, createBounds([x, 59], 8, 14)),
      {
        componentId: PASSENGER_OXYGEN,
        isForeground: true,
        visibilityCondition: { operatingIds: [PASSENGER_OXYGEN] },
      }
    )
  );
  return [
    drawLabel(name, [centerX, 62], { componentId: CABIN_ZONE }),
    ...(index > 0 ? [divider] : []),
    ...oxygenMasks,
  ];
}

function drawOutflowValve(
  { abbreviation, outflowValve }: Section,
  [x, y]: Point
): ElementDefinition[] {
  return [
    drawSymbol("valve", outflowValve, [x, y]),
    drawArtwork(
      "stroke",
      fitUnitPath(OUTFLOW_ARROW_PATH, createBounds([x, y + 17], 6, 9)),
      { componentId: outflowValve }
    ),
    drawLabel(`${abbreviation} OUTFLOW`, [x, 123], {
      componentId: outflowValve,
    }),
  ];
}

const mainDeck: ElementDefinition[] = [
  drawSurface(FLIGHT_DECK_ZONE, parsePoints("23,72 52,56 90,52 90,72"), {
    pathData:
      "M25,72 Q22,72 25,70 C40,59 57,52 86,52 Q91,52 91,57 L91,67 Q91,72 86,72 Z",
    isContainer: true,
  }),
  drawLabel("FLT DECK", [65, 65], { componentId: FLIGHT_DECK_ZONE }),
  drawSymbol("unit", CABIN_ZONE, [196, 62], {
    width: CABIN_ZONE_NAMES.length * CABIN_ZONE_WIDTH,
    height: 20,
    isContainer: true,
  }),
  ...CABIN_ZONE_NAMES.flatMap(drawCabinZone),
];

const lowerDeck: ElementDefinition[] = [
  ...drawOutflowValve(FORWARD, [56, 92]),
  drawSymbol("unit", FORWARD_CARGO_HEAT, [113, 87], {
    text: "FWD CARGO",
    width: 70,
    height: 16,
  }),
  drawArtwork(
    "stroke",
    "M207,79 L227,79 Q233,79 233,85 L233,89 Q233,95 227,95 L207,95 Q201,95 201,89 L201,85 Q201,79 207,79 Z"
  ),
  drawLabel("AFT", [217, 87]),
  drawSurface(BULK_CARGO_HEAT, parsePoints("239,79 281,79 281,90 239,95"), {
    text: "BULK",
    pathData:
      "M245,79 L276,79 Q281,79 281,84 L281,86 Q281,91 276,92 Q262,95 245,95 Q239,95 239,89 L239,85 Q239,79 245,79 Z",
  }),
  drawLabel("HEAT", [110, 107], { componentId: FORWARD_CARGO_HEAT }),
  drawLabel("HEAT", [260, 107], { componentId: BULK_CARGO_HEAT }),
  ...drawOutflowValve(AFT, [304, 92]),
];

const pressureControl: ElementDefinition[] = [
  drawSymbol("unit", PRESSURIZATION, [55, 15], {
    text: "CABIN PRESSURE",
    width: 100,
    height: 18,
  }),
  drawLine(
    [createPair(MANUAL_PRESSURE_CONTROL, PRESSURIZATION)],
    "144,15 55,15"
  ),
  drawSymbol("unit", MANUAL_PRESSURE_CONTROL, [144, 15], {
    text: "MANUAL",
    width: 54,
    height: 18,
  }),
  drawLostInstrumentBus(LEFT, [21, 35]),
  drawLostInstrumentBus(RIGHT, [52, 35]),
  drawSymbol("checkValve", POSITIVE_RELIEF_VALVE, [146, 41]),
  drawSymbol("checkValve", NEGATIVE_RELIEF_VALVE, [161, 41], {
    direction: "down",
  }),
  drawLabel("RELIEF", [171, 38], { anchor: "start" }),
  drawSymbol("event", CABIN_LEAK, [243, 15], {
    text: "DECOMPRESSION",
    width: 104,
    height: 18,
  }),
  drawArtwork(
    "stroke",
    "M231,46 L236,42 L239,48 L243,41 L247,48 L250,42 L255,46 M235,38 L230,30 M243,37 L243,28 M251,38 L256,30",
    {
      componentId: CABIN_LEAK,
      visibilityCondition: { failedIds: [CABIN_LEAK] },
    }
  ),
];

export const fuselageDrawing: ElementDefinition[] = [
  ...Object.values(AIRFRAME_PATHS).map((pathData) =>
    drawArtwork("airframe", pathData)
  ),
  drawArtwork("stroke", INLET_LIP_PATH),
  ...mainDeck,
  ...lowerDeck,
  ...pressureControl,
];
