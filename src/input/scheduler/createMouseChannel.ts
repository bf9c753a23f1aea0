import { MAX_AXIS_VALUE, type MouseReport, type ReportSender } from '../../../modules/hid-device/src';
import { clamp } from '../../model/shapes';
import { roundToInteger } from '../roundToInteger';

import { createDigitalQueue } from './createDigitalQueue';
import type { ReportChannel } from './ReportChannel';

/** Two frames at 60 Hz, so that a host which polls once a frame sees the click. */
export const CLICK_DURATION_MS = 32;
/** Unsent movement per axis. Beyond four reports the pointer would visibly keep moving after the finger stops. */
export const MAX_MOUSE_BACKLOG = 4 * MAX_AXIS_VALUE;

const BUTTONS_MASK = 0xff;
/** Marks a queued state that must last `CLICK_DURATION_MS`. */
const CLICK_FLAG = 1 << 8;

/** In report counts, which may be fractional. */
export type MouseMovement = Omit<MouseReport, 'buttons'>;

export type MouseChannel = ReportChannel & {
  getButtons(): number;
  setButtons(buttons: number): void;
  clickButton(buttonMask: number): void;
  addMovement(movement: MouseMovement): void;
};

function clampBacklog(count: number): number {
  return clamp(count, -MAX_MOUSE_BACKLOG, MAX_MOUSE_BACKLOG);
}

/** The part of a backlog that one report carries. A remainder of exactly 0.5 stays, or it would oscillate. */
function getReportCount(backlogCount: number): number {
  if (Math.abs(backlogCount) <= 0.5) return 0;
  return clamp(roundToInteger(backlogCount), -MAX_AXIS_VALUE, MAX_AXIS_VALUE);
}

export function createMouseChannel(sender: ReportSender): MouseChannel {
  const queue = createDigitalQueue();
  let backlog: MouseMovement = { dx: 0, dy: 0, wheel: 0 };
  let heldButtons = 0;
  let clickEndTimeMs = 0;

  function getDigitalReadyTimeMs(): number {
    return queue.isEmpty() ? Infinity : clickEndTimeMs;
  }

  function advanceQueue(timeMs: number): boolean {
    const isRelease = queue.advance();
    if (queue.getSentMask() & CLICK_FLAG) clickEndTimeMs = timeMs + CLICK_DURATION_MS;
    return isRelease;
  }

  return {
    getButtons: () => heldButtons,
    setButtons(buttons) {
      heldButtons = buttons;
      queue.enqueue(buttons);
    },
    clickButton(buttonMask) {
      if (heldButtons & buttonMask) return;
      queue.enqueue(heldButtons | buttonMask | CLICK_FLAG);
      queue.enqueue(heldButtons);
    },
    addMovement({ dx, dy, wheel }) {
      backlog.dx = clampBacklog(backlog.dx + dx);
      backlog.dy = clampBacklog(backlog.dy + dy);
      backlog.wheel = clampBacklog(backlog.wheel + wheel);
    },
    getDigitalReadyTimeMs,
    hasAnalogChange: () =>
      getReportCount(backlog.dx) !== 0 ||
      getReportCount(backlog.dy) !== 0 ||
      getReportCount(backlog.wheel) !== 0,
    sendChanges(timeMs) {
      const isRelease = getDigitalReadyTimeMs() <= timeMs ? advanceQueue(timeMs) : false;
      const dx = getReportCount(backlog.dx);
      const dy = getReportCount(backlog.dy);
      const wheel = getReportCount(backlog.wheel);
      backlog = { dx: backlog.dx - dx, dy: backlog.dy - dy, wheel: backlog.wheel - wheel };
      sender.sendMouse({ buttons: queue.getSentMask() & BUTTONS_MASK, dx, dy, wheel });
      return isRelease;
    },
    retransmitState() {
      sender.sendMouse({ buttons: queue.getSentMask() & BUTTONS_MASK, dx: 0, dy: 0, wheel: 0 });
    },
    reset() {
      queue.reset();
      backlog = { dx: 0, dy: 0, wheel: 0 };
      heldButtons = 0;
      clickEndTimeMs = 0;
    },
  };
}
