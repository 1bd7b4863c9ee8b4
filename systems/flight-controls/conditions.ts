import { CENTER_FLIGHT_CONTROLS } from "@/systems/hydraulics/ids";
import { HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import type { ComponentId, Condition } from "@/types/condition";
import { PRIMARY_SURFACE_IDS, SPOILER_IDS } from "./allocation";
import {
  ELEVATOR_IDS,
  LEFT_AILERON,
  LEFT_FLAPERON,
  RIGHT_AILERON,
  RIGHT_FLAPERON,
  STABILIZER,
} from "./ids";

/** Of `groupIds`, those in `lostIds` are lost and the others operate. */
export function matchOnlyLost(
  groupIds: readonly ComponentId[],
  ...lostIds: ComponentId[]
): Condition {
  return {
    all: lostIds,
    operatingIds: groupIds.filter((id) => !lostIds.includes(id)),
  };
}

/** Of `groupIds`, those in `operatingIds` operate and the others are lost. */
export function matchOnlyOperating(
  groupIds: readonly ComponentId[],
  ...operatingIds: ComponentId[]
): Condition {
  return {
    operatingIds,
    all: groupIds.filter((id) => !operatingIds.includes(id)),
  };
}

export const PITCH_CONTROL_LOST: Condition = {
  all: [...ELEVATOR_IDS, STABILIZER],
};

export const ROLL_CONTROL_LOST: Condition = {
  all: [
    LEFT_AILERON,
    RIGHT_AILERON,
    LEFT_FLAPERON,
    RIGHT_FLAPERON,
    ...SPOILER_IDS,
  ],
};

export const PRIMARY_SURFACES_LOST: Condition = { all: PRIMARY_SURFACE_IDS };

export const ALL_SURFACES_LOST: Condition = {
  all: [...PRIMARY_SURFACE_IDS, ...SPOILER_IDS, STABILIZER],
};

export const RAT_PRESSURE_ONLY: Condition = {
  all: HYDRAULIC_SYSTEM_IDS,
  operatingIds: [CENTER_FLIGHT_CONTROLS],
};

export function matchExactlyOneLost(
  groupIds: readonly ComponentId[]
): Condition {
  return { anyOf: groupIds.map((id) => matchOnlyLost(groupIds, id)) };
}

/** At least one of `groupIds` is lost, but not all of them. */
export function matchPartialLoss(groupIds: readonly ComponentId[]): Condition {
  return {
    atLeast: { minimumCount: 1, ids: groupIds },
    not: { all: groupIds },
  };
}
