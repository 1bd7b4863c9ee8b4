import { MAIN_AC } from "@/systems/electrical/ids";
import { FMC_IDS } from "@/systems/navigation/ids";
import {
  BOTH_ENGINES_LOST,
  ENGINE_IDS,
  HYDRAULIC_SYSTEM_IDS,
} from "@/systems/shared/conditions";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyLost,
  matchAnyOperating,
} from "@/systems/shared/groupConditions";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import {
  ANY_HOLD_ARMED,
  listCompressorIds,
  matchStandbyCooling,
  PACK_ALTITUDE_LIMITED,
  THREE_COMPRESSORS_LOST,
} from "./conditions";
import { coolingEffects, loopLossEffects } from "./coolingEffects";
import {
  ALTERNATE_VENTILATION,
  BULK_CARGO_HEAT,
  CABIN_LEAK,
  FORWARD_CARGO_HEAT,
  getOppositeSection,
  getSideIds,
  MANUAL_PRESSURE_CONTROL,
  OUTFLOW_VALVE_IDS,
  PACK_IDS,
  PASSENGER_OXYGEN,
  PRESSURIZATION,
  SECTIONS,
  type Section,
  TRIM_ZONE_NAMES,
  UPPER_RECIRCULATION_FAN,
} from "./ids";

const pressureLossEffects: EffectDefinition[] = [
  {
    trigger: { failedIds: [CABIN_LEAK] },
    text: "Air escapes faster than the packs could replace it. The crew needs oxygen and a descent to 10,000 ft or the lowest safe altitude.",
    outcome: "lost",
  },
  {
    trigger: { all: PACK_IDS, notFailedIds: [CABIN_LEAK] },
    text: "With no pack, cabin pressure leaks away and CABIN ALTITUDE follows in time. That means oxygen, a descent to 10,000 ft or the lowest safe altitude, and the nearest suitable airport.",
    outcome: "lost",
  },
  {
    trigger: { operatingIds: [PASSENGER_OXYGEN] },
    text: "The passenger masks drop automatically by the time the cabin reaches 14,500 ft, or higher for a high airport.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: { ...BOTH_ENGINES_LOST, operatingIds: [MAIN_AC] },
    text: "With both engines out, all four cabin air compressors are shed, even on APU power. Their motor controllers also start the engines.",
    outcome: "lost",
  },
  {
    trigger: { all: [MAIN_AC] },
    text: "Without the main buses, no compressor, fan, coolant pump or cargo heater runs.",
    outcome: "lost",
  },
];

const pressureControlEffects: EffectDefinition[] = [
  {
    trigger: { all: [...OUTFLOW_VALVE_IDS, MANUAL_PRESSURE_CONTROL] },
    text: "The outflow valves have no power, even for manual control. Only the mechanical relief valves limit the pressure on the fuselage.",
    outcome: "lost",
  },
  {
    trigger: { operatingIds: [MANUAL_PRESSURE_CONTROL] },
    text: "The crew moves the outflow valves by switch, and full travel takes about 30 seconds. The relief valves still protect the fuselage.",
    outcome: "limited",
    severity: "mode",
  },
  {
    trigger: {
      operatingIds: [PRESSURIZATION],
      allOf: [THREE_COMPRESSORS_LOST],
    },
    text: "All fresh air comes from one pack on one compressor, which cannot hold cabin pressure at high altitude.",
    outcome: "limited",
  },
  {
    trigger: {
      operatingIds: [PRESSURIZATION],
      allOf: [PACK_ALTITUDE_LIMITED],
      not: THREE_COMPRESSORS_LOST,
    },
    text: "Override cooling lets cabin air overboard, and two compressors cannot make up for it at high altitude.",
    outcome: "limited",
  },
  {
    trigger: { all: [MAIN_AC], ...matchAnyOperating(...OUTFLOW_VALVE_IDS) },
    text: "The outflow valves keep instrument bus power, so the crew can still move them by switch.",
    outcome: "kept",
  },
  {
    trigger: { all: PACK_IDS, operatingIds: [ALTERNATE_VENTILATION] },
    text: "At low altitude, alternate ventilation lets outside air through the airplane. It gives no pressure.",
    outcome: "kept",
    severity: "backup",
  },
  {
    trigger: {
      operatingIds: [ALTERNATE_VENTILATION],
      ...matchAnyOperating(...PACK_IDS),
    },
    text: "Alternate ventilation is selected with pack air still flowing. It gives fresh air only in unpressurized flight, and it turns off bulk cargo heat.",
    outcome: "limited",
    severity: "mode",
  },
  {
    trigger: {
      all: FMC_IDS,
      operatingIds: [PRESSURIZATION],
      ...matchAnyOperating(...OUTFLOW_VALVE_IDS),
    },
    text: "Without FMC data, pressurization assumes a cruise at 43,000 ft and a landing at 2,000 ft. The crew can set the landing altitude by hand.",
    outcome: "limited",
  },
];

