import {
  ENGINE_IDS,
  HYDRAULIC_SYSTEM_IDS,
  matchWithMainPower,
} from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import { matchAnyOperating } from "@/systems/shared/groupConditions";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import {
  ALL_PUMPS_LOST,
  CENTER_PUMPS_LOST,
  JETTISON_AVAILABLE,
  matchMainTankFeed,
  matchSingleLeak,
} from "./conditions";
import { feedEffects } from "./feedEffects";
import {
  BALANCE_SYSTEM,
  CENTER_EMPTY,
  CROSSFEED_VALVE,
  getSideIds,
  LEAK_IDS,
  LOW_QUANTITY,
  MAIN_JETTISON,
  MAIN_PUMP_IDS,
  NITROGEN_GENERATION,
  SCAVENGE,
} from "./ids";

const ANY_MAIN_PUMP_OPERATING: Condition = matchAnyOperating(...MAIN_PUMP_IDS);

const quantityEffects: EffectDefinition[] = [
  {
    trigger: { failedIds: [LOW_QUANTITY] },
    text: "A main tank is low on fuel, so little flying time is left. The balance system is inhibited.",
    outcome: "limited",
  },
  {
    trigger: { failedIds: LEAK_IDS },
    text: "Both sides are losing fuel, so no imbalance gives the leak away. The gauges show less than the flight management computer has calculated.",
    outcome: "lost",
  },
];

function defineLeakEffects(side: Side): EffectDefinition[] {
  const { sparValve } = getSideIds(side);
  const leakCondition = matchSingleLeak(side);
  return [
    {
      trigger: leakCondition,
      text: `The ${side.id} side is losing fuel. Crossfeed and balance should be off, since correcting the imbalance would send good fuel to the leak.`,
      outcome: "lost",
    },
    {
      trigger: { ...leakCondition, operatingIds: ENGINE_IDS },
      text: `A confirmed leak costs the ${side.id} engine: shutting it down tells an engine leak from a tank leak.`,
      outcome: "limited",
    },
    {
      trigger: { ...leakCondition, all: [sparValve] },
      text: `With the ${side.id} spar valve closed, an engine leak stops. If the quantity keeps falling, the tank is leaking.`,
      outcome: "limited",
    },
  ];
}

const transferEffects: EffectDefinition[] = [
  {
    trigger: { all: MAIN_PUMP_IDS, not: ALL_PUMPS_LOST },
    text: "With no main tank pump there is no scavenge, and main fuel can be neither balanced nor dumped.",
    outcome: "lost",
  },
  {
    trigger: { failedIds: [CROSSFEED_VALVE] },
    text: "The crossfeed valve is stuck closed, so neither side’s pumps can feed the opposite engine.",
    outcome: "lost",
  },
  {
    trigger: {
      ...ANY_MAIN_PUMP_OPERATING,
      failedIds: [BALANCE_SYSTEM, CROSSFEED_VALVE],
    },
    text: "Fuel cannot be moved between the main tanks, and without the crossfeed it cannot be balanced by hand either.",
    outcome: "lost",
  },
  {
    trigger: {
      ...ANY_MAIN_PUMP_OPERATING,
      failedIds: [BALANCE_SYSTEM],
      none: [CROSSFEED_VALVE],
      notFailedIds: LEAK_IDS,
    },
    text: "Fuel cannot be moved between the main tanks. Balancing now means burning from the heavy tank, with the crossfeed open and the light tank’s pumps off.",
    outcome: "limited",
  },
  {
    trigger: { failedIds: [SCAVENGE], not: CENTER_PUMPS_LOST },
    text: "Without scavenge, whatever fuel the center pumps leave in the center tank cannot be used.",
    outcome: "lost",
  },
];

const jettisonEffects: EffectDefinition[] = [
  {
    trigger: { not: { anyOf: [JETTISON_AVAILABLE, ALL_PUMPS_LOST] } },
    text: "No fuel can be dumped. A heavy airplane has to burn it off or land overweight.",
    outcome: "lost",
  },
  {
    trigger: { ...JETTISON_AVAILABLE, failedIds: [MAIN_JETTISON] },
    text: "Center fuel can be dumped but main tank fuel cannot, so jettison may end above maximum landing weight.",
    outcome: "limited",
  },
  ...SIDES.map(
    (side): EffectDefinition => ({
      trigger: {
        ...JETTISON_AVAILABLE,
        failedIds: [getSideIds(side).jettisonNozzle],
      },
      text: `Jettison works through the ${getOppositeSide(side).id} nozzle alone, so expect it to take longer.`,
      outcome: "limited",
    })
  ),
];

const normalOperationEffects: EffectDefinition[] = [
  {
    trigger: { operatingIds: [CROSSFEED_VALVE] },
    text: "The open crossfeed joins the left and right manifolds. It moves no fuel from tank to tank.",
    outcome: "kept",
  },
  {
    trigger: {
      failedIds: [CENTER_EMPTY],
      allOf: SIDES.map((side) => matchMainTankFeed(side, side)),
    },
    text: "The center pumps are switched off and each main tank feeds its own engine, as late in any normal flight.",
    outcome: "kept",
  },
  {
    trigger: { failedIds: [CENTER_EMPTY], operatingIds: [SCAVENGE] },
    text: "Scavenge moves the last of the center fuel to the main tanks once they have room.",
    outcome: "kept",
  },
  {
    trigger: {
      atLeast: { minimumCount: 2, ids: HYDRAULIC_SYSTEM_IDS },
      operatingIds: MAIN_PUMP_IDS,
    },
    text: "The tank pumps and fuel valves are electric, so fuel feed needs no hydraulic pressure.",
    outcome: "kept",
  },
];

export const effects: EffectDefinition[] = [
  ...quantityEffects,
  ...SIDES.flatMap(defineLeakEffects),
  ...feedEffects,
  ...transferEffects,
  ...jettisonEffects,
  {
    trigger: matchWithMainPower({ all: [NITROGEN_GENERATION] }),
    text: "Nitrogen generation has stopped, so the tanks are no longer kept inert. That raises no alert and does not affect fuel feed.",
    outcome: "lost",
  },
  ...normalOperationEffects,
];
