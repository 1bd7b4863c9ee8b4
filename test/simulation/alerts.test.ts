import { compileAircraft } from "@/simulation/compileAircraft";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { listAlertTexts } from "@/test/support/stateQueries";
import {
  createAircraft,
  createContent,
} from "@/test/support/syntheticAircraft";

const COMPONENTS = { bus: {}, pump: { sources: ["bus"] }, fan: {} };

function createAlert(text, lostIds, fields = {}) {
  return {
    text,
    level: "advisory",
    condition: { all: lostIds },
    meaning: text,
    ...fields,
  };
}

function evaluateAlerts(alerts, failedIds) {
  return listAlertTexts(
    evaluateAircraft(createAircraft(COMPONENTS, { alerts }), failedIds)
  );
}

it("shows only the lines whose condition holds", () => {
  expect(
    evaluateAlerts(
      [createAlert("PUMP", ["pump"]), createAlert("FAN", ["fan"])],
      ["bus"]
    )
  ).toEqual(["PUMP"]);
});

it("orders lines as warning, caution, advisory, memo", () => {
  const alerts = ["advisory", "memo", "warning", "caution"].map((level) =>
    createAlert(level, ["fan"], { level })
  );
  expect(evaluateAlerts(alerts, ["fan"])).toEqual([
    "warning",
    "caution",
    "advisory",
    "memo",
  ]);
});

it("puts root messages first within a level, in content order", () => {
  const alerts = [
    createAlert("PUMP", ["pump"]),
    createAlert("FAN", ["fan"]),
    createAlert("BUS", ["bus"]),
  ];
  expect(evaluateAlerts(alerts, ["bus", "fan"])).toEqual([
    "FAN",
    "BUS",
    "PUMP",
  ]);
});

it("keeps a consequential caution above a root advisory", () => {
  const alerts = [
    createAlert("BUS", ["bus"]),
    createAlert("PUMP", ["pump"], { level: "caution" }),
  ];
  expect(evaluateAlerts(alerts, ["bus"])).toEqual(["PUMP", "BUS"]);
});

describe("suppressedBy", () => {
  const alerts = [
    createAlert("BUS", ["bus"]),
    createAlert("PUMP", ["pump"], { suppressedBy: ["BUS"] }),
    createAlert("FAN", ["fan"], { suppressedBy: ["PUMP"] }),
  ];

  it("hides a line behind its suppressor", () => {
    expect(evaluateAlerts(alerts, ["pump", "fan"])).toEqual(["PUMP"]);
  });

  it("hides a line whose suppressor is itself hidden", () => {
    expect(evaluateAlerts(alerts, ["bus", "fan"])).toEqual(["BUS"]);
  });

  it("rejects an unknown alert id", () => {
    expect(() => evaluateAlerts(alerts.slice(1), [])).toThrow(
      'Unknown alert id "BUS"'
    );
  });
});

it("shows no line while alertingCondition does not hold", () => {
  const aircraft = compileAircraft({
    ...createContent(COMPONENTS, { alerts: [createAlert("PUMP", ["pump"])] }),
    alertingCondition: { operatingIds: ["bus"] },
  });
  expect(evaluateAircraft(aircraft, ["bus"])).toMatchObject({
    alerts: [],
    isAlertingAvailable: false,
  });
});
