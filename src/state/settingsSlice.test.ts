import { createStoreFixture } from '../../test/fixtures/createStoreFixture';
import { DEFAULT_SETTINGS } from '../model/settings';

import { changeSettings } from './settingsSlice';

test('keeps changed settings across a restart', () => {
  const { store, loadStateAfterRestart } = createStoreFixture();

  store.dispatch(changeSettings({ hapticsOn: false, stickDeadZone: 0 }));

  expect(loadStateAfterRestart().settings).toEqual({
    ...DEFAULT_SETTINGS,
    hapticsOn: false,
    stickDeadZone: 0,
  });
});

test('applies a setting that cannot be stored', () => {
  const { store, services } = createStoreFixture();
  services.keyValueStore.failsWrites = true;

  store.dispatch(changeSettings({ pointerSpeed: 9 }));

  expect(store.getState().settings.pointerSpeed).toBe(9);
});

test('shows an error when a setting cannot be stored', () => {
  const { store, services } = createStoreFixture();
  services.keyValueStore.failsWrites = true;

  store.dispatch(changeSettings({ pointerSpeed: 9 }));

  expect(services.shownToasts).toEqual(["Couldn't save this setting. Free up some storage and try again."]);
});
