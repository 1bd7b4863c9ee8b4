import { ENGINE_IDS } from "@/systems/shared/conditions";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { MAIN_BUS_IDS } from "./channels";
import {
  APU_FEEDS_BUSES,
  BATTERY_POWER_ONLY,
  matchGeneratorsLost,
  RAT_FEEDS_INSTRUMENTS,
} from "./conditions";
import {
  BACKUP_BUS,
  BUS_CONTROL_UNITS,
  HOT_BATTERY_BUS,
  MAIN_AC,
  MAIN_BATTERY,
  RAT_GENERATOR,
} from "./ids";

export const openPoints: OpenPointDefinition[] = [
  {
    kind: "not-specified",
    componentId: BUS_CONTROL_UNITS,
    // With an engine lost, the fuel card shows the same point.
    condition: {
      operatingIds: [MAIN_AC, ...ENGINE_IDS],
      allOf: [matchGeneratorsLost(2)],
    },
    note: "Which fuel pumps are shed when generators are lost. This card keeps them running, but some may be shed.",
  },
  {
    kind: "not-confirmed",
    componentId: BUS_CONTROL_UNITS,
    condition: { operatingIds: [MAIN_AC], allOf: [matchGeneratorsLost(2)] },
    note: "The order in which buses choose a source and loads are shed. This card follows one training source for the buses, and shows no load as shed.",
  },
  {
    kind: "not-confirmed",
    componentId: MAIN_AC,
    condition: matchAnyFailed(...MAIN_BUS_IDS),
    note: "Which loads hang on which bus, and how power passes a faulted one. This card follows one training source, and lets any generator reach any healthy bus.",
  },
  {
    kind: "not-confirmed",
    componentId: MAIN_AC,
    condition: { all: [MAIN_AC] },
    note: "Which lines show on standby power. This card shows the four ELEC AC BUS lines and tells most unpowered loads as effects. The real list is longer.",
  },
  {
    kind: "not-confirmed",
    componentId: MAIN_AC,
    condition: { ...matchAnyFailed(...ENGINE_IDS), operatingIds: [MAIN_AC] },
    note: "Whether ELEC GEN OFF shows for a failed engine, and whether its PMGs give power while it windmills. This card assumes neither.",
  },
  {
    kind: "not-confirmed",
    componentId: BACKUP_BUS,
    condition: {
      operatingIds: [RAT_GENERATOR],
      allOf: [matchGeneratorsLost(4), APU_FEEDS_BUSES],
    },
    note: "Whether the instrument buses leave the RAT once the APU has started itself. This card returns them to the main buses, but the RAT may go on feeding them.",
  },
  {
    kind: "not-confirmed",
    componentId: MAIN_BATTERY,
    condition: { operatingIds: [MAIN_BATTERY], allOf: [RAT_FEEDS_INSTRUMENTS] },
    note: "Whether MAIN BATTERY DISCH stays once the RAT is on line. This card clears it.",
  },
  {
    kind: "not-confirmed",
    componentId: MAIN_BATTERY,
    condition: BATTERY_POWER_ONLY,
    note: "The flight control mode on battery power alone. This card does not let that change the mode.",
  },
  {
    kind: "not-confirmed",
    componentId: HOT_BATTERY_BUS,
    condition: { failedIds: [MAIN_BATTERY], operatingIds: [HOT_BATTERY_BUS] },
    note: "Whether the hot battery bus stays live with the main battery failed. This card lets the charger hold it.",
  },
];
