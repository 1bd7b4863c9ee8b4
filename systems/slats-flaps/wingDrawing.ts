import { drawAirframe, type Planform } from "@/systems/shared/airframe";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawLine,
  drawSurface,
  mirrorForSide,
} from "@/systems/shared/drawing";
import {
  createPolygonPath,
  createPolylinePath,
  formatPoint,
  interpolatePoint,
} from "@/systems/shared/pathData";
import { SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId, Condition } from "@/types/condition";
import type { Point } from "@/types/drawing";
import { matchPanelsExtended } from "./conditions";
import { type Drive, FLAP_DRIVE, getSideIds, SLAT_DRIVE } from "./ids";

export const DRIVE_Y = { slat: 91, flap: 268 };

const WING: Planform = {
  leadingRoot: [156, 124],
  leadingOutboard: [24, 203],
  tip: [4, 246],
  trailingOutboard: [27, 239],
  trailingKink: [108, 219],
  trailingRoot: [156, 219],
};

type Span = readonly [outboardX: number, inboardX: number];

/** A wing edge. Distances are measured aft from it, so negative values lie forward. */
interface WingEdge {
  drive: Drive;
  extensionOffset: number;
  getPoint: (x: number, offset: number) => Point;
  panelChord: number;
  shaftOffset: number;
}

function getEdgePoint(
  start: Point,
  end: Point,
  x: number,
  offset: number
): Point {
  const [, y] = interpolatePoint(
    start,
    end,
    (x - start[0]) / (end[0] - start[0])
  );
  return [x, y + offset];
}

const LEADING_EDGE: WingEdge = {
  drive: SLAT_DRIVE,
  getPoint: (x, offset) =>
    getEdgePoint(WING.leadingRoot, WING.leadingOutboard, x, offset),
  panelChord: 11,
  shaftOffset: 17,
  extensionOffset: -12,
};

const TRAILING_EDGE: WingEdge = {
  drive: FLAP_DRIVE,
  getPoint: (x, offset) =>
    getEdgePoint(
      WING.trailingKink,
      x < WING.trailingKink[0] ? WING.trailingOutboard : WING.trailingRoot,
      x,
      offset
    ),
  panelChord: -14,
  shaftOffset: -20,
  extensionOffset: 15,
};

const AILERON_SPAN: Span = [30, 51];
const FLAPERON_SPAN: Span = [102, 113];
const OUTBOARD_SLAT_SPANS = [26, 39.5, 53, 66.5, 80].map(
  (x): Span => [x, x + 11]
);

function listPanelCorners(
  { getPoint, panelChord }: WingEdge,
  [outboardX, inboardX]: Span,
  offset: number
): Point[] {
  return [
    getPoint(outboardX, offset),
    getPoint(inboardX, offset),
    getPoint(inboardX, offset + panelChord),
    getPoint(outboardX, offset + panelChord),
  ];
}

function createPanelsPath(
  edge: WingEdge,
  spans: readonly Span[],
  offset: number
): string {
  return spans
    .map((span) => createPolygonPath(listPanelCorners(edge, span, offset)))
    .join(" ");
}

/** The panels of one component, with the tracks that join them to the drive shaft. */
function drawPanelsAtOffset(
  id: ComponentId,
  edge: WingEdge,
  spans: readonly Span[],
  offset: number,
  visibilityCondition: Condition
): ElementDefinition[] {
  const { getPoint, shaftOffset, panelChord } = edge;
  const overallSpan: Span = [
    Math.min(...spans.flat()),
    Math.max(...spans.flat()),
  ];
  const trackPaths = spans.map(([outboardX, inboardX]) => {
    const x = (outboardX + inboardX) / 2;
    return createPolylinePath([
      getPoint(x, shaftOffset),
      getPoint(x, offset + panelChord),
    ]);
  });
  return [
    drawSurface(id, listPanelCorners(edge, overallSpan, offset), {
      pathData: createPanelsPath(edge, spans, offset),
      visibilityCondition,
    }),
    drawArtwork("stroke", trackPaths.join(" "), {
      componentId: id,
      visibilityCondition,
    }),
  ];
}

