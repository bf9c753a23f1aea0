import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './ServicesContext';

export function useIsInForeground(): boolean {
  const { activity } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = activity.addForegroundListener(onChange);
      return () => subscription.remove();
    },
    [activity],
  );
  return useSyncExternalStore(subscribe, () => activity.isInForeground());
}
