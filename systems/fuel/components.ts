import { CHANNELS } from "@/systems/electrical/channels";
import {
  citeManual,
  citePreliminaryManual,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";
import { matchHoldArmed } from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { LEFT, RIGHT, SIDES, type Side } from "@/systems/shared/sides";
import { NEVER, requireAny } from "@/systems/shared/sources";
import type { Condition } from "@/types/condition";
import { defineFeedComponents } from "./feedComponents";
import {
  BALANCE_SYSTEM,
  CENTER_EMPTY,
  CENTER_PUMP_IDS,
  CENTER_TANK,
  CROSSFEED_SWITCH,
  CROSSFEED_VALVE,
  getSideIds,
  JETTISON_NOZZLE_IDS,
  JETTISON_SYSTEM,
  LOW_QUANTITY,
  MAIN_JETTISON,
  MAIN_PUMP_IDS,
  MANIFOLD_IDS,
  NITROGEN_GENERATION,
  SCAVENGE,
} from "./ids";

const TRANSFER_CITATION = citePreliminaryManual("12.20.3");
const FUNCTION_LABELS = { unavailable: "Not available" };
const VALVE_LABELS = {
  standby: "Closed",
  backup: "Open",
  failed: "Stuck closed",
};

const ANY_HOLD_ARMED: Condition = {
  anyOf: [matchHoldArmed("forward"), matchHoldArmed("aft")],
};

const centerTankComponents: ComponentDefinition[] = [
  {
    id: CENTER_TANK,
    name: "Center fuel tank",
    description:
      "The largest tank, between the wings, holding about 149,700 lb (67.9 t). Its fuel is used first, and cannot be reached without pumps.",
    failable: false,
    statusLabels: { normal: "Holding fuel" },
    statusLabelRules: [
      { condition: { failedIds: [CENTER_EMPTY] }, label: "Used up" },
    ],
    sourceCitation: citePreliminaryManual("12.20.1"),
  },
  {
    id: CENTER_EMPTY,
    name: "Center tank fuel",
    description:
      "Later in a normal flight the center fuel is used up and the crew switches both center pumps off. Each engine then burns fuel from its own main tank.",
    role: "action",
    statusLabels: { standby: "Remaining", failed: "Used up" },
    actionLabels: {
      set: "Use up center fuel",
      clear: "Refill the center tank",
    },
    sourceCitation: citeManual("12.20.2"),
  },
  {
    id: SCAVENGE,
    name: "Center tank scavenge",
    description:
      "Moves leftover center fuel into the main tanks once the center pumps are off and the main tanks have room. It needs pressure from the main tank pumps.",
    kind: "pump",
    sources: MAIN_PUMP_IDS,
    sourceLogic: "any",
    activationCondition: { all: CENTER_PUMP_IDS, operatingIds: MANIFOLD_IDS },
    statusLabels: { ...FUNCTION_LABELS, backup: "Transferring" },
    sourceCitation: citeManual("12.20.2"),
  },
];

const transferComponents: ComponentDefinition[] = [
  {
    id: CROSSFEED_SWITCH,
    name: "Fuel crossfeed switch",
    description:
      "Opens the crossfeed valve, so that one side’s pumps can feed the opposite engine. The valve never opens by itself.",
    role: "action",
    statusLabels: { standby: "Off", failed: "On" },
    actionLabels: { set: "Turn crossfeed on", clear: "Turn crossfeed off" },
    sourceCitation: TRANSFER_CITATION,
  },
  {
    id: CROSSFEED_VALVE,
    name: "Fuel crossfeed valve",
    description:
      "The single valve that joins the left and right fuel manifolds. It lets any pump feed either engine, but moves no fuel from tank to tank.",
    kind: "valve",
    activationCondition: { failedIds: [CROSSFEED_SWITCH] },
    takeoverText: "Opened by the crew, joining the two fuel manifolds",
    statusLabels: VALVE_LABELS,
    sourceCitation: TRANSFER_CITATION,
  },
  {
    id: BALANCE_SYSTEM,
    name: "Fuel balance system",
    description:
      "On the crew’s command, moves fuel from the heavier main tank to the lighter one until they are level. Without it the crew balances with the crossfeed and pump switches.",
    sources: MAIN_PUMP_IDS,
    sourceLogic: "any",
    activationCondition: NEVER,
    statusLabels: FUNCTION_LABELS,
    sourceCitation: TRANSFER_CITATION,
  },
  {
    id: JETTISON_SYSTEM,
    name: "Fuel jettison system",
    description:
      "Uses the tank pumps to dump fuel overboard before an early landing. It stops at maximum landing weight, or at a quantity that the crew sets.",
    sources: [
      requireAny(...CENTER_PUMP_IDS, ...MAIN_PUMP_IDS),
      requireAny(...JETTISON_NOZZLE_IDS.map((id) => ({ notFailed: id }))),
    ],
    activationCondition: NEVER,
    statusLabels: FUNCTION_LABELS,
    sourceCitation: TRAINING_MATERIAL,
  },
  {
    id: MAIN_JETTISON,
    name: "Main tank jettison valves",
    description:
      "These defuel/jettison valves let pumped fuel out of the main tanks, to be dumped or moved across for balance.",
    kind: "valve",
    sources: MAIN_PUMP_IDS,
    sourceLogic: "any",
    activationCondition: NEVER,
    statusLabels: { ...VALVE_LABELS, unavailable: "No pressure" },
    sourceCitation: TRANSFER_CITATION,
  },
];

function defineJettisonNozzle(side: Side): ComponentDefinition {
  return {
    id: getSideIds(side).jettisonNozzle,
    name: `${side.title} fuel jettison nozzle`,
    description: `The outlet valve on the ${side.id} wing through which fuel is dumped. With one nozzle stuck closed, jettison goes on through the other.`,
    kind: "valve",
    activationCondition: NEVER,
    statusLabels: VALVE_LABELS,
    sourceCitation: TRAINING_MATERIAL,
  };
}

function defineLeak(side: Side): ComponentDefinition {
  return {
    id: getSideIds(side).leak,
    name: `${side.title} fuel leak`,
    description: `Fuel is escaping from the ${side.id} tank or engine. The crew sees a growing imbalance, and less fuel on the gauges than the flight management computer has calculated.`,
    role: "event",
    statusLabels: { standby: "No leak", failed: "Leaking" },
    actionLabels: { set: "Start a leak", clear: "Stop the leak" },
    sourceCitation: TRAINING_MATERIAL,
  };
}

export const components: ComponentDefinition[] = [
  ...defineFeedComponents(LEFT),
  ...centerTankComponents,
  ...defineFeedComponents(RIGHT),
  ...transferComponents,
  ...SIDES.map(defineJettisonNozzle),
  {
    id: NITROGEN_GENERATION,
    name: "Nitrogen generation system",
    description:
      "Fills the space above the fuel in every tank with nitrogen-rich air, so that vapor is hard to ignite. It has no flight deck control, and turns off in a cargo fire.",
    sources: CHANNELS.map(({ atru }) => atru),
    sourceLogic: "any",
    inhibitCondition: ANY_HOLD_ARMED,
    // Its actual bus is unknown, so one lost ATRU implies no degradation.
    isNeverDegraded: true,
    statusLabelRules: [
      {
        condition: { ...ANY_HOLD_ARMED, notFailedIds: [NITROGEN_GENERATION] },
        label: "Switched off",
      },
    ],
    sourceCitation: TRAINING_MATERIAL,
  },
  ...SIDES.map(defineLeak),
  {
    id: LOW_QUANTITY,
    name: "Low fuel quantity",
    description:
      "Little fuel is left in a main tank. The engines are still fed, but the crew has to land soon.",
    role: "event",
    statusLabels: { standby: "Enough fuel", failed: "Fuel low" },
    actionLabels: { set: "Run low on fuel", clear: "Restore the fuel" },
    sourceCitation: TRAINING_MATERIAL,
  },
];
