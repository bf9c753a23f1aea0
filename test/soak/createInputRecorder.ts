import type { FakeBluetooth } from '../../dev/fakes/createFakeBluetooth';
import { createReportDecoder } from '../../dev/tv/createReportDecoder';
import type { TvState } from '../../dev/tv/tvState';
import {
  encodeGamepadReport,
  encodeMouseReport,
  HID_DESCRIPTOR,
  REPORT_IDS,
} from '../../modules/hid-device/src';
import type { SessionScheduler } from '../../src/input/createInputSession';
import { MAX_MOUSE_BACKLOG } from '../../src/input/scheduler/createMouseChannel';
import { clamp } from '../../src/model/shapes';

const RELATIVE_AXES = ['pointerX', 'pointerY', 'wheel'] as const;
type RelativeAxis = (typeof RELATIVE_AXES)[number];

export type PressCounts = Record<string, number>;

/** What the controls produced since the recorder's creation, beside what the TV decoded in that time. */
export type InputRecorder = {
  /** Records each call, then passes it to the real scheduler. */
  scheduler: SessionScheduler;
  getExpectedPressCounts(): PressCounts;
  getReceivedPressCounts(): PressCounts;
  /** The largest difference, in counts, between the movement produced and received on any relative axis. */
  getMovementError(): number;
};

function getHeldInputNames({ buttons, mouseButtons, hat, lt, rt }: TvState): string[] {
  const directions = ['up', 'right', 'down', 'left'].filter((name) => hat?.toLowerCase().includes(name));
  return [
    ...buttons,
    ...mouseButtons.map((name) => `mouse ${name}`),
    ...directions.map((name) => `hat ${name}`),
    ...(lt > 0 ? ['lt'] : []),
    ...(rt > 0 ? ['rt'] : []),
  ];
}

/** Decodes reports, and counts how often each digital input goes from released to pressed. */
function createPressCounter(): {
  counts: PressCounts;
  decodeReport(reportId: number, payload: ArrayLike<number>): void;
} {
  const decoder = createReportDecoder(HID_DESCRIPTOR);
  const counts: PressCounts = {};
  return {
    counts,
    decodeReport(reportId, payload) {
      const previousNames = getHeldInputNames(decoder.getState());
      decoder.decodeReport(reportId, payload);
      for (const name of getHeldInputNames(decoder.getState())) {
        if (!previousNames.includes(name)) counts[name] = (counts[name] ?? 0) + 1;
      }
    },
  };
}

/** Create it while nothing is held or unsent. The expectation is an ideal link that carries every change at once. */
export function createInputRecorder(scheduler: SessionScheduler, bluetooth: FakeBluetooth): InputRecorder {
  const firstReportIndex = bluetooth.reports.length;
  const idealLink = createPressCounter();
  const expectedTotals: Record<RelativeAxis, number> = { ...bluetooth.getTvState() };
  let heldMouseButtons = 0;

  function recordMouseButtons(buttons: number): void {
    idealLink.decodeReport(REPORT_IDS.mouse, encodeMouseReport({ buttons, dx: 0, dy: 0, wheel: 0 }));
  }

  function recordMovement(axis: RelativeAxis, count: number): void {
    const receivedTotal = bluetooth.getTvState()[axis];
    const backlog = expectedTotals[axis] + count - receivedTotal;
    expectedTotals[axis] = receivedTotal + clamp(backlog, -MAX_MOUSE_BACKLOG, MAX_MOUSE_BACKLOG);
  }

  return {
    scheduler: {
      setGamepadState(state) {
        idealLink.decodeReport(REPORT_IDS.gamepad, encodeGamepadReport(state));
        scheduler.setGamepadState(state);
      },
      setMouseButtons(buttons) {
        heldMouseButtons = buttons;
        recordMouseButtons(buttons);
        scheduler.setMouseButtons(buttons);
      },
      clickMouseButton(buttonMask) {
        recordMouseButtons(heldMouseButtons | buttonMask);
        recordMouseButtons(heldMouseButtons);
        scheduler.clickMouseButton(buttonMask);
      },
      moveMouse(movement) {
        recordMovement('pointerX', movement.dx);
        recordMovement('pointerY', movement.dy);
        recordMovement('wheel', movement.wheel);
        scheduler.moveMouse(movement);
      },
    },
    getExpectedPressCounts: () => idealLink.counts,
    getReceivedPressCounts() {
      const tv = createPressCounter();
      for (const { reportId, payloadBytes } of bluetooth.reports.slice(firstReportIndex)) {
        tv.decodeReport(reportId, payloadBytes);
      }
      return tv.counts;
    },
    getMovementError: () =>
      Math.max(...RELATIVE_AXES.map((axis) => Math.abs(expectedTotals[axis] - bluetooth.getTvState()[axis]))),
  };
}
