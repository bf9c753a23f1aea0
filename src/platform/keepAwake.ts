import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../services/Services';

const KEEP_AWAKE_TAG = 'controller';

export const keepAwake: KeepAwake = {
  activate() {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return { remove: () => void deactivateKeepAwake(KEEP_AWAKE_TAG) };
  },
};
