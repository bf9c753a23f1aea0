import { withTiming, type SharedValue } from 'react-native-reanimated';

import type { ControlFeedback } from '../../input/types';
import type { ElementType } from '../../model/bindings';
import type { ArtworkContext } from '../artwork/Artwork';

const RELEASE_DURATION_MS = 110;

/** `x` and `y` are those of `ControlFeedback`. `intensity` is 1 while the control is active, then fades to 0. */
export type FeedbackState = { intensity: number; x: number; y: number };
export type FeedbackValue = SharedValue<FeedbackState>;

export type FeedbackProps = { context: ArtworkContext; feedback: FeedbackValue };

export const IDLE_FEEDBACK: FeedbackState = { intensity: 0, x: 0, y: 0 };

/** A press shows at once; only a release animates. */
export function showFeedback(
  value: FeedbackValue,
  type: ElementType,
  { isActive, x, y }: ControlFeedback,
): void {
  if (isActive || type === 'tilt') {
    value.set({ intensity: 1, x, y });
  } else if (type === 'touchpad') {
    // The touch mark would fly to the pad's corner if its position animated to 0.
    value.set(IDLE_FEEDBACK);
  } else {
    value.set(withTiming(IDLE_FEEDBACK, { duration: RELEASE_DURATION_MS }));
  }
}
