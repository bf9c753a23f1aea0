export const ELEMENT_TYPES = ['button', 'stick', 'dpad', 'touchpad', 'trigger', 'tilt'] as const;
export type ElementType = (typeof ELEMENT_TYPES)[number];

/** The bindings that each element type can send, most used first. */
export const BINDINGS_BY_ELEMENT_TYPE = {
  // prettier-ignore
  button: [
    'A', 'B', 'X', 'Y', 'LB', 'RB', 'LT', 'RT', 'START', 'SELECT', 'L3', 'R3',
    'LCLICK', 'RCLICK', 'GAS', 'BRAKE', 'B7', 'B8', 'B9', 'B10', 'B11', 'B12',
  ],
  stick: ['LS', 'RS', 'DPAD'],
  dpad: ['DPAD'],
  touchpad: ['POINTER', 'SCROLL'],
  trigger: ['LT', 'RT', 'GAS', 'BRAKE'],
  tilt: ['STEER'],
} as const satisfies Record<ElementType, readonly string[]>;

export type Binding = (typeof BINDINGS_BY_ELEMENT_TYPE)[ElementType][number];

export const BINDINGS: readonly Binding[] = [...new Set(Object.values(BINDINGS_BY_ELEMENT_TYPE).flat())];

export function isBindingAllowed(type: ElementType, binding: Binding): boolean {
  const allowedBindings: readonly Binding[] = BINDINGS_BY_ELEMENT_TYPE[type];
  return allowedBindings.includes(binding);
}

const NAMES_BY_BINDING: Partial<Record<Binding, string>> = {
  START: 'Start',
  SELECT: 'Select',
  LCLICK: 'Left click',
  RCLICK: 'Right click',
  GAS: 'Gas',
  BRAKE: 'Brake',
  LS: 'Left stick',
  RS: 'Right stick',
  DPAD: 'D-pad',
  POINTER: 'Pointer',
  SCROLL: 'Scroll',
  STEER: 'Steering',
};

/** The name that players see and TalkBack reads. */
export function getBindingName(binding: Binding): string {
  return NAMES_BY_BINDING[binding] ?? binding;
}
