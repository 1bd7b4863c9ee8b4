import { RAT_PUMP } from "@/systems/hydraulics/ids";
import { ENGINE_IDS, INSTRUMENT_BUS_IDS } from "@/systems/shared/conditions";
import {
  matchAnyLost,
  matchOnlyLost,
  matchOnlyOperating,
} from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import { SIDES } from "@/systems/shared/sides";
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
import { CAPTAIN_BUS, getSideIds, MAIN_AC } from "./ids";
import { singleFailureRules } from "./singleFailureRules";

const ENGINE_LOST = matchAnyLost(...ENGINE_IDS);

const standbyPowerRules: SummaryRule[] = [
  {
    condition: { all: [...ENGINE_IDS, MAIN_AC, CAPTAIN_BUS] },
    sentence:
      "Gliding with the main buses and the captain’s bus dead, and no main display.",
    priority: Priority.catastrophic,
  },
  {
    condition: { all: [MAIN_AC, CAPTAIN_BUS] },
    sentence:
      "The main buses and the captain’s bus are all dead, so the main displays are dark.",
    priority: Priority.emergency + 39,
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
      operatingIds: [RAT_PUMP],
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

/** Every pair of main buses, with its most severe loss. */
const BUS_PAIRS = [
  {
    channels: [L1, R1],
    loss: "no center hydraulics, and no way to move the flaps",
    priority: Priority.severe + 55,
  },
  {
    channels: [L2, R2],
    loss: "no stabilizer, electric spoilers or demand pumps",
    priority: Priority.major + 41,
  },
  {
    channels: [L1, L2],
    loss: "no left pack or left cooling loop. Two buses remain",
    priority: Priority.moderate + 90,
  },
  {
    channels: [R1, R2],
    loss: "no right pack or right cooling loop. Two buses remain",
    priority: Priority.moderate + 90,
  },
  {
    channels: [L1, R2],
    loss: "no left main fuel pump runs. Two buses remain",
    priority: Priority.moderate + 90,
  },
  {
    channels: [L2, R1],
    loss: "no right main fuel pump runs. Two buses remain",
    priority: Priority.moderate + 90,
  },
];

const multipleBusRules: SummaryRule[] = [
  ...[L2, R2].map(({ name, bus }) => ({
    condition: matchOnlyOperating(MAIN_BUS_IDS, bus),
    sentence: `Only main bus ${name} is left: no center hydraulics, and no way to move the flaps.`,
    priority: Priority.severe + 56,
  })),
  ...[L1, R1].map(({ name, bus }) => ({
    condition: matchOnlyOperating(MAIN_BUS_IDS, bus),
    sentence: `Only main bus ${name} is left: no stabilizer, electric spoilers or demand pumps.`,
    priority: Priority.severe + 20,
  })),
  ...BUS_PAIRS.map(({ channels: [first, second], loss, priority }) => ({
    condition: matchOnlyLost(MAIN_BUS_IDS, first.bus, second.bus),
    sentence: `Buses ${first.name} and ${second.name} are dead: ${loss}.`,
    priority,
  })),
  {
    condition: { all: SIDES.map((side) => getSideIds(side).dcBus) },
    sentence:
      "Both 28 Vdc buses are dead: no autothrottle, F/O displays or cargo fire warning.",
    priority: Priority.major + 15,
  },
  {
    condition: { all: SIDES.map((side) => getSideIds(side).ac115Bus) },
    sentence:
      "Both 115 Vac buses are dead: no TCAS, radar or windshield heat, and two pitots may ice.",
    priority: Priority.moderate + 78,
  },
  {
    condition: { failedIds: [L2.atru, R2.atru] },
    sentence: "Without ATRUs L2 and R2, neither hydraulic demand pump can run.",
    priority: Priority.minor + 51,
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
      "An engine and a third generator are out. The APU has started to feed the main buses.",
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
