import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '../../runtime/useRuntime';

const SECOND_MS = 1000;

/** Counts down to `endTimeMs` on the runtime's clock, in whole seconds. */
export function useRemainingSeconds(endTimeMs: number): number {
  const { clock } = useRuntime();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const getDelayMs = (): number => Math.max(0, endTimeMs - clock.getTimeMs()) % SECOND_MS || SECOND_MS;
      let timer = clock.startTimer(getDelayMs(), handleSecond);
      function handleSecond(): void {
        timer = clock.startTimer(getDelayMs(), handleSecond);
        onChange();
      }
      return () => timer.remove();
    },
    [clock, endTimeMs],
  );

  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((endTimeMs - clock.getTimeMs()) / SECOND_MS)),
  );
}
