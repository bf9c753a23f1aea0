import { Circle, Group, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { colors } from '../../ui/theme';
import { convertToRoundedRect } from '../artwork/primitives';

import type { FeedbackProps } from './FeedbackValue';
import { useIntensity } from './useIntensity';

/** Wider than a fingertip. */
const TOUCH_MARK_RADIUS_DP = 34;

export function TouchpadFeedback({ context: { shape }, feedback }: FeedbackProps): ReactElement {
  const { x, y, width, height } = shape;
  const outline = convertToRoundedRect(shape);
  const markCenter = useDerivedValue(() => ({
    x: x + feedback.get().x * width,
    y: y + feedback.get().y * height,
  }));

  return (
    <Group color={colors.accent} opacity={useIntensity(feedback)} clip={outline}>
      <RoundedRect rect={outline} style="stroke" strokeWidth={4} />
      <Circle c={markCenter} r={TOUCH_MARK_RADIUS_DP} opacity={0.2} />
      <Circle c={markCenter} r={TOUCH_MARK_RADIUS_DP} style="stroke" strokeWidth={1.5} />
    </Group>
  );
}
