import { compareAsc } from "date-fns/compareAsc";
import type { Scenario } from "@/types/content";
import type { QuizRecord } from "@/types/userData";

const ROUND_LENGTH = 8;

/** Round-robin order: the first of each card, then the second of each, and so on. */
function interleaveByCard(scenarios: readonly Scenario[]): Scenario[] {
  return scenarios
    .map((scenario, index) => ({
      scenario,
      indexInCard: scenarios
        .slice(0, index)
        .filter(({ primaryCardId }) => primaryCardId === scenario.primaryCardId)
        .length,
    }))
    .sort((first, second) => first.indexInCard - second.indexInCard)
    .map(({ scenario }) => scenario);
}

/** Never seen first, then missed, then the rest. Seen ones go by oldest `lastSeenAt`. */
export function selectRoundScenarios(
  scenarios: readonly Scenario[],
  records: readonly QuizRecord[]
): Scenario[] {
  const quizzableScenarios = interleaveByCard(
    scenarios.filter(({ quizzable }) => quizzable)
  );
  const seenRecords = records
    .filter(({ timesSeen }) => timesSeen > 0)
    .sort((first, second) =>
      compareAsc(first.lastSeenAt ?? 0, second.lastSeenAt ?? 0)
    );
  const seenScenarios = [
    ...seenRecords.filter(({ lastResult }) => lastResult === "missed"),
    ...seenRecords.filter(({ lastResult }) => lastResult !== "missed"),
  ].flatMap(({ scenarioId }) =>
    quizzableScenarios.filter(({ id }) => id === scenarioId)
  );
  const unseenScenarios = quizzableScenarios.filter(
    (scenario) => !seenScenarios.includes(scenario)
  );
  return [...unseenScenarios, ...seenScenarios].slice(0, ROUND_LENGTH);
}
