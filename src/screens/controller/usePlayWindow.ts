import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';

/** While the Controller is focused, keeps the system's edge gestures off it and, if set, the screen on. */
export function usePlayWindow({ isFocused, keepAwake }: { isFocused: boolean; keepAwake: boolean }): void {
  const services = useServices();

  useEffect(() => {
    if (!isFocused) return;
    services.hidBinding.setGestureExclusion(true);
    return () => services.hidBinding.setGestureExclusion(false);
  }, [services, isFocused]);

  useEffect(() => {
    if (!isFocused || !keepAwake) return;
    const subscription = services.keepAwake.activate();
    return () => subscription.remove();
  }, [services, isFocused, keepAwake]);
}
