import type { ElementDefinition } from "@/systems/shared/defineSystem";
import { drawLabel, drawOverlay, drawSymbol } from "@/systems/shared/drawing";
import {
  createCirclePath,
  createPanelPath,
  createRadialTicksPath,
  listAngles,
} from "@/systems/shared/geometry";
import { drawLostInstrumentBus } from "@/systems/shared/markers";
import { LEFT, RIGHT } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";
import type { Point } from "@/types/drawing";
import {
  APPROACH_MODE,
  BASIC_MODES,
  DISENGAGE_BAR,
  FLCH_MODE,
  LNAV_MODE,
  MCP,
  VNAV_MODE,
} from "./ids";

// The mode control panel, with its controls in the order of the glareshield.
const CAPTION_Y = 127;
const WINDOW_Y = 142;
const KNOB_Y = 164;
const BUTTON_Y = 186;

function drawWindow(
  caption: string,
  x: number,
  width: number
): ElementDefinition[] {
  return [
    drawLabel(caption, [x, CAPTION_Y]),
    drawOverlay("panel", createPanelPath([x, WINDOW_Y], width, 16, 2)),
  ];
}

function drawSelector(
  caption: string,
  value: string,
  x: number,
  width: number
): ElementDefinition[] {
  const knobCenter: Point = [x, KNOB_Y];
  return [
    ...drawWindow(caption, x, width),
    drawLabel(value, [x, WINDOW_Y], {
      appearance: "standby",
      fontSize: 11,
      visibilityCondition: { operatingIds: [MCP] },
    }),
    drawOverlay("fill", createCirclePath(knobCenter, 9.5)),
    drawOverlay(
      "stroke",
      [
        createCirclePath(knobCenter, 9.5),
        createCirclePath(knobCenter, 4.5),
        createRadialTicksPath(knobCenter, [7.5, 9.5], listAngles(0, 330, 30)),
      ].join(" ")
    ),
  ];
}

/** The window is blank because the mode is not engaged in cruise. */
function drawVerticalSpeedSelector(x: number): ElementDefinition[] {
  const outline = createPanelPath([x, KNOB_Y], 10, 20, 3);
  const ridges = [-6.5, -2.5, 2.5, 6.5].map(
    (offset) => `M${x - 5},${KNOB_Y + offset} L${x + 5},${KNOB_Y + offset}`
  );
  return [
    ...drawWindow("V/S", x, 32),
    drawOverlay("fill", outline),
    drawOverlay("stroke", [outline, ...ridges].join(" ")),
  ];
}

function drawModeButton(
  id: ComponentId,
  text: string,
  center: Point,
  width = 38
): ElementDefinition {
  return drawSymbol("bus", id, center, { text, width, height: 16 });
}

export const panelDrawing: ElementDefinition[] = [
  drawSymbol("unit", MCP, [180, 158], {
    width: 350,
    height: 83,
    isContainer: true,
  }),
  ...drawSelector("MACH", ".850", 33, 40),
  drawModeButton(LNAV_MODE, "LNAV", [82, 134]),
  drawModeButton(VNAV_MODE, "VNAV", [82, 160]),
  drawModeButton(FLCH_MODE, "FLCH", [82, BUTTON_Y]),
  drawLabel("MCP", [147, 130], { componentId: MCP, fontSize: 13 }),
  drawLostInstrumentBus(LEFT, [133, 147]),
  drawLostInstrumentBus(RIGHT, [164, 147]),
  drawLabel("A/P", [147, 164]),
  drawSymbol("switch", DISENGAGE_BAR, [147, 183], {
    text: "DISENGAGE",
    width: 74,
  }),
  ...drawSelector("HDG", "090", 209, 32),
  ...drawVerticalSpeedSelector(247),
  ...drawSelector("ALT", "35000", 290, 42),
  drawModeButton(BASIC_MODES, "BASIC MODES", [252, BUTTON_Y], 118),
  drawModeButton(APPROACH_MODE, "APP", [333, 160], 30),
];
