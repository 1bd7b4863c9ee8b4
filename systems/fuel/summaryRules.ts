import {
  matchAnyFailed,
  matchAnyOperating,
  matchOneRemaining,
} from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import type { SummaryRule } from "@/types/content";
import {
  CENTER_FUEL_UNUSABLE,
  CENTER_PUMPS_LOST,
  JETTISON_AVAILABLE,
  matchCenterCrossfeed,
  matchMainTankFeed,
  matchSingleLeak,
} from "./conditions";
import {
  BALANCE_SYSTEM,
  CENTER_EMPTY,
  CENTER_PUMP_IDS,
  CROSSFEED_SWITCH,
  CROSSFEED_VALVE,
  getSideIds,
  JETTISON_NOZZLE_IDS,
  JETTISON_SYSTEM,
  LEAK_IDS,
  LOW_QUANTITY,
  MAIN_JETTISON,
  MAIN_PUMP_IDS,
  NITROGEN_GENERATION,
  SCAVENGE,
  SUCTION_FEED_IDS,
} from "./ids";
import { listMainPumps, type MainPump } from "./pumps";

const quantityRules: SummaryRule[] = [
  {
    condition: { ...matchAnyFailed(...LEAK_IDS), failedIds: [LOW_QUANTITY] },
    sentence:
      "Fuel is low and still leaking away, so little time is left to land.",
    priority: Priority.major + 90,
  },
  {
    condition: { failedIds: [LOW_QUANTITY] },
    sentence:
      "Little fuel is left in a main tank, so the crew has to land soon.",
    priority: Priority.major + 8,
  },
  {
    condition: { failedIds: LEAK_IDS },
    sentence:
      "Both sides are leaking. The tanks stay level while the total falls too fast.",
    priority: Priority.major + 7,
  },
];

function defineLeakRules(side: Side): SummaryRule[] {
  const oppositeSide = getOppositeSide(side);
  return [
    {
      condition: { ...matchSingleLeak(side), operatingIds: [CROSSFEED_VALVE] },
      sentence: `With the crossfeed open, the ${side.id} leak can drain the ${oppositeSide.id} side’s fuel too.`,
      priority: Priority.major + 6,
    },
    {
      condition: matchSingleLeak(side),
      sentence: `The ${side.id} side is losing fuel. A closed crossfeed protects the ${oppositeSide.id} main tank.`,
      priority: Priority.major + 5,
    },
  ];
}

function defineEngineFeedRules(side: Side): SummaryRule[] {
  const {
    engine,
    sparValve,
    suctionFeed,
    manifold,
    forwardPump,
    aftPump,
    centerPump,
  } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      condition: {
        operatingIds: [suctionFeed],
        all: [getSideIds(oppositeSide).engine],
      },
      sentence: `Only the ${side.id} engine runs, and on suction feed it may flame out at high altitude.`,
      priority: Priority.major + 85,
    },
    {
      condition: { failedIds: [sparValve] },
      sentence: `A closed spar valve starves the ${side.id} engine of fuel, and crossfeed cannot help.`,
      priority: Priority.major + 60,
    },
    {
      condition: { operatingIds: [suctionFeed], failedIds: [CROSSFEED_VALVE] },
      sentence: `The crossfeed valve cannot open, so the ${side.id} engine stays on suction feed.`,
      priority: Priority.moderate + 96,
    },
    {
      condition: { operatingIds: [suctionFeed] },
      sentence: `The ${side.id} engine is on suction feed and may lose thrust at high altitude.`,
      priority: Priority.moderate + 95,
    },
    {
      condition: {
        all: [forwardPump, aftPump, centerPump],
        operatingIds: [CROSSFEED_VALVE, manifold, engine],
      },
      sentence: `The open crossfeed gives the ${side.id} engine pump pressure from the ${oppositeSide.id} side.`,
      priority: Priority.minor + 48,
    },
    {
      condition: {
        all: [forwardPump, aftPump],
        operatingIds: [centerPump, engine],
      },
      sentence: `The ${side.id} engine has pump pressure while center fuel lasts, then suction feed.`,
      priority: Priority.minor + 44,
    },
  ];
}

function defineMainPumpRule({ id, side, partner }: MainPump): SummaryRule {
  return {
    condition: { failedIds: [id], operatingIds: [partner.id] },
    sentence: `The ${side.id} main tank is down to its ${partner.position} pump, which is enough at any thrust.`,
    priority: Priority.redundancy + 57,
  };
}

function defineCenterPumpRules(side: Side): SummaryRule[] {
  const { centerPump } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      condition: matchCenterCrossfeed(oppositeSide),
      sentence: `With the crossfeed open, the ${oppositeSide.id} center pump feeds both engines.`,
      priority: Priority.redundancy + 59,
    },
    {
      condition: {
        ...matchMainTankFeed(side, side),
        failedIds: [centerPump],
        notFailedIds: [CENTER_EMPTY],
      },
      sentence: `Without its center pump, the ${side.id} engine burns fuel from the ${side.id} main tank.`,
      priority: Priority.redundancy + 58,
    },
    {
      condition: { failedIds: [centerPump, CENTER_EMPTY] },
      sentence: `The ${side.id} center pump is off with its tank empty, so no alert shows its failure.`,
      priority: Priority.redundancy,
    },
  ];
}

