import { HAT_DIRECTIONS } from '../../../dev/tv/tvState';
import { addOffset, createSessionFixture } from '../../../test/fixtures/createSessionFixture';
import { createElement } from '../../../test/fixtures/elements';
import { DPAD_ARM_HALF_WIDTH_RATIO } from '../../model/geometry';
import type { Point } from '../../model/shapes';

const CENTER = { x: 400, y: 180 };
const RADIUS = 50;

function createDpadFixture() {
  return createSessionFixture([createElement('dpad', 'DPAD', { size: 2 * RADIUS })]);
}

/** Rotates an offset clockwise about the centre. */
function getRotatedPoint(x: number, y: number, angleDeg: number): Point {
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  return addOffset(CENTER, x * cosine - y * sine, x * sine + y * cosine);
}

test.each(HAT_DIRECTIONS.map((hat, hatIndex) => [hatIndex * 45, hat] as const))(
  'a touch %d° clockwise from up gives %s',
  (angleDeg, expectedHat) => {
    const { press, getTvState } = createDpadFixture();

    press(getRotatedPoint(0, -45, angleDeg));

    expect(getTvState().hat).toBe(expectedHat);
  },
);

test.each([
  ['up', 0],
  ['right', 90],
  ['down', 180],
  ['left', 270],
])('every point in the drawn %s arm gives that direction', (expectedHat, angleDeg) => {
  const { press, move, tvStates } = createDpadFixture();
  const halfWidth = RADIUS * DPAD_ARM_HALF_WIDTH_RATIO - 0.01;

  press(CENTER);
  for (let distance = halfWidth + 0.5; distance <= RADIUS; distance++) {
    for (const fraction of [-1, -0.5, 0, 0.5, 1])
      move(getRotatedPoint(halfWidth * fraction, -distance, angleDeg));
  }

  expect(tvStates.map(({ hat }) => hat)).toEqual([expectedHat]);
});

test.each([
  [25, 'up'],
  [-25, 'up'],
  [35, 'upRight'],
  [65, 'right'],
])('a touch on the rim %d° from up gives %s', (angleDeg, expectedHat) => {
  const { press, getTvState } = createDpadFixture();

  press(getRotatedPoint(0, -RADIUS, angleDeg));

  expect(getTvState().hat).toBe(expectedHat);
});

test('the centre gives no direction and no haptic', () => {
  const { press, effects } = createDpadFixture();

  press(addOffset(CENTER, 3, 3));

  expect(effects).toEqual(['feedback']);
});

test('follows its pointer outside its bounds', () => {
  const { press, move, getTvState } = createDpadFixture();

  press(CENTER);
  move(addOffset(CENTER, -300, 0));

  expect(getTvState().hat).toBe('left');
});

test('follows the newer of two pointers', () => {
  const { press, getTvState } = createDpadFixture();

  press(addOffset(CENTER, -40, 0), 0);
  press(addOffset(CENTER, 40, 0), 1);

  expect(getTvState().hat).toBe('right');
});

test('plays one haptic for each new direction', () => {
  const { press, move, getHapticCount } = createDpadFixture();

  press(getRotatedPoint(0, -45, 0));
  for (let angleDeg = 0; angleDeg <= 90; angleDeg += 9) move(getRotatedPoint(0, -45, angleDeg));

  expect(getHapticCount()).toBe(3);
});

test('shows its direction', () => {
  const { press, feedbackCalls } = createDpadFixture();

  press(addOffset(CENTER, -30, 30));

  expect(feedbackCalls).toEqual([[0, { x: -1, y: 1, isActive: true }]]);
});
