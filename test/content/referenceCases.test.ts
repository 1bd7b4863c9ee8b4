import { readdirSync, readFileSync } from "node:fs";
import { aircraft } from "@/data/aircraft";
import { getFlightControlMode } from "@/data/flightControlMode";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { listAlertTexts, listOperatingIds } from "@/test/support/stateQueries";

const CASE_DIRECTORY = "test/cases";
const referenceCases = readdirSync(CASE_DIRECTORY).flatMap((fileName) =>
  JSON.parse(readFileSync(`${CASE_DIRECTORY}/${fileName}`, "utf8"))
);

describe.each(referenceCases)("reference case $id", ({
  failedIds,
  expectedAlerts = [],
  forbiddenAlerts = [],
  expectedOperating = [],
  expectedNotOperating = [],
}) => {
  const state = evaluateAircraft(aircraft, failedIds);
  const listedIds = [...expectedOperating, ...expectedNotOperating];

  if (listedIds.length > 0) {
    it("leaves exactly the expected parts operating", () => {
      expect(listOperatingIds(state, listedIds)).toEqual(expectedOperating);
    });
  }

  if (expectedAlerts.length > 0) {
    it("shows the expected lines at their levels", () => {
      const shownAlerts = state.alerts.map(({ text, level }) => ({
        text,
        level,
      }));
      expect(shownAlerts).toEqual(expect.arrayContaining(expectedAlerts));
    });
  }

  if (forbiddenAlerts.length > 0) {
    it("shows no forbidden line", () => {
      expect(
        listAlertTexts(state).filter((text) => forbiddenAlerts.includes(text))
      ).toEqual([]);
    });
  }
});

it.each(
  referenceCases.filter(
    (referenceCase) => referenceCase.expectedFlightControlMode
  )
)("reference case $id gives $expectedFlightControlMode mode", ({
  failedIds,
  expectedFlightControlMode,
}) => {
  expect(getFlightControlMode(evaluateAircraft(aircraft, failedIds))).toBe(
    expectedFlightControlMode
  );
});
