export const APU = "apu.engine";
export const SELECTOR = "apu.selector";
export const AUTO_START = "apu.auto-start";
export const CONTROLLER = "apu.controller";
export const INLET_DOOR = "apu.inlet-door";
export const DC_FUEL_PUMP = "apu.dc-fuel-pump";
export const APU_FUEL_VALVE = "apu.fuel-valve";
export const FUEL_MODULE = "apu.fuel-module";
export const IGNITION = "apu.ignition";
export const START_POWER_UNIT = "apu.start-power-unit";
export const START_SYSTEM = "apu.start-system";
export const GEARBOX = "apu.gearbox";
export const OVERSPEED = "apu.overspeed";
export const HIGH_EGT = "apu.high-egt";
export const HIGH_OIL_TEMPERATURE = "apu.high-oil-temperature";
export const LOW_OIL_PRESSURE = "apu.low-oil-pressure";
export const LIMIT_EVENT_IDS = [
  HIGH_EGT,
  HIGH_OIL_TEMPERATURE,
  LOW_OIL_PRESSURE,
];
