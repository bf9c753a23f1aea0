import type { Binding, ElementType } from './bindings';

export const MIN_ELEMENT_SIZE = 0.05;
export const MAX_ELEMENT_SIZE = 0.6;
export const MAX_ELEMENT_COUNT = 24;
export const MAX_LABEL_LENGTH = 8;
export const MAX_NAME_LENGTH = 30;

export const BUTTON_MODES = ['press', 'toggle', 'turbo'] as const;
export type ButtonMode = (typeof BUTTON_MODES)[number];

export const PRESET_KEYS = ['classic', 'racing', 'arcade', 'touchpad', 'mouse'] as const;
export type PresetKey = (typeof PRESET_KEYS)[number];

/** `x`, `y` (top left), `w` and `h` are fractions of the 20:9 canvas. */
export type ElementFrame = { x: number; y: number; w: number; h: number };

export type LayoutElement = ElementFrame & {
  id: string;
  type: ElementType;
  /** An empty label shows the binding instead. */
  label: string;
  /** Null only in the editor's draft; such an element is drawn, and sends nothing. */
  binding: Binding | null;
  /** Buttons only. Absent means `press`. */
  mode?: ButtonMode;
  /** Touchpads bound to POINTER only. Absent means false. */
  tapToClick?: boolean;
};

export type Layout = {
  id: string;
  name: string;
  kind: 'preset' | 'custom';
  presetKey: PresetKey | null;
  elements: LayoutElement[];
  createdAt: string;
  updatedAt: string;
};

/** The part of a layout that the player edits. */
export type LayoutContent = Pick<Layout, 'name' | 'elements'>;

export function hasBinding(elements: readonly LayoutElement[], binding: Binding): boolean {
  return elements.some((element) => element.binding === binding);
}
