import { act, fireEvent, screen } from "@testing-library/react-native";
import { findScenario } from "@/data/scenarios/scenarios";
import { DOUBLE_TAP_INTERVAL_MS } from "@/utils/ignoreDoubleTap";
import { advanceTime } from "./appLifecycle";
import { getButton, getQuestionScenario } from "./screenQueries";

/** The delay between the two taps of a double tap. */
export const SECOND_TAP_DELAY_MS = 150;

/** Calls the router as a link would, and waits for the screen. */
export async function runNavigation(navigate) {
  act(navigate);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

/** Presses, then waits `delayMs`: by default, until the next press is no double tap. */
export async function pressElement(element, delayMs = DOUBLE_TAP_INTERVAL_MS) {
  fireEvent.press(element);
  await advanceTime(delayMs);
}

export function pressButton(name, delayMs) {
  return pressElement(getButton(name), delayMs);
}

export function pressBanner() {
  return pressElement(screen.getByTestId("summary-banner"));
}

export async function switchToCard(cardTitle) {
  await pressButton("Cards");
  await pressButton(new RegExp(`^${cardTitle}, `));
}

export function pressScenario(scenarioId, delayMs) {
  const { title, description } = findScenario(scenarioId);
  return pressButton(`${title}. ${description}`, delayMs);
}

/** Reveals and answers one question per entry of `buttonNames`. Returns their scenarios. */
export async function answerQuestions(buttonNames) {
  const askedScenarios = [];
  for (const buttonName of buttonNames) {
    askedScenarios.push(getQuestionScenario());
    await pressButton("Show what’s left");
    await pressButton(buttonName);
  }
  return askedScenarios;
}

/** Answers a round of eight, of which the first `missedCount` are missed. */
export function completeRound(missedCount = 0) {
  return answerQuestions(
    Array.from({ length: 8 }, (_, index) =>
      index < missedCount ? "Missed" : "Got it"
    )
  );
}
