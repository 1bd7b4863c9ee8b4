import debounce from "lodash.debounce";
import type { KeyValueStorage } from "@/services/services";
import { finishLoading, reportStorageProblem } from "../storageStatusStore";
import {
  alertStateRecord,
  cardProgressRecord,
  failureSetRecord,
  quizRecord,
  type RecordBinding,
  settingsRecord,
} from "./records";
import { parseStoredRecord, serializeRecord } from "./storedRecord";

const WRITE_DELAY_MS = 300;
const MAXIMUM_WRITE_DELAY_MS = 2000;

interface Persistence {
  /** Writes pending changes now. */
  flushWrites: () => void;
  /** Writes pending changes and stops following the stores. */
  stopWriting: () => void;
}

function persistRecord<State>(
  storage: KeyValueStorage,
  record: RecordBinding<State>
): Persistence & { loading: Promise<void> } {
  // Nothing is written over a record that has not been read, or that may be intact.
  let isWritable = false;
  let storedText: string | null = null;

  function writeRecord(): void {
    const text = serializeRecord(record.getState());
    if (isWritable && text !== storedText) {
      storedText = text;
      // After a failed write the state stays in memory, and the next change writes it again.
      storage.setItem(record.key, text).catch(() => {
        storedText = null;
      });
    }
  }

  const scheduleWrite = debounce(writeRecord, WRITE_DELAY_MS, {
    maxWait: MAXIMUM_WRITE_DELAY_MS,
  });

  function applyStoredText(text: string | null): void {
    const result = parseStoredRecord(text, record.schema);
    if (result.status === "valid") {
      record.restoreState(result.state);
    } else if (result.status !== "missing") {
      reportStorageProblem({ recordLabel: record.label, cause: result.status });
    }
    isWritable = result.status !== "newer-version";
    storedText = text;
    scheduleWrite();
  }

  const unsubscribe = record.subscribe(scheduleWrite);
  return {
    loading: storage
      .getItem(record.key)
      .then(applyStoredText, () =>
        reportStorageProblem({ recordLabel: record.label, cause: "read-error" })
      ),
    flushWrites: scheduleWrite.flush,
    stopWriting: () => {
      unsubscribe();
      scheduleWrite.flush();
    },
  };
}

/** Loads each record into its store, then saves the store's changes. */
export function startPersistence(storage: KeyValueStorage): Persistence {
  const records = [
    persistRecord(storage, failureSetRecord),
    persistRecord(storage, alertStateRecord),
    persistRecord(storage, cardProgressRecord),
    persistRecord(storage, quizRecord),
    persistRecord(storage, settingsRecord),
  ];
  Promise.all(records.map(({ loading }) => loading)).then(finishLoading);
  return {
    flushWrites: () => {
      for (const record of records) {
        record.flushWrites();
      }
    },
    stopWriting: () => {
      for (const record of records) {
        record.stopWriting();
      }
    },
  };
}
