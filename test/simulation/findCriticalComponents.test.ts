import { aircraft } from "@/data/aircraft";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { findCriticalComponents } from "@/simulation/findCriticalComponents";
import { listOperatingIds } from "@/test/support/stateQueries";
import { isComponentOperating } from "@/verification/invariant";

const DEMAND_PUMP = "hydraulic.demand-pump.left";
const SAMPLE_IDS = [
  "air.pressurization",
  "apu.engine",
  "autoflight.land-3",
  "electrical.instrument-bus.captain",
  "electrical.rat-generator",
  "engine.right",
  "flight-control.elevator.left",
  "fuel.nitrogen-generation",
  "gear.brake.1",
  "high-lift.flap-drive",
  DEMAND_PUMP,
  "ice.wing-mats.left",
  "navigation.eicas",
];

function listCriticalIds(failedIds, id) {
  return findCriticalComponents(
    aircraft,
    evaluateAircraft(aircraft, failedIds),
    id
  ).map((component) => component.id);
}

it("lists the reservoir, bus, ATRU and cooling loop of the running left demand pump", () => {
  expect(listCriticalIds(["hydraulic.engine-pump.left"], DEMAND_PUMP)).toEqual([
    "hydraulic.reservoir.left",
    "electrical.ac-bus.r2",
    "electrical.atru.r2",
    "air.liquid-loop.right",
  ]);
});

it.each([
  ["idle", [], DEMAND_PUMP],
  ["already lost", ["electrical.ac-bus.r2"], DEMAND_PUMP],
  ["fully redundant", [], "electrical.ac-bus.l1"],
])("lists nothing for a part that is %s", (_title, failedIds, id) => {
  expect(listCriticalIds(failedIds, id)).toEqual([]);
});

it("counts an event but not a crew action as a further failure", () => {
  const criticalIds = listCriticalIds(["apu.selector"], "apu.engine");
  expect(criticalIds).toContain("fire.apu-fire");
  expect(criticalIds).not.toContain("fire.apu-switch");
});

it.each([
  [[]],
  [["engine.left", "engine.right"]],
  [["engine.left", "engine.right", "apu.engine"]],
  [["electrical.ac-bus.l1", "hydraulic.reservoir.center", "engine.pma.right"]],
])("agrees with a brute-force search with %j failed", (failedIds) => {
  const trials = aircraft.content.components
    .filter(({ failable, role }) => failable && role !== "action")
    .map(({ id }) => ({
      addedId: id,
      state: evaluateAircraft(aircraft, [...failedIds, id]),
    }));
  const operatingIds = listOperatingIds(
    evaluateAircraft(aircraft, failedIds),
    SAMPLE_IDS
  );
  expect(
    operatingIds.map((id) => [id, listCriticalIds(failedIds, id)])
  ).toEqual(
    operatingIds.map((id) => [
      id,
      trials
        .filter(
          ({ addedId, state }) =>
            addedId !== id && !isComponentOperating(state, id)
        )
        .map(({ addedId }) => addedId),
    ])
  );
});
