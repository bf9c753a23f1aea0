import { createMemoryStore } from '../../dev/fakes/createFakeKeyValueStore';
import { createCustomLayout } from '../../test/fixtures/layouts';
import { DEFAULT_SETTINGS } from '../model/settings';

import { createStorage } from './createStorage';

const fighter = createCustomLayout('Fighter');
const racer = createCustomLayout('Racer');

describe.each([
  ['truncated JSON', '{"version":1,"data":{"id"'],
  ['an empty text', ''],
  ['a newer version', JSON.stringify({ version: 2, data: racer })],
  ['invalid data', JSON.stringify({ version: 1, data: { ...racer, elements: [] } })],
  ["another layout's ID", JSON.stringify({ version: 1, data: fighter })],
])('a layout record with %s', (_fault, text) => {
  const key = `layout/${racer.id}`;

  test('is counted, and the other layouts load', () => {
    const { layouts } = createStorage(createMemoryStore({ [key]: text }));
    layouts.save(fighter);

    expect(layouts.loadAll()).toEqual({ records: [fighter], unreadableCount: 1 });
  });

  test('stays stored unchanged', () => {
    const store = createMemoryStore({ [key]: text });
    const { layouts } = createStorage(store);

    layouts.loadAll();
    layouts.save(fighter);

    expect(store.getString(key)).toBe(text);
  });
});

test('refuses to replace a layout with an invalid one', () => {
  const { layouts } = createStorage(createMemoryStore());
  layouts.save(fighter);

  expect(() => layouts.save({ ...fighter, name: '' })).toThrow();
  expect(layouts.loadAll().records).toEqual([fighter]);
});

test('loads the default settings from an empty store', () => {
  expect(createStorage(createMemoryStore()).loadSettings()).toEqual(DEFAULT_SETTINGS);
});

test('uses the default for an out-of-range setting, and keeps the other settings', () => {
  const storage = createStorage(createMemoryStore({ 'setting/buttonScale': '{"version":1,"data":9}' }));
  storage.saveSettings({ pointerSpeed: 8 });

  expect(storage.loadSettings()).toEqual({ ...DEFAULT_SETTINGS, pointerSpeed: 8 });
});

test.each(['currentLayoutId', 'lastDeviceId'])('uses the default for a %s that is not an ID', (name) => {
  // As a key, this value would select a member of Object.prototype instead of a record.
  const store = createMemoryStore({ [`setting/${name}`]: '{"version":1,"data":"constructor"}' });

  expect(createStorage(store).loadSettings()).toEqual(DEFAULT_SETTINGS);
});
