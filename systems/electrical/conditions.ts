import { createPair } from "@/systems/shared/sources";
import type { Condition } from "@/types/condition";
import {
  BACKUP_BUS,
  CAPTAIN_BUS,
  MAIN_AC,
  MAIN_BATTERY,
  RAT_GENERATOR,
  TRU_C1,
  TRU_C2,
} from "./ids";

export const BATTERY_DISCHARGING: Condition = {
  all: [TRU_C1, TRU_C2],
  operatingIds: [MAIN_BATTERY],
};

export const RAT_FEEDS_INSTRUMENTS: Condition = {
  operatingIds: [RAT_GENERATOR, CAPTAIN_BUS],
  not: { all: [TRU_C1, TRU_C2] },
  supplyPairs: [createPair(RAT_GENERATOR, BACKUP_BUS)],
};

export const BATTERY_FEEDS_INSTRUMENTS: Condition = {
  all: [TRU_C1, TRU_C2],
  operatingIds: [MAIN_BATTERY, CAPTAIN_BUS],
};

export const RAT_POWER_ONLY: Condition = {
  all: [MAIN_AC],
  allOf: [RAT_FEEDS_INSTRUMENTS],
};

export const BATTERY_POWER_ONLY: Condition = {
  all: [MAIN_AC],
  allOf: [BATTERY_FEEDS_INSTRUMENTS],
};
