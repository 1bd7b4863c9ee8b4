import { ENGINE_IDS, INSTRUMENT_BUS_IDS } from "@/systems/shared/conditions";
import { Priority } from "@/systems/shared/priorities";
import { matchAnyLost } from "@/systems/shared/sources";
import type { SummaryRule } from "@/types/content";
import {
  CHANNELS,
  type Channel,
  L1,
  L2,
  MAIN_BUS_IDS,
  R1,
  R2,
} from "./channels";
import {
  APU_FEEDS_BUSES,
  BATTERY_FEEDS_INSTRUMENTS,
  BATTERY_POWER_ONLY,
  matchGeneratorsLost,
  matchLastGenerator,
  RAT_FEEDS_INSTRUMENTS,
  RAT_POWER_ONLY,
} from "./conditions";
import { CAPTAIN_BUS, MAIN_AC } from "./ids";
import { singleFailureRules } from "./singleFailureRules";

const ENGINE_LOST = matchAnyLost(...ENGINE_IDS);

const standbyPowerRules: SummaryRule[] = [
  {
    condition: { all: [MAIN_AC, CAPTAIN_BUS] },
    sentence:
      "The main buses and the captain’s bus are all dead, so the main displays are dark.",
    priority: Priority.catastrophic,
  },
  {
    condition: { all: ENGINE_IDS, allOf: [BATTERY_POWER_ONLY] },
    sentence:
      "Gliding on the main battery: the captain’s instruments have about ten minutes.",
    priority: Priority.emergency + 90,
  },
  {
    condition: {
      all: ENGINE_IDS,
      operatingIds: ["hydraulic.rat-pump"],
      allOf: [RAT_POWER_ONLY],
    },
    sentence:
      "Only the RAT is left, for the captain’s instruments and center flight controls.",
    priority: Priority.emergency + 85,
  },
  {
    condition: BATTERY_POWER_ONLY,
    sentence:
      "Only the main battery feeds the captain’s instruments, for about ten minutes.",
    priority: Priority.emergency + 33,
  },
  {
    condition: RAT_POWER_ONLY,
    sentence:
      "No main bus has power. The RAT feeds the captain’s instruments and little else.",
    priority: Priority.emergency + 30,
  },
  {
    condition: { all: INSTRUMENT_BUS_IDS, operatingIds: [MAIN_AC] },
    sentence:
      "Both instrument buses are dead: no captain’s displays and no autopilot.",
    priority: Priority.severe + 70,
  },
  {
    condition: BATTERY_FEEDS_INSTRUMENTS,
    sentence:
      "Neither instrument TRU has output, so the instruments are draining the main battery.",
    priority: Priority.severe + 30,
  },
  {
    condition: { all: [L1.bus, R2.bus], allOf: [RAT_FEEDS_INSTRUMENTS] },
    sentence:
      "Buses L1 and R2 are dead, so the RAT has deployed to feed the instruments.",
    priority: Priority.major + 42,
  },
];

const multipleBusRules: SummaryRule[] = [
  ...CHANNELS.map(({ name, bus }) => ({
    condition: {
      operatingIds: [bus],
      all: MAIN_BUS_IDS.filter((id) => id !== bus),
    },
    sentence: `Three main buses are dead with all their loads. Only bus ${name} is left.`,
    priority: Priority.severe + 20,
  })),
  {
    condition: { all: [L2.bus, R2.bus] },
    sentence:
      "Buses L2 and R2 are dead: no stabilizer, electric spoilers or demand pumps.",
    priority: Priority.major + 41,
  },
  {
    condition: { all: [L1.bus, R1.bus], operatingIds: [MAIN_AC] },
    sentence:
      "Buses L1 and R1 are dead: no center hydraulics, and no way to move the flaps.",
    priority: Priority.severe + 55,
  },
  {
    condition: { atLeast: { minimumCount: 2, ids: MAIN_BUS_IDS } },
    sentence:
      "Two main buses are dead with all their loads. The other two have power.",
    priority: Priority.moderate + 90,
  },
];

function defineLastGeneratorRules({ name, generator }: Channel): SummaryRule[] {
  return [
    {
      condition: { allOf: [matchLastGenerator(generator), ENGINE_LOST] },
      sentence: `One engine is out and generator ${name} is the last main source, so loads are shed.`,
      priority: Priority.major + 80,
    },
    {
      condition: matchLastGenerator(generator),
      sentence: `Generator ${name} is the last source for the main buses, so loads are shed to fit.`,
      priority: Priority.major + 45,
    },
  ];
}

const multipleGeneratorRules: SummaryRule[] = [
  ...CHANNELS.flatMap(defineLastGeneratorRules),
  {
    condition: {
      allOf: [matchGeneratorsLost(4), ENGINE_LOST, APU_FEEDS_BUSES],
    },
    sentence:
      "An engine and all four generators are out. The APU alone feeds the main buses.",
    priority: Priority.major + 81,
  },
  {
    condition: { allOf: [matchGeneratorsLost(4), APU_FEEDS_BUSES] },
    sentence:
      "All four engine generators are off. The APU alone feeds the main buses.",
    priority: Priority.major + 44,
  },
  {
    condition: {
      operatingIds: MAIN_BUS_IDS,
      allOf: [matchGeneratorsLost(3), ENGINE_LOST, APU_FEEDS_BUSES],
    },
    sentence:
      "An engine and three generators are out. With the APU, every main bus has power.",
    priority: Priority.major + 70,
  },
  {
    condition: {
      operatingIds: MAIN_BUS_IDS,
      allOf: [matchGeneratorsLost(3), APU_FEEDS_BUSES],
    },
    sentence:
      "Three generators are off. The APU has started, and every main bus has power.",
    priority: Priority.moderate + 80,
  },
  {
    condition: {
      operatingIds: MAIN_BUS_IDS,
      allOf: [matchGeneratorsLost(2)],
      not: matchGeneratorsLost(3),
    },
    sentence:
      "Two generators are off. The bus ties keep all four main buses powered.",
    priority: Priority.minor + 90,
  },
];

export const summaryRules: SummaryRule[] = [
  ...standbyPowerRules,
  ...multipleBusRules,
  ...multipleGeneratorRules,
  ...singleFailureRules,
];
