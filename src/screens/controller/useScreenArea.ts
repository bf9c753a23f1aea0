import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Rect, Size } from '../../model/shapes';

/** The size of the whole window, and the part of it that cutouts and system bars leave free. */
export function useScreenArea(): { size: Size; safeArea: Rect } {
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(
    () => ({
      size: { width, height },
      safeArea: { x: left, y: top, width: width - left - right, height: height - top - bottom },
    }),
    [width, height, top, right, bottom, left],
  );
}
