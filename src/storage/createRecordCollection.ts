import * as z from 'zod';

import type { KeyValueStore } from '../services/Services';

const STORAGE_FORMAT_VERSION = 1;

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
  load(id: string): Value | undefined;
  /** Includes the IDs of unreadable records. */
  getAllIds(): string[];
  save(record: Value): void;
  /** Saves records whose IDs are unused. When a write throws, removes those already written and rethrows. */
  addAll(records: readonly Value[]): void;
  remove(id: string): void;
};

/** Stores each record under its own key, `<keyPrefix><id>`, so that one bad record affects no other. */
export function createRecordCollection<Value extends { id: string }>(
  store: KeyValueStore,
  keyPrefix: string,
  schema: z.ZodType<Value>,
): RecordCollection<Value> {
  function getAllIds(): string[] {
    const keys = store.getAllKeys().filter((key) => key.startsWith(keyPrefix));
    return keys.map((key) => key.slice(keyPrefix.length));
  }

  function load(id: string): Value | undefined {
    const record = readRecord(store, keyPrefix + id, schema);
    // A record under another ID's key could be neither replaced nor removed.
    return record?.id === id ? record : undefined;
  }

  function loadAll(): { records: Value[]; unreadableCount: number } {
    const ids = getAllIds();
    const records = ids.flatMap((id) => load(id) ?? []);
    return { records, unreadableCount: ids.length - records.length };
  }

  function save(record: Value): void {
    writeRecord(store, keyPrefix + record.id, schema, record);
  }

  function remove(id: string): void {
    store.remove(keyPrefix + id);
  }

  function addAll(records: readonly Value[]): void {
    const writtenIds: string[] = [];
    try {
      for (const record of records) {
        save(record);
        writtenIds.push(record.id);
      }
    } catch (error) {
      writtenIds.forEach(remove);
      throw error;
    }
  }

  return { getAllIds, load, loadAll, save, remove, addAll };
}
