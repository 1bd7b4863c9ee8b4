import { aircraft } from "@/data/aircraft";
import { findScenario, scenarios } from "@/data/scenarios/scenarios";
import { differsFromNormal } from "@/simulation/componentStates";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { findUnmetPrecondition } from "@/simulation/failureSet";
import { getComponent } from "@/simulation/lookup";

const { cards } = aircraft.content;
const quizzableScenarios = scenarios.filter(({ quizzable }) => quizzable);

function countFailures({ failedIds }) {
  return failedIds.filter((id) => getComponent(aircraft, id).role !== "action")
    .length;
}

it("has at least 40 quizzable scenarios", () => {
  expect(quizzableScenarios.length).toBeGreaterThanOrEqual(40);
});

it.each(cards)("has at least two quizzable scenarios that open on $id", ({
  id,
}) => {
  const cardScenarios = quizzableScenarios.filter(
    ({ primaryCardId }) => primaryCardId === id
  );
  expect(cardScenarios.length).toBeGreaterThanOrEqual(2);
});

it("has multiple failures, crew actions excluded, in at least half of the quizzable scenarios", () => {
  const multipleFailureScenarios = quizzableScenarios.filter(
    (scenario) => countFailures(scenario) > 1
  );
  expect(multipleFailureScenarios.length).toBeGreaterThanOrEqual(
    quizzableScenarios.length / 2
  );
});

it.each([
  ["dual-engine-failure", 3],
  ["triple-hydraulic-loss", 3],
  ["engine-fire-second-bottle", 4],
])("gives %s the failure set of its step %i", (scenarioId, stepNumber) => {
  const { failedIds, steps } = findScenario(scenarioId);
  expect(failedIds).toEqual(steps[stepNumber - 1].failedIds);
});

describe.each(scenarios)("$id", (scenario) => {
  it("meets every precondition when its failures are set in order", () => {
    const blockedIds = (scenario.steps ?? [scenario]).flatMap(({ failedIds }) =>
      failedIds.filter((id, index) =>
        findUnmetPrecondition(
          aircraft,
          evaluateAircraft(aircraft, failedIds.slice(0, index)),
          id
        )
      )
    );
    expect(blockedIds).toEqual([]);
  });

  it("is tagged only with cards on which a part changes", () => {
    const state = evaluateAircraft(aircraft, scenario.failedIds);
    const changedCardIds = cards
      .filter(({ componentIds }) =>
        componentIds.some((id) => differsFromNormal(aircraft, state, id))
      )
      .map(({ id }) => id);
    expect(changedCardIds).toEqual(
      expect.arrayContaining([...scenario.cardIds])
    );
  });
});
