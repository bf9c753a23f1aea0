import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { FeedbackValue } from './FeedbackValue';

export function useIntensity(feedback: FeedbackValue): DerivedValue<number> {
  return useDerivedValue(() => feedback.get().intensity);
}
