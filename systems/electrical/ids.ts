import type { Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

export const LEFT_APU_GENERATOR = "electrical.apu-generator.left";
export const RIGHT_APU_GENERATOR = "electrical.apu-generator.right";
export const APU_GENERATOR_IDS = [LEFT_APU_GENERATOR, RIGHT_APU_GENERATOR];
export const RAT = "electrical.rat";
export const RAT_GENERATOR = "electrical.rat-generator";
export const MAIN_BATTERY = "electrical.battery.main";
export const APU_BATTERY = "electrical.battery.apu";
export const MAIN_AC = "electrical.main-ac";
export const BACKUP_BUS = "electrical.backup-bus";
export const TRU_C1 = "electrical.tru.c1";
export const TRU_C2 = "electrical.tru.c2";
export const CAPTAIN_BUS = "electrical.instrument-bus.captain";
export const FIRST_OFFICER_BUS = "electrical.instrument-bus.first-officer";
export const BUS_CONTROL_UNITS = "electrical.bpcu";
export const HOT_BATTERY_BUS = "electrical.hot-battery-bus";

type SideIds = Record<
  | "engine"
  | "apuGenerator"
  | "feederBus"
  | "atu"
  | "ac115Bus"
  | "tru"
  | "dcBus",
  ComponentId
>;

export function getSideIds({ id, prefix }: Side): SideIds {
  return {
    engine: `engine.${id}`,
    apuGenerator: `electrical.apu-generator.${id}`,
    feederBus: `electrical.ac-bus.${prefix}1`,
    atu: `electrical.atu.${id}`,
    ac115Bus: `electrical.ac-115-bus.${id}`,
    tru: `electrical.tru.${id}`,
    dcBus: `electrical.dc-bus.${id}`,
  };
}
