import {
  citePreliminaryManual,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import {
  getOppositeSide,
  LEFT,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import {
  BUS_SOURCE_IDS,
  CHANNELS,
  type Channel,
  L1,
  MAIN_BUS_IDS,
  R2,
} from "./channels";
import {
  BACKUP_BUS,
  BUS_CONTROL_UNITS,
  CAPTAIN_BUS,
  FIRST_OFFICER_BUS,
  getSideIds,
  HOT_BATTERY_BUS,
  MAIN_AC,
  MAIN_BATTERY,
  RAT_GENERATOR,
  TRU_C1,
  TRU_C2,
} from "./ids";
import { ATRU_PUMPS, BUS_LOADS } from "./loads";

function defineMainBus({ name, bus }: Channel): ComponentDefinition {
  return {
    id: bus,
    name: `Bus ${name}`,
    description: `One of four 235 Vac main buses. It feeds ${BUS_LOADS[name]}. It takes one source at a time, and if the bus itself faults, nothing is allowed to feed it.`,
    kind: "bus",
    sources: BUS_SOURCE_IDS[name],
    sourceLogic: "priority",
    statusLabels: { failed: "Faulted" },
    sourceCitation: citePreliminaryManual("6.20.4"),
  };
}

function defineAtru({ name, side, bus, atru }: Channel): ComponentDefinition {
  return {
    id: atru,
    name: `ATRU ${name}`,
    description: `An auto-transformer rectifier that makes ±270 Vdc for large motors: here, ${ATRU_PUMPS[name]} and cabin air compressor ${name}. It runs hot and needs the ${side.id} liquid cooling loop.`,
    kind: "bus",
    sources: [bus, `air.liquid-loop.${side.id}`],
    statusLabels: { unavailable: "Shut down" },
    sourceCitation: citePreliminaryManual("6.20.8"),
  };
}

function defineLowVoltageSide(side: Side): ComponentDefinition[] {
  const { feederBus, atu, ac115Bus, tru, dcBus } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  const oppositeIds = getSideIds(oppositeSide);
  const dcLoads =
    side === LEFT
      ? "the captain’s head-up display"
      : "the first officer’s displays and the right computing cabinet";
  return [
    {
      id: atu,
      name: `${side.title} ATU`,
      description: `An auto-transformer that steps bus ${side.letter}1 down from 235 to 115 Vac. Either ATU can carry both 115 Vac buses.`,
      sources: [feederBus],
      takeoverText: `Feeding the ${oppositeSide.id} 115 Vac bus through the tie`,
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: ac115Bus,
      name: `${side.title} 115 Vac bus`,
      description: `Feeds the ${side.id} side’s conventional AC loads: window and probe heat, lights, a surveillance unit and backup power for the engine control.`,
      kind: "bus",
      sources: [atu, oppositeIds.atu],
      sourceLogic: "priority",
      statusLabels: { failed: "Faulted" },
      sourceCitation: citePreliminaryManual("6.20.4"),
    },
    {
      id: tru,
      name: `${side.title} TRU`,
      description: `A transformer rectifier that turns 235 Vac from bus ${side.letter}1 into 28 Vdc. Either the left or the right TRU can carry both 28 Vdc buses.`,
      sources: [feederBus],
      takeoverText: `Feeding the ${oppositeSide.id} 28 Vdc bus through the tie`,
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: dcBus,
      name: `${side.title} 28 Vdc bus`,
      description: `Feeds the ${side.id} side’s ordinary DC loads, among them ${dcLoads}. It has no power on the RAT.`,
      kind: "bus",
      sources: [tru, oppositeIds.tru],
      sourceLogic: "priority",
      statusLabels: { failed: "Faulted" },
      sourceCitation: TRAINING_MATERIAL,
    },
  ];
}

const standbyDistribution: ComponentDefinition[] = [
  {
    id: BACKUP_BUS,
    name: "Backup bus",
    description:
      "The only 235 Vac bus that the RAT can feed. Its normal source is bus R2, then L1. It supplies the two instrument TRUs and heats the center pitot.",
    kind: "bus",
    sources: [R2.bus, L1.bus, RAT_GENERATOR],
    sourceLogic: "priority",
    statusLabels: { failed: "Faulted" },
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: TRU_C1,
    name: "TRU C1",
    description:
      "The transformer rectifier that makes 28 Vdc for the captain’s instrument bus. It can carry the first officer’s as well.",
    sources: [L1.bus, BACKUP_BUS],
    sourceLogic: "priority",
    takeoverText: "Feeding the first officer’s instrument bus through the tie",
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: TRU_C2,
    name: "TRU C2",
    description:
      "The transformer rectifier that makes 28 Vdc for the first officer’s instrument bus. It can carry the captain’s as well.",
    sources: [BACKUP_BUS],
    takeoverText: "Feeding the captain’s instrument bus through the tie",
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: CAPTAIN_BUS,
    name: "Captain’s instrument bus",
    description:
      "The 28 Vdc bus that the airplane protects to the last. It feeds the captain’s displays, the left inertial unit, the left VHF radio and the APU’s DC fuel pump.",
    kind: "bus",
    sources: [TRU_C1, TRU_C2, MAIN_BATTERY],
    sourceLogic: "priority",
    statusLabels: { failed: "Faulted" },
    sourceCitation: citePreliminaryManual("6.20"),
  },
  {
    id: FIRST_OFFICER_BUS,
    name: "First officer’s instrument bus",
    description:
      "A protected 28 Vdc bus for the right inertial unit and the first officer’s audio. Despite its name, it does not feed the first officer’s displays.",
    kind: "bus",
    sources: [TRU_C2, TRU_C1, MAIN_BATTERY],
    sourceLogic: "priority",
    statusLabels: { failed: "Faulted" },
    sourceCitation: citePreliminaryManual("6.20"),
  },
  {
    id: HOT_BATTERY_BUS,
    name: "Hot battery bus",
    description:
      "Wired straight to the main battery, so it is always live. It fires the extinguisher bottles, runs the alternate gear pump and backs up the brakes and inertial units.",
    kind: "bus",
    failable: false,
    sources: [MAIN_BATTERY, CAPTAIN_BUS],
    sourceLogic: "priority",
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: BUS_CONTROL_UNITS,
    name: "Bus power control units",
    description:
      "Two computers that choose each bus’s source and shed loads to fit the power available. Either one is enough.",
    kind: "computer",
    failable: false,
    sources: [CAPTAIN_BUS, FIRST_OFFICER_BUS, HOT_BATTERY_BUS],
    sourceLogic: "priority",
    sourceCitation: citePreliminaryManual("6.20"),
  },
];

export const distributionComponents: ComponentDefinition[] = [
  ...CHANNELS.map(defineMainBus),
  {
    id: MAIN_AC,
    name: "Main AC power",
    description:
      "Present while at least one of the four main buses is live. Without it the airplane is on standby power: the RAT or the main battery.",
    kind: "bus",
    failable: false,
    sources: MAIN_BUS_IDS,
    sourceLogic: "any",
    sourceCitation: citePreliminaryManual("6.20.4"),
  },
  ...CHANNELS.map(defineAtru),
  ...SIDES.flatMap(defineLowVoltageSide),
  ...standbyDistribution,
];
