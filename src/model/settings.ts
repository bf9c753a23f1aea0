import * as z from 'zod';

import { deviceSchema } from './device';
import { CLASSIC_LAYOUT_ID } from './presets';

export const HAPTIC_STRENGTHS = ['light', 'medium', 'heavy'] as const;
export type HapticStrength = (typeof HAPTIC_STRENGTHS)[number];

export type NumericRange = { min: number; max: number; step: number };

export const SETTING_RANGES = {
  buttonScale: { min: 0.7, max: 1.5, step: 0.05 },
  tiltSensitivity: { min: 1, max: 10, step: 1 },
  tiltDeadZoneDeg: { min: 0, max: 20, step: 1 },
  stickDeadZone: { min: 0, max: 0.3, step: 0.01 },
  pointerSpeed: { min: 1, max: 10, step: 1 },
} as const satisfies Record<string, NumericRange>;

export type NumericSettingName = keyof typeof SETTING_RANGES;

function createRangeSchema({ min, max }: NumericRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const settingsSchema = z.object({
  hapticsOn: z.boolean(),
  hapticStrength: z.enum(HAPTIC_STRENGTHS),
  keepAwake: z.boolean(),
  buttonScale: createRangeSchema(SETTING_RANGES.buttonScale),
  tiltSensitivity: createRangeSchema(SETTING_RANGES.tiltSensitivity).int(),
  tiltDeadZoneDeg: createRangeSchema(SETTING_RANGES.tiltDeadZoneDeg),
  stickDeadZone: createRangeSchema(SETTING_RANGES.stickDeadZone),
  pointerSpeed: createRangeSchema(SETTING_RANGES.pointerSpeed).int(),
  currentLayoutId: z.uuid(),
  lastDeviceId: deviceSchema.shape.id.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  hapticsOn: true,
  hapticStrength: 'medium',
  keepAwake: true,
  buttonScale: 1,
  tiltSensitivity: 5,
  tiltDeadZoneDeg: 3,
  stickDeadZone: 0.1,
  pointerSpeed: 5,
  currentLayoutId: CLASSIC_LAYOUT_ID,
  lastDeviceId: null,
};
