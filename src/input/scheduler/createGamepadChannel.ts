import { NEUTRAL_GAMEPAD, type GamepadReport, type ReportSender } from '../../../modules/hid-device/src';
import { convertDirectionMaskToHat, convertHatToDirectionMask } from '../hat';

import { createDigitalQueue } from './createDigitalQueue';
import type { ReportChannel } from './ReportChannel';

// The digital mask: 16 buttons, 4 D-pad directions, and one bit for each trigger that is above 0.
const BUTTONS_MASK = 0xffff;
const DIRECTIONS_SHIFT = 16;
const DIRECTIONS_MASK = 0xf << DIRECTIONS_SHIFT;
const LEFT_TRIGGER_MASK = 1 << 20;
const RIGHT_TRIGGER_MASK = 1 << 21;

export type GamepadChannel = ReportChannel & { setState(state: Readonly<GamepadReport>): void };

export function getDigitalMask({ buttons, hat, lt, rt }: GamepadReport): number {
  return (
    buttons |
    (convertHatToDirectionMask(hat) << DIRECTIONS_SHIFT) |
    (lt > 0 ? LEFT_TRIGGER_MASK : 0) |
    (rt > 0 ? RIGHT_TRIGGER_MASK : 0)
  );
}

function isStickReleased(previous: GamepadReport, next: GamepadReport): boolean {
  const isLeftReleased = (previous.lx !== 0 || previous.ly !== 0) && next.lx === 0 && next.ly === 0;
  const isRightReleased = (previous.rx !== 0 || previous.ry !== 0) && next.rx === 0 && next.ry === 0;
  return isLeftReleased || isRightReleased;
}

export function createGamepadChannel(sender: ReportSender): GamepadChannel {
  const queue = createDigitalQueue();
  let sentReport = NEUTRAL_GAMEPAD;
  let latestState = NEUTRAL_GAMEPAD;
  // A queued trigger press is sent with these values even if the trigger has been released since.
  let pressedLeftTriggerValue = 0;
  let pressedRightTriggerValue = 0;

  function createReport(digitalMask: number): GamepadReport {
    return {
      buttons: digitalMask & BUTTONS_MASK,
      hat: convertDirectionMaskToHat((digitalMask & DIRECTIONS_MASK) >> DIRECTIONS_SHIFT),
      lx: latestState.lx,
      ly: latestState.ly,
      rx: latestState.rx,
      ry: latestState.ry,
      lt: digitalMask & LEFT_TRIGGER_MASK ? pressedLeftTriggerValue : 0,
      rt: digitalMask & RIGHT_TRIGGER_MASK ? pressedRightTriggerValue : 0,
    };
  }

  return {
    setState(state) {
      latestState = state;
      if (state.lt > 0) pressedLeftTriggerValue = state.lt;
      if (state.rt > 0) pressedRightTriggerValue = state.rt;
      queue.enqueue(getDigitalMask(state));
    },
    getDigitalReadyTimeMs: () => (queue.isEmpty() ? Infinity : 0),
    hasAnalogChange: () =>
      latestState.lx !== sentReport.lx ||
      latestState.ly !== sentReport.ly ||
      latestState.rx !== sentReport.rx ||
      latestState.ry !== sentReport.ry ||
      latestState.lt !== sentReport.lt ||
      latestState.rt !== sentReport.rt,
    sendChanges() {
      const isDigitalRelease = queue.advance();
      const previousReport = sentReport;
      sentReport = createReport(queue.getSentMask());
      sender.sendGamepad(sentReport);
      return isDigitalRelease || isStickReleased(previousReport, sentReport);
    },
    retransmitState: () => sender.sendGamepad(sentReport),
    reset() {
      queue.reset();
      sentReport = NEUTRAL_GAMEPAD;
      latestState = NEUTRAL_GAMEPAD;
    },
  };
}
