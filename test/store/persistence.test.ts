import {
  toggleComponent,
  undoLastChange,
  useAircraftStore,
} from "@/store/aircraftStore";
import { cancelLamp, setMuted, useAlertStore } from "@/store/alertStore";
import { startPersistence } from "@/store/persistence/startPersistence";
import {
  markCardExplored,
  recordQuizResult,
  useProgressStore,
} from "@/store/progressStore";
import { setSoundEnabled, useSettingsStore } from "@/store/settingsStore";
import { useStorageStatusStore } from "@/store/storageStatusStore";
import { VERSION_1_ITEMS } from "@/test/fixtures/storageVersion1";
import { createMemoryStorage } from "@/test/support/memoryStorage";
import { resetStores } from "@/test/support/resetStores";
import {
  createFailureItems,
  createStoredItems,
} from "@/test/support/storedItems";
import {
  blockReads,
  createQuizRecord,
  readStoredState,
} from "@/test/support/storedState";

const DEFAULT_VALUES = {
  "failure-set": [],
  "alert-state": { canceledLampIds: [], muted: false },
  "card-progress": [],
  "quiz-record": [],
  settings: { soundEnabled: true },
};

const VERSION_1_VALUES = {
  "failure-set": ["electrical.generator.l1", "fire.engine-fire.left"],
  "alert-state": { canceledLampIds: ["masterWarning"], muted: true },
  "card-progress": ["electrical"],
  "quiz-record": [["dual-engine-failure", 2, "missed"]],
  settings: { soundEnabled: false },
};

let persistence;

function readStoreValues() {
  const { canceledLampIds, muted } = useAlertStore.getState();
  const { cardProgress, quizRecords } = useProgressStore.getState();
  return {
    "failure-set": useAircraftStore.getState().state.failedIds,
    "alert-state": { canceledLampIds, muted },
    "card-progress": cardProgress.map(({ cardId }) => cardId),
    "quiz-record": quizRecords.map((record) => [
      record.scenarioId,
      record.timesSeen,
      record.lastResult,
    ]),
    settings: useSettingsStore.getState(),
  };
}

function listProblemCauses() {
  return useStorageStatusStore.getState().problems.map(({ cause }) => cause);
}

async function startProcess(storage) {
  persistence?.stopWriting();
  resetStores();
  jest.spyOn(storage, "setItem");
  persistence = startPersistence(storage);
  await jest.runAllTimersAsync();
  return storage;
}

async function changeEveryRecord() {
  toggleComponent("apu.engine");
  setMuted(!useAlertStore.getState().muted);
  markCardExplored("apu");
  recordQuizResult("dual-engine-failure", "got");
  setSoundEnabled(!useSettingsStore.getState().soundEnabled);
  await jest.runAllTimersAsync();
}

jest.useFakeTimers();

