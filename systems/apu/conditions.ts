import { APU_RUN_DEMAND } from "@/systems/shared/conditions";
import type { Condition } from "@/types/condition";
import { APU } from "./ids";

export const APU_RUNNING: Condition = { operatingIds: [APU] };

/** The APU is off and could be started. */
export const APU_ON_STANDBY: Condition = { none: [APU], not: APU_RUN_DEMAND };
