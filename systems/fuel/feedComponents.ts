import {
  citeManual,
  citePreliminaryManual,
  TRAINING_MATERIAL,
} from "@/systems/shared/citations";
import { matchEngineSecured } from "@/systems/shared/conditions";
import type { ComponentDefinition } from "@/systems/shared/defineSystem";
import { getOppositeSide, LEFT, type Side } from "@/systems/shared/sides";
import { createPair, requireAll, requireAny } from "@/systems/shared/sources";
import { CENTER_EMPTY, CENTER_TANK, CROSSFEED_VALVE, getSideIds } from "./ids";
import { listCenterPumpChannels, listMainPumps, type MainPump } from "./pumps";

const FEED_CITATION = citePreliminaryManual("12.20.1");

function defineMainPump({
  id,
  side,
  position,
  channel,
}: MainPump): ComponentDefinition {
  return {
    id,
    name: `${side.title} ${position} fuel pump`,
    description: `One of two electric pumps in the ${side.id} main tank, powered by bus ${channel.name}. Either one can feed an engine at any thrust.`,
    kind: "pump",
    sources: [getSideIds(side).tank, channel.bus],
    sourceCitation: FEED_CITATION,
  };
}

function defineCenterPump(side: Side): ComponentDefinition {
  const { centerPump } = getSideIds(side);
  const atruIds = listCenterPumpChannels(side).map(({ atru }) => atru);
  return {
    id: centerPump,
    name: `${side.title} center fuel pump`,
    description: `Sends center tank fuel to the ${side.id} engine. It pushes harder than the main tank pumps, so center fuel is used first; when it stops, they are already running.`,
    kind: "pump",
    sources: [CENTER_TANK, requireAny(...atruIds)],
    inhibitCondition: { failedIds: [CENTER_EMPTY] },
    // Only the side of its supply is known, so one lost ATRU implies no degradation.
    isNeverDegraded: true,
    statusLabelRules: [
      {
        condition: { failedIds: [CENTER_EMPTY], notFailedIds: [centerPump] },
        label: "Switched off",
      },
    ],
    sourceCitation: FEED_CITATION,
  };
}

function defineManifold(side: Side): ComponentDefinition {
  const { manifold, centerPump, forwardPump, aftPump } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  const oppositeIds = getSideIds(oppositeSide);
  const consumers =
    side === LEFT
      ? "the left engine and the auxiliary power unit (APU)"
      : "the right engine";
  return {
    id: manifold,
    name: `${side.title} fuel manifold`,
    description: `The pipe that carries pump pressure to ${consumers}. With the crossfeed valve open, the ${oppositeSide.id} side’s pumps can feed it too.`,
    failable: false,
    // In order of pressure: a center pump overrides the main pumps, also across the crossfeed.
    sources: [
      centerPump,
      requireAll(CROSSFEED_VALVE, oppositeIds.centerPump),
      requireAny(forwardPump, aftPump),
      requireAll(
        CROSSFEED_VALVE,
        requireAny(oppositeIds.forwardPump, oppositeIds.aftPump)
      ),
    ],
    sourceLogic: "priority",
    // Feeding from the main pumps is normal once the center tank is used up.
    isNeverDegraded: true,
    statusLabels: { normal: "Pressurized", unavailable: "No pressure" },
    statusLabelRules: [
      {
        condition: { supplyPairs: [createPair(CROSSFEED_VALVE, manifold)] },
        label: "On crossfeed",
      },
    ],
    sourceCitation: citePreliminaryManual("12.20.3"),
  };
}

/** The path from the tanks to one engine. */
export function defineFeedComponents(side: Side): ComponentDefinition[] {
  const { engine, tank, manifold, suctionFeed, sparValve } = getSideIds(side);
  return [
    {
      id: tank,
      name: `${side.title} main fuel tank`,
      description: `The tank inside the ${side.id} wing, holding about 37,000 lb (16.8 t). It feeds the ${side.id} engine once center fuel no longer does.`,
      failable: false,
      statusLabels: { normal: "Holding fuel" },
      sourceCitation: FEED_CITATION,
    },
    ...listMainPumps(side).map(defineMainPump),
    defineCenterPump(side),
    defineManifold(side),
    {
      id: suctionFeed,
      name: `${side.title} engine suction feed`,
      description:
        "With no pump pressure, the engine draws fuel from its own main tank, never from the center tank. At high altitude it may lose thrust or flame out.",
      failable: false,
      sources: [tank],
      activationCondition: { operatingIds: [engine], all: [manifold] },
      takeoverText: `Drawing from the ${side.id} main tank without pump pressure`,
      statusLabels: { backup: "Feeding" },
      sourceCitation: TRAINING_MATERIAL,
    },
    {
      id: sparValve,
      name: `${side.title} fuel spar valve`,
      description: `Shuts off the ${side.id} engine’s fuel at the wing, where crossfeed cannot get around it. The fuel control switch or the fire switch closes it; without power it stays where it is.`,
      kind: "valve",
      sources: [tank],
      inhibitCondition: matchEngineSecured(side),
      statusLabels: {
        normal: "Open",
        unavailable: "Closed",
        failed: "Stuck closed",
      },
      sourceCitation: citeManual("7.20.16"),
    },
  ];
}
