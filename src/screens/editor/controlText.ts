import { getBindingName, type Binding, type ElementType } from '../../model/bindings';
import type { ButtonMode, LayoutElement } from '../../model/layout';

export const TYPE_NAMES: Record<ElementType, string> = {
  button: 'Button',
  stick: 'Stick',
  dpad: 'D-pad',
  touchpad: 'Touchpad',
  trigger: 'Trigger',
  tilt: 'Tilt',
};

export const MODE_NAMES: Record<ButtonMode, string> = { press: 'Press', toggle: 'Toggle', turbo: 'Turbo' };

export const MODE_DESCRIPTIONS: Partial<Record<ButtonMode, string>> = {
  toggle: 'Stays on until tapped again',
  turbo: 'Repeats while held',
};

const DESCRIPTIONS_BY_TYPE: Record<ElementType, Partial<Record<Binding, string>>> = {
  button: {
    B7: 'Extra button C',
    B8: 'Extra button Z',
    B9: 'Digital L2',
    B10: 'Digital R2',
    B11: 'Guide button',
    B12: 'Android ignores it',
  },
  stick: { LS: 'Usually moves', RS: 'Usually aims', DPAD: '8 directions, for retro games' },
  dpad: { DPAD: '8 directions' },
  touchpad: { POINTER: 'Moves the mouse pointer', SCROLL: 'Scrolls with one finger' },
  trigger: {
    LT: 'Left trigger',
    RT: 'Right trigger',
    GAS: 'Pedal that sends RT',
    BRAKE: 'Pedal that sends LT',
  },
  tilt: { STEER: 'Tilt the phone to move the left stick sideways' },
};

/** What a binding does on this type of control, where its name does not say so. */
export function getBindingDescription(type: ElementType, binding: Binding): string | undefined {
  return DESCRIPTIONS_BY_TYPE[type][binding];
}

/** What TalkBack reads for a control on the canvas, such as "Button Jump, sends A, Turbo". */
export function describeElement({ type, label, binding, mode = 'press' }: LayoutElement): string {
  const title = `${TYPE_NAMES[type]} ${label}`.trim();
  const output = binding === null ? 'sends nothing' : `sends ${getBindingName(binding)}`;
  return mode === 'press' ? `${title}, ${output}` : `${title}, ${output}, ${MODE_NAMES[mode]}`;
}
