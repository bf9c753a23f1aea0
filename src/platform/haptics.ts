import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import type { HapticStrength } from '../model/settings';
import type { Haptics } from '../services/Services';

// These exist on every supported Android version. `impactAsync` would play a vibration of 40 to 60 ms.
const EFFECTS_BY_STRENGTH: Record<HapticStrength, AndroidHaptics> = {
  light: AndroidHaptics.Context_Click,
  medium: AndroidHaptics.Virtual_Key,
  heavy: AndroidHaptics.Long_Press,
};

export const haptics: Haptics = {
  playTick: (strength) => void performAndroidHapticsAsync(EFFECTS_BY_STRENGTH[strength]),
};
