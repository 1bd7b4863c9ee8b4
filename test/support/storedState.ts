/** The state that `storage` holds for `recordName`, or undefined without a record. */
export function readStoredState(storage, recordName) {
  return JSON.parse(storage.items.get(`crosstie.${recordName}`) ?? "{}").state;
}

/** Blocks the reads of `storage` until the returned function is called. */
export function blockReads(storage) {
  let unblockReads;
  storage.readDelay = new Promise((resolve) => {
    unblockReads = resolve;
  });
  return unblockReads;
}

/** A record of a scenario last seen on `dayOfMonth` in December 2026. */
export function createQuizRecord(scenarioId, lastResult, dayOfMonth = 1) {
  const lastSeenAt = new Date(Date.UTC(2026, 11, dayOfMonth)).toISOString();
  return { scenarioId, timesSeen: 1, lastResult, lastSeenAt };
}
