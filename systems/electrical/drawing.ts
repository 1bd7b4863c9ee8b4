import { APU } from "@/systems/apu/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawLabel,
  drawLine,
  drawSymbol,
  mirrorForSide,
} from "@/systems/shared/drawing";
import {
  CENTER,
  LEFT,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import { createPair, listPairs } from "@/systems/shared/sources";
import type { ComponentId } from "@/types/condition";
import {
  BUS_SOURCE_IDS,
  type Channel,
  L1,
  L2,
  MAIN_BUS_IDS,
  R1,
  R2,
} from "./channels";
import {
  APU_BATTERY,
  getSideIds,
  LEFT_APU_GENERATOR,
  RIGHT_APU_GENERATOR,
} from "./ids";
import { lowVoltageDrawing } from "./lowVoltageDrawing";
import { listTiePairs } from "./tieRing";

// Sources run across the top and power flows down. The left side is laid out and the right mirrors it.
const OUTER_X = 46;
const INNER_X = 118;
const ENGINE_X = 82;
const GENERATOR_Y = 108;

function drawPmg(
  position: Position,
  engine: ComponentId,
  x: number
): ElementDefinition[] {
  const pmg = `electrical.pmg.${position.id}`;
  return [
    drawLine([createPair(engine, pmg)], `${ENGINE_X},28 ${x},28`),
    drawSymbol("generator", pmg, [x, 28], {
      text: position.letter,
      width: 23,
      height: 23,
    }),
    drawLabel("PMG", [x, 8], { componentId: pmg }),
  ];
}

function drawSideSources(side: Side): ElementDefinition[] {
  const { engine, apuGenerator } = getSideIds(side);
  return mirrorForSide(side, [
    drawSymbol("engine", engine, [ENGINE_X, 27], {
      text: `${side.letter} ENG`,
    }),
    ...drawPmg(side, engine, 34),
    drawLine([createPair(APU, apuGenerator)], "180,62 180,86 161,108", {
      junctions: [[180, 86]],
    }),
    drawSymbol("generator", apuGenerator, [161, GENERATOR_Y], {
      text: side.letter,
    }),
  ]);
}

function drawChannel(
  { name, side, engine, driveFault, generator, bus, atru }: Channel,
  x: number
): ElementDefinition[] {
  const shaft = [createPair(engine, generator)];
  const atruX = x === OUTER_X ? 60 : x;
  return mirrorForSide(side, [
    drawLine(shaft, `${ENGINE_X},40 ${ENGINE_X},57 ${x},64`),
    drawSymbol("event", driveFault, [x, 72], {
      text: "DRIVE",
      width: 44,
      height: 16,
    }),
    drawLine(shaft, `${x},80 ${x},108`),
    drawSymbol("generator", generator, [x, GENERATOR_Y], { text: name }),
    drawLine(listPairs([generator], MAIN_BUS_IDS), `${x},108 ${x},148`),
    drawLine(
      BUS_SOURCE_IDS[name].map((sourceId) => createPair(sourceId, bus)),
      `${x},148 ${x},172`,
      { junctions: [[x, 148]] }
    ),
    drawSymbol("bus", bus, [x, 172], {
      text: `${name} 235 V`,
      width: 64,
    }),
    drawLine([createPair(bus, atru)], `${atruX},172 ${atruX},210`),
    drawSymbol("converter", atru, [atruX, 210], {
      text: `ATRU ${name}\n±270 V`,
      width: 50,
      height: 29,
    }),
  ]);
}

const busTies: ElementDefinition[] = [
  drawLine(listTiePairs(L1.generator), "46,148 118,148"),
  drawLine(listTiePairs(L2.generator), "118,148 161,148"),
  drawLine(listPairs([LEFT_APU_GENERATOR], MAIN_BUS_IDS), "161,108 161,148", {
    junctions: [[161, 148]],
  }),
  drawLine(listTiePairs(LEFT_APU_GENERATOR), "161,148 242,148"),
  drawLine(listTiePairs(R1.generator), "242,148 314,148"),
  drawLine(listTiePairs(R2.generator), "314,148 330,148 330,134 199,134", {
    gaps: [
      [314, 134],
      [242, 134],
    ],
  }),
  drawLine(listPairs([RIGHT_APU_GENERATOR], MAIN_BUS_IDS), "199,108 199,134", {
    junctions: [[199, 134]],
  }),
  drawLine(listTiePairs(RIGHT_APU_GENERATOR), "199,134 30,148 46,148", {
    gaps: [
      [161, 134],
      [118, 134],
      [46, 134],
    ],
  }),
  drawLabel("BUS\nTIES", [175, 166]),
];

export const drawing: ElementDefinition[] = [
  ...SIDES.flatMap(drawSideSources),
  ...drawPmg(CENTER, getSideIds(LEFT).engine, 128),
  drawSymbol("battery", APU_BATTERY, [180, 22], {
    text: "APU BATT",
    width: 58,
    height: 20,
  }),
  drawLine(APU, "180,32 180,46"),
  drawSymbol("apu", APU, [180, 62], { text: "APU" }),
  ...drawChannel(L1, OUTER_X),
  ...drawChannel(L2, INNER_X),
  ...drawChannel(R1, INNER_X),
  ...drawChannel(R2, OUTER_X),
  ...busTies,
  drawLabel("LARGE\nMOTORS", [171, 210]),
  ...lowVoltageDrawing,
];
