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
import { LEFT, SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import {
  listActuators,
  SPOILER_COUNT,
  STABILIZER_CHANNELS,
} from "./allocation";
import {
  CABINET_LABELS,
  getAceId,
  getSpoilerId,
  getSurfaceId,
  RUDDER,
  STABILIZER,
} from "./ids";

const WING: Planform = {
  leadingRoot: [168, 88],
  leadingOutboard: [27, 196],
  tip: [4, 245],
  trailingOutboard: [14, 235],
  trailingKink: [100, 208],
  trailingRoot: [168, 206],
};

const TAILPLANE: Planform = {
  leadingRoot: [170, 324],
  leadingOutboard: [115, 362],
  tip: [102, 394],
  trailingOutboard: [108, 390],
  trailingKink: [168, 375],
  trailingRoot: [176, 373],
};

const ACTUATOR_SPACING = 16;
const ACE_LABEL_OFFSET = 13.5;
const SPOILER_HALF_WIDTH = 7.5;
const SPOILER_HALF_HEIGHT = 8.5;
const SPOILER_MARKER_OFFSET = 23;
const POWER_MARKER_SIZE = { width: 11.5, height: 12 };
const TAIL_MARKER_Y = 417;

interface SpoilerLayout {
  center: Point;
  /** How far the outboard edge lies aft of `center`. */
  sweepOffset: number;
}

/** Panels 1 to 7, from the left wing tip. */
const SPOILER_LAYOUTS: readonly SpoilerLayout[] = [
  { center: [48.7, 193], sweepOffset: 4.5 },
  { center: [63.8, 184], sweepOffset: 4.5 },
  { center: [78.9, 175], sweepOffset: 4.5 },
  { center: [94, 166], sweepOffset: 4.5 },
  { center: [128.8, 162], sweepOffset: 1.5 },
  { center: [143.9, 159], sweepOffset: 1.5 },
  { center: [159, 156], sweepOffset: 1.5 },
];

/**
 * One column per actuator, centered on `x`: a line from `surfaceY`, the power marker
 * and the ACE. The columns keep their left to right order once mirrored for `side`.
 */
function drawActuators(
  surfaceId: ComponentId,
  [x, surfaceY]: Point,
  markerY: number,
  side: Side = LEFT
): ElementDefinition[] {
  const actuators = listActuators(surfaceId);
  const spacing = side === LEFT ? ACTUATOR_SPACING : -ACTUATOR_SPACING;
  return actuators.flatMap(({ power, aceKey }, index) => {
    const columnX = x + (index - (actuators.length - 1) / 2) * spacing;
    return [
      drawLine(
        [createPair(power.id, surfaceId)],
        `${x},${surfaceY} ${columnX},${markerY}`
      ),
      drawSymbol("marker", power.id, [columnX, markerY], {
        text: power.letter,
        ...POWER_MARKER_SIZE,
      }),
      drawLabel(CABINET_LABELS[aceKey], [columnX, markerY + ACE_LABEL_OFFSET], {
        componentId: getAceId(aceKey),
      }),
    ];
  });
}

function drawSpoilers(side: Side): ElementDefinition[] {
  return SPOILER_LAYOUTS.flatMap(({ center, sweepOffset }, index) => {
    const panelNumber = side === LEFT ? index + 1 : SPOILER_COUNT - index;
    const id = getSpoilerId(panelNumber);
    const [x, y] = center;
    const top = y - SPOILER_HALF_HEIGHT;
    const bottom = y + SPOILER_HALF_HEIGHT;
    const outline: Point[] = [
      [x - SPOILER_HALF_WIDTH, top + sweepOffset],
      [x + SPOILER_HALF_WIDTH, top - sweepOffset],
      [x + SPOILER_HALF_WIDTH, bottom - sweepOffset],
      [x - SPOILER_HALF_WIDTH, bottom + sweepOffset],
    ];
    return [
      drawSurface(id, outline, {
        text: String(panelNumber),
        badgePoint: [x, top - 3],
      }),
      ...drawActuators(id, center, y + SPOILER_MARKER_OFFSET, side),
    ];
  });
}

function drawSideSurfaces(side: Side): ElementDefinition[] {
  const aileron = getSurfaceId("aileron", side);
  const flaperon = getSurfaceId("flaperon", side);
  const elevator = getSurfaceId("elevator", side);
  return mirrorForSide(side, [
    drawLabel("SPOILERS", [140, 135]),
    ...drawSpoilers(side),
    drawSurface(aileron, parsePoints("17,221 38,212 38,227.5 14,235"), {
      badgePoint: [22, 217],
    }),
    ...drawActuators(aileron, [27.5, 224], 246, side),
    drawLabel("AILERON", [27.5, 273], { componentId: aileron }),
    drawSurface(flaperon, parsePoints("103,190 121,188 121,207.5 103,208"), {
      badgePoint: [112, 187],
    }),
    ...drawActuators(flaperon, [112, 198], 223, side),
    drawLabel("FLAPERON", [112, 250], { componentId: flaperon }),
    drawSurface(elevator, parsePoints("112,377 166,360 168,375 108,390"), {
      badgePoint: [109, 381],
    }),
    ...drawActuators(elevator, [124, 380], TAIL_MARKER_Y, side),
    drawLabel("ELEVATOR", [124, 443], { componentId: elevator }),
  ]);
}

function drawStabilizerChannel(side: Side, index: number): ElementDefinition[] {
  const { id, label, power } = STABILIZER_CHANNELS[index];
  return mirrorForSide(side, [
    drawSymbol("marker", power.id, [148, 286], {
      text: power.letter,
      ...POWER_MARKER_SIZE,
    }),
    drawLine([createPair(power.id, id)], "148,286 148,311"),
    drawSymbol("motor", id, [148, 311], { width: 22, height: 22 }),
    drawLabel(label, [133, 311], { anchor: "end", componentId: id }),
    drawLine([createPair(id, STABILIZER)], "148,311 148,350"),
  ]);
}

export const surfaceDrawing: ElementDefinition[] = [
  ...drawAirframe({
    noseY: 4,
    tailY: 398,
    fuselageHalfWidth: 13,
    wing: WING,
    tailplane: TAILPLANE,
    nacelle: { center: [120, 108], width: 25, height: 38 },
  }),
  // The flight deck windows.
  drawArtwork("fill", "M172,26 Q180,14 188,26 L187,30 Q180,22 173,30 Z"),
  ...SIDES.flatMap(drawSideSurfaces),
  ...SIDES.flatMap(drawStabilizerChannel),
  drawSurface(
    STABILIZER,
    parsePoints(
      "167,327 193,327 244,363 248,372 194,356 166,356 112,372 116,363"
    ),
    // The empty second line lifts the text clear of the swept trailing edge.
    { text: "STAB\n", badgePoint: [193, 327] }
  ),
  drawSurface(RUDDER, parsePoints("180,365 187,376 180,406 173,376"), {
    pathData: "M180,365 C191,365 186,388 180,406 C174,388 169,365 180,365 Z",
    badgePoint: [180, 366],
  }),
  ...drawActuators(RUDDER, [180, 392], TAIL_MARKER_Y),
  drawLabel("POWER", [100, TAIL_MARKER_Y], { anchor: "end" }),
  drawLabel("ACE", [100, TAIL_MARKER_Y + ACE_LABEL_OFFSET], { anchor: "end" }),
  drawLabel("RUDDER", [180, 443], { componentId: RUDDER }),
];
