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
  /**
   * For a link that went up, after `reset`. Android keeps a report that was sent as the previous link dropped,
   * and delivers it on this one. Sending the state of the last report's type again releases what it holds.
   */
  retransmitLastReportType(): void;
};

type ScheduledChannel = {
  channel: ReportChannel;
  retransmissions: RetransmissionSchedule;
  // Each is `Infinity` without an unsent change of its kind.
  digitalDueTimeMs: number;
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

  /** The least recent sender is first, so that the report types alternate. */
  const entries: ScheduledChannel[] = [gamepad, mouse, keyboard, consumer].map((channel) => ({
    channel,
    retransmissions: createRetransmissionSchedule(),
    digitalDueTimeMs: Infinity,
    analogDueTimeMs: Infinity,
  }));
  let lastSentEntry: ScheduledChannel | null = null;
  let intervalEndTimeMs = -Infinity;
  let timer: Subscription | null = null;
  let timerDueTimeMs = Infinity;

  function updateDueTimes(timeMs: number): void {
    for (const entry of entries) {
      const { channel } = entry;
      entry.digitalDueTimeMs = Math.max(
        channel.getDigitalReadyTimeMs(),
        Math.min(entry.digitalDueTimeMs, timeMs),
      );
      entry.analogDueTimeMs = channel.hasAnalogChange()
        ? Math.min(entry.analogDueTimeMs, timeMs + ANALOG_DELAY_MS)
        : Infinity;
    }
  }

  /** `Infinity` when there is nothing to send. An unsent change postpones every retransmission. */
  function getNextReportTimeMs(): number {
    let changeTimeMs = Infinity;
    let retransmissionTimeMs = Infinity;
    for (const { digitalDueTimeMs, analogDueTimeMs, retransmissions } of entries) {
      changeTimeMs = Math.min(changeTimeMs, digitalDueTimeMs, analogDueTimeMs);
      retransmissionTimeMs = Math.min(retransmissionTimeMs, retransmissions.getDueTimeMs());
    }
    return Math.max(intervalEndTimeMs, changeTimeMs < Infinity ? changeTimeMs : retransmissionTimeMs);
  }

  /** The channel whose press or release has waited longest. */
  function findDigitalEntry(timeMs: number): ScheduledChannel | undefined {
    const oldestEntry = entries.reduce((oldest, entry) =>
      entry.digitalDueTimeMs < oldest.digitalDueTimeMs ? entry : oldest,
    );
    return oldestEntry.digitalDueTimeMs <= timeMs ? oldestEntry : undefined;
  }

  function sendChanges(entry: ScheduledChannel, timeMs: number): void {
    const isRelease = entry.channel.sendChanges(timeMs);
    if (isRelease) entry.retransmissions.recordRelease(timeMs);
    else entry.retransmissions.recordNewerReport(timeMs);
    entry.digitalDueTimeMs = Infinity;
    updateDueTimes(timeMs);
    entries.splice(entries.indexOf(entry), 1);
    entries.push(entry);
    lastSentEntry = entry;
  }

  function sendRetransmission(timeMs: number): void {
    const entry = entries.find(({ retransmissions }) => retransmissions.getDueTimeMs() <= timeMs);
    entry?.channel.retransmitState();
    entry?.retransmissions.recordRetransmission(timeMs);
  }

  function sendNextReport(timeMs: number): void {
    const changedEntry =
      findDigitalEntry(timeMs) ?? entries.find(({ analogDueTimeMs }) => analogDueTimeMs <= timeMs);
    if (changedEntry) sendChanges(changedEntry, timeMs);
    else sendRetransmission(timeMs);
    // The clock is read again so that a slow send cannot shorten the interval.
    intervalEndTimeMs = clock.getTimeMs() + REPORT_INTERVAL_MS;
  }

  function updateTimer(): void {
    const dueTimeMs = getNextReportTimeMs();
    if (dueTimeMs === timerDueTimeMs) return;
    timer?.remove();
    timerDueTimeMs = dueTimeMs;
    timer =
      dueTimeMs < Infinity ? clock.startTimer(Math.max(dueTimeMs - clock.getTimeMs(), 0), handleTimer) : null;
  }

  function handleTimer(): void {
    timer = null;
    timerDueTimeMs = Infinity;
    const timeMs = clock.getTimeMs();
    if (getNextReportTimeMs() <= timeMs) sendNextReport(timeMs);
    updateTimer();
  }

  /**
   * Leaves an overdue analog change to the timer: the caller may be about to set a press of another report
   * type, which would then wait a whole interval.
   */
  function handleChange(): void {
    const timeMs = clock.getTimeMs();
    updateDueTimes(timeMs);
    if (intervalEndTimeMs <= timeMs && findDigitalEntry(timeMs)) sendNextReport(timeMs);
    updateTimer();
  }

  return {
    setGamepadState(state) {
      gamepad.setState(state);
      handleChange();
    },
    setMouseButtons(buttons) {
      // A session sets the buttons after every touch event, and they rarely differ.
      if (buttons === mouse.getButtons()) return;
      mouse.setButtons(buttons);
      handleChange();
    },
    clickMouseButton(buttonMask) {
      mouse.clickButton(buttonMask);
      handleChange();
    },
    moveMouse(movement) {
      mouse.addMovement(movement);
      handleChange();
    },
    setRemoteKeys(keys) {
      keyboard.setKeys(keys);
      consumer.setKeys(keys);
      handleChange();
    },
    releaseAll() {
      gamepad.setState(NEUTRAL_GAMEPAD);
      mouse.setButtons(0);
      keyboard.setKeys([]);
      consumer.setKeys([]);
      handleChange();
    },
    reset() {
      for (const { channel, retransmissions } of entries) {
        channel.reset();
        retransmissions.reset();
      }
      handleChange();
    },
    retransmitLastReportType() {
      lastSentEntry?.retransmissions.recordRelease(clock.getTimeMs());
      handleChange();
    },
  };
}
