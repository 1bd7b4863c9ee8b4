import { drawAirframe } from "@/systems/shared/airframe";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSurface,
  drawSymbol,
  mirrorForSide,
  parsePoints,
} from "@/systems/shared/drawing";
import { SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { annunciatorDrawing, drawLegPosition } from "./annunciatorDrawing";
import { brakeDrawing, TRUCK_X } from "./brakeDrawing";
import {
  ALTERNATE_PUMP,
  CENTER_SYSTEM,
  getSideIds,
  HOT_BATTERY_BUS,
  MAIN_LEG_IDS,
  NORMAL_EXTENSION,
  NOSE_GEAR_VALVE,
  NOSE_LEG,
  RETRACTION,
  STEERING,
} from "./ids";

// A plan view, as on the GEAR synoptic. Normal extension enters from the left, alternate extension from the right.
const [LEFT_LEG, RIGHT_LEG] = MAIN_LEG_IDS;

/** Both nose wheels share the badge position of the nose leg symbol, so one badge shows. */
const NOSE_LEG_BADGE_POINT: Point = [206, 140];

const airframe: ElementDefinition[] = [
  ...drawAirframe({
    noseY: 4,
    tailY: 560,
    fuselageHalfWidth: 39,
    nacelle: { center: [62, 182], width: 34, height: 42 },
    wing: {
      leadingRoot: [142, 150],
      leadingOutboard: [20, 232],
      tip: [4, 266],
      trailingOutboard: [21, 256],
      trailingKink: [92, 250],
      trailingRoot: [142, 258],
    },
  }),
  drawArtwork("fill", "M168,22 Q180,10 192,22 L190,25 Q180,17 170,25 Z"),
];

/** A strut or axle, filled and outlined in the status color of `legId`. */
function drawLegStructure(
  legId: ComponentId,
  pathData: string
): ElementDefinition[] {
  return [
    drawArtwork("fill", pathData, { componentId: legId }),
    drawArtwork("stroke", pathData, { componentId: legId }),
  ];
}

function drawTiller(side: Side): ElementDefinition[] {
  const { tiller } = getSideIds(side);
  return mirrorForSide(side, [
    drawSurface(tiller, parsePoints("154,44.5 170,44.5 170,60.5 154,60.5"), {
      badgePoint: [153, 47],
      pathData:
        "M162,44.5 C166.4,44.5 170,48 170,52.5 C170,57 166.4,60.5 162,60.5 C157.6,60.5 154,57 154,52.5 C154,48 157.6,44.5 162,44.5 Z",
    }),
    drawArtwork("stroke", "M162,52.5 L162,60.5 M155,48.5 L162,52.5 L169,48.5", {
      componentId: tiller,
      isForeground: true,
    }),
    drawLine([createPair(STEERING, tiller)], "162,84 162,53"),
  ]);
}

const noseGear: ElementDefinition[] = [
  ...SIDES.flatMap(drawTiller),
  drawLabel("TILLERS", [180, 35]),
  drawSymbol("unit", STEERING, [180, 84], {
    text: "STEERING",
    width: 60,
    height: 20,
  }),
  ...drawLegStructure(
    NOSE_LEG,
    "M177,94 L183,94 L183,117 L187,117 L187,121 L183,121 L183,140 L177,140 L177,121 L173,121 L173,117 L177,117 Z"
  ),
  ...[167, 193].map((x) =>
    drawSymbol("wheel", NOSE_LEG, [x, 119], {
      width: 14,
      height: 28,
      badgePoint: NOSE_LEG_BADGE_POINT,
    })
  ),
  ...drawLegPosition(NOSE_LEG, "NOSE", [180, 156]),
];

function drawMainGear(side: Side): ElementDefinition[] {
  const { leg, dragBrace, sideBrace } = getSideIds(side);
  return mirrorForSide(side, [
    ...drawLegStructure(
      leg,
      "M71,246 L77,246 L77,278 L86,278 L86,282 L77,282 L77,316 L86,316 L86,320 L62,320 L62,316 L71,316 L71,282 L62,282 L62,278 L71,278 Z"
    ),
    ...drawLegPosition(leg, `${side.letter} MAIN`, [TRUCK_X, 231]),
    drawSurface(dragBrace, parsePoints("100,217 137,194 140,199 103,222"), {
      badgePoint: [136, 197],
    }),
    drawLabel("DRAG", [115, 190], { componentId: dragBrace }),
    drawSurface(sideBrace, parsePoints("103,242 140,249 139,255 102,248"), {
      badgePoint: [138, 251],
    }),
    drawLabel("SIDE", [125, 264], { componentId: sideBrace }),
  ]);
}

const TO_STEERING = createPair(CENTER_SYSTEM, STEERING);

const normalExtension: ElementDefinition[] = [
  drawSymbol("marker", CENTER_SYSTEM, [31, 84], { text: "C HYD", width: 40 }),
  drawLine([createPair(CENTER_SYSTEM, RETRACTION)], "31,84 31,119"),
  drawSymbol("unit", RETRACTION, [31, 119], {
    text: "RETRACT",
    width: 52,
    height: 30,
  }),
  drawLine([createPair(CENTER_SYSTEM, NORMAL_EXTENSION)], "31,84 98,119", {
    junctions: [[98, 84]],
  }),
  drawLine([TO_STEERING], "31,84 114,84"),
  drawSymbol("valve", NOSE_GEAR_VALVE, [123, 84], { direction: "right" }),
  drawArtwork("stroke", "M123,74 L123,94", {
    componentId: NOSE_GEAR_VALVE,
    isForeground: true,
    visibilityCondition: {
      anyOf: [
        { operatingIds: [NOSE_GEAR_VALVE] },
        { failedIds: [NOSE_GEAR_VALVE] },
      ],
    },
  }),
  drawLabel("ISLN", [121, 65], { componentId: NOSE_GEAR_VALVE }),
  drawLine([TO_STEERING], "132,84 180,84"),
  drawSymbol("unit", NORMAL_EXTENSION, [98, 119], {
    text: "NORMAL\nEXTENSION",
    width: 68,
    height: 30,
  }),
  ...SIDES.map(({ id, letter }, index) =>
    drawSymbol("marker", `navigation.ccr.${id}`, [79 + 38 * index, 145], {
      text: `CCR ${letter}`,
      width: 34,
    })
  ),
  drawLine([createPair(NORMAL_EXTENSION, NOSE_LEG)], "98,119 168,119"),
  drawLine([createPair(NORMAL_EXTENSION, LEFT_LEG)], "98,119 147,228 100,228", {
    junctions: [
      [147, 119],
      [147, 228],
    ],
  }),
  drawLine(
    [createPair(NORMAL_EXTENSION, RIGHT_LEG)],
    "98,119 147,228 260,228",
    {
      junctions: [
        [147, 119],
        [147, 228],
      ],
      gaps: [[213, 228]],
    }
  ),
];

const alternateExtension: ElementDefinition[] = [
  drawSymbol("marker", HOT_BATTERY_BUS, [262, 84], {
    text: "HOT BATT",
    width: 56,
  }),
  drawLine([createPair(HOT_BATTERY_BUS, ALTERNATE_PUMP)], "262,84 262,119"),
  drawSymbol("pump", ALTERNATE_PUMP, [262, 119], { direction: "left" }),
  drawLabel("ALTERNATE\nEXTENSION", [284, 119], {
    anchor: "start",
    componentId: ALTERNATE_PUMP,
  }),
  // These lines take the pump's status: supply pairs would be dashed while the legs are unavailable and the pump is on standby.
  drawLine(ALTERNATE_PUMP, "262,119 200,119"),
  drawLine(ALTERNATE_PUMP, "262,119 213,236 100,236", {
    junctions: [
      [213, 119],
      [213, 236],
    ],
  }),
  drawLine(ALTERNATE_PUMP, "262,119 213,236 260,236", {
    junctions: [
      [213, 119],
      [213, 236],
    ],
  }),
];

export const drawing: ElementDefinition[] = [
  ...airframe,
  ...annunciatorDrawing,
  ...noseGear,
  ...SIDES.flatMap(drawMainGear),
  ...normalExtension,
  ...alternateExtension,
  ...brakeDrawing,
];
