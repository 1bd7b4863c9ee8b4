/** Storage items in the version 1 format, from states keyed by record name. */
export function createStoredItems(stateByRecordName) {
  return Object.fromEntries(
    Object.entries(stateByRecordName).map(([recordName, state]) => [
      `crosstie.${recordName}`,
      JSON.stringify({ version: 1, state }),
    ])
  );
}

export function createFailureItems(failedIds) {
  return createStoredItems({
    "failure-set": { failedIds, updatedAt: "2027-01-01T00:00:00.000Z" },
  });
}
