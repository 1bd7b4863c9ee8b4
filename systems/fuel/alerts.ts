import { APU_FUEL_VALVE } from "@/systems/apu/ids";
import {
  APU_RUN_DEMAND,
  matchWithMainPower,
} from "@/systems/shared/conditions";
import type { AlertDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed } from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import type { ComponentId, Condition } from "@/types/condition";
import {
  BALANCE_SYSTEM,
  CENTER_EMPTY,
  CENTER_PUMP_IDS,
  CROSSFEED_SWITCH,
  CROSSFEED_VALVE,
  getSideIds,
  JETTISON_SYSTEM,
  LEAK_IDS,
  LOW_QUANTITY,
  MAIN_JETTISON,
  SCAVENGE,
} from "./ids";

const BOTH_CENTER_PUMPS_TEXT = "FUEL PUMP CTR L+R";

/** Every pump in `pumpIds` is lost, and not because the crew switched it off. */
function matchCenterPumpFault(...pumpIds: ComponentId[]): Condition {
  return matchWithMainPower({ all: pumpIds, notFailedIds: [CENTER_EMPTY] });
}

function defineSideAlerts(side: Side): AlertDefinition[] {
  const { suctionFeed, forwardPump, aftPump, centerPump, jettisonNozzle } =
    getSideIds(side);
  const lowPressureText = `FUEL PRESS ENG ${side.letter}`;
  return [
    {
      text: lowPressureText,
      level: "caution",
      condition: { operatingIds: [suctionFeed] },
      meaning: `The ${side.id} engine has no tank pump pressure and is on suction feed.`,
    },
    {
      text: `FUEL PUMP ${side.letter} FWD`,
      level: "advisory",
      condition: matchWithMainPower({ all: [forwardPump] }),
      suppressedBy: [lowPressureText],
      meaning: `The forward pump in the ${side.id} main tank gives no pressure.`,
    },
    {
      text: `FUEL PUMP ${side.letter} AFT`,
      level: "advisory",
      condition: matchWithMainPower({ all: [aftPump] }),
      suppressedBy: [lowPressureText],
      meaning: `The aft pump in the ${side.id} main tank gives no pressure.`,
    },
    {
      text: `FUEL PUMP CENTER ${side.letter}`,
      level: "advisory",
      condition: matchCenterPumpFault(centerPump),
      suppressedBy: [BOTH_CENTER_PUMPS_TEXT],
      meaning: `The ${side.id} pump in the center tank gives no pressure.`,
    },
    {
      text: `FUEL JETT NOZZLE ${side.letter}`,
      level: "advisory",
      condition: { failedIds: [jettisonNozzle] },
      meaning: `The ${side.id} jettison nozzle valve has failed.`,
    },
  ];
}

export const alerts: AlertDefinition[] = [
  ...SIDES.flatMap(defineSideAlerts),
  {
    text: "FUEL QTY LOW",
    level: "caution",
    condition: { failedIds: [LOW_QUANTITY] },
    meaning: "Little fuel is left in a main tank.",
  },
  {
    text: "FUEL JETTISON SYS",
    level: "caution",
    condition: { failedIds: [JETTISON_SYSTEM] },
    meaning: "The jettison system has failed, so fuel cannot be dumped.",
  },
  {
    text: BOTH_CENTER_PUMPS_TEXT,
    level: "advisory",
    condition: matchCenterPumpFault(...CENTER_PUMP_IDS),
    meaning: "Neither center tank pump gives pressure.",
  },
  {
    text: "FUEL CROSSFEED",
    level: "advisory",
    condition: { failedIds: [CROSSFEED_SWITCH, CROSSFEED_VALVE] },
    meaning: "The crossfeed valve has not opened as commanded.",
  },
  {
    text: "FUEL BALANCE SYS",
    level: "advisory",
    condition: { failedIds: [BALANCE_SYSTEM] },
    meaning: "The balance system cannot move fuel between the main tanks.",
  },
  {
    text: "FUEL IMBALANCE",
    level: "advisory",
    condition: {
      allOf: [matchAnyFailed(...LEAK_IDS)],
      not: { failedIds: LEAK_IDS },
    },
    meaning: "One main tank holds markedly more fuel than the other.",
  },
  {
    text: "FUEL DISAGREE",
    level: "advisory",
    condition: matchAnyFailed(...LEAK_IDS),
    meaning:
      "The fuel on the gauges differs from what the flight management computer has calculated.",
  },
  {
    text: "FUEL UNUSABLE CTR",
    level: "advisory",
    condition: {
      failedIds: [...CENTER_PUMP_IDS, SCAVENGE],
      notFailedIds: [CENTER_EMPTY],
    },
    meaning: "The fuel in the center tank cannot reach the engines.",
  },
  {
    text: "FUEL JETTISON MAIN",
    level: "advisory",
    condition: { failedIds: [MAIN_JETTISON] },
    meaning: "Fuel cannot be dumped from the main tanks.",
  },
  {
    text: "FUEL VALVE APU",
    level: "advisory",
    condition: { failedIds: [APU_FUEL_VALVE], allOf: [APU_RUN_DEMAND] },
    meaning: "The APU fuel valve has not opened as commanded.",
  },
  {
    text: "FUEL CROSSFEED ON",
    level: "memo",
    condition: { operatingIds: [CROSSFEED_VALVE] },
    meaning: "The crossfeed valve is open.",
  },
];
