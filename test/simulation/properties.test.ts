import fc from "fast-check";
import { aircraft } from "@/data/aircraft";
import { compileAircraft } from "@/simulation/compileAircraft";
import { getStatus } from "@/simulation/componentStates";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { removeFailures, toggleFailure } from "@/simulation/failureSet";
import { listFailableIds } from "@/verification/failureSets";

const PARAMETERS = { seed: 787, numRuns: 100 };
const failureSet = fc.shuffledSubarray(listFailableIds(aircraft), {
  minLength: 1,
  maxLength: 40,
});
const twoTapOrders = failureSet.chain((ids) =>
  fc.tuple(
    fc.constant(ids),
    fc.shuffledSubarray(ids, { minLength: ids.length })
  )
);

function applyTaps(ids) {
  return ids.reduce(
    (failedIds, id) => toggleFailure(aircraft, failedIds, id),
    []
  );
}

it("gives the same state for any tap order", () => {
  fc.assert(
    fc.property(twoTapOrders, ([firstOrder, secondOrder]) => {
      expect(evaluateAircraft(aircraft, applyTaps(secondOrder))).toEqual(
        evaluateAircraft(aircraft, applyTaps(firstOrder))
      );
    }),
    PARAMETERS
  );
});

it("gives the normal aircraft after every part is restored, in any order", () => {
  const { componentStates, alerts } = compileAircraft(
    aircraft.content
  ).normalState;
  fc.assert(
    fc.property(twoTapOrders, ([failureOrder, restoreOrder]) => {
      let state = evaluateAircraft(aircraft, applyTaps(failureOrder));
      for (const id of restoreOrder) {
        state = evaluateAircraft(
          aircraft,
          removeFailures(aircraft, state.failedIds, [id])
        );
      }
      expect(state).toMatchObject({
        componentStates,
        alerts,
        failedIds: [],
        summary: null,
      });
    }),
    PARAMETERS
  );
});

it("gives the same statuses when the components are declared in reverse order", () => {
  const { components } = aircraft.content;
  const reversedAircraft = compileAircraft({
    ...aircraft.content,
    components: [...components].reverse(),
  });
  fc.assert(
    fc.property(failureSet, (failedIds) => {
      const state = evaluateAircraft(aircraft, failedIds);
      const reversedState = evaluateAircraft(reversedAircraft, failedIds);
      expect(
        components.filter(
          ({ id }) => getStatus(state, id) !== getStatus(reversedState, id)
        )
      ).toEqual([]);
    }),
    PARAMETERS
  );
});
