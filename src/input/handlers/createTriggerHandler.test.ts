import { createSessionFixture } from '../../../test/fixtures/createSessionFixture';
import { createElement } from '../../../test/fixtures/elements';

const BOTTOM_Y = 230;

/** A trigger that is 100 dp high. */
function createTriggerFixture() {
  return createSessionFixture([createElement('trigger', 'GAS')]);
}

function getPointAtHeight(height: number) {
  return { x: 400, y: BOTTOM_Y - height };
}

test.each([
  [0, 0],
  [12, 51],
  [48, 204],
  [60, 255],
  [100, 255],
])('a touch %d percent above the bottom edge sends %d', (height, expectedValue) => {
  const { press, getTvState } = createTriggerFixture();

  press(getPointAtHeight(height));

  expect(getTvState().rt).toBe(expectedValue);
});

test.each([
  [200, 255],
  [-100, 0],
])('a pointer that leaves to a height of %d percent sends %d', (height, expectedValue) => {
  const { press, move, getTvState } = createTriggerFixture();

  press(getPointAtHeight(30));
  move(getPointAtHeight(height));

  expect(getTvState().rt).toBe(expectedValue);
});

test('plays one haptic for a whole press', () => {
  const { press, move, lift, getHapticCount } = createTriggerFixture();

  press(getPointAtHeight(10));
  move(getPointAtHeight(90));
  lift();

  expect(getHapticCount()).toBe(1);
});

test('shows the height of the touch', () => {
  const { press, feedbackCalls } = createTriggerFixture();

  press(getPointAtHeight(80));

  expect(feedbackCalls).toEqual([[0, { x: 0, y: expect.closeTo(0.8), isActive: true }]]);
});
