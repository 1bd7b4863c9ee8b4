import { TRU_C1, TRU_C2 } from "@/systems/electrical/ids";
import { LEFT, RIGHT, SIDES, type Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

export const LEVER_DOWN = "gear.lever-down";
export const ALTERNATE_SWITCH = "gear.alternate-switch";
export const NORMAL_EXTENSION = "gear.normal-extension";
export const RETRACTION = "gear.retraction";
export const ALTERNATE_PUMP = "gear.alternate-pump";
export const NOSE_LEG = "gear.leg.nose";
export const MAIN_LEG_IDS = ["gear.leg.left", "gear.leg.right"];
export const LEG_IDS = [NOSE_LEG, ...MAIN_LEG_IDS];
export const TILLER_IDS = ["gear.tiller.left", "gear.tiller.right"];
export const DOORS = "gear.doors";
export const STEERING = "gear.steering";
export const ANTISKID = "gear.antiskid";
export const AUTOBRAKE = "gear.autobrake";
export const PARKING_BRAKE = "gear.parking-brake";
export const AIR_GROUND_SENSING = "gear.air-ground-sensing";
export const BRAKE_OVERHEAT = "gear.brake-overheat";
export const TIRE_PRESSURE_LOSS = "gear.tire-pressure-loss";

type SideIds = Record<
  "leg" | "dragBrace" | "sideBrace" | "tiller" | "brakeControlUnit",
  ComponentId
>;

export function getSideIds({ id }: Side): SideIds {
  return {
    leg: `gear.leg.${id}`,
    dragBrace: `gear.drag-brace.${id}`,
    sideBrace: `gear.side-brace.${id}`,
    tiller: `gear.tiller.${id}`,
    brakeControlUnit: `gear.brake-control-unit.${id}`,
  };
}

/** One of the two braces of a main leg. `partner` is the other brace of that leg. */
export interface Brace {
  braceType: "drag" | "side";
  id: ComponentId;
  leg: ComponentId;
  partner: ComponentId;
  side: Side;
}

export const BRACES = SIDES.flatMap((side): Brace[] => {
  const { leg, dragBrace, sideBrace } = getSideIds(side);
  return [
    { side, leg, braceType: "drag", id: dragBrace, partner: sideBrace },
    { side, leg, braceType: "side", id: sideBrace, partner: dragBrace },
  ];
});

export function getBrakeId(wheelNumber: number): ComponentId {
  return `gear.brake.${wheelNumber}`;
}

/** One fore-and-aft wheel pair with its power supply and controller. */
export interface BrakeChannel {
  controller: ComponentId;
  position: "outboard" | "inboard";
  powerSupply: ComponentId;
  side: Side;
  tru: ComponentId;
  wheelNumbers: readonly [front: number, rear: number];
}

function createBrakeChannel(
  side: Side,
  position: BrakeChannel["position"],
  tru: ComponentId,
  wheelNumbers: BrakeChannel["wheelNumbers"]
): BrakeChannel {
  return {
    side,
    position,
    tru,
    wheelNumbers,
    powerSupply: `gear.brake-power-supply.${side.id}-${position}`,
    controller: `gear.brake-controller.${side.id}-${position}`,
  };
}

/** From left to right. */
export const BRAKE_CHANNELS: readonly BrakeChannel[] = [
  createBrakeChannel(LEFT, "outboard", TRU_C2, [1, 5]),
  createBrakeChannel(LEFT, "inboard", "electrical.tru.left", [2, 6]),
  createBrakeChannel(RIGHT, "inboard", TRU_C1, [3, 7]),
  createBrakeChannel(RIGHT, "outboard", "electrical.tru.right", [4, 8]),
];

export const BRAKE_CONTROLLER_IDS = BRAKE_CHANNELS.map(
  ({ controller }) => controller
);
export const BRAKE_IDS = BRAKE_CHANNELS.flatMap(({ wheelNumbers }) =>
  wheelNumbers.map(getBrakeId)
);

export function listSideChannels(side: Side): BrakeChannel[] {
  return BRAKE_CHANNELS.filter((channel) => channel.side === side);
}

export function listSideBrakeIds(side: Side): ComponentId[] {
  return listSideChannels(side).flatMap(({ wheelNumbers }) =>
    wheelNumbers.map(getBrakeId)
  );
}
