import { MOUSE_BUTTON_MASKS } from '../../../modules/hid-device/src';
import { getDistance, type Point } from '../../model/shapes';
import { isTap, TAP_AND_HOLD_TIMEOUT_MS, type Pointer } from '../pointer';

import type { HandlerContext, ControlPointerEvent } from './ControlHandler';

/** A touch farther than this from the preceding tap is a new stroke, not a drag. */
const MAX_DRAG_START_DISTANCE_DP = 40;

/** Tap-to-click on a touchpad: tap, two-finger tap and tap-and-drag. */
export type TapRecognizer = {
  handlePointer(event: ControlPointerEvent): void;
  /** Whether the touch after a tap is holding the left button. */
  isDragging(): boolean;
};

export function createTapRecognizer(context: HandlerContext): TapRecognizer {
  // A gesture lasts from the first pointer down to the last pointer up.
  let gesturePointerCount = 0;
  let isTapGesture = true;
  let dragPointer: Pointer | null = null;
  let lastTap: { position: Point; endTimeMs: number } | null = null;

  function isDragStart({ pointer, timeMs }: ControlPointerEvent): boolean {
    return (
      lastTap !== null &&
      timeMs - lastTap.endTimeMs <= TAP_AND_HOLD_TIMEOUT_MS &&
      getDistance(pointer.position, lastTap.position) <= MAX_DRAG_START_DISTANCE_DP
    );
  }

  function handleDown(event: ControlPointerEvent): void {
    if (isDragStart(event)) {
      dragPointer = event.pointer;
      context.requestHaptic();
    }
    lastTap = null;
    gesturePointerCount++;
  }

  function handleUp({ pointer, activePointers, timeMs }: ControlPointerEvent): void {
    const wasDragPointer = pointer === dragPointer;
    if (wasDragPointer) dragPointer = null;
    isTapGesture &&= isTap(pointer, timeMs);
    if (activePointers.length > 0) return;

    if (isTapGesture && gesturePointerCount === 1) {
      // Releasing the drag button has already completed the second click of a double tap.
      if (!wasDragPointer) context.mouse.clickMouseButton(MOUSE_BUTTON_MASKS.left);
      lastTap = { position: pointer.position, endTimeMs: timeMs };
    } else if (isTapGesture && gesturePointerCount === 2) {
      context.mouse.clickMouseButton(MOUSE_BUTTON_MASKS.right);
    }
    gesturePointerCount = 0;
    isTapGesture = true;
  }

  return {
    handlePointer(event) {
      if (event.phase === 'down') handleDown(event);
      else if (event.phase === 'up') handleUp(event);
    },
    isDragging: () => dragPointer !== null,
  };
}
