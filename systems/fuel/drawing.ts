import {
  APU,
  APU_FUEL_VALVE,
  DC_FUEL_PUMP,
  FUEL_MODULE,
} from "@/systems/apu/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawLabel,
  drawLine,
  drawSymbol,
  mirrorForSide,
} from "@/systems/shared/drawing";
import { SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { airframeDrawing } from "./airframeDrawing";
import { drawFeed, drawPump, MANIFOLD_TO_APU } from "./feedDrawing";
import {
  BALANCE_SYSTEM,
  CENTER_EMPTY,
  CROSSFEED_SWITCH,
  CROSSFEED_VALVE,
  getSideIds,
  JETTISON_SYSTEM,
  LOW_QUANTITY,
  MAIN_JETTISON,
  NITROGEN_GENERATION,
  SCAVENGE,
} from "./ids";

function drawTransferLines(side: Side): ElementDefinition[] {
  return mirrorForSide(side, [
    drawLine(BALANCE_SYSTEM, "180,132 128,159"),
    drawLine(SCAVENGE, "180,257 131,257"),
  ]);
}

const transfer: ElementDefinition[] = [
  drawSymbol("unit", BALANCE_SYSTEM, [180, 132], {
    text: "BALANCE",
    height: 18,
  }),
  drawLabel("CROSSFEED", [180, 151], { componentId: CROSSFEED_VALVE }),
  drawSymbol("valve", CROSSFEED_VALVE, [180, 168], {
    direction: "right",
    badgePoint: [192, 164],
  }),
  drawSymbol("unit", SCAVENGE, [180, 257], { text: "SCAVENGE", height: 18 }),
  ...SIDES.flatMap(drawTransferLines),
];

function drawJettisonBranch(side: Side): ElementDefinition[] {
  const { jettisonNozzle } = getSideIds(side);
  return mirrorForSide(side, [
    drawLine(MAIN_JETTISON, "106,274 106,320", { junctions: [[106, 320]] }),
    drawSymbol("valve", MAIN_JETTISON, [106, 298]),
    drawLabel("MAIN JETT", [94, 304], {
      anchor: "end",
      componentId: MAIN_JETTISON,
    }),
    drawLine(JETTISON_SYSTEM, "180,320 33,320"),
    drawSymbol("valve", jettisonNozzle, [24, 320], { direction: "left" }),
    drawLabel("NOZZLE", [24, 338], { componentId: jettisonNozzle }),
  ]);
}

const jettison: ElementDefinition[] = [
  drawLine(JETTISON_SYSTEM, "180,320 180,274"),
  drawSymbol("unit", JETTISON_SYSTEM, [180, 320], {
    text: "JETTISON",
    height: 18,
  }),
  ...SIDES.flatMap(drawJettisonBranch),
];

const DC_PUMP_TO_APU = createPair(DC_FUEL_PUMP, APU_FUEL_VALVE);

const apuFeed: ElementDefinition[] = [
  drawPump(DC_FUEL_PUMP, [54, 250], "down"),
  drawLabel("DC", [55, 232], { componentId: DC_FUEL_PUMP }),
  drawLine([DC_PUMP_TO_APU], "124,267 54,250"),
  drawLine([MANIFOLD_TO_APU], "124,246 124,267"),
  drawLine([MANIFOLD_TO_APU, DC_PUMP_TO_APU], "124,267 124,344 180,368", {
    junctions: [[124, 267]],
    gaps: [[124, 320]],
  }),
  drawSymbol("valve", APU_FUEL_VALVE, [180, 368]),
  drawLabel("APU VALVE", [207, 368], {
    anchor: "start",
    componentId: APU_FUEL_VALVE,
  }),
  drawLine([createPair(FUEL_MODULE, APU)], "180,377 180,412"),
  drawSymbol("apu", APU, [180, 412], { text: "APU", width: 32 }),
];

function drawLeak(side: Side): ElementDefinition[] {
  const { leak } = getSideIds(side);
  return mirrorForSide(side, [
    drawSymbol("leak", leak, [24, 192]),
    drawLabel("LEAK", [24, 212], { componentId: leak }),
  ]);
}

export const drawing: ElementDefinition[] = [
  ...airframeDrawing,
  ...SIDES.flatMap(drawFeed),
  ...transfer,
  ...jettison,
  ...apuFeed,
  ...SIDES.flatMap(drawLeak),
  drawSymbol("event", LOW_QUANTITY, [180, 58], {
    text: "LOW\nFUEL",
    width: 38,
    height: 28,
  }),
  drawSymbol("unit", NITROGEN_GENERATION, [180, 96], {
    text: "NGS",
    width: 36,
    height: 18,
  }),
  drawSymbol("switch", CROSSFEED_SWITCH, [54, 398], {
    text: "CROSSFEED",
    width: 92,
  }),
  drawSymbol("switch", CENTER_EMPTY, [306, 398], {
    text: "CENTER EMPTY",
    width: 92,
  }),
];
