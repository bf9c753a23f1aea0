import { MAX_AXIS_VALUE } from '../../modules/hid-device/src';

import { getSteeringValue } from './curves';
import { INACTIVE_FEEDBACK } from './handlers/ControlHandler';
import { roundToInteger } from './roundToInteger';
import type { ControlFeedback, InputSettings } from './types';

/** Sensor noise below these thresholds causes no report and no drawing. */
const HYSTERESIS_COUNTS = 1.5;
const FEEDBACK_HYSTERESIS_DEG = 0.5;

/** The steering that all tilt elements of a layout share. */
export type Steering = {
  /** `angleDeg` is calibrated, and positive clockwise. Returns whether the feedback changed. */
  setAngle(angleDeg: number): boolean;
  /** `x` is the steering value. */
  getFeedback(): ControlFeedback;
};

export function createSteering(settings: InputSettings): Steering {
  let axisValue = 0;
  let feedback = INACTIVE_FEEDBACK;

  return {
    setAngle(angleDeg) {
      const exactAxisValue = getSteeringValue(angleDeg, settings) * MAX_AXIS_VALUE;
      const roundedAxisValue = roundToInteger(exactAxisValue);
      const isCenterOrLock = roundedAxisValue === 0 || Math.abs(roundedAxisValue) === MAX_AXIS_VALUE;
      const previousAxisValue = axisValue;
      if (isCenterOrLock || Math.abs(exactAxisValue - axisValue) >= HYSTERESIS_COUNTS)
        axisValue = roundedAxisValue;

      if (axisValue === previousAxisValue && Math.abs(angleDeg - feedback.y) < FEEDBACK_HYSTERESIS_DEG)
        return false;
      feedback = { x: axisValue / MAX_AXIS_VALUE, y: angleDeg, isActive: axisValue !== 0 };
      return true;
    },
    getFeedback: () => feedback,
  };
}
