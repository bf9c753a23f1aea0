import * as fc from 'fast-check';

import { DEVICE_CLASSES, FIRE_TV_STICK, LIVING_ROOM_TV } from '../../dev/fakes/bluetooth/hosts';
import { TV_SERVICE_TYPES, type ScanResult } from '../../modules/hid-device/src';
import { createSavedDevice } from '../../test/fixtures/devices';

import { createDeviceList, type DeviceList } from './createDeviceList';

const FIRST_ADDRESS = '02:00:00:00:00:0A';
const SECOND_ADDRESS = '02:00:00:00:00:0B';

function createBluetoothResult(id: string, name: string | null, rssi: number | null = -50): ScanResult {
  return { source: 'bluetooth', id, name, rssi, deviceClass: DEVICE_CLASSES.unknown };
}

function createNetworkResult(host: string, name: string, bluetoothAddress: string | null = null): ScanResult {
  const serviceType = TV_SERVICE_TYPES.cast;
  return { source: 'network', id: host, name, rssi: null, bluetoothAddress, serviceType, attributes: {} };
}

function createFilledList(results: ScanResult[]): DeviceList {
  const list = createDeviceList([], []);
  for (const result of results) list.addResult(result);
  return list;
}

describe.each([
  ['in this order', (results: ScanResult[]) => results],
  ['in reverse order', (results: ScanResult[]) => [...results].reverse()],
])('results that arrive %s', (_, arrange) => {
  const MERGED_ENTRY = { address: FIRST_ADDRESS, isOnBluetooth: true, isOnNetwork: true };

  test('merge by the announced address when the names differ', () => {
    const results = [
      createBluetoothResult(FIRST_ADDRESS, 'BRAVIA'),
      createNetworkResult('host-1', 'Den', FIRST_ADDRESS),
    ];

    expect(createFilledList(arrange(results)).getEntries()).toMatchObject([MERGED_ENTRY]);
  });

  test('merge by the announced address when Bluetooth gives no name', () => {
    const results = [
      createBluetoothResult(FIRST_ADDRESS, null),
      createNetworkResult('host-1', 'Den', FIRST_ADDRESS),
    ];

    expect(createFilledList(arrange(results)).getEntries()).toMatchObject([{ ...MERGED_ENTRY, name: 'Den' }]);
  });

  test('merge by the normalized name', () => {
    const results = [
      createBluetoothResult(FIRST_ADDRESS, '[TV] Ana’s_Den'),
      createNetworkResult('host-1', "ana's den"),
    ];

    expect(createFilledList(arrange(results)).getEntries()).toMatchObject([MERGED_ENTRY]);
  });

  test('keep the address that Bluetooth found over an announced one', () => {
    const results = [
      createBluetoothResult(FIRST_ADDRESS, 'Den'),
      createNetworkResult('host-1', 'Den', SECOND_ADDRESS),
    ];

    expect(createFilledList(arrange(results)).getEntries()).toMatchObject([MERGED_ENTRY]);
  });

  test('merge the services of one IP address', () => {
    const results = [
      createNetworkResult('host-1', 'Den'),
      createNetworkResult('host-1', 'Google TV', FIRST_ADDRESS),
    ];

    expect(createFilledList(arrange(results)).getEntries()).toMatchObject([{ address: FIRST_ADDRESS }]);
  });
});

test('two Bluetooth devices with one name stay separate', () => {
  const list = createFilledList([
    createBluetoothResult(FIRST_ADDRESS, 'TV'),
    createBluetoothResult(SECOND_ADDRESS, 'TV'),
  ]);

  expect(list.getEntries()).toHaveLength(2);
});

test('a network device is not merged into either of two devices with its name', () => {
  const list = createFilledList([
    createBluetoothResult(FIRST_ADDRESS, 'TV'),
    createBluetoothResult(SECOND_ADDRESS, 'TV'),
    createNetworkResult('host-1', 'TV'),
  ]);

  expect(list.getEntries().map(({ isOnNetwork }) => isOnNetwork)).toEqual([false, false, true]);
});

test('a late name keeps the signal that came with the address', () => {
  const list = createFilledList([
    createBluetoothResult(FIRST_ADDRESS, null, -80),
    createBluetoothResult(FIRST_ADDRESS, 'Den', null),
  ]);

  expect(list.getEntries()).toMatchObject([{ name: 'Den', signalLevel: 2 }]);
});

test('a device with a blank name is listed as unnamed at the end of the scan', () => {
  const list = createFilledList([createBluetoothResult(FIRST_ADDRESS, '  ')]);
  expect(list.getEntries()).toEqual([]);

  list.appendUnnamedDevices();

  expect(list.getEntries()).toMatchObject([{ address: FIRST_ADDRESS, name: null }]);
});

test('paired devices are ordered by last use, with accessories last', () => {
  const headphones = { address: FIRST_ADDRESS, name: 'Headphones', deviceClass: DEVICE_CLASSES.headphones };

  const list = createDeviceList(
    [headphones, LIVING_ROOM_TV, FIRE_TV_STICK],
    [createSavedDevice(FIRE_TV_STICK)],
  );

  expect(list.getEntries().map(({ name }) => name)).toEqual([
    'Fire TV Stick',
    'Living Room TV',
    'Headphones',
  ]);
});

test('a paired device keeps its saved brand', () => {
  const list = createDeviceList([LIVING_ROOM_TV], [{ ...createSavedDevice(LIVING_ROOM_TV), brand: 'lg' }]);

  expect(list.getEntries()).toMatchObject([{ brand: 'lg' }]);
});

describe('for any sequence of results', () => {
  const addresses = fc.constantFrom(FIRST_ADDRESS, SECOND_ADDRESS, '02:00:00:00:00:0C');
  const names = fc.constantFrom('Den', 'den', 'TV', '客厅');
  const hosts = fc.constantFrom('host-1', 'host-2', 'host-3');
  const resultSequences = fc.array(
    fc.oneof(
      fc.tuple(addresses, fc.option(names)).map((values) => createBluetoothResult(...values)),
      fc.tuple(hosts, names, fc.option(addresses)).map((values) => createNetworkResult(...values)),
    ),
    { maxLength: 12 },
  );
  const getKeys = (list: DeviceList) => list.getEntries().map(({ key }) => key);

  test('a listed row keeps its index', () => {
    const property = fc.property(resultSequences, resultSequences, (earlyResults, lateResults) => {
      const list = createFilledList(earlyResults);
      const earlyKeys = getKeys(list);
      for (const result of lateResults) list.addResult(result);
      list.appendUnnamedDevices();
      expect(getKeys(list).slice(0, earlyKeys.length)).toEqual(earlyKeys);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('every device that Bluetooth found has exactly one Bluetooth row', () => {
    const property = fc.property(resultSequences, (results) => {
      const list = createFilledList(results);
      list.appendUnnamedDevices();
      const foundAddresses = new Set(
        results.filter(({ source }) => source === 'bluetooth').map(({ id }) => id),
      );
      const rows = list.getEntries().filter(({ isOnBluetooth }) => isOnBluetooth);
      expect(rows.map(({ address }) => address).sort()).toEqual([...foundAddresses].sort());
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