function drawPanels(
  id: ComponentId,
  edge: WingEdge,
  spans: readonly Span[]
): ElementDefinition[] {
  const panelsExtended = matchPanelsExtended(edge.drive);
  return [
    ...drawPanelsAtOffset(id, edge, spans, 0, { not: panelsExtended }),
    ...drawPanelsAtOffset(
      id,
      edge,
      spans,
      edge.extensionOffset,
      panelsExtended
    ),
  ];
}

/** A caption that moves with the panels of `edge`. */
function drawPanelCaption(
  componentId: ComponentId,
  edge: WingEdge,
  text: string,
  [x, y]: Point
): ElementDefinition[] {
  const panelsExtended = matchPanelsExtended(edge.drive);
  return [
    drawLabel(text, [x, y], {
      componentId,
      visibilityCondition: { not: panelsExtended },
    }),
    drawLabel(text, [x, y + edge.extensionOffset], {
      componentId,
      visibilityCondition: panelsExtended,
    }),
  ];
}

/** A drive shaft follows the sweep of the wing, so it is not a square line. */
function drawShaft(
  { drive, getPoint, shaftOffset }: WingEdge,
  panelId: ComponentId,
  vertexXs: readonly number[]
): ElementDefinition {
  const vertices = vertexXs.map((x) => getPoint(x, shaftOffset));
  const junction: Point = [180, vertices[0][1]];
  const points: Point[] = [
    [180, DRIVE_Y[drive.surface]],
    junction,
    ...vertices,
  ];
  return {
    ...drawLine(
      [createPair(drive.id, panelId)],
      points.map(formatPoint).join(" "),
      { junctions: [junction] }
    ),
    curve: "linear",
  };
}

function drawWing(side: Side): ElementDefinition[] {
  const { inboardSlat, outboardSlats, kruegerFlap, inboardFlap, outboardFlap } =
    getSideIds(side);
  return mirrorForSide(side, [
    drawArtwork(
      "airframe",
      createPanelsPath(TRAILING_EDGE, [AILERON_SPAN, FLAPERON_SPAN], 0)
    ),
    ...drawPanels(outboardSlats, LEADING_EDGE, OUTBOARD_SLAT_SPANS),
    ...drawPanels(kruegerFlap, LEADING_EDGE, [[119, 125]]),
    ...drawPanels(inboardSlat, LEADING_EDGE, [[128, 151]]),
    ...drawPanels(outboardFlap, TRAILING_EDGE, [[54, 99]]),
    ...drawPanels(inboardFlap, TRAILING_EDGE, [[116, 151]]),
    drawShaft(LEADING_EDGE, outboardSlats, [154, 31.5]),
    drawShaft(TRAILING_EDGE, outboardFlap, [108, 76.5]),
    ...drawPanelCaption(outboardSlats, LEADING_EDGE, "SLATS", [44, 172]),
    ...drawPanelCaption(outboardFlap, TRAILING_EDGE, "FLAPS", [78, 238]),
    drawArtwork("stroke", "M87,130 L110,130 L121,145"),
    drawLabel("KRUEGER", [61, 130], { componentId: kruegerFlap }),
  ]);
}

export const wingDrawing: ElementDefinition[] = [
  ...drawAirframe({
    noseY: 4,
    tailY: 446,
    fuselageHalfWidth: 26,
    wing: WING,
    nacelle: { center: [105, 139], width: 26, height: 44 },
    tailplane: {
      leadingRoot: [164, 384],
      leadingOutboard: [116, 422],
      tip: [108, 441],
      trailingOutboard: [118, 439],
      trailingKink: [146, 432],
      trailingRoot: [174, 425],
    },
  }),
  drawArtwork("fill", "M169,24 Q180,13 191,24 L190,28 Q180,20 170,28 Z"),
  ...SIDES.flatMap(drawWing),
];
