import { Image } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { drawPressedArm } from '../artwork/dpad';

import type { FeedbackProps, FeedbackValue } from './FeedbackValue';
import { useSprite, type Sprite } from './useSprite';

/** Radians, clockwise from up. */
const ARM_ANGLES = [0, Math.PI / 2, Math.PI, (3 * Math.PI) / 2];

type PressedArmProps = { sprite: Sprite; angle: number; feedback: FeedbackValue };

function PressedArm({ sprite, angle, feedback }: PressedArmProps): ReactElement {
  const opacity = useDerivedValue(() => {
    const { x, y } = feedback.get();
    return Math.max(x * Math.sin(angle) - y * Math.cos(angle), 0);
  });
  return <Image {...sprite} transform={[{ rotate: angle }]} opacity={opacity} />;
}

export function DpadFeedback({ context, feedback }: FeedbackProps): ReactElement[] {
  const sprite = useSprite(context, drawPressedArm);
  return ARM_ANGLES.map((angle) => (
    <PressedArm key={angle} sprite={sprite} angle={angle} feedback={feedback} />
  ));
}
