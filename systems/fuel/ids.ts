import { SIDES, type Side } from "@/systems/shared/sides";
import type { ComponentId } from "@/types/condition";

export const CENTER_TANK = "fuel.tank.center";
export const CENTER_EMPTY = "fuel.center-empty";
export const CROSSFEED_SWITCH = "fuel.crossfeed-switch";
export const CROSSFEED_VALVE = "fuel.crossfeed-valve";
export const SCAVENGE = "fuel.scavenge";
export const BALANCE_SYSTEM = "fuel.balance-system";
export const JETTISON_SYSTEM = "fuel.jettison-system";
export const MAIN_JETTISON = "fuel.main-jettison";
export const NITROGEN_GENERATION = "fuel.nitrogen-generation";
export const LOW_QUANTITY = "fuel.low-quantity";

type SideIds = Record<
  | "engine"
  | "tank"
  | "forwardPump"
  | "aftPump"
  | "centerPump"
  | "manifold"
  | "suctionFeed"
  | "sparValve"
  | "jettisonNozzle"
  | "leak",
  ComponentId
>;

export function getSideIds({ id }: Side): SideIds {
  return {
    engine: `engine.${id}`,
    tank: `fuel.tank.${id}`,
    forwardPump: `fuel.main-pump.${id}-forward`,
    aftPump: `fuel.main-pump.${id}-aft`,
    centerPump: `fuel.center-pump.${id}`,
    manifold: `fuel.manifold.${id}`,
    suctionFeed: `fuel.suction-feed.${id}`,
    sparValve: `fuel.spar-valve.${id}`,
    jettisonNozzle: `fuel.jettison-nozzle.${id}`,
    leak: `fuel.leak.${id}`,
  };
}

const SIDE_IDS = SIDES.map(getSideIds);

export const MAIN_PUMP_IDS = SIDE_IDS.flatMap(({ forwardPump, aftPump }) => [
  forwardPump,
  aftPump,
]);
export const CENTER_PUMP_IDS = SIDE_IDS.map(({ centerPump }) => centerPump);
export const MANIFOLD_IDS = SIDE_IDS.map(({ manifold }) => manifold);
export const JETTISON_NOZZLE_IDS = SIDE_IDS.map(
  ({ jettisonNozzle }) => jettisonNozzle
);
export const LEAK_IDS = SIDE_IDS.map(({ leak }) => leak);
export const SUCTION_FEED_IDS = SIDE_IDS.map(({ suctionFeed }) => suctionFeed);
