import {
  GAMEPAD_BUTTON_USAGES,
  getGamepadButtonMask,
  MAX_AXIS_VALUE,
  MAX_TRIGGER_VALUE,
  MOUSE_BUTTON_MASKS,
  type GamepadButton,
  type GamepadReport,
} from '../../modules/hid-device/src';
import type { Binding } from '../model/bindings';
import { clamp, type Point } from '../model/shapes';

import { convertDirectionToHat } from './hat';
import { roundToInteger } from './roundToInteger';

/** What all controls hold together. Buttons combine by OR, triggers by maximum, and vectors by sum. */
export type InputState = {
  gamepadButtons: number;
  mouseButtons: number;
  dpad: Point;
  leftStick: Point;
  rightStick: Point;
  /** 0 to 1. */
  leftTrigger: number;
  rightTrigger: number;
};

export function createNeutralState(): InputState {
  return {
    gamepadButtons: 0,
    mouseButtons: 0,
    dpad: { x: 0, y: 0 },
    leftStick: { x: 0, y: 0 },
    rightStick: { x: 0, y: 0 },
    leftTrigger: 0,
    rightTrigger: 0,
  };
}

/** Adds a button or trigger press. `depth` is from 0 to 1, and only triggers use it. */
export function addPress(state: InputState, binding: Binding | null, depth = 1): void {
  switch (binding) {
    case 'LT':
    case 'BRAKE':
      state.leftTrigger = Math.max(state.leftTrigger, depth);
      break;
    case 'RT':
    case 'GAS':
      state.rightTrigger = Math.max(state.rightTrigger, depth);
      break;
    case 'LCLICK':
      state.mouseButtons |= MOUSE_BUTTON_MASKS.left;
      break;
    case 'RCLICK':
      state.mouseButtons |= MOUSE_BUTTON_MASKS.right;
      break;
    default:
      if (isGamepadButton(binding)) state.gamepadButtons |= getGamepadButtonMask(binding);
  }
}

function isGamepadButton(binding: Binding | null): binding is GamepadButton {
  return binding !== null && binding in GAMEPAD_BUTTON_USAGES;
}

const VECTOR_NAMES_BY_BINDING: Partial<Record<Binding, 'dpad' | 'leftStick' | 'rightStick'>> = {
  DPAD: 'dpad',
  LS: 'leftStick',
  STEER: 'leftStick',
  RS: 'rightStick',
};

/** Adds a stick deflection or a D-pad direction, with `x` and `y` from -1 to 1. */
export function addVector(state: InputState, binding: Binding | null, { x, y }: Point): void {
  const vectorName = binding && VECTOR_NAMES_BY_BINDING[binding];
  if (!vectorName) return;
  state[vectorName].x += x;
  state[vectorName].y += y;
}

function convertToAxisValue(deflection: number): number {
  return roundToInteger(clamp(deflection, -1, 1) * MAX_AXIS_VALUE);
}

export function createGamepadReport(state: InputState): GamepadReport {
  return {
    buttons: state.gamepadButtons,
    hat: convertDirectionToHat(state.dpad),
    lx: convertToAxisValue(state.leftStick.x),
    ly: convertToAxisValue(state.leftStick.y),
    rx: convertToAxisValue(state.rightStick.x),
    ry: convertToAxisValue(state.rightStick.y),
    lt: Math.round(state.leftTrigger * MAX_TRIGGER_VALUE),
    rt: Math.round(state.rightTrigger * MAX_TRIGGER_VALUE),
  };
}
