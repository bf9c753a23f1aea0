import type { FakePhone } from '../../dev/fakes/bluetooth/phone';
import { PROFILE_TIMEOUT_MS } from '../../modules/hid-device/src';
import {
  ATTEMPT_DURATION_MS,
  createConnectedFixture,
  createConnectionFixture,
} from '../../test/fixtures/createConnectionFixture';

import type { Availability } from './connectionState';

test.each<[Partial<FakePhone>, Availability]>([
  [{}, 'ready'],
  [{ adapterState: 'off' }, 'bluetoothOff'],
  [{ adapterState: 'absent' }, 'unsupported'],
  [{ hasHidProfile: false }, 'unsupported'],
  [{ permission: 'undetermined' }, 'permissionUndetermined'],
  [{ permission: 'undetermined', adapterState: 'off' }, 'permissionUndetermined'],
  [{ permission: 'blocked' }, 'permissionDenied'],
  [{ permission: 'undetermined', apiLevel: 30 }, 'ready'],
])('a phone with %j is %s', async (phone, expectedAvailability) => {
  const { getAvailability, advanceByMs } = await createConnectionFixture({ phone });

  await advanceByMs(PROFILE_TIMEOUT_MS);

  expect(getAvailability()).toBe(expectedAvailability);
});

test('the start of the app shows no system dialog', async () => {
  const { bluetooth } = await createConnectionFixture({ phone: { permission: 'undetermined' } });

  expect(bluetooth.openedSystemScreens).toEqual([]);
});

test('granting the permission in the prompt makes the phone ready', async () => {
  const { connection, getAvailability, advanceByMs } = await createConnectionFixture({
    phone: { permission: 'undetermined' },
  });

  void connection.availabilityMonitor.requestPermission();
  await advanceByMs(1000);

  expect(getAvailability()).toBe('ready');
});

test('a permission granted in the system settings is noticed on the return', async () => {
  const { activity, bluetooth, getAvailability, advanceByMs } = await createConnectionFixture({
    phone: { permission: 'blocked' },
  });

  activity.setForeground(false);
  bluetooth.updatePhone({ permission: 'granted' });
  activity.setForeground(true);
  await advanceByMs(0);

  expect(getAvailability()).toBe('ready');
});

test('unsupported can be checked again', async () => {
  const { connection, bluetooth, getAvailability, advanceByMs } = await createConnectionFixture({
    phone: { hasHidProfile: false },
  });
  await advanceByMs(PROFILE_TIMEOUT_MS);
  bluetooth.updatePhone({ hasHidProfile: true });

  connection.availabilityMonitor.recheckSupport();
  expect(getAvailability()).toBe('checking');
  await advanceByMs(100);
  expect(getAvailability()).toBe('ready');
});

test('switching Bluetooth off during the support check does not give unsupported', async () => {
  const { bluetooth, getAvailability, advanceByMs } = await createConnectionFixture({
    phone: { hasHidProfile: false },
  });
  bluetooth.updatePhone({ adapterState: 'off' });
  await advanceByMs(PROFILE_TIMEOUT_MS);

  bluetooth.updatePhone({ adapterState: 'on' });
  await advanceByMs(0);

  expect(getAvailability()).toBe('ready');
});

test('no scan starts while Bluetooth is off', async () => {
  const { connection, bluetooth, getStatuses } = await createConnectionFixture({
    phone: { adapterState: 'off' },
  });

  connection.startScan();

  expect(getStatuses()).toEqual([]);
  expect(bluetooth.getStatus().isNetworkDiscovering).toBe(false);
});

test('switching Bluetooth off during a game fails as bluetoothOff', async () => {
  const { connection, bluetooth, advanceByMs } = await createConnectedFixture();

  bluetooth.updatePhone({ adapterState: 'off' });
  await advanceByMs(100);

  expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'bluetoothOff' });
});

test('switching Bluetooth on again restores the link without a tap', async () => {
  const { bluetooth, advanceByMs, getStatuses } = await createConnectedFixture();
  bluetooth.updatePhone({ adapterState: 'off' });
  await advanceByMs(60_000);

  bluetooth.updatePhone({ adapterState: 'on' });
  await advanceByMs(ATTEMPT_DURATION_MS);

  expect(getStatuses().slice(-3)).toEqual(['failed', 'connecting', 'connected']);
});
