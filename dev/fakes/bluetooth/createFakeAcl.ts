import type { Subscription } from '../../../modules/hid-device/src';

import type { TimerGroup } from './createTimerGroup';
import { DELAYS_MS } from './delays';
import type { Environment } from './Environment';
import type { FakeHost } from './hosts';

type PageCallbacks = { onReached(host: FakeHost): void; onTimeout(): void };

/** The ACL links, on which pairing and the HID channel run. */
export type FakeAcl = {
  /** Opens the link as soon as the host is reachable. Cancelling `timers` cancels the page. */
  page(address: string, timers: TimerGroup, callbacks: PageCallbacks): void;
  /** Emits an event only when the link was down, so a connect right after pairing emits none. */
  open(address: string): void;
  closeWhenIdle(address: string): void;
  close(address: string): void;
  closeAll(): void;
};

export function createFakeAcl({ clock, events, hostsByAddress }: Environment): FakeAcl {
  const openAddresses = new Set<string>();
  const idleTimersByAddress = new Map<string, Subscription>();

  function cancelIdleTimer(address: string): void {
    idleTimersByAddress.get(address)?.remove();
    idleTimersByAddress.delete(address);
  }

  function open(address: string): void {
    cancelIdleTimer(address);
    if (openAddresses.has(address)) return;
    openAddresses.add(address);
    events.emit('onAclStateChanged', { address, isConnected: true });
  }

  function close(address: string): void {
    cancelIdleTimer(address);
    if (openAddresses.delete(address)) events.emit('onAclStateChanged', { address, isConnected: false });
  }

  return {
    page(address, timers, { onReached, onTimeout }) {
      const endTimeMs = clock.getTimeMs() + DELAYS_MS.pageTimeout;
      timers.start(DELAYS_MS.page, function pollHost() {
        const host = hostsByAddress.get(address);
        if (host?.isBluetoothOn) {
          open(address);
          onReached(host);
        } else if (clock.getTimeMs() >= endTimeMs) {
          onTimeout();
        } else {
          timers.start(DELAYS_MS.page, pollHost);
        }
      });
    },
    open,
    closeWhenIdle(address) {
      cancelIdleTimer(address);
      if (!openAddresses.has(address)) return;
      const timer = clock.startTimer(DELAYS_MS.aclIdleTimeout, () => close(address));
      idleTimersByAddress.set(address, timer);
    },
    close,
    closeAll: () => openAddresses.forEach(close),
  };
}
