import { HOT_BATTERY_BUS } from "@/systems/electrical/ids";
import { CENTER_SYSTEM, NOSE_GEAR_VALVE } from "@/systems/hydraulics/ids";
import { EDGE_FADE } from "@/systems/shared/airframe";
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
import { annunciatorDrawing } from "./annunciatorDrawing";
import { brakeDrawing } from "./brakeDrawing";
import {
  ALTERNATE_PUMP,
  getSideIds,
  MAIN_LEG_IDS,
  NORMAL_EXTENSION,
  NOSE_LEG,
  RETRACTION,
  STEERING,
} from "./ids";
import { legDrawing } from "./legDrawing";

// A rear view, with the trucks in plan view as on the GEAR synoptic.
// Normal extension enters from the left, alternate extension from the right.
const [LEFT_LEG, RIGHT_LEG] = MAIN_LEG_IDS;

const wing = drawArtwork(
  "airframe",
  "M180,131 L136,131 Q60,134 -2,119 L-2,131 Q56,153 122,156 Q134,163 156,163 L180,163"
);

const airframe: ElementDefinition[] = [
  // The fin.
  drawArtwork("airframe", "M174,66 L178.5,6 Q180,3 181.5,6 L186,66 Z"),
  ...SIDES.flatMap((side) => mirrorForSide(side, [wing])),
  drawArtwork(
    "airframe",
    "M180,62 C207,62 228,84 228,112 C228,140 207,161 180,161 C153,161 132,140 132,112 C132,84 153,62 180,62 Z"
  ),
  EDGE_FADE,
];

function drawTiller(side: Side): ElementDefinition[] {
  const { tiller } = getSideIds(side);
  return mirrorForSide(side, [
    drawSurface(tiller, parsePoints("154,84 170,84 170,100 154,100"), {
      badgePoint: [153, 87],
      pathData:
        "M162,84 C166.4,84 170,87.6 170,92 C170,96.4 166.4,100 162,100 C157.6,100 154,96.4 154,92 C154,87.6 157.6,84 162,84 Z",
    }),
    drawArtwork("stroke", "M162,92 L162,100 M155,88 L162,92 L169,88", {
      componentId: tiller,
      isForeground: true,
    }),
    drawLine([createPair(STEERING, tiller)], "162,123.5 162,92"),
  ]);
}

const steering: ElementDefinition[] = [
  ...SIDES.flatMap(drawTiller),
  drawLabel("TILLERS", [180, 76]),
  drawSymbol("unit", STEERING, [180, 123.5], {
    text: "STEERING",
    width: 58,
    height: 18,
  }),
];

const TO_STEERING = createPair(CENTER_SYSTEM, STEERING);

const normalExtension: ElementDefinition[] = [
  drawSymbol("marker", CENTER_SYSTEM, [30, 62], { text: "C", width: 20 }),
  drawLine([createPair(CENTER_SYSTEM, RETRACTION)], "30,62 30,92"),
  drawSymbol("unit", RETRACTION, [30, 92], { text: "RETRACT", width: 50 }),
  drawLine([createPair(CENTER_SYSTEM, NORMAL_EXTENSION)], "30,62 95,92", {
    junctions: [[95, 62]],
  }),
  drawLine([TO_STEERING], "30,62 109,62"),
  drawSymbol("valve", NOSE_GEAR_VALVE, [118, 62], { direction: "right" }),
  drawArtwork("stroke", "M118,53 L118,71", {
    componentId: NOSE_GEAR_VALVE,
    isForeground: true,
    visibilityCondition: {
      anyOf: [
        { operatingIds: [NOSE_GEAR_VALVE] },
        { failedIds: [NOSE_GEAR_VALVE] },
      ],
    },
  }),
  drawLabel("ISLN", [148, 53], { componentId: NOSE_GEAR_VALVE }),
  drawLine([TO_STEERING], "127,62 142,123.5 180,123.5"),
  drawSymbol("unit", NORMAL_EXTENSION, [95, 92], { text: "NORMAL\nEXTENSION" }),
  ...SIDES.map(({ id, letter }, index) =>
    drawSymbol("marker", `navigation.ccr.${id}`, [73 + 44 * index, 118], {
      text: `CCR ${letter}`,
      width: 34,
    })
  ),
  drawLine([createPair(NORMAL_EXTENSION, LEFT_LEG)], "95,92 95,141 80,141", {
    junctions: [[95, 141]],
  }),
  drawLine([createPair(NORMAL_EXTENSION, NOSE_LEG)], "95,92 95,141 175,161", {
    junctions: [[175, 141]],
  }),
  drawLine([createPair(NORMAL_EXTENSION, RIGHT_LEG)], "95,92 95,141 280,141"),
];

const alternateExtension: ElementDefinition[] = [
  drawSymbol("marker", HOT_BATTERY_BUS, [262, 62], {
    text: "HOT BATT",
    width: 56,
  }),
  drawLine([createPair(HOT_BATTERY_BUS, ALTERNATE_PUMP)], "262,62 262,94"),
  drawSymbol("pump", ALTERNATE_PUMP, [262, 94], { direction: "down" }),
  drawLabel("ALTERNATE\nEXTENSION", [284, 94], {
    anchor: "start",
    componentId: ALTERNATE_PUMP,
  }),
  // These lines take the pump's status: supply pairs would be dashed while the legs are unavailable and the pump is on standby.
  drawLine(ALTERNATE_PUMP, "262,94 262,150 275,150", {
    gaps: [[262, 141]],
    junctions: [[262, 150]],
  }),
  drawLine(ALTERNATE_PUMP, "262,150 85,150", { gaps: [[175, 150]] }),
  drawLine(ALTERNATE_PUMP, "185,150 185,158", { junctions: [[185, 150]] }),
];

export const drawing: ElementDefinition[] = [
  ...airframe,
  ...annunciatorDrawing,
  ...steering,
  ...legDrawing,
  ...normalExtension,
  ...alternateExtension,
  ...brakeDrawing,
];
