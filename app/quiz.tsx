import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { QuestionScreen } from "@/components/quiz/QuestionScreen";
import { ResultScreen } from "@/components/quiz/ResultScreen";
import { createQuizStore } from "@/store/quizStore";
import { useStorageStatusStore } from "@/store/storageStatusStore";

function QuizRounds(): ReactNode {
  const [quizStore, setQuizStore] = useState(createQuizStore);
  const round = useStore(quizStore);
  const scenario = round.questions[round.results.length];
  return scenario ? (
    <QuestionScreen key={scenario.id} round={round} scenario={scenario} />
  ) : (
    <ResultScreen
      onStartRound={() => setQuizStore(createQuizStore())}
      round={round}
    />
  );
}

export default function QuizRoute(): ReactNode {
  const isLoading = useStorageStatusStore((store) => store.isLoading);
  // A round selected before the quiz history has loaded is selected again.
  return <QuizRounds key={String(isLoading)} />;
}
