import { TRIGGER_FULL_DEPTH_RATIO, type PlacedControl } from '../../model/geometry';
import { clamp } from '../../model/shapes';
import { addPress } from '../inputState';

import type { ControlHandler, HandlerContext } from './ControlHandler';

export function createTriggerHandler(
  { element, shape }: PlacedControl,
  context: HandlerContext,
): ControlHandler {
  /** Of the highest pointer: 0 at the bottom edge, 1 at the top edge. */
  let heightRatio = 0;
  let isTouched = false;

  return {
    handlePointer({ activePointers }) {
      if (!isTouched) context.requestHaptic();
      isTouched = activePointers.length > 0;
      const bottomY = shape.y + shape.height;
      const highestY = activePointers.reduce((minY, { position }) => Math.min(minY, position.y), bottomY);
      heightRatio = clamp((bottomY - highestY) / shape.height, 0, 1);
    },
    addOutput(state) {
      if (isTouched) addPress(state, element.binding, Math.min(heightRatio / TRIGGER_FULL_DEPTH_RATIO, 1));
    },
    getFeedback: () => ({ x: 0, y: heightRatio, isActive: isTouched }),
  };
}
