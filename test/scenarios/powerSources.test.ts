import { aircraft } from "@/data/aircraft";
import { getComponentState, getStatus } from "@/simulation/componentStates";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";

const L1 = "electrical.generator.l1";
const L2 = "electrical.generator.l2";
const R1 = "electrical.generator.r1";
const R2 = "electrical.generator.r2";
const APU_L = "electrical.apu-generator.left";
const APU_R = "electrical.apu-generator.right";

describe("main buses", () => {
  it.each([
    [[], { l1: L1, l2: L2, r1: R1, r2: R2 }],
    [["apu.selector"], { l1: L1, l2: L2, r1: R1, r2: R2 }],
    [[L1], { l1: L2, l2: L2, r1: R1, r2: R2 }],
    [[L2], { l1: L1, l2: L1, r1: R1, r2: R2 }],
    [[R1], { l1: L1, l2: L2, r1: R2, r2: R2 }],
    [[R2], { l1: L1, l2: L2, r1: R1, r2: R1 }],
    [[L1, R2], { l1: L2, l2: L2, r1: R1, r2: R1 }],
    [[L2, R1], { l1: L1, l2: L1, r1: R2, r2: R2 }],
    [[L1, L2], { l1: R2, l2: R1, r1: R1, r2: R2 }],
    [[R1, R2], { l1: L1, l2: L2, r1: L2, r2: L1 }],
    [["engine.left"], { l1: R2, l2: R1, r1: R1, r2: R2 }],
    [["engine.right"], { l1: L1, l2: L2, r1: L2, r2: L1 }],
    [["engine.left", "apu.selector"], { l1: APU_R, l2: APU_L, r1: R1, r2: R2 }],
    [
      ["engine.right", "apu.selector"],
      { l1: L1, l2: L2, r1: APU_L, r2: APU_R },
    ],
    [[L1, L2, R1], { l1: APU_R, l2: APU_L, r1: APU_L, r2: R2 }],
    [[L2, R1, R2], { l1: L1, l2: APU_L, r1: APU_L, r2: APU_R }],
    [[L1, L2, R1, "apu.engine"], { l1: R2, l2: R2, r1: R2, r2: R2 }],
    [[L2, R1, R2, "apu.engine"], { l1: L1, l2: L1, r1: L1, r2: L1 }],
    [
      ["engine.left", "engine.right"],
      { l1: APU_R, l2: APU_L, r1: APU_L, r2: APU_R },
    ],
    [
      ["engine.left", "engine.right", APU_L],
      { l1: APU_R, l2: APU_R, r1: APU_R, r2: APU_R },
    ],
  ])("with %j set each take exactly the expected source", (failedIds, expectedSourceByBus) => {
    const state = evaluateAircraft(aircraft, failedIds);
    const busSourcePairs = Object.keys(expectedSourceByBus).map((bus) => [
      bus,
      ...getComponentState(state, `electrical.ac-bus.${bus}`).activeSourceIds,
    ]);
    expect(busSourcePairs).toEqual(Object.entries(expectedSourceByBus));
  });
});

describe("cross-powered demand pumps", () => {
  it.each([
    ["left", "l1", "backup"],
    ["left", "l2", "backup"],
    ["left", "r1", "backup"],
    ["left", "r2", "unavailable"],
    ["right", "l1", "backup"],
    ["right", "l2", "unavailable"],
    ["right", "r1", "backup"],
    ["right", "r2", "backup"],
  ])("with the %s engine pump and bus %s failed, that side's demand pump is %s", (side, bus, expectedStatus) => {
    const state = evaluateAircraft(aircraft, [
      `hydraulic.engine-pump.${side}`,
      `electrical.ac-bus.${bus}`,
    ]);
    expect(getStatus(state, `hydraulic.demand-pump.${side}`)).toBe(
      expectedStatus
    );
  });
});

const RAT_IDS = [
  "electrical.rat",
  "electrical.rat-generator",
  "hydraulic.rat-pump",
];

describe.each([
  [[]],
  [["engine.left"]],
  [["engine.right"]],
  [[L1, L2, R1, "apu.engine"]],
  [["electrical.ac-bus.r2"]],
  [["hydraulic.electric-pump.c1", "hydraulic.electric-pump.c2"]],
  [["hydraulic.reservoir.left", "hydraulic.reservoir.right"]],
])("the RAT with %j set", (failedIds) => {
  const state = evaluateAircraft(aircraft, failedIds);

  it("stays stowed", () => {
    expect(getStatus(state, "electrical.rat")).toBe("standby");
  });

  it("supplies no component", () => {
    const sourceIds = state.componentStates.flatMap(
      ({ activeSourceIds }) => activeSourceIds
    );
    expect(sourceIds.filter((id) => RAT_IDS.includes(id))).toEqual([]);
  });
});
