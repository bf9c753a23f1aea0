import * as z from 'zod';

import type { KeyValueStore } from '../services/Services';

export const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), data: z.unknown() });

/** Returns undefined for a record that is missing, malformed, of another version or invalid. Never writes. */
export function readRecord<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const text = store.getString(key);
  if (text === undefined) return undefined;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}

/** Throws when `value` is invalid or the store cannot write. */
export function writeRecord<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
  value: Value,
): void {
  store.setString(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data: schema.parse(value) }));
}

export type RecordCollection<Value> = {
  /** Unreadable records are counted, and stay stored unchanged. */
  loadAll(): { records: Value[]; unreadableCount: number };
  save(record: Value): void;
  remove(id: string): void;
};

/** Stores each record under its own key, `<keyPrefix><id>`, so that one bad record affects no other. */
export function createRecordCollection<Value extends { id: string }>(
  store: KeyValueStore,
  keyPrefix: string,
  schema: z.ZodType<Value>,
): RecordCollection<Value> {
  return {
    loadAll() {
      const keys = store.getAllKeys().filter((key) => key.startsWith(keyPrefix));
      const records = keys.flatMap((key) => readRecord(store, key, schema) ?? []);
      return { records, unreadableCount: keys.length - records.length };
    },
    save: (record) => writeRecord(store, keyPrefix + record.id, schema, record),
    remove: (id) => store.remove(keyPrefix + id),
  };
}
