import {
  CENTER_FLIGHT_CONTROLS,
  CENTER_SYSTEM,
} from "@/systems/hydraulics/ids";
import { HYDRAULIC_SYSTEM_IDS } from "@/systems/shared/conditions";
import { matchAnyLost } from "@/systems/shared/groupConditions";
import type { Condition } from "@/types/condition";
import { PRIMARY_SURFACE_IDS, SPOILER_IDS } from "./allocation";
import {
  ELEVATOR_IDS,
  LEFT_AILERON,
  LEFT_FLAPERON,
  NORMAL_MODE,
  RIGHT_AILERON,
  RIGHT_FLAPERON,
  STABILIZER,
} from "./ids";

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

/** All three systems are lost, so only the RAT pump can be supplying the center flight controls. */
export const RAT_PRESSURE_ONLY: Condition = {
  all: HYDRAULIC_SYSTEM_IDS,
  operatingIds: [CENTER_FLIGHT_CONTROLS],
};

export const AUTO_SPEEDBRAKE_LOST = matchAnyLost(CENTER_SYSTEM, NORMAL_MODE);
