import type { ElementDefinition } from "@/systems/shared/defineSystem";
import { drawLabel, drawLine, drawSymbol } from "@/systems/shared/drawing";
import { LEFT, RIGHT } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId } from "@/types/condition";
import { L1, R1, R2 } from "./channels";
import {
  BACKUP_BUS,
  CAPTAIN_BUS,
  FIRST_OFFICER_BUS,
  getSideIds,
  HOT_BATTERY_BUS,
  MAIN_BATTERY,
  RAT,
  RAT_GENERATOR,
  TRU_C1,
  TRU_C2,
} from "./ids";

const CONVERTER_Y = 340;
const TIE_Y = 362;
const BUS_Y = 387;

/** A converter above the bus that it normally feeds. */
interface Column {
  bus: ComponentId;
  busText: string;
  converter: ComponentId;
  converterText: string;
  x: number;
}

function drawColumn(column: Column, partner: Column): ElementDefinition[] {
  const { x, converter, converterText, bus, busText } = column;
  const ownPair = createPair(converter, bus);
  return [
    drawSymbol("converter", converter, [x, CONVERTER_Y], {
      text: converterText,
      width: 44,
    }),
    drawLine(
      [ownPair, createPair(converter, partner.bus)],
      `${x},${CONVERTER_Y} ${x},${TIE_Y}`
    ),
    drawLine(
      [ownPair, createPair(partner.converter, bus)],
      `${x},${TIE_Y} ${x},${BUS_Y}`,
      { junctions: [[x, TIE_Y]] }
    ),
    drawSymbol("bus", bus, [x, BUS_Y], {
      text: busText,
      width: 48,
      height: 28,
    }),
  ];
}

/** Two columns whose converters back each other up through a tie. */
function drawTiedColumns(first: Column, second: Column): ElementDefinition[] {
  return [
    ...drawColumn(first, second),
    ...drawColumn(second, first),
    drawLine(
      [
        createPair(first.converter, second.bus),
        createPair(second.converter, first.bus),
      ],
      `${first.x},${TIE_Y} ${second.x},${TIE_Y}`
    ),
  ];
}

const left = getSideIds(LEFT);
const right = getSideIds(RIGHT);

const mainConverters: ElementDefinition[] = [
  drawLine([createPair(L1.bus, left.atu)], "28,172 28,340"),
  drawLine([createPair(L1.bus, left.tru)], "28,172 28,281 144,340", {
    junctions: [[28, 281]],
  }),
  drawLine([createPair(R1.bus, right.atu)], "242,172 198,244 82,340", {
    gaps: [[82, 281]],
  }),
  drawLine([createPair(R1.bus, right.tru)], "242,172 198,340", {
    junctions: [[198, 244]],
    gaps: [[198, 281]],
  }),
  ...drawTiedColumns(
    {
      x: 28,
      converter: left.atu,
      converterText: "ATU L",
      bus: left.ac115Bus,
      busText: "L\n115 VAC",
    },
    {
      x: 82,
      converter: right.atu,
      converterText: "ATU R",
      bus: right.ac115Bus,
      busText: "R\n115 VAC",
    }
  ),
  ...drawTiedColumns(
    {
      x: 144,
      converter: left.tru,
      converterText: "TRU L",
      bus: left.dcBus,
      busText: "L\n28 VDC",
    },
    {
      x: 198,
      converter: right.tru,
      converterText: "TRU R",
      bus: right.dcBus,
      busText: "R\n28 VDC",
    }
  ),
];

const standbyPower: ElementDefinition[] = [
  drawSymbol("turbine", RAT, [268, 254], { width: 30, height: 30 }),
  drawLabel("RAT", [249, 254], { anchor: "end", componentId: RAT }),
  drawLine([createPair(RAT, RAT_GENERATOR)], "268,254 308,254"),
  drawSymbol("generator", RAT_GENERATOR, [308, 254], {
    text: "GEN",
    badgePoint: [321, 239],
    width: 30,
    height: 30,
  }),
  drawLine([createPair(RAT_GENERATOR, BACKUP_BUS)], "308,254 308,302"),
  drawLine([createPair(R2.bus, BACKUP_BUS)], "336,172 336,302"),
  drawLine([createPair(L1.bus, BACKUP_BUS)], "28,172 28,281 282,302"),
  drawLine([createPair(L1.bus, TRU_C1)], "28,172 28,281 240,340 272,340", {
    junctions: [
      [144, 281],
      [240, 281],
    ],
  }),
  drawSymbol("bus", BACKUP_BUS, [306, 302], {
    text: "BACKUP 235 V",
    width: 98,
  }),
  drawLine([createPair(BACKUP_BUS, TRU_C1)], "272,302 272,340"),
  drawLine([createPair(BACKUP_BUS, TRU_C2)], "330,302 330,340"),
  ...drawTiedColumns(
    {
      x: 272,
      converter: TRU_C1,
      converterText: "TRU C1",
      bus: CAPTAIN_BUS,
      busText: "CAPT\nINSTR",
    },
    {
      x: 330,
      converter: TRU_C2,
      converterText: "TRU C2",
      bus: FIRST_OFFICER_BUS,
      busText: "F/O\nINSTR",
    }
  ),
  drawLine([createPair(MAIN_BATTERY, CAPTAIN_BUS)], "198,436 272,387", {
    junctions: [[272, 436]],
  }),
  drawLine([createPair(MAIN_BATTERY, FIRST_OFFICER_BUS)], "198,436 330,387"),
  drawSymbol("battery", MAIN_BATTERY, [188, 436], {
    text: "MAIN BATT",
    width: 68,
  }),
  drawLine([createPair(MAIN_BATTERY, HOT_BATTERY_BUS)], "188,436 82,436"),
  drawLine(
    [createPair(CAPTAIN_BUS, HOT_BATTERY_BUS)],
    "258,387 258,412 82,436"
  ),
  drawSymbol("bus", HOT_BATTERY_BUS, [82, 436], {
    text: "HOT BATT BUS",
    width: 88,
  }),
];

export const lowVoltageDrawing: ElementDefinition[] = [
  ...mainConverters,
  ...standbyPower,
];
