import type { RemoteKey } from '../../../modules/hid-device/src';

import { createDigitalQueue } from './createDigitalQueue';
import type { ReportChannel } from './ReportChannel';

export type KeyChannel = ReportChannel & {
  /** Ignores the keys of other collections. */
  setKeys(heldKeys: readonly RemoteKey[]): void;
};

/** The channel of the collection whose keys are those of `usagesByKey`. */
export function createKeyChannel<Key extends RemoteKey>(
  usagesByKey: Record<Key, number>,
  sendKeys: (heldKeys: Key[]) => void,
): KeyChannel {
  const keys = Object.keys(usagesByKey) as Key[];
  const queue = createDigitalQueue();

  function sendState(): void {
    sendKeys(keys.filter((_key, keyIndex) => queue.getSentMask() & (1 << keyIndex)));
  }

  return {
    setKeys(heldKeys) {
      queue.enqueue(
        keys.reduce((mask, key, keyIndex) => (heldKeys.includes(key) ? mask | (1 << keyIndex) : mask), 0),
      );
    },
    getDigitalReadyTimeMs: () => (queue.isEmpty() ? Infinity : 0),
    hasAnalogChange: () => false,
    sendChanges() {
      const isRelease = queue.advance();
      sendState();
      return isRelease;
    },
    retransmitState: sendState,
    reset: queue.reset,
  };
}
