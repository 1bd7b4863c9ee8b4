import { APU, APU_FUEL_VALVE, DC_FUEL_PUMP } from "@/systems/apu/ids";
import { MAIN_AC } from "@/systems/electrical/ids";
import {
  ENGINE_IDS,
  matchEngineSecured,
  matchWithMainPower,
} from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyLost,
  matchAnyOperating,
} from "@/systems/shared/groupConditions";
import {
  getOppositeSide,
  LEFT,
  RIGHT,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import {
  ALL_PUMPS_LOST,
  CENTER_FUEL_UNUSABLE,
  CENTER_PUMPS_LOST,
  matchCenterCrossfeed,
  matchMainTankFeed,
} from "./conditions";
import {
  CENTER_EMPTY,
  CENTER_PUMP_IDS,
  CROSSFEED_VALVE,
  getSideIds,
  LEAK_IDS,
  SCAVENGE,
  SUCTION_FEED_IDS,
} from "./ids";
import { listMainPumps, type MainPump } from "./pumps";

const LEFT_IDS = getSideIds(LEFT);
const RIGHT_IDS = getSideIds(RIGHT);

const totalLossEffects: EffectDefinition[] = [
  {
    trigger: { all: [MAIN_AC] },
    text: "Without main power all six AC fuel pumps stop. Scavenge, balance, jettison and nitrogen generation are lost too.",
    outcome: "lost",
  },
  {
    trigger: matchWithMainPower(ALL_PUMPS_LOST),
    text: "None of the six AC fuel pumps runs, so fuel cannot be scavenged, balanced or dumped.",
    outcome: "lost",
  },
  {
    trigger: { operatingIds: SUCTION_FEED_IDS },
    text: "Each engine draws from its own main tank by suction. At high altitude both may lose thrust or flame out, until the dissolved air has left the fuel.",
    outcome: "limited",
    severity: "backup",
    relatedCardIds: ["engines"],
  },
  {
    trigger: {
      all: ENGINE_IDS,
      allOf: [
        ALL_PUMPS_LOST,
        matchAnyOperating(LEFT_IDS.sparValve, RIGHT_IDS.sparValve),
      ],
    },
    text: "A relight would rely on suction feed from that engine’s own main tank.",
    outcome: "limited",
    relatedCardIds: ["engines"],
  },
];

function defineEngineFeedEffects(side: Side): EffectDefinition[] {
  const { engine, sparValve, suctionFeed } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  const oppositeIds = getSideIds(oppositeSide);
  return [
    {
      trigger: { failedIds: [sparValve] },
      text: `The ${side.id} spar valve is stuck closed, so no fuel reaches the ${side.id} engine. The crossfeed joins upstream of it and cannot help.`,
      outcome: "lost",
      relatedCardIds: ["engines"],
    },
    {
      trigger: { allOf: [matchEngineSecured(side)], notFailedIds: [sparValve] },
      text: `The ${side.id} spar valve is closed, so fuel stops at the wing and none reaches the ${side.id} nacelle.`,
      outcome: "lost",
    },
    {
      trigger: {
        operatingIds: [suctionFeed],
        notOperatingIds: [oppositeIds.suctionFeed],
      },
      text: `The ${side.id} engine draws from its own main tank by suction. At high altitude it may lose thrust or flame out, until the dissolved air has left the fuel.`,
      outcome: "limited",
      severity: "backup",
      relatedCardIds: ["engines"],
    },
    {
      trigger: {
        operatingIds: [suctionFeed, oppositeIds.manifold],
        notFailedIds: [CROSSFEED_VALVE, ...LEAK_IDS],
      },
      text: `Opening the crossfeed would give the ${side.id} engine pump pressure from the ${oppositeSide.id} side.`,
      outcome: "kept",
    },
    {
      trigger: matchMainTankFeed(oppositeSide, side),
      text: `The ${oppositeSide.id} main tank feeds the ${side.id} engine through the crossfeed. No ${side.id} main fuel is burned, so an imbalance builds.`,
      outcome: "limited",
      severity: "backup",
    },
    {
      trigger: {
        all: [engine],
        operatingIds: [oppositeIds.engine],
        notFailedIds: LEAK_IDS,
        not: matchMainTankFeed(side, oppositeSide),
      },
      text: `Only the ${oppositeSide.id} engine is running. Whenever it burns from its own main tank, an imbalance grows, with the ${side.id} wing heavy.`,
      outcome: "limited",
    },
  ];
}

const centerTankEffects: EffectDefinition[] = [
  {
    trigger: CENTER_FUEL_UNUSABLE,
    text: "Center fuel is out of reach without a center pump or scavenge. Only the fuel in the main tanks can be used.",
    outcome: "lost",
  },
  {
    trigger: { ...CENTER_PUMPS_LOST, operatingIds: [SCAVENGE] },
    text: "Neither center pump runs, so the main tank pumps have taken over. Center fuel arrives only by scavenge, once a main tank has room.",
    outcome: "limited",
    severity: "backup",
  },
];

function defineSidePumpEffects(side: Side): EffectDefinition[] {
  const { engine, forwardPump, aftPump, centerPump } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  const oppositeIds = getSideIds(oppositeSide);
  return [
    {
      trigger: {
        all: [forwardPump, aftPump],
        operatingIds: [centerPump, engine],
      },
      text: `Neither ${side.id} main pump runs. The center pump feeds the ${side.id} engine while center fuel lasts; after that, ${side.id} main fuel reaches it only by suction.`,
      outcome: "limited",
    },
    {
      trigger: matchWithMainPower({
        all: [centerPump],
        notFailedIds: [centerPump, CENTER_EMPTY],
      }),
      text: `The ${side.id} center pump has lost its ±270 Vdc supply, which needs a ${side.id} ATRU with power and liquid cooling.`,
      outcome: "lost",
    },
    {
      trigger: {
        all: [centerPump],
        operatingIds: [oppositeIds.centerPump],
        allOf: [matchMainTankFeed(side, side)],
      },
      text: `The ${side.id} main tank has taken over from the ${side.id} center pump, with no break in the engine’s fuel pressure.`,
      outcome: "kept",
      severity: "backup",
    },
    {
      trigger: {
        operatingIds: [oppositeIds.centerPump, oppositeIds.engine],
        notFailedIds: [CROSSFEED_VALVE, ...LEAK_IDS],
        allOf: [matchMainTankFeed(side, side)],
      },
      text: `The ${side.id} main tank drains while the ${oppositeSide.id} one does not. Opening the crossfeed would let the ${oppositeSide.id} center pump feed both engines.`,
      outcome: "limited",
    },
    {
      trigger: matchCenterCrossfeed(side),
      text: `The ${side.id} center pump feeds both engines through the crossfeed, so no main fuel is burned while center fuel lasts.`,
      outcome: "kept",
      severity: "backup",
    },
    {
      trigger: {
        ...matchCenterCrossfeed(oppositeSide),
        all: [forwardPump, aftPump],
        allOf: [
          matchAnyOperating(oppositeIds.forwardPump, oppositeIds.aftPump),
        ],
      },
      text: `Neither ${side.id} main pump runs. Once center fuel is gone, both engines will burn from the ${oppositeSide.id} main tank and an imbalance will build.`,
      outcome: "limited",
    },
    {
      trigger: { failedIds: [centerPump, CENTER_EMPTY] },
      text: `With the center tank empty, the ${side.id} center pump is no longer needed. It is switched off, so it raises no alert.`,
      outcome: "kept",
    },
  ];
}

function defineMainPumpEffects({
  id,
  side,
  position,
  channel,
  partner,
}: MainPump): EffectDefinition[] {
  const partnerText = `The ${partner.position} pump alone is enough for one engine at any thrust.`;
  return [
    {
      trigger: { failedIds: [id], operatingIds: [partner.id] },
      text: `The ${side.id} main tank has no spare pump left. ${partnerText}`,
      outcome: "limited",
    },
    {
      trigger: {
        all: [channel.bus],
        notFailedIds: [id],
        operatingIds: [partner.id],
      },
      text: `The ${side.id} ${position} fuel pump has stopped with bus ${channel.name}. ${partnerText}`,
      outcome: "limited",
    },
  ];
}

const engineLossEffects: EffectDefinition[] = [
  {
    trigger: {
      all: ENGINE_IDS,
      operatingIds: [APU, LEFT_IDS.manifold],
      none: [DC_FUEL_PUMP],
    },
    text: "APU power has brought the AC fuel pumps back, and they have taken over from the DC pump.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: { all: ENGINE_IDS, operatingIds: [RIGHT_IDS.centerPump] },
    text: "The right center pump has power here, but expect it to stay inoperative after the dual engine restart drill.",
    outcome: "limited",
  },
  {
    trigger: {
      allOf: [
        matchAnyLost(...ENGINE_IDS),
        matchAnyOperating(...ENGINE_IDS),
        matchAnyOperating(...CENTER_PUMP_IDS),
      ],
    },
    text: "With one engine’s generators gone, the center pumps may be shed, which would show as FUEL PUMP CTR L+R.",
    outcome: "limited",
  },
  {
    trigger: {
      all: [LEFT_IDS.sparValve],
      operatingIds: [LEFT_IDS.manifold],
      none: [APU_FUEL_VALVE, APU],
    },
    text: "The left manifold keeps its pressure upstream of the closed spar valve, so it can still feed the APU.",
    outcome: "kept",
  },
];

export const feedEffects: EffectDefinition[] = [
  ...totalLossEffects,
  ...SIDES.flatMap(defineEngineFeedEffects),
  ...centerTankEffects,
  ...SIDES.flatMap(defineSidePumpEffects),
  ...SIDES.flatMap(listMainPumps).flatMap(defineMainPumpEffects),
  ...engineLossEffects,
];