function definePackEffects(side: Side): EffectDefinition[] {
  const { pack, trimAir } = getSideIds(side);
  const oppositeSide = getOppositeSide(side);
  return [
    {
      trigger: {
        all: [pack],
        operatingIds: [getSideIds(oppositeSide).pack, PRESSURIZATION],
        not: PACK_ALTITUDE_LIMITED,
      },
      text: `The ${oppositeSide.id} pack supplies the flight deck and cabin alone. Near the airplane’s ceiling the cabin may reach 8,000 ft instead of 6,000 ft.`,
      outcome: "limited",
    },
    {
      trigger: {
        operatingIds: [pack],
        ...matchAnyLost(...listCompressorIds(side)),
        not: PACK_ALTITUDE_LIMITED,
      },
      text: `One compressor runs the ${side.id} pack in every mode. It has no spare, since the ${oppositeSide.id} compressors cannot feed it.`,
      outcome: "kept",
    },
    {
      trigger: {
        failedIds: [pack],
        ...matchAnyOperating(...listCompressorIds(side)),
      },
      text: `An overheat, a surge or a serious fault has shut the ${side.id} pack down. One reset is possible, but not above 34,000 ft.`,
      outcome: "lost",
    },
    {
      trigger: matchStandbyCooling(side),
      text: `Without its air cycle machine the ${side.id} pack is in standby cooling. It may stop at low altitude on a warm day, and restarts by itself.`,
      outcome: "limited",
      severity: "mode",
    },
    {
      trigger: { all: [trimAir], ...matchAnyOperating(...PACK_IDS) },
      text: `Cabin zones ${TRIM_ZONE_NAMES[side.id]} get no hot trim air. Pack air still holds an average cabin temperature.`,
      outcome: "limited",
    },
  ];
}

function defineOutflowValveEffect(section: Section): EffectDefinition {
  const oppositeSection = getOppositeSection(section);
  return {
    trigger: {
      all: [section.outflowValve],
      operatingIds: [oppositeSection.outflowValve, PRESSURIZATION],
    },
    text: `The ${oppositeSection.id} outflow valve is still automatic. One valve is enough for cabin altitude and full ventilation.`,
    outcome: "kept",
    severity: "backup",
  };
}

function defineLowerFanEffect(side: Side): EffectDefinition {
  return {
    trigger: {
      all: [getSideIds(side).lowerRecirculationFan],
      operatingIds: [MAIN_AC],
      not: ANY_HOLD_ARMED,
    },
    text: `The lower ${side.id} recirculation fan is off, so less filtered air joins the cabin supply.`,
    outcome: "limited",
  };
}

const fanAndHeaterEffects: EffectDefinition[] = [
  {
    trigger: { operatingIds: [PRESSURIZATION], allOf: [ANY_HOLD_ARMED] },
    text: "With a cargo fire switch armed, the lower recirculation fans stop and pack flow drops to the least that holds cabin pressure.",
    outcome: "limited",
    severity: "mode",
  },
  {
    trigger: { all: [FORWARD_CARGO_HEAT], operatingIds: [MAIN_AC] },
    text: "The forward hold cools down. Its heat needs both the electric heater and warm air from a forward equipment cooling fan.",
    outcome: "lost",
  },
  {
    trigger: { all: [BULK_CARGO_HEAT], operatingIds: [MAIN_AC] },
    text: "The bulk hold’s heat is off, so it is no longer kept at 21 °C.",
    outcome: "lost",
  },
  {
    trigger: { all: [UPPER_RECIRCULATION_FAN], operatingIds: [MAIN_AC] },
    text: "The upper recirculation fan is off, so less air moves through the cabin.",
    outcome: "limited",
  },
  ...SIDES.map(defineLowerFanEffect),
];

const unaffectedPackEffects: EffectDefinition[] = [
  {
    trigger: { operatingIds: PACK_IDS, ...matchAnyLost(...ENGINE_IDS) },
    text: "Both packs keep running on one engine: they use no bleed air, and the bus ties power their compressors. They may drop out briefly in a go-around if slat autogap is needed.",
    outcome: "kept",
  },
  {
    trigger: {
      atLeast: { minimumCount: 2, ids: HYDRAULIC_SYSTEM_IDS },
      operatingIds: [PRESSURIZATION],
    },
    text: "The cabin stays pressurized: the packs and outflow valves need no hydraulics.",
    outcome: "kept",
  },
];

export const effects: EffectDefinition[] = [
  ...loopLossEffects,
  ...pressureLossEffects,
  ...pressureControlEffects,
  ...SIDES.flatMap(definePackEffects),
  ...SECTIONS.map(defineOutflowValveEffect),
  ...coolingEffects,
  ...fanAndHeaterEffects,
  ...unaffectedPackEffects,
];
