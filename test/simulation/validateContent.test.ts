import { validateContent } from "@/simulation/validateContent";
import { drawLabel, drawLine, drawSymbol } from "@/systems/shared/drawing";
import { createPair } from "@/systems/shared/sources";
import { createContent } from "@/test/support/syntheticAircraft";

const COMPONENTS = {
  tank: {},
  pump: { sources: ["tank"] },
  gauge: { failable: false },
};
const TANK = drawSymbol("reservoir", "tank", [100, 200]);
const PUMP = drawSymbol("pump", "pump", [100, 100]);
const SUPPLY = [createPair("tank", "pump")];

function measureText(text) {
  return text.length * 0.6;
}

function listProblems(tables, scenarios = []) {
  return validateContent(
    createContent(COMPONENTS, { drawing: [TANK, PUMP], ...tables }),
    scenarios,
    measureText
  );
}

it("accepts valid content", () => {
  expect(
    listProblems({ drawing: [TANK, PUMP, drawLine(SUPPLY, "100,200 100,100")] })
  ).toEqual([]);
});

it("names the component that has an unknown source", () => {
  const content = createContent({
    pump: { sources: ["typo"], failable: false },
  });
  expect(validateContent(content, [], measureText)).toEqual([
    'Component "pump": unknown component id "typo"',
  ]);
});

it("names the effect that has an unknown id in a nested condition", () => {
  const effects = [
    {
      text: "No flow.",
      outcome: "lost",
      trigger: { anyOf: [{ not: { all: ["typo"] } }] },
    },
  ];
  expect(listProblems({ effects })).toEqual([
    'Effect "No flow.": unknown component id "typo"',
  ]);
});

it("names the scenario that has an unknown card", () => {
  const scenario = {
    id: "leak",
    failedIds: ["tank"],
    primaryCardId: "typo",
    cardIds: [],
  };
  expect(listProblems({}, [scenario])).toEqual([
    'Scenario "leak": unknown card id "typo"',
  ]);
});

it("names a duplicate id", () => {
  const alert = {
    text: "PUMP",
    level: "advisory",
    condition: { all: ["pump"] },
    meaning: "",
  };
  expect(listProblems({ alerts: [alert, alert] })).toEqual([
    'Duplicate alert id "PUMP"',
  ]);
});

it("names a summary that needs a third banner line", () => {
  const summaryRules = [
    { condition: {}, priority: 1, sentence: "pressure ".repeat(12) },
  ];
  expect(listProblems({ summaryRules })).toEqual([
    expect.stringContaining("longer than the banner"),
  ]);
});

it.each([
  ["an omitted failable part", [TANK], 'omits the failable part "pump"'],
  [
    "a supply pair that is not in the model",
    [TANK, PUMP, drawLine([createPair("pump", "tank")], "100,100 100,200")],
    '"pump" to "tank", which is not in the model',
  ],
  [
    "overlapping symbols",
    [TANK, PUMP, drawSymbol("sensor", "gauge", [118, 100])],
    'shape "pump" overlaps shape "gauge"',
  ],
  [
    "two symbols of one size at one position",
    [TANK, PUMP, drawSymbol("pump", "gauge", [100, 100])],
    'shape "pump" overlaps shape "gauge"',
  ],
  [
    "overlapping labels",
    [TANK, PUMP, drawLabel("LEFT", [200, 50]), drawLabel("RIGHT", [220, 50])],
    'label "LEFT" overlaps label "RIGHT"',
  ],
  [
    "tap targets that are too close",
    [drawSymbol("pump", "tank", [100, 133]), PUMP],
    "are 33 apart",
  ],
  [
    "a line through a label",
    [
      TANK,
      PUMP,
      drawLine(SUPPLY, "100,200 100,100"),
      drawLabel("FEED", [100, 130]),
    ],
    'runs through label "FEED"',
  ],
  [
    "a line through an unrelated symbol",
    [
      TANK,
      PUMP,
      drawLine(SUPPLY, "100,200 100,100"),
      drawSymbol("sensor", "gauge", [100, 130]),
    ],
    'runs through shape "gauge"',
  ],
  [
    "an unmarked crossing",
    [
      TANK,
      PUMP,
      drawLine(SUPPLY, "100,200 100,100"),
      drawLine("gauge", "50,150 150,150"),
    ],
    "without a gap or junction",
  ],
  [
    "text wider than its shape",
    [TANK, drawSymbol("pump", "pump", [100, 100], { text: "DEMAND" })],
    "too small for its text",
  ],
  [
    "a label outside the viewBox",
    [TANK, PUMP, drawLabel("LEFT", [2, 50])],
    "outside the viewBox",
  ],
])("reports %s", (_problem, drawing, expectedMessage) => {
  expect(listProblems({ drawing })).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
});
