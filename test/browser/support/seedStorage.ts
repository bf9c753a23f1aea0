import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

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

/** Replaces the stored data at the next page load. The records are written by the app's own storage code, so they must be valid. */
export async function seedStorage(page: Page, records: StoredRecords): Promise<void> {
  const store = createMemoryStore(records.storedValues);
  const storage = createStorage(store);
  storage.saveSettings(records.settings ?? {});
  for (const layout of records.layouts ?? []) storage.layouts.save(layout);
  for (const device of records.devices ?? []) storage.devices.save(device);

  const entries = store
    .getAllKeys()
    .map((key) => [APP_KEY_PREFIX + key, store.getString(key) ?? ''] as const);
  // `setStorageState` writes from a temporary page, and loses the last of many records when that page closes.
  await page.addInitScript(
    (seed) => {
      if (sessionStorage.getItem(seed.id)) return;
      sessionStorage.setItem(seed.id, 'applied');
      localStorage.clear();
      for (const [key, value] of seed.entries) localStorage.setItem(key, value);
    },
    { id: randomUUID(), entries },
  );
}
