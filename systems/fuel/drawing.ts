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
    drawLine(BALANCE_SYSTEM, "180,132 138,152 115,152"),
    drawLine(SCAVENGE, "180,242 115,242"),
  ]);
}

const transfer: ElementDefinition[] = [
  drawSymbol("unit", BALANCE_SYSTEM, [180, 132], {
    text: "BALANCE",
    height: 18,
  }),
  drawLabel("CROSSFEED", [180, 152], { componentId: CROSSFEED_VALVE }),
  drawSymbol("valve", CROSSFEED_VALVE, [180, 168], {
    direction: "right",
    badgePoint: [192, 164],
  }),
  drawSymbol("unit", SCAVENGE, [180, 242], { text: "SCAVENGE", height: 18 }),
  ...SIDES.flatMap(drawTransferLines),
];

function drawJettisonBranch(side: Side): ElementDefinition[] {
  const { jettisonNozzle } = getSideIds(side);
  return mirrorForSide(side, [
    drawLine(MAIN_JETTISON, "82,295 82,352", { junctions: [[82, 352]] }),
    drawSymbol("valve", MAIN_JETTISON, [82, 332]),
    drawLabel("MAIN\nJETT", [68, 335], {
      anchor: "end",
      componentId: MAIN_JETTISON,
    }),
    drawLine(JETTISON_SYSTEM, "180,352 33,352"),
    drawSymbol("valve", jettisonNozzle, [24, 352], { direction: "left" }),
    drawLabel("NOZZLE", [24, 371], { componentId: jettisonNozzle }),
  ]);
}

const jettison: ElementDefinition[] = [
  drawLine(JETTISON_SYSTEM, "180,352 180,282"),
  drawSymbol("unit", JETTISON_SYSTEM, [180, 352], {
    text: "JETTISON",
    height: 18,
  }),
  ...SIDES.flatMap(drawJettisonBranch),
];

const DC_PUMP_TO_APU = createPair(DC_FUEL_PUMP, APU_FUEL_VALVE);

const apuFeed: ElementDefinition[] = [
  drawPump(DC_FUEL_PUMP, [58, 279], "right"),
  drawLabel("DC", [35, 277], { componentId: DC_FUEL_PUMP }),
  drawLine([DC_PUMP_TO_APU], "105,279 58,279"),
  drawLine([MANIFOLD_TO_APU], "105,241 105,279"),
  drawLine([MANIFOLD_TO_APU, DC_PUMP_TO_APU], "105,279 105,373 180,390", {
    junctions: [[105, 279]],
    gaps: [[105, 352]],
  }),
  drawSymbol("valve", APU_FUEL_VALVE, [180, 390]),
  drawLabel("APU\nVALVE", [226, 390], {
    anchor: "start",
    componentId: APU_FUEL_VALVE,
  }),
  drawLine([createPair(FUEL_MODULE, APU)], "180,399 180,428"),
  drawSymbol("apu", APU, [180, 428], { text: "APU" }),
];

function drawLeak(side: Side): ElementDefinition[] {
  const { leak } = getSideIds(side);
  return mirrorForSide(side, [
    drawSymbol("leak", leak, [78, 376]),
    drawLabel("LEAK", [78, 396], { componentId: leak }),
  ]);
}

export const drawing: ElementDefinition[] = [
  ...airframeDrawing,
  ...SIDES.flatMap(drawFeed),
  ...transfer,
  ...jettison,
  ...apuFeed,
  ...SIDES.flatMap(drawLeak),
  drawSymbol("event", LOW_QUANTITY, [180, 46], {
    text: "LOW FUEL",
    width: 66,
  }),
  drawLine(NITROGEN_GENERATION, "180,88 180,118"),
  drawSymbol("unit", NITROGEN_GENERATION, [180, 88], {
    text: "NITROGEN",
    height: 18,
  }),
  drawSymbol("switch", CROSSFEED_SWITCH, [54, 430], {
    text: "CROSSFEED",
    width: 92,
  }),
  drawSymbol("switch", CENTER_EMPTY, [306, 430], {
    text: "CENTER EMPTY",
    width: 92,
  }),
];
