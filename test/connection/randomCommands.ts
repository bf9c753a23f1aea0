import * as fc from 'fast-check';

import {
  BEDROOM_TV,
  createHost,
  LIVING_ROOM_TV,
  SAMSUNG_TV,
  type FakeHost,
} from '../../dev/fakes/bluetooth/hosts';
import type { FakePhone } from '../../dev/fakes/bluetooth/phone';

import { PAIRED_TV } from './devices';

/** A paired TV, a TV that pairs from its own menu, and a network-only TV with a hidden namesake. */
export const RANDOM_TEST_HOSTS: FakeHost[] = [
  PAIRED_TV,
  SAMSUNG_TV,
  BEDROOM_TV,
  createHost({ address: '02:00:00:00:00:0A', name: BEDROOM_TV.name, isDiscoverable: false }),
  createHost({ address: '02:00:00:00:00:0B', name: 'Office TV', isBonded: true }),
];

const PLAYER_ACTIONS = [
  'startScan',
  'stopScan',
  'connect',
  'selectRow',
  'makeDiscoverable',
  'pairInSettings',
  'retry',
  'disconnect',
  'resolveBlocker',
] as const;

const ANDROID_EVENTS = [
  'pairFromHost',
  'connectFromHost',
  'disconnectFromHost',
  'dropLink',
  'restoreLink',
  'unplugVirtualCable',
  'acceptPairing',
  'toggleForeground',
  'showAllHosts',
  'removeTask',
] as const;

export type Command = { address: string; rowIndex: number; delayMs: number } & (
  | { type: (typeof PLAYER_ACTIONS)[number] | (typeof ANDROID_EVENTS)[number] }
  | { type: 'updateHost'; changes: Partial<FakeHost> }
  | { type: 'updatePhone'; changes: Partial<FakePhone> }
);

const hostChanges = fc.constantFrom<Partial<FakeHost>>(
  { connectAnswer: 'accept' },
  { connectAnswer: 'refuse' },
  { connectAnswer: 'refuseAfterConnect' },
  { connectAnswer: 'ignore' },
  { connectAnswer: 'keyMissing' },
  { pairingAnswer: 'accept' },
  { pairingAnswer: 'reject' },
  { pairingAnswer: 'pending' },
  { isBluetoothOn: false },
  { isBluetoothOn: true },
  { isDiscoverable: true },
  { isBonded: false },
);

// Android ends the process when a permission is revoked, so a missing permission is only an initial state.
const phoneChanges = fc.constantFrom<Partial<FakePhone>>(
  { adapterState: 'off' },
  { adapterState: 'on' },
  { isProfileHeldByOtherApp: true },
  { isProfileHeldByOtherApp: false },
  { acceptsDiscoverableDialog: false },
  { hasFalseRegisterResult: true },
);

/** Delays end inside each step of an attempt, and beyond each timeout. */
const commandParameters = fc.record({
  address: fc.constantFrom(LIVING_ROOM_TV.address, ...RANDOM_TEST_HOSTS.map(({ address }) => address)),
  rowIndex: fc.nat({ max: RANDOM_TEST_HOSTS.length }),
  delayMs: fc.constantFrom(0, 20, 70, 300, 1000, 1000, 2500, 4000, 4000, 6000, 16_000, 31_000, 121_000),
});

const commandKinds = fc.oneof(
  { weight: 5, arbitrary: fc.record({ type: fc.constantFrom(...PLAYER_ACTIONS, 'connect', 'selectRow') }) },
  { weight: 5, arbitrary: fc.record({ type: fc.constantFrom(...ANDROID_EVENTS) }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('updateHost' as const), changes: hostChanges }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('updatePhone' as const), changes: phoneChanges }) },
);

export const commandSequences: fc.Arbitrary<Command[]> = fc.array(
  fc.tuple(commandKinds, commandParameters).map(([kind, parameters]) => ({ ...kind, ...parameters })),
  { maxLength: 40, size: 'max' },
);

export const initialPhones = fc.oneof(
  { weight: 3, arbitrary: fc.constant<Partial<FakePhone>>({}) },
  {
    weight: 1,
    arbitrary: fc.constantFrom<Partial<FakePhone>>(
      { permission: 'undetermined' },
      { permission: 'denied' },
      { adapterState: 'off' },
      { hasHidProfile: false },
      { apiLevel: 30 },
    ),
  },
);
