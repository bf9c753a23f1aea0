import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { TouchHandler } from '../../../controls/useTouchForwarding';
import { updatePointerIds } from '../../../input/updatePointerIds';

type ScrollLock = { isScrollLocked: boolean; trackTouches: TouchHandler };

/** Locked while a pointer is on a preview: a vertical drag would move the control and scroll the page. */
export function useScrollLock(): ScrollLock {
  const pointerIdsRef = useRef(new Set<number>());
  const [isScrollLocked, setIsScrollLocked] = useState(false);

  const trackTouches = useCallback<TouchHandler>((phase, touches) => {
    updatePointerIds(pointerIdsRef.current, phase, touches);
    setIsScrollLocked(pointerIdsRef.current.size > 0);
  }, []);

  // Leaving the screen unmounts the previews, which then report no release.
  useFocusEffect(useCallback(() => () => trackTouches('cancel', []), [trackTouches]));

  return { isScrollLocked, trackTouches };
}
