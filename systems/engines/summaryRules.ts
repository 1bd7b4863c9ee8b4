import { APU, SELECTOR } from "@/systems/apu/ids";
import { APU_FEEDS_BUSES } from "@/systems/electrical/conditions";
import {
  LEFT_APU_GENERATOR,
  MAIN_AC,
  RIGHT_APU_GENERATOR,
} from "@/systems/electrical/ids";
import { BOTH_ENGINES_LOST, ENGINE_IDS } from "@/systems/shared/conditions";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";
import type { SummaryRule } from "@/types/content";
import { matchEecUnpowered } from "./conditions";
import { getSideIds, listBothSideIds } from "./ids";
import { secondFailureRules } from "./secondFailureRules";

/** Restricts `rules` to states in which every id in `operatingIds` is operating. */
function restrictToOperating(
  operatingIds: ComponentId[],
  rules: SummaryRule[]
): SummaryRule[] {
  return rules.map((rule) => ({
    ...rule,
    condition: { operatingIds, allOf: [rule.condition] },
  }));
}

const bothEnginesOutRules: SummaryRule[] = [
  {
    condition: {
      all: [...ENGINE_IDS, LEFT_APU_GENERATOR],
      operatingIds: [RIGHT_APU_GENERATOR, MAIN_AC],
    },
    sentence:
      "Gliding with both engines out. The right APU generator alone gives main power.",
    priority: Priority.emergency + 71,
  },
  {
    condition: { allOf: [BOTH_ENGINES_LOST, APU_FEEDS_BUSES] },
    sentence:
      "Gliding with both engines out. The APU has started and restored main power.",
    priority: Priority.emergency + 70,
  },
];

function defineEngineOutCauseRules(side: Side): SummaryRule[] {
  const ids = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      condition: { failedIds: [ids.fuelControl] },
      sentence: `The crew has shut the ${side.id} engine down. The airplane flies on with the ${oppositeSide.id} one.`,
      priority: Priority.major + 52,
    },
    {
      condition: { failedIds: [ids.fuelPump] },
      sentence: `The ${side.id} engine has flamed out. Tank pumps cannot replace its own fuel pump.`,
      priority: Priority.major + 51,
    },
    {
      condition: { failedIds: [ids.fuelMeteringUnit] },
      sentence: `No fuel is metered to the ${side.id} engine, so it has flamed out. The ${oppositeSide.id} one runs on.`,
      priority: Priority.major + 51,
    },
    {
      condition: { failedIds: [ids.fuelValve] },
      sentence: `A closed engine fuel valve has starved the ${side.id} engine. The ${oppositeSide.id} one runs on.`,
      priority: Priority.major + 51,
    },
    {
      condition: { failedIds: [ids.eecChannelA, ids.eecChannelB] },
      sentence: `With both EEC channels lost, nothing controls the ${side.id} engine and it stops.`,
      priority: Priority.major + 51,
    },
    {
      condition: matchEecUnpowered(side),
      sentence: `The ${side.id} EEC has lost its alternator and airplane power, so its engine stops.`,
      priority: Priority.major + 51,
    },
    {
      condition: { all: [ids.engine] },
      sentence: `The ${side.id} engine is out. The airplane drifts down and flies on with the ${oppositeSide.id} one.`,
      priority: Priority.major + 50,
    },
  ];
}

function defineEngineOutCombinationRules(side: Side): SummaryRule[] {
  const { engine } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);

  return [
    {
      condition: { all: [MAIN_AC], allOf: [matchEecUnpowered(side)] },
      sentence: `With no main bus and no alternator for its EEC, the ${side.id} engine has stopped.`,
      priority: Priority.emergency + 32,
    },
    {
      condition: { all: [engine, MAIN_AC] },
      sentence: `The ${side.id} engine is out and no main bus has power. The ${oppositeSide.id} engine runs on.`,
      priority: Priority.emergency + 31,
    },

    {
      condition: { all: [engine, APU], operatingIds: [MAIN_AC] },
      sentence: `With the ${side.id} engine and the APU out, all main power rests on the ${oppositeSide.id} engine.`,
      priority: Priority.major + 68,
    },
    {
      condition: {
        all: [engine],
        failedIds: [SELECTOR],
        allOf: [APU_FEEDS_BUSES],
      },
      sentence: `The ${side.id} engine is out. The crew has started the APU to stand in for its generators.`,
      priority: Priority.major + 53,
    },
  ];
}

