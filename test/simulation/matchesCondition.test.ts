import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { matchesCondition } from "@/simulation/matchesCondition";
import { createPair, NEVER } from "@/systems/shared/sources";
import { createAircraft } from "@/test/support/syntheticAircraft";

/** Each id is the status that the component has in `state`. */
const COMPONENTS = {
  normal: {},
  degraded: {
    sources: ["failed", "backup", "normal"],
    sourceLogic: "priority",
  },
  backup: { activationCondition: { all: ["failed"] } },
  standby: { sources: ["normal"], activationCondition: NEVER },
  unavailable: { sources: ["failed"] },
  failed: {},
};
const aircraft = createAircraft(COMPONENTS);
const state = evaluateAircraft(aircraft, ["failed"]);
const TRUE_CONDITION = { all: ["failed"] };
const FALSE_CONDITION = { all: ["normal"] };

it.each([
  ["all", ["unavailable", "failed"]],
  ["none", ["normal", "degraded", "backup", "standby"]],
  ["operatingIds", ["normal", "degraded", "backup"]],
  ["notOperatingIds", ["standby", "unavailable", "failed"]],
  ["failedIds", ["failed"]],
  ["notFailedIds", ["normal", "degraded", "backup", "standby", "unavailable"]],
])("matches %s for exactly the statuses %j", (field, expected) => {
  expect(
    Object.keys(COMPONENTS).filter((id) =>
      matchesCondition(aircraft, state, { [field]: [id] })
    )
  ).toEqual(expected);
});

it.each([
  [{}, true],
  [{ all: ["failed", "unavailable"] }, true],
  [{ all: ["failed", "normal"] }, false],
  [{ none: ["normal", "failed"] }, false],
  [{ all: ["failed"], none: ["normal"] }, true],
  [{ all: ["failed"], none: ["unavailable"] }, false],
  [
    { atLeast: { minimumCount: 2, ids: ["failed", "unavailable", "normal"] } },
    true,
  ],
  [
    { atLeast: { minimumCount: 2, ids: ["failed", "standby", "normal"] } },
    false,
  ],
  [{ anyOf: [FALSE_CONDITION, TRUE_CONDITION] }, true],
  [{ anyOf: [FALSE_CONDITION] }, false],
  [{ anyOf: [] }, false],
  [{ allOf: [TRUE_CONDITION, TRUE_CONDITION] }, true],
  [{ allOf: [TRUE_CONDITION, FALSE_CONDITION] }, false],
  [{ not: FALSE_CONDITION }, true],
  [{ not: TRUE_CONDITION }, false],
  [{ supplyPairs: [createPair("backup", "degraded")] }, true],
  [{ supplyPairs: [createPair("normal", "degraded")] }, false],
  [{ supplyPairs: [createPair("normal", "standby")] }, false],
])("evaluates %j to %s", (condition, expected) => {
  expect(matchesCondition(aircraft, state, condition)).toBe(expected);
});
