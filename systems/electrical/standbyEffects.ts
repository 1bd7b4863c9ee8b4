import { INSTRUMENT_BUS_IDS } from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import { createPair } from "@/systems/shared/sources";
import { BATTERY_FEEDS_INSTRUMENTS, RAT_FEEDS_INSTRUMENTS } from "./conditions";
import {
  APU_BATTERY,
  BACKUP_BUS,
  CAPTAIN_BUS,
  FIRST_OFFICER_BUS,
  HOT_BATTERY_BUS,
  MAIN_BATTERY,
  RAT,
  RAT_GENERATOR,
  TRU_C1,
  TRU_C2,
} from "./ids";
import { PMGS, type Pmg } from "./pmgs";

const ratEffects: EffectDefinition[] = [
  {
    trigger: {
      operatingIds: INSTRUMENT_BUS_IDS,
      allOf: [RAT_FEEDS_INSTRUMENTS],
    },
    text: "The RAT generator feeds the backup bus, and through it both instrument buses.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: {
      operatingIds: [RAT_GENERATOR, BACKUP_BUS],
      not: { supplyPairs: [createPair(RAT_GENERATOR, BACKUP_BUS)] },
    },
    text: "The RAT stays out, but its generator is only in reserve: a main bus feeds the backup bus.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: { failedIds: [RAT] },
    text: "The RAT cannot deploy, so it gives neither emergency power nor emergency hydraulic pressure. No alert warns of this.",
    outcome: "lost",
    relatedCardIds: ["hydraulics"],
  },
  {
    trigger: { failedIds: [RAT_GENERATOR], notFailedIds: [RAT] },
    text: "The RAT can turn, but makes no electrical power for the backup bus.",
    outcome: "lost",
  },
];

const batteryEffects: EffectDefinition[] = [
  {
    trigger: BATTERY_FEEDS_INSTRUMENTS,
    text: "The main battery alone feeds the captain’s instruments. It lasts about ten minutes.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: { failedIds: [MAIN_BATTERY], operatingIds: [HOT_BATTERY_BUS] },
    text: "The charger holds the hot battery bus, but no battery is left to bridge a break in power or to back up the brakes.",
    outcome: "limited",
  },
  {
    trigger: { all: [HOT_BATTERY_BUS] },
    text: "The hot battery bus is dead: no extinguisher bottle can fire, and the alternate gear pump cannot run.",
    outcome: "lost",
    relatedCardIds: ["fire-protection", "landing-gear"],
  },
  {
    trigger: { failedIds: [APU_BATTERY] },
    text: "The APU’s controller and inlet door run only on the APU battery, so the APU cannot start or keep running.",
    outcome: "lost",
    relatedCardIds: ["apu"],
  },
];

const instrumentPowerEffects: EffectDefinition[] = [
  {
    trigger: { failedIds: [BACKUP_BUS] },
    text: "The backup bus is faulted. TRU C2 and the center pitot heater are off, and the RAT generator has nothing to feed.",
    outcome: "lost",
    relatedCardIds: ["ice-rain"],
  },
  {
    trigger: { all: [BACKUP_BUS], notFailedIds: [BACKUP_BUS] },
    text: "The backup bus has no source left, so neither instrument TRU has power.",
    outcome: "lost",
  },
  {
    trigger: { supplyPairs: [createPair(TRU_C2, CAPTAIN_BUS)] },
    text: "TRU C2 feeds the captain’s instrument bus in place of TRU C1.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: { supplyPairs: [createPair(TRU_C1, FIRST_OFFICER_BUS)] },
    text: "TRU C1 feeds the first officer’s instrument bus in place of TRU C2.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: { all: [CAPTAIN_BUS] },
    text: "The captain’s instrument bus is dead, and with it the captain’s displays, the left VHF radio and the APU’s fuel valve.",
    outcome: "lost",
    relatedCardIds: ["navigation", "apu"],
  },
  {
    trigger: { all: [FIRST_OFFICER_BUS] },
    text: "The first officer’s instrument bus is dead, and with it the first officer’s audio and the right radio altimeter.",
    outcome: "lost",
    relatedCardIds: ["navigation"],
  },
];

function definePmgEffect({
  id,
  position,
  cabinet,
  cabinetName,
}: Pmg): EffectDefinition {
  return {
    trigger: { failedIds: [id], operatingIds: [cabinet] },
    text: `Without the ${position.id} PMG, flight control cabinet ${cabinetName} runs on its next source. The PMG raises no alert.`,
    outcome: "kept",
    severity: "backup",
    relatedCardIds: ["flight-controls"],
  };
}

export const standbyEffects: EffectDefinition[] = [
  ...ratEffects,
  ...batteryEffects,
  ...instrumentPowerEffects,
  ...PMGS.map(definePmgEffect),
];
