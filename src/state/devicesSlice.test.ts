import { FAKE_START_DATE } from '../../dev/fakes/createFakeServices';
import { createStoreFixture } from '../../test/fixtures/createStoreFixture';
import { BEDROOM_TV, RASPBERRY_PI } from '../../test/fixtures/devices';

import { forgetDevice, saveConnectedDevice, selectLastDevice, selectSavedDevices } from './devicesSlice';

test('keeps the last connected device and its connection time across a restart', () => {
  const { store, loadStateAfterRestart } = createStoreFixture();

  store.dispatch(saveConnectedDevice(BEDROOM_TV));

  expect(selectLastDevice(loadStateAfterRestart())).toEqual({
    ...BEDROOM_TV,
    lastConnectedAt: FAKE_START_DATE.toISOString(),
  });
});

test('removes only the forgotten device from storage', () => {
  const { store, loadStateAfterRestart } = createStoreFixture();
  store.dispatch(saveConnectedDevice(BEDROOM_TV));
  store.dispatch(saveConnectedDevice(RASPBERRY_PI));

  store.dispatch(forgetDevice(BEDROOM_TV.id));

  expect(selectSavedDevices(loadStateAfterRestart())).toMatchObject([{ name: RASPBERRY_PI.name }]);
});

test('clears the last device ID when that device is forgotten', () => {
  const { store, loadStateAfterRestart } = createStoreFixture();
  store.dispatch(saveConnectedDevice(BEDROOM_TV));

  store.dispatch(forgetDevice(BEDROOM_TV.id));

  expect(loadStateAfterRestart().settings.lastDeviceId).toBeNull();
});

test('shows an error when a device cannot be stored', () => {
  const { store, services } = createStoreFixture();
  services.keyValueStore.failsWrites = true;

  store.dispatch(saveConnectedDevice(BEDROOM_TV));

  expect(services.shownToasts).toContain("Couldn't remember this device. Free up some storage and try again.");
});
