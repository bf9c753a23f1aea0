import type { KeyValueStore } from '../../src/services/Services';

export type FakeKeyValueStore = KeyValueStore & {
  /** While true, `setString` throws and stores nothing, as on a full disk. */
  failsWrites: boolean;
};

export function createMemoryStore(initialValues: Record<string, string> = {}): KeyValueStore {
  const valuesByKey = new Map(Object.entries(initialValues));

  return {
    getAllKeys: () => [...valuesByKey.keys()],
    getString: (key) => valuesByKey.get(key),
    setString(key, value) {
      valuesByKey.set(key, value);
    },
    remove(key) {
      valuesByKey.delete(key);
    },
  };
}

export function createFakeKeyValueStore(
  backingStore: KeyValueStore = createMemoryStore(),
): FakeKeyValueStore {
  const store: FakeKeyValueStore = {
    ...backingStore,
    failsWrites: false,
    setString(key, value) {
      if (store.failsWrites) throw new Error(`simulated write failure for key ${key}`);
      backingStore.setString(key, value);
    },
  };
  return store;
}
