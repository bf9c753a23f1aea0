import { CONNECT_TIMEOUT_MS, waitUntil } from '../../modules/hid-device/src';
import type { Device } from '../model/device';

import type { AttemptResult } from './attemptConnection';
import type { FailureReason } from './connectionState';
import { attemptRegistration, waitForLinkState, type OperationContext } from './operation';

export const RETRY_INTERVAL_MS = 2000;
export const RECONNECT_TIMEOUT_MS = 30_000;
export const HOST_WAIT_TIMEOUT_MS = 120_000;
/** A rejecting Android host keeps the HID channel open for up to 4 s. */
const STABLE_LINK_DURATION_MS = 5000;
/** When a host goes out of reach, Android reports the end of the ACL link just after that of the HID channel. */
const ACL_EVENT_TIMEOUT_MS = 1000;
/** A host that has kept a link before may close a few early, for example while it restarts. */
const EARLY_CLOSE_LIMIT_AFTER_STABLE_LINK = 3;

/** Continues from an attempt until the connection has failed for good. */
export async function superviseLink(
  context: OperationContext,
  { device, failure }: AttemptResult,
): Promise<void> {
  let reason = failure ?? (await maintainLink(context, device));
  // A current Android TV refuses until the player chooses Connect on the TV.
  while (reason === 'refused') {
    context.setState({ status: 'failed', device, reason, isWaitingForHost: true });
    if (!(await waitForLinkState(context, 'connected', HOST_WAIT_TIMEOUT_MS))) break;
    reason = await maintainLink(context, device);
  }
  context.setState({ status: 'failed', device, reason });
}

/** Starts with the link up, and restores it after each loss. Resolves when that is no longer possible. */
async function maintainLink(context: OperationContext, device: Device): Promise<FailureReason> {
  const { clock, setState } = context;
  let remainingEarlyCloseCount = 1;

  do {
    const linkStartTimeMs = clock.getTimeMs();
    setState({ status: 'connected', device });
    await waitForLinkState(context, 'disconnected', Infinity);
    const linkEndTimeMs = clock.getTimeMs();
    setState({ status: 'reconnecting', device });

    if (linkEndTimeMs - linkStartTimeMs >= STABLE_LINK_DURATION_MS) {
      remainingEarlyCloseCount = EARLY_CLOSE_LIMIT_AFTER_STABLE_LINK;
    } else if (await isClosedByHost(context, device)) {
      remainingEarlyCloseCount -= 1;
      if (remainingEarlyCloseCount === 0) return 'refused';
    }
  } while (await reconnect(context, device));
  return 'linkLost';
}

async function isClosedByHost(context: OperationContext, device: Device): Promise<boolean> {
  const { aclMonitor, getConnectedId } = context.hidDevice;
  const isAclDown = (): boolean => !aclMonitor.isConnected(device.id);
  const hasAclEnded = await waitUntil(context, ACL_EVENT_TIMEOUT_MS, isAclDown, aclMonitor.onChange);
  return !hasAclEnded && getConnectedId() === null;
}

/** Resolves to whether the link came back in time. The interval runs from the end of the previous attempt. */
async function reconnect(context: OperationContext, device: Device): Promise<boolean> {
  const { hidDevice, clock, signal } = context;
  const endTimeMs = clock.getTimeMs() + RECONNECT_TIMEOUT_MS;
  const limitToEndTime = (durationMs: number): number => Math.min(durationMs, endTimeMs - clock.getTimeMs());

  while (clock.getTimeMs() < endTimeMs) {
    if (await waitForLinkState(context, 'connected', limitToEndTime(RETRY_INTERVAL_MS))) return true;
    // Android removes the registration when the process loses its foreground status.
    const isRegistered = (await attemptRegistration(context)) === null;
    const timeoutMs = limitToEndTime(CONNECT_TIMEOUT_MS);
    if (!isRegistered || timeoutMs <= 0) continue;
    if ((await hidDevice.connect(device.id, signal, timeoutMs)) === 'connected') return true;
  }
  return hidDevice.getConnectedId() !== null;
}
