import fc from "fast-check";
import { aircraft } from "@/data/aircraft";
import { getStatus } from "@/simulation/componentStates";
import { listPairs } from "@/simulation/listPairs";
import { listFailableIds } from "@/verification/failureSets";
import { mirrorInvariant } from "@/verification/mirrorInvariant";
import { mirrorId } from "@/verification/mirroring";
import {
  ALL_INVARIANTS,
  verifyFailureSets,
} from "@/verification/verifyFailureSets";

const failableIds = listFailableIds(aircraft);
const powerIds = failableIds.filter((id) =>
  /^(electrical|hydraulic|apu|engine\.(left|right|pma)|flight-control\.(ace|cabinet|pfc))/.test(
    id
  )
);

function listViolations(failureSets, invariants = ALL_INVARIANTS) {
  return verifyFailureSets(aircraft, failureSets, invariants).messages;
}

/** True for one of each set and its mirror. One comparison covers both. */
function isCanonical(failedIds) {
  return [...failedIds].sort().join() <= failedIds.map(mirrorId).sort().join();
}

it("gives each part the status of its mirror on the normal aircraft", () => {
  const { content, normalState } = aircraft;
  expect(
    content.components.filter(
      ({ id }) =>
        getStatus(normalState, id) !== getStatus(normalState, mirrorId(id))
    )
  ).toEqual([]);
});

it("holds every invariant with no failure and with each single failure", () => {
  expect(listViolations([[], ...failableIds.map((id) => [id])])).toEqual([]);
});

it("holds every invariant with each double failure", () => {
  const pairs = listPairs(failableIds);
  expect([
    ...listViolations(pairs.filter(isCanonical)),
    ...listViolations(
      pairs.filter((pair) => !isCanonical(pair)),
      ALL_INVARIANTS.filter((invariant) => invariant !== mirrorInvariant)
    ),
  ]).toEqual([]);
});

it.each([
  ["any parts", failableIds, 50],
  ["power and control parts", powerIds, 15],
])("holds every invariant on seeded larger sets of %s", (_title, ids, maxLength) => {
  const failureSets = fc.sample(
    fc.shuffledSubarray(ids, { minLength: 3, maxLength }),
    { seed: 787, numRuns: 500, unbiased: true }
  );
  expect(listViolations(failureSets)).toEqual([]);
});
