import {
  HID_DESCRIPTOR,
  RegistrationError,
  waitUntil,
  type Clock,
  type HidDevice,
  type HidDeviceBinding,
  type LinkState,
} from '../../modules/hid-device/src';

import type { ConnectionState, FailureReason } from './connectionState';

/**
 * An operation is one player action, from its start to its final state. Only one runs at a time: the next one
 * aborts `signal`, after which every wait and `setState` throws `CancellationError`.
 */
export type OperationContext = {
  binding: HidDeviceBinding;
  hidDevice: HidDevice;
  clock: Clock;
  signal: AbortSignal;
  setState(state: ConnectionState): void;
};

export type Operation = (context: OperationContext) => Promise<void>;

/** Resolves to null when the phone is registered. */
export async function attemptRegistration({
  hidDevice,
  signal,
}: OperationContext): Promise<FailureReason | null> {
  try {
    await hidDevice.register(HID_DESCRIPTOR, signal);
    return null;
  } catch (error) {
    if (error instanceof RegistrationError) return error.reason;
    throw error;
  }
}

/** Resolves to whether the link to the accepted host was in `linkState` before `timeoutMs`. */
export function waitForLinkState(
  context: OperationContext,
  linkState: LinkState,
  timeoutMs: number,
): Promise<boolean> {
  const { getConnectedId, onState } = context.hidDevice;
  const isInLinkState = (): boolean => (getConnectedId() !== null) === (linkState === 'connected');
  return waitUntil(context, timeoutMs, isInLinkState, onState);
}
