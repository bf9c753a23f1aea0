import * as fc from 'fast-check';

import { createStoreFixture } from '../../test/fixtures/createStoreFixture';
import { layoutArbitrary } from '../../test/fixtures/layoutArbitrary';
import { createCustomLayout, createLayoutFileText } from '../../test/fixtures/layouts';
import { CLASSIC_LAYOUT_ID } from '../model/presets';
import { MAX_IMPORT_BYTES } from '../storage/layoutFile';

import { selectCustomLayouts, selectLayoutById } from './layoutsSlice';
import { exportLayouts, importLayouts } from './layoutTransfer';

const fighter = createCustomLayout('Fighter');
const racer = createCustomLayout('Racer');

test('export then import on another phone is lossless', async () => {
  const layoutsArbitrary = fc.uniqueArray(layoutArbitrary, {
    minLength: 1,
    maxLength: 4,
    comparator: (first, second) =>
      first.id === second.id ||
      first.name.normalize().toLowerCase() === second.name.normalize().toLowerCase(),
  });

  await fc.assert(
    fc.asyncProperty(layoutsArbitrary, async (layouts) => {
      const source = createStoreFixture({ layouts });
      const target = createStoreFixture();

      await source.store.dispatch(exportLayouts(selectCustomLayouts(source.store.getState()), 'All'));
      const { fileName, text } = source.services.files.sharedFiles[0]!;
      target.services.files.queuePickedFile(fileName, text);
      await target.store.dispatch(importLayouts());

      const state = target.loadStateAfterRestart();
      expect(layouts.map(({ id }) => selectLayoutById(state, id))).toEqual(layouts);
    }),
  );
}, 60_000);

test('imports a layout whose name and ID exist as a renamed layout beside the original', async () => {
  const { store, services, loadStateAfterRestart } = createStoreFixture({ layouts: [fighter] });
  const elements = fighter.elements.slice(1);
  services.files.queuePickedFile('layouts.json', createLayoutFileText([{ ...fighter, elements }]));

  await store.dispatch(importLayouts());

  expect(selectCustomLayouts(loadStateAfterRestart())).toEqual([
    fighter,
    { ...fighter, id: expect.not.stringMatching(fighter.id), name: 'Fighter (2)', elements },
  ]);
});

test('counts the renamed layouts', async () => {
  const { store, services } = createStoreFixture({ layouts: [fighter] });
  services.files.queuePickedFile('layouts.json', createLayoutFileText([fighter, racer]));

  expect(await store.dispatch(importLayouts())).toMatchObject({ status: 'imported', renamedCount: 1 });
});

test('keeps both layouts of a file that share an ID', async () => {
  const { store, services, loadStateAfterRestart } = createStoreFixture();
  services.files.queuePickedFile(
    'layouts.json',
    createLayoutFileText([fighter, { ...racer, id: fighter.id }]),
  );

  await store.dispatch(importLayouts());

  expect(selectCustomLayouts(loadStateAfterRestart())).toMatchObject([
    { name: 'Fighter' },
    { name: 'Racer' },
  ]);
});

test("gives a new ID to a layout that has a preset's ID", async () => {
  const { store, services } = createStoreFixture();
  services.files.queuePickedFile(
    'layouts.json',
    createLayoutFileText([{ ...fighter, id: CLASSIC_LAYOUT_ID }]),
  );

  await store.dispatch(importLayouts());

  expect(selectCustomLayouts(store.getState())).toEqual([
    { ...fighter, id: expect.not.stringMatching(CLASSIC_LAYOUT_ID) },
  ]);
});

test('does not overwrite an unreadable record with the same ID', async () => {
  const key = `layout/${fighter.id}`;
  const { store, services } = createStoreFixture({ storedValues: { [key]: '{"version":2}' } });
  services.files.queuePickedFile('layouts.json', createLayoutFileText([fighter]));

  const outcome = await store.dispatch(importLayouts());

  expect(outcome.status).toBe('imported');
  expect(services.keyValueStore.getString(key)).toBe('{"version":2}');
});

test('imports nothing when a later layout is invalid', async () => {
  const { store, services, loadStateAfterRestart } = createStoreFixture();
  services.files.queuePickedFile('layouts.json', createLayoutFileText([fighter, { ...racer, elements: [] }]));

  const outcome = await store.dispatch(importLayouts());

  expect(outcome.status).toBe('failed');
  expect(selectCustomLayouts(loadStateAfterRestart())).toEqual([]);
});

test('imports nothing when the second write fails', async () => {
  const { store, services, loadStateAfterRestart } = createStoreFixture({ layouts: [fighter] });
  const { setString } = services.keyValueStore;
  jest.spyOn(services.keyValueStore, 'setString').mockImplementationOnce((key, value) => {
    setString(key, value);
    services.keyValueStore.failsWrites = true;
  });
  services.files.queuePickedFile('layouts.json', createLayoutFileText([fighter, racer]));

  const outcome = await store.dispatch(importLayouts());

  expect(outcome).toEqual({ status: 'failed', failureMessage: expect.stringContaining("couldn't be saved") });
  expect(selectCustomLayouts(store.getState())).toEqual([fighter]);
  expect(selectCustomLayouts(loadStateAfterRestart())).toEqual([fighter]);
});

test('refuses a file over 5 MB without reading it', async () => {
  const { store, services } = createStoreFixture();
  const readBytes = jest.fn();
  services.files.pickFile = async () => ({ name: 'video.mp4', sizeBytes: MAX_IMPORT_BYTES + 1, readBytes });

  const outcome = await store.dispatch(importLayouts());

  expect(outcome).toEqual({ status: 'failed', failureMessage: expect.stringContaining('larger than 5 MB') });
  expect(readBytes).not.toHaveBeenCalled();
});

test('imports a file of exactly 5 MB with another extension', async () => {
  const { store, services } = createStoreFixture();
  services.files.queuePickedFile('DOC-0001.bin', createLayoutFileText([fighter]).padEnd(MAX_IMPORT_BYTES));

  await store.dispatch(importLayouts());

  expect(selectCustomLayouts(store.getState())).toEqual([fighter]);
});

test('reports a file that cannot be opened', async () => {
  const { store, services } = createStoreFixture();
  services.files.pickFile = () => Promise.reject(new Error('provider is offline'));

  expect(await store.dispatch(importLayouts())).toEqual({
    status: 'failed',
    failureMessage: expect.stringContaining("couldn't be opened"),
  });
});

test('reports a cancelled file picker as no failure', async () => {
  const { store } = createStoreFixture();

  expect(await store.dispatch(importLayouts())).toEqual({ status: 'cancelled' });
});

test('shows an error when an export fails', async () => {
  const { store, services } = createStoreFixture();
  services.files.shareJsonFile = () => Promise.reject(new Error('no space left on device'));

  await store.dispatch(exportLayouts([fighter], fighter.name));

  expect(services.shownToasts).toEqual(["Couldn't export. Free up some storage and try again."]);
});
