import { MAIN_AC, RAT_GENERATOR } from "@/systems/electrical/ids";
import { matchEngineSecured } from "@/systems/shared/conditions";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import { matchAnyFailed, matchAnyLost } from "@/systems/shared/groupConditions";
import { LEFT, RIGHT, type Side } from "@/systems/shared/sides";
import { matchEngineFailure, matchRelightPossible } from "./conditions";
import { getIgniterBusId, getSideIds } from "./ids";

function defineSideOpenPoints(side: Side): Required<OpenPointDefinition>[] {
  const ids = getSideIds(side);
  return [
    {
      kind: "not-specified",
      componentId: ids.eecAlternate,
      condition: { failedIds: [ids.eecAlternate] },
      note: "Which lost signals put an EEC in alternate mode. On this card no other failure does.",
    },
    {
      kind: "not-specified",
      componentId: ids.igniter1,
      condition: {
        anyOf: [
          matchAnyLost(getIgniterBusId(side, 1), getIgniterBusId(side, 2)),
          { all: [MAIN_AC], allOf: [matchEngineFailure(side)] },
        ],
      },
      note: "Which buses power the igniters. This card puts one igniter of each engine on each instrument bus.",
    },
    {
      kind: "not-confirmed",
      componentId: ids.engine,
      condition: { all: [ids.engine], operatingIds: [MAIN_AC] },
      note: "Which lines a stopped engine hides. This card shows none for its generators, hydraulic pump or oil pressure.",
    },
    {
      kind: "not-confirmed",
      componentId: ids.fuelControl,
      condition: matchEngineSecured(side),
      note: "Whether ENG SHUTDOWN sounds the beeper. This card lights MASTER CAUTION without it.",
    },
    {
      kind: "not-confirmed",
      componentId: ids.eec,
      condition: {
        operatingIds: [ids.engine],
        allOf: [matchAnyFailed(ids.pma, ids.eecChannelA, ids.eecChannelB)],
      },
      note: "Whether a failed EEC channel or alternator raises ENG CONTROL in flight. This card shows no line.",
    },
    {
      kind: "not-confirmed",
      componentId: ids.pma,
      condition: { failedIds: [ids.pma] },
      note: "Which bus backs up an EEC. This card uses the 115 Vac bus on the same side, and stops the engine if that is lost too.",
    },
    {
      kind: "not-confirmed",
      componentId: ids.reverser,
      condition: {
        all: [`hydraulic.system.${side.id}`],
        operatingIds: [ids.engine],
        notFailedIds: [ids.reverser],
      },
      note: "Whether a lost hydraulic system raises ENG REV LIMITED. This card assumes not.",
    },
    {
      kind: "not-confirmed",
      componentId: ids.starter,
      condition: {
        failedIds: [1, 2].map(
          (channelNumber) =>
            `electrical.generator.${side.prefix}${channelNumber}`
        ),
        notFailedIds: [ids.starter],
      },
      note: "Whether two failed generators on one engine raise ENG STARTERS. This card assumes not.",
    },
    {
      kind: "not-confirmed",
      componentId: ids.starter,
      condition: {
        all: [MAIN_AC],
        operatingIds: [RAT_GENERATOR],
        allOf: [matchRelightPossible(side)],
      },
      note: "Whether the RAT can power a starter. This card assumes not.",
    },
  ];
}

const leftOpenPoints = defineSideOpenPoints(LEFT);

// Each note is the same for both engines, so the right one is suppressed while the left one matches.
const rightOpenPoints = defineSideOpenPoints(RIGHT).map((openPoint, index) => ({
  ...openPoint,
  condition: {
    allOf: [openPoint.condition],
    not: leftOpenPoints[index].condition,
  },
}));

export const openPoints: OpenPointDefinition[] = [
  ...leftOpenPoints,
  ...rightOpenPoints,
];
