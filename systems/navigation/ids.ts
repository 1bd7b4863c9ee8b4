import { CAPTAIN_BUS, FIRST_OFFICER_BUS } from "@/systems/electrical/ids";
import {
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

type SideIds = Record<
  | "iru"
  | "ahru"
  | "aoaVane"
  | "inr"
  | "gps"
  | "ils"
  | "dme"
  | "radioAltimeter"
  | "ccr"
  | "surveillance"
  | "instrumentBus"
  | "dcBus"
  | "ac115Bus",
  ComponentId
>;

export function getSideIds({ id }: Side): SideIds {
  return {
    iru: `navigation.iru.${id}`,
    ahru: `navigation.ahru.${id}`,
    aoaVane: `navigation.aoa-vane.${id}`,
    inr: `navigation.inr.${id}`,
    gps: `navigation.gps.${id}`,
    ils: `navigation.ils.${id}`,
    dme: `navigation.dme.${id}`,
    radioAltimeter: `navigation.radio-altimeter.${id}`,
    ccr: `navigation.ccr.${id}`,
    surveillance: `navigation.surveillance.${id}`,
    instrumentBus: id === "left" ? CAPTAIN_BUS : FIRST_OFFICER_BUS,
    dcBus: `electrical.dc-bus.${id}`,
    ac115Bus: `electrical.ac-115-bus.${id}`,
  };
}

export function getPitotId({ id }: Position): ComponentId {
  return `navigation.pitot.${id}`;
}

export function getStaticId({ id }: Position): ComponentId {
  return `navigation.static.${id}`;
}

export function getFmcId(fmcNumber: number): ComponentId {
  return `navigation.fmc.${fmcNumber}`;
}

function listBothSideIds(partName: keyof SideIds): ComponentId[] {
  return SIDES.map((side) => getSideIds(side)[partName]);
}

export const IRU_IDS = listBothSideIds("iru");
export const AHRU_IDS = listBothSideIds("ahru");
export const INERTIAL_UNIT_IDS = [...IRU_IDS, ...AHRU_IDS];
export const AOA_VANE_IDS = listBothSideIds("aoaVane");
export const INR_IDS = listBothSideIds("inr");
export const GPS_IDS = listBothSideIds("gps");
export const ILS_IDS = listBothSideIds("ils");
export const DME_IDS = listBothSideIds("dme");
export const RADIO_ALTIMETER_IDS = listBothSideIds("radioAltimeter");
export const CCR_IDS = listBothSideIds("ccr");
export const SURVEILLANCE_IDS = listBothSideIds("surveillance");
export const DC_BUS_IDS = listBothSideIds("dcBus");
export const PITOT_IDS = POSITIONS.map(getPitotId);
export const STATIC_IDS = POSITIONS.map(getStaticId);
export const FMC_IDS = [1, 2, 3].map(getFmcId);

export const INERTIAL_DATA = "navigation.inertial-data";
export const VOTED_ALTITUDE = "navigation.voted-altitude";
export const VOTED_AIRSPEED = "navigation.voted-airspeed";
export const BACKUP_AIRSPEED = "navigation.backup-airspeed";
export const BACKUP_ALTITUDE = "navigation.backup-altitude";
export const ISFD = "navigation.isfd";
export const VOR = "navigation.vor";
export const FLIGHT_MANAGEMENT = "navigation.flight-management";
export const ALTERNATE_NAVIGATION = "navigation.alternate-navigation";
export const TRANSPONDER = "navigation.transponder";
export const TCAS = "navigation.tcas";
export const WEATHER_RADAR = "navigation.weather-radar";
export const GPWS = "navigation.gpws";
export const CAPTAIN_DISPLAYS = "navigation.displays.captain";
export const FIRST_OFFICER_DISPLAYS = "navigation.displays.first-officer";
export const DISPLAY_IDS = [CAPTAIN_DISPLAYS, FIRST_OFFICER_DISPLAYS];
export const EICAS = "navigation.eicas";
