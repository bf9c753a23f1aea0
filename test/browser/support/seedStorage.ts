import type { BrowserContext } from '@playwright/test';

import { createMemoryStore } from '../../../dev/fakes/createFakeKeyValueStore';
import { APP_KEY_PREFIX } from '../../../dev/phone/browserStorage';
import type { Device } from '../../../src/model/device';
import type { Layout } from '../../../src/model/layout';
import type { Settings } from '../../../src/model/settings';
import { createStorage } from '../../../src/storage/createStorage';

export type StoredRecords = {
  settings?: Partial<Settings>;
  layouts?: Layout[];
  devices?: Device[];
  /** Raw strings by key, for records that the app would not write. */
  storedValues?: Record<string, string>;
};

/** Replaces the stored data. The records are written by the app's own storage code, so they must be valid. */
export async function seedStorage(
  context: BrowserContext,
  origin: string,
  records: StoredRecords,
): Promise<void> {
  const store = createMemoryStore(records.storedValues);
  const storage = createStorage(store);
  storage.saveSettings(records.settings ?? {});
  for (const layout of records.layouts ?? []) storage.layouts.save(layout);
  for (const device of records.devices ?? []) storage.devices.save(device);

  const localStorage = store
    .getAllKeys()
    .map((key) => ({ name: APP_KEY_PREFIX + key, value: store.getString(key) ?? '' }));
  await context.setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
}
