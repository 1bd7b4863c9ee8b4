import {
  createStagePath,
  createSymmetricOutline,
  createSymmetricPath,
} from "@/systems/shared/cutawayPaths";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawSurface,
  drawSymbol,
  parsePoints,
} from "@/systems/shared/drawing";
import { listGearVertices } from "@/systems/shared/geometry";
import { createPolygonPath, mapPathPoints } from "@/systems/shared/pathData";
import type { Condition } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { APU_RUNNING } from "./conditions";
import { APU, GEARBOX, INLET_DOOR } from "./ids";

const AXIS_Y = 200;
const GEAR_TOOTH_COUNT = 12;
const GEAR_TOOTH_RADII = [11, 11, 8.8, 8.8];

// Half sections, with each point written as radius,axial position.
const CASING_OUTLINE =
  "26,94 30,98 30,126 40,140 42,146 42,196 39,204 29,214 29,240 19,256";
const INLET_SCREEN =
  "M8,101 L26,101 M8,106 L26,106 M8,111 L26,111 M8,116 L26,116";
const SHAFT = "M2,94 L2,238";
const IMPELLER = "M2,122 L15,122 Q17,142 35,146 L35,151 L2,154 Z";
const IMPELLER_VANES = "M6,122 Q7,146 22,152 M10.5,122 Q12,145 35,149";
const COMBUSTOR =
  "M25,160 C38,160 38,170 37,184 Q36,198 20,208 L11,208 Q15,196 13,184 C12,170 12,160 25,160 Z";
const FLAME = "M25,166 C35,168 32,186 21,200 C21,186 14,168 25,166 Z";
const TURBINE = createStagePath({
  stageCount: 3,
  roots: [
    [2, 216],
    [2, 234],
  ],
  tipRadii: [22, 25],
});
const EXHAUST_PLUG = "M0,238 L9,238 Q7,248 0,254";

const DOOR_OPEN: Condition = { operatingIds: [INLET_DOOR] };
const DETAIL_OPTIONS = { componentId: APU, isForeground: true };

function rotateToAxis([radius, axialPosition]: Point): Point {
  return [axialPosition, AXIS_Y + radius];
}

function createSectionPath(...halfPaths: string[]): string {
  return mapPathPoints(createSymmetricPath(halfPaths.join(" ")), rotateToAxis);
}

function createGearPath(center: Point): string {
  return createPolygonPath(
    listGearVertices(center, GEAR_TOOTH_COUNT, GEAR_TOOTH_RADII)
  );
}

const tailCone: ElementDefinition[] = [
  drawArtwork(
    "airframe",
    "M6,108 C130,110 250,120 352,174 L352,222 C270,272 140,294 6,300 C14,250 -2,160 6,108 Z"
  ),
  drawArtwork("panel", "M254,181 L355,184 L355,216 L254,219 Z"),
  drawLabel("TAIL CONE", [312, 132]),
  drawLabel("EXHAUST", [288, AXIS_Y]),
  drawArtwork(
    "stroke",
    "M320,192 L327,200 L320,208 M330,192 L337,200 L330,208 M340,192 L347,200 L340,208",
    { componentId: APU, visibilityCondition: APU_RUNNING }
  ),
];

const inlet: ElementDefinition[] = [
  drawArtwork(
    "panel",
    "M84,110 L126,113 Q122,140 124,172 L98,172 Q100,134 84,110 Z"
  ),
  drawSurface(INLET_DOOR, parsePoints("82,106 128,109 128,117 82,114"), {
    badgePoint: [82, 106],
    visibilityCondition: { not: DOOR_OPEN },
  }),
  drawSurface(INLET_DOOR, parsePoints("89,88 130,109 126,116 85,95"), {
    visibilityCondition: DOOR_OPEN,
  }),
  drawLabel("INLET\nDOOR", [136, 101], {
    anchor: "start",
    componentId: INLET_DOOR,
  }),
  drawArtwork(
    "stroke",
    "M102,132 L109,138 L116,132 M103,143 L110,149 L117,143 M104,154 L111,160 L118,154",
    { componentId: APU, visibilityCondition: APU_RUNNING }
  ),
];

const powerSection: ElementDefinition[] = [
  drawSurface(APU, createSymmetricOutline(CASING_OUTLINE).map(rotateToAxis), {
    badgePoint: [252, 176],
  }),
  drawArtwork(
    "fill",
    createSectionPath(IMPELLER, TURBINE, EXHAUST_PLUG),
    DETAIL_OPTIONS
  ),
  drawArtwork(
    "stroke",
    createSectionPath(
      INLET_SCREEN,
      SHAFT,
      IMPELLER,
      IMPELLER_VANES,
      COMBUSTOR,
      TURBINE,
      EXHAUST_PLUG
    ),
    DETAIL_OPTIONS
  ),
  ...(["fill", "stroke"] as const).map((style) =>
    drawArtwork(style, createSectionPath(FLAME), {
      ...DETAIL_OPTIONS,
      visibilityCondition: APU_RUNNING,
    })
  ),
  drawLabel("APU", [228, 159], { componentId: APU, fontSize: 12 }),
];

const gearbox: ElementDefinition[] = [
  drawSymbol("unit", GEARBOX, [79, AXIS_Y], { width: 30, height: 76 }),
  drawArtwork(
    "stroke",
    [179, AXIS_Y, 221].map((y) => createGearPath([79, y])).join(" "),
    { componentId: GEARBOX, isForeground: true }
  ),
  drawLabel("GEARBOX", [82, 248], { componentId: GEARBOX }),
];

/** The tail cone in side section, forward to the left. */
export const cutawayDrawing: ElementDefinition[] = [
  ...tailCone,
  ...inlet,
  ...powerSection,
  ...gearbox,
];
