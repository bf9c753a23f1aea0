import { FIRE_TV_STICK, type ConnectAnswer } from '../../dev/fakes/bluetooth/hosts';
import {
  ATTEMPT_DURATION_MS,
  createConnectedFixture,
  createConnectionFixture,
} from '../../test/fixtures/createConnectionFixture';
import { PAIRED_TV } from '../../test/fixtures/devices';

import type { FailedState } from './connectionState';
import { describeFailure } from './describeFailure';
import { HOST_WAIT_TIMEOUT_MS, RECONNECT_TIMEOUT_MS, RETRY_INTERVAL_MS } from './superviseLink';

describe('reconnection', () => {
  test('restores a link that was down for 10 s', async () => {
    const { bluetooth, advanceByMs, getStatuses } = await createConnectedFixture();

    bluetooth.dropLink();
    await advanceByMs(10_000);
    bluetooth.restoreLink();
    await advanceByMs(ATTEMPT_DURATION_MS);

    expect(getStatuses()).toEqual(['connecting', 'connected', 'reconnecting', 'connected']);
  });

  test('starts each attempt 2 s after the previous failure', async () => {
    const { bluetooth, advanceByMs, getTimeMs } = await createConnectedFixture();
    const intervalsMs: number[] = [];
    let failureTimeMs = 0;
    bluetooth.binding.addListener('onConnectionStateChanged', ({ state }) => {
      if (state === 'disconnected') failureTimeMs = getTimeMs();
      if (state === 'connecting') intervalsMs.push(getTimeMs() - failureTimeMs);
    });

    bluetooth.dropLink();
    await advanceByMs(20_000);

    expect(intervalsMs).toEqual([RETRY_INTERVAL_MS, RETRY_INTERVAL_MS, RETRY_INTERVAL_MS]);
  });

  test('fails as linkLost after exactly 30 s', async () => {
    const { connection, bluetooth, advanceByMs } = await createConnectedFixture();

    bluetooth.dropLink();
    await advanceByMs(RECONNECT_TIMEOUT_MS - 1);
    expect(connection.getState().status).toBe('reconnecting');
    await advanceByMs(1);
    expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'linkLost' });
  });

  test('follows a loss of range just after connecting, which is no refusal', async () => {
    const { connection, connectTo, bluetooth, advanceByMs } = await createConnectionFixture({
      hosts: [PAIRED_TV],
    });
    await connectTo(PAIRED_TV);

    bluetooth.dropLink();
    await advanceByMs(10_000);

    expect(connection.getState().status).toBe('reconnecting');
  });

  test('ends as a refusal when the host closes every new link early', async () => {
    const { connection, bluetooth, advanceByMs } = await createConnectedFixture();

    bluetooth.updateHost(PAIRED_TV.address, { connectAnswer: 'refuseAfterConnect' });
    bluetooth.disconnectFromHost();
    await advanceByMs(RECONNECT_TIMEOUT_MS);

    expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'refused' });
  });

  test('stops after a virtual cable unplug', async () => {
    const { connection, bluetooth, advanceByMs } = await createConnectedFixture();

    bluetooth.unplugVirtualCable();
    await advanceByMs(100);

    expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'pairingLost' });
  });

  test('stops when the host has lost the key', async () => {
    const { connection, bluetooth, advanceByMs } = await createConnectedFixture();

    bluetooth.updateHost(PAIRED_TV.address, { connectAnswer: 'keyMissing' });
    bluetooth.disconnectFromHost();
    await advanceByMs(ATTEMPT_DURATION_MS);

    expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'pairingLost' });
  });
});

describe('in the background', () => {
  test('the link is still up after 60 s', async () => {
    const { activity, advanceByMs, getStatuses } = await createConnectedFixture();

    activity.setForeground(false);
    await advanceByMs(60_000);

    expect(getStatuses()).toEqual(['connecting', 'connected']);
  });

  test('a lost link is restored', async () => {
    const { connection, activity, bluetooth, advanceByMs } = await createConnectedFixture();
    activity.setForeground(false);

    bluetooth.disconnectFromHost();
    await advanceByMs(ATTEMPT_DURATION_MS);

    expect(connection.getState().status).toBe('connected');
  });

  test('an expired reconnection is retried on the return to the foreground', async () => {
    const { connection, activity, bluetooth, advanceByMs } = await createConnectedFixture();
    activity.setForeground(false);
    bluetooth.dropLink();
    await advanceByMs(60_000);
    bluetooth.restoreLink();

    activity.setForeground(true);
    await advanceByMs(ATTEMPT_DURATION_MS);

    expect(connection.getState().status).toBe('connected');
  });

  test('a failure that the player has seen is not retried on the return to the foreground', async () => {
    const { connection, activity, bluetooth, advanceByMs } = await createConnectedFixture();
    bluetooth.dropLink();
    await advanceByMs(60_000);
    bluetooth.restoreLink();

    activity.setForeground(false);
    activity.setForeground(true);
    await advanceByMs(ATTEMPT_DURATION_MS);

    expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'linkLost' });
  });
});

describe.each<ConnectAnswer>(['refuse', 'refuseAfterConnect'])(
  'a paired host that answers %s',
  (connectAnswer) => {
    const OTHER_HOST = { ...FIRE_TV_STICK, isBonded: true };

    async function createRefusedFixture() {
      const fixture = await createConnectionFixture({ hosts: [{ ...PAIRED_TV, connectAnswer }, OTHER_HOST] });
      await fixture.connectTo(PAIRED_TV);
      return fixture;
    }

    test('gives the advice to forget the pairing on both devices', async () => {
      const { connection } = await createRefusedFixture();

      const { message } = describeFailure(connection.getState() as FailedState);

      expect(message).toContain('unpair on both and pair again');
    });

    test('can connect by itself afterwards', async () => {
      const { connection, bluetooth, advanceByMs } = await createRefusedFixture();
      await advanceByMs(HOST_WAIT_TIMEOUT_MS - 10_000);

      bluetooth.connectFromHost(PAIRED_TV.address);
      await advanceByMs(10);

      expect(connection.getState().status).toBe('connected');
    });

    test('is awaited for no more than 120 s', async () => {
      const { connection, bluetooth, advanceByMs } = await createRefusedFixture();

      await advanceByMs(HOST_WAIT_TIMEOUT_MS);

      expect(connection.getState()).toEqual({
        status: 'failed',
        reason: 'refused',
        device: expect.anything(),
      });
      expect(bluetooth.getStatus()).toMatchObject({ isRegistered: false, isServiceRunning: false });
    });

    test('is not replaced by another host that connects meanwhile', async () => {
      const { connection, bluetooth, advanceByMs } = await createRefusedFixture();

      expect(bluetooth.connectFromHost(OTHER_HOST.address)).toBe(true);
      await advanceByMs(100);

      expect(connection.getState().status).toBe('failed');
      expect(bluetooth.getStatus().connectionState).toBe('disconnected');
    });

    test('can be retried without a restart', async () => {
      const { connection, bluetooth, advanceByMs } = await createRefusedFixture();

      bluetooth.updateHost(PAIRED_TV.address, { connectAnswer: 'accept' });
      connection.retry();
      await advanceByMs(ATTEMPT_DURATION_MS);

      expect(connection.getState().status).toBe('connected');
    });
  },
);