function defineRunningFaultRules(side: Side): SummaryRule[] {
  const ids = getSideIds(side);
  return [
    {
      condition: { failedIds: [ids.oilPump] },
      sentence: `The ${side.id} engine’s oil pressure is low. It runs on until the crew shuts it down.`,
      priority: Priority.moderate + 96,
    },
    {
      condition: { failedIds: [ids.surge] },
      sentence: `The ${side.id} engine is surging. It keeps running, but the crew must reduce its thrust.`,
      priority: Priority.moderate + 95,
    },
    {
      condition: { failedIds: [ids.oilCooler] },
      sentence: `The ${side.id} engine’s oil is overheating. The engine still runs and gives thrust.`,
      priority: Priority.minor + 75,
    },
    {
      condition: { failedIds: [ids.eecAlternate] },
      sentence: `The ${side.id} EEC is in alternate mode: same thrust, but no overboost protection.`,
      priority: Priority.minor + 45,
    },
    {
      condition: { failedIds: [ids.oilFilter] },
      sentence: `Oil bypasses the ${side.id} engine’s clogged filter and reaches the bearings unfiltered.`,
      priority: Priority.minor + 42,
    },
    {
      condition: { failedIds: [ids.fuelFilter] },
      sentence: `Fuel bypasses the clogged filter, so the ${side.id} engine runs on unfiltered fuel.`,
      priority: Priority.minor + 41,
    },
    {
      condition: { failedIds: [ids.reverser] },
      sentence: `Expect no ${side.id} reverse thrust on landing. Forward thrust is unaffected.`,
      priority: Priority.minor + 35,
    },
    {
      condition: { failedIds: [ids.starter] },
      sentence: `The ${side.id} engine runs on, but has no starter to help it if it flames out.`,
      priority: Priority.minor + 10,
    },
  ];
}

function defineRedundancyRules(side: Side): SummaryRule[] {
  const ids = getSideIds(side);
  return [
    {
      condition: {
        all: [ids.igniter1, ids.igniter2],
        allOf: [matchAnyFailed(ids.igniter1, ids.igniter2)],
      },
      sentence: `The ${side.id} engine runs on, but with no igniter it could not relight after a flameout.`,
      priority: Priority.minor + 15,
    },
    {
      condition: { failedIds: [ids.pma] },
      sentence: `The ${side.id} EEC has moved from its alternator to airplane power. No alert shows it.`,
      priority: Priority.redundancy + 55,
    },
    ...(
      [
        ["A", "B"],
        ["B", "A"],
      ] as const
    ).map(([failedLetter, remainingLetter]) => ({
      condition: { failedIds: [ids[`eecChannel${failedLetter}`]] },
      sentence: `EEC channel ${remainingLetter} runs the ${side.id} engine alone, with no spare. No alert shows it.`,
      priority: Priority.redundancy + 50,
    })),
    ...(
      [
        [1, 2],
        [2, 1],
      ] as const
    ).map(([failedNumber, remainingNumber]) => ({
      condition: {
        failedIds: [ids[`igniter${failedNumber}`]],
        none: [ids[`igniter${remainingNumber}`]],
      },
      sentence: `A ${side.id} engine relight would rest on igniter ${remainingNumber} alone. No alert shows it.`,
      priority: Priority.redundancy + 10,
    })),
  ];
}

const bothEnginesRunningRules: SummaryRule[] = [
  {
    condition: { failedIds: listBothSideIds("oilPump") },
    sentence:
      "Both engines still run, but both have low oil pressure and are at risk.",
    priority: Priority.major + 49,
  },
  {
    condition: { failedIds: listBothSideIds("surge") },
    sentence:
      "Both engines are surging. They still run, but neither gives steady thrust.",
    priority: Priority.major + 48,
  },
  {
    condition: { failedIds: listBothSideIds("fuelFilter") },
    sentence:
      "Both fuel filters are clogged. The fuel may be contaminated, a threat to both engines.",
    priority: Priority.moderate + 94,
  },
  {
    condition: { failedIds: listBothSideIds("oilCooler") },
    sentence:
      "The oil is overheating in both engines. They still run and give thrust.",
    priority: Priority.moderate + 93,
  },
  {
    condition: { failedIds: listBothSideIds("oilFilter") },
    sentence:
      "Both oil filters are clogged, so unfiltered oil reaches the bearings of both engines.",
    priority: Priority.minor + 76,
  },
  {
    condition: { failedIds: listBothSideIds("starter") },
    sentence:
      "Both engines run on, but either one could relight only by windmilling.",
    priority: Priority.minor + 11,
  },
  {
    condition: { failedIds: listBothSideIds("eecAlternate") },
    sentence:
      "Both EECs are in alternate mode: same thrust, but no overboost protection.",
    priority: Priority.minor + 46,
  },
  {
    condition: { failedIds: listBothSideIds("reverser") },
    sentence:
      "Expect no reverse thrust at all on landing. Forward thrust is unaffected.",
    priority: Priority.minor + 36,
  },
  {
    condition: { failedIds: listBothSideIds("pma") },
    sentence:
      "Both engines run on, but both EECs now depend on airplane power.",
    priority: Priority.redundancy + 56,
  },
];

function defineSideRules(side: Side): SummaryRule[] {
  return [
    ...restrictToOperating(
      [getSideIds(getOppositeSide(side)).engine],
      [
        ...defineEngineOutCombinationRules(side),
        ...defineEngineOutCauseRules(side),
      ]
    ),
    ...restrictToOperating(
      [getSideIds(side).engine],
      [...defineRunningFaultRules(side), ...defineRedundancyRules(side)]
    ),
  ];
}

export const summaryRules: SummaryRule[] = [
  ...bothEnginesOutRules,
  ...secondFailureRules,
  ...SIDES.flatMap(defineSideRules),
  ...restrictToOperating(ENGINE_IDS, bothEnginesRunningRules),
];
