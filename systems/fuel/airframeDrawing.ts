import { DC_FUEL_PUMP } from "@/systems/apu/ids";
import { drawAirframe } from "@/systems/shared/airframe";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawLabel,
  drawSurface,
  mirrorForSide,
  parsePoints,
} from "@/systems/shared/drawing";
import { LEFT, SIDES, type Side } from "@/systems/shared/sides";
import { matchAnyOperating } from "@/systems/shared/sources";
import type { Condition } from "@/types/condition";
import { matchAnyFeeding } from "./conditions";
import {
  CENTER_EMPTY,
  CENTER_PUMP_IDS,
  CENTER_TANK,
  getSideIds,
  MANIFOLD_IDS,
} from "./ids";

const MAIN_TANK_POINTS = parsePoints(
  "131,158 107,158 20,255 15,295 102,274 131,274"
);
const MAIN_TANK_OPTIONS = {
  isContainer: true,
  pathData:
    "M131,164 Q131,158 125,158 L112,158 Q107,158 103,162.5 L24,250 Q20,254.5 19.4,260 L16,288 Q15,295 22,293.3 L102,274 L125,274 Q131,274 131,268 Z",
};
const CENTER_TANK_POINTS = parsePoints("135,182 225,182 225,274 135,274");
const CENTER_TANK_OPTIONS = {
  isContainer: true,
  pathData:
    "M141,182 L219,182 Q225,182 225,188 L225,268 Q225,274 219,274 L141,274 Q135,274 135,268 L135,188 Q135,182 141,182 Z",
};

const CENTER_TANK_EMPTY: Condition = { failedIds: [CENTER_EMPTY] };
const CENTER_TANK_FEEDING = matchAnyFeeding(CENTER_PUMP_IDS, MANIFOLD_IDS);

function drawMainTank(side: Side): ElementDefinition[] {
  const { tank, forwardPump, aftPump, suctionFeed } = getSideIds(side);
  const dcPumpIds = side === LEFT ? [DC_FUEL_PUMP] : [];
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
    drawLabel(`${side.letter} MAIN`, [40, 277], { appearance: "standby" }),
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
  drawLabel("CENTER", [180, 191], {
    appearance: "standby",
    visibilityCondition: { not: CENTER_TANK_EMPTY },
  }),
  drawLabel("EMPTY", [180, 191], {
    appearance: "selected",
    visibilityCondition: CENTER_TANK_EMPTY,
  }),
];

/** The silhouette and the three tanks. A tank is lit only while it feeds. */
export const airframeDrawing: ElementDefinition[] = [
  ...drawAirframe({
    noseY: 4,
    tailY: 446,
    fuselageHalfWidth: 24,
    wing: {
      leadingRoot: [157, 96],
      leadingOutboard: [17, 250],
      tip: [4, 314],
      trailingOutboard: [19, 300],
      trailingKink: [102, 280],
      trailingRoot: [157, 280],
    },
    tailplane: {
      leadingRoot: [166, 384],
      leadingOutboard: [116, 428],
      tip: [110, 444],
      trailingOutboard: [118, 442],
      trailingKink: [145, 435],
      trailingRoot: [174, 428],
    },
  }),
  ...SIDES.flatMap(drawMainTank),
  ...centerTank,
];
