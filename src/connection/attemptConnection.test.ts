import { FIRE_TV_STICK, LIVING_ROOM_TV } from '../../dev/fakes/bluetooth/hosts';
import { CONNECT_TIMEOUT_MS, PROFILE_TIMEOUT_MS } from '../../modules/hid-device/src';
import {
  ATTEMPT_DURATION_MS,
  createConnectedFixture,
  createConnectionFixture,
} from '../../test/fixtures/createConnectionFixture';
import { createSavedDevice, PAIRED_TV } from '../../test/fixtures/devices';

import { POST_BOND_DELAY_MS } from './attemptConnection';

const RELEASED = {
  isRegistered: false,
  isServiceRunning: false,
  connectionState: 'disconnected',
  timerCount: 0,
};

test('a known device connects without a scan', async () => {
  const { connectTo, getStatuses } = await createConnectionFixture({ hosts: [PAIRED_TV] });

  await connectTo(PAIRED_TV);

  expect(getStatuses()).toEqual(['connecting', 'connected']);
});

test('a new device goes from scanning through connecting to connected', async () => {
  const { selectFromScan, getStatuses } = await createConnectionFixture();

  await selectFromScan(LIVING_ROOM_TV);

  expect(getStatuses()).toEqual(['scanning', 'connecting', 'connected']);
});

test('bonding starts only when the phone is registered and discovery has stopped', async () => {
  const { selectFromScan, bluetooth } = await createConnectionFixture({
    hosts: [{ ...LIVING_ROOM_TV, pairingAnswer: 'pending' }],
  });
  const statusesAtBonding: object[] = [];
  bluetooth.binding.addListener('onBondStateChanged', () => statusesAtBonding.push(bluetooth.getStatus()));

  await selectFromScan(LIVING_ROOM_TV);

  expect(statusesAtBonding).toMatchObject([{ isRegistered: true, isDiscovering: false }]);
});

test('the link opens only after a delay that follows the new bond', async () => {
  const { connectTo, bluetooth, advanceByMs } = await createConnectionFixture({
    hosts: [{ ...LIVING_ROOM_TV, pairingAnswer: 'pending' }],
  });
  await connectTo(LIVING_ROOM_TV);

  bluetooth.answerPairing(true);
  await advanceByMs(POST_BOND_DELAY_MS - 1);
  expect(bluetooth.getStatus().connectionState).toBe('disconnected');
  await advanceByMs(1);
  expect(bluetooth.getStatus().connectionState).toBe('connecting');
});

test('time in the pairing dialog does not count towards the connect timeout', async () => {
  const { connectTo, connection, bluetooth, advanceByMs } = await createConnectionFixture({
    hosts: [{ ...LIVING_ROOM_TV, pairingAnswer: 'pending' }],
  });
  await connectTo(LIVING_ROOM_TV);

  await advanceByMs(25_000);
  bluetooth.answerPairing(true);
  await advanceByMs(ATTEMPT_DURATION_MS);

  expect(connection.getState().status).toBe('connected');
});

test('a declined pairing fails as pairingRejected', async () => {
  const { connectTo, connection } = await createConnectionFixture({
    hosts: [{ ...LIVING_ROOM_TV, pairingAnswer: 'reject' }],
  });

  await connectTo(LIVING_ROOM_TV);

  expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'pairingRejected' });
});

test.each([
  ['unpaired', LIVING_ROOM_TV],
  ['paired', PAIRED_TV],
])('a switched-off %s TV fails as timeout', async (_, host) => {
  const { connectTo, connection, advanceByMs } = await createConnectionFixture({
    hosts: [{ ...host, isBluetoothOn: false }],
  });

  await connectTo(host);
  await advanceByMs(3000);

  expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'timeout' });
});

test('a bond alone never gives connected: a silent host times out after 15 s', async () => {
  const { connection, advanceByMs, getStatuses } = await createConnectionFixture({
    hosts: [{ ...PAIRED_TV, connectAnswer: 'ignore' }],
  });

  connection.connect(createSavedDevice(PAIRED_TV));
  await advanceByMs(CONNECT_TIMEOUT_MS - 1);
  expect(getStatuses()).toEqual(['connecting']);
  await advanceByMs(100);
  expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'timeout' });
});

test('no profile proxy within the timeout fails as unsupported', async () => {
  const { connectTo, connection, advanceByMs } = await createConnectionFixture({
    hosts: [PAIRED_TV],
    phone: { hasHidProfile: false },
  });

  await connectTo(PAIRED_TV);
  await advanceByMs(PROFILE_TIMEOUT_MS);

  expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'unsupported' });
});

