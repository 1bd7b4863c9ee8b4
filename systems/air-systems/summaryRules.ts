import { matchAnyLost } from "@/systems/shared/groupConditions";
import { Priority } from "@/systems/shared/priorities";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import type { SummaryRule } from "@/types/content";
import {
  BOTH_LOOPS_LOST,
  listCompressorIds,
  matchLoopFault,
  matchStandbyCooling,
  PACK_ALTITUDE_LIMITED,
  THREE_COMPRESSORS_LOST,
} from "./conditions";
import {
  BULK_CARGO_HEAT,
  CABIN_LEAK,
  FORWARD_CARGO_HEAT,
  getOppositeSection,
  getSideIds,
  MANUAL_PRESSURE_CONTROL,
  PACK_IDS,
  PRESSURIZATION,
  SECTIONS,
  type Section,
  TRIM_ZONE_NAMES,
  UPPER_RECIRCULATION_FAN,
  VENTILATION_SWITCH,
} from "./ids";

const pressurizationRules: SummaryRule[] = [
  {
    condition: { failedIds: [CABIN_LEAK] },
    sentence:
      "Cabin pressure is lost. Everyone needs oxygen until the airplane has descended.",
    priority: Priority.emergency + 10,
  },
  {
    condition: BOTH_LOOPS_LOST,
    sentence:
      "No liquid cooling: both packs, center hydraulics and center fuel pumps may stop.",
    priority: Priority.severe + 50,
  },
  {
    condition: { all: PACK_IDS, failedIds: [VENTILATION_SWITCH] },
    sentence:
      "Both packs are off. Alternate ventilation gives fresh air, but no cabin pressure.",
    priority: Priority.severe + 16,
  },
  {
    condition: { all: PACK_IDS },
    sentence:
      "Both packs are off. Cabin pressure leaks away, so the airplane must descend.",
    priority: Priority.severe + 15,
  },
  {
    condition: { operatingIds: [MANUAL_PRESSURE_CONTROL, PRESSURIZATION] },
    sentence:
      "Neither outflow valve is automatic. The crew controls cabin pressure by hand.",
    priority: Priority.moderate + 45,
  },
  {
    condition: {
      operatingIds: [PRESSURIZATION],
      allOf: [THREE_COMPRESSORS_LOST],
    },
    sentence:
      "One pack on one compressor pressurizes the cabin, which limits cruise altitude.",
    priority: Priority.moderate + 41,
  },
  {
    condition: {
      operatingIds: [PRESSURIZATION],
      allOf: [PACK_ALTITUDE_LIMITED],
      not: THREE_COMPRESSORS_LOST,
    },
    sentence:
      "Two compressors feed both the cabin and override cooling, which limits altitude.",
    priority: Priority.moderate + 40,
  },
  {
    condition: {
      operatingIds: PACK_IDS,
      allOf: SIDES.map((side) => matchAnyLost(...listCompressorIds(side))),
    },
    sentence:
      "Each pack is down to one compressor. Both keep running, with no spare.",
    priority: Priority.redundancy + 45,
  },
];

function definePackRules(side: Side): SummaryRule[] {
  const { pack, trimAir, lowerRecirculationFan } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  const operatingIds = [getSideIds(oppositeSide).pack, PRESSURIZATION];
  const compressorIds = listCompressorIds(side);
  return [
    {
      condition: { failedIds: compressorIds, operatingIds },
      sentence: `The ${side.id} pack has lost both compressors. The ${oppositeSide.id} pack holds cabin pressure.`,
      priority: Priority.minor + 61,
    },
    {
      condition: { all: [pack], operatingIds },
      sentence: `The ${side.id} pack is off. The ${oppositeSide.id} pack alone keeps the cabin pressurized.`,
      priority: Priority.minor + 60,
    },
    {
      condition: matchStandbyCooling(side),
      sentence: `The ${side.id} pack is in standby cooling. It still gives air, but cools it less.`,
      priority: Priority.minor + 15,
    },
    {
      condition: { failedIds: [trimAir] },
      sentence: `Without ${side.id} trim air, cabin zones ${TRIM_ZONE_NAMES[side.id]} cannot hold their own temperatures.`,
      priority: Priority.minor + 10,
    },
    ...compressorIds.map((compressor, index) => ({
      condition: { failedIds: [compressor], operatingIds: [pack] },
      sentence: `The ${side.id} pack keeps running without compressor ${side.letter}${index + 1}. No alert shows it.`,
      priority: Priority.redundancy + 25,
    })),
    {
      condition: { failedIds: [lowerRecirculationFan] },
      sentence: `The lower ${side.id} fan no longer adds cabin air to the pack air. No alert shows it.`,
      priority: Priority.redundancy + 5,
    },
  ];
}

