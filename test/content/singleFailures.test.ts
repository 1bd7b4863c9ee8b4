import { aircraft } from "@/data/aircraft";
import { selectEffects, selectOpenPoints } from "@/simulation/consequences";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";

const { components, cards, summaryRules } = aircraft.content;
const ruleSentences = new Set(summaryRules.map(({ sentence }) => sentence));

// An action with a parent can only be set together with it.
const singleFailures = components
  .filter(({ failable }) => failable)
  .map(({ id, cardId, parentActionId }) => ({
    id,
    cardId,
    state: evaluateAircraft(
      aircraft,
      parentActionId ? [parentActionId, id] : [id]
    ),
  }));

describe("the normal aircraft", () => {
  it("shows no EICAS line", () => {
    expect(aircraft.normalState.alerts).toEqual([]);
  });

  it("has no effect", () => {
    expect(selectEffects(aircraft, aircraft.normalState)).toEqual([]);
  });

  it("has no open point on the Consequence sheet", () => {
    expect(selectOpenPoints(aircraft, aircraft.normalState)).toEqual([]);
  });
});

describe.each(cards)("every single failure on $id", (card) => {
  function listOffendingIds(isOffending) {
    return singleFailures
      .filter((failure) => failure.cardId === card.id && isOffending(failure))
      .map(({ id }) => id);
  }

  it("matches a summary rule", () => {
    expect(
      listOffendingIds(({ state }) => !ruleSentences.has(state.summary))
    ).toEqual([]);
  });

  it("has a summary that no other single failure has", () => {
    const offendingIds = listOffendingIds(({ id, state }) =>
      singleFailures.some(
        (other) => other.id !== id && other.state.summary === state.summary
      )
    );
    expect(offendingIds).toEqual([]);
  });

  it("has at least one effect", () => {
    expect(
      listOffendingIds(
        ({ state }) => selectEffects(aircraft, state).length === 0
      )
    ).toEqual([]);
  });
});
