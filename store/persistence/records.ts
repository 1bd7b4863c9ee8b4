import {
  array,
  boolean,
  type GenericSchema,
  isoTimestamp,
  nullable,
  number,
  object,
  optional,
  picklist,
  pipe,
  string,
} from "valibot";
import type {
  AlertState,
  CardProgress,
  FailureSet,
  QuizRecord,
  Settings,
} from "@/types/userData";
import { restoreFailureSet, useAircraftStore } from "../aircraftStore";
import { LAMP_IDS } from "../alertPanel";
import { restoreAlertState, silenceAurals, useAlertStore } from "../alertStore";
import {
  restoreCardProgress,
  restoreQuizRecords,
  useProgressStore,
} from "../progressStore";
import { setSoundEnabled, useSettingsStore } from "../settingsStore";

/** Binds one storage key to the store that holds its state. */
export interface RecordBinding<State> {
  getState: () => State;
  key: string;
  /** The record in the user's words. */
  label: string;
  restoreState: (state: State) => void;
  schema: GenericSchema<unknown, State>;
  subscribe: (listener: () => void) => () => void;
}

const TimestampSchema = pipe(string(), isoTimestamp());

export const failureSetRecord: RecordBinding<FailureSet> = {
  key: "crosstie.failure-set",
  label: "failures",
  schema: object({
    failedIds: array(string()),
    updatedAt: TimestampSchema,
    guide: optional(object({ scenarioId: string(), stepIndex: number() })),
  }),
  subscribe: useAircraftStore.subscribe,
  getState: () => {
    const { state, updatedAt, guide } = useAircraftStore.getState();
    return {
      failedIds: state.failedIds,
      updatedAt,
      guide: guide
        ? { scenarioId: guide.scenarioId, stepIndex: guide.stepIndex }
        : undefined,
    };
  },
  restoreState: restoreFailureSet,
};

export const alertStateRecord: RecordBinding<AlertState> = {
  key: "crosstie.alert-state",
  label: "mute and lamp state",
  schema: object({
    canceledLampIds: array(picklist(LAMP_IDS)),
    muted: boolean(),
  }),
  subscribe: useAlertStore.subscribe,
  getState: () => {
    const { canceledLampIds, muted } = useAlertStore.getState();
    return { canceledLampIds, muted };
  },
  restoreState: restoreAlertState,
};

export const cardProgressRecord: RecordBinding<readonly CardProgress[]> = {
  key: "crosstie.card-progress",
  label: "explored cards",
  schema: array(
    object({
      cardId: string(),
      explored: boolean(),
      firstOpenedAt: nullable(TimestampSchema),
    })
  ),
  subscribe: useProgressStore.subscribe,
  getState: () => useProgressStore.getState().cardProgress,
  restoreState: restoreCardProgress,
};

export const quizRecord: RecordBinding<readonly QuizRecord[]> = {
  key: "crosstie.quiz-record",
  label: "quiz history",
  schema: array(
    object({
      scenarioId: string(),
      timesSeen: number(),
      lastResult: nullable(picklist(["got", "missed"])),
      lastSeenAt: nullable(TimestampSchema),
    })
  ),
  subscribe: useProgressStore.subscribe,
  getState: () => useProgressStore.getState().quizRecords,
  restoreState: restoreQuizRecords,
};

export const settingsRecord: RecordBinding<Settings> = {
  key: "crosstie.settings",
  label: "settings",
  schema: object({ soundEnabled: boolean() }),
  subscribe: useSettingsStore.subscribe,
  getState: useSettingsStore.getState,
  restoreState: ({ soundEnabled }) => {
    setSoundEnabled(soundEnabled);
    silenceAurals();
  },
};
