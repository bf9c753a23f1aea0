import { Image } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { drawPressedButton } from '../artwork/button';

import type { FeedbackProps } from './FeedbackValue';
import { useIntensity } from './useIntensity';
import { useSprite } from './useSprite';

export function ButtonFeedback({ context, feedback }: FeedbackProps): ReactElement {
  return <Image {...useSprite(context, drawPressedButton)} opacity={useIntensity(feedback)} />;
}
