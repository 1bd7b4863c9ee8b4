import { MAIN_AC } from "@/systems/electrical/ids";
import { EICAS } from "@/systems/navigation/ids";
import {
  BOTH_ENGINES_LOST,
  ENGINE_GENERATOR_IDS,
} from "@/systems/shared/conditions";
import type { OpenPointDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyFailed,
  matchAnyOperating,
} from "@/systems/shared/groupConditions";
import { SIDES, type Side } from "@/systems/shared/sides";
import { PACK_ALTITUDE_LIMITED } from "./conditions";
import {
  ALTERNATE_VENTILATION,
  CABIN_LEAK,
  getSideIds,
  OVERRIDE_VALVE_IDS,
  PACK_IDS,
  PRESSURIZATION,
  SECTIONS,
  type Section,
} from "./ids";

const ANY_PACK_OPERATING = matchAnyOperating(...PACK_IDS);

function defineLoopOpenPoints(side: Side): OpenPointDefinition[] {
  const { liquidLoop, liquidPump1, liquidPump2 } = getSideIds(side);
  return [
    {
      kind: "not-confirmed",
      componentId: liquidLoop,
      condition: { all: [liquidLoop], operatingIds: [MAIN_AC] },
      note: `Whether every motor on the ${side.id} loop stops, and the level of LIQUID COOLING ${side.letter}. This card stops them all and shows a caution.`,
    },
    {
      kind: "not-confirmed",
      componentId: liquidPump2,
      condition: {
        operatingIds: [liquidLoop],
        ...matchAnyFailed(liquidPump1, liquidPump2),
      },
      note: `Which ${side.id} coolant pump normally runs. This card runs ${side.letter}1 and keeps ${side.letter}2 standing by.`,
    },
  ];
}

function defineSectionOpenPoints({
  abbreviation,
  equipmentCooling,
  overrideValve,
}: Section): OpenPointDefinition[] {
  return [
    {
      kind: "not-confirmed",
      componentId: equipmentCooling,
      condition: { all: [equipmentCooling] },
      note: `The level of EQUIP COOLING ${abbreviation}. This card shows an advisory.`,
    },
    {
      kind: "not-confirmed",
      componentId: overrideValve,
      condition: { failedIds: [overrideValve] },
      note: `When a stuck override valve raises EQUIP OVRD VLV ${abbreviation}. This card does not show that line.`,
    },
  ];
}

export const openPoints: OpenPointDefinition[] = [
  ...SIDES.flatMap(defineLoopOpenPoints),
  ...SECTIONS.flatMap(defineSectionOpenPoints),
  {
    kind: "not-confirmed",
    componentId: PRESSURIZATION,
    condition: {
      all: PACK_IDS,
      operatingIds: [MAIN_AC],
      notFailedIds: [CABIN_LEAK],
    },
    note: "How soon CABIN ALTITUDE follows the loss of both packs. This card shows that warning only for a decompression.",
  },
  {
    kind: "not-confirmed",
    componentId: PRESSURIZATION,
    condition: { allOf: [PACK_ALTITUDE_LIMITED, ANY_PACK_OPERATING] },
    note: "The altitude and the level of PACK ALTITUDE LIMIT. This card shows a caution, and counts a failed pack as two lost compressors.",
  },
  {
    kind: "not-confirmed",
    componentId: PRESSURIZATION,
    condition: {
      atLeast: { minimumCount: 2, ids: ENGINE_GENERATOR_IDS },
      allOf: [ANY_PACK_OPERATING],
    },
    note: "Which cabin air compressors are shed on one or two generators. This card runs each one that has power, but some may be shed.",
  },
  {
    kind: "not-confirmed",
    componentId: PRESSURIZATION,
    condition: { ...BOTH_ENGINES_LOST, operatingIds: [MAIN_AC] },
    note: "Whether the APU brings back a pack with both engines out. This card assumes that it does not.",
  },
  {
    kind: "not-confirmed",
    componentId: PRESSURIZATION,
    condition: { all: [MAIN_AC], operatingIds: [EICAS] },
    note: "Which air system lines show without main power. This card shows PACK L+R, and hides LIQUID COOLING and EQUIP CLG OVRD.",
  },
  {
    kind: "not-confirmed",
    componentId: PRESSURIZATION,
    condition: {
      all: [PRESSURIZATION],
      ...matchAnyOperating(...OVERRIDE_VALVE_IDS),
    },
    note: "How long override cooling lasts as cabin pressure falls. This card keeps it working.",
  },
  {
    kind: "not-confirmed",
    componentId: ALTERNATE_VENTILATION,
    condition: {
      all: PACK_IDS,
      operatingIds: [MAIN_AC],
      notOperatingIds: [ALTERNATE_VENTILATION],
      not: BOTH_ENGINES_LOST,
    },
    note: "Whether the alternate ventilation inlet opens by itself. This card waits for the crew to select it.",
  },
];
