import { aircraft } from "@/data/aircraft";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { traceCause } from "@/simulation/traceCause";
import { describeCause } from "@/utils/describeCause";

const GENERATOR_IDS = ["l1", "l2", "r1", "r2"].map(
  (channel) => `electrical.generator.${channel}`
);

function describeChain(failedIds, id) {
  const state = evaluateAircraft(aircraft, failedIds);
  return traceCause(aircraft, state, id).map((step) =>
    describeCause(step, state)
  );
}

it("explains the lost left system link by link", () => {
  expect(
    describeChain(
      ["engine.left", "electrical.ac-bus.r2"],
      "hydraulic.system.left"
    )
  ).toEqual(
    expect.arrayContaining([
      "Not pumping without the left engine",
      "Shut down without bus R2",
      expect.stringMatching(/ without ATRU R2$/),
      "No pressure without the left engine pump and the left demand pump",
    ])
  );
});

it.each([
  [
    "a part that the user failed",
    ["hydraulic.engine-pump.left"],
    "hydraulic.engine-pump.left",
    "Failed",
  ],
  [
    "what started a backup",
    ["hydraulic.engine-pump.left"],
    "hydraulic.demand-pump.left",
    "Running as backup after the loss of the left engine pump",
  ],
  [
    "a degraded part",
    ["air.compressor.l1"],
    "air.pack.left",
    "On one compressor after the loss of cabin air compressor L1",
  ],
  [
    "a new supply",
    ["apu.selector"],
    "electrical.apu-generator.left",
    "Running as backup, powered by the APU",
  ],
  [
    "an event",
    ["fire.apu-fire"],
    "fire.apu-bottle",
    "Empty because of the APU fire",
  ],
  [
    "a switch by its position",
    ["fire.engine-switch.left"],
    "engine.fuel-valve.left",
    "Closed because the left engine fire switch is pulled",
  ],
  [
    "several switches in the plural",
    ["flight-control.stabilizer-cutout"],
    "flight-control.stabilizer",
    "Cut out because the stabilizer cutout switches are at CUTOUT",
  ],
  [
    "a commanded valve as closed, not lost",
    ["engine.fuel-control.left"],
    "engine.left",
    "Shut down because the left engine fuel valve is closed",
  ],
  [
    "a mass noun without an article",
    ["gear.antiskid"],
    "gear.autobrake",
    "Disarmed without antiskid",
  ],
  [
    "an idle function that lost its supply as not available",
    ["high-lift.slat-electric-motor"],
    "high-lift.pregap",
    "Not available without the slat electric motor",
  ],
])("describes %s", (_title, failedIds, id, expected) => {
  expect(describeChain(failedIds, id).at(-1)).toBe(expected);
});

it("separates running causes from lost causes", () => {
  expect(describeChain(GENERATOR_IDS, "apu.start-power-unit").at(-1)).toContain(
    "because of the APU automatic start, after the loss of generator L1"
  );
});

it("marks a loss that a latched backup has since ended", () => {
  expect(describeChain(GENERATOR_IDS, "electrical.rat")).toContain(
    "At first unpowered without the backup bus"
  );
});
