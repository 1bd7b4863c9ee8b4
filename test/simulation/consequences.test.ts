import {
  assessCapability,
  selectActiveBackups,
  selectEffects,
  selectOpenPoints,
} from "@/simulation/consequences";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { createAircraft } from "@/test/support/syntheticAircraft";

describe("the summary", () => {
  const aircraft = createAircraft(
    { a: {}, b: {}, c: {}, d: {}, e: {} },
    {
      summaryRules: [
        { condition: { all: ["a"] }, priority: 1, sentence: "A is lost." },
        { condition: { all: ["b"] }, priority: 2, sentence: "B is lost." },
        { condition: { all: ["c"] }, priority: 2, sentence: "C is lost." },
      ],
    }
  );

  it.each([
    ["is null with no failure", [], null],
    ["is the only matching rule", ["a", "d"], "A is lost."],
    ["is the matching rule of highest priority", ["a", "c"], "C is lost."],
    ["follows content order on a tie", ["c", "b"], "B is lost."],
    [
      "is generic when no rule matches",
      ["d", "e"],
      "2 parts failed — tap for consequences",
    ],
    [
      "counts a repeated id once",
      ["d", "d"],
      "1 part failed — tap for consequences",
    ],
  ])("%s", (_title, failedIds, expected) => {
    expect(evaluateAircraft(aircraft, failedIds).summary).toBe(expected);
  });
});

describe("the Consequence sheet", () => {
  const aircraft = createAircraft(
    {
      primary: {},
      secondary: { takeoverText: "Carries the bus" },
      bus: { sources: ["primary", "secondary"], sourceLogic: "priority" },
      battery: {
        activationCondition: { all: ["bus"] },
        takeoverText: "Discharging",
      },
    },
    {
      effects: [
        {
          text: "Bus kept",
          outcome: "kept",
          trigger: { all: ["primary"], operatingIds: ["bus"] },
        },
      ],
      openPoints: [
        { componentId: "bus", kind: "not-specified", note: "unconditional" },
        {
          componentId: "bus",
          kind: "not-confirmed",
          note: "conditional",
          condition: { all: ["secondary"] },
        },
      ],
    }
  );

  it.each([
    [["primary"], ["Bus kept"]],
    [["primary", "secondary"], []],
  ])("with %j failed lists the effects %j", (failedIds, expected) => {
    const effects = selectEffects(
      aircraft,
      evaluateAircraft(aircraft, failedIds)
    );
    expect(effects.map(({ text }) => text)).toEqual(expected);
  });

  it.each([
    [["primary"], ["unconditional"]],
    [["secondary"], ["conditional"]],
  ])("with %j failed lists the open points %j", (failedIds, expected) => {
    const openPoints = selectOpenPoints(
      aircraft,
      evaluateAircraft(aircraft, failedIds)
    );
    expect(openPoints.map(({ note }) => note)).toEqual(expected);
  });

  it.each([
    [[], []],
    [["primary"], ["secondary"]],
    [["bus"], ["battery"]],
  ])("with %j failed lists the backups %j", (failedIds, expected) => {
    const backups = selectActiveBackups(
      aircraft,
      evaluateAircraft(aircraft, failedIds)
    );
    expect(backups.map(({ id }) => id)).toEqual(expected);
  });

  it.each([
    [[], "kept"],
    [["primary"], "limited"],
    [["primary", "secondary"], "lost"],
  ])("with %j failed assesses a capability as %s", (failedIds, expected) => {
    const verdict = assessCapability(
      aircraft,
      evaluateAircraft(aircraft, failedIds),
      {
        name: "Power",
        defaultVerdict: { outcome: "kept", text: "Normal" },
        rules: [
          { condition: { all: ["bus"] }, outcome: "lost", text: "None" },
          {
            condition: { all: ["primary"] },
            outcome: "limited",
            text: "Reduced",
          },
        ],
      }
    );
    expect(verdict.outcome).toBe(expected);
  });
});
