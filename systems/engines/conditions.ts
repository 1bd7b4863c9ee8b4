import { getSideIds as getElectricalIds } from "@/systems/electrical/ids";
import { ENGINE_IDS, matchEngineSecured } from "@/systems/shared/conditions";
import { matchOnlyLost } from "@/systems/shared/groupConditions";
import type { Side } from "@/systems/shared/sides";
import type { Condition } from "@/types/condition";
import { getSideIds } from "./ids";

/** The engine is below idle and the crew has not shut it down. */
export function matchEngineFailure(side: Side): Condition {
  return { all: [getSideIds(side).engine], not: matchEngineSecured(side) };
}

/** The EEC has an intact channel but neither of its power sources. */
export function matchEecUnpowered(side: Side): Condition {
  const { eec, eecChannelA, eecChannelB } = getSideIds(side);
  return { all: [eec], not: { all: [eecChannelA, eecChannelB] } };
}

/** The engine has flamed out, and its fuel path, its EEC and an igniter are intact. */
export function matchRelightPossible(side: Side): Condition {
  const ids = getSideIds(side);
  return {
    all: [ids.engine],
    none: [ids.eec, ids.sparValve, ids.fuelMeteringUnit, ids.fuelValve],
    notFailedIds: [ids.fuelPump],
    // The generators of a stopped engine cannot back up its EEC.
    anyOf: [
      { notFailedIds: [ids.pma] },
      { operatingIds: [getElectricalIds(side).ac115Bus] },
    ],
    not: { all: [ids.igniter1, ids.igniter2] },
  };
}

export function matchOnlyEngineLost(side: Side): Condition {
  return matchOnlyLost(ENGINE_IDS, getSideIds(side).engine);
}
