import { CAPTAIN_BUS, FIRST_OFFICER_BUS } from "@/systems/electrical/ids";
import {
  getOppositeSide,
  LEFT,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

type SideIds = Record<
  | "engine"
  | "gearbox"
  | "eec"
  | "eecChannelA"
  | "eecChannelB"
  | "eecAlternate"
  | "pma"
  | "fuelControl"
  | "sparValve"
  | "fuelPump"
  | "fuelFilter"
  | "fuelMeteringUnit"
  | "fuelValve"
  | "oilPump"
  | "oilFilter"
  | "oilCooler"
  | "starter"
  | "igniter1"
  | "igniter2"
  | "reverser"
  | "surge",
  ComponentId
>;

export function getSideIds({ id }: Side): SideIds {
  return {
    engine: `engine.${id}`,
    gearbox: `engine.gearbox.${id}`,
    eec: `engine.eec.${id}`,
    eecChannelA: `engine.eec-channel.${id}-a`,
    eecChannelB: `engine.eec-channel.${id}-b`,
    eecAlternate: `engine.eec-alternate.${id}`,
    pma: `engine.pma.${id}`,
    fuelControl: `engine.fuel-control.${id}`,
    sparValve: `fuel.spar-valve.${id}`,
    fuelPump: `engine.fuel-pump.${id}`,
    fuelFilter: `engine.fuel-filter.${id}`,
    fuelMeteringUnit: `engine.fuel-metering-unit.${id}`,
    fuelValve: `engine.fuel-valve.${id}`,
    oilPump: `engine.oil-pump.${id}`,
    oilFilter: `engine.oil-filter.${id}`,
    oilCooler: `engine.oil-cooler.${id}`,
    starter: `engine.starter.${id}`,
    igniter1: `engine.igniter.${id}-1`,
    igniter2: `engine.igniter.${id}-2`,
    reverser: `engine.reverser.${id}`,
    surge: `engine.surge.${id}`,
  };
}

/** Igniter 1 is on the instrument bus of its own side, igniter 2 on the opposite one. */
export function getIgniterBusId(side: Side, igniterNumber: 1 | 2): ComponentId {
  const busSide = igniterNumber === 1 ? side : getOppositeSide(side);
  return busSide === LEFT ? CAPTAIN_BUS : FIRST_OFFICER_BUS;
}

export function listBothSideIds(partName: keyof SideIds): ComponentId[] {
  return SIDES.map((side) => getSideIds(side)[partName]);
}
