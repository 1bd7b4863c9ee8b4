/** An in-memory `KeyValueStorage`. Put bad JSON in `items`, or set the other fields, to make it misbehave. */
export function createMemoryStorage(initialItems: Record<string, string> = {}) {
  const storage = {
    items: new Map(Object.entries(initialItems)),
    /** Reads return only after this has resolved. */
    readDelay: Promise.resolve(),
    unreadableKeys: new Set<string>(),
    rejectsWrites: false,
    async getItem(key: string) {
      await storage.readDelay;
      if (storage.unreadableKeys.has(key)) {
        throw new Error(`Cannot read key "${key}"`);
      }
      return storage.items.get(key) ?? null;
    },
    setItem(key: string, value: string) {
      if (storage.rejectsWrites) {
        return Promise.reject(new Error(`Cannot write key "${key}"`));
      }
      storage.items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key: string) {
      storage.items.delete(key);
      return Promise.resolve();
    },
  };
  return storage;
}
