import type { Binding, ElementType } from './bindings';
import { REFERENCE_CANVAS } from './geometry';
import type { Layout, LayoutElement, PresetKey } from './layout';

const PRESET_TIMESTAMP = '2027-01-01T00:00:00.000Z';

/** Centre and size in dp on the reference canvas. */
type PresetFrame = { centerX: number; centerY: number; width: number; height?: number };

function createElement(
  type: ElementType,
  binding: Binding,
  { centerX, centerY, width, height = width }: PresetFrame,
): LayoutElement {
  return {
    id: binding,
    type,
    binding,
    label: '',
    x: (centerX - width / 2) / REFERENCE_CANVAS.width,
    y: (centerY - height / 2) / REFERENCE_CANVAS.height,
    w: width / REFERENCE_CANVAS.width,
    h: height / REFERENCE_CANVAS.height,
  };
}

function createPreset(id: string, presetKey: PresetKey, name: string, elements: LayoutElement[]): Layout {
  return {
    id,
    name,
    kind: 'preset',
    presetKey,
    elements,
    createdAt: PRESET_TIMESTAMP,
    updatedAt: PRESET_TIMESTAMP,
  };
}

function createMenuButtons(centerY: number): LayoutElement[] {
  return [
    createElement('button', 'SELECT', { centerX: 350, centerY, width: 68, height: 34 }),
    createElement('button', 'START', { centerX: 450, centerY, width: 68, height: 34 }),
  ];
}

// Stored settings refer to presets by ID, so the IDs never change.
export const CLASSIC_LAYOUT_ID = '00000000-0000-4000-8000-000000000001';

const classic = createPreset(CLASSIC_LAYOUT_ID, 'classic', 'Classic', [
  createElement('button', 'LT', { centerX: 76, centerY: 36, width: 84, height: 42 }),
  createElement('button', 'LB', { centerX: 192, centerY: 36, width: 84, height: 42 }),
  createElement('button', 'RB', { centerX: 608, centerY: 36, width: 84, height: 42 }),
  createElement('button', 'RT', { centerX: 724, centerY: 36, width: 84, height: 42 }),
  ...createMenuButtons(96),
  createElement('stick', 'LS', { centerX: 122, centerY: 172, width: 132 }),
  createElement('dpad', 'DPAD', { centerX: 282, centerY: 266, width: 124 }),
  createElement('stick', 'RS', { centerX: 518, centerY: 266, width: 116 }),
  createElement('button', 'Y', { centerX: 678, centerY: 120, width: 56 }),
  createElement('button', 'X', { centerX: 624, centerY: 174, width: 56 }),
  createElement('button', 'B', { centerX: 732, centerY: 174, width: 56 }),
  createElement('button', 'A', { centerX: 678, centerY: 228, width: 56 }),
]);

const racing = createPreset('00000000-0000-4000-8000-000000000002', 'racing', 'Racing', [
  createElement('button', 'LB', { centerX: 92, centerY: 42, width: 100, height: 42 }),
  createElement('button', 'RB', { centerX: 700, centerY: 42, width: 100, height: 42 }),
  ...createMenuButtons(42),
  createElement('button', 'BRAKE', { centerX: 112, centerY: 216, width: 140, height: 176 }),
  createElement('dpad', 'DPAD', { centerX: 248, centerY: 284, width: 104 }),
  createElement('tilt', 'STEER', { centerX: 400, centerY: 196, width: 212 }),
  createElement('button', 'B', { centerX: 548, centerY: 208, width: 56 }),
  createElement('button', 'A', { centerX: 548, centerY: 288, width: 56 }),
  createElement('trigger', 'GAS', { centerX: 675, centerY: 196, width: 150, height: 216 }),
]);

const arcade = createPreset('00000000-0000-4000-8000-000000000003', 'arcade', 'Arcade', [
  ...createMenuButtons(40),
  createElement('stick', 'LS', { centerX: 180, centerY: 200, width: 216 }),
  createElement('button', 'X', { centerX: 494, centerY: 168, width: 80 }),
  createElement('button', 'Y', { centerX: 598, centerY: 128, width: 80 }),
  createElement('button', 'RB', { centerX: 708, centerY: 128, width: 80 }),
  createElement('button', 'A', { centerX: 494, centerY: 276, width: 80 }),
  createElement('button', 'B', { centerX: 598, centerY: 238, width: 80 }),
  createElement('button', 'LB', { centerX: 708, centerY: 238, width: 80 }),
]);

const touchpad = createPreset('00000000-0000-4000-8000-000000000004', 'touchpad', 'Touchpad', [
  {
    ...createElement('touchpad', 'POINTER', { centerX: 363, centerY: 134, width: 480, height: 216 }),
    tapToClick: true,
  },
  createElement('touchpad', 'SCROLL', { centerX: 647, centerY: 134, width: 60, height: 216 }),
  createElement('button', 'LCLICK', { centerX: 258, centerY: 294, width: 270, height: 68 }),
  createElement('button', 'RCLICK', { centerX: 542, centerY: 294, width: 270, height: 68 }),
]);

const mouse = createPreset('00000000-0000-4000-8000-000000000005', 'mouse', 'Mouse', [
  createElement('button', 'LCLICK', { centerX: 84, centerY: 180, width: 96, height: 216 }),
  createElement('touchpad', 'SCROLL', { centerX: 166, centerY: 180, width: 48, height: 216 }),
  createElement('button', 'RCLICK', { centerX: 248, centerY: 180, width: 96, height: 216 }),
  createElement('touchpad', 'POINTER', { centerX: 522, centerY: 180, width: 420, height: 216 }),
]);

export const PRESETS = { classic, racing, arcade, touchpad, mouse } satisfies Record<PresetKey, Layout>;

export const PRESET_LAYOUTS: readonly Layout[] = Object.values(PRESETS);
