import { HOT_BATTERY_BUS } from "@/systems/electrical/ids";
import { INERTIAL_DATA } from "@/systems/navigation/ids";
import type { ElementDefinition } from "@/systems/shared/defineSystem";
import {
  drawLabel,
  drawLine,
  drawSymbol,
  mirrorForSide,
} from "@/systems/shared/drawing";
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
  listSideChannels,
  TIRE_PRESSURE_LOSS,
} from "./ids";

// One column per wheel pair, with power running upward: supply, controller, brakes.
const TRUCK_X = 72;
const AXLE_YS = [257, 295];
const CONTROLLER_Y = 337;
const CONTROL_UNIT_Y = 364;
const SUPPLY_Y = 392;
const TRU_Y = 419;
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
  const wheelX = getChannelX(channel, 21);
  return [
    ...wheelNumbers.flatMap((wheelNumber, rowIndex) => [
      drawSymbol(
        "wheel",
        getBrakeId(wheelNumber),
        [wheelX, AXLE_YS[rowIndex]],
        { text: String(wheelNumber), width: 24, height: 33 }
      ),
      drawLine(
        [createPair(controller, getBrakeId(wheelNumber))],
        `${columnX},${CONTROLLER_Y} ${columnX},${AXLE_YS[rowIndex]} ${wheelX},${AXLE_YS[rowIndex]}`,
        { junctions: [[columnX, AXLE_YS[1]]] }
      ),
    ]),
    drawSymbol("motor", controller, [columnX, CONTROLLER_Y], {
      width: 24,
      height: 24,
    }),
    drawLine(
      [createPair(getSideIds(side).brakeControlUnit, controller)],
      `${TRUCK_X},${CONTROL_UNIT_Y} ${TRUCK_X},${CONTROLLER_Y} ${columnX},${CONTROLLER_Y}`,
      { junctions: [[TRUCK_X, CONTROLLER_Y]] }
    ),
  ];
}

function drawPowerSupply(channel: BrakeChannel): ElementDefinition[] {
  const { side, tru, powerSupply, controller } = channel;
  const columnX = getChannelX(channel, 45);
  const truX = getChannelX(channel, 31);
  const batteryX = getChannelX(channel, 58);
  return [
    drawSymbol("converter", powerSupply, [columnX, SUPPLY_Y], {
      text: "POWER",
      width: 44,
      height: 18,
    }),
    drawLine(
      [createPair(powerSupply, controller)],
      `${columnX},${SUPPLY_Y} ${columnX},${CONTROLLER_Y}`
    ),
    drawLine(
      [createPair(powerSupply, getSideIds(side).brakeControlUnit)],
      `${TRUCK_X},${CONTROL_UNIT_Y} ${TRUCK_X},${SUPPLY_Y} ${columnX},${SUPPLY_Y}`,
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
      { junctions: [[TRUCK_X + 58, BATTERY_BUS_Y]] }
    ),
  ];
}

function drawSideBrakes(side: Side): ElementDefinition[] {
  const channels = listSideChannels(side);
  return mirrorForSide(side, [
    drawSymbol(
      "computer",
      getSideIds(side).brakeControlUnit,
      [TRUCK_X, CONTROL_UNIT_Y],
      { text: "CONTROL", width: 58, height: 18 }
    ),
    drawLabel("DRIVES", [TRUCK_X, CONTROLLER_Y - 10]),
    ...channels.flatMap(drawWheelPair),
    ...channels.flatMap(drawPowerSupply),
  ]);
}

const EVENT_SIZE = { width: 44, height: 28 };

export const brakeDrawing: ElementDefinition[] = [
  ...SIDES.flatMap(drawSideBrakes),
  drawSymbol("event", TIRE_PRESSURE_LOSS, [154, 310], {
    ...EVENT_SIZE,
    text: "TIRE\nPRESS",
  }),
  drawSymbol("event", BRAKE_OVERHEAT, [206, 310], {
    ...EVENT_SIZE,
    text: "HOT\nBRAKE",
  }),
  drawSymbol("unit", ANTISKID, [180, 349], {
    width: 58,
    height: 18,
    text: "ANTISKID",
  }),
  drawLine([createPair(ANTISKID, AUTOBRAKE)], "180,349 180,387"),
  drawSymbol("unit", AUTOBRAKE, [180, 387], { width: 44, text: "AUTO\nBRAKE" }),
  drawSymbol("marker", INERTIAL_DATA, [180, TRU_Y], { text: "IRS", width: 24 }),
  drawLine([createPair(INERTIAL_DATA, AUTOBRAKE)], `180,${TRU_Y} 180,387`),
  drawSymbol("marker", HOT_BATTERY_BUS, [180, BATTERY_BUS_Y], {
    text: "HOT BATT",
    width: 56,
  }),
];
