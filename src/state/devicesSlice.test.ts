import { FAKE_START_DATE } from '../../dev/fakes/createFakeServices';
import { createStoreFixture } from '../../test/fixtures/createStoreFixture';
import type { Device } from '../model/device';

import { forgetDevice, saveConnectedDevice, selectLastDevice, selectSavedDevices } from './devicesSlice';

const bedroomTv: Device = {
  id: 'A4:77:33:10:20:30',
  name: 'Bedroom TV',
  type: 'tv',
  lastConnectedAt: null,
  source: 'bluetooth',
};
const kitchenTv: Device = { ...bedroomTv, id: 'A4:77:33:10:20:31', name: 'Kitchen TV' };

test('keeps the last connected device and its connection time across a restart', () => {
  const { store, loadStateAfterRestart } = createStoreFixture();

  store.dispatch(saveConnectedDevice(bedroomTv));

  expect(selectLastDevice(loadStateAfterRestart())).toEqual({
    ...bedroomTv,
    lastConnectedAt: FAKE_START_DATE.toISOString(),
  });
});

test('removes only the forgotten device from storage', () => {
  const { store, loadStateAfterRestart } = createStoreFixture();
  store.dispatch(saveConnectedDevice(bedroomTv));
  store.dispatch(saveConnectedDevice(kitchenTv));

  store.dispatch(forgetDevice(bedroomTv.id));

  expect(selectSavedDevices(loadStateAfterRestart())).toMatchObject([{ name: 'Kitchen TV' }]);
});

test('clears the last device ID when that device is forgotten', () => {
  const { store, loadStateAfterRestart } = createStoreFixture();
  store.dispatch(saveConnectedDevice(bedroomTv));

  store.dispatch(forgetDevice(bedroomTv.id));

  expect(loadStateAfterRestart().settings.lastDeviceId).toBeNull();
});

test('shows an error when a device cannot be stored', () => {
  const { store, services } = createStoreFixture();
  services.keyValueStore.failsWrites = true;

  store.dispatch(saveConnectedDevice(bedroomTv));

  expect(services.shownToasts).toContain("Couldn't remember this device. Free up some storage and try again.");
});
