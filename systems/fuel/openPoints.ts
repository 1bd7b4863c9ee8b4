import { DC_FUEL_PUMP } from "@/systems/apu/ids";
import { CHANNELS } from "@/systems/electrical/channels";
import {
  getSideIds as getElectricalIds,
  MAIN_AC,
} from "@/systems/electrical/ids";
import {
  ENGINE_GENERATOR_IDS,
  ENGINE_IDS,
  INSTRUMENT_BUS_IDS,
  matchEngineSecured,
  matchWithMainPower,
} from "@/systems/shared/conditions";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import { LEFT, SIDES, type Side } from "@/systems/shared/sides";
import { ALL_PUMPS_LOST, matchSingleLeak } from "./conditions";
import {
  CENTER_EMPTY,
  CENTER_TANK,
  CROSSFEED_VALVE,
  getSideIds,
  LOW_QUANTITY,
  NITROGEN_GENERATION,
} from "./ids";
import { listCenterPumpChannels, listMainPumps, type MainPump } from "./pumps";

const LEFT_IDS = getSideIds(LEFT);
const DC_BUS_IDS = [
  ...SIDES.map((side) => getElectricalIds(side).dcBus),
  ...INSTRUMENT_BUS_IDS,
];

function defineMainPumpOpenPoint({
  id,
  side,
  position,
  channel,
}: MainPump): OpenPointDefinition {
  return {
    kind: "not-confirmed",
    componentId: id,
    condition: matchWithMainPower({ all: [channel.bus], notFailedIds: [id] }),
    note: `Which bus powers the ${side.id} ${position} fuel pump. This card uses ${channel.name}, from a single source.`,
  };
}

function defineSideOpenPoints(side: Side): OpenPointDefinition[] {
  const { centerPump, suctionFeed, manifold, leak } = getSideIds(side);
  const atruIds = listCenterPumpChannels(side).map(({ atru }) => atru);
  return [
    {
      kind: "not-confirmed",
      componentId: centerPump,
      condition: matchWithMainPower({
        ...matchAnyLost(...atruIds),
        notFailedIds: [centerPump, CENTER_EMPTY],
      }),
      note: `Which ${side.id} ATRU powers the ${side.id} center fuel pump. This card runs it on either one.`,
    },
    {
      kind: "not-confirmed",
      componentId: suctionFeed,
      condition: { operatingIds: [suctionFeed] },
      note: `The altitude at which suction feed fails. This card keeps the ${side.id} engine running.`,
    },
    {
      kind: "not-confirmed",
      componentId: manifold,
      condition: matchWithMainPower({ operatingIds: [suctionFeed] }),
      note: `Which lines FUEL PRESS ENG ${side.letter} hides. This card hides both ${side.id} main pump advisories.`,
    },
    {
      kind: "not-confirmed",
      componentId: leak,
      condition: matchSingleLeak(side),
      note: "Whether FUEL IMBALANCE is a caution or an advisory. This card shows an advisory, as the checklists do.",
    },
  ];
}

export const openPoints: OpenPointDefinition[] = [
  {
    kind: "not-specified",
    componentId: CENTER_TANK,
    condition: {
      atLeast: { minimumCount: 2, ids: ENGINE_GENERATOR_IDS },
      not: { anyOf: [ALL_PUMPS_LOST, { operatingIds: ENGINE_IDS }] },
    },
    note: "Which fuel pumps are shed for which generator loss. This card keeps each one running while it has power.",
  },
  ...SIDES.flatMap(listMainPumps).map(defineMainPumpOpenPoint),
  ...SIDES.flatMap(defineSideOpenPoints),
  {
    kind: "not-confirmed",
    componentId: NITROGEN_GENERATION,
    condition: {
      atLeast: { minimumCount: 2, ids: CHANNELS.map(({ atru }) => atru) },
      operatingIds: [NITROGEN_GENERATION],
    },
    note: "Which bus powers nitrogen generation. This card runs it on any ATRU.",
  },
  {
    kind: "not-confirmed",
    componentId: CENTER_TANK,
    condition: { all: [MAIN_AC] },
    note: "Whether the fuel pump advisories show without main power. This card hides them all.",
  },
  {
    kind: "not-confirmed",
    componentId: LEFT_IDS.manifold,
    condition: {
      all: [LEFT_IDS.engine],
      operatingIds: [DC_FUEL_PUMP, LEFT_IDS.sparValve],
    },
    note: "Whether the APU’s DC pump also helps a left engine relight. This card assumes not.",
  },
  {
    kind: "not-confirmed",
    componentId: LOW_QUANTITY,
    condition: { failedIds: [LOW_QUANTITY] },
    note: "The quantity at which FUEL QTY LOW shows. This card gives no figure.",
  },
  {
    kind: "not-confirmed",
    componentId: CROSSFEED_VALVE,
    condition: {
      ...matchAnyLost(...DC_BUS_IDS),
      anyOf: [
        { operatingIds: [CROSSFEED_VALVE] },
        ...SIDES.map(matchEngineSecured),
      ],
    },
    note: "Which 28 Vdc buses move the crossfeed, spar and jettison valves. This card treats them as always powered.",
  },
];
