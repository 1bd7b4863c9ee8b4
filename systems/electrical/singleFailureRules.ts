import { FIRST_OFFICER_DISPLAYS } from "@/systems/navigation/ids";
import { matchOnlyFailed } from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { SummaryRule } from "@/types/content";
import {
  CHANNELS,
  type Channel,
  MAIN_BUS_IDS,
  PARTNER_CHANNELS,
} from "./channels";
import {
  APU_BATTERY,
  APU_GENERATOR_IDS,
  BACKUP_BUS,
  CAPTAIN_BUS,
  FIRST_OFFICER_BUS,
  getSideIds,
  LEFT_APU_GENERATOR,
  MAIN_BATTERY,
  RAT,
  RAT_GENERATOR,
  RIGHT_APU_GENERATOR,
  TRU_C1,
  TRU_C2,
} from "./ids";
import { ATRU_PUMPS } from "./loads";
import { PMGS, type Pmg } from "./pmgs";

function defineChannelRules({
  name,
  generator,
  driveFault,
  bus,
  atru,
}: Channel): SummaryRule[] {
  const partner = PARTNER_CHANNELS[name];
  const supplyPairs = [createPair(partner.generator, bus)];
  return [
    {
      condition: matchOnlyFailed(MAIN_BUS_IDS, bus),
      sentence: `Bus ${name} is dead, and ${ATRU_PUMPS[name]} with it. Three main buses remain.`,
      priority: Priority.moderate + 60,
    },
    {
      condition: { failedIds: [atru] },
      sentence: `Without ATRU ${name}, ${ATRU_PUMPS[name]} and one cabin compressor cannot run.`,
      priority: Priority.minor + 50,
    },
    {
      condition: { failedIds: [driveFault], supplyPairs },
      sentence: `Generator ${name} is disconnected for the rest of the flight. ${partner.name} has taken its bus.`,
      priority: Priority.redundancy + 72,
    },
    {
      condition: { failedIds: [generator], supplyPairs },
      sentence: `Generator ${partner.name} has taken over bus ${name}, so the bus keeps its power.`,
      priority: Priority.redundancy + 71,
    },
    {
      condition: {
        all: [generator],
        anyOf: APU_GENERATOR_IDS.map((id) => ({
          supplyPairs: [createPair(id, bus)],
        })),
      },
      sentence: `The APU stands in for generator ${name}, so bus ${name} keeps its power.`,
      priority: Priority.redundancy + 70,
    },
  ];
}

const DC_BUS_SENTENCES = {
  left: "The left 28 Vdc bus is dead. The captain loses the HUD, and one fire loop is out.",
  right:
    "The right 28 Vdc bus is dead, so the first officer’s displays are dark.",
};

function defineLowVoltageRules(side: Side): SummaryRule[] {
  const { atu, ac115Bus, tru, dcBus } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      condition: { failedIds: [dcBus] },
      sentence: DC_BUS_SENTENCES[side.id],
      priority: Priority.moderate + 30,
    },
    {
      condition: { failedIds: [ac115Bus] },
      sentence: `The ${side.id} 115 Vac bus is dead: no ${side.id} pitot heat or primary window heat.`,
      priority: Priority.minor + 80,
    },
    {
      condition: { failedIds: [atu], operatingIds: [ac115Bus] },
      sentence: `The ${oppositeSide.id} ATU has taken over the ${side.id} 115 Vac bus. No alert shows it.`,
      priority: Priority.redundancy + 50,
    },
    {
      condition: { failedIds: [tru], operatingIds: [dcBus] },
      sentence: `The ${oppositeSide.id} TRU has taken over the ${side.id} 28 Vdc bus. No alert shows it.`,
      priority: Priority.redundancy + 50,
    },
  ];
}

function definePmgRule({ id, cabinet, cabinetName }: Pmg): SummaryRule {
  return {
    condition: { failedIds: [id], operatingIds: [cabinet] },
    sentence: `Flight control cabinet ${cabinetName} has moved to its next power source. No alert shows it.`,
    priority: Priority.redundancy + 50,
  };
}

const standbyRules: SummaryRule[] = [
  {
    condition: {
      failedIds: [CAPTAIN_BUS],
      operatingIds: [FIRST_OFFICER_DISPLAYS],
    },
    sentence:
      "The captain’s instrument bus is dead. The first officer has the only displays.",
    priority: Priority.moderate + 70,
  },
  {
    condition: {
      failedIds: [FIRST_OFFICER_BUS],
      operatingIds: [FIRST_OFFICER_DISPLAYS],
    },
    sentence:
      "The first officer’s instrument bus is dead, but that side’s displays stay on.",
    priority: Priority.moderate + 20,
  },
  {
    condition: {
      failedIds: [BACKUP_BUS],
      operatingIds: [TRU_C1, CAPTAIN_BUS, FIRST_OFFICER_BUS],
    },
    sentence:
      "TRU C1 carries both instrument buses, and the RAT has no bus left to feed.",
    priority: Priority.minor + 70,
  },
  {
    condition: { failedIds: [MAIN_BATTERY] },
    sentence:
      "No battery stands behind the instruments and brakes if the generators fail.",
    priority: Priority.minor + 30,
  },
  {
    condition: { failedIds: [APU_BATTERY] },
    sentence:
      "Without its battery the APU cannot start or run, even with generator power.",
    priority: Priority.minor + 20,
  },
  {
    condition: {
      failedIds: [TRU_C1],
      supplyPairs: [createPair(TRU_C2, CAPTAIN_BUS)],
    },
    sentence:
      "TRU C2 has taken over the captain’s instrument bus. No alert shows it.",
    priority: Priority.redundancy + 52,
  },
  {
    condition: {
      failedIds: [TRU_C2],
      supplyPairs: [createPair(TRU_C1, FIRST_OFFICER_BUS)],
    },
    sentence:
      "TRU C1 has taken over the first officer’s instrument bus. No alert shows it.",
    priority: Priority.redundancy + 52,
  },
  {
    condition: { failedIds: [RAT] },
    sentence:
      "The RAT cannot deploy: no emergency power or pressure, and no alert for it.",
    priority: Priority.redundancy + 40,
  },
  {
    condition: { failedIds: [RAT_GENERATOR] },
    sentence: "The RAT can no longer make emergency power. No alert shows it.",
    priority: Priority.redundancy + 30,
  },
  {
    condition: { failedIds: [RIGHT_APU_GENERATOR] },
    sentence:
      "Without its right generator, the APU can no longer be started on its battery.",
    priority: Priority.redundancy + 11,
  },
  {
    condition: { failedIds: [LEFT_APU_GENERATOR], none: [RIGHT_APU_GENERATOR] },
    sentence:
      "The APU is down to its right generator. EICAS shows it only while the APU runs.",
    priority: Priority.redundancy + 10,
  },
];

export const singleFailureRules: SummaryRule[] = [
  ...CHANNELS.flatMap(defineChannelRules),
  ...SIDES.flatMap(defineLowVoltageRules),
  ...PMGS.map(definePmgRule),
  ...standbyRules,
];
