import { getDistance, type Point } from '../model/shapes';

export const TAP_MAX_DURATION_MS = 200;
export const TAP_SLOP_DP = 8;
/** The longest time from the end of a tap to the next touch, for that touch to hold L3, R3 or a drag. */
export const TAP_AND_HOLD_TIMEOUT_MS = 250;

/** A finger on the surface. All lengths are in dp. */
export type Pointer = {
  readonly origin: Point;
  readonly downTimeMs: number;
  position: Point;
  /** The movement of the latest event. */
  delta: Point;
  /** Has never been `TAP_SLOP_DP` or more from `origin`. */
  isStationary: boolean;
};

export function createPointer(position: Point, timeMs: number): Pointer {
  return { origin: position, downTimeMs: timeMs, position, delta: { x: 0, y: 0 }, isStationary: true };
}

export function movePointer(pointer: Pointer, position: Point): void {
  pointer.delta = { x: position.x - pointer.position.x, y: position.y - pointer.position.y };
  pointer.position = position;
  pointer.isStationary &&= getDistance(position, pointer.origin) < TAP_SLOP_DP;
}

export function isTap(pointer: Pointer, upTimeMs: number): boolean {
  return pointer.isStationary && upTimeMs - pointer.downTimeMs < TAP_MAX_DURATION_MS;
}
