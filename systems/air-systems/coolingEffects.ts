import type { EffectDefinition } from "@/systems/shared/defineSystem";
import { matchAnyOperating } from "@/systems/shared/groupConditions";
import {
  getOppositeSide,
  LEFT,
  SIDES,
  type Side,
} from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import { BOTH_LOOPS_LOST } from "./conditions";
import {
  getOppositeSection,
  getSideIds,
  OVERRIDE_VALVE_IDS,
  PRESSURIZATION,
  SECTIONS,
  type Section,
} from "./ids";

const LOOP_CARD_IDS = ["electrical", "hydraulics", "fuel"];

function defineLoopLossEffect(side: Side): EffectDefinition {
  const { liquidLoop } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  const centerPumpName = side === LEFT ? "C1" : "C2";
  return {
    trigger: {
      all: [liquidLoop],
      operatingIds: [getSideIds(oppositeSide).liquidLoop],
    },
    text: `The ${side.id} loop no longer cools its motor controllers. That may cost the ${side.id} pack, the ${side.id} center fuel pump, hydraulic pump ${centerPumpName} and the ${oppositeSide.id} demand pump.`,
    outcome: "lost",
    relatedCardIds: LOOP_CARD_IDS,
  };
}

function defineReverserEffect(side: Side): EffectDefinition {
  const oppositeSide = getOppositeSide(side);
  return {
    trigger: {
      all: [getSideIds(side).liquidLoop],
      operatingIds: [`hydraulic.engine-pump.${oppositeSide.id}`],
      none: [`engine.reverser.${oppositeSide.id}`],
    },
    text: `The ${oppositeSide.id} reverser may be slow: without the ${side.id} cooling loop, only the engine pump drives it.`,
    outcome: "limited",
  };
}

function defineCoolantPumpEffects(side: Side): EffectDefinition[] {
  const { liquidLoop, liquidPump1, liquidPump2 } = getSideIds(side);
  return [
    {
      trigger: { all: [liquidPump1], operatingIds: [liquidPump2, liquidLoop] },
      text: `Coolant pump ${side.letter}2 keeps the ${side.id} loop flowing in place of ${side.letter}1. One pump is enough.`,
      outcome: "kept",
      severity: "backup",
    },
    {
      trigger: { all: [liquidPump2], operatingIds: [liquidPump1, liquidLoop] },
      text: `Coolant pump ${side.letter}2 cannot run, so losing pump ${side.letter}1 would now stop the ${side.id} cooling loop.`,
      outcome: "limited",
    },
  ];
}

function defineOverrideEffects(
  sectionNames: string,
  condition: Condition
): EffectDefinition[] {
  return [
    {
      trigger: { operatingIds: [PRESSURIZATION], allOf: [condition] },
      text: `With their fans off, the ${sectionNames} racks are cooled in override, by cabin air flowing overboard. After 30 minutes at low altitude, non-critical electronics may fail.`,
      outcome: "limited",
      severity: "backup",
    },
    {
      trigger: { all: [PRESSURIZATION], allOf: [condition] },
      text: `The ${sectionNames} racks have only override cooling, which fades with cabin pressure. Non-critical electronics may then fail.`,
      outcome: "limited",
      severity: "backup",
    },
  ];
}

function defineEquipmentCoolingEffects(section: Section): EffectDefinition[] {
  const { id, equipmentCooling, primaryFan, backupFan, overrideValve } =
    section;
  return [
    {
      trigger: { all: [equipmentCooling] },
      text: `Neither a fan nor the override valve moves air through the ${id} racks, so their electronics may overheat and fail.`,
      outcome: "lost",
    },
    ...defineOverrideEffects(id, {
      operatingIds: [overrideValve],
      notOperatingIds: [getOppositeSection(section).overrideValve],
    }),
    {
      trigger: { operatingIds: [backupFan] },
      text: `The ${id} backup fan has started by itself and cools the ${id} racks.`,
      outcome: "kept",
      severity: "backup",
    },
    {
      trigger: { all: [backupFan], operatingIds: [primaryFan] },
      text: `The ${id} primary fan still cools the racks, but no second fan would start if it stopped.`,
      outcome: "limited",
    },
    {
      trigger: {
        all: [overrideValve],
        ...matchAnyOperating(primaryFan, backupFan),
      },
      text: `The ${id} override valve cannot open. Losing both fans, or arming the ${id} cargo fire switch, would leave those racks uncooled.`,
      outcome: "limited",
    },
  ];
}

export const loopLossEffects: EffectDefinition[] = [
  {
    trigger: BOTH_LOOPS_LOST,
    text: "Neither loop cools the large motor controllers. That may cost both packs, both center fuel pumps and all four electric hydraulic pumps, and so the center system.",
    outcome: "lost",
    relatedCardIds: LOOP_CARD_IDS,
  },
  ...SIDES.map(defineLoopLossEffect),
];

export const coolingEffects: EffectDefinition[] = [
  ...defineOverrideEffects("forward and aft", {
    operatingIds: OVERRIDE_VALVE_IDS,
  }),
  ...SECTIONS.flatMap(defineEquipmentCoolingEffects),
  ...SIDES.map(defineReverserEffect),
  ...SIDES.flatMap(defineCoolantPumpEffects),
];
