import {
  CONSUMER_KEY_USAGES,
  KEYBOARD_KEY_USAGES,
  NEUTRAL_GAMEPAD,
  type Clock,
  type GamepadReport,
  type RemoteKey,
  type ReportSender,
  type Subscription,
} from '../../modules/hid-device/src';

import { createGamepadChannel } from './scheduler/createGamepadChannel';
import { createKeyChannel } from './scheduler/createKeyChannel';
import { createMouseChannel, type MouseMovement } from './scheduler/createMouseChannel';
import {
  createRetransmissionSchedule,
  type RetransmissionSchedule,
} from './scheduler/createRetransmissionSchedule';
import type { ReportChannel } from './scheduler/ReportChannel';

/** The minimum time between two reports, over all report types. */
export const REPORT_INTERVAL_MS = 8;

/**
 * Android delivers the pending moves of other pointers just before a press. Delaying an analog change lets
 * that press share its report, instead of waiting a whole interval behind it.
 */
export const ANALOG_DELAY_MS = 1;

/** Turns changes of the input state into reports. The rules are in docs/controls.md. */
export type ReportScheduler = {
  /** Keeps a reference to `state`, which the caller must not modify afterwards. */
  setGamepadState(state: Readonly<GamepadReport>): void;
  /** `buttons` is a bit mask of `MOUSE_BUTTON_MASKS`. */
  setMouseButtons(buttons: number): void;
  /** Presses and releases a button. Does nothing while that button is held. */
  clickMouseButton(buttonMask: number): void;
  moveMouse(movement: MouseMovement): void;
  setRemoteKeys(keys: readonly RemoteKey[]): void;
  /** Releases every input. Unsent presses still go out first. */
  releaseAll(): void;
  /** For a link that went up or down: discards everything unsent and assumes that the host holds nothing. */
  reset(): void;
};

type ScheduledChannel = {
  channel: ReportChannel;
  retransmissions: RetransmissionSchedule;
  /** `Infinity` without an unsent analog change. */
  analogDueTimeMs: number;
};

export function createReportScheduler(sender: ReportSender, clock: Clock): ReportScheduler {
  const gamepad = createGamepadChannel(sender);
  const mouse = createMouseChannel(sender);
  const keyboard = createKeyChannel(KEYBOARD_KEY_USAGES, (keys) =>
    sender.sendRemoteKeys({ collection: 'keyboard', keys }),
  );
  const consumer = createKeyChannel(CONSUMER_KEY_USAGES, (keys) =>
    sender.sendRemoteKeys({ collection: 'consumer', keys }),
  );

  /** The least recent sender is first, so that report types of equal priority alternate. */
  const entries: ScheduledChannel[] = [gamepad, mouse, keyboard, consumer].map((channel) => ({
    channel,
    retransmissions: createRetransmissionSchedule(),
    analogDueTimeMs: Infinity,
  }));
  let intervalEndTimeMs = -Infinity;
  let timer: Subscription | null = null;
  let timerDueTimeMs = Infinity;

  function updateAnalogDueTimes(timeMs: number): void {
    for (const entry of entries) {
      entry.analogDueTimeMs = entry.channel.hasAnalogChange()
        ? Math.min(entry.analogDueTimeMs, timeMs + ANALOG_DELAY_MS)
        : Infinity;
    }
  }

  /** `Infinity` when there is nothing to send. An unsent change postpones every retransmission. */
  function getNextReportTimeMs(): number {
    let changeTimeMs = Infinity;
    let retransmissionTimeMs = Infinity;
    for (const { channel, retransmissions, analogDueTimeMs } of entries) {
      changeTimeMs = Math.min(changeTimeMs, channel.getDigitalDueTimeMs(), analogDueTimeMs);
      retransmissionTimeMs = Math.min(retransmissionTimeMs, retransmissions.getDueTimeMs());
    }
    return Math.max(intervalEndTimeMs, changeTimeMs < Infinity ? changeTimeMs : retransmissionTimeMs);
  }

  function sendChanges(entry: ScheduledChannel, timeMs: number): void {
    const isRelease = entry.channel.sendChanges(timeMs);
    if (isRelease) entry.retransmissions.recordRelease(timeMs);
    else entry.retransmissions.recordNewerReport(timeMs);
    if (!entry.channel.hasAnalogChange()) entry.analogDueTimeMs = Infinity;
    entries.splice(entries.indexOf(entry), 1);
    entries.push(entry);
  }

  function sendRetransmission(timeMs: number): void {
    const entry = entries.find(({ retransmissions }) => retransmissions.getDueTimeMs() <= timeMs);
    entry?.channel.retransmitState();
    entry?.retransmissions.recordRetransmission(timeMs);
  }

  function sendNextReport(timeMs: number): void {
    const changedEntry =
      entries.find(({ channel }) => channel.getDigitalDueTimeMs() <= timeMs) ??
      entries.find(({ analogDueTimeMs }) => analogDueTimeMs <= timeMs);
    if (changedEntry) sendChanges(changedEntry, timeMs);
    else sendRetransmission(timeMs);
    // The clock is read again so that a slow send cannot shorten the interval.
    intervalEndTimeMs = clock.getTimeMs() + REPORT_INTERVAL_MS;
  }

  function setTimer(dueTimeMs: number): void {
    if (dueTimeMs === timerDueTimeMs) return;
    timer?.remove();
    timerDueTimeMs = dueTimeMs;
    timer =
      dueTimeMs < Infinity ? clock.startTimer(Math.max(dueTimeMs - clock.getTimeMs(), 0), handleTimer) : null;
  }

  function handleTimer(): void {
    timer = null;
    timerDueTimeMs = Infinity;
    scheduleReports();
  }

  function scheduleReports(): void {
    const timeMs = clock.getTimeMs();
    updateAnalogDueTimes(timeMs);
    if (getNextReportTimeMs() <= timeMs) sendNextReport(timeMs);
    setTimer(getNextReportTimeMs());
  }

  return {
    setGamepadState(state) {
      gamepad.setState(state);
      scheduleReports();
    },
    setMouseButtons(buttons) {
      mouse.setButtons(buttons);
      scheduleReports();
    },
    clickMouseButton(buttonMask) {
      mouse.clickButton(buttonMask);
      scheduleReports();
    },
    moveMouse(movement) {
      mouse.addMovement(movement);
      scheduleReports();
    },
    setRemoteKeys(keys) {
      keyboard.setKeys(keys);
      consumer.setKeys(keys);
      scheduleReports();
    },
    releaseAll() {
      gamepad.setState(NEUTRAL_GAMEPAD);
      mouse.setButtons(0);
      keyboard.setKeys([]);
      consumer.setKeys([]);
      scheduleReports();
    },
    reset() {
      for (const { channel, retransmissions } of entries) {
        channel.reset();
        retransmissions.reset();
      }
      scheduleReports();
    },
  };
}