describe("reading", () => {
  it("loads version 1 data without a notice or a write", async () => {
    const storage = await startProcess(createMemoryStorage(VERSION_1_ITEMS));
    expect(readStoreValues()).toEqual(VERSION_1_VALUES);
    expect(listProblemCauses()).toEqual([]);
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  it("drops unknown ids and parts that cannot fail, and keeps the rest", async () => {
    await startProcess(
      createMemoryStorage({
        ...createFailureItems([
          "engine.third",
          "hydraulic.system.left",
          "engine.left",
        ]),
        ...createStoredItems({
          "card-progress": ["galley", "fuel"].map((cardId) => ({
            cardId,
            explored: true,
            firstOpenedAt: null,
          })),
          "quiz-record": [
            createQuizRecord("removed-scenario", "got"),
            createQuizRecord("dual-engine-failure", "got"),
          ],
        }),
      })
    );
    expect(readStoreValues()).toMatchObject({
      "failure-set": ["engine.left"],
      "card-progress": ["fuel"],
      "quiz-record": [["dual-engine-failure", 1, "got"]],
    });
    expect(listProblemCauses()).toEqual([]);
  });
});

describe.each(Object.keys(DEFAULT_VALUES))("the %s record", (recordName) => {
  const key = `crosstie.${recordName}`;
  const valuesWithoutRecord = {
    ...VERSION_1_VALUES,
    [recordName]: DEFAULT_VALUES[recordName],
  };

  it("takes its default without a notice when it is missing", async () => {
    const storage = createMemoryStorage(VERSION_1_ITEMS);
    storage.items.delete(key);
    await startProcess(storage);
    expect(readStoreValues()).toEqual(valuesWithoutRecord);
    expect(listProblemCauses()).toEqual([]);
  });

  it.each([
    ["truncated", VERSION_1_ITEMS[key].slice(0, -9)],
    ["empty", ""],
    ["without an envelope", "null"],
    ["without a state", '{"version":1}'],
    ["of the wrong shape", '{"version":1,"state":[{"failedIds":7}]}'],
  ])("is reset alone, with a notice on one launch only, when it is %s", async (_, text) => {
    const storage = await startProcess(
      createMemoryStorage({ ...VERSION_1_ITEMS, [key]: text })
    );
    expect(listProblemCauses()).toEqual(["invalid"]);
    expect(readStoreValues()).toEqual(valuesWithoutRecord);
    await startProcess(storage);
    expect(listProblemCauses()).toEqual([]);
    expect(readStoreValues()).toEqual(valuesWithoutRecord);
  });

  it.each([
    [
      "newer-version",
      (storage) => storage.items.set(key, '{"version":2,"entries":[]}'),
    ],
    ["read-error", (storage) => storage.unreadableKeys.add(key)],
  ])("is the only one not written after a %s", async (cause, prepareStorage) => {
    const storage = createMemoryStorage(VERSION_1_ITEMS);
    prepareStorage(storage);
    await startProcess(storage);
    expect(readStoreValues()).toEqual(valuesWithoutRecord);
    expect(listProblemCauses()).toEqual([cause]);
    await changeEveryRecord();
    expect(storage.setItem).toHaveBeenCalledTimes(4);
    expect(storage.setItem).not.toHaveBeenCalledWith(key, expect.anything());
  });
});

describe("slow storage", () => {
  let storage;
  let unblockReads;

  beforeEach(async () => {
    storage = createMemoryStorage(VERSION_1_ITEMS);
    unblockReads = blockReads(storage);
    await startProcess(storage);
    await changeEveryRecord();
  });

  it("writes nothing before the read returns, even on a flush", () => {
    toggleComponent("engine.left");
    persistence.flushWrites();
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  it("saves the progress made during the read together with the saved progress", async () => {
    unblockReads();
    await jest.runAllTimersAsync();
    await startProcess(storage);
    expect(readStoreValues()).toEqual({
      ...VERSION_1_VALUES,
      "card-progress": ["electrical", "apu"],
      "quiz-record": [["dual-engine-failure", 3, "got"]],
    });
  });

  it("lets Undo bring back the failures set during the read", async () => {
    unblockReads();
    await jest.runAllTimersAsync();
    undoLastChange();
    expect(readStoreValues()["failure-set"]).toEqual(["apu.engine"]);
  });
});

it("does not apply the cancellation of a cleared warning to a new one raised during a slow read", async () => {
  const storage = await startProcess(createMemoryStorage());
  toggleComponent("fire.apu-fire");
  cancelLamp("masterWarning");
  toggleComponent("fire.apu-fire");
  const unblockReads = blockReads(storage);
  await startProcess(storage);
  toggleComponent("fire.engine-fire.left");
  unblockReads();
  await jest.runAllTimersAsync();
  expect(useAlertStore.getState().canceledLampIds).toEqual([]);
});

describe("writing", () => {
  let storage;

  beforeEach(async () => {
    storage = await startProcess(createMemoryStorage());
    storage.setItem.mockClear();
  });

  it("saves a change made before persistence started", async () => {
    persistence.stopWriting();
    storage.items.clear();
    markCardExplored("apu");
    persistence = startPersistence(storage);
    await jest.runAllTimersAsync();
    expect(readStoredState(storage, "card-progress")).toMatchObject([
      { cardId: "apu" },
    ]);
  });

  it("gives every record back on the next launch", async () => {
    await changeEveryRecord();
    await startProcess(storage);
    expect(readStoreValues()).toEqual({
      "failure-set": ["apu.engine"],
      "alert-state": { canceledLampIds: [], muted: true },
      "card-progress": ["apu"],
      "quiz-record": [["dual-engine-failure", 1, "got"]],
      settings: { soundEnabled: false },
    });
  });

  it("saves rapid taps in one write", async () => {
    const failedIds = ["apu.engine", "engine.left", "engine.right"];
    for (const id of failedIds) {
      toggleComponent(id);
      jest.advanceTimersByTime(100);
    }
    await jest.runAllTimersAsync();
    expect(storage.setItem).toHaveBeenCalledTimes(1);
    expect(readStoredState(storage, "failure-set").failedIds).toEqual(
      failedIds
    );
  });

  it("saves while taps continue without a pause", () => {
    for (let tapIndex = 0; tapIndex < 50; tapIndex++) {
      toggleComponent("engine.left");
      jest.advanceTimersByTime(100);
    }
    expect(storage.setItem).toHaveBeenCalled();
  });

  it("keeps the state after a failed write and saves it with the next change", async () => {
    storage.rejectsWrites = true;
    await changeEveryRecord();
    expect(listProblemCauses()).toEqual([]);
    storage.rejectsWrites = false;
    toggleComponent("engine.left");
    await jest.runAllTimersAsync();
    expect(readStoredState(storage, "failure-set").failedIds).toEqual([
      "apu.engine",
      "engine.left",
    ]);
  });
});
