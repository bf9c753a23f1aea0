const STEERING_ANGLE_AT_DEFAULT_SENSITIVITY_DEG = 60;
const DEFAULT_TILT_SENSITIVITY = 5;
const POINTER_GAIN_PER_SPEED_STEP = 0.4;

/** The largest angle that tilt can measure: the phone's long axis is then vertical. */
export const MAX_TILT_ANGLE_DEG = 90;

/** The angle of full lock. Above `MAX_TILT_ANGLE_DEG`, full lock cannot be reached. */
export function getMaxSteeringAngleDeg(tiltSensitivity: number): number {
  return (STEERING_ANGLE_AT_DEFAULT_SENSITIVITY_DEG * DEFAULT_TILT_SENSITIVITY) / tiltSensitivity;
}

/** Mouse counts per dp of finger movement. */
export function getPointerGain(pointerSpeed: number): number {
  return pointerSpeed * POINTER_GAIN_PER_SPEED_STEP;
}

/** Maps magnitudes from `deadZone` to `fullScale` onto 0 to 1, and clamps those outside. */
export function applyDeadZone(magnitude: number, deadZone: number, fullScale = 1): number {
  return magnitude <= deadZone ? 0 : Math.min((magnitude - deadZone) / (fullScale - deadZone), 1);
}

/** The steering value, from -1 to 1, for a calibrated angle. */
export function getSteeringValue(
  angleDeg: number,
  { tiltSensitivity, tiltDeadZoneDeg }: { tiltSensitivity: number; tiltDeadZoneDeg: number },
): number {
  const magnitude = applyDeadZone(
    Math.abs(angleDeg),
    tiltDeadZoneDeg,
    getMaxSteeringAngleDeg(tiltSensitivity),
  );
  return magnitude === 0 ? 0 : Math.sign(angleDeg) * magnitude;
}
