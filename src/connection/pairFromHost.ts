import { waitFor, type BluetoothDeviceRecord } from '../../modules/hid-device/src';
import type { DeviceBrand } from '../model/device';

import { openLink, POST_BOND_DELAY_MS } from './attemptConnection';
import type { BondMethod } from './connectionState';
import { convertToDevice, createBluetoothEntry } from './listedDevice';
import { attemptRegistration, type OperationContext } from './operation';
import { superviseLink } from './superviseLink';

export const BOND_WAIT_TIMEOUT_MS = 120_000;

/** Stays registered while the player bonds outside the app, then connects to the host that bonded. */
export async function pairFromHost(
  context: OperationContext,
  method: BondMethod,
  brand?: DeviceBrand,
): Promise<void> {
  const { clock, setState } = context;

  setState({ status: 'scanning', device: null, search: { method, brand, endTimeMs: null } });
  const registrationFailure = await attemptRegistration(context);
  if (registrationFailure) return setState({ status: 'failed', device: null, reason: registrationFailure });

  if (method === 'discoverable' && !(await requestDiscoverability(context))) {
    return setState({ status: 'failed', device: null, reason: 'discoverabilityDeclined' });
  }

  const endTimeMs = clock.getTimeMs() + BOND_WAIT_TIMEOUT_MS;
  setState({ status: 'scanning', device: null, search: { method, brand, endTimeMs } });
  const record = await waitForNewBond(context);
  if (!record) return setState({ status: 'failed', device: null, reason: 'noHostPaired' });

  const entry = createBluetoothEntry(record);
  const device = convertToDevice({ ...entry, brand: entry.brand ?? brand }, record.address);
  await superviseLink(context, await openLink(context, device, POST_BOND_DELAY_MS));
}

function requestDiscoverability(context: OperationContext): Promise<boolean | null> {
  return waitFor<boolean>(context, BOND_WAIT_TIMEOUT_MS, (resolve) => {
    void context.binding.requestDiscoverable(BOND_WAIT_TIMEOUT_MS / 1000).then(resolve);
    return [];
  });
}

function waitForNewBond(context: OperationContext): Promise<BluetoothDeviceRecord | null> {
  const { binding, hidDevice } = context;
  let candidate: BluetoothDeviceRecord | null = null;

  return waitFor<BluetoothDeviceRecord>(context, BOND_WAIT_TIMEOUT_MS, (resolve) => [
    binding.addListener('onBondStateChanged', ({ state, ...record }) => {
      if (state !== 'none') {
        candidate = record;
        hidDevice.acceptHost(record.address);
        if (state === 'bonded') resolve(record);
      } else if (record.address === candidate?.address) {
        candidate = null;
        hidDevice.disconnect();
      }
    }),
    // Android reports `bonded` only after it has read the host's services. The host can connect before that.
    hidDevice.onState((linkState) => {
      if (candidate && linkState === 'connected') resolve(candidate);
    }),
  ]);
}
