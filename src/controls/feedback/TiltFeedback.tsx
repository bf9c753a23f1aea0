import { Image, Path, Skia, Text } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { colors } from '../../ui/theme';
import { drawWheel, GAUGE_SWEEP_DEGREES, WHEEL_RATIOS } from '../artwork/wheel';

import type { FeedbackProps } from './FeedbackValue';
import { useSprite } from './useSprite';

const FONT_SIZE_RATIO = 0.16;
/** Metrics of the label typeface, as fractions of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;
const DIGIT_HEIGHT_RATIO = 0.72;

export function TiltFeedback({ context, feedback }: FeedbackProps): ReactElement {
  const radius = context.shape.width / 2;
  const fontSize = radius * FONT_SIZE_RATIO;
  const font = useMemo(() => Skia.Font(context.fonts.labelTypeface, fontSize), [context, fontSize]);
  const gaugePath = useMemo(() => {
    const gaugeRadius = radius * WHEEL_RATIOS.gauge;
    const oval = Skia.XYWHRect(-gaugeRadius, -gaugeRadius, 2 * gaugeRadius, 2 * gaugeRadius);
    return Skia.PathBuilder.Make()
      .addArc(oval, -90 - GAUGE_SWEEP_DEGREES / 2, GAUGE_SWEEP_DEGREES)
      .build();
  }, [radius]);

  const wheelTransform = useDerivedValue(() => [{ rotate: (feedback.get().y * Math.PI) / 180 }]);
  const gaugeStart = useDerivedValue(() => 0.5 + Math.min(feedback.get().x, 0) / 2);
  const gaugeEnd = useDerivedValue(() => 0.5 + Math.max(feedback.get().x, 0) / 2);
  const angleText = useDerivedValue(() => `${Math.round(Math.abs(feedback.get().y))}°`);
  const angleTextX = useDerivedValue(
    () => (-(angleText.get().length - 0.5) * DIGIT_WIDTH_RATIO * fontSize) / 2,
  );

  return (
    <>
      <Path
        path={gaugePath}
        start={gaugeStart}
        end={gaugeEnd}
        color={colors.accent}
        style="stroke"
        strokeCap="round"
        strokeWidth={radius * WHEEL_RATIOS.gaugeWidth}
      />
      <Image {...useSprite(context, drawWheel)} transform={wheelTransform} />
      <Text
        text={angleText}
        x={angleTextX}
        y={(fontSize * DIGIT_HEIGHT_RATIO) / 2}
        font={font}
        color={colors.text}
      />
    </>
  );
}
