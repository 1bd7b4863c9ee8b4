import { useLocalSearchParams } from "expo-router";
import { aircraft } from "@/data/aircraft";
import { findScenario } from "@/data/scenarios/scenarios";
import { evaluateAircraft } from "@/simulation/evaluateAircraft";
import { useAircraftStore } from "@/store/aircraftStore";
import { useAlertStore } from "@/store/alertStore";
import type { AlertDef } from "@/types/content";
import type { AircraftState } from "@/types/simulation";
import type { QuizParameter } from "@/utils/navigation";

interface SheetState {
  lines: readonly AlertDef[];
  quiz: QuizParameter;
  state: AircraftState;
}

/** The aircraft that the current sheet describes: the user's own, or the quiz's. */
export function useSheetState(): SheetState {
  const { quiz } = useLocalSearchParams<{ quiz?: string }>();
  const userState = useAircraftStore((store) => store.state);
  const userLines = useAlertStore((store) => store.lines);
  if (!quiz) {
    return { quiz, state: userState, lines: userLines };
  }
  const state = evaluateAircraft(aircraft, findScenario(quiz)?.failedIds ?? []);
  return { quiz, state, lines: state.alerts };
}
