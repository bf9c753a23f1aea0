import type { HidDeviceBinding, Subscription } from '../../../modules/hid-device/src';

import type { Environment } from './Environment';

export type FakeTimers = {
  binding: Pick<HidDeviceBinding, 'getTimeMs' | 'startTimer' | 'cancelTimer'>;
  getPendingTimerCount(): number;
};

export function createFakeTimers({ clock, events }: Environment): FakeTimers {
  const timersById = new Map<number, Subscription>();

  function cancelTimer(timerId: number): void {
    timersById.get(timerId)?.remove();
    timersById.delete(timerId);
  }

  return {
    binding: {
      getTimeMs: () => clock.getTimeMs(),
      startTimer(timerId, delayMs) {
        cancelTimer(timerId);
        const timer = clock.startTimer(delayMs, () => {
          timersById.delete(timerId);
          events.emitNow('onTimerFired', { timerId });
        });
        timersById.set(timerId, timer);
      },
      cancelTimer,
    },
    getPendingTimerCount: () => timersById.size,
  };
}
