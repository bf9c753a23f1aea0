import type { Settings } from '../model/settings';
import type { Point } from '../model/shapes';

export type InputSettings = Pick<
  Settings,
  'stickDeadZone' | 'pointerSpeed' | 'tiltSensitivity' | 'tiltDeadZoneDeg'
>;

export type TouchPhase = 'down' | 'move' | 'up' | 'cancel';

/** One changed pointer, in dp of the surface. `id` is stable while the pointer is down and reused afterwards. */
export type TouchPoint = Point & { id: number };

/**
 * What one control shows. The meaning of `x` and `y` depends on the element type, and both are 0 where
 * the type has no use for them or the control is inactive:
 *
 * - stick: the deflection before the dead zone, within the unit circle, positive to the right and downwards
 * - dpad: the direction, each -1, 0 or 1
 * - trigger: `y` is the height of the touch, from 0 at the bottom edge to 1 at the top edge
 * - touchpad: the position of the first pointer, from 0 to 1 across the shape
 * - tilt: `x` is the steering value from -1 to 1, and `y` the calibrated angle in degrees, also while inactive
 */
export type ControlFeedback = Point & {
  /** Touched, latched by a toggle, or tilted beyond the dead zone. */
  isActive: boolean;
};