const multiplePumpRules: SummaryRule[] = [
  {
    condition: { operatingIds: SUCTION_FEED_IDS },
    sentence:
      "Both engines are on suction feed and may flame out at high altitude.",
    priority: Priority.major + 85,
  },
  {
    condition: CENTER_FUEL_UNUSABLE,
    sentence:
      "Center fuel is trapped. Only what is in the main tanks can reach the engines.",
    priority: Priority.moderate + 45,
  },
  {
    condition: { all: MAIN_PUMP_IDS, operatingIds: CENTER_PUMP_IDS },
    sentence:
      "Only the center pumps run. When their tank is empty, only suction feed is left.",
    priority: Priority.minor + 46,
  },
  {
    condition: { ...CENTER_PUMPS_LOST, operatingIds: [SCAVENGE] },
    sentence:
      "The main tanks feed the engines. Center fuel reaches them only by scavenge.",
    priority: Priority.minor + 40,
  },
  {
    condition: {
      allOf: SIDES.map((side) =>
        matchOneRemaining(listMainPumps(side).map(({ id }) => id))
      ),
    },
    sentence:
      "Each main tank is down to one pump, which is enough at any thrust.",
    priority: Priority.redundancy + 58,
  },
];

const transferRules: SummaryRule[] = [
  {
    condition: { failedIds: [BALANCE_SYSTEM, CROSSFEED_VALVE] },
    sentence:
      "With no balance system and no crossfeed, fuel cannot be shared between the sides.",
    priority: Priority.minor + 30,
  },
  {
    condition: { failedIds: [CROSSFEED_VALVE, CROSSFEED_SWITCH] },
    sentence:
      "The crossfeed valve has not opened, so each side can feed only its own engine.",
    priority: Priority.minor + 12,
  },
  {
    condition: { failedIds: [BALANCE_SYSTEM], none: [CROSSFEED_VALVE] },
    sentence:
      "Fuel must be balanced by hand, with the crossfeed and the pump switches.",
    priority: Priority.minor + 10,
  },
  {
    condition: {
      failedIds: [CROSSFEED_VALVE],
      notFailedIds: [CROSSFEED_SWITCH],
    },
    sentence:
      "The crossfeed cannot open. No alert shows it until the crew selects it.",
    priority: Priority.redundancy + 25,
  },
  {
    condition: { failedIds: [SCAVENGE] },
    sentence:
      "Fuel that the center pumps leave behind now stays there. No alert shows it.",
    priority: Priority.redundancy + 15,
  },
];

const jettisonRules: SummaryRule[] = [
  {
    condition: { failedIds: [JETTISON_SYSTEM] },
    sentence: "No fuel can be dumped, so an early landing may be overweight.",
    priority: Priority.moderate + 2,
  },
  {
    condition: { failedIds: JETTISON_NOZZLE_IDS },
    sentence:
      "Both jettison nozzles are stuck closed, so no fuel can be dumped.",
    priority: Priority.moderate + 1,
  },
  {
    condition: { failedIds: [MAIN_JETTISON], all: CENTER_PUMP_IDS },
    sentence:
      "With the main tank valves stuck and no center pump on, no fuel can be dumped.",
    priority: Priority.minor + 21,
  },
  {
    condition: {
      ...matchAnyOperating(...CENTER_PUMP_IDS),
      failedIds: [MAIN_JETTISON],
      none: [JETTISON_SYSTEM],
    },
    sentence:
      "Only center tank fuel can be dumped. The main tanks keep all of theirs.",
    priority: Priority.minor + 20,
  },
  ...SIDES.map((side) => ({
    condition: {
      ...JETTISON_AVAILABLE,
      failedIds: [getSideIds(side).jettisonNozzle],
    },
    sentence: `Fuel can still be dumped, but only through the ${getOppositeSide(side).id} wing’s nozzle.`,
    priority: Priority.redundancy + 57,
  })),
];

const crewActionRules: SummaryRule[] = [
  {
    condition: { operatingIds: [CROSSFEED_VALVE] },
    sentence:
      "The crossfeed is open, so any running tank pump can feed either engine.",
    priority: Priority.crewAction + 11,
  },
  {
    condition: {
      failedIds: [CENTER_EMPTY],
      allOf: SIDES.map((side) => matchMainTankFeed(side, side)),
    },
    sentence:
      "Center fuel is used up, as is normal. Each engine now feeds from its own main tank.",
    priority: Priority.crewAction + 10,
  },
];

export const summaryRules: SummaryRule[] = [
  ...quantityRules,
  ...SIDES.flatMap(defineLeakRules),
  ...SIDES.flatMap(defineEngineFeedRules),
  ...multiplePumpRules,
  ...SIDES.flatMap(defineCenterPumpRules),
  ...SIDES.flatMap(listMainPumps).map(defineMainPumpRule),
  ...transferRules,
  ...jettisonRules,
  {
    condition: { failedIds: [NITROGEN_GENERATION] },
    sentence:
      "The tanks are no longer kept inert. Fuel feed is unaffected, and no alert shows it.",
    priority: Priority.redundancy + 10,
  },
  ...crewActionRules,
];
