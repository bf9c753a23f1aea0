import type { KeyValueStore } from '../../src/services/Services';
import type { FakeBluetooth } from '../fakes/createFakeBluetooth';

/** Separates the app's records from the simulator's own in `localStorage`. */
export const APP_KEY_PREFIX = 'app/';
const BOND_KEY_PREFIX = 'bond/';

export function createLocalStorageStore(): KeyValueStore {
  return {
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(APP_KEY_PREFIX))
        .map((key) => key.slice(APP_KEY_PREFIX.length)),
    getString: (key) => localStorage.getItem(APP_KEY_PREFIX + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(APP_KEY_PREFIX + key, value),
    remove: (key) => localStorage.removeItem(APP_KEY_PREFIX + key),
  };
}

/** Restores the bonds of the previous page load and stores each change, as Android keeps them across restarts. */
export function persistBonds(bluetooth: FakeBluetooth): void {
  for (const { address } of bluetooth.getHosts()) {
    const bondState = localStorage.getItem(BOND_KEY_PREFIX + address);
    if (bondState !== null) bluetooth.updateHost(address, { isBonded: bondState === 'bonded' });
  }
  bluetooth.binding.addListener('onBondStateChanged', ({ address, state }) =>
    localStorage.setItem(BOND_KEY_PREFIX + address, state),
  );
}
