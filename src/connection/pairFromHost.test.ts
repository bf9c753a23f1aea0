import { LG_TV, LIVING_ROOM_TV, RASPBERRY_PI, SAMSUNG_TV } from '../../dev/fakes/bluetooth/hosts';
import type { FakeServicesOptions } from '../../dev/fakes/createFakeServices';
import { ATTEMPT_DURATION_MS, createConnectionFixture } from '../../test/fixtures/createConnectionFixture';
import { PAIRED_TV } from '../../test/fixtures/devices';

import { BOND_WAIT_TIMEOUT_MS } from './pairFromHost';

async function createDiscoverableFixture(options?: FakeServicesOptions) {
  const fixture = await createConnectionFixture(options);
  fixture.connection.pairFromHost('discoverable');
  await fixture.advanceByMs(1000);
  return fixture;
}

test.each([SAMSUNG_TV, LG_TV])(
  'selecting $name makes the phone registered and discoverable',
  async (host) => {
    const { selectFromScan, bluetooth } = await createConnectionFixture();

    await selectFromScan(host);

    expect(bluetooth.getStatus()).toMatchObject({ isPhoneDiscoverable: true, isRegistered: true });
  },
);

test('a paired Samsung TV is connected directly', async () => {
  const { selectFromScan, getStatuses } = await createConnectionFixture({
    hosts: [{ ...SAMSUNG_TV, isBonded: true }],
  });

  await selectFromScan(SAMSUNG_TV);

  expect(getStatuses()).toEqual(['scanning', 'connecting', 'connected']);
});

test('the host that bonds is connected', async () => {
  const { connection, bluetooth, advanceByMs } = await createDiscoverableFixture();

  bluetooth.pairFromHost(RASPBERRY_PI.address);
  await advanceByMs(ATTEMPT_DURATION_MS);

  expect(connection.getState()).toMatchObject({
    status: 'connected',
    device: { name: 'raspberrypi', type: 'pc' },
  });
});

test('a host whose name shows no brand gets the brand that the player chose', async () => {
  const { connection, bluetooth, advanceByMs } = await createConnectionFixture();
  connection.pairFromHost('discoverable', 'lg');
  await advanceByMs(1000);

  bluetooth.pairFromHost(LIVING_ROOM_TV.address);
  await advanceByMs(ATTEMPT_DURATION_MS);

  expect(connection.getState().device?.brand).toBe('lg');
});

test('a host that connects before Android reports its bond is accepted', async () => {
  const { connection, bluetooth, advanceByMs } = await createDiscoverableFixture({
    hosts: [{ ...SAMSUNG_TV, pairingAnswer: 'pending' }],
  });
  bluetooth.pairFromHost(SAMSUNG_TV.address);
  await advanceByMs(100);

  bluetooth.updateHost(SAMSUNG_TV.address, { isBonded: true });
  bluetooth.connectFromHost(SAMSUNG_TV.address);
  await advanceByMs(10);

  expect(connection.getState().status).toBe('connected');
});

test('a host that was paired earlier is disconnected while the phone is discoverable', async () => {
  const { connection, bluetooth, advanceByMs } = await createDiscoverableFixture({ hosts: [PAIRED_TV] });

  expect(bluetooth.connectFromHost(PAIRED_TV.address)).toBe(true);
  await advanceByMs(100);

  expect(connection.getState().status).toBe('scanning');
  expect(bluetooth.getStatus().connectionState).toBe('disconnected');
});

test('a declined pairing request does not end the wait', async () => {
  const { connection, bluetooth, advanceByMs } = await createDiscoverableFixture({
    hosts: [{ ...RASPBERRY_PI, pairingAnswer: 'reject' }, SAMSUNG_TV],
  });
  bluetooth.pairFromHost(RASPBERRY_PI.address);
  await advanceByMs(1000);

  bluetooth.pairFromHost(SAMSUNG_TV.address);
  await advanceByMs(ATTEMPT_DURATION_MS);

  expect(connection.getState()).toMatchObject({ status: 'connected', device: { id: SAMSUNG_TV.address } });
});

test('the wait fails as noHostPaired after 120 s', async () => {
  const { connection, advanceByMs } = await createDiscoverableFixture();

  await advanceByMs(BOND_WAIT_TIMEOUT_MS);

  expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'noHostPaired' });
});

test('declining the system dialog fails as discoverabilityDeclined', async () => {
  const { connection } = await createDiscoverableFixture({
    phone: { acceptsDiscoverableDialog: false },
  });

  expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'discoverabilityDeclined' });
});

test('Retry shows a declined system dialog again', async () => {
  const { connection, bluetooth, advanceByMs } = await createDiscoverableFixture({
    phone: { acceptsDiscoverableDialog: false },
  });

  connection.retry();
  await advanceByMs(1000);

  expect(bluetooth.openedSystemScreens).toEqual(['discoverableDialog', 'discoverableDialog']);
});

test('a bond made in the system settings connects while the app is in the background', async () => {
  const { connection, bluetooth, activity, advanceByMs } = await createConnectionFixture({
    phone: { apiLevel: 30 },
  });
  connection.pairFromHost('systemSettings');
  await advanceByMs(1000);
  activity.setForeground(false);

  bluetooth.binding.createBond(LIVING_ROOM_TV.address);
  await advanceByMs(ATTEMPT_DURATION_MS);

  expect(connection.getState()).toMatchObject({ status: 'connected', device: { name: 'Living Room TV' } });
});
