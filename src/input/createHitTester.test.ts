import { addOffset, createSessionFixture } from '../../test/fixtures/createSessionFixture';
import { createElement } from '../../test/fixtures/elements';
import { PRESETS } from '../model/presets';
import type { Point } from '../model/shapes';

import { HIT_MARGIN_DP, MIN_HIT_SIZE_DP } from './createHitTester';

const CENTER = { x: 400, y: 180 };

function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return addOffset(start, (end.x - start.x) * fraction, (end.y - start.y) * fraction);
}

describe('hit areas', () => {
  test.each([
    [50 + HIT_MARGIN_DP - 1, ['A']],
    [50 + HIT_MARGIN_DP + 1, []],
  ])('a touch %d dp from the centre of a 100 dp button presses %j', (distance, expectedButtons) => {
    const { press, getTvState } = createSessionFixture([createElement('button', 'A')]);

    press(addOffset(CENTER, distance, 0));

    expect(getTvState().buttons).toEqual(expectedButtons);
  });

  test('the smallest button has a 48 dp hit area', () => {
    const { press, getTvState } = createSessionFixture([createElement('button', 'A', { size: 18 })]);

    press(addOffset(CENTER, 0, MIN_HIT_SIZE_DP / 2 - 0.1));

    expect(getTvState().buttons).toEqual(['A']);
  });

  test('the nearer control wins where hit areas overlap', () => {
    const { press, getTvState } = createSessionFixture([
      createElement('button', 'A'),
      createElement('stick', 'LS', { center: addOffset(CENTER, 110, 0) }),
    ]);

    press(addOffset(CENTER, 54, 0));

    expect(getTvState().buttons).toEqual(['A']);
  });

  test('the topmost control wins where drawings overlap', () => {
    const { press, getTvState } = createSessionFixture([
      createElement('touchpad', 'POINTER', { size: 200 }),
      createElement('button', 'A', { size: 40 }),
    ]);

    press(CENTER);

    expect(getTvState().buttons).toEqual(['A']);
  });

  test('a tilt element lets touches through', () => {
    const { press, getTvState } = createSessionFixture([
      createElement('button', 'A'),
      createElement('tilt', 'STEER'),
    ]);

    press(CENTER);

    expect(getTvState().buttons).toEqual(['A']);
  });
});

describe.each([0.7, 1, 1.5])('face buttons at a button scale of %d', (buttonScale) => {
  test('a touch between A and X sets both in one report', () => {
    const { press, getCenterOf, tvStates } = createSessionFixture(PRESETS.classic.elements, { buttonScale });

    press(interpolatePoints(getCenterOf('A'), getCenterOf('X'), 0.5));

    expect(tvStates.map(({ buttons }) => buttons)).toEqual([['A', 'X']]);
  });

  test('a touch in the middle of the four buttons presses none', () => {
    const { press, getCenterOf, tvStates } = createSessionFixture(PRESETS.classic.elements, { buttonScale });

    press(interpolatePoints(getCenterOf('X'), getCenterOf('B'), 0.5));

    expect(tvStates).toEqual([]);
  });

  test.each(['classic', 'arcade'] as const)(
    'sliding from A to B in %s presses A, both, then B',
    (presetKey) => {
      const { press, move, getCenterOf, tvStates } = createSessionFixture(PRESETS[presetKey].elements, {
        buttonScale,
      });

      press(getCenterOf('A'));
      for (let stepIndex = 1; stepIndex <= 50; stepIndex++) {
        move(interpolatePoints(getCenterOf('A'), getCenterOf('B'), stepIndex / 50));
      }

      expect([...new Set(tvStates.map(({ buttons }) => buttons.join('+')))]).toEqual(['A', 'A+B', 'B']);
    },
  );
});

describe('sliding', () => {
  test('a chord plays one haptic', () => {
    const { press, getCenterOf, getHapticCount } = createSessionFixture(PRESETS.classic.elements);

    press(interpolatePoints(getCenterOf('A'), getCenterOf('X'), 0.5));

    expect(getHapticCount()).toBe(1);
  });

  test('a touch between two buttons that are not round presses neither', () => {
    const { press, getCenterOf, tvStates } = createSessionFixture(PRESETS.classic.elements);

    press(interpolatePoints(getCenterOf('LT'), getCenterOf('LB'), 0.5));

    expect(tvStates).toEqual([]);
  });

  test('a pointer that missed every control can slide onto a button', () => {
    const { press, move, getTvState } = createSessionFixture([createElement('button', 'A')]);

    press({ x: 10, y: 10 });
    move(CENTER);

    expect(getTvState().buttons).toEqual(['A']);
  });

  test('sliding off a button releases it', () => {
    const { press, move, getTvState } = createSessionFixture([createElement('button', 'A')]);

    press(CENTER);
    move({ x: 10, y: 10 });

    expect(getTvState()).toMatchObject({ buttons: [], buttonPressCounts: { A: 1 } });
  });

  test('jitter on the edge of a hit area gives one press', () => {
    const { press, move, getTvState } = createSessionFixture([createElement('button', 'A')]);
    const edge = addOffset(CENTER, 50 + HIT_MARGIN_DP, 0);

    press(addOffset(edge, -1, 0));
    move(addOffset(edge, 1, 0));
    move(addOffset(edge, -1, 0));

    expect(getTvState().buttonPressCounts).toEqual({ A: 1 });
  });

  test('a pointer that slides from a button onto the D-pad does not operate it', () => {
    const { press, move, getCenterOf, getTvState } = createSessionFixture(PRESETS.classic.elements);

    press(getCenterOf('SELECT'));
    move(addOffset(getCenterOf('DPAD'), 0, -40));

    expect(getTvState().hat).toBeNull();
  });

  test.each(['stick', 'dpad', 'trigger', 'touchpad'] as const)(
    'a pointer on a %s presses no button that it crosses',
    (type) => {
      const buttonCenter = addOffset(CENTER, 200, 0);
      const { press, move, getTvState } = createSessionFixture([
        createElement(type, null),
        createElement('button', 'A', { center: buttonCenter }),
      ]);

      press(CENTER);
      move(buttonCenter);

      expect(getTvState().buttons).toEqual([]);
    },
  );
});
