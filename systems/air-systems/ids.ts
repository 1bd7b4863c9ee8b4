import type { Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

const LEFT_PACK = "air.pack.left";
const RIGHT_PACK = "air.pack.right";
export const PACK_IDS = [LEFT_PACK, RIGHT_PACK];
export const UPPER_RECIRCULATION_FAN = "air.recirculation-fan.upper";
export const FLIGHT_DECK_ZONE = "air.zone.flight-deck";
export const CABIN_ZONE = "air.zone.cabin";
export const VENTILATION_SWITCH = "air.ventilation-switch";
export const ALTERNATE_VENTILATION = "air.alternate-ventilation";
export const MANUAL_PRESSURE_CONTROL = "air.manual-pressure-control";
export const PRESSURIZATION = "air.pressurization";
export const POSITIVE_RELIEF_VALVE = "air.relief-valve.positive";
export const NEGATIVE_RELIEF_VALVE = "air.relief-valve.negative";
export const CABIN_LEAK = "air.cabin-leak";
export const PASSENGER_OXYGEN = "air.passenger-oxygen";
export const FORWARD_CARGO_HEAT = "air.cargo-heat.forward";
export const BULK_CARGO_HEAT = "air.cargo-heat.bulk";

type SideIds = Record<
  | "compressor1"
  | "compressor2"
  | "pack"
  | "airCycleMachine"
  | "trimAir"
  | "lowerRecirculationFan"
  | "liquidPump1"
  | "liquidPump2"
  | "liquidLoop",
  ComponentId
>;

export function getSideIds({ id, prefix }: Side): SideIds {
  return {
    compressor1: `air.compressor.${prefix}1`,
    compressor2: `air.compressor.${prefix}2`,
    pack: `air.pack.${id}`,
    airCycleMachine: `air.air-cycle-machine.${id}`,
    trimAir: `air.trim-air.${id}`,
    lowerRecirculationFan: `air.recirculation-fan.lower-${id}`,
    liquidPump1: `air.liquid-pump.${prefix}1`,
    liquidPump2: `air.liquid-pump.${prefix}2`,
    liquidLoop: `air.liquid-loop.${id}`,
  };
}

/** One end of the fuselage, with its equipment cooling and outflow valve. */
export interface Section {
  /** As in EICAS lines. */
  abbreviation: "FWD" | "AFT";
  backupFan: ComponentId;
  equipmentCooling: ComponentId;
  id: "forward" | "aft";
  outflowValve: ComponentId;
  overrideValve: ComponentId;
  primaryFan: ComponentId;
  title: "Forward" | "Aft";
}

function createSection(
  id: Section["id"],
  title: Section["title"],
  abbreviation: Section["abbreviation"]
): Section {
  return {
    id,
    title,
    abbreviation,
    primaryFan: `air.cooling-fan.${id}-1`,
    backupFan: `air.cooling-fan.${id}-2`,
    overrideValve: `air.override-valve.${id}`,
    equipmentCooling: `air.equipment-cooling.${id}`,
    outflowValve: `air.outflow-valve.${id}`,
  };
}

export const FORWARD = createSection("forward", "Forward", "FWD");
export const AFT = createSection("aft", "Aft", "AFT");
export const SECTIONS: readonly Section[] = [FORWARD, AFT];
export const OUTFLOW_VALVE_IDS = [FORWARD.outflowValve, AFT.outflowValve];
export const OVERRIDE_VALVE_IDS = [FORWARD.overrideValve, AFT.overrideValve];

export function getOppositeSection(section: Section): Section {
  return section === FORWARD ? AFT : FORWARD;
}

/** The cabin zones that each side's trim air serves. */
export const TRIM_ZONE_NAMES = { left: "B and D", right: "A and C" };
