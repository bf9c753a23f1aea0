import { useCallback } from 'react';

import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../state/hooks';

/** Returns a function that plays one tick at the player's strength, or nothing when haptics are off. */
export function usePlayHaptic(): () => void {
  const { haptics } = useServices();
  const hapticsOn = useAppSelector((state) => state.settings.hapticsOn);
  const hapticStrength = useAppSelector((state) => state.settings.hapticStrength);
  return useCallback(() => {
    if (hapticsOn) haptics.playTick(hapticStrength);
  }, [haptics, hapticsOn, hapticStrength]);
}
