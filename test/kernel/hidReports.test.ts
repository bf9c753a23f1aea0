import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';

import {
  encodeGamepadReport,
  encodeMouseReport,
  encodeRemoteKeysReport,
  getGamepadButtonMask,
  HID_DESCRIPTOR,
  MOUSE_BUTTON_MASKS,
  NEUTRAL_GAMEPAD,
  REPORT_IDS,
  type ConsumerKey,
  type GamepadButton,
  type GamepadReport,
  type KeyboardKey,
  type MouseReport,
  type RemoteKeysReport,
} from '../../modules/hid-device/src';

import type { InputEvent } from './evdev';
import { startLinuxHost, type LinuxHost } from './startLinuxHost';

const GAMEPAD_BUTTON_CODES: Record<GamepadButton, string> = {
  A: 'BTN_SOUTH',
  B: 'BTN_EAST',
  X: 'BTN_NORTH',
  Y: 'BTN_WEST',
  LB: 'BTN_TL',
  RB: 'BTN_TR',
  SELECT: 'BTN_SELECT',
  START: 'BTN_START',
  L3: 'BTN_THUMBL',
  R3: 'BTN_THUMBR',
  B7: 'BTN_C',
  B8: 'BTN_Z',
  B9: 'BTN_TL2',
  B10: 'BTN_TR2',
  B11: 'BTN_MODE',
  B12: '0x13f',
};

/** Indexed by hat value. An axis that stays at 0 has no event. */
const HAT_AXIS_VALUES = [
  { ABS_HAT0Y: -1 },
  { ABS_HAT0X: 1, ABS_HAT0Y: -1 },
  { ABS_HAT0X: 1 },
  { ABS_HAT0X: 1, ABS_HAT0Y: 1 },
  { ABS_HAT0Y: 1 },
  { ABS_HAT0X: -1, ABS_HAT0Y: 1 },
  { ABS_HAT0X: -1 },
  { ABS_HAT0X: -1, ABS_HAT0Y: -1 },
];

const STICK_CODES = { lx: 'ABS_X', ly: 'ABS_Y', rx: 'ABS_Z', ry: 'ABS_RZ' };
const TRIGGER_CODES = { lt: 'ABS_BRAKE', rt: 'ABS_GAS' };
const MOUSE_BUTTON_CODES = { left: 'BTN_LEFT', right: 'BTN_RIGHT', middle: 'BTN_MIDDLE' };
const MOUSE_AXIS_CODES = { dx: 'REL_X', dy: 'REL_Y' };
/** Linux reports a wheel detent twice: as 1, and as 120 high-resolution units. */
const WHEEL_UNITS_PER_DETENT = 120;

const KEYBOARD_KEY_CODES: Record<KeyboardKey, string> = {
  enter: 'KEY_ENTER',
  escape: 'KEY_ESC',
  right: 'KEY_RIGHT',
  left: 'KEY_LEFT',
  down: 'KEY_DOWN',
  up: 'KEY_UP',
};

const CONSUMER_KEY_CODES: Record<ConsumerKey, string> = {
  home: 'KEY_HOMEPAGE',
  back: 'KEY_BACK',
  volumeUp: 'KEY_VOLUMEUP',
  volumeDown: 'KEY_VOLUMEDOWN',
  mute: 'KEY_MUTE',
  playPause: 'KEY_PLAYPAUSE',
};

let host: LinuxHost;

function getEntries<Key extends string>(codes: Record<Key, string>): [Key, string][] {
  return Object.entries(codes) as [Key, string][];
}

function sendGamepad(changes: Partial<GamepadReport>): Promise<InputEvent[]> {
  return host.sendReport(REPORT_IDS.gamepad, encodeGamepadReport({ ...NEUTRAL_GAMEPAD, ...changes }));
}

function sendMouse(changes: Partial<MouseReport>): Promise<InputEvent[]> {
  const payload = encodeMouseReport({ buttons: 0, dx: 0, dy: 0, wheel: 0, ...changes });
  return host.sendReport(REPORT_IDS.mouse, payload);
}

function sendRemoteKeys(report: RemoteKeysReport): Promise<InputEvent[]> {
  return host.sendReport(REPORT_IDS[report.collection], encodeRemoteKeysReport(report));
}

before(async () => {
  host = await startLinuxHost(HID_DESCRIPTOR);
});

after(() => host?.stop());

describe('descriptor', () => {
  test('gives the gamepad an input device that has only its buttons', () => {
    const gamepad = host.devices.find(({ keyNames }) => keyNames.includes('BTN_SOUTH'));

    assert.deepEqual(new Set(gamepad?.keyNames), new Set(Object.values(GAMEPAD_BUTTON_CODES)));
  });

  test('declares a keyboard without letter keys', () => {
    const keyNames = host.devices.flatMap((device) => device.keyNames);
    const letterKeyNames = keyNames.filter((keyName) => /^KEY_[A-Z]$/.test(keyName));

    assert.ok(keyNames.includes('KEY_ENTER'));
    assert.deepEqual(letterKeyNames, []);
  });
});

