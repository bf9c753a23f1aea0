import { LIVING_ROOM_TV, type FakeHost } from '../../dev/fakes/bluetooth/hosts';
import type { Device } from '../../src/model/device';

export const PAIRED_TV: FakeHost = { ...LIVING_ROOM_TV, isBonded: true };

/** The record that the app saves after it has connected to `host`. */
export function createSavedDevice(
  host: Pick<FakeHost, 'address' | 'name'>,
  lastConnectedAt = '2026-12-31T12:00:00.000Z',
): Device {
  return {
    id: host.address,
    name: host.name ?? host.address,
    type: 'tv',
    source: 'bluetooth',
    lastConnectedAt,
  };
}
