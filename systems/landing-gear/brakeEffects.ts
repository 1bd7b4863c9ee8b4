import {
  HOT_BATTERY_BUS,
  MAIN_AC,
  MAIN_BATTERY,
} from "@/systems/electrical/ids";
import { CENTER_SYSTEM } from "@/systems/hydraulics/ids";
import { INERTIAL_DATA } from "@/systems/navigation/ids";
import type { EffectDefinition } from "@/systems/shared/defineSystem";
import {
  matchAnyOperating,
  matchLostCount,
} from "@/systems/shared/groupConditions";
import { getOppositeSide, SIDES, type Side } from "@/systems/shared/sides";
import { createPair } from "@/systems/shared/sources";
import { formatList } from "@/systems/shared/text";
import type { Condition } from "@/types/condition";
import { ANY_BRAKE_OPERATING, MAIN_LEGS_EXTENDABLE } from "./conditions";
import {
  ANTISKID,
  AUTOBRAKE,
  BRAKE_CHANNELS,
  BRAKE_IDS,
  BRAKE_OVERHEAT,
  type BrakeChannel,
  getBrakeId,
  listSideBrakeIds,
  TIRE_PRESSURE_LOSS,
} from "./ids";

const ALL_TRUS_LOST: Condition = { all: BRAKE_CHANNELS.map(({ tru }) => tru) };

function defineTruckEffect(side: Side): EffectDefinition {
  const oppositeSide = getOppositeSide(side);
  return {
    trigger: {
      all: listSideBrakeIds(side),
      allOf: [matchAnyOperating(...listSideBrakeIds(oppositeSide))],
    },
    text: `All four wheels of the ${side.id} main gear roll free. Any braking comes from the ${oppositeSide.id} side and pulls the airplane that way.`,
    outcome: "lost",
  };
}

function defineWheelPairEffect({
  side,
  position,
  controller,
  wheelNumbers,
}: BrakeChannel): EffectDefinition {
  return {
    trigger: {
      all: [controller],
      allOf: [matchAnyOperating(...listSideBrakeIds(side))],
    },
    text: `Wheels ${formatList(wheelNumbers)}, the ${side.id} ${position} pair, roll free. No other controller can work their brakes.`,
    outcome: "lost",
  };
}

function defineBatteryTakeoverEffect({
  powerSupply,
  wheelNumbers,
}: BrakeChannel): EffectDefinition {
  return {
    trigger: {
      supplyPairs: [createPair(HOT_BATTERY_BUS, powerSupply)],
      operatingIds: [MAIN_AC, ...wheelNumbers.map(getBrakeId)],
    },
    text: `Brakes ${formatList(wheelNumbers)} still work: their power supply has moved from its TRU to the hot battery bus.`,
    outcome: "kept",
    severity: "backup",
  };
}

const brakeLossEffects: EffectDefinition[] = [
  {
    trigger: { all: BRAKE_IDS },
    text: "No wheel can be braked, by pedal, autobrake or parking brake. The 787 has no hydraulic alternate brakes and no accumulator.",
    outcome: "lost",
  },
  ...SIDES.map(defineTruckEffect),
  ...BRAKE_CHANNELS.map(defineWheelPairEffect),
  {
    trigger: {
      atLeast: { minimumCount: 2, ids: BRAKE_IDS },
      allOf: [ANY_BRAKE_OPERATING],
    },
    text: "The landing roll is longer, and each brake that is left takes more of the heat.",
    outcome: "limited",
  },
  {
    trigger: matchLostCount(BRAKE_IDS, 1),
    text: "Seven brakes share the stop. The BRAKES message appears only when a second one is lost.",
    outcome: "limited",
  },
];

const automaticFunctionEffects: EffectDefinition[] = [
  {
    trigger: { all: [ANTISKID], allOf: [ANY_BRAKE_OPERATING] },
    text: "Nothing eases the brake on a skidding wheel, and the autobrake cannot work without antiskid. Pedal braking remains.",
    outcome: "lost",
  },
  {
    trigger: {
      all: [INERTIAL_DATA],
      operatingIds: [ANTISKID],
      allOf: [ANY_BRAKE_OPERATING],
    },
    text: "Without inertial data the autobrake disarms, and touchdown and hydroplane protection lose their groundspeed. Pedal braking remains.",
    outcome: "lost",
  },
  {
    trigger: {
      all: [AUTOBRAKE],
      operatingIds: [ANTISKID, INERTIAL_DATA],
      allOf: [ANY_BRAKE_OPERATING],
    },
    text: "The autobrake is lost, so nothing brakes after touchdown until a pilot presses the pedals.",
    outcome: "lost",
  },
];

// Without main AC power, antiskid and autobrake are unconfirmed, so these texts name pedal braking only.
const standbyPowerEffects: EffectDefinition[] = [
  {
    trigger: { all: [MAIN_AC, MAIN_BATTERY], allOf: [ANY_BRAKE_OPERATING] },
    text: "Braking is not assured. The RAT’s power fades as the airplane slows, and no main battery is left to take over.",
    outcome: "limited",
  },
  {
    trigger: {
      all: [MAIN_AC],
      operatingIds: [MAIN_BATTERY],
      allOf: [ANY_BRAKE_OPERATING, ALL_TRUS_LOST],
    },
    text: "Pedal braking rests on the main battery alone, and lasts only as long as its charge.",
    outcome: "limited",
    severity: "backup",
  },
  {
    trigger: {
      all: [MAIN_AC],
      operatingIds: [MAIN_BATTERY],
      allOf: [ANY_BRAKE_OPERATING],
      not: ALL_TRUS_LOST,
    },
    text: "Pedal braking remains. The brakes are electric, and the main battery backs them up.",
    outcome: "kept",
    severity: "backup",
  },
];

const BRAKES_INTACT_WITHOUT_CENTER_SYSTEM: Condition = {
  all: [CENTER_SYSTEM],
  operatingIds: [MAIN_AC, ...BRAKE_IDS],
  allOf: [MAIN_LEGS_EXTENDABLE],
};

export const brakeEffects: EffectDefinition[] = [
  ...brakeLossEffects,
  ...automaticFunctionEffects,
  ...standbyPowerEffects,
  {
    trigger: { failedIds: [BRAKE_OVERHEAT] },
    text: "A hot brake has less capacity left for the next stop. BRAKE TEMP clears only once every brake is below 3.0.",
    outcome: "limited",
  },
  {
    trigger: { failedIds: [TIRE_PRESSURE_LOSS] },
    text: "At least two tires are low for the landing. In flight, one low tire alone would not raise TIRE PRESS.",
    outcome: "limited",
  },
  ...BRAKE_CHANNELS.map(defineBatteryTakeoverEffect),
  {
    trigger: {
      operatingIds: [AUTOBRAKE],
      allOf: [BRAKES_INTACT_WITHOUT_CENTER_SYSTEM],
    },
    text: "All eight brakes still work, with antiskid and autobrake. They are electric and need no hydraulic pressure.",
    outcome: "kept",
  },
  {
    trigger: { all: [AUTOBRAKE], allOf: [BRAKES_INTACT_WITHOUT_CENTER_SYSTEM] },
    text: "All eight brakes still answer the pedals. They are electric and need no hydraulic pressure.",
    outcome: "kept",
  },
];
