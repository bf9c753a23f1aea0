import { MOUSE_BUTTON_MASKS, NEUTRAL_GAMEPAD, type GamepadReport } from '../../../modules/hid-device/src';
import { createSchedulerFixture } from '../../../test/fixtures/createSchedulerFixture';

const BUTTON_PRESSED = { ...NEUTRAL_GAMEPAD, buttons: 1 };
const RELEASE_TIME_MS = 1000;

/** Holds `heldState`, then releases it at `RELEASE_TIME_MS`. */
function createReleasedFixture(heldState: GamepadReport = BUTTON_PRESSED) {
  const fixture = createSchedulerFixture();
  fixture.scheduler.setGamepadState(heldState);
  fixture.clock.advanceByMs(RELEASE_TIME_MS);
  fixture.scheduler.setGamepadState(NEUTRAL_GAMEPAD);
  const getTimesSinceReleaseMs = () =>
    fixture.reportTimesMs.slice(1).map((timeMs) => timeMs - RELEASE_TIME_MS);
  return { ...fixture, getTimesSinceReleaseMs };
}

test('retransmits the state 50, 150 and 400 ms after a release', () => {
  const { clock, gamepadReports, getTimesSinceReleaseMs } = createReleasedFixture();

  clock.advanceByMs(5000);

  expect(getTimesSinceReleaseMs()).toEqual([0, 50, 150, 400]);
  expect(gamepadReports.slice(1)).toEqual(Array(4).fill(NEUTRAL_GAMEPAD));
});

test('retransmits after a stick returns to its centre', () => {
  const { clock, gamepadReports } = createReleasedFixture({ ...NEUTRAL_GAMEPAD, ry: -90 });

  clock.advanceByMs(5000);

  expect(gamepadReports.slice(1)).toEqual(Array(4).fill(NEUTRAL_GAMEPAD));
});

test('does not retransmit a press', () => {
  const { scheduler, clock, gamepadReports } = createSchedulerFixture();

  scheduler.setGamepadState(BUTTON_PRESSED);
  clock.advanceByMs(5000);

  expect(gamepadReports).toHaveLength(1);
});

test('lets a newer report replace the next retransmission', () => {
  const { scheduler, clock, getTimesSinceReleaseMs } = createReleasedFixture();

  clock.advanceByMs(20);
  scheduler.setGamepadState(BUTTON_PRESSED);
  clock.advanceByMs(5000);

  expect(getTimesSinceReleaseMs()).toEqual([0, 20, 150, 400]);
});

test('retransmits the newest state, never the released one', () => {
  const { scheduler, clock, gamepadReports } = createReleasedFixture();

  clock.advanceByMs(20);
  scheduler.setGamepadState(BUTTON_PRESSED);
  clock.advanceByMs(5000);

  expect(gamepadReports.at(-1)).toEqual(BUTTON_PRESSED);
});

test('retransmits nothing while a stick keeps moving', () => {
  const { scheduler, clock, gamepadReports } = createReleasedFixture();

  for (let frameIndex = 1; frameIndex <= 30; frameIndex++) {
    clock.advanceByMs(16);
    scheduler.setGamepadState({ ...NEUTRAL_GAMEPAD, lx: frameIndex });
  }
  clock.advanceByMs(5000);

  expect(gamepadReports.slice(2)).toHaveLength(30);
});

test('postpones a retransmission behind an analog change of another type', () => {
  const { scheduler, clock, reportTypes, getTimesSinceReleaseMs } = createReleasedFixture();

  clock.advanceByMs(49.5);
  scheduler.moveMouse({ dx: 1, dy: 0, wheel: 0 });
  clock.advanceByMs(20);

  expect(reportTypes.slice(2)).toEqual(['mouse', 'gamepad']);
  expect(getTimesSinceReleaseMs()).toEqual([0, 50.5, 58.5]);
});

test('retransmits a mouse release without its movement', () => {
  const { scheduler, clock, mouseReports } = createSchedulerFixture();
  scheduler.setMouseButtons(MOUSE_BUTTON_MASKS.left);

  scheduler.moveMouse({ dx: 9, dy: 9, wheel: 0 });
  scheduler.setMouseButtons(0);
  clock.advanceByMs(5000);

  expect(mouseReports.slice(2)).toEqual(Array(3).fill({ buttons: 0, dx: 0, dy: 0, wheel: 0 }));
});

test('leaves no timer after the last retransmission', () => {
  const { clock } = createReleasedFixture();

  clock.advanceByMs(400);

  expect(clock.getPendingTimerCount()).toBe(0);
});
