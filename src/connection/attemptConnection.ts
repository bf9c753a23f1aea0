import type { Device } from '../model/device';

import { classifyBluetoothDevice } from './classifyDevice';
import type { FailureReason } from './connectionState';
import { attemptRegistration, waitForLinkState, type OperationContext } from './operation';

/** BlueZ answers a connection from a device whose services it has not read yet by deleting the new bond. */
export const POST_BOND_DELAY_MS = 2000;

/** `failure` is null when the link is up. `device` includes what bonding has revealed about the host. */
export type AttemptResult = { device: Device; failure: FailureReason | null };

/** Registers, bonds when necessary, and opens the link. */
export async function attemptConnection(context: OperationContext, device: Device): Promise<AttemptResult> {
  const { hidDevice, signal, setState } = context;

  setState({ status: 'connecting', device, step: 'registering' });
  // The host reads the HID service record while it bonds, and that record exists only while registered.
  const registrationFailure = await attemptRegistration(context);
  if (registrationFailure) return { device, failure: registrationFailure };

  if (hidDevice.findBondedDevice(device.id)) return openLink(context, device, 0);

  setState({ status: 'connecting', device, step: 'bonding' });
  hidDevice.acceptHost(device.id);
  const bondResult = await hidDevice.bond(device.id, signal);
  if (bondResult === 'bonded') return openLink(context, device, POST_BOND_DELAY_MS);
  return { device, failure: bondResult === 'rejected' ? 'pairingRejected' : 'timeout' };
}

/** Connects to a bonded host, unless it connects by itself within `delayMs`. */
export async function openLink(
  context: OperationContext,
  bondedDevice: Device,
  delayMs: number,
): Promise<AttemptResult> {
  const { hidDevice, signal, setState } = context;
  const device = completeUnnamedDevice(context, bondedDevice);

  setState({ status: 'connecting', device, step: 'openingLink' });
  if (delayMs > 0) await waitForLinkState(context, 'connected', delayMs);
  const result = await hidDevice.connect(device.id, signal);
  return { device, failure: result === 'connected' ? null : result };
}

/** A device that was chosen by its address has that address as its name until bonding supplies one. */
function completeUnnamedDevice({ hidDevice }: OperationContext, device: Device): Device {
  const record = hidDevice.findBondedDevice(device.id);
  if (device.name !== device.id || !record?.name) return device;
  return { ...device, ...classifyBluetoothDevice(record.name, record.deviceClass), name: record.name };
}
