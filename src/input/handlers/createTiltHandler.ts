import type { PlacedControl } from '../../model/geometry';
import { addVector } from '../inputState';

import type { ControlHandler, HandlerContext } from './ControlHandler';

export function createTiltHandler({ element }: PlacedControl, context: HandlerContext): ControlHandler {
  return {
    addOutput: (state) => addVector(state, element.binding, { x: context.getSteeringFeedback().x, y: 0 }),
    getFeedback: context.getSteeringFeedback,
  };
}
