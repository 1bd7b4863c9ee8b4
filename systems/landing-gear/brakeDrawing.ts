import type { ElementDefinition } from "@/systems/shared/defineSystem";
import { drawLine, drawSymbol, mirrorForSide } from "@/systems/shared/drawing";
import { SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId } from "@/types/condition";
import {
  ANTISKID,
  AUTOBRAKE,
  BRAKE_OVERHEAT,
  type BrakeChannel,
  getBrakeId,
  getSideIds,
  HOT_BATTERY_BUS,
  INERTIAL_DATA,
  listSideChannels,
  TIRE_PRESSURE_LOSS,
} from "./ids";

// One column per wheel pair, with power running upward: supply, controller, brakes.
export const TRUCK_X = 74;
const AXLE_YS = [280, 318];
const CONTROLLER_Y = 358;
const SUPPLY_Y = 395;
const TRU_Y = 423;
const BATTERY_BUS_Y = 439;

const TRU_TEXTS: Record<ComponentId, string> = {
  "electrical.tru.left": "TRU L",
  "electrical.tru.c1": "TRU C1",
  "electrical.tru.c2": "TRU C2",
  "electrical.tru.right": "TRU R",
};

/** The x coordinate `offset` units from the left truck's center line, toward the wheels of `channel`. */
function getChannelX(channel: BrakeChannel, offset: number): number {
  return channel.position === "outboard" ? TRUCK_X - offset : TRUCK_X + offset;
}

function drawWheelPair(channel: BrakeChannel): ElementDefinition[] {
  const { side, controller, wheelNumbers } = channel;
  const columnX = getChannelX(channel, 45);
  const wheelX = getChannelX(channel, 22);
  return [
    ...wheelNumbers.flatMap((wheelNumber, rowIndex) => [
      drawSymbol(
        "wheel",
        getBrakeId(wheelNumber),
        [wheelX, AXLE_YS[rowIndex]],
        { text: String(wheelNumber), width: 22 }
      ),
      drawLine(
        [createPair(controller, getBrakeId(wheelNumber))],
        `${columnX},${CONTROLLER_Y} ${columnX},${AXLE_YS[rowIndex]} ${wheelX},${AXLE_YS[rowIndex]}`,
        { junctions: [[columnX, AXLE_YS[1]]] }
      ),
    ]),
    drawSymbol("computer", controller, [columnX, CONTROLLER_Y], {
      text: "EBAC",
      width: 34,
      height: 20,
    }),
    drawLine(
      [createPair(getSideIds(side).brakeControlUnit, controller)],
      `${TRUCK_X},${CONTROLLER_Y} ${columnX},${CONTROLLER_Y}`
    ),
  ];
}

function drawPowerSupply(channel: BrakeChannel): ElementDefinition[] {
  const { side, tru, powerSupply, controller } = channel;
  const columnX = getChannelX(channel, 45);
  const truX = getChannelX(channel, 27);
  const batteryX = getChannelX(channel, 54);
  return [
    drawSymbol("converter", powerSupply, [getChannelX(channel, 40), SUPPLY_Y], {
      text: "EBPSU",
      width: 44,
      height: 20,
    }),
    drawLine(
      [createPair(powerSupply, controller)],
      `${columnX},${SUPPLY_Y} ${columnX},${CONTROLLER_Y}`
    ),
    drawLine(
      [createPair(powerSupply, getSideIds(side).brakeControlUnit)],
      `${TRUCK_X},${CONTROLLER_Y} ${TRUCK_X},${SUPPLY_Y} ${columnX},${SUPPLY_Y}`,
      { junctions: [[TRUCK_X, SUPPLY_Y]] }
    ),
    drawSymbol("marker", tru, [truX, TRU_Y], {
      text: TRU_TEXTS[tru],
      width: 41,
    }),
    drawLine(
      [createPair(tru, powerSupply)],
      `${truX},${TRU_Y} ${truX},${SUPPLY_Y}`
    ),
    drawLine(
      [createPair(HOT_BATTERY_BUS, powerSupply)],
      `180,${BATTERY_BUS_Y} ${batteryX},${SUPPLY_Y}`,
      { junctions: [[TRUCK_X + 54, BATTERY_BUS_Y]] }
    ),
  ];
}

function drawSideBrakes(side: Side): ElementDefinition[] {
  const channels = listSideChannels(side);
  return mirrorForSide(side, [
    drawSymbol(
      "computer",
      getSideIds(side).brakeControlUnit,
      [TRUCK_X, CONTROLLER_Y],
      { text: "BSCU", width: 34, height: 20 }
    ),
    ...channels.flatMap(drawWheelPair),
    ...channels.flatMap(drawPowerSupply),
  ]);
}

const CENTER_SYMBOL_SIZE = { width: 68, height: 20 };

export const brakeDrawing: ElementDefinition[] = [
  ...SIDES.flatMap(drawSideBrakes),
  drawSymbol("event", TIRE_PRESSURE_LOSS, [180, AXLE_YS[0]], {
    ...CENTER_SYMBOL_SIZE,
    text: "TIRE PRESS",
  }),
  drawSymbol("event", BRAKE_OVERHEAT, [180, AXLE_YS[1]], {
    ...CENTER_SYMBOL_SIZE,
    text: "HOT BRAKE",
  }),
  drawSymbol("computer", ANTISKID, [180, CONTROLLER_Y], {
    ...CENTER_SYMBOL_SIZE,
    text: "ANTISKID",
  }),
  drawSymbol("computer", AUTOBRAKE, [180, SUPPLY_Y], {
    ...CENTER_SYMBOL_SIZE,
    text: "AUTOBRAKE",
  }),
  drawLine(
    [createPair(ANTISKID, AUTOBRAKE)],
    `180,${CONTROLLER_Y} 180,${SUPPLY_Y}`
  ),
  drawSymbol("marker", INERTIAL_DATA, [180, 420], { text: "IRS", width: 24 }),
  drawLine([createPair(INERTIAL_DATA, AUTOBRAKE)], `180,420 180,${SUPPLY_Y}`),
  drawSymbol("marker", HOT_BATTERY_BUS, [180, BATTERY_BUS_Y], {
    text: "HOT BATT",
    width: 56,
  }),
];
