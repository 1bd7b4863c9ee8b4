import type { ComponentId, Condition } from "@/types/condition";
import { MAIN_AC, PITOT_HEAT_IDS, WING_CONTROLLER, WING_MAT_IDS } from "./ids";

/** Of the three pitot heaters, exactly `lostIds` are lost. */
export function matchOnlyPitotHeatLost(...lostIds: ComponentId[]): Condition {
  return {
    all: lostIds,
    operatingIds: PITOT_HEAT_IDS.filter((id) => !lostIds.includes(id)),
  };
}

export function matchLastPitotHeat(operatingId: ComponentId): Condition {
  return matchOnlyPitotHeatLost(
    ...PITOT_HEAT_IDS.filter((id) => id !== operatingId)
  );
}

/** Wing anti-ice is intact, but bus L2 or R2 is dead and the APU does not replace it. */
export const WING_HEAT_UNPOWERED: Condition = {
  all: [WING_CONTROLLER],
  notFailedIds: [WING_CONTROLLER, ...WING_MAT_IDS],
  operatingIds: [MAIN_AC],
};
