import { HAT_CENTERED } from '../../modules/hid-device/src';
import type { Point } from '../model/shapes';

/** One bit for each arm of a D-pad. */
const DIRECTION_MASKS = { up: 1, right: 2, down: 4, left: 8 } as const;
const { up, right, down, left } = DIRECTION_MASKS;

const DIRECTION_MASKS_BY_HAT = [up, up | right, right, down | right, down, down | left, left, up | left];

export function convertHatToDirectionMask(hat: number): number {
  return DIRECTION_MASKS_BY_HAT[hat] ?? 0;
}

export function convertDirectionMaskToHat(directionMask: number): number {
  const hat = DIRECTION_MASKS_BY_HAT.indexOf(directionMask);
  return hat < 0 ? HAT_CENTERED : hat;
}

/** Only the signs of `x` and `y` count; they are positive to the right and downwards. */
export function convertDirectionToHat({ x, y }: Point): number {
  return convertDirectionMaskToHat(
    (y < 0 ? up : 0) | (x > 0 ? right : 0) | (y > 0 ? down : 0) | (x < 0 ? left : 0),
  );
}
