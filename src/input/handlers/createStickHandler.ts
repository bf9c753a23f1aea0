import type { Binding } from '../../model/bindings';
import type { PlacedControl } from '../../model/geometry';
import type { Point } from '../../model/shapes';
import { applyDeadZone } from '../curves';
import { addPress, addVector } from '../inputState';
import { isTap, TAP_AND_HOLD_TIMEOUT_MS, type Pointer } from '../pointer';

import type { ControlHandler, HandlerContext, ControlPointerEvent } from './ControlHandler';
import { getDirection, isNewDirection, NO_DIRECTION } from './direction';

const MIN_TRAVEL_DP = 24;
/** The deflection from which a stick that is bound to DPAD gives a direction. */
const DPAD_THRESHOLD = 0.35;
const CENTERED: Point = { x: 0, y: 0 };

const CLICK_BINDINGS: Partial<Record<Binding, Binding>> = { LS: 'L3', RS: 'R3' };

export function createStickHandler(
  { element, shape }: PlacedControl,
  context: HandlerContext,
): ControlHandler {
  const { screenBounds, settings } = context;
  const radius = shape.width / 2;
  const clickBinding = (element.binding && CLICK_BINDINGS[element.binding]) ?? null;

  let deflection = CENTERED;
  let output = CENTERED;
  let isTouched = false;
  let clickPointer: Pointer | null = null;
  let tapEndTimeMs = -Infinity;

  /** The travel ends at the screen edge when that is nearer than the radius, so full deflection stays reachable. */
  function getAxisDeflection(
    position: number,
    origin: number,
    screenStart: number,
    screenSize: number,
  ): number {
    const edgeDistance = position < origin ? origin - screenStart : screenStart + screenSize - origin;
    return (position - origin) / Math.max(Math.min(radius, edgeDistance), MIN_TRAVEL_DP);
  }

  function getDeflection({ position, origin }: Pointer): Point {
    const x = getAxisDeflection(position.x, origin.x, screenBounds.x, screenBounds.width);
    const y = getAxisDeflection(position.y, origin.y, screenBounds.y, screenBounds.height);
    const divisor = Math.max(Math.hypot(x, y), 1);
    return { x: x / divisor, y: y / divisor };
  }

  function getOutput(): Point {
    const magnitude = Math.hypot(deflection.x, deflection.y);
    if (element.binding === 'DPAD')
      return magnitude < DPAD_THRESHOLD ? NO_DIRECTION : getDirection(deflection);
    if (magnitude === 0) return CENTERED;
    const scale = applyDeadZone(magnitude, settings.stickDeadZone) / magnitude;
    return { x: deflection.x * scale, y: deflection.y * scale };
  }

  function updateClick({ phase, pointer, activePointers, timeMs }: ControlPointerEvent): void {
    if (phase === 'down' && activePointers.length === 1 && timeMs - tapEndTimeMs <= TAP_AND_HOLD_TIMEOUT_MS) {
      clickPointer = pointer;
      context.requestHaptic();
    } else if (phase === 'up') {
      if (pointer === clickPointer) clickPointer = null;
      tapEndTimeMs = activePointers.length === 0 && isTap(pointer, timeMs) ? timeMs : -Infinity;
    }
  }

  return {
    handlePointer(event) {
      // The oldest pointer decides, so that a stray second touch does not centre the stick.
      const oldestPointer = event.activePointers[0];
      const previousOutput = output;
      isTouched = oldestPointer !== undefined;
      deflection = oldestPointer ? getDeflection(oldestPointer) : CENTERED;
      output = getOutput();
      if (clickBinding) updateClick(event);
      if (element.binding === 'DPAD' && event.phase !== 'up' && isNewDirection(previousOutput, output)) {
        context.requestHaptic();
      }
    },
    addOutput(state) {
      if (isTouched) addVector(state, element.binding, output);
      if (clickPointer) addPress(state, clickBinding);
    },
    getFeedback: () => ({ x: deflection.x, y: deflection.y, isActive: isTouched }),
  };
}
