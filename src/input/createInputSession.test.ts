import { NOTHING_HELD, type TvState } from '../../dev/tv/tvState';
import { addOffset, createSessionFixture } from '../../test/fixtures/createSessionFixture';
import { createElement } from '../../test/fixtures/elements';
import { BINDINGS_BY_ELEMENT_TYPE, ELEMENT_TYPES, type Binding, type ElementType } from '../model/bindings';
import type { LayoutElement } from '../model/layout';
import { PRESETS } from '../model/presets';

const LEFT = { x: 200, y: 180 };
const CENTER = { x: 400, y: 180 };
const RIGHT = { x: 600, y: 180 };

/** Presses the centre of every control with its own pointer, moves it 50 dp up, and tilts the phone. */
function playEveryControl(elements: readonly LayoutElement[]) {
  const fixture = createSessionFixture(elements);
  elements.forEach(({ binding }, pointerId) => {
    fixture.press(fixture.getCenterOf(binding), pointerId);
    fixture.move(addOffset(fixture.getCenterOf(binding), 0, -50), pointerId);
  });
  fixture.session.setTiltAngle(60);
  fixture.clock.advanceByMs(100);
  return fixture;
}

describe('bindings', () => {
  const EXPECTED_STATES: Partial<Record<Binding, Partial<TvState>>> = {
    LT: { lt: 255 },
    BRAKE: { lt: 255 },
    RT: { rt: 255 },
    GAS: { rt: 255 },
    LCLICK: { mouseButtons: ['left'] },
    RCLICK: { mouseButtons: ['right'] },
    LS: { ly: -127 },
    RS: { ry: -127 },
    DPAD: { hat: 'up' },
    POINTER: { pointerY: -100 },
    SCROLL: { wheel: -3 },
    STEER: { lx: 127 },
  };
  const typeBindingPairs = ELEMENT_TYPES.flatMap((type) =>
    BINDINGS_BY_ELEMENT_TYPE[type].map((binding): [ElementType, Binding] => [type, binding]),
  );

  test.each(typeBindingPairs)('a %s bound to %s sends that input and no other', (type, binding) => {
    const { getTvState } = playEveryControl([createElement(type, binding)]);

    expect(getTvState()).toMatchObject({
      ...NOTHING_HELD,
      pointerY: 0,
      wheel: 0,
      ...(EXPECTED_STATES[binding] ?? { buttons: [binding] }),
    });
  });

  test.each(ELEMENT_TYPES)('an unbound %s shows feedback and sends nothing', (type) => {
    const { feedbackCalls, tvStates } = playEveryControl([createElement(type, null)]);

    expect(feedbackCalls.at(-1)).toEqual([0, expect.objectContaining({ isActive: true })]);
    expect(tvStates).toEqual([]);
  });

  test.each([
    ['classic', 'gamepadReport'],
    ['racing', 'gamepadReport'],
    ['arcade', 'gamepadReport'],
    ['touchpad', 'mouseReport'],
    ['mouse', 'mouseReport'],
  ] as const)('the %s preset sends no type of report but %s', (presetKey, expectedReportType) => {
    const { session, clock, effects } = playEveryControl(PRESETS[presetKey].elements);

    session.releaseAll();
    clock.advanceByMs(1000);

    expect(new Set(effects.filter((effect) => effect.endsWith('Report')))).toEqual(
      new Set([expectedReportType]),
    );
  });

  test('one layout sends gamepad and mouse input together', () => {
    const { getTvState } = playEveryControl([
      createElement('stick', 'LS', { center: LEFT }),
      createElement('touchpad', 'POINTER', { center: RIGHT }),
    ]);

    expect(getTvState()).toMatchObject({ ly: -127, pointerY: -100 });
  });
});

describe('two controls on one binding', () => {
  function createPairFixture(type: ElementType, binding: Binding) {
    const fixture = createSessionFixture(
      [LEFT, RIGHT].map((center) => createElement(type, binding, { center })),
    );
    fixture.press(LEFT, 0);
    fixture.press(RIGHT, 1);
    return fixture;
  }

  test('a button stays pressed until both are released', () => {
    const { lift, getTvState } = createPairFixture('button', 'A');

    lift(0);

    expect(getTvState().buttons).toEqual(['A']);
  });

  test('sticks add up and clamp', () => {
    const { move, getTvState } = createPairFixture('stick', 'LS');

    move(addOffset(LEFT, 40, 0), 0);
    move(addOffset(RIGHT, 40, 0), 1);

    expect(getTvState().lx).toBe(127);
  });

  test('opposite D-pad directions cancel', () => {
    const { move, getTvState } = createPairFixture('dpad', 'DPAD');

    move(addOffset(LEFT, 40, -40), 0);
    move(addOffset(RIGHT, -40, 0), 1);

    expect(getTvState().hat).toBe('up');
  });

  test('the deeper trigger wins', () => {
    const { move, getTvState } = createPairFixture('trigger', 'RT');

    move(addOffset(LEFT, 0, 38), 0);
    move(addOffset(RIGHT, 0, 44), 1);

    expect(getTvState().rt).toBe(51);
  });
});

