import { useEffect, useEffectEvent } from 'react';

import { useServices } from './ServicesContext';

/** While `isEnabled`, system Back calls `onBack` instead of navigating. The last one enabled has priority. */
export function useBackListener(onBack: () => void, isEnabled: boolean = true): void {
  const { activity } = useServices();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = activity.addBackListener(() => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [activity, isEnabled]);
}
