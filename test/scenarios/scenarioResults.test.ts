import { aircraft } from "@/data/aircraft";
import { guidedScenarios } from "@/data/scenarios/guidedScenarios";
import { scenarios } from "@/data/scenarios/scenarios";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { listOperatingIds } from "@/test/support/stateQueries";
import { avionicsExpectations } from "./expectations/avionics";
import { environmentalExpectations } from "./expectations/environmental";
import { flightControlExpectations } from "./expectations/flightControl";
import { fuelAndFireExpectations } from "./expectations/fuelAndFire";
import { stepExpectationsByScenarioId } from "./expectations/guidedSteps";
import { hydraulicExpectations } from "./expectations/hydraulic";
import { powerExpectations } from "./expectations/power";

const expectationByScenarioId = {
  ...powerExpectations,
  ...hydraulicExpectations,
  ...flightControlExpectations,
  ...avionicsExpectations,
  ...environmentalExpectations,
  ...fuelAndFireExpectations,
};

const scenarioCases = scenarios
  .filter(({ steps }) => !steps)
  .map(({ id, failedIds }) => ({
    name: id,
    failedIds,
    ...expectationByScenarioId[id],
  }));

const stepCases = guidedScenarios.flatMap(({ id, steps }) =>
  steps.map(({ failedIds }, stepIndex) => ({
    name: `${id}, step ${stepIndex + 1}`,
    failedIds,
    ...stepExpectationsByScenarioId[id][stepIndex],
  }))
);

it("has an expectation for every scenario without steps", () => {
  expect(Object.keys(expectationByScenarioId).sort()).toEqual(
    scenarioCases.map(({ name }) => name).sort()
  );
});

it.each(guidedScenarios)("has an expectation for every step of $id", ({
  id,
  steps,
}) => {
  expect(stepExpectationsByScenarioId[id]).toHaveLength(steps.length);
});

describe.each([...scenarioCases, ...stepCases])("$name", ({
  failedIds,
  expectedOperating,
  expectedNotOperating,
  expectedAlerts,
  expectedSummary,
}) => {
  const state = evaluateAircraft(aircraft, failedIds);

  it("leaves exactly the expected parts operating", () => {
    expect(
      listOperatingIds(state, [...expectedOperating, ...expectedNotOperating])
    ).toEqual(expectedOperating);
  });

  it("shows exactly the expected EICAS lines at their levels", () => {
    const expectedLines = Object.keys(expectedAlerts).flatMap((level) =>
      expectedAlerts[level].map((text) => `${level}: ${text}`)
    );
    const shownLines = state.alerts.map(
      ({ level, text }) => `${level}: ${text}`
    );
    expect(shownLines.sort()).toEqual(expectedLines.sort());
  });

  it("states the key facts in its summary", () => {
    expect(state.summary).toMatch(expectedSummary);
  });
});
