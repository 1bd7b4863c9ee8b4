import { DC_FUEL_PUMP } from "@/systems/apu/ids";
import { drawAirframe, EDGE_FADE } from "@/systems/shared/airframe";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawSurface,
  mirrorForSide,
  parsePoints,
} from "@/systems/shared/drawing";
import { matchAnyOperating } from "@/systems/shared/groupConditions";
import { LEFT, SIDES, type Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import { matchAnyFeeding } from "./conditions";
import {
  CENTER_EMPTY,
  CENTER_PUMP_IDS,
  CENTER_TANK,
  getSideIds,
  MANIFOLD_IDS,
} from "./ids";

// Each tank has a tap outline (`_POINTS`), a drawn outline (`_OPTIONS`) and a fuel level (`_FUEL`).
const MAIN_TANK_POINTS = parsePoints("115,137 5,204 5,314 30,314 115,282");
const MAIN_TANK_OPTIONS = {
  isContainer: true,
  pathData:
    "M115,145 Q115,137 108,141.3 L10,201 Q5,204 5,210 L5,316 Q5,324 12,321.3 L109,284.3 Q115,282 115,276 Z",
};
const MAIN_TANK_FUEL =
  "M8,262 Q21,256 34,261 Q47,266 60,261 Q73,256 86,261 Q99,266 112,260 L112,276 Q112,280 108,281.5 L13,317.7 Q8,319.6 8,314 Z";
// Wound opposite to `MAIN_TANK_FUEL`, so that the fill excludes the DC pump.
const DC_PUMP_CUTOUT =
  "M58,267 C51.4,267 46,272.4 46,279 C46,285.6 51.4,291 58,291 C64.6,291 70,285.6 70,279 C70,272.4 64.6,267 58,267 Z";

const CENTER_TANK_POINTS = parsePoints(
  "121,135 146,118 214,118 239,135 239,282 121,282"
);
const CENTER_TANK_OPTIONS = {
  isContainer: true,
  pathData:
    "M126,131.7 L143,120 Q146,118 150,118 L210,118 Q214,118 217,120 L234,131.7 Q239,135 239,141 L239,275 Q239,282 232,282 L128,282 Q121,282 121,275 L121,141 Q121,135 126,131.7 Z",
};
const CENTER_TANK_FUEL =
  "M124,261 Q138,256 152,260 Q166,264 180,260 Q194,256 208,260 Q222,264 236,260 L236,274 Q236,279 231,279 L129,279 Q124,279 124,274 Z";

const CENTER_TANK_EMPTY: Condition = { failedIds: [CENTER_EMPTY] };
const CENTER_TANK_FEEDING = matchAnyFeeding(CENTER_PUMP_IDS, MANIFOLD_IDS);

function drawMainTank(side: Side): ElementDefinition[] {
  const { tank, forwardPump, aftPump, suctionFeed } = getSideIds(side);
  const dcPumpIds = side === LEFT ? [DC_FUEL_PUMP] : [];
  const fuelPath =
    side === LEFT ? `${MAIN_TANK_FUEL} ${DC_PUMP_CUTOUT}` : MAIN_TANK_FUEL;
  const feedCondition: Condition = {
    anyOf: [
      matchAnyFeeding([forwardPump, aftPump], MANIFOLD_IDS),
      matchAnyOperating(suctionFeed, ...dcPumpIds),
    ],
  };
  return mirrorForSide(side, [
    drawSurface(tank, MAIN_TANK_POINTS, {
      ...MAIN_TANK_OPTIONS,
      visibilityCondition: feedCondition,
    }),
    drawSurface(tank, MAIN_TANK_POINTS, {
      ...MAIN_TANK_OPTIONS,
      appearance: "neutral",
      visibilityCondition: { not: feedCondition },
    }),
    drawArtwork("stroke", MAIN_TANK_OPTIONS.pathData, {
      componentId: tank,
      isForeground: true,
    }),
    drawArtwork("fill", fuelPath, { componentId: tank, isForeground: true }),
    drawLabel(`${side.letter} MAIN`, [30, 300], { appearance: "standby" }),
  ]);
}

const centerTank: ElementDefinition[] = [
  drawSurface(CENTER_TANK, CENTER_TANK_POINTS, {
    ...CENTER_TANK_OPTIONS,
    visibilityCondition: CENTER_TANK_FEEDING,
  }),
  drawSurface(CENTER_TANK, CENTER_TANK_POINTS, {
    ...CENTER_TANK_OPTIONS,
    appearance: "neutral",
    visibilityCondition: { not: CENTER_TANK_FEEDING },
  }),
  drawArtwork("fill", CENTER_TANK_FUEL, {
    componentId: CENTER_TANK,
    isForeground: true,
    visibilityCondition: { not: CENTER_TANK_EMPTY },
  }),
  drawLabel("CENTER", [180, 271], {
    appearance: "standby",
    visibilityCondition: { not: CENTER_TANK_EMPTY },
  }),
  drawLabel("EMPTY", [180, 271], {
    appearance: "selected",
    visibilityCondition: CENTER_TANK_EMPTY,
  }),
];

/** The inboard wing and the three tanks. A tank always shows its fuel, and is fully lit only while it feeds. */
export const airframeDrawing: ElementDefinition[] = [
  ...drawAirframe({
    noseY: -200,
    tailY: 520,
    fuselageHalfWidth: 40,
    wing: {
      leadingRoot: [141, 93],
      leadingOutboard: [-240, 334],
      tip: [-290, 440],
      trailingOutboard: [-240, 426],
      trailingKink: [108, 298],
      trailingRoot: [141, 296],
    },
  }),
  EDGE_FADE,
  ...SIDES.flatMap(drawMainTank),
  ...centerTank,
];
