import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../services/Services';

const KEEP_AWAKE_TAG = 'controller';

function removeTag(): void {
  // Rejects after the activity is destroyed, when no window is left to keep on.
  deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
}

export const keepAwake: KeepAwake = {
  activate() {
    // The tag of a destroyed activity remains, and expo-keep-awake sets the window flag only for the first tag.
    // Both calls run in order on one native queue.
    removeTag();
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return { remove: removeTag };
  },
};
