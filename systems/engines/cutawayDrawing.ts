import {
  createStagePath,
  createSymmetricOutline,
  createSymmetricPath,
  reflectPoint,
} from "@/systems/shared/cutawayPaths";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawSurface,
  parsePoints,
} from "@/systems/shared/drawing";
import { createPolygonPath, mapPathPoints } from "@/systems/shared/pathData";
import type { Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { getSideIds } from "./ids";

const AXIS_X = 82;

// Half sections, with each point written as radius,axial position.
const NACELLE_OUTLINE =
  "15,4 35,4.6 52,5.8 65,8 68,60 60,130 52.5,122 45,131 37.5,123 29,132 22.5,124";
const CORE_OUTLINE =
  "0.5,29 6,34 10,41 40,39 58,42 58,53 40,56 27,57 29,64 31,80 31,104 29,130 25,160 22,192 11,192 8,206 1,224";

const FAN_COWL = {
  pointList: "65,6 73,30 75,72 60,72 60,20",
  pathData: "M65,6 C72,8 75,40 75,72 L61,72 L61,36 C60,20 60,7 65,6 Z",
};
const REVERSER_SLEEVE = {
  pointList: "75,76 71,108 60,131 60,76",
  pathData: "M75,76 C75,96 70,116 60,131 C60,112 58,96 61,76 Z",
};

const SPINNER = "M0,29 Q9,34 13,48 L14,57 L0,57";
const FAN_BLADES =
  "M18,41 Q24,47 22,56 M26,40 Q32,47 30,56 M34,40 Q40,47 38,56 M42,40 Q48,46 46,55 M50,41 Q55,46 53,53";
const SHAFT = "M2,57 L2,192";
const GAS_PATH_WALL = "M26,58 L26,80 Q26,85 23,88 L15,133";
const COMBUSTOR = "M10,162 L6,148 C4,134 24,134 22,148 L16,162";
const FLAME = "M14,142 C20,142 18,150 13,159 C10,150 8,142 14,142 Z";
const BOOSTER = createStagePath({
  stageCount: 4,
  roots: [
    [13, 63],
    [11, 79],
  ],
  tipRadii: [23, 23],
});
const COMPRESSOR = createStagePath({
  stageCount: 10,
  roots: [
    [4, 89],
    [4, 131],
  ],
  tipRadii: [20, 12.5],
});
const TURBINE = createStagePath({
  stageCount: 5,
  roots: [
    [4, 167],
    [4, 187],
  ],
  tipRadii: [15, 19],
});

function translateToAxis([radius, axialPosition]: Point): Point {
  return [AXIS_X + radius, axialPosition];
}

function createSectionPath(...halfPaths: string[]): string {
  return mapPathPoints(
    createSymmetricPath(halfPaths.join(" ")),
    translateToAxis
  );
}

function drawNacelleWalls(
  componentId: ComponentId,
  { pointList, pathData }: { pointList: string; pathData: string },
  badgePoint: Point
): ElementDefinition[] {
  const transforms = [
    translateToAxis,
    (point: Point): Point => translateToAxis(reflectPoint(point)),
  ];
  return transforms.map((transformPoint) =>
    drawSurface(componentId, parsePoints(pointList).map(transformPoint), {
      pathData: mapPathPoints(pathData, transformPoint),
      badgePoint,
    })
  );
}

/** One turbofan in section, inlet up, at the position of the left engine. */
export function drawCutaway(side: Side): ElementDefinition[] {
  const { engine, reverser } = getSideIds(side);
  // The shapes of one component share a badge point, so that one badge shows.
  const badgePoint = translateToAxis([72, 14]);
  const detailOptions = { componentId: engine, isForeground: true };
  const rotorPaths = [SPINNER, BOOSTER, COMPRESSOR, TURBINE];
  const nacelle = createSymmetricOutline(NACELLE_OUTLINE).map(translateToAxis);
  return [
    drawArtwork("airframe", createPolygonPath(nacelle)),
    drawArtwork(
      "stroke",
      createSectionPath("M60,130 L52.5,122 L45,131 L37.5,123 L29,132"),
      { componentId: reverser }
    ),
    ...drawNacelleWalls(engine, FAN_COWL, badgePoint),
    ...drawNacelleWalls(reverser, REVERSER_SLEEVE, translateToAxis([75, 80])),
    drawSurface(
      engine,
      createSymmetricOutline(CORE_OUTLINE).map(translateToAxis),
      { badgePoint }
    ),
    drawArtwork("fill", createSectionPath(...rotorPaths), detailOptions),
    drawArtwork(
      "stroke",
      createSectionPath(
        ...rotorPaths,
        FAN_BLADES,
        SHAFT,
        GAS_PATH_WALL,
        COMBUSTOR
      ),
      detailOptions
    ),
    ...(["fill", "stroke"] as const).map((style) =>
      drawArtwork(style, createSectionPath(FLAME), {
        ...detailOptions,
        visibilityCondition: { operatingIds: [engine] },
      })
    ),
  ];
}
