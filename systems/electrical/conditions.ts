import { ENGINE_GENERATOR_IDS } from "@/systems/shared/conditions";
import { matchAnyOperating } from "@/systems/shared/groupConditions";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId, Condition } from "@/types/condition";
import {
  APU_GENERATOR_IDS,
  BACKUP_BUS,
  CAPTAIN_BUS,
  MAIN_AC,
  MAIN_BATTERY,
  RAT_GENERATOR,
  TRU_C1,
  TRU_C2,
} from "./ids";

/** The main battery discharges while neither center TRU operates. */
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

export function matchGeneratorsLost(minimumCount: number): Condition {
  return { atLeast: { minimumCount, ids: ENGINE_GENERATOR_IDS } };
}

/** `generator` is the only source of the main buses. */
export function matchLastGenerator(generator: ComponentId): Condition {
  return {
    operatingIds: [generator, MAIN_AC],
    all: [...ENGINE_GENERATOR_IDS, ...APU_GENERATOR_IDS].filter(
      (id) => id !== generator
    ),
  };
}

export const APU_FEEDS_BUSES: Condition = {
  operatingIds: [MAIN_AC],
  allOf: [matchAnyOperating(...APU_GENERATOR_IDS)],
};
