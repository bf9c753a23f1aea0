import * as z from 'zod';

import { deviceSchema, type Device } from '../model/device';
import type { Layout } from '../model/layout';
import { customLayoutSchema, unsavedDraftSchema, type UnsavedDraft } from '../model/layoutSchema';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../model/settings';
import type { KeyValueStore } from '../services/Services';

import {
  createRecordCollection,
  readRecord,
  writeRecord,
  type RecordCollection,
} from './createRecordCollection';

const SETTING_KEY_PREFIX = 'setting/';

export type Storage = {
  layouts: RecordCollection<Layout>;
  unsavedDrafts: RecordCollection<UnsavedDraft>;
  devices: RecordCollection<Device>;
  /** A setting that is missing or unreadable has its default value. */
  loadSettings(): Settings;
  saveSettings(changes: Partial<Settings>): void;
};

export function createStorage(store: KeyValueStore): Storage {
  const settingSchemas: [string, z.ZodType][] = Object.entries(settingsSchema.shape);

  return {
    // Every layout is validated at start-up, which the compiled schema does several times faster.
    layouts: createRecordCollection<Layout>(store, 'layout/', z.compile(customLayoutSchema)),
    unsavedDrafts: createRecordCollection(store, 'draft/', unsavedDraftSchema),
    devices: createRecordCollection(store, 'device/', deviceSchema),
    loadSettings() {
      const storedEntries = settingSchemas
        .map(([name, schema]) => [name, readRecord(store, SETTING_KEY_PREFIX + name, schema)])
        .filter(([, value]) => value !== undefined);
      return { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries) };
    },
    saveSettings(changes: Record<string, unknown>) {
      for (const [name, schema] of settingSchemas) {
        if (name in changes) writeRecord(store, SETTING_KEY_PREFIX + name, schema, changes[name]);
      }
    },
  };
}
