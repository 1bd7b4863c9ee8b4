import { createStore, type StoreApi } from "zustand";
import { scenarios } from "@/data/scenarios/scenarios";
import type { Scenario } from "@/types/content";
import type { QuizResult } from "@/types/userData";
import { recordQuizResult, useProgressStore } from "./progressStore";
import { selectRoundScenarios } from "./selectRoundScenarios";

export interface QuizRound {
  /** Saves `result` for the revealed question and moves on. Does nothing before the reveal. */
  answerQuestion: (result: QuizResult) => void;
  isRevealed: boolean;
  questions: readonly Scenario[];
  /** One per answered question, so its length is the index of the current one. */
  results: readonly QuizResult[];
  revealAnswer: () => void;
}

/** A store for one round. It never touches the user's own aircraft. */
export function createQuizStore(): StoreApi<QuizRound> {
  return createStore<QuizRound>((set, get) => ({
    questions: selectRoundScenarios(
      scenarios,
      useProgressStore.getState().quizRecords
    ),
    results: [],
    isRevealed: false,
    revealAnswer: () => set({ isRevealed: true }),
    answerQuestion: (result) => {
      const { questions, results, isRevealed } = get();
      if (isRevealed) {
        recordQuizResult(questions[results.length].id, result);
        set({ results: [...results, result], isRevealed: false });
      }
    },
  }));
}
