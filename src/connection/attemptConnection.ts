import type { Device } from '../model/device';

import type { FailureReason } from './connectionState';
import { attemptRegistration, waitForLinkState, type OperationContext } from './operation';

/** BlueZ answers a connection from a device whose services it has not read yet by deleting the new bond. */
export const POST_BOND_DELAY_MS = 2000;

/** Registers, bonds when necessary, and opens the link. Resolves to null when the link is up. */
export async function attemptConnection(
  context: OperationContext,
  device: Device,
): Promise<FailureReason | null> {
  const { hidDevice, signal, setState } = context;

  setState({ status: 'connecting', device, step: 'registering' });
  // The host reads the HID service record while it bonds, and that record exists only while registered.
  const registrationFailure = await attemptRegistration(context);
  if (registrationFailure) return registrationFailure;

  if (hidDevice.isBonded(device.id)) return openLink(context, device, 0);

  setState({ status: 'connecting', device, step: 'bonding' });
  hidDevice.acceptHost(device.id);
  const bondResult = await hidDevice.bond(device.id, signal);
  if (bondResult === 'bonded') return openLink(context, device, POST_BOND_DELAY_MS);
  return bondResult === 'rejected' ? 'pairingRejected' : 'timeout';
}

/** Connects to a bonded host, unless it connects by itself within `delayMs`. Resolves to null when the link is up. */
export async function openLink(
  context: OperationContext,
  device: Device,
  delayMs: number,
): Promise<FailureReason | null> {
  const { hidDevice, signal, setState } = context;

  setState({ status: 'connecting', device, step: 'openingLink' });
  if (delayMs > 0 && (await waitForLinkState(context, 'connected', delayMs))) return null;
  const result = await hidDevice.connect(device.id, signal);
  return result === 'connected' ? null : result;
}
