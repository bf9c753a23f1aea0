import { createStoreFixture } from '../../test/fixtures/createStoreFixture';
import { createCustomLayout } from '../../test/fixtures/layouts';
import { CLASSIC_LAYOUT_ID, PRESET_LAYOUTS, PRESETS } from '../model/presets';

import {
  deleteLayout,
  duplicateLayout,
  renameLayout,
  saveLayout,
  selectCurrentLayout,
  selectCustomLayoutNames,
  selectCustomLayouts,
} from './layoutsSlice';
import { changeSettings } from './settingsSlice';

const fighter = createCustomLayout('Fighter');
const { elements } = fighter;

test('keeps a saved layout across a restart', () => {
  const { store, loadStateAfterRestart } = createStoreFixture();

  store.dispatch(saveLayout({ name: 'Racer', elements }));

  expect(selectCustomLayouts(loadStateAfterRestart())).toMatchObject([{ name: 'Racer', elements }]);
});

test('lists the newest layout first', () => {
  const { store } = createStoreFixture({ layouts: [fighter] });

  store.dispatch(saveLayout({ name: 'Racer', elements }));

  expect(selectCustomLayoutNames(store.getState())).toEqual(['Racer', 'Fighter']);
});

test('orders layouts with the same creation time by name', () => {
  const { store } = createStoreFixture({ layouts: [createCustomLayout('Fighter (2)'), fighter] });

  expect(selectCustomLayoutNames(store.getState())).toEqual(['Fighter', 'Fighter (2)']);
});

test('changes only the name and the update time on a rename', () => {
  const { store, services } = createStoreFixture({ layouts: [fighter] });

  store.dispatch(renameLayout(fighter, 'Brawler'));

  expect(selectCustomLayouts(store.getState())).toEqual([
    { ...fighter, name: 'Brawler', updatedAt: services.getDate().toISOString() },
  ]);
});

test('shows an error when a write fails', () => {
  const { store, services } = createStoreFixture();
  services.keyValueStore.failsWrites = true;

  const savedLayout = store.dispatch(saveLayout({ name: 'Racer', elements }));

  expect(savedLayout).toBeNull();
  expect(services.shownToasts).toEqual(["Couldn't save the layout. Free up some storage and try again."]);
});

test('keeps the previous layout when a write fails', () => {
  const { store, services } = createStoreFixture({ layouts: [fighter] });
  services.keyValueStore.failsWrites = true;

  store.dispatch(saveLayout({ name: 'Brawler', elements }, fighter.id));

  expect(selectCustomLayouts(store.getState())).toEqual([fighter]);
});

test.each(PRESET_LAYOUTS)('duplicates the $name preset as a stored custom layout', (preset) => {
  const { store, loadStateAfterRestart } = createStoreFixture();

  store.dispatch(duplicateLayout(preset));

  expect(selectCustomLayouts(loadStateAfterRestart())).toMatchObject([
    { name: `${preset.name} copy`, kind: 'custom', presetKey: null, elements: preset.elements },
  ]);
});

test('removes a deleted layout from storage', () => {
  const { store, loadStateAfterRestart } = createStoreFixture({ layouts: [fighter] });

  store.dispatch(deleteLayout(fighter.id));

  expect(selectCustomLayouts(loadStateAfterRestart())).toEqual([]);
});

test('makes Classic current when the current layout is deleted', () => {
  const { store } = createStoreFixture({ layouts: [fighter] });
  store.dispatch(changeSettings({ currentLayoutId: fighter.id }));

  store.dispatch(deleteLayout(fighter.id));

  expect(store.getState().settings.currentLayoutId).toBe(CLASSIC_LAYOUT_ID);
});

test('keeps the current layout when another is deleted', () => {
  const { store } = createStoreFixture({ layouts: [fighter] });
  store.dispatch(changeSettings({ currentLayoutId: PRESETS.racing.id }));

  store.dispatch(deleteLayout(fighter.id));

  expect(selectCurrentLayout(store.getState())).toEqual(PRESETS.racing);
});

test("selects Classic when the current layout's record is unreadable", () => {
  const { store } = createStoreFixture({ storedValues: { [`layout/${fighter.id}`]: '{' } });

  store.dispatch(changeSettings({ currentLayoutId: fighter.id }));

  expect(selectCurrentLayout(store.getState())).toEqual(PRESETS.classic);
});
