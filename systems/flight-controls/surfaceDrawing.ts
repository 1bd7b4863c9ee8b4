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
  getAceId,
  getSpoilerId,
  getSurfaceId,
  RUDDER,
  STABILIZER,
} from "./ids";

const WING: Planform = {
  leadingRoot: [168, 84],
  leadingOutboard: [31, 182],
  tip: [4, 261],
  trailingOutboard: [15, 251],
  trailingKink: [98, 216],
  trailingRoot: [168, 214],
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
const SPOILER_HALF_WIDTH = 9;
const SPOILER_HALF_HEIGHT = 9.5;
const SPOILER_MARKER_OFFSET = 23;
const SPOILER_ACE_OFFSET = 36;
const CAPTION_OFFSET = 14;
const CAPTION_ACE_OFFSET = 26;
const POWER_MARKER_SIZE = { width: 11.5, height: 12 };
const TAIL_MARKER_Y = 416;

interface SpoilerLayout {
  /** How far the ACE flag lies aft of `center`, where the default would touch its neighbors. */
  aceOffset?: number;
  center: Point;
  /** How far the outboard edge lies aft of `center`. */
  sweepOffset: number;
}

/** Panels 1 to 7, from the left wing tip. */
const SPOILER_LAYOUTS: readonly SpoilerLayout[] = [
  { center: [43, 189], sweepOffset: 6 },
  { center: [61.1, 177], sweepOffset: 6 },
  { center: [79.2, 165], sweepOffset: 6 },
  { center: [97.3, 153], sweepOffset: 6 },
  { center: [121.8, 146], sweepOffset: 1.5 },
  { center: [139.9, 143], sweepOffset: 1.5, aceOffset: 49 },
  { center: [158, 140], sweepOffset: 1.5 },
];

/**
 * One column per actuator, centered on `x`: a line from `surfaceY` and the power
 * marker. The columns keep their left to right order once mirrored for `side`.
 */
function drawActuators(
  surfaceId: ComponentId,
  [x, surfaceY]: Point,
  markerY: number,
  side: Side
): ElementDefinition[] {
  const actuators = listActuators(surfaceId);
  const spacing = side === LEFT ? ACTUATOR_SPACING : -ACTUATOR_SPACING;
  return actuators.flatMap(({ power }, index) => {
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
    ];
  });
}

/** Drawn only while an actuator of `surfaceId` is stopped and its ACE is lost. */
function drawAceFlag(
  surfaceId: ComponentId,
  text: string,
  point: Point
): ElementDefinition {
  return drawLabel(text, point, {
    appearance: "failed",
    visibilityCondition: {
      anyOf: listActuators(surfaceId).map(({ aceKey, power }) => ({
        all: [getAceId(aceKey)],
        not: { supplyPairs: [createPair(power.id, surfaceId)] },
      })),
    },
  });
}

function drawCaptionedActuators(
  surfaceId: ComponentId,
  caption: string,
  surfacePoint: Point,
  markerY: number,
  side: Side = LEFT
): ElementDefinition[] {
  const [x] = surfacePoint;
  return [
    ...drawActuators(surfaceId, surfacePoint, markerY, side),
    drawLabel(caption, [x, markerY + CAPTION_OFFSET], {
      componentId: surfaceId,
    }),
    drawAceFlag(surfaceId, "ACE LOST", [x, markerY + CAPTION_ACE_OFFSET]),
  ];
}

function drawSpoilers(side: Side): ElementDefinition[] {
  return SPOILER_LAYOUTS.flatMap((layout, index) => {
    const { center, sweepOffset, aceOffset = SPOILER_ACE_OFFSET } = layout;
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
      drawAceFlag(id, "ACE", [x, y + aceOffset]),
    ];
  });
}

function drawSideSurfaces(side: Side): ElementDefinition[] {
  const aileron = getSurfaceId("aileron", side);
  const flaperon = getSurfaceId("flaperon", side);
  const elevator = getSurfaceId("elevator", side);
  return mirrorForSide(side, [
    ...drawSpoilers(side),
    drawSurface(aileron, parsePoints("18,239 41,230 41,240 15,251"), {
      badgePoint: [18, 237],
    }),
    ...drawCaptionedActuators(aileron, "AILERON", [29, 241], 261, side),
    drawSurface(flaperon, parsePoints("98,201 122,200 122,215.5 98,216"), {
      badgePoint: [110, 199],
    }),
    ...drawCaptionedActuators(flaperon, "FLAPERON", [110, 208], 230, side),
    drawSurface(elevator, parsePoints("112,377 166,360 168,375 108,390"), {
      badgePoint: [109, 381],
    }),
    ...drawCaptionedActuators(
      elevator,
      "ELEVATOR",
      [122, 380],
      TAIL_MARKER_Y,
      side
    ),
  ]);
}

function drawStabilizerChannel(side: Side, index: number): ElementDefinition[] {
  const { id, label, power, aceKeys } = STABILIZER_CHANNELS[index];
  return mirrorForSide(side, [
    drawSymbol("marker", power.id, [148, 286], {
      text: power.letter,
      ...POWER_MARKER_SIZE,
    }),
    drawLine([createPair(power.id, id)], "148,286 148,311"),
    drawSymbol("motor", id, [148, 311], { width: 22, height: 22 }),
    drawLabel(label, [133, 311], { anchor: "end", componentId: id }),
    drawLabel("ACE", [136, 324], {
      anchor: "end",
      appearance: "failed",
      visibilityCondition: { all: [id, ...aceKeys.map(getAceId)] },
    }),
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
    nacelle: { center: [112, 108], width: 25, height: 38 },
  }),
  // The flight deck windows.
  drawArtwork("fill", "M172,26 Q180,14 188,26 L187,30 Q180,22 173,30 Z"),
  drawLabel("SPOILERS", [180, 116]),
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
  ...drawCaptionedActuators(RUDDER, "RUDDER", [180, 392], TAIL_MARKER_Y),
];
