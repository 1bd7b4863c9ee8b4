import type { Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

export const CENTER_RESERVOIR = "hydraulic.reservoir.center";
export const C1_PUMP = "hydraulic.electric-pump.c1";
export const C2_PUMP = "hydraulic.electric-pump.c2";
export const RAT_PUMP = "hydraulic.rat-pump";
export const LEFT_SYSTEM = "hydraulic.system.left";
export const CENTER_SYSTEM = "hydraulic.system.center";
export const RIGHT_SYSTEM = "hydraulic.system.right";
export const CENTER_FLIGHT_CONTROLS = "hydraulic.center-flight-controls";
export const NOSE_GEAR_VALVE = "hydraulic.isolation-valve.nose-gear";
export const RESERVE_STEERING_VALVE =
  "hydraulic.isolation-valve.reserve-steering";
export const ALTERNATE_EXTEND_VALVE =
  "hydraulic.isolation-valve.alternate-extend";

type SideIds = Record<
  | "engine"
  | "reservoir"
  | "shutoffValve"
  | "enginePump"
  | "demandPump"
  | "system",
  ComponentId
>;

export function getSideIds({ id }: Side): SideIds {
  return {
    engine: `engine.${id}`,
    reservoir: `hydraulic.reservoir.${id}`,
    shutoffValve: `hydraulic.shutoff-valve.${id}`,
    enginePump: `hydraulic.engine-pump.${id}`,
    demandPump: `hydraulic.demand-pump.${id}`,
    system: `hydraulic.system.${id}`,
  };
}
