import { L1 } from "@/systems/electrical/channels";
import {
  C1_PUMP,
  CENTER_RESERVOIR,
  NOSE_GEAR_VALVE,
} from "@/systems/hydraulics/ids";
import {
  matchAnyFailed,
  matchAnyOperating,
} from "@/systems/shared/groupConditions";
import { SIDES } from "@/systems/shared/sides";
import type { ComponentId, Condition } from "@/types/condition";
import {
  ALTERNATE_PUMP,
  ALTERNATE_SWITCH,
  BRACES,
  BRAKE_IDS,
  DOORS,
  LEG_IDS,
  LEVER_DOWN,
  listSideBrakeIds,
  MAIN_LEG_IDS,
  STEERING,
} from "./ids";

export const DOWN_SELECTED = matchAnyFailed(LEVER_DOWN, ALTERNATE_SWITCH);

/** An operating leg can be lowered. It is down once the lever or the alternate pump releases it. */
export function matchLegDown(legId: ComponentId): Condition {
  return {
    operatingIds: [legId],
    anyOf: [{ failedIds: [LEVER_DOWN] }, { operatingIds: [ALTERNATE_PUMP] }],
  };
}

/** The leg is unavailable while the alternate pump is on standby. */
export function matchAlternateExtensionNeeded(legId: ComponentId): Condition {
  return {
    all: [legId],
    notFailedIds: [legId],
    none: [ALTERNATE_PUMP],
    notOperatingIds: [ALTERNATE_PUMP],
  };
}

/** Normal or alternate extension can lower the leg, or has lowered it. */
export function matchLegExtendable(legId: ComponentId): Condition {
  return {
    anyOf: [{ operatingIds: [legId] }, matchAlternateExtensionNeeded(legId)],
  };
}

/** No system can lower `legIds`, and every other leg is extendable. */
export function matchOnlyLegsBlocked(...legIds: ComponentId[]): Condition {
  return {
    allOf: LEG_IDS.map((id) =>
      legIds.includes(id)
        ? { not: matchLegExtendable(id) }
        : matchLegExtendable(id)
    ),
  };
}

/** `legId` is the only leg that can be lowered. */
export function matchOnlyLegExtendable(legId: ComponentId): Condition {
  return matchOnlyLegsBlocked(...LEG_IDS.filter((id) => id !== legId));
}

export const ANY_LEG_EXTENDABLE: Condition = {
  anyOf: LEG_IDS.map(matchLegExtendable),
};

export const ALL_LEGS_EXTENDABLE: Condition = {
  allOf: LEG_IDS.map(matchLegExtendable),
};

export const MAIN_LEGS_EXTENDABLE: Condition = {
  allOf: MAIN_LEG_IDS.map(matchLegExtendable),
};

export const ALL_LEGS_LOCKED_DOWN: Condition = {
  allOf: LEG_IDS.map(matchLegDown),
  operatingIds: BRACES.map(({ id }) => id),
};

export const DOORS_OPEN: Condition = {
  anyOf: [{ failedIds: [DOORS] }, { operatingIds: [ALTERNATE_PUMP] }],
};

export const ANY_BRAKE_OPERATING = matchAnyOperating(...BRAKE_IDS);

export const DIFFERENTIAL_BRAKING_AVAILABLE: Condition = {
  allOf: [
    MAIN_LEGS_EXTENDABLE,
    ...SIDES.map((side) => matchAnyOperating(...listSideBrakeIds(side))),
  ],
};

/** The center system has lost its fluid, and pump C1 could supply the steering from the reserve. */
export const RESERVE_STEERING_POSSIBLE: Condition = {
  failedIds: [CENTER_RESERVOIR],
  notFailedIds: [STEERING, NOSE_GEAR_VALVE, C1_PUMP],
  operatingIds: [L1.atru],
};
