import { useEffect, useEffectEvent } from 'react';

import { useServices } from './ServicesContext';

/** Calls `onInterruption` when the window loses focus or the app leaves the foreground. */
export function useInterruptionListener(onInterruption: () => void): void {
  const { activity } = useServices();
  const handleInterruption = useEffectEvent(onInterruption);

  useEffect(() => {
    const focusSubscription = activity.addFocusLossListener(() => handleInterruption());
    const foregroundSubscription = activity.addForegroundListener((isInForeground) => {
      if (!isInForeground) handleInterruption();
    });
    return () => {
      focusSubscription.remove();
      foregroundSubscription.remove();
    };
  }, [activity]);
}
