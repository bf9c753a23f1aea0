import type { PlacedControl } from '../../model/geometry';
import { clamp } from '../../model/shapes';
import { getPointerGain } from '../curves';
import { addPress } from '../inputState';
import type { Pointer } from '../pointer';

import {
  INACTIVE_FEEDBACK,
  type ControlHandler,
  type HandlerContext,
  type ControlPointerEvent,
} from './ControlHandler';
import { createTapRecognizer } from './createTapRecognizer';

/** The finger travel for one wheel detent. The content follows the finger, as it does on the phone. */
export const SCROLL_STEP_DP = 20;

/** A pointer area, or a scroll strip when the element is bound to SCROLL. */
export function createTouchpadHandler(
  { element, shape }: PlacedControl,
  context: HandlerContext,
): ControlHandler {
  const pointerGain = getPointerGain(context.settings.pointerSpeed);
  const tapRecognizer =
    element.binding === 'POINTER' && element.tapToClick ? createTapRecognizer(context) : null;
  let oldestPointer: Pointer | undefined;

  function sendMovement({ pointer, activePointers }: ControlPointerEvent): void {
    const { delta, isStationary } = pointer;
    if (element.binding === 'POINTER' && activePointers.length === 1) {
      context.mouse.moveMouse({ dx: delta.x * pointerGain, dy: delta.y * pointerGain, wheel: 0 });
    } else if (element.binding === 'SCROLL' || (element.binding === 'POINTER' && !isStationary)) {
      // Each pointer adds its share of the centroid's movement. A two-finger tap stays stationary and does not scroll.
      context.mouse.moveMouse({ dx: 0, dy: 0, wheel: delta.y / activePointers.length / SCROLL_STEP_DP });
    }
  }

  return {
    handlePointer(event) {
      oldestPointer = event.activePointers[0];
      if (event.phase === 'move') sendMovement(event);
      tapRecognizer?.handlePointer(event);
    },
    addOutput(state) {
      if (tapRecognizer?.isDragging()) addPress(state, 'LCLICK');
    },
    getFeedback() {
      if (!oldestPointer) return INACTIVE_FEEDBACK;
      return {
        x: clamp((oldestPointer.position.x - shape.x) / shape.width, 0, 1),
        y: clamp((oldestPointer.position.y - shape.y) / shape.height, 0, 1),
        isActive: true,
      };
    },
  };
}
