import type { BluetoothDeviceRecord, ScanResult } from '../../modules/hid-device/src';
import type { Device } from '../model/device';

import {
  convertToDevice,
  createBluetoothEntry,
  createNetworkEntry,
  mergeEntries,
  normalizeDeviceName,
  type ListedDevice,
} from './listedDevice';

/**
 * The devices of one scan, each once. Paired devices come first. After them entries are only appended or
 * updated, so that no row moves under a finger.
 */
export type DeviceList = {
  /** The same array until the list changes. */
  getEntries(): readonly ListedDevice[];
  addResult(result: ScanResult): void;
  /** Unnamed devices are held back until this call, because a late name can reveal a listed network device. */
  appendUnnamedDevices(): void;
  findBluetoothDevicesByName(name: string): Device[];
};

function createPairedEntry(record: BluetoothDeviceRecord, savedDevices: readonly Device[]): ListedDevice {
  const entry = { ...createBluetoothEntry(record), isPaired: true };
  const savedDevice = savedDevices.find(({ id }) => id === record.address);
  if (!savedDevice) return entry;
  return {
    ...entry,
    type: savedDevice.type === 'other' ? entry.type : savedDevice.type,
    brand: savedDevice.brand ?? entry.brand,
    lastConnectedAt: savedDevice.lastConnectedAt,
  };
}

/** Most recently played first; headphones, watches and cars last. */
function comparePairedEntries(first: ListedDevice, second: ListedDevice): number {
  return (
    Date.parse(second.lastConnectedAt ?? '1970') - Date.parse(first.lastConnectedAt ?? '1970') ||
    Number(first.type === 'other') - Number(second.type === 'other')
  );
}

export function createDeviceList(
  bondedDevices: readonly BluetoothDeviceRecord[],
  savedDevices: readonly Device[],
): DeviceList {
  let entries: readonly ListedDevice[] = [];
  const unnamedEntriesByAddress = new Map<string | null, ListedDevice>();
  const keysByHost = new Map<string, string>();
  /** A device can have one name on Bluetooth and others on the network. */
  const keysByNormalizedName = new Map<string, Set<string>>();

  /** Merges `update` into `entry`, or appends it when `entry` is undefined. Returns the row's key. */
  function saveEntry(update: ListedDevice, entry?: ListedDevice): string {
    const savedEntry = entry ? mergeEntries(entry, update) : update;
    entries = entry
      ? entries.map((other) => (other === entry ? savedEntry : other))
      : [...entries, savedEntry];
    if (update.name !== null) {
      const name = normalizeDeviceName(update.name);
      keysByNormalizedName.set(
        name,
        (keysByNormalizedName.get(name) ?? new Set<string>()).add(savedEntry.key),
      );
    }
    return savedEntry.key;
  }

  function findByAddress(address: string | null): ListedDevice | undefined {
    const matches = address === null ? [] : entries.filter((entry) => entry.address === address);
    return matches.find(({ isOnBluetooth }) => isOnBluetooth) ?? matches[0];
  }

  function filterByName(name: string | null): ListedDevice[] {
    const keys = name === null ? undefined : keysByNormalizedName.get(normalizeDeviceName(name));
    return keys ? entries.filter(({ key }) => keys.has(key)) : [];
  }

  /** A name identifies a device only while no second device has it. */
  function findByUniqueName(name: string | null): ListedDevice | undefined {
    const matches = filterByName(name);
    return matches.length === 1 ? matches[0] : undefined;
  }

  function takeUnnamedEntry(address: string | null): ListedDevice | undefined {
    const unnamedEntry = unnamedEntriesByAddress.get(address);
    unnamedEntriesByAddress.delete(address);
    return unnamedEntry;
  }

  function addBluetoothEntry(foundEntry: ListedDevice): void {
    const unnamedEntry = takeUnnamedEntry(foundEntry.address);
    const update = unnamedEntry ? mergeEntries(unnamedEntry, foundEntry) : foundEntry;
    const nameMatch = findByUniqueName(update.name);
    const entry = findByAddress(update.address) ?? (nameMatch?.isOnBluetooth ? undefined : nameMatch);
    if (entry || update.name !== null) saveEntry(update, entry);
    else unnamedEntriesByAddress.set(update.address, update);
  }

  function addNetworkEntry(update: ListedDevice, host: string): void {
    const unnamedEntry = takeUnnamedEntry(update.address);
    if (unnamedEntry) addBluetoothEntry({ ...unnamedEntry, name: update.name });

    const nameMatch = findByUniqueName(update.name);
    const entry =
      entries.find(({ key }) => key === keysByHost.get(host)) ??
      findByAddress(update.address) ??
      (nameMatch?.isOnNetwork ? undefined : nameMatch);
    keysByHost.set(host, saveEntry(update, entry));
  }

  const pairedEntries = bondedDevices.map((record) => createPairedEntry(record, savedDevices));
  for (const entry of pairedEntries.sort(comparePairedEntries)) saveEntry(entry);

  return {
    getEntries: () => entries,
    addResult(result) {
      if (result.source === 'network') {
        addNetworkEntry(createNetworkEntry(result), result.id);
      } else {
        const { id: address, name, deviceClass, rssi } = result;
        addBluetoothEntry(createBluetoothEntry({ address, name, deviceClass }, rssi));
      }
    },
    appendUnnamedDevices() {
      for (const entry of unnamedEntriesByAddress.values()) saveEntry(entry, findByAddress(entry.address));
      unnamedEntriesByAddress.clear();
    },
    findBluetoothDevicesByName: (name) =>
      filterByName(name).flatMap((entry) =>
        entry.isOnBluetooth && entry.address !== null ? [convertToDevice(entry, entry.address)] : [],
      ),
  };
}
