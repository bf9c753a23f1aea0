import { Image } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { TRIGGER_FULL_DEPTH_RATIO } from '../../model/geometry';
import { drawGlowingPedal, drawPedalFill } from '../artwork/pedal';

import type { FeedbackProps } from './FeedbackValue';
import { useIntensity } from './useIntensity';
import { useSprite } from './useSprite';

/** The fill shows the value that is sent, so it covers the whole pedal at full depth. */
export function TriggerFeedback({ context, feedback }: FeedbackProps): ReactElement {
  const { x, y, width, height } = context.shape;
  const filledArea = useDerivedValue(() => {
    const filledHeight = height * Math.min(feedback.get().y / TRIGGER_FULL_DEPTH_RATIO, 1);
    return { x, y: y + height - filledHeight, width, height: filledHeight };
  });

  return (
    <>
      <Image {...useSprite(context, drawGlowingPedal)} opacity={useIntensity(feedback)} />
      <Image {...useSprite(context, drawPedalFill)} clip={filledArea} />
    </>
  );
}
