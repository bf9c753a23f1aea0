import { FIRE_TV_STICK, LIVING_ROOM_TV } from '../../dev/fakes/bluetooth/hosts';
import { NEUTRAL_GAMEPAD } from '../../modules/hid-device/src';
import {
  ATTEMPT_DURATION_MS,
  createConnectedFixture,
  createConnectionFixture,
} from '../../test/fixtures/createConnectionFixture';
import { createSavedDevice, PAIRED_TV } from '../../test/fixtures/devices';
import { selectConnection } from '../state/connectionSlice';
import {
  forgetDevice,
  saveConnectedDevice,
  selectLastDevice,
  selectSavedDevices,
} from '../state/devicesSlice';

test('the connected device is the last device after a restart', async () => {
  const { selectFromScan, services } = await createConnectionFixture();
  await selectFromScan(LIVING_ROOM_TV);

  const { store } = await createConnectionFixture({ backingStore: services.keyValueStore });

  expect(selectLastDevice(store.getState())).toEqual({
    id: LIVING_ROOM_TV.address,
    name: 'Living Room TV',
    type: 'tv',
    brand: 'androidTv',
    source: 'bluetooth',
    lastConnectedAt: expect.stringMatching(/^2027-01-01T12:00:0/),
  });
});

test('a device that failed to connect is not saved', async () => {
  const { connectTo, store } = await createConnectionFixture({
    hosts: [{ ...PAIRED_TV, connectAnswer: 'refuse' }],
  });

  await connectTo(PAIRED_TV);

  expect(selectSavedDevices(store.getState())).toEqual([]);
});

test('connecting and disconnecting each show one toast', async () => {
  const { connection, services } = await createConnectedFixture();

  connection.disconnect();

  expect(services.shownToasts).toEqual(['Connected to Living Room TV', 'Disconnected from Living Room TV']);
});

test('TalkBack hears the changes that have no toast', async () => {
  const { bluetooth, services, advanceByMs } = await createConnectedFixture();

  bluetooth.dropLink();
  await advanceByMs(31_000);

  expect(services.announcements).toEqual([
    'Connecting to Living Room TV',
    'Reconnecting',
    'Connection lost. Check that Living Room TV is on and nearby, then retry.',
  ]);
});

test('TalkBack hears that Bluetooth went off while no device is connected', async () => {
  const { bluetooth, services, advanceByMs } = await createConnectionFixture();

  bluetooth.updatePhone({ adapterState: 'off' });
  await advanceByMs(1000);

  expect(services.announcements).toEqual(['Bluetooth is off']);
});

test('the notification names the connected device', async () => {
  const { bluetooth } = await createConnectedFixture();

  expect(bluetooth.getStatus().notificationTitle).toBe('Connected to Living Room TV');
});

test('forgetting the connected device disconnects it', async () => {
  const { store } = await createConnectedFixture();

  store.dispatch(forgetDevice(PAIRED_TV.address));

  expect(selectConnection(store.getState()).status).toBe('idle');
});

test('forgetting the device that is being reconnected ends the retries', async () => {
  const { store, bluetooth, advanceByMs } = await createConnectedFixture();
  bluetooth.dropLink();
  await advanceByMs(1000);

  store.dispatch(forgetDevice(PAIRED_TV.address));
  bluetooth.restoreLink();
  await advanceByMs(10_000);

  expect(selectConnection(store.getState()).status).toBe('idle');
});

test('forgetting another device keeps the link', async () => {
  const { store } = await createConnectedFixture();
  store.dispatch(saveConnectedDevice(createSavedDevice(FIRE_TV_STICK)));

  store.dispatch(forgetDevice(FIRE_TV_STICK.address));

  expect(selectConnection(store.getState()).status).toBe('connected');
});

test('a button that was held before a link loss is sent again when it is pressed on the new link', async () => {
  const { reportScheduler, bluetooth, advanceByMs } = await createConnectedFixture();
  const pressedState = { ...NEUTRAL_GAMEPAD, buttons: 1 };
  reportScheduler.setGamepadState(pressedState);
  bluetooth.disconnectFromHost();
  await advanceByMs(ATTEMPT_DURATION_MS);

  reportScheduler.setGamepadState(pressedState);

  expect(bluetooth.getTvState()).toMatchObject({ buttons: ['A'], buttonPressCounts: { A: 2 } });
});

test('a press that Android delivers late, on the next link, is released', async () => {
  const { reportScheduler, bluetooth, advanceByMs } = await createConnectedFixture();
  bluetooth.dropLink();
  reportScheduler.setGamepadState({ ...NEUTRAL_GAMEPAD, buttons: 1 });

  bluetooth.restoreLink();
  await advanceByMs(ATTEMPT_DURATION_MS);

  expect(bluetooth.getTvState()).toMatchObject({ buttonPressCounts: { A: 1 }, buttons: [] });
});
