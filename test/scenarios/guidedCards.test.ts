import { aircraft } from "@/data/aircraft";
import { guidedScenarios } from "@/data/scenarios/guidedScenarios";
import { getStatus } from "@/simulation/componentStates";
import { selectEffects } from "@/simulation/consequences";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { cardStatusesByScenarioId } from "./expectations/guidedCards";

const cardIds = aircraft.content.cards.map(({ id }) => id);

const unaffectedCardIdsByScenarioId = {
  "dual-engine-failure": [],
  "triple-hydraulic-loss": [
    "air-systems",
    "fire-protection",
    "fuel",
    "ice-rain",
    "navigation",
    "apu",
  ],
  "engine-fire-second-bottle": [
    "air-systems",
    "slats-flaps",
    "landing-gear",
    "navigation",
    "apu",
  ],
};

describe.each(guidedScenarios)("$id", (scenario) => {
  const state = evaluateAircraft(aircraft, scenario.failedIds);
  const affectedCardIds = cardIds.filter(
    (cardId) => !unaffectedCardIdsByScenarioId[scenario.id].includes(cardId)
  );

  it.each(cardIds)("gives the expected statuses on %s", (cardId) => {
    const expectedStatusById = cardStatusesByScenarioId[scenario.id][cardId];
    const statusById = Object.fromEntries(
      Object.keys(expectedStatusById).map((id) => [id, getStatus(state, id)])
    );
    expect(statusById).toEqual(expectedStatusById);
  });

  it.each(affectedCardIds)("has an effect owned by %s", (cardId) => {
    expect(
      selectEffects(aircraft, state).map((effect) => effect.cardIds[0])
    ).toContain(cardId);
  });
});
