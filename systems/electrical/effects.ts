import type { EffectDefinition } from "@/systems/shared/defineSystem";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import type { ComponentId, Condition } from "@/types/condition";
import {
  BUS_SOURCE_IDS,
  CHANNELS,
  type Channel,
  L1,
  MAIN_BUS_IDS,
  R1,
} from "./channels";
import { APU_FEEDS_BUSES, matchGeneratorsLost } from "./conditions";
import {
  APU_GENERATOR_IDS,
  getSideIds,
  LEFT_APU_GENERATOR,
  MAIN_AC,
  RIGHT_APU_GENERATOR,
} from "./ids";
import { ATRU_PUMPS, BUS_LOADS } from "./loads";
import { standbyEffects } from "./standbyEffects";

const SOURCE_NAMES: Record<ComponentId, string> = {
  ...Object.fromEntries(
    CHANNELS.map(({ name, generator }) => [generator, `Generator ${name}`])
  ),
  [LEFT_APU_GENERATOR]: "The left APU generator",
  [RIGHT_APU_GENERATOR]: "The right APU generator",
};

const APU_GENERATORS_FEED_ALL_BUSES: Condition = {
  operatingIds: [...APU_GENERATOR_IDS, ...MAIN_BUS_IDS],
  allOf: [matchGeneratorsLost(4)],
};

function defineTransferEffects({
  name,
  generator,
  bus,
}: Channel): EffectDefinition[] {
  // R2 takes the left APU generator only when every other source is lost, and then the APU cannot start.
  const excludedIds =
    name === "R2" ? [generator, LEFT_APU_GENERATOR] : [generator];
  return BUS_SOURCE_IDS[name]
    .filter((sourceId) => !excludedIds.includes(sourceId))
    .map((sourceId) => ({
      trigger: {
        all: [generator],
        supplyPairs: [createPair(sourceId, bus)],
        not: APU_GENERATORS_FEED_ALL_BUSES,
      },
      text: `${SOURCE_NAMES[sourceId]} feeds bus ${name} in place of generator ${name}.`,
      outcome: "kept",
      severity: "backup",
    }));
}

function defineChannelEffects({
  name,
  engine,
  driveFault,
  bus,
  atru,
}: Channel): EffectDefinition[] {
  const lostMotors = `${ATRU_PUMPS[name]} and cabin air compressor ${name} have no power`;
  return [
    {
      trigger: { failedIds: [bus], operatingIds: [MAIN_AC] },
      text: `Bus ${name} is faulted, so no source may feed it. Lost with it: ${BUS_LOADS[name]}.`,
      outcome: "lost",
    },
    {
      trigger: { failedIds: [atru], operatingIds: [bus] },
      text: `Bus ${name} is live but makes no ±270 Vdc: ${lostMotors}.`,
      outcome: "lost",
      relatedCardIds: ["hydraulics", "air-systems"],
    },

    {
      trigger: { failedIds: [driveFault], operatingIds: [engine] },
      text: `The crew disconnects the drive of generator ${name}. It cannot be reconnected in flight.`,
      outcome: "lost",
    },
  ];
}

const DC_BUS_LOSSES = {
  left: "the captain’s head-up display and loop B of the left engine’s fire detection",
  right:
    "the first officer’s main and head-up displays and loop B of the right engine’s fire detection",
};

function defineSideEffects(side: Side): EffectDefinition[] {
  const { apuGenerator, atu, ac115Bus, tru, dcBus } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      trigger: {
        all: [`air.liquid-loop.${side.id}`],
        anyOf: CHANNELS.filter((channel) => channel.side === side).map(
          ({ atru, bus }) => ({ notFailedIds: [atru], operatingIds: [bus] })
        ),
      },
      text: `Without liquid cooling the ${side.id} ATRUs may shut down, leaving that side with no ±270 Vdc for its large motors.`,
      outcome: "lost",
      relatedCardIds: ["hydraulics", "air-systems"],
    },
    {
      trigger: { all: [atu], operatingIds: [ac115Bus] },
      text: `The ${oppositeSide.id} ATU feeds the ${side.id} 115 Vac bus through the tie.`,
      outcome: "kept",
      severity: "backup",
    },
    {
      trigger: { all: [tru], operatingIds: [dcBus] },
      text: `The ${oppositeSide.id} TRU feeds the ${side.id} 28 Vdc bus through the tie.`,
      outcome: "kept",
      severity: "backup",
    },
    {
      trigger: { all: [ac115Bus], operatingIds: [MAIN_AC] },
      text: `The ${side.id} 115 Vac bus is dead. EICAS has no line for the bus itself, only for some of its loads.`,
      outcome: "lost",
      relatedCardIds: ["ice-rain", "navigation"],
    },
    {
      trigger: { all: [dcBus], operatingIds: [MAIN_AC] },
      text: `The ${side.id} 28 Vdc bus is dead, and with it ${DC_BUS_LOSSES[side.id]}.`,
      outcome: "lost",
      relatedCardIds: ["navigation"],
    },
    {
      trigger: { failedIds: [apuGenerator] },
      text: `The ${side.id} APU generator can neither feed a bus nor crank the APU. Its alert shows only while the APU runs.`,
      outcome: "lost",
      relatedCardIds: ["apu"],
    },
  ];
}

const mainPowerEffects: EffectDefinition[] = [
  {
    trigger: { all: [MAIN_AC] },
    text: "All four 235 Vac main buses are dead, and with them the large motors, both 115 Vac buses and the left and right 28 Vdc buses.",
    outcome: "lost",
    severity: "mode",
  },
  {
    trigger: { all: [MAIN_AC] },
    text: "HF, SATCOM and the exterior lights are off too.",
    outcome: "lost",
  },
  {
    trigger: APU_GENERATORS_FEED_ALL_BUSES,
    text: "The left APU generator feeds buses L2 and R1, and the right one feeds L1 and R2.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: {
      operatingIds: [MAIN_AC],
      anyOf: [
        matchGeneratorsLost(4),
        { allOf: [matchGeneratorsLost(2)], not: APU_FEEDS_BUSES },
      ],
    },
    text: "With two generators or fewer on line, loads may be shed one by one to fit. Cabin loads go first.",
    outcome: "limited",
  },
  {
    trigger: {
      operatingIds: [MAIN_AC],
      atLeast: { minimumCount: 1, ids: [L1.bus, R1.bus] },
    },
    text: "Both head-up displays are lost, as they need both bus L1 and bus R1.",
    outcome: "lost",
  },
];

export const effects: EffectDefinition[] = [
  ...mainPowerEffects,
  ...CHANNELS.flatMap(defineChannelEffects),
  ...CHANNELS.flatMap(defineTransferEffects),
  ...SIDES.flatMap(defineSideEffects),
  ...standbyEffects,
];
