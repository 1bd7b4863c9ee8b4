import { getStatus } from "@/simulation/componentStates";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { NEVER } from "@/systems/shared/sources";
import { createAircraft } from "@/test/support/syntheticAircraft";

function createPumpAircraft(turbineFields) {
  return createAircraft({
    bus: {},
    mainPump: {},
    demandPump: {
      sources: ["bus"],
      activationCondition: { all: ["mainPump"] },
    },
    turbine: { activationCondition: { all: ["system"] }, ...turbineFields },
    turbinePump: { sources: ["turbine"] },
    system: {
      sources: ["mainPump", "demandPump", "turbinePump"],
      sourceLogic: "priority",
    },
  });
}

const aircraft = createPumpAircraft({ isLatched: true });

it.each([
  [[], "standby"],
  [["mainPump"], "backup"],
  [["bus"], "unavailable"],
  [["mainPump", "bus"], "unavailable"],
  [["mainPump", "demandPump"], "failed"],
])("with %j failed, makes the standby unit %s", (failedIds, expected) => {
  expect(getStatus(evaluateAircraft(aircraft, failedIds), "demandPump")).toBe(
    expected
  );
});

it("keeps the consumer of an idle unit on standby", () => {
  expect(getStatus(evaluateAircraft(aircraft, []), "turbinePump")).toBe(
    "standby"
  );
});

it("makes a normally operating part unavailable when only standby sources are left", () => {
  const state = evaluateAircraft(
    createPumpAircraft({ activationCondition: NEVER }),
    ["mainPump", "demandPump"]
  );
  expect(getStatus(state, "system")).toBe("unavailable");
});

it("does not activate a latched unit when an unlatched unit removes its trigger", () => {
  expect(getStatus(evaluateAircraft(aircraft, ["mainPump"]), "turbine")).toBe(
    "standby"
  );
});

it("keeps a latched unit activated after it removes its own trigger", () => {
  const state = evaluateAircraft(aircraft, ["mainPump", "demandPump"]);
  expect(getStatus(state, "system")).toBe("degraded");
  expect(getStatus(state, "turbine")).toBe("backup");
});

it("switches an unlatched unit off again when a latched unit removes its trigger", () => {
  const powerAircraft = createAircraft({
    generator: {},
    turbine: { activationCondition: { all: ["generator"] }, isLatched: true },
    bus: { sources: ["generator", "turbine"], sourceLogic: "priority" },
    battery: { activationCondition: { all: ["bus"] } },
  });
  expect(
    getStatus(evaluateAircraft(powerAircraft, ["generator"]), "battery")
  ).toBe("standby");
});

it("throws an error that names failedIds when an unlatched unit oscillates past the pass limit", () => {
  expect(() =>
    evaluateAircraft(createPumpAircraft({ isLatched: false }), [
      "demandPump",
      "mainPump",
    ])
  ).toThrow("failedIds [demandPump, mainPump]");
});
