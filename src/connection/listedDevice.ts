import type { BluetoothDeviceRecord, NetworkScanResult } from '../../modules/hid-device/src';
import type { Device } from '../model/device';

import { classifyBluetoothDevice, classifyNetworkDevice, type Classification } from './classifyDevice';

export const MAX_SIGNAL_LEVEL = 4;
/** The lowest RSSI, in dBm, of the signal levels 2, 3 and 4. */
const SIGNAL_LEVEL_THRESHOLDS = [-85, -73, -60];

/** What the bond list, Bluetooth discovery and network discovery together know about one device. */
export type ListedDevice = Classification & {
  /** Never changes while the device is listed. */
  key: string;
  name: string | null;
  /** Null for a network device that does not announce its Bluetooth address. */
  address: string | null;
  isPaired: boolean;
  /** Paired, or found by Bluetooth discovery. */
  isOnBluetooth: boolean;
  isOnNetwork: boolean;
  /** 1 to `MAX_SIGNAL_LEVEL`, or null without a measurement. */
  signalLevel: number | null;
  lastConnectedAt: string | null;
};

function trimName(name: string | null): string | null {
  return name?.trim() || null;
}

export function createBluetoothEntry(
  { address, name, deviceClass }: BluetoothDeviceRecord,
  rssi: number | null = null,
): ListedDevice {
  return {
    ...classifyBluetoothDevice(name, deviceClass),
    key: address,
    name: trimName(name),
    address,
    isPaired: false,
    isOnBluetooth: true,
    isOnNetwork: false,
    signalLevel:
      rssi === null ? null : 1 + SIGNAL_LEVEL_THRESHOLDS.filter((threshold) => rssi >= threshold).length,
    lastConnectedAt: null,
  };
}

export function createNetworkEntry(result: NetworkScanResult): ListedDevice {
  return {
    ...classifyNetworkDevice(result),
    key: result.id,
    name: trimName(result.name),
    address: result.bluetoothAddress,
    isPaired: false,
    isOnBluetooth: false,
    isOnNetwork: true,
    signalLevel: null,
    lastConnectedAt: null,
  };
}

/** Adds what `update` knows to `entry`. An address that Bluetooth has confirmed replaces an announced one. */
export function mergeEntries(entry: ListedDevice, update: ListedDevice): ListedDevice {
  return {
    ...entry,
    name: entry.name ?? update.name,
    type: entry.type === 'other' || update.type === 'tv' ? update.type : entry.type,
    brand: entry.brand ?? update.brand,
    address: update.isOnBluetooth ? update.address : (entry.address ?? update.address),
    isOnBluetooth: entry.isOnBluetooth || update.isOnBluetooth,
    isOnNetwork: entry.isOnNetwork || update.isOnNetwork,
    signalLevel: update.signalLevel ?? entry.signalLevel,
  };
}

export function convertToDevice(entry: ListedDevice, address: string): Device {
  return {
    id: address,
    name: entry.name ?? address,
    type: entry.type,
    lastConnectedAt: entry.lastConnectedAt,
    source: entry.isOnBluetooth ? 'bluetooth' : 'network',
    brand: entry.brand,
  };
}

/** Removes what differs between a TV's network and Bluetooth names: case, punctuation, a "[TV]" prefix. */
export function normalizeDeviceName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\[(tv|lg)\]/, '')
    .replace(/[\s'’"._()-]/g, '');
}
