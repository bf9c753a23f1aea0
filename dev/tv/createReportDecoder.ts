import type { GamepadButton, RemoteKey } from '../../modules/hid-device/src';

import { extendSign, getReportBitCount, parseInputFields, type InputField } from './parseDescriptor';
import {
  HAT_DIRECTIONS,
  INITIAL_TV_STATE,
  NOTHING_HELD,
  type AxisName,
  type MouseButton,
  type TvState,
} from './tvState';

export type ReportDecoder = {
  /** Throws when the descriptor does not declare `reportId` with the length of `payloadBytes`. */
  decodeReport(reportId: number, payloadBytes: ArrayLike<number>): void;
  /** A host releases everything when the link goes down. */
  releaseAll(): void;
  /** Returns a new object after each report. */
  getState(): TvState;
};

// The host's side of the HID usage tables, declared apart from the app's so that a wrong usage fails a test.
const PAGES = { desktop: 0x01, simulation: 0x02, keyboard: 0x07, button: 0x09, consumer: 0x0c };
const HAT_SWITCH_USAGE = 0x39;
// prettier-ignore
const GAMEPAD_BUTTONS: Record<number, GamepadButton> = {
  1: 'A', 2: 'B', 3: 'B7', 4: 'X', 5: 'Y', 6: 'B8', 7: 'LB', 8: 'RB',
  9: 'B9', 10: 'B10', 11: 'SELECT', 12: 'START', 13: 'B11', 14: 'L3', 15: 'R3', 16: 'B12',
};
const MOUSE_BUTTONS: Record<number, MouseButton> = { 1: 'left', 2: 'right', 3: 'middle' };
const ABSOLUTE_AXES_BY_PAGE: Record<number, Record<number, AxisName>> = {
  [PAGES.desktop]: { 0x30: 'lx', 0x31: 'ly', 0x32: 'rx', 0x35: 'ry' },
  [PAGES.simulation]: { 0xc5: 'lt', 0xc4: 'rt' },
};
const RELATIVE_AXES: Record<number, 'pointerX' | 'pointerY' | 'wheel'> = {
  0x30: 'pointerX',
  0x31: 'pointerY',
  0x38: 'wheel',
};
const REMOTE_KEYS_BY_PAGE: Record<number, Record<number, RemoteKey>> = {
  [PAGES.keyboard]: { 0x28: 'enter', 0x29: 'escape', 0x4f: 'right', 0x50: 'left', 0x51: 'down', 0x52: 'up' },
  [PAGES.consumer]: {
    0x223: 'home',
    0x224: 'back',
    0xe9: 'volumeUp',
    0xea: 'volumeDown',
    0xe2: 'mute',
    0xcd: 'playPause',
  },
};

function readValues(field: InputField, payloadBytes: ArrayLike<number>): number[] {
  return Array.from({ length: field.count }, (_, valueIndex) => {
    let value = 0;
    for (let bitIndex = 0; bitIndex < field.bitCount; bitIndex++) {
      const bitOffset = field.bitOffset + valueIndex * field.bitCount + bitIndex;
      value |= (((payloadBytes[bitOffset >> 3] ?? 0) >> (bitOffset % 8)) & 1) << bitIndex;
    }
    return field.logicalMinimum < 0 ? extendSign(value, field.bitCount) : value;
  });
}

function getHeldNames<Name>(field: InputField, values: number[], namesByUsage: Record<number, Name>): Name[] {
  const heldUsages = field.usages.filter((_, usageIndex) =>
    field.isArray ? values.includes(field.logicalMinimum + usageIndex) : values[usageIndex] === 1,
  );
  return heldUsages.flatMap((usage) => namesByUsage[usage] ?? []);
}

function countNewPresses<Name extends string>(
  counts: Partial<Record<Name, number>>,
  previousNames: Name[],
  names: Name[],
): Partial<Record<Name, number>> {
  return names
    .filter((name) => !previousNames.includes(name))
    .reduce((newCounts, name) => ({ ...newCounts, [name]: (newCounts[name] ?? 0) + 1 }), counts);
}

function applyAxes(state: TvState, field: InputField, values: number[]): void {
  field.usages.forEach((usage, usageIndex) => {
    const value = values[usageIndex] ?? 0;
    const absoluteAxis = ABSOLUTE_AXES_BY_PAGE[field.usagePage]?.[usage];
    const relativeAxis = RELATIVE_AXES[usage];
    if (usage === HAT_SWITCH_USAGE) state.hat = HAT_DIRECTIONS[value] ?? null;
    else if (field.isRelative && relativeAxis) state[relativeAxis] += value;
    else if (absoluteAxis) state[absoluteAxis] = value;
  });
}

function applyField(state: TvState, field: InputField, values: number[], isMouseReport: boolean): void {
  const remoteKeysByUsage = REMOTE_KEYS_BY_PAGE[field.usagePage];
  if (remoteKeysByUsage) {
    const keysOfPage = Object.values(remoteKeysByUsage);
    const keys = getHeldNames(field, values, remoteKeysByUsage);
    state.remoteKeyPressCounts = countNewPresses(state.remoteKeyPressCounts, state.remoteKeys, keys);
    state.remoteKeys = [...state.remoteKeys.filter((key) => !keysOfPage.includes(key)), ...keys];
  } else if (field.usagePage !== PAGES.button) {
    applyAxes(state, field, values);
  } else if (isMouseReport) {
    const buttons = getHeldNames(field, values, MOUSE_BUTTONS);
    state.mouseClickCounts = countNewPresses(state.mouseClickCounts, state.mouseButtons, buttons);
    state.mouseButtons = buttons;
  } else {
    const buttons = getHeldNames(field, values, GAMEPAD_BUTTONS);
    state.buttonPressCounts = countNewPresses(state.buttonPressCounts, state.buttons, buttons);
    state.buttons = buttons;
  }
}

/** Decodes reports as a host does: from `descriptor` and the usage tables, without the app's encoders. */
export function createReportDecoder(descriptor: ArrayLike<number>): ReportDecoder {
  const fields = parseInputFields(descriptor);
  let state = INITIAL_TV_STATE;

  return {
    decodeReport(reportId, payloadBytes) {
      const expectedByteCount = getReportBitCount(fields, reportId) / 8;
      if (payloadBytes.length !== expectedByteCount) {
        throw new RangeError(
          `report ${reportId} has ${payloadBytes.length} payload bytes, the descriptor declares ${expectedByteCount}`,
        );
      }
      const dataFields = fields.filter((field) => field.reportId === reportId && field.usages.length > 0);
      const isMouseReport = dataFields.some((field) => field.isRelative);
      state = { ...state };
      for (const field of dataFields)
        applyField(state, field, readValues(field, payloadBytes), isMouseReport);
    },
    releaseAll() {
      state = { ...state, ...NOTHING_HELD };
    },
    getState: () => state,
  };
}
