import type { BluetoothDeviceRecord, NetworkServiceRecord } from '../../../modules/hid-device/src';

/** `pending` keeps the pairing dialog open until `answerPairing`. */
export type PairingAnswer = 'accept' | 'reject' | 'pending';

/**
 * How a reachable, bonded host answers `connect`:
 * - `refuse`: the ACL link comes up, then DISCONNECTED follows without a reason code.
 * - `refuseAfterConnect`: CONNECTED, then the host closes the HID channel while the ACL link stays up.
 * - `ignore`: no event follows CONNECTING.
 * - `keyMissing`: the host has forgotten the bond. Only API level 36 tells this from a refusal.
 */
export type ConnectAnswer = 'accept' | 'refuse' | 'refuseAfterConnect' | 'ignore' | 'keyMissing';

export type FakeHost = BluetoothDeviceRecord & {
  rssi: number;
  /** An inquiry reports the address first and the name this much later. 0 reports both together. */
  nameDelayMs: number;
  /** While false, the host is not found and every page times out. */
  isBluetoothOn: boolean;
  isDiscoverable: boolean;
  isBonded: boolean;
  pairingAnswer: PairingAnswer;
  connectAnswer: ConnectAnswer;
  networkServices: NetworkServiceRecord[];
};

/** Values of `BluetoothClass.Device`. */
export const DEVICE_CLASSES = {
  unknown: 0,
  computer: 0x0100,
  smartphone: 0x020c,
  headphones: 0x0418,
  setTopBox: 0x0424,
  videoDisplay: 0x043c,
} as const;

export function createHost(properties: Pick<FakeHost, 'address' | 'name'> & Partial<FakeHost>): FakeHost {
  return {
    deviceClass: DEVICE_CLASSES.videoDisplay,
    rssi: -60,
    nameDelayMs: 0,
    isBluetoothOn: true,
    isDiscoverable: true,
    isBonded: false,
    pairingAnswer: 'accept',
    connectAnswer: 'accept',
    networkServices: [],
    ...properties,
  };
}

export function getDeviceRecord({ address, name, deviceClass }: FakeHost): BluetoothDeviceRecord {
  return { address, name, deviceClass };
}

/** Discoverable, and on the network with its Bluetooth address in the `bt` TXT entry. */
export const LIVING_ROOM_TV = createHost({
  address: '02:00:00:00:00:01',
  name: 'Living Room TV',
  rssi: -48,
  networkServices: [
    {
      serviceType: '_androidtvremote2._tcp',
      serviceName: 'Living Room TV',
      host: '192.168.1.40',
      attributes: { bt: '02:00:00:00:00:01' },
    },
    {
      serviceType: '_googlecast._tcp',
      serviceName: 'Google-TV-5f1c9a',
      host: '192.168.1.40',
      attributes: { fn: 'Living Room TV', md: 'Google TV' },
    },
  ],
});

/** Discoverable, and on the network without a Bluetooth address. */
export const FIRE_TV_STICK = createHost({
  address: '02:00:00:00:00:02',
  name: 'Fire TV Stick',
  deviceClass: DEVICE_CLASSES.setTopBox,
  rssi: -66,
  networkServices: [
    {
      serviceType: '_amzn-wplay._tcp',
      serviceName: 'amzn.dmgr:7B2E41C9:kX3f:204817',
      host: '192.168.1.41',
      attributes: { n: 'Fire TV Stick' },
    },
  ],
});

/** Bluetooth only. Its name arrives after its address. */
export const RASPBERRY_PI = createHost({
  address: '02:00:00:00:00:03',
  name: 'raspberrypi',
  deviceClass: DEVICE_CLASSES.computer,
  rssi: -82,
  nameDelayMs: 600,
});

/** Network only, without a Bluetooth address, until it is made discoverable. */
export const BEDROOM_TV = createHost({
  address: '02:00:00:00:00:04',
  name: 'Bedroom TV',
  rssi: -74,
  isDiscoverable: false,
  networkServices: [
    {
      serviceType: '_androidtvremote2._tcp',
      serviceName: 'Bedroom TV',
      host: '192.168.1.42',
      attributes: {},
    },
  ],
});

/** Network only. Pairs from its own menu: see `pairFromHost`. */
export const SAMSUNG_TV = createHost({
  address: '02:00:00:00:00:05',
  name: 'Samsung Q60 Series',
  isDiscoverable: false,
  networkServices: [
    {
      serviceType: '_airplay._tcp',
      serviceName: 'Samsung Q60 Series',
      host: '192.168.1.43',
      attributes: { manufacturer: 'Samsung', model: 'QQ60' },
    },
  ],
});

/** Network only. Pairs from its own menu: see `pairFromHost`. */
export const LG_TV = createHost({
  address: '02:00:00:00:00:06',
  name: 'LG webOS TV',
  isDiscoverable: false,
  networkServices: [
    {
      serviceType: '_airplay._tcp',
      serviceName: 'LG webOS TV',
      host: '192.168.1.44',
      attributes: { manufacturer: 'LG', model: 'OLED55C3' },
    },
  ],
});

export const DEFAULT_HOSTS = [LIVING_ROOM_TV, FIRE_TV_STICK, RASPBERRY_PI, BEDROOM_TV, SAMSUNG_TV, LG_TV];

function getGeneratedName(hostIndex: number): string | null {
  const names = [
    `Device ${hostIndex}`,
    null,
    'Smart TV',
    `The very large television in the meeting room on the third floor, number ${hostIndex}`,
    `客厅的电视 ${hostIndex}`,
    `تلفاز غرفة المعيشة ${hostIndex}`,
    `Телевизор ${hostIndex} 📺`,
  ];
  return names[hostIndex % names.length] ?? null;
}

/** Up to 256 discoverable hosts, with missing, late, duplicate, very long and non-Latin names. */
export function generateHosts(hostCount: number): FakeHost[] {
  const deviceClasses = Object.values(DEVICE_CLASSES);
  return Array.from({ length: hostCount }, (_, hostIndex) =>
    createHost({
      address: `02:00:00:00:01:${hostIndex.toString(16).toUpperCase().padStart(2, '0')}`,
      name: getGeneratedName(hostIndex),
      deviceClass: deviceClasses[hostIndex % deviceClasses.length] ?? DEVICE_CLASSES.unknown,
      rssi: -40 - ((hostIndex * 17) % 55),
      nameDelayMs: hostIndex % 5 === 0 ? 1500 : 0,
    }),
  );
}
