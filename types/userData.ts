import type { ComponentId } from "./condition";

export type LampId = "masterWarning" | "masterCaution";

export type QuizResult = "got" | "missed";

export interface FailureSet {
  failedIds: readonly ComponentId[];
  /** Present while the scenario stepper is open. */
  guide?: { scenarioId: string; stepIndex: number };
  updatedAt: string;
}

export interface AlertState {
  canceledLampIds: readonly LampId[];
  muted: boolean;
}

export interface CardProgress {
  cardId: string;
  explored: boolean;
  firstOpenedAt: string | null;
}

export interface QuizRecord {
  lastResult: QuizResult | null;
  lastSeenAt: string | null;
  scenarioId: string;
  timesSeen: number;
}

export interface Settings {
  soundEnabled: boolean;
}
