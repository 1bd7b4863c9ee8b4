import { AUTO_START } from "@/systems/apu/ids";
import { MAIN_AC } from "@/systems/electrical/ids";
import {
  BOTH_ENGINES_LOST,
  HYDRAULIC_SYSTEM_IDS,
} from "@/systems/shared/conditions";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import {
  C1_PUMP,
  CENTER_RESERVOIR,
  CENTER_SYSTEM,
  getSideIds,
  LEFT_SYSTEM,
  RAT_PUMP,
  RIGHT_SYSTEM,
} from "./ids";

function defineSideOpenPoints(side: Side): OpenPointDefinition[] {
  const { engine, reservoir, enginePump, demandPump, system } =
    getSideIds(side);
  return [
    {
      kind: "not-confirmed",
      componentId: enginePump,
      condition: {
        all: [engine, system],
        notFailedIds: [reservoir, enginePump],
        not: BOTH_ENGINES_LOST,
      },
      note: `Whether a windmilling ${side.id} engine gives any hydraulic pressure. This card assumes none.`,
    },
    {
      kind: "not-confirmed",
      componentId: demandPump,
      condition: { all: [demandPump], operatingIds: [enginePump] },
      note: `Whether the idle ${side.id} demand pump reports its own failure or a lost bus. This card shows no line for it.`,
    },
  ];
}

export const openPoints: OpenPointDefinition[] = [
  {
    kind: "not-specified",
    componentId: CENTER_RESERVOIR,
    note: "Whether steering survives every center leak. This card shows it lost, but pump C1 may restore it on reserve fluid.",
  },
  ...SIDES.flatMap(defineSideOpenPoints),
  {
    kind: "not-confirmed",
    componentId: RAT_PUMP,
    condition: {
      ...BOTH_ENGINES_LOST,
      ...matchAnyLost(LEFT_SYSTEM, RIGHT_SYSTEM),
    },
    note: "Whether windmilling engines add any hydraulic pressure to the RAT’s. This card assumes none.",
  },
  {
    kind: "not-confirmed",
    componentId: CENTER_SYSTEM,
    condition: {
      ...matchAnyLost(...HYDRAULIC_SYSTEM_IDS),
      notOperatingIds: [RAT_PUMP],
    },
    note: "Which lines a low system hides. This card shows one HYD PRESS SYS line, without that system’s pump and quantity lines.",
  },
  {
    kind: "not-confirmed",
    componentId: CENTER_SYSTEM,
    condition: {
      atLeast: { minimumCount: 2, ids: HYDRAULIC_SYSTEM_IDS },
      not: { all: HYDRAULIC_SYSTEM_IDS },
    },
    note: "The full list of what is inoperative with two systems lost. This card derives it from what each system feeds.",
  },
  {
    kind: "not-confirmed",
    componentId: RAT_PUMP,
    condition: { all: HYDRAULIC_SYSTEM_IDS, operatingIds: [RAT_PUMP] },
    note: "Whether HYD PRESS SYS L+C+R stays once the RAT gives pressure. This card keeps it.",
  },
  {
    kind: "not-confirmed",
    componentId: C1_PUMP,
    condition: { operatingIds: [AUTO_START, MAIN_AC] },
    note: "When electric hydraulic pumps are shed for lack of generators. This card keeps each one running while it has power.",
  },
];