// A lost loop outranks the ATRUs, hydraulic pumps, fuel pump and pack that stop with it.
function defineLiquidCoolingRules(side: Side): SummaryRule[] {
  const { liquidLoop, liquidPump1, liquidPump2 } = getSideIds(side);
  const consequences = "a pack, a fuel pump and two hydraulic pumps may stop";
  return [
    {
      condition: { failedIds: [liquidLoop] },
      sentence: `${side.title} coolant is lost: ${consequences}.`,
      priority: Priority.moderate + 86,
    },
    {
      condition: matchLoopFault(side),
      sentence: `No ${side.id} coolant flow: ${consequences}.`,
      priority: Priority.moderate + 85,
    },
    {
      condition: {
        failedIds: [liquidPump1],
        operatingIds: [liquidPump2, liquidLoop],
      },
      sentence: `Coolant pump ${side.letter}2 has taken over the ${side.id} cooling loop. No alert shows it.`,
      priority: Priority.redundancy + 53,
    },
    {
      condition: {
        failedIds: [liquidPump2],
        operatingIds: [liquidPump1, liquidLoop],
      },
      sentence: `The ${side.id} cooling loop rests on pump ${side.letter}1 alone. No alert shows the lost spare.`,
      priority: Priority.redundancy + 20,
    },
  ];
}

function defineSectionRules(section: Section): SummaryRule[] {
  const {
    id,
    equipmentCooling,
    primaryFan,
    backupFan,
    overrideValve,
    outflowValve,
  } = section;
  const oppositeSection = getOppositeSection(section);
  return [
    {
      condition: { all: [equipmentCooling] },
      sentence: `No cooling air reaches the ${id} electronics, so they may overheat and fail.`,
      priority: Priority.moderate + 35,
    },
    {
      condition: { operatingIds: [overrideValve, PRESSURIZATION] },
      sentence: `Both ${id} cooling fans are off. Cabin pressure now pushes air through the racks.`,
      priority: Priority.minor + 40,
    },
    {
      condition: {
        failedIds: [outflowValve],
        operatingIds: [oppositeSection.outflowValve, PRESSURIZATION],
      },
      sentence: `The ${id} outflow valve is not automatic. The ${oppositeSection.id} valve holds cabin pressure.`,
      priority: Priority.redundancy + 65,
    },
    {
      condition: { failedIds: [primaryFan], operatingIds: [backupFan] },
      sentence: `The backup fan now cools the ${id} electronics. No alert shows it.`,
      priority: Priority.redundancy + 51,
    },
    {
      condition: { failedIds: [backupFan], operatingIds: [primaryFan] },
      sentence: `The ${id} electronics have no spare cooling fan. No alert shows it.`,
      priority: Priority.redundancy + 15,
    },
    {
      condition: {
        failedIds: [overrideValve],
        operatingIds: [equipmentCooling],
      },
      sentence: `The ${id} cooling fans have no override behind them. This card shows no alert.`,
      priority: Priority.redundancy + 16,
    },
  ];
}

const airConditioningRules: SummaryRule[] = [
  {
    condition: { allOf: SIDES.map(matchStandbyCooling) },
    sentence:
      "Both packs are in standby cooling, and may stop at low altitude on a warm day.",
    priority: Priority.minor + 16,
  },
  {
    condition: {
      failedIds: SIDES.map((side) => getSideIds(side).trimAir),
      not: { all: PACK_IDS },
    },
    sentence:
      "With no trim air, only the average cabin temperature can be controlled.",
    priority: Priority.minor + 11,
  },
  {
    condition: { failedIds: [FORWARD_CARGO_HEAT] },
    sentence:
      "The forward hold is unheated, and may get too cold for sensitive cargo.",
    priority: Priority.minor + 5,
  },
  {
    condition: { failedIds: [BULK_CARGO_HEAT] },
    sentence:
      "The bulk hold is unheated, and may get too cold for live animals.",
    priority: Priority.minor + 5,
  },
  {
    condition: { failedIds: [UPPER_RECIRCULATION_FAN] },
    sentence:
      "The upper fan no longer returns filtered air to the cabin. No alert shows it.",
    priority: Priority.redundancy + 5,
  },
  {
    condition: { failedIds: [VENTILATION_SWITCH] },
    sentence:
      "Alternate ventilation is selected. It is meant for unpressurized flight without packs.",
    priority: Priority.crewAction + 10,
  },
];

export const summaryRules: SummaryRule[] = [
  ...pressurizationRules,
  ...SIDES.flatMap(defineLiquidCoolingRules),
  ...SIDES.flatMap(definePackRules),
  ...SECTIONS.flatMap(defineSectionRules),
  ...airConditioningRules,
];
