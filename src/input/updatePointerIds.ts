import type { TouchPhase, TouchPoint } from './types';

/** Keeps `pointerIds` equal to the IDs of the pointers that are down. */
export function updatePointerIds(
  pointerIds: Set<number>,
  phase: TouchPhase,
  touches: readonly TouchPoint[],
): void {
  if (phase === 'down') touches.forEach(({ id }) => pointerIds.add(id));
  else if (phase === 'up') touches.forEach(({ id }) => pointerIds.delete(id));
  else if (phase === 'cancel') pointerIds.clear();
}