test('the connection proceeds when registerApp returns false and the callback reports success', async () => {
  const { connectTo, connection } = await createConnectionFixture({
    hosts: [PAIRED_TV],
    phone: { hasFalseRegisterResult: true },
  });

  await connectTo(PAIRED_TV);

  expect(connection.getState().status).toBe('connected');
});

test('a profile that another app holds fails as profileBusy', async () => {
  const { connectTo, connection } = await createConnectionFixture({
    hosts: [PAIRED_TV],
    phone: { isProfileHeldByOtherApp: true },
  });
  await connectTo(PAIRED_TV);

  expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'profileBusy' });
});

test('Retry connects once the other app has released the profile', async () => {
  const { connectTo, connection, bluetooth, advanceByMs } = await createConnectionFixture({
    hosts: [PAIRED_TV],
    phone: { isProfileHeldByOtherApp: true },
  });
  await connectTo(PAIRED_TV);

  bluetooth.updatePhone({ isProfileHeldByOtherApp: false });
  connection.retry();
  await advanceByMs(ATTEMPT_DURATION_MS);

  expect(connection.getState().status).toBe('connected');
});

test('a failed attempt releases the registration and the service', async () => {
  const { connectTo, bluetooth } = await createConnectionFixture({
    hosts: [{ ...LIVING_ROOM_TV, pairingAnswer: 'reject' }],
  });

  await connectTo(LIVING_ROOM_TV);

  expect(bluetooth.getStatus()).toMatchObject({ isRegistered: false, isServiceRunning: false });
});

describe.each([
  ['registering', 10],
  ['bonding', 300],
  ['waiting after the bond', 1500],
  ['opening the link', 2700],
  ['connected', ATTEMPT_DURATION_MS],
])('cancelling while %s', (_, elapsedMs) => {
  async function createCancelledFixture() {
    const fixture = await createConnectionFixture();
    fixture.connection.connect(createSavedDevice(LIVING_ROOM_TV));
    await fixture.advanceByMs(elapsedMs);
    fixture.connection.disconnect();
    return fixture;
  }

  test('returns to idle and leaves nothing running', async () => {
    const { connection, bluetooth, advanceByMs } = await createCancelledFixture();

    await advanceByMs(ATTEMPT_DURATION_MS);

    expect(connection.getState().status).toBe('idle');
    expect(bluetooth.getStatus()).toMatchObject(RELEASED);
  });

  test('allows a new attempt at once', async () => {
    const { connection, connectTo } = await createCancelledFixture();

    await connectTo(LIVING_ROOM_TV);

    expect(connection.getState().status).toBe('connected');
  });
});

test('changing the device closes the first link before it opens the second', async () => {
  const secondHost = { ...FIRE_TV_STICK, isBonded: true };
  const { connectTo, bluetooth } = await createConnectedFixture([secondHost]);

  await connectTo(secondHost);

  expect(bluetooth.getStatus()).toMatchObject({
    connectionState: 'connected',
    hostAddress: secondHost.address,
    droppedConnectCount: 0,
  });
});

test('a device that was entered by address gets its name and type from the bond', async () => {
  const { connection, advanceByMs } = await createConnectionFixture();

  connection.connectToAddress(LIVING_ROOM_TV.address);
  await advanceByMs(ATTEMPT_DURATION_MS);

  expect(connection.getState()).toMatchObject({
    status: 'connected',
    device: { name: 'Living Room TV', type: 'tv' },
  });
});

test('removing the task releases everything', async () => {
  const { bluetooth, advanceByMs } = await createConnectedFixture();

  bluetooth.removeTask();
  await advanceByMs(100);

  expect(bluetooth.getStatus()).toMatchObject(RELEASED);
});

describe('after a cancellation', () => {
  test('during registration, the phone ends unregistered', async () => {
    const { connection, bluetooth, advanceByMs } = await createConnectionFixture({ hosts: [PAIRED_TV] });
    connection.connect(createSavedDevice(PAIRED_TV));
    await advanceByMs(10);

    connection.disconnect();
    await advanceByMs(1000);

    expect(bluetooth.getStatus().isRegistered).toBe(false);
  });

  test('with a host out of reach, the next attempt waits for the slow unregistration', async () => {
    const hosts = [{ ...PAIRED_TV, isBluetoothOn: false }];
    const { connection, bluetooth, advanceByMs, connectTo } = await createConnectionFixture({ hosts });
    await connectTo(PAIRED_TV);
    connection.disconnect();
    bluetooth.updateHost(PAIRED_TV.address, { isBluetoothOn: true });

    await connectTo(PAIRED_TV);
    await advanceByMs(ATTEMPT_DURATION_MS);

    expect(connection.getState().status).toBe('connected');
  });
});
