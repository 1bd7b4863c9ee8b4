import { STABILIZER } from "@/systems/flight-controls/ids";
import { STEERING } from "@/systems/landing-gear/ids";
import { CCR_IDS, IRU_IDS } from "@/systems/navigation/ids";
import { ENGINE_IDS } from "@/systems/shared/conditions";
import {
  matchAnyLost,
  matchAnyOperating,
} from "@/systems/shared/groupConditions";
import type { Condition } from "@/types/condition";
import {
  AUTOLAND,
  AUTOPILOT,
  BACKDRIVE_AXES,
  FLIGHT_DIRECTOR_IDS,
  getBackdriveId,
  SERVO_IDS,
} from "./ids";

export const ANY_DIRECTOR_OPERATING = matchAnyOperating(...FLIGHT_DIRECTOR_IDS);

/** The roll and pitch modes drive the autopilot or a flight director. */
export const GUIDANCE_IN_USE = matchAnyOperating(
  AUTOPILOT,
  ...FLIGHT_DIRECTOR_IDS
);

/** Equipment is lost whose effect on the autoland status is not modeled. */
export const AUTOLAND_STATUS_UNCERTAIN: Condition = {
  operatingIds: [AUTOLAND],
  anyOf: [
    { all: IRU_IDS },
    matchAnyLost(
      ...ENGINE_IDS,
      ...SERVO_IDS,
      ...CCR_IDS,
      ...BACKDRIVE_AXES.map(getBackdriveId),
      STEERING,
      STABILIZER
    ),
  ],
};
