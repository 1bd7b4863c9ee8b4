import { matchAnyFailed } from "@/systems/shared/sources";
import type { ComponentId, Condition } from "@/types/condition";
import { ALTERNATE_PUMP, ALTERNATE_SWITCH, LEVER_DOWN } from "./ids";

export const DOWN_SELECTED = matchAnyFailed(LEVER_DOWN, ALTERNATE_SWITCH);

/** Either common computing resource can run normal extension and the autobrake. */
export const BOTH_CCRS_LOST: Condition = {
  all: ["navigation.ccr.left", "navigation.ccr.right"],
};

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
