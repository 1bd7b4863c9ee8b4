import type { Position, Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

export const ICE_DETECTION = "ice.detection";
export const WING_AUTO_CONTROL = "ice.wing-auto-control";
export const WING_CONTROLLER = "ice.wing-controller";
export const TAT_HEAT = "ice.tat-heat";

type SideIds = Record<
  | "engine"
  | "ac115Bus"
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

export function getSideIds({ id }: Side): SideIds {
  return {
    engine: `engine.${id}`,
    ac115Bus: `electrical.ac-115-bus.${id}`,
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
