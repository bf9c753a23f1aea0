import { BEDROOM_TV, createHost, generateHosts, LIVING_ROOM_TV } from '../../dev/fakes/bluetooth/hosts';
import { ATTEMPT_DURATION_MS, createConnectionFixture } from '../../test/fixtures/createConnectionFixture';
import { PAIRED_TV } from '../../test/fixtures/devices';

import { AMBIGUITY_WINDOW_MS, NAME_SEARCH_TIMEOUT_MS, SCAN_DURATION_MS } from './scanOperations';

const HIDDEN_TV = { ...LIVING_ROOM_TV, isDiscoverable: false };
const NAME_MATCH_DURATION_MS = 1000 + AMBIGUITY_WINDOW_MS + ATTEMPT_DURATION_MS;

describe('a scan', () => {
  test('ends after 20 s and stops both discoveries', async () => {
    const { connection, bluetooth, advanceByMs } = await createConnectionFixture();

    connection.startScan();
    await advanceByMs(SCAN_DURATION_MS - 1);
    expect(connection.getState().status).toBe('scanning');
    await advanceByMs(1);
    expect(connection.getState().status).toBe('idle');
    expect(bluetooth.getStatus()).toMatchObject({ isDiscovering: false, isNetworkDiscovering: false });
  });

  test('does not register the phone', async () => {
    const { connection, bluetooth, advanceByMs } = await createConnectionFixture();

    connection.startScan();
    await advanceByMs(1000);

    expect(bluetooth.getStatus()).toMatchObject({ isRegistered: false, isServiceRunning: false });
  });

  test('finds a device that appears after the first inquiry', async () => {
    const { connection, bluetooth, advanceByMs, getListedDevices } = await createConnectionFixture({
      hosts: [],
    });
    connection.startScan();
    await advanceByMs(15_000);

    bluetooth.addHosts([createHost({ address: '02:00:00:00:00:0A', name: 'Late TV' })]);
    await advanceByMs(1000);

    expect(getListedDevices()).toMatchObject([{ name: 'Late TV' }]);
  });

  test('lists a paired device at once, without a scan result', async () => {
    const { connection, getListedDevices } = await createConnectionFixture({
      hosts: [{ ...PAIRED_TV, isDiscoverable: false, networkServices: [] }],
    });

    connection.startScan();

    expect(getListedDevices()).toMatchObject([{ name: 'Living Room TV', isPaired: true }]);
  });

  test('continues over Bluetooth without Wi-Fi', async () => {
    const { connection, advanceByMs, getListedDevices } = await createConnectionFixture({
      hosts: [LIVING_ROOM_TV],
      phone: { hasWifi: false },
    });

    connection.startScan();
    await advanceByMs(1000);

    expect(getListedDevices()).toMatchObject([{ isOnBluetooth: true, isOnNetwork: false }]);
  });

  test('lists each of 200 devices once', async () => {
    const hosts = generateHosts(200);
    const { connection, advanceByMs, getListedDevices } = await createConnectionFixture({ hosts });

    connection.startScan();
    await advanceByMs(SCAN_DURATION_MS);

    const formatSortedLines = (devices: readonly { address: string | null; name: string | null }[]) =>
      devices.map(({ address, name }) => `${address} ${name}`).sort();
    expect(formatSortedLines(getListedDevices())).toEqual(formatSortedLines(hosts));
  });

  test('of 200 devices updates the store at most four times a second', async () => {
    const { connection, store, advanceByMs } = await createConnectionFixture({ hosts: generateHosts(200) });
    connection.startScan();
    const handleUpdate = jest.fn();
    store.subscribe(handleUpdate);

    await advanceByMs(2000);

    expect(handleUpdate).toHaveBeenCalled();
    expect(handleUpdate.mock.calls.length).toBeLessThanOrEqual(8);
  });
});

describe('a network device', () => {
  test('with a Bluetooth address connects in one tap, although it is not discoverable', async () => {
    const { selectFromScan, connection } = await createConnectionFixture({ hosts: [HIDDEN_TV] });

    await selectFromScan(HIDDEN_TV);

    expect(connection.getState()).toMatchObject({ status: 'connected', device: { source: 'network' } });
  });

  test('without an address connects when its name appears', async () => {
    const { selectFromScan, connection, bluetooth, advanceByMs } = await createConnectionFixture();
    await selectFromScan(BEDROOM_TV);

    bluetooth.updateHost(BEDROOM_TV.address, { isDiscoverable: true });
    await advanceByMs(NAME_MATCH_DURATION_MS);

    expect(connection.getState()).toMatchObject({ status: 'connected', device: { id: BEDROOM_TV.address } });
  });

  test('whose name appears while the screen is locked connects when the app returns', async () => {
    const { selectFromScan, connection, bluetooth, activity, advanceByMs } = await createConnectionFixture();
    await selectFromScan(BEDROOM_TV);
    activity.setForeground(false);
    bluetooth.updateHost(BEDROOM_TV.address, { isDiscoverable: true });
    await advanceByMs(NAME_MATCH_DURATION_MS);

    activity.setForeground(true);
    await advanceByMs(ATTEMPT_DURATION_MS);

    expect(connection.getState().status).toBe('connected');
  });

  test('whose announced address is wrong is matched by name', async () => {
    const host = { ...HIDDEN_TV, address: '02:00:00:00:00:0A' };
    const { selectFromScan, connection, bluetooth, advanceByMs } = await createConnectionFixture({
      hosts: [host],
    });
    await selectFromScan(host);
    await advanceByMs(2000);

    bluetooth.updateHost(host.address, { isDiscoverable: true });
    await advanceByMs(NAME_MATCH_DURATION_MS);

    expect(connection.getState()).toMatchObject({ status: 'connected', device: { id: host.address } });
  });

  test('whose name two Bluetooth devices have makes the player choose', async () => {
    const { selectFromScan, connection, bluetooth, advanceByMs } = await createConnectionFixture();
    await selectFromScan(BEDROOM_TV);

    bluetooth.updateHost(BEDROOM_TV.address, { isDiscoverable: true });
    await advanceByMs(1000);
    bluetooth.addHosts([createHost({ address: '02:00:00:00:00:0A', name: BEDROOM_TV.name })]);
    await advanceByMs(NAME_MATCH_DURATION_MS);

    expect(connection.getState()).toMatchObject({
      reason: 'nameAmbiguous',
      candidates: [{ id: BEDROOM_TV.address }, { id: '02:00:00:00:00:0A' }],
    });
  });

  test('whose name never appears fails as nameNotFound', async () => {
    const { selectFromScan, connection, advanceByMs } = await createConnectionFixture();
    await selectFromScan(BEDROOM_TV);

    await advanceByMs(NAME_SEARCH_TIMEOUT_MS);

    expect(connection.getState()).toMatchObject({ status: 'failed', reason: 'nameNotFound' });
  });

  test('without an address is paired in the system settings on Android 11', async () => {
    const { selectFromScan, connection } = await createConnectionFixture({ phone: { apiLevel: 30 } });

    await selectFromScan(BEDROOM_TV);

    expect(connection.getState()).toMatchObject({ status: 'scanning', search: { method: 'systemSettings' } });
  });
});
