import { FAKE_START_DATE } from '../../dev/fakes/createFakeServices';
import { createStoreFixture } from '../../test/fixtures/createStoreFixture';
import { SAVED_COMPUTER, SAVED_TV } from '../../test/fixtures/devices';

import { forgetDevice, saveConnectedDevice, selectLastDevice, selectSavedDevices } from './devicesSlice';

test('keeps the last connected device and its connection time across a restart', () => {
  const { store, loadStateAfterRestart } = createStoreFixture();

  store.dispatch(saveConnectedDevice(SAVED_TV));

  expect(selectLastDevice(loadStateAfterRestart())).toEqual({
    ...SAVED_TV,
    lastConnectedAt: FAKE_START_DATE.toISOString(),
  });
});

test('removes only the forgotten device from storage', () => {
  const { store, loadStateAfterRestart } = createStoreFixture();
  store.dispatch(saveConnectedDevice(SAVED_TV));
  store.dispatch(saveConnectedDevice(SAVED_COMPUTER));

  store.dispatch(forgetDevice(SAVED_TV.id));

  expect(selectSavedDevices(loadStateAfterRestart())).toMatchObject([{ name: SAVED_COMPUTER.name }]);
});

test('clears the last device ID when that device is forgotten', () => {
  const { store, loadStateAfterRestart } = createStoreFixture();
  store.dispatch(saveConnectedDevice(SAVED_TV));

  store.dispatch(forgetDevice(SAVED_TV.id));

  expect(loadStateAfterRestart().settings.lastDeviceId).toBeNull();
});

test('shows an error when a device cannot be stored', () => {
  const { store, services } = createStoreFixture();
  services.keyValueStore.failsWrites = true;

  store.dispatch(saveConnectedDevice(SAVED_TV));

  expect(services.shownToasts).toContain(
    "Couldn't remember this device. Free up some storage and try again.",
  );
});
