import { getComponentState, getStatus } from "@/simulation/componentStates";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { requireAll, requireAtLeast } from "@/systems/shared/sources";
import { createAircraft } from "@/test/support/syntheticAircraft";

function evaluateStatus(aircraft, failedIds, id) {
  return getStatus(evaluateAircraft(aircraft, failedIds), id);
}

it.each([
  { failedIds: [], expected: "normal" },
  { failedIds: ["root"], expected: "failed" },
])("makes a root $expected with $failedIds failed", ({
  failedIds,
  expected,
}) => {
  expect(evaluateStatus(createAircraft({ root: {} }), failedIds, "root")).toBe(
    expected
  );
});

it.each([
  ["all", [], "normal", ["a", "b"]],
  ["all", ["b"], "unavailable", []],
  ["any", [], "normal", ["a", "b"]],
  ["any", ["b"], "degraded", ["a"]],
  ["any", ["a", "b"], "unavailable", []],
  ["any", ["a", "b", "load"], "failed", []],
  ["priority", [], "normal", ["a"]],
  ["priority", ["b"], "normal", ["a"]],
  ["priority", ["a"], "degraded", ["b"]],
  ["priority", ["a", "b"], "unavailable", []],
])("with sourceLogic %s and %j failed, makes the load %s on %j", (sourceLogic, failedIds, status, activeSourceIds) => {
  const aircraft = createAircraft({
    a: {},
    b: {},
    load: { sources: ["a", "b"], sourceLogic },
  });
  expect(
    getComponentState(evaluateAircraft(aircraft, failedIds), "load")
  ).toEqual({ status, activeSourceIds });
});

it.each([
  [["a"], "degraded"],
  [["a", "c"], "unavailable"],
])("with minimumCount 2 of 3 and %j failed, makes the load %s", (failedIds, expected) => {
  const aircraft = createAircraft({
    a: {},
    b: {},
    c: {},
    load: { sources: [requireAtLeast(2, "a", "b", "c")] },
  });
  expect(evaluateStatus(aircraft, failedIds, "load")).toBe(expected);
});

it.each([
  [["a1", "a2"], "degraded"],
  [["a1", "b2"], "unavailable"],
])("with two nested groups and %j failed, makes the load %s", (failedIds, expected) => {
  const aircraft = createAircraft({
    a1: {},
    a2: {},
    b1: {},
    b2: {},
    load: {
      sourceLogic: "any",
      sources: [requireAll("a1", "a2"), requireAll("b1", "b2")],
    },
  });
  expect(evaluateStatus(aircraft, failedIds, "load")).toBe(expected);
});

it("propagates a loss along a chain that is declared consumers first", () => {
  const aircraft = createAircraft({
    load: { sources: ["bus"] },
    bus: { sources: ["root"] },
    root: {},
  });
  expect(evaluateStatus(aircraft, ["root"], "load")).toBe("unavailable");
});

describe("a cycle", () => {
  it("stays unavailable without a root", () => {
    const aircraft = createAircraft({
      a: { sources: ["b"] },
      b: { sources: ["a"] },
    });
    expect(evaluateStatus(aircraft, [], "a")).toBe("unavailable");
  });

  it.each([
    [[], "normal"],
    [["root"], "unavailable"],
  ])("with a root and %j failed is %s", (failedIds, expected) => {
    const aircraft = createAircraft({
      a: { sources: ["b", "root"], sourceLogic: "any" },
      b: { sources: ["a"] },
      root: {},
    });
    expect(evaluateStatus(aircraft, failedIds, "b")).toBe(expected);
  });

  it.each([
    [[], "normal"],
    [["alternator"], "unavailable"],
  ])("cut by notFailed with %j failed is %s", (failedIds, expected) => {
    const aircraft = createAircraft({
      engine: { sources: [{ notFailed: "alternator" }] },
      alternator: { sources: ["engine"] },
    });
    expect(evaluateStatus(aircraft, failedIds, "engine")).toBe(expected);
  });
});

it.each([
  [[], "normal"],
  [["switch"], "unavailable"],
])("with an inhibitCondition upstream and %j set, makes the load %s", (failedIds, expected) => {
  const aircraft = createAircraft({
    switch: { role: "action" },
    valve: { inhibitCondition: { failedIds: ["switch"] } },
    load: { sources: ["valve"] },
  });
  expect(evaluateStatus(aircraft, failedIds, "load")).toBe(expected);
});

describe("degradation", () => {
  const aircraft = createAircraft({
    a: {},
    b: {},
    bus: { sources: ["a", "b"], sourceLogic: "any" },
    load: { sources: ["bus"] },
    mode: { sources: ["a", "b"], sourceLogic: "any", isNeverDegraded: true },
    display: { degradationCondition: { all: ["a"] } },
  });

  it("does not spread downstream", () => {
    expect(evaluateStatus(aircraft, ["a"], "load")).toBe("normal");
  });

  it("does not apply with isNeverDegraded", () => {
    expect(evaluateStatus(aircraft, ["a"], "mode")).toBe("normal");
  });

  it("applies while degradationCondition holds", () => {
    expect(evaluateStatus(aircraft, ["a"], "display")).toBe("degraded");
  });
});

it.each([
  ["event", [], "standby"],
  ["event", ["input"], "failed"],
  ["action", [], "standby"],
  ["action", ["input"], "failed"],
])("with role %s and %j set, gives status %s", (role, failedIds, expected) => {
  expect(
    evaluateStatus(createAircraft({ input: { role } }), failedIds, "input")
  ).toBe(expected);
});

it("rejects an unknown source id at compile time", () => {
  expect(() => createAircraft({ load: { sources: ["missing"] } })).toThrow(
    '"missing"'
  );
});

it("rejects an unknown id in failedIds", () => {
  expect(() =>
    evaluateAircraft(createAircraft({ root: {} }), ["missing"])
  ).toThrow('"missing"');
});