describe('gamepad', () => {
  beforeEach(() => sendGamepad({}));

  for (const [button, code] of getEntries(GAMEPAD_BUTTON_CODES)) {
    test(`button ${button} presses and releases ${code}`, async () => {
      assert.deepEqual(await sendGamepad({ buttons: getGamepadButtonMask(button) }), [[code, 1]]);
      assert.deepEqual(await sendGamepad({}), [[code, 0]]);
    });
  }

  for (const [hat, axisValues] of HAT_AXIS_VALUES.entries()) {
    test(`hat value ${hat} deflects the hat axes until it is centred`, async () => {
      const centringEvents = Object.keys(axisValues).map((code) => [code, 0]);

      assert.deepEqual(await sendGamepad({ hat }), Object.entries(axisValues));
      assert.deepEqual(await sendGamepad({}), centringEvents);
    });
  }

  for (const [axis, code] of getEntries(STICK_CODES)) {
    test(`stick axis ${axis} moves ${code} from -127 to 127`, async () => {
      for (const value of [-127, -1, 0, 1, 127]) {
        assert.deepEqual(await sendGamepad({ [axis]: value }), [[code, value]]);
      }
    });
  }

  for (const [axis, code] of getEntries(TRIGGER_CODES)) {
    test(`trigger ${axis} moves ${code} from 0 to 255`, async () => {
      for (const value of [1, 128, 255, 0]) {
        assert.deepEqual(await sendGamepad({ [axis]: value }), [[code, value]]);
      }
    });
  }

  test('one report carries a stick and two buttons', async () => {
    const events = await sendGamepad({
      buttons: getGamepadButtonMask('A') | getGamepadButtonMask('LB'),
      lx: 64,
    });

    assert.deepEqual(Object.fromEntries(events), { BTN_SOUTH: 1, BTN_TL: 1, ABS_X: 64 });
  });

  test('a retransmitted report causes no event', async () => {
    const state = { buttons: getGamepadButtonMask('A'), hat: 1, lx: -90, rt: 200 };
    await sendGamepad(state);

    assert.deepEqual(await sendGamepad(state), []);
  });
});

describe('mouse', () => {
  beforeEach(() => sendMouse({}));

  for (const [button, code] of getEntries(MOUSE_BUTTON_CODES)) {
    test(`the ${button} button presses and releases ${code}`, async () => {
      assert.deepEqual(await sendMouse({ buttons: MOUSE_BUTTON_MASKS[button] }), [[code, 1]]);
      assert.deepEqual(await sendMouse({}), [[code, 0]]);
    });
  }

  for (const [axis, code] of getEntries(MOUSE_AXIS_CODES)) {
    test(`${axis} moves ${code} by each delta, also by a repeated one`, async () => {
      for (const delta of [-127, 127, 127]) {
        assert.deepEqual(await sendMouse({ [axis]: delta }), [[code, delta]]);
      }
    });
  }

  test('the wheel scrolls in both directions', async () => {
    for (const wheel of [3, -3]) {
      assert.deepEqual(Object.fromEntries(await sendMouse({ wheel })), {
        REL_WHEEL: wheel,
        REL_WHEEL_HI_RES: wheel * WHEEL_UNITS_PER_DETENT,
      });
    }
  });

  test('a report retransmitted with zero deltas causes no event', async () => {
    await sendMouse({ buttons: MOUSE_BUTTON_MASKS.left, dx: 5 });

    assert.deepEqual(await sendMouse({ buttons: MOUSE_BUTTON_MASKS.left }), []);
  });
});

describe('keyboard', () => {
  beforeEach(() => sendRemoteKeys({ collection: 'keyboard', keys: [] }));

  for (const [key, code] of getEntries(KEYBOARD_KEY_CODES)) {
    test(`remote key ${key} presses and releases ${code}`, async () => {
      assert.deepEqual(await sendRemoteKeys({ collection: 'keyboard', keys: [key] }), [[code, 1]]);
      assert.deepEqual(await sendRemoteKeys({ collection: 'keyboard', keys: [] }), [[code, 0]]);
    });
  }

  test('a retransmitted report causes no event', async () => {
    await sendRemoteKeys({ collection: 'keyboard', keys: ['up'] });

    assert.deepEqual(await sendRemoteKeys({ collection: 'keyboard', keys: ['up'] }), []);
  });
});

describe('consumer control', () => {
  beforeEach(() => sendRemoteKeys({ collection: 'consumer', keys: [] }));

  for (const [key, code] of getEntries(CONSUMER_KEY_CODES)) {
    test(`remote key ${key} presses and releases ${code}`, async () => {
      assert.deepEqual(await sendRemoteKeys({ collection: 'consumer', keys: [key] }), [[code, 1]]);
      assert.deepEqual(await sendRemoteKeys({ collection: 'consumer', keys: [] }), [[code, 0]]);
    });
  }

  test('a retransmitted report causes no event', async () => {
    await sendRemoteKeys({ collection: 'consumer', keys: ['volumeUp'] });

    assert.deepEqual(await sendRemoteKeys({ collection: 'consumer', keys: ['volumeUp'] }), []);
  });
});
