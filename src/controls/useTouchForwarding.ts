import { useMemo } from 'react';
import { useManualGesture, type ManualGesture, type ManualGestureConfig } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { TouchPhase, TouchPoint } from '../input/types';

export type TouchHandler = (phase: TouchPhase, touches: TouchPoint[]) => void;

/**
 * A gesture that passes each touch from the UI thread straight to `handleTouches` on the JS thread. Touch
 * props and non-worklet callbacks would wait for the next frame. The gesture is never activated: that would
 * cancel presses elsewhere, and its end would cancel every pointer.
 */
export function useTouchForwarding(handleTouches: TouchHandler): ManualGesture {
  // A new config resets the native handler from another thread, and a touch event in between would be lost.
  const config = useMemo<ManualGestureConfig>(
    () => ({
      onTouchesDown: (event) => {
        'worklet';
        scheduleOnRN(handleTouches, 'down', event.changedTouches);
      },
      onTouchesMove: (event) => {
        'worklet';
        scheduleOnRN(handleTouches, 'move', event.changedTouches);
      },
      onTouchesUp: (event) => {
        'worklet';
        scheduleOnRN(handleTouches, 'up', event.changedTouches);
      },
      onTouchesCancel: (event) => {
        'worklet';
        scheduleOnRN(handleTouches, 'cancel', event.changedTouches);
      },
    }),
    [handleTouches],
  );
  return useManualGesture(config);
}
