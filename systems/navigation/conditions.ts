import { matchAnyOperating } from "@/systems/shared/groupConditions";
import type { Condition } from "@/types/condition";
import {
  BACKUP_AIRSPEED,
  BACKUP_ALTITUDE,
  CCR_IDS,
  DISPLAY_IDS,
  GPS_IDS,
  IRU_IDS,
  ISFD,
  VOTED_AIRSPEED,
  VOTED_ALTITUDE,
} from "./ids";

export const BOTH_CCRS_LOST: Condition = { all: CCR_IDS };

export const ANY_DISPLAY_OPERATING = matchAnyOperating(...DISPLAY_IDS);

/** An AHRU gives a position only with GPS, so it is not a source of its own. */
export const POSITION_AVAILABLE = matchAnyOperating(...IRU_IDS, ...GPS_IDS);

export const ISFD_AIRSPEED_IN_USE: Condition = {
  all: [VOTED_AIRSPEED, BACKUP_AIRSPEED],
  operatingIds: [ISFD],
};

export const ISFD_ALTITUDE_IN_USE: Condition = {
  all: [VOTED_ALTITUDE, BACKUP_ALTITUDE],
  operatingIds: [ISFD],
};
