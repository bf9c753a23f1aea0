import { createVirtualClock } from '../../../dev/fakes/createVirtualClock';

import { createTouchActivityTracker, IDLE_DELAY_MS } from './createTouchActivityTracker';

const FIRST_TOUCH = { id: 0, x: 0, y: 0 };
const SECOND_TOUCH = { id: 1, x: 0, y: 0 };

function createTouchedTracker() {
  const clock = createVirtualClock();
  const tracker = createTouchActivityTracker(clock);
  tracker.recordTouches('down', [FIRST_TOUCH, SECOND_TOUCH]);
  return { clock, tracker };
}

test('is idle before the first touch', () => {
  expect(createTouchActivityTracker(createVirtualClock()).isIdle()).toBe(true);
});

test('is not idle while a pointer is down', () => {
  const { clock, tracker } = createTouchedTracker();

  tracker.recordTouches('up', [FIRST_TOUCH]);
  clock.advanceByMs(IDLE_DELAY_MS);

  expect(tracker.isIdle()).toBe(false);
});

test('becomes idle one idle delay after the last release', () => {
  const { clock, tracker } = createTouchedTracker();

  tracker.recordTouches('up', [FIRST_TOUCH, SECOND_TOUCH]);
  clock.advanceByMs(IDLE_DELAY_MS - 1);
  expect(tracker.isIdle()).toBe(false);
  clock.advanceByMs(1);

  expect(tracker.isIdle()).toBe(true);
});

test('forgets every pointer on a cancel', () => {
  const { clock, tracker } = createTouchedTracker();

  tracker.recordTouches('cancel', [FIRST_TOUCH]);
  clock.advanceByMs(IDLE_DELAY_MS);

  expect(tracker.isIdle()).toBe(true);
});
