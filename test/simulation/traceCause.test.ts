import { aircraft } from "@/data/aircraft";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { traceCause } from "@/simulation/traceCause";

const ENGINE_IDS = ["engine.left", "engine.right"];
const CENTER_TRU_IDS = ["electrical.tru.c1", "electrical.tru.c2"];
const INSTRUMENT_BUS_IDS = [
  "electrical.instrument-bus.captain",
  "electrical.instrument-bus.first-officer",
];
const GENERATOR_IDS = ["l1", "l2", "r1", "r2"].map(
  (channel) => `electrical.generator.${channel}`
);
const HYDRAULIC_SYSTEMS = ["left", "center", "right"];

/** Each step as `[componentId, causeIds]`. */
function listLinks(failedIds, id) {
  return traceCause(aircraft, evaluateAircraft(aircraft, failedIds), id).map(
    ({ componentId, causeIds }) => [componentId, causeIds]
  );
}

it("gives no chain for a part that is as on the normal aircraft", () => {
  expect(listLinks(["engine.left"], "engine.right")).toEqual([]);
});

it("ends at a part that the user failed, even if its supply is lost too", () => {
  const pumpId = "hydraulic.engine-pump.left";
  expect(listLinks(["engine.left", pumpId], pumpId)).toEqual([[pumpId, []]]);
});

it.each([
  ["left", "r2"],
  ["right", "l2"],
])("traces the %s system through both pumps to its engine and bus %s, and to no unrelated failure", (side, channel) => {
  const engineId = `engine.${side}`;
  const enginePumpId = `hydraulic.engine-pump.${side}`;
  const demandPumpId = `hydraulic.demand-pump.${side}`;
  const systemId = `hydraulic.system.${side}`;
  const busId = `electrical.ac-bus.${channel}`;
  const atruId = `electrical.atru.${channel}`;
  expect(listLinks([engineId, busId, "ice.wiper.left"], systemId)).toEqual([
    [engineId, []],
    [enginePumpId, [engineId]],
    [busId, []],
    [atruId, [busId]],
    [demandPumpId, [atruId]],
    [systemId, [enginePumpId, demandPumpId]],
  ]);
});

it("traces a running backup to the loss that started it", () => {
  expect(
    listLinks(["hydraulic.engine-pump.left"], "hydraulic.demand-pump.left")
  ).toEqual([
    ["hydraulic.engine-pump.left", []],
    ["hydraulic.demand-pump.left", ["hydraulic.engine-pump.left"]],
  ]);
});

it("traces an inhibited part to the crew action", () => {
  expect(
    listLinks(["fire.engine-switch.left"], "hydraulic.shutoff-valve.left")
  ).toEqual([
    ["fire.engine-switch.left", []],
    ["hydraulic.shutoff-valve.left", ["fire.engine-switch.left"]],
  ]);
});

it.each([
  ["both engines", ENGINE_IDS, ENGINE_IDS],
  ["both engines and the APU", [...ENGINE_IDS, "apu.engine"], ENGINE_IDS],
  [
    "all three reservoirs",
    HYDRAULIC_SYSTEMS.map((system) => `hydraulic.reservoir.${system}`),
    HYDRAULIC_SYSTEMS.map((system) => `hydraulic.system.${system}`),
  ],
  ["both center TRUs", CENTER_TRU_IDS, CENTER_TRU_IDS],
  ["both instrument buses", INSTRUMENT_BUS_IDS, INSTRUMENT_BUS_IDS],
  [
    "all four generators, although the RAT repowers the TRUs",
    GENERATOR_IDS,
    CENTER_TRU_IDS,
  ],
])("names the trigger of the RAT after the failure of %s", (_title, failedIds, expectedCauseIds) => {
  expect(listLinks(failedIds, "electrical.rat").at(-1)).toEqual([
    "electrical.rat",
    expectedCauseIds,
  ]);
});
