import { create } from "zustand";
import { aircraft } from "@/data/aircraft";
import { findScenario } from "@/data/scenarios/scenarios";
import { findCard } from "@/simulation/lookup";
import type { CardProgress, QuizRecord, QuizResult } from "@/types/userData";

interface ProgressStore {
  cardProgress: readonly CardProgress[];
  quizRecords: readonly QuizRecord[];
}

export const useProgressStore = create<ProgressStore>(() => ({
  cardProgress: [],
  quizRecords: [],
}));

export function isCardExplored(
  { cardProgress }: ProgressStore,
  cardId: string
): boolean {
  return cardProgress.some(
    (progress) => progress.cardId === cardId && progress.explored
  );
}

export function countExploredCards(store: ProgressStore): number {
  return aircraft.content.cards.filter((card) => isCardExplored(store, card.id))
    .length;
}

function addCardProgress(progress: CardProgress): void {
  const store = useProgressStore.getState();
  if (progress.explored && !isCardExplored(store, progress.cardId)) {
    useProgressStore.setState({
      cardProgress: [...store.cardProgress, progress],
    });
  }
}

/** `record` replaces the earlier one for its scenario, and their `timesSeen` add up. */
function addQuizRecord(record: QuizRecord): void {
  const { quizRecords } = useProgressStore.getState();
  const earlierRecord = quizRecords.find(
    ({ scenarioId }) => scenarioId === record.scenarioId
  );
  const timesSeen = record.timesSeen + (earlierRecord?.timesSeen ?? 0);
  useProgressStore.setState({
    quizRecords: [
      ...quizRecords.filter((other) => other !== earlierRecord),
      { ...record, timesSeen },
    ],
  });
}

export function markCardExplored(cardId: string): void {
  addCardProgress({
    cardId,
    explored: true,
    firstOpenedAt: new Date().toISOString(),
  });
}

export function recordQuizResult(
  scenarioId: string,
  lastResult: QuizResult
): void {
  addQuizRecord({
    scenarioId,
    lastResult,
    timesSeen: 1,
    lastSeenAt: new Date().toISOString(),
  });
}

export function resetProgress(): void {
  useProgressStore.setState({ cardProgress: [], quizRecords: [] });
}

/** Keeps the cards that were opened while storage was still reading. */
export function restoreCardProgress(
  savedProgress: readonly CardProgress[]
): void {
  const unsavedProgress = useProgressStore.getState().cardProgress;
  useProgressStore.setState({
    cardProgress: savedProgress.filter(({ cardId }) =>
      findCard(aircraft, cardId)
    ),
  });
  for (const progress of unsavedProgress) {
    addCardProgress(progress);
  }
}

/** Keeps the answers that were given while storage was still reading. */
export function restoreQuizRecords(savedRecords: readonly QuizRecord[]): void {
  const unsavedRecords = useProgressStore.getState().quizRecords;
  useProgressStore.setState({
    quizRecords: savedRecords.filter(({ scenarioId }) =>
      findScenario(scenarioId)
    ),
  });
  for (const record of unsavedRecords) {
    addQuizRecord(record);
  }
}
