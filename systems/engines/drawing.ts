import { CHANNELS } from "@/systems/electrical/channels";
import {
  CAPTAIN_BUS,
  getSideIds as getElectricalIds,
} from "@/systems/electrical/ids";
import { matchEngineFireBurning } from "@/systems/fire-protection/conditions";
import { getSideIds as getFireIds } from "@/systems/fire-protection/ids";
import { getSideIds as getFuelIds } from "@/systems/fuel/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawLabel,
  drawLine,
  drawSurface,
  drawSymbol,
  mirrorForSide,
  parsePoints,
} from "@/systems/shared/drawing";
import { drawLostSupply } from "@/systems/shared/markers";
import { LEFT, SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { drawSwitch } from "@/systems/shared/switches";
import { drawCutaway } from "./cutawayDrawing";
import { getIgniterBusId, getSideIds } from "./ids";

// Under each engine, the oil column is outboard and the fuel column inboard, with flow running upward from the gearbox.
// As on the EICAS engine display, the two fuel columns share the captions between them.
const OIL_X = 22;
const FUEL_X = 142;
const CAPTION_X = 180;
const FUEL_VALVE_Y = 210;
const METERING_Y = 246;
const FILTER_Y = 283;
const GEARBOX_Y = 323;
const SPAR_VALVE_Y = 363;
const EEC_Y = 396;
const SWITCH_Y = 435;
const ACCESSORY_SIZE = { width: 26, height: 26 };

/** Includes the gearbox caption, and stays clear of the accessory captions. */
const GEARBOX_TAP_OUTLINE = parsePoints(
  "4,316 82,316 88,277 114,277 114,304 160,304 160,330 4,330"
);

function drawReverserSupply(side: Side): ElementDefinition[] {
  const { reverser } = getSideIds(side);
  const hydraulicSystem = `hydraulic.system.${side.id}`;
  return [
    ...[35, 129].map((x) =>
      drawLabel("REV", [x, 100], { componentId: reverser })
    ),
    drawLine([createPair(hydraulicSystem, reverser)], "170,100 148,100"),
    drawSymbol("marker", hydraulicSystem, [170, 100], { text: side.letter }),
  ];
}

function drawIgniter(
  side: Side,
  igniterNumber: 1 | 2,
  x: number
): ElementDefinition[] {
  const igniter = getSideIds(side)[`igniter${igniterNumber}`];
  const bus = getIgniterBusId(side, igniterNumber);
  return [
    drawSymbol("igniter", igniter, [x, 158]),
    drawLabel(`IGN ${igniterNumber}`, [x, 177], { componentId: igniter }),
    drawLostSupply(bus, bus === CAPTAIN_BUS ? "CAPT" : "F/O", [x, 191], 29),
  ];
}

function drawFuelSystem(side: Side): ElementDefinition[] {
  const ids = getSideIds(side);
  const { manifold, suctionFeed } = getFuelIds(side);
  const fuelFlow = [
    createPair(ids.sparValve, ids.engine),
    createPair(ids.engine, ids.fuelPump),
    createPair(ids.fuelMeteringUnit, ids.engine),
    createPair(ids.fuelValve, ids.engine),
  ];
  return [
    drawSymbol("marker", manifold, [FUEL_X, EEC_Y], {
      text: "FEED",
      width: 31,
    }),
    drawLabel("SUCTION", [FUEL_X, 412], {
      componentId: suctionFeed,
      visibilityCondition: { operatingIds: [suctionFeed] },
    }),
    drawLine(fuelFlow, "142,389 142,295"),
    drawSymbol("valve", ids.sparValve, [FUEL_X, SPAR_VALVE_Y]),
    drawSymbol("pump", ids.fuelPump, [FUEL_X, GEARBOX_Y], ACCESSORY_SIZE),
    drawSymbol("filter", ids.fuelFilter, [FUEL_X, FILTER_Y]),
    drawLine(fuelFlow, "142,271 142,140 106,140"),
    drawSymbol("unit", ids.fuelMeteringUnit, [FUEL_X, METERING_Y], {
      text: "FMU",
      width: 32,
      height: 22,
    }),
    drawSymbol("valve", ids.fuelValve, [FUEL_X, FUEL_VALVE_Y], {
      badgePoint: [152, 201],
    }),
  ];
}

function drawOilSystem(side: Side): ElementDefinition[] {
  const { engine, oilPump, oilFilter, oilCooler } = getSideIds(side);
  const oilFlow = [createPair(engine, oilPump)];
  return [
    drawSymbol("pump", oilPump, [OIL_X, GEARBOX_Y], ACCESSORY_SIZE),
    drawLabel("OIL\nPUMP", [OIL_X, 356], { componentId: oilPump }),
    drawLine(oilFlow, "22,323 22,295"),
    drawSymbol("filter", oilFilter, [OIL_X, FILTER_Y], {
      badgePoint: [13, 274],
    }),
    drawLabel("OIL\nFILTER", [39, FILTER_Y], {
      anchor: "start",
      componentId: oilFilter,
    }),
    drawLine(oilFlow, "22,271 22,259"),
    drawSymbol("heatExchanger", oilCooler, [OIL_X, METERING_Y], {
      direction: "right",
    }),
    drawLabel("OIL\nCOOLER", [39, METERING_Y], {
      anchor: "start",
      componentId: oilCooler,
    }),
    drawLine(oilFlow, "22,233 22,140 58,140"),
  ];
}

function drawGearbox(side: Side): ElementDefinition[] {
  const { engine, gearbox, starter, pma } = getSideIds(side);
  return [
    drawLine([createPair(engine, gearbox)], "82,220 82,304"),
    drawSurface(gearbox, GEARBOX_TAP_OUTLINE, {
      isContainer: true,
      badgePoint: [124, 304],
      pathData:
        "M22,304 L142,304 C166,304 166,342 142,342 L22,342 C-2,342 -2,304 22,304 Z",
    }),
    drawLabel("GEAR\nBOX", [88, 288], {
      anchor: "start",
      componentId: gearbox,
    }),
    drawSymbol("motor", starter, [62, GEARBOX_Y], ACCESSORY_SIZE),
    drawLabel("START", [62, 351], { componentId: starter }),
    ...CHANNELS.filter((channel) => channel.side === side).map(
      ({ name, generator }) =>
        drawLostSupply(
          generator,
          name,
          [name === "L1" || name === "R2" ? 52 : 73, 368],
          18
        )
    ),
    drawSymbol("generator", pma, [102, GEARBOX_Y], {
      text: "PMA",
      badgePoint: [113, 309],
      width: 30,
      height: 30,
    }),
  ];
}

function drawEec(side: Side): ElementDefinition[] {
  const { eec, eecChannelA, eecChannelB, eecAlternate, pma } = getSideIds(side);
  const { ac115Bus } = getElectricalIds(side);
  const channelSize = { width: 17, height: 18 };
  // Channel A stays left of channel B after mirroring.
  const [channelAX, channelBX] = side === LEFT ? [63, 106] : [106, 63];
  return [
    drawLine([createPair(pma, eec)], "102,323 102,380"),
    drawSymbol("unit", eec, [62, EEC_Y], {
      width: 116,
      height: 32,
      badgePoint: [84.5, 412],
      isContainer: true,
    }),
    drawLabel("EEC", [84.5, EEC_Y], { componentId: eec }),
    drawSymbol("event", eecAlternate, [27, EEC_Y], {
      text: "ALTN",
      width: 36,
      height: 18,
    }),
    drawSymbol("computer", eecChannelA, [channelAX, EEC_Y], {
      ...channelSize,
      text: "A",
    }),
    drawSymbol("computer", eecChannelB, [channelBX, EEC_Y], {
      ...channelSize,
      text: "B",
    }),
    drawLine([createPair(ac115Bus, eec)], `20,${SWITCH_Y} 20,412`),
    drawSymbol("marker", ac115Bus, [20, SWITCH_Y], {
      text: `${side.letter} 115`,
      width: 32,
    }),
  ];
}

function drawSwitches(side: Side): ElementDefinition[] {
  return [
    drawSymbol("switch", getFireIds(side).fireSwitch, [68, SWITCH_Y], {
      text: "FIRE SW",
      width: 50,
    }),
    ...drawSwitch(
      getSideIds(side).fuelControl,
      [137, SWITCH_Y],
      "FUEL RUN",
      "FUEL CUTOFF",
      { width: 74, height: 22 }
    ),
  ];
}

function drawEngine(side: Side): ElementDefinition[] {
  return mirrorForSide(side, [
    ...drawCutaway(side),
    drawSymbol("event", getSideIds(side).surge, [82, 16], {
      text: "SURGE",
      width: 48,
      height: 16,
    }),
    drawLabel(`${side.letter} ENG`, [51, 215], {
      componentId: getSideIds(side).engine,
      fontSize: 12,
    }),
    drawLabel("FIRE", [110, 215], {
      appearance: "failed",
      fontSize: 12,
      visibilityCondition: matchEngineFireBurning(side),
    }),
    ...drawReverserSupply(side),
    ...drawIgniter(side, 1, 41),
    ...drawIgniter(side, 2, 123),
    ...drawFuelSystem(side),
    ...drawOilSystem(side),
    ...drawGearbox(side),
    ...drawEec(side),
    ...drawSwitches(side),
  ]);
}

export const drawing: ElementDefinition[] = [
  ...SIDES.flatMap(drawEngine),
  drawLabel("HYD", [CAPTION_X, 116]),
  drawLabel("FUEL\nVALVE", [CAPTION_X, FUEL_VALVE_Y]),
  drawLabel("FUEL\nFILTER", [CAPTION_X, FILTER_Y]),
  drawLabel("FUEL\nPUMP", [CAPTION_X, GEARBOX_Y]),
  drawLabel("SPAR\nVALVE", [CAPTION_X, SPAR_VALVE_Y]),
];
