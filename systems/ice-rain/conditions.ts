import { MAIN_AC } from "@/systems/electrical/ids";
import type { Condition } from "@/types/condition";
import { WING_CONTROLLER, WING_MAT_IDS } from "./ids";

/** Wing anti-ice is intact, but bus L2 or R2 is dead and the APU does not replace it. */
export const WING_HEAT_UNPOWERED: Condition = {
  all: [WING_CONTROLLER],
  notFailedIds: [WING_CONTROLLER, ...WING_MAT_IDS],
  operatingIds: [MAIN_AC],
};
