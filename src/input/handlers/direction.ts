import type { Point } from '../../model/shapes';

export const NO_DIRECTION: Point = { x: 0, y: 0 };

/** Cardinal sectors span 60° and diagonal ones 30°, because an unintended diagonal is the commoner error. */
const MAX_CARDINAL_SLOPE = Math.tan(Math.PI / 6);

/**
 * The nearest of 8 directions, with `x` and `y` each -1, 0 or 1. An offset within `armHalfWidth` of an axis is
 * cardinal whatever its angle.
 */
export function getDirection(offset: Point, armHalfWidth = 0): Point {
  const absoluteX = Math.abs(offset.x);
  const absoluteY = Math.abs(offset.y);
  const minorOffset = Math.min(absoluteX, absoluteY);
  const majorOffset = Math.max(absoluteX, absoluteY);
  if (minorOffset > armHalfWidth && minorOffset > majorOffset * MAX_CARDINAL_SLOPE) {
    return { x: Math.sign(offset.x), y: Math.sign(offset.y) };
  }
  return absoluteX > absoluteY ? { x: Math.sign(offset.x), y: 0 } : { x: 0, y: Math.sign(offset.y) };
}

export function isNewDirection(previous: Point, next: Point): boolean {
  return (next.x !== 0 || next.y !== 0) && (next.x !== previous.x || next.y !== previous.y);
}