describe('releasing', () => {
  test('a cancel with three pointers down sends neutral', () => {
    const { session, clock, press, move, getCenterOf, getTvState } = createSessionFixture(
      PRESETS.classic.elements,
    );
    press(getCenterOf('A'), 0);
    press(getCenterOf('LT'), 1);
    press(getCenterOf('LS'), 2);
    move(addOffset(getCenterOf('LS'), 40, 0), 2);

    session.handleTouches(
      'cancel',
      [0, 1, 2].map((id) => ({ id, x: 0, y: 0 })),
    );
    clock.advanceByMs(8);

    expect(getTvState()).toMatchObject(NOTHING_HELD);
  });

  test.each(Object.values(PRESETS))('releaseAll leaves nothing held in $name', ({ elements }) => {
    const { session, clock, getTvState } = playEveryControl(elements);

    session.releaseAll();
    clock.advanceByMs(8);

    expect(getTvState()).toMatchObject(NOTHING_HELD);
  });

  test('releaseAll releases toggled and turbo buttons, and leaves no timer', () => {
    const { session, clock, getTvState } = playEveryControl([
      createElement('button', 'A', { center: LEFT, mode: 'toggle' }),
      createElement('button', 'B', { center: RIGHT, mode: 'turbo' }),
    ]);

    session.releaseAll();
    clock.advanceByMs(500);

    expect(getTvState()).toMatchObject(NOTHING_HELD);
    expect(clock.getPendingTimerCount()).toBe(0);
  });

  test('releaseAll shows every control as inactive', () => {
    const { session, feedbackCalls } = playEveryControl(PRESETS.racing.elements);

    session.releaseAll();

    const finalFeedbacks = [...new Map(feedbackCalls).values()];
    expect(finalFeedbacks).toEqual(PRESETS.racing.elements.map(() => ({ x: 0, y: 0, isActive: false })));
  });

  test('a pointer that was down during releaseAll presses nothing until it goes down again', () => {
    const { session, press, move, getTvState } = createSessionFixture([createElement('button', 'A')]);
    press(CENTER);

    session.releaseAll();
    move(addOffset(CENTER, 1, 0));

    expect(getTvState().buttons).toEqual([]);
  });

  test('accepts new touches after releaseAll', () => {
    const { session, press, getTvState } = createSessionFixture([createElement('button', 'A')]);

    session.releaseAll();
    press(CENTER);

    expect(getTvState().buttons).toEqual(['A']);
  });

  test('ignores a pointer that it did not see go down', () => {
    const { move, lift, effects } = createSessionFixture([createElement('button', 'A')]);

    move(CENTER);
    lift();

    expect(effects).toEqual([]);
  });

  test('releases the previous control when a pointer ID goes down twice', () => {
    const { press, getCenterOf, getTvState } = createSessionFixture(PRESETS.classic.elements);

    press(getCenterOf('A'));
    press(getCenterOf('LB'));

    expect(getTvState().buttons).toEqual(['LB']);
  });
});

describe('timing', () => {
  test('a 2 ms tap during stick motion gives a press and a release', () => {
    const { session, clock, press, getCenterOf, tvStates } = createSessionFixture(PRESETS.classic.elements);
    press(getCenterOf('LS'), 0);
    session.handleTouches('move', [{ id: 0, ...addOffset(getCenterOf('LS'), 30, 0) }]);
    clock.advanceByMs(2);

    session.handleTouches('down', [{ id: 1, ...getCenterOf('A') }]);
    clock.advanceByMs(2);
    session.handleTouches('up', [{ id: 1, ...getCenterOf('A') }]);
    clock.advanceByMs(20);

    expect(tvStates.map(({ buttons }) => buttons)).toEqual([[], ['A'], []]);
  });

  test('10 taps within one report interval give 10 presses', () => {
    const { session, clock, getTvState } = createSessionFixture([createElement('button', 'A')]);

    for (let tapIndex = 0; tapIndex < 10; tapIndex++) {
      session.handleTouches('down', [{ id: 0, ...CENTER }]);
      session.handleTouches('up', [{ id: 0, ...CENTER }]);
    }
    clock.advanceByMs(200);

    expect(getTvState().buttonPressCounts).toEqual({ A: 10 });
  });

  test('neutral follows the release within 8.5 ms after 5 s of 240 Hz stick input', () => {
    const { session, clock, press, getTvState } = createSessionFixture([createElement('stick', 'LS')]);
    press(CENTER);
    for (let frameIndex = 0; frameIndex < 5 * 240; frameIndex++) {
      clock.advanceByMs(1000 / 240);
      const position = addOffset(CENTER, 40 * Math.cos(frameIndex / 10), 40 * Math.sin(frameIndex / 10));
      session.handleTouches('move', [{ id: 0, ...position }]);
    }

    session.handleTouches('up', [{ id: 0, ...CENTER }]);
    clock.advanceByMs(8.5);

    expect(getTvState()).toMatchObject(NOTHING_HELD);
  });
});

describe('effects', () => {
  test('a press sends the report, then plays the haptic, then draws', () => {
    const { press, effects } = createSessionFixture([createElement('button', 'A')]);

    press(CENTER);

    expect(effects).toEqual(['gamepadReport', 'haptic', 'feedback']);
  });

  test('a pointer that moves within a button has no effect', () => {
    const { press, move, effects } = createSessionFixture([createElement('button', 'A')]);
    press(CENTER);
    const effectCount = effects.length;

    move(addOffset(CENTER, 5, 5));

    expect(effects).toHaveLength(effectCount);
  });

  test.each(Object.values(PRESETS))('no release plays a haptic in $name', ({ elements }) => {
    const { lift, getHapticCount } = playEveryControl(elements);
    const hapticCount = getHapticCount();

    elements.forEach((_element, pointerId) => lift(pointerId));

    expect(getHapticCount()).toBe(hapticCount);
  });
});
