import { matchEngineSecured } from "@/systems/shared/conditions";
import type { Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import { getSideIds } from "./ids";

/** The engine is below idle and the crew has not shut it down. */
export function matchEngineFailure(side: Side): Condition {
  return { all: [getSideIds(side).engine], not: matchEngineSecured(side) };
}
