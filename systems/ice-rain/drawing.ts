import { drawAirframe, type Planform } from "@/systems/shared/airframe";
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
  createPolylinePath,
  fitUnitPath,
  interpolatePoint,
} from "@/systems/shared/pathData";
import { SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { NACELLE_OUTLINE } from "@/systems/shared/symbols";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import {
  getSideIds,
  ICE_DETECTION,
  VOTED_AIRSPEED,
  WING_AUTO_CONTROL,
  WING_CONTROLLER,
} from "./ids";
import { noseDrawing } from "./noseDrawing";

const WING: Planform = {
  leadingRoot: [156, 300],
  leadingOutboard: [18, 388],
  tip: [4, 420],
  trailingOutboard: [24, 412],
  trailingKink: [108, 396],
  trailingRoot: [156, 396],
};

const SLAT_CHORD = 13;
const SLAT_WIDTH = 10.5;
const HEATED_SLAT_XS = [32, 45, 58, 71];

function getLeadingEdgeY(x: number): number {
  const { leadingRoot, leadingOutboard } = WING;
  const fraction = (x - leadingRoot[0]) / (leadingOutboard[0] - leadingRoot[0]);
  return interpolatePoint(leadingRoot, leadingOutboard, fraction)[1];
}

function listSlatCorners(outboardX: number, inboardX: number): Point[] {
  return [
    [outboardX, getLeadingEdgeY(outboardX)],
    [inboardX, getLeadingEdgeY(inboardX)],
    [inboardX, getLeadingEdgeY(inboardX) + SLAT_CHORD],
    [outboardX, getLeadingEdgeY(outboardX) + SLAT_CHORD],
  ];
}

function createSlatPath(outboardX: number): string {
  return `${createPolylinePath(listSlatCorners(outboardX, outboardX + SLAT_WIDTH))} Z`;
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
      fitUnitPath(NACELLE_OUTLINE, createBounds([102, 294], 70, 112))
    ),
    // The spinner, fan blades and shaft.
    drawArtwork(
      "stroke",
      "M96,272 Q97,261 102,257 Q107,261 108,272 Z M96,267 L84,261 L84,270 L96,272 M108,267 L120,261 L120,270 L108,272 M100,272 L100,294 M104,272 L104,294"
    ),
    drawSurface(engineInlet, parsePoints("71,240 133,240 136,254 68,254"), {
      pathData:
        "M71,242 Q102,232 133,242 Q135,247 136,254 Q102,244 68,254 Q69,247 71,242 Z",
    }),
    drawLabel("INLET", [61, 248], { anchor: "end", componentId: engineInlet }),
    drawSymbol("compressor", coreAntiIce, [102, 303], {
      text: "CORE",
      width: 36,
    }),
    drawSymbol("marker", engine, [102, 325], { text: side.letter }),
    drawLine([createPair(engine, engineValve)], "102,325 78,284"),
    drawSymbol("valve", engineValve, [78, 276]),
    drawLabel("EAI VALVE", [61, 276], {
      anchor: "end",
      componentId: engineValve,
    }),
    drawManualLabel(engineValve, ICE_DETECTION, [40, 288]),
    drawLine([createPair(engineValve, engineInlet)], "78,268 78,246"),
    drawSymbol("leak", ductLeak, [54, 311]),
    drawLine(ductLeak, "54,314 78,314"),
    drawLabel("LEAK", [40, 314], { anchor: "end", componentId: ductLeak }),
  ]);
}

function drawWingHeat(side: Side): ElementDefinition[] {
  const { wingMats, wingBus, apuGenerator } = getSideIds(side);
  const apuPair = createPair(apuGenerator, WING_CONTROLLER);
  const onApuPower = { supplyPairs: [apuPair] };
  return mirrorForSide(side, [
    drawArtwork("airframe", createSlatPath(19)),
    drawSurface(
      wingMats,
      listSlatCorners(
        Math.min(...HEATED_SLAT_XS),
        Math.max(...HEATED_SLAT_XS) + SLAT_WIDTH
      ),
      { pathData: HEATED_SLAT_XS.map(createSlatPath).join(" ") }
    ),
    drawLabel("MATS", [44, 356], { anchor: "end", componentId: wingMats }),
    drawLine([createPair(WING_CONTROLLER, wingMats)], "180,374 77,360"),
    drawSymbol("marker", wingBus, [169, 404], {
      text: `${side.letter}2`,
      width: 18,
    }),
    drawLine([createPair(wingBus, WING_CONTROLLER)], "169,404 169,384"),
    drawSymbol("marker", apuGenerator, [136, 404], {
      text: "APU",
      width: 26,
      visibilityCondition: onApuPower,
    }),
    drawLine([apuPair], "136,404 136,382 160,382", {
      visibilityCondition: onApuPower,
    }),
    drawManualLabel(wingMats, WING_AUTO_CONTROL, [124, 364]),
  ]);
}

function drawDetectionBranch(side: Side): ElementDefinition[] {
  const { detector, packInlet } = getSideIds(side);
  return mirrorForSide(side, [
    drawLine([createPair(detector, ICE_DETECTION)], "78,160 78,224 180,224"),
    drawSymbol("heater", packInlet, [150, 284], {
      direction: "left",
      width: 16,
      height: 28,
    }),
    drawLine(
      [createPair(ICE_DETECTION, packInlet)],
      "180,232 180,258 150,284",
      { junctions: [[180, 258]] }
    ),
  ]);
}

const TO_WING_AUTO_CONTROL = [createPair(ICE_DETECTION, WING_AUTO_CONTROL)];

const controllers: ElementDefinition[] = [
  drawSymbol("marker", VOTED_AIRSPEED, [246, 204], {
    text: "AIR DATA",
    width: 52,
  }),
  drawSymbol("computer", ICE_DETECTION, [180, 232], {
    text: "ICE\nDETECTION",
    width: 68,
    height: 28,
  }),
  drawLine([createPair(VOTED_AIRSPEED, ICE_DETECTION)], "246,204 207,220"),
  drawLine(TO_WING_AUTO_CONTROL, "180,232 180,269"),
  drawLabel("PACK\nINLETS", [180, 284]),
  drawLine(TO_WING_AUTO_CONTROL, "180,299 180,328"),
  drawSymbol("computer", WING_AUTO_CONTROL, [180, 328], {
    text: "WAI\nAUTO",
    width: 44,
    height: 28,
  }),
  drawLine(WING_AUTO_CONTROL, "180,328 180,358"),
  drawSymbol("computer", WING_CONTROLLER, [180, 372], {
    text: "WAI\nCTRL",
    width: 44,
    height: 28,
  }),
];

export const drawing: ElementDefinition[] = [
  ...drawAirframe({
    noseY: 186,
    tailY: 600,
    fuselageHalfWidth: 28,
    wing: WING,
  }),
  drawArtwork("fill", "M168,207 Q180,195 192,207 L191,211 Q180,202 169,211 Z"),
  ...noseDrawing,
  ...SIDES.flatMap(drawEngine),
  ...SIDES.flatMap(drawWingHeat),
  ...SIDES.flatMap(drawDetectionBranch),
  ...controllers,
  drawArtwork(
    "panel",
    "M62,421 L298,421 C311,421 311,441 298,441 L62,441 C49,441 49,421 62,421 Z"
  ),
  drawLabel("ASSUMES FLIGHT IN ICING, SELECTORS IN AUTO", [180, 431]),
];
