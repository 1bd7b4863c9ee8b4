import {
  POSITIONS,
  type Position,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

export const ICE_DETECTION = "ice.detection";
export const WING_AUTO_CONTROL = "ice.wing-auto-control";
export const WING_CONTROLLER = "ice.wing-controller";
export const TAT_HEAT = "ice.tat-heat";

type SideIds = Record<
  | "engine"
  | "ac115Bus"
  | "wingBus"
  | "apuGenerator"
  | "detector"
  | "engineValve"
  | "engineInlet"
  | "ductLeak"
  | "coreAntiIce"
  | "wingMats"
  | "packInlet"
  | "forwardWindowHeat"
  | "backupWindowHeat"
  | "sideWindowHeat"
  | "aoaHeat"
  | "wiper",
  ComponentId
>;

export function getSideIds({ id, prefix }: Side): SideIds {
  return {
    engine: `engine.${id}`,
    ac115Bus: `electrical.ac-115-bus.${id}`,
    wingBus: `electrical.ac-bus.${prefix}2`,
    apuGenerator: `electrical.apu-generator.${id}`,
    detector: `ice.detector.${id}`,
    engineValve: `ice.engine-valve.${id}`,
    engineInlet: `ice.engine-inlet.${id}`,
    ductLeak: `ice.duct-leak.${id}`,
    coreAntiIce: `ice.core-anti-ice.${id}`,
    wingMats: `ice.wing-mats.${id}`,
    packInlet: `ice.pack-inlet.${id}`,
    forwardWindowHeat: `ice.window-heat.${id}-forward`,
    backupWindowHeat: `ice.backup-window-heat.${id}`,
    sideWindowHeat: `ice.window-heat.${id}-side`,
    aoaHeat: `ice.aoa-heat.${id}`,
    wiper: `ice.wiper.${id}`,
  };
}

export function getPitotHeatId({ id }: Position): ComponentId {
  return `ice.pitot-heat.${id}`;
}

function listBothSideIds(partName: keyof SideIds): ComponentId[] {
  return SIDES.map((side) => getSideIds(side)[partName]);
}

export const DETECTOR_IDS = listBothSideIds("detector");
export const ENGINE_INLET_IDS = listBothSideIds("engineInlet");
export const CORE_ANTI_ICE_IDS = listBothSideIds("coreAntiIce");
export const WING_BUS_IDS = listBothSideIds("wingBus");
export const WING_MAT_IDS = listBothSideIds("wingMats");
export const PACK_INLET_IDS = listBothSideIds("packInlet");
export const WIPER_IDS = listBothSideIds("wiper");
export const FORWARD_WINDOW_HEAT_IDS = listBothSideIds("forwardWindowHeat");
export const BACKUP_WINDOW_HEAT_IDS = listBothSideIds("backupWindowHeat");
export const WINDOW_HEAT_IDS = [
  ...FORWARD_WINDOW_HEAT_IDS,
  ...listBothSideIds("sideWindowHeat"),
];
export const PITOT_HEAT_IDS = POSITIONS.map(getPitotHeatId);
