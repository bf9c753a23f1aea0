import { Group, Image } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { drawDirectionArc, drawKnob, drawKnobRing, KNOB_RATIO } from '../artwork/stick';

import type { FeedbackProps } from './FeedbackValue';
import { useIntensity } from './useIntensity';
import { useSprite } from './useSprite';

export function StickFeedback({ context, feedback }: FeedbackProps): ReactElement {
  const knobTravel = (context.shape.width / 2) * (1 - KNOB_RATIO);
  const knobTransform = useDerivedValue(() => {
    const { x, y } = feedback.get();
    return [{ translateX: x * knobTravel }, { translateY: y * knobTravel }];
  });
  const arcTransform = useDerivedValue(() => [{ rotate: Math.atan2(feedback.get().x, -feedback.get().y) }]);
  const arcOpacity = useDerivedValue(() => Math.hypot(feedback.get().x, feedback.get().y));

  return (
    <>
      <Image {...useSprite(context, drawDirectionArc)} transform={arcTransform} opacity={arcOpacity} />
      <Group transform={knobTransform}>
        <Image {...useSprite(context, drawKnob)} />
        <Image {...useSprite(context, drawKnobRing)} opacity={useIntensity(feedback)} />
      </Group>
    </>
  );
}
