import { aircraft } from "@/data/aircraft";
import { selectEffects, selectOpenPoints } from "@/simulation/consequences";
import { isEntryReachable } from "@/test/support/reachabilitySearch";

const { alerts, effects, summaryRules, openPoints } = aircraft.content;

const entriesByKind = {
  "EICAS line": alerts.map((alert) => ({
    text: alert.text,
    condition: alert.condition,
    isShown: (state) => state.alerts.includes(alert),
  })),
  effect: effects.map((effect) => ({
    text: effect.text,
    condition: effect.trigger,
    isShown: (state) => selectEffects(aircraft, state).includes(effect),
  })),
  "summary rule": summaryRules.map(({ sentence, condition }) => ({
    text: sentence,
    condition,
    isShown: (state) => state.summary === sentence,
  })),
  "open point": openPoints.map((openPoint) => ({
    text: openPoint.note,
    condition: openPoint.condition ?? {
      anyOf: [
        { all: [openPoint.componentId] },
        { operatingIds: [openPoint.componentId] },
      ],
    },
    isShown: (state) => selectOpenPoints(aircraft, state).includes(openPoint),
  })),
};

describe("some failure set", () => {
  it.each(Object.keys(entriesByKind))("shows each %s", (kind) => {
    const unreachedTexts = entriesByKind[kind]
      .filter((entry) => !isEntryReachable(entry))
      .map(({ text }) => text);
    expect(unreachedTexts).toEqual([]);
  });
});

describe("a banner sentence", () => {
  it("belongs to only one summary rule", () => {
    const sentences = summaryRules.map(({ sentence }) => sentence);
    expect(
      sentences.filter(
        (sentence, index) => sentences.indexOf(sentence) !== index
      )
    ).toEqual([]);
  });
});
