import { MAIN_AC } from "@/systems/electrical/ids";
import { VOTED_AIRSPEED } from "@/systems/navigation/ids";
import {
  ENGINE_GENERATOR_IDS,
  ENGINE_IDS,
  matchWithMainPower,
} from "@/systems/shared/conditions";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import { CENTER, LEFT, SIDES, type Side } from "@/systems/shared/sides";
import {
  getPitotHeatId,
  getSideIds,
  ICE_DETECTION,
  PACK_INLET_IDS,
  PITOT_HEAT_IDS,
  WING_BUS_IDS,
  WING_CONTROLLER,
  WING_MAT_IDS,
} from "./ids";

function defineSideOpenPoints(side: Side): OpenPointDefinition[] {
  const { wingMats, coreAntiIce } = getSideIds(side);
  return [
    {
      kind: "not-confirmed",
      componentId: wingMats,
      condition: { failedIds: [wingMats] },
      note: `Whether one failed pair of mats is enough for ANTI-ICE WING. This card fails all of the ${side.id} wing’s mats together.`,
    },
    {
      kind: "not-confirmed",
      componentId: coreAntiIce,
      condition: { failedIds: [coreAntiIce] },
      note: `How the ${side.id} core is protected depends on the engine make. This card assumes that it needs only a running engine.`,
    },
  ];
}

export const openPoints: OpenPointDefinition[] = [
  {
    kind: "not-confirmed",
    componentId: WING_CONTROLLER,
    condition: matchWithMainPower({ all: WING_MAT_IDS }),
    note: "Whether ANTI-ICE WING is a caution or an advisory. This card shows a caution.",
  },
  ...SIDES.flatMap(defineSideOpenPoints),
  {
    kind: "not-confirmed",
    componentId: WING_CONTROLLER,
    condition: matchWithMainPower(matchAnyLost(...WING_BUS_IDS)),
    note: "How wing heat is fed. This card assumes buses L2 and R2, each backed by the APU generator on its side.",
  },
  {
    kind: "not-confirmed",
    componentId: WING_CONTROLLER,
    condition: {
      atLeast: { minimumCount: 2, ids: ENGINE_GENERATOR_IDS },
      operatingIds: WING_MAT_IDS,
    },
    note: "Whether wing heat is shed with only one or two generators. This card keeps it on while it has power.",
  },
  {
    kind: "not-confirmed",
    componentId: ICE_DETECTION,
    condition: matchWithMainPower({ all: [ICE_DETECTION] }),
    note: "Whether ICE DETECTORS is a caution or an advisory. This card shows an advisory.",
  },
  {
    kind: "not-confirmed",
    componentId: ICE_DETECTION,
    condition: matchWithMainPower({
      all: [ICE_DETECTION],
      not: { failedIds: PACK_INLET_IDS },
    }),
    note: "Whether the pack inlets are heated without ice detection. This card assumes not, and shows no ANTI-ICE PACKS.",
  },
  {
    kind: "not-confirmed",
    componentId: getPitotHeatId(LEFT),
    condition: { all: ENGINE_IDS, operatingIds: PITOT_HEAT_IDS },
    note: "Whether the probes are heated on APU power with both engines out. This card assumes that they are.",
  },
  {
    kind: "not-confirmed",
    componentId: ICE_DETECTION,
    condition: { all: [MAIN_AC], operatingIds: [getPitotHeatId(CENTER)] },
    note: "Which anti-ice and heat messages appear on RAT power alone. This card shows none for the unpowered heaters.",
  },
  {
    kind: "not-confirmed",
    componentId: getPitotHeatId(CENTER),
    condition: {
      allOf: [matchAnyLost(...PITOT_HEAT_IDS)],
      operatingIds: [VOTED_AIRSPEED],
    },
    note: "How soon an unheated pitot becomes blocked. This card leaves air data and the flight control mode unchanged.",
  },
];
