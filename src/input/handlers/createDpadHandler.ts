import { DPAD_ARM_HALF_WIDTH_RATIO, type PlacedControl } from '../../model/geometry';
import { getCenter, getDistance, type Point } from '../../model/shapes';
import { addVector } from '../inputState';

import type { ControlHandler, HandlerContext } from './ControlHandler';
import { getDirection, isNewDirection, NO_DIRECTION } from './direction';

/** The radius of the neutral centre, as a fraction of the D-pad's radius. */
const DEAD_ZONE_RATIO = 0.15;

export function createDpadHandler(
  { element, shape }: PlacedControl,
  context: HandlerContext,
): ControlHandler {
  const center = getCenter(shape);
  const radius = shape.width / 2;
  let direction = NO_DIRECTION;
  let isTouched = false;

  function getDirectionAt(position: Point): Point {
    if (getDistance(position, center) < radius * DEAD_ZONE_RATIO) return NO_DIRECTION;
    const offset = { x: position.x - center.x, y: position.y - center.y };
    return getDirection(offset, radius * DPAD_ARM_HALF_WIDTH_RATIO);
  }

  return {
    handlePointer({ phase, activePointers }) {
      // The newest pointer decides, so that a second finger can press the next direction before the first lifts.
      const newestPointer = activePointers[activePointers.length - 1];
      const nextDirection = newestPointer ? getDirectionAt(newestPointer.position) : NO_DIRECTION;
      if (phase !== 'up' && isNewDirection(direction, nextDirection)) context.requestHaptic();
      direction = nextDirection;
      isTouched = newestPointer !== undefined;
    },
    addOutput(state) {
      if (isTouched) addVector(state, element.binding, direction);
    },
    getFeedback: () => ({ x: direction.x, y: direction.y, isActive: isTouched }),
  };
}
