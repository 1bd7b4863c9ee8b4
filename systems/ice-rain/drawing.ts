import { VOTED_AIRSPEED } from "@/systems/navigation/ids";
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
import {
  createBounds,
  createPolygonPath,
  fitUnitPath,
} from "@/systems/shared/pathData";
import { SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { NACELLE_OUTLINE } from "@/systems/shared/symbols";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import {
  getSideIds,
  ICE_DETECTION,
  WING_AUTO_CONTROL,
  WING_CONTROLLER,
} from "./ids";
import { noseDrawing } from "./noseDrawing";

const LEADING_EDGE_ROOT: Point = [108, 338];
const LEADING_EDGE_SLOPE = 0.64;

const SLAT_CHORD = 15;
const SLAT_WIDTH = 11;
const HEATED_SLAT_XS = [5, 19, 33, 47];

function getLeadingEdgeY(x: number): number {
  const [rootX, rootY] = LEADING_EDGE_ROOT;
  return rootY + (rootX - x) * LEADING_EDGE_SLOPE;
}

const wing = drawArtwork(
  "airframe",
  createPolygonPath([
    LEADING_EDGE_ROOT,
    [-100, getLeadingEdgeY(-100)],
    [108, 470],
  ])
);

/** The forward fuselage, widened to fit the windows. The wing runs off the viewBox. */
const airframe: ElementDefinition[] = [
  ...SIDES.flatMap((side) => mirrorForSide(side, [wing])),
  drawArtwork(
    "airframe",
    "M180,6 C208,6 253,62 253,170 L253,470 L107,470 L107,170 C107,62 152,6 180,6 Z"
  ),
  EDGE_FADE,
];

function listSlatCorners(outboardX: number, inboardX: number): Point[] {
  return [
    [outboardX, getLeadingEdgeY(outboardX)],
    [inboardX, getLeadingEdgeY(inboardX)],
    [inboardX, getLeadingEdgeY(inboardX) + SLAT_CHORD],
    [outboardX, getLeadingEdgeY(outboardX) + SLAT_CHORD],
  ];
}

function createSlatPath(outboardX: number): string {
  return createPolygonPath(listSlatCorners(outboardX, outboardX + SLAT_WIDTH));
}

/** Shown while `id` operates without the automatic control `controlId`. */
function drawManualLabel(
  id: ComponentId,
  controlId: ComponentId,
  point: Point
): ElementDefinition {
  return drawLabel("MANUAL", point, {
    appearance: "degraded",
    visibilityCondition: { all: [controlId], operatingIds: [id] },
  });
}

function drawEngine(side: Side): ElementDefinition[] {
  const { engine, engineValve, engineInlet, ductLeak, coreAntiIce } =
    getSideIds(side);
  return mirrorForSide(side, [
    drawArtwork(
      "airframe",
      fitUnitPath(NACELLE_OUTLINE, createBounds([68, 306], 62, 118))
    ),
    drawSurface(engineInlet, parsePoints("41,247 95,247 98,263 38,263"), {
      pathData:
        "M41,251 Q68,241 95,251 Q97,257 97.5,264 Q68,255 38.5,264 Q39,257 41,251 Z",
    }),
    drawLabel("INLET", [34, 256], { anchor: "end", componentId: engineInlet }),
    drawLine([createPair(engineValve, engineInlet)], "68,278 68,256"),
    drawSymbol("valve", engineValve, [68, 277]),
    drawLabel("VALVE", [34, 277], { anchor: "end", componentId: engineValve }),
    drawManualLabel(engineValve, ICE_DETECTION, [68, 236]),
    drawLine([createPair(engine, engineValve)], "68,305 68,285"),
    drawSymbol("marker", engine, [68, 305], {
      text: `${side.letter} ENG`,
      width: 36,
    }),
    drawLine([createPair(engine, coreAntiIce)], "68,305 68,328"),
    drawSymbol("compressor", coreAntiIce, [68, 328], {
      text: "CORE",
      direction: "down",
      width: 40,
      height: 20,
    }),
    drawSymbol("leak", ductLeak, [20, 312]),
    drawLine(ductLeak, "68,292 20,304"),
    drawLabel("LEAK", [20, 333], { componentId: ductLeak }),
  ]);
}

function drawWingHeat(side: Side): ElementDefinition[] {
  const { wingMats, wingBus, apuGenerator } = getSideIds(side);
  const apuPair = createPair(apuGenerator, WING_CONTROLLER);
  const onApuPower = { supplyPairs: [apuPair] };
  return mirrorForSide(side, [
    drawSurface(
      wingMats,
      listSlatCorners(
        Math.min(...HEATED_SLAT_XS),
        Math.max(...HEATED_SLAT_XS) + SLAT_WIDTH
      ),
      { pathData: HEATED_SLAT_XS.map(createSlatPath).join(" ") }
    ),
    drawLabel("SLAT\nMATS", [19, 368], { componentId: wingMats }),
    drawLine([createPair(WING_CONTROLLER, wingMats)], "180,378 56,378"),
    drawSymbol("marker", wingBus, [166, 411], {
      text: `${side.letter}2`,
      width: 18,
    }),
    drawLine([createPair(wingBus, WING_CONTROLLER)], "166,411 166,384"),
    drawSymbol("marker", apuGenerator, [128, 411], {
      text: "APU",
      width: 26,
      visibilityCondition: onApuPower,
    }),
    drawLine([apuPair], "128,411 128,387 160,387", {
      visibilityCondition: onApuPower,
    }),
    drawManualLabel(wingMats, WING_AUTO_CONTROL, [74, 402]),
  ]);
}

function drawDetectionBranch(side: Side): ElementDefinition[] {
  const { detector, packInlet } = getSideIds(side);
  return mirrorForSide(side, [
    drawLine([createPair(detector, ICE_DETECTION)], "107,208 180,208"),
    drawSymbol("heater", packInlet, [132, 279], { width: 32 }),
    drawLabel("PACK\nINLET", [132, 305], { componentId: packInlet }),
    drawLine(
      [createPair(ICE_DETECTION, packInlet)],
      "180,208 180,279 132,279",
      {
        junctions: [[180, 279]],
      }
    ),
  ]);
}

const controllers: ElementDefinition[] = [
  drawSymbol("computer", ICE_DETECTION, [180, 208], {
    text: "ICE\nDETECTION",
    width: 76,
    height: 30,
  }),
  drawSymbol("marker", VOTED_AIRSPEED, [216, 242], {
    text: "AIR DATA",
    width: 52,
  }),
  drawLine([createPair(VOTED_AIRSPEED, ICE_DETECTION)], "199,242 199,208"),
  drawLine([createPair(ICE_DETECTION, WING_AUTO_CONTROL)], "180,208 180,330"),
  drawSymbol("computer", WING_AUTO_CONTROL, [180, 330], {
    text: "WING\nAUTO",
    width: 48,
    height: 30,
  }),
  drawLine(WING_AUTO_CONTROL, "180,330 180,363"),
  drawSymbol("computer", WING_CONTROLLER, [180, 378], {
    text: "WING HEAT\nCONTROLLER",
    width: 76,
    height: 30,
  }),
];

export const drawing: ElementDefinition[] = [
  ...airframe,
  ...noseDrawing,
  ...SIDES.flatMap(drawEngine),
  ...SIDES.flatMap(drawWingHeat),
  ...SIDES.flatMap(drawDetectionBranch),
  ...controllers,
  drawArtwork(
    "panel",
    "M62,426 L298,426 C311,426 311,446 298,446 L62,446 C49,446 49,426 62,426 Z"
  ),
  drawLabel("ASSUMES FLIGHT IN ICING, SELECTORS IN AUTO", [180, 436]),
];
