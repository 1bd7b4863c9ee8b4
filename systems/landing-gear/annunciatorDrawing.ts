import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawArtwork,
  drawLabel,
  drawSurface,
  drawSymbol,
  mirrorForSide,
  parsePoints,
} from "@/systems/shared/drawing";
import { createPanelPath } from "@/systems/shared/geometry";
import { RIGHT } from "@/systems/shared/sides";
import type { ComponentId, Condition } from "@/types/condition";
import type { Appearance, Point } from "@/types/drawing";
import { DOORS_OPEN, DOWN_SELECTED, matchLegDown } from "./conditions";
import { ALTERNATE_SWITCH, BRACES, DOORS, LEVER_DOWN } from "./ids";

/** The symbol of `legId` with its position indication. Exactly one indication is visible in any state. */
export function drawLegPosition(
  legId: ComponentId,
  caption: string,
  [x, y]: Point
): ElementDefinition[] {
  const legDown = matchLegDown(legId);
  const braces = BRACES.filter(({ leg }) => leg === legId);
  const braceIds = braces.map(({ id }) => id);
  const indications: [string, Appearance, Condition][] = [
    ["UP", "standby", { not: DOWN_SELECTED }],
    ["STILL UP", "degraded", { allOf: [DOWN_SELECTED], not: legDown }],
    ["DOWN", "normal", { allOf: [legDown], notFailedIds: braceIds }],
  ];
  if (braces.length > 0) {
    const singleBraceFailures = braces.map(({ id, partner }) => ({
      failedIds: [id],
      notFailedIds: [partner],
    }));
    indications.push(
      ["1 BRACE", "degraded", { allOf: [legDown], anyOf: singleBraceFailures }],
      ["NO LOCK", "degraded", { allOf: [legDown], failedIds: braceIds }]
    );
  }
  return [
    drawSymbol("unit", legId, [x, y], {
      width: 52,
      height: 30,
      isContainer: true,
      appearance: "neutral",
    }),
    drawLabel(caption, [x, y - 7], { componentId: legId }),
    ...indications.map(([text, appearance, visibilityCondition]) =>
      drawLabel(text, [x, y + 6.5], {
        appearance,
        visibilityCondition,
        fontSize: appearance === "degraded" ? 10 : 12,
      })
    ),
  ];
}

/** A two-position control whose knob moves down while `actionId` is set. */
function drawSelector(
  actionId: ComponentId,
  text: string,
  upperCaption: string,
  lowerCaption: string
): ElementDefinition[] {
  const positions: [string, number, Condition][] = [
    [upperCaption, 16, { notFailedIds: [actionId] }],
    [lowerCaption, 37, { failedIds: [actionId] }],
  ];
  return [
    drawArtwork("panel", createPanelPath([69, 26.5], 128, 44, 4)),
    drawSymbol("switch", actionId, [37, 26.5], { text, width: 52, height: 32 }),
    drawArtwork("stroke", createPanelPath([80, 26.5], 4, 30, 2)),
    ...positions.flatMap(([caption, y, visibilityCondition]) => [
      drawSymbol("switch", actionId, [80, y], {
        width: 18,
        height: 11,
        visibilityCondition,
      }),
      drawLabel(caption, [94, y], { anchor: "start" }),
    ]),
  ];
}

const WHILE_DOORS_OPEN = { visibilityCondition: DOORS_OPEN };
const WHILE_DOORS_CLOSED = { visibilityCondition: { not: DOORS_OPEN } };

const doors: ElementDefinition[] = [
  drawSurface(DOORS, parsePoints("154,255 206,255 206,283 154,283"), {
    ...WHILE_DOORS_CLOSED,
    text: "DOORS\nCLOSED",
    pathData: createPanelPath([180, 269], 52, 28, 4),
  }),
  drawArtwork(
    "panel",
    "M159,255 L201,255 L201,283 L159,283 Z",
    WHILE_DOORS_OPEN
  ),
  ...["153,251 159,255 159,283 153,287", "207,251 201,255 201,283 207,287"].map(
    (pointList) =>
      drawSurface(DOORS, parsePoints(pointList), {
        ...WHILE_DOORS_OPEN,
        badgePoint: [209, 254],
      })
  ),
  drawLabel("DOORS\nOPEN", [180, 269], {
    ...WHILE_DOORS_OPEN,
    appearance: "degraded",
  }),
];

export const annunciatorDrawing: ElementDefinition[] = [
  ...drawSelector(LEVER_DOWN, "GEAR\nLEVER", "UP", "DN"),
  ...mirrorForSide(
    RIGHT,
    drawSelector(ALTERNATE_SWITCH, "ALTN\nGEAR", "NORM", "DOWN")
  ),
  ...doors,
];
