import type { PlacedControl } from '../model/geometry';

import { createHitTester } from './createHitTester';
import type { ControlPointerEvent } from './handlers/ControlHandler';
import { createPointer, movePointer, type Pointer } from './pointer';
import type { TouchPoint } from './types';

/** Assigns pointers to controls. Ignores pointers that it did not see go down. */
export type PointerRouter = {
  handleTouch(phase: ControlPointerEvent['phase'], touch: TouchPoint, timeMs: number): void;
  isControlTouched(controlIndex: number): boolean;
  /** Forgets every pointer without emitting events. */
  reset(): void;
};

type Route = {
  pointer: Pointer;
  controlIndices: readonly number[];
  /**
   * A captured pointer stays with its control wherever it moves. Any other slides between buttons,
   * which do not read its position, so its moves leave `pointer` unchanged.
   */
  isCaptured: boolean;
};

export function createPointerRouter(
  controls: readonly PlacedControl[],
  onPointerEvent: (controlIndex: number, event: ControlPointerEvent) => void,
): PointerRouter {
  const findControlIndices = createHitTester(controls);
  const routesByPointerId = new Map<number, Route>();
  let pointersByControlIndex: (readonly Pointer[])[] = [];

  function isButton(controlIndex: number): boolean {
    return controls[controlIndex]?.element.type === 'button';
  }

  function emitEvent(
    controlIndex: number,
    phase: ControlPointerEvent['phase'],
    pointer: Pointer,
    timeMs: number,
  ): void {
    let activePointers = pointersByControlIndex[controlIndex] ?? [];
    if (phase === 'down') activePointers = [...activePointers, pointer];
    if (phase === 'up') activePointers = activePointers.filter((other) => other !== pointer);
    pointersByControlIndex[controlIndex] = activePointers;
    onPointerEvent(controlIndex, { phase, pointer, activePointers, timeMs });
  }

  function assignControls(route: Route, controlIndices: readonly number[], timeMs: number): void {
    for (const controlIndex of route.controlIndices) {
      if (!controlIndices.includes(controlIndex)) emitEvent(controlIndex, 'up', route.pointer, timeMs);
    }
    for (const controlIndex of controlIndices) {
      if (!route.controlIndices.includes(controlIndex))
        emitEvent(controlIndex, 'down', route.pointer, timeMs);
    }
    route.controlIndices = controlIndices;
  }

  function handleUp(pointerId: number, timeMs: number): void {
    const route = routesByPointerId.get(pointerId);
    if (!route) return;
    routesByPointerId.delete(pointerId);
    assignControls(route, [], timeMs);
  }

  function handleDown(touch: TouchPoint, timeMs: number): void {
    // A reused ID means that the previous pointer's up event was lost.
    handleUp(touch.id, timeMs);
    const controlIndices = findControlIndices(touch, []);
    const route: Route = {
      pointer: createPointer(touch, timeMs),
      controlIndices: [],
      isCaptured: !controlIndices.every(isButton),
    };
    routesByPointerId.set(touch.id, route);
    assignControls(route, controlIndices, timeMs);
  }

  function handleMove(touch: TouchPoint, timeMs: number): void {
    const route = routesByPointerId.get(touch.id);
    if (!route) return;
    if (route.isCaptured) {
      movePointer(route.pointer, touch);
      for (const controlIndex of route.controlIndices) emitEvent(controlIndex, 'move', route.pointer, timeMs);
    } else {
      // A hit is one control of any type, or the two buttons of a chord.
      const hitIndices = findControlIndices(touch, route.controlIndices);
      const isUnchanged =
        hitIndices[0] === route.controlIndices[0] && hitIndices[1] === route.controlIndices[1];
      if (!isUnchanged) assignControls(route, hitIndices.filter(isButton), timeMs);
    }
  }

  return {
    handleTouch(phase, touch, timeMs) {
      if (phase === 'down') handleDown(touch, timeMs);
      else if (phase === 'move') handleMove(touch, timeMs);
      else handleUp(touch.id, timeMs);
    },
    isControlTouched: (controlIndex) => (pointersByControlIndex[controlIndex]?.length ?? 0) > 0,
    reset() {
      routesByPointerId.clear();
      pointersByControlIndex = [];
    },
  };
}
