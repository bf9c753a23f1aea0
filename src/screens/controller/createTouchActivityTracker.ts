import type { Clock } from '../../../modules/hid-device/src';
import type { TouchHandler } from '../../controls/useTouchForwarding';
import { updatePointerIds } from '../../input/updatePointerIds';

/** A thumb that misses a control reaches the menu handle within this time of its last touch. */
export const IDLE_DELAY_MS = 400;

export type TouchActivityTracker = {
  recordTouches: TouchHandler;
  /** No pointer is on the surface, and none was during the last `IDLE_DELAY_MS`. */
  isIdle(): boolean;
};

export function createTouchActivityTracker(clock: Clock): TouchActivityTracker {
  const pointerIds = new Set<number>();
  let lastReleaseTimeMs = -Infinity;

  return {
    recordTouches(phase, touches) {
      updatePointerIds(pointerIds, phase, touches);
      if (phase === 'up' || phase === 'cancel') lastReleaseTimeMs = clock.getTimeMs();
    },
    isIdle: () => pointerIds.size === 0 && clock.getTimeMs() - lastReleaseTimeMs >= IDLE_DELAY_MS,
  };
}
