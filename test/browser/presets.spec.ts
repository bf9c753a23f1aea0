import { expect, getBounds, getPoint, test } from './support';
import { chooseMenuItem, playLayout } from './support/controller';
import { getButton, getTab } from './support/locators';
import {
  getPlayedTicks,
  getSensorListenerCount,
  moveAppToBackground,
  setTiltAngle,
} from './support/simulator';

test.describe('Classic', () => {
  test('acceptance check 4: a press of A reaches the TV and gives a haptic tick', async ({
    page,
    phone,
    touchScreen,
  }) => {
    await playLayout(phone, 'Classic');

    const finger = await touchScreen.press(phone.getControl('A'));
    await phone.expectTvState({ buttons: ['A'] });
    await finger.lift();
    await phone.expectTvState({ buttons: [] });

    expect(await getPlayedTicks(page)).toEqual(['medium']);
  });

  test('plays no haptic when haptics are off', async ({ page, phone, touchScreen }) => {
    await playLayout(phone, 'Classic', { settings: { hapticsOn: false } });

    await touchScreen.press(phone.getControl('A'));
    await phone.expectTvState({ buttons: ['A'] });

    expect(await getPlayedTicks(page)).toEqual([]);
  });

  test('sends both sticks, the D-pad, a trigger and buttons at once', async ({ phone, touchScreen }) => {
    await playLayout(phone, 'Classic');

    await (await touchScreen.press(phone.getControl('LS'))).moveBy({ x: 90, y: 0 });
    await (await touchScreen.press(phone.getControl('RS'))).moveBy({ x: 0, y: -90 });
    await touchScreen.press(await getPoint(phone.getControl('DPAD'), { x: 0.15, y: 0.5 }));
    for (const binding of ['RT', 'LB', 'Y']) await touchScreen.press(phone.getControl(binding));

    await phone.expectTvState({
      lx: 127,
      ly: 0,
      rx: 0,
      ry: -127,
      hat: 'left',
      rt: 255,
      buttons: ['Y', 'LB'],
    });
  });

  test('moves a press from A to B without a lift', async ({ phone, touchScreen }) => {
    await playLayout(phone, 'Classic');

    await (await touchScreen.press(phone.getControl('A'))).moveTo(phone.getControl('B'));

    await phone.expectTvState({ buttons: ['B'], buttonPressCounts: { A: 1, B: 1 } });
  });

  test('acceptance check 12: a button size of 130 % draws A 1.3 times larger', async ({ page, phone }) => {
    await playLayout(phone, 'Classic');
    const defaultBounds = await getBounds(phone.getControl('A'));
    await chooseMenuItem(page, phone, 'Exit');
    await phone.rotate('portrait');

    await getTab(page, 'Settings').click();
    const slider = page.getByRole('slider', { name: 'Button size' });
    await slider.click({ position: { x: (await getBounds(slider)).width * 0.735, y: 24 } });
    await expect(slider).toHaveAccessibleName('Button size, 130 %');
    await getTab(page, 'Play').click();
    await getButton(page, 'Start').click();
    await phone.rotate('landscape');

    await expect
      .poll(async () => (await getBounds(phone.getControl('A'))).width / defaultBounds.width)
      .toBeCloseTo(1.3);
  });
});

test.describe('Racing', () => {
  test('acceptance check 5: a tilt of 2° steers 0, and one of 30° about 64', async ({ page, phone }) => {
    await playLayout(phone, 'Racing');

    await setTiltAngle(page, -20);
    await expect.poll(async () => (await phone.getTvState()).lx).toBeLessThan(0);
    await setTiltAngle(page, 2);
    await phone.expectTvState({ lx: 0 });
    await setTiltAngle(page, 30);

    await expect.poll(async () => Math.abs((await phone.getTvState()).lx - 64)).toBeLessThanOrEqual(5);
  });

  test('sends steering, half gas and the brake at once', async ({ page, phone, touchScreen }) => {
    await playLayout(phone, 'Racing');

    await setTiltAngle(page, -70);
    await touchScreen.press(await getPoint(phone.getControl('GAS'), { x: 0.5, y: 0.7 }));
    await touchScreen.press(phone.getControl('BRAKE'));

    await phone.expectTvState({ lx: -127, lt: 255, rt: expect.closeTo(128, -1) });
  });

  test('steers with the accelerometer on a phone without a gyroscope', async ({ page, phone }) => {
    await playLayout(phone, 'Racing', { motion: { hasGyroscope: false } });

    await setTiltAngle(page, 70);

    await phone.expectTvState({ lx: 127 });
  });

  test('makes the held angle straight ahead after recalibration', async ({ page, phone }) => {
    await playLayout(phone, 'Racing');
    await setTiltAngle(page, 20);

    await chooseMenuItem(page, phone, 'Recalibrate tilt');
    await expect(page.getByText('Hold still')).toBeHidden();
    await setTiltAngle(page, -10);

    await phone.expectTvState({ lx: -60 });
  });

  test('stops the sensor under the menu and in the background', async ({ page, phone }) => {
    const getListenerCount = () => getSensorListenerCount(page);
    await playLayout(phone, 'Racing');
    await expect.poll(getListenerCount).toBe(1);

    await phone.pressBack();
    await expect.poll(getListenerCount).toBe(0);
    await getButton(page, 'Resume').click();
    await expect.poll(getListenerCount).toBe(1);
    await moveAppToBackground(page);

    await expect.poll(getListenerCount).toBe(0);
  });
});

test('Arcade sends the stick and all six buttons at once', async ({ phone, touchScreen }) => {
  const buttons = ['A', 'B', 'X', 'Y', 'LB', 'RB'] as const;
  await playLayout(phone, 'Arcade');

  await (await touchScreen.press(phone.getControl('LS'))).moveBy({ x: 0, y: 120 });
  for (const binding of buttons) await touchScreen.press(phone.getControl(binding));

  await phone.expectTvState({ ly: 127, buttons: [...buttons] });
});

test.describe('Touchpad', () => {
  const LEFT_FINGER = { x: 0.4, y: 0.5 };
  const RIGHT_FINGER = { x: 0.6, y: 0.5 };

  test.beforeEach(({ phone }) => playLayout(phone, 'Touchpad'));

  test('acceptance check 6: a two-finger tap is a right click', async ({ phone, touchScreen }) => {
    const pad = phone.getControl('POINTER');

    await touchScreen.tap(await getPoint(pad, LEFT_FINGER), await getPoint(pad, RIGHT_FINGER));

    await expect.poll(async () => (await phone.getTvState()).mouseClickCounts).toEqual({ right: 1 });
  });

  test('clicks on a tap', async ({ phone, touchScreen }) => {
    await touchScreen.tap(phone.getControl('POINTER'));

    await phone.expectTvState({ mouseClickCounts: { left: 1 }, mouseButtons: [] });
  });

  test('scrolls with two fingers, without moving the pointer', async ({ phone, touchScreen }) => {
    await touchScreen.press(await getPoint(phone.getControl('POINTER'), LEFT_FINGER));
    await touchScreen.press(await getPoint(phone.getControl('POINTER'), RIGHT_FINGER));

    await touchScreen.moveAllBy({ x: 0, y: 80 });

    await expect.poll(async () => (await phone.getTvState()).wheel).not.toBe(0);
    await phone.expectTvState({ pointerX: 0, pointerY: 0 });
  });
});

test('Mouse drags while its left button is held', async ({ phone, touchScreen }) => {
  await playLayout(phone, 'Mouse');

  await touchScreen.press(phone.getControl('LCLICK'));
  await (await touchScreen.press(phone.getControl('POINTER'))).moveBy({ x: 100, y: -50 });

  await phone.expectTvState({ mouseButtons: ['left'], pointerX: 200, pointerY: -100 });
});
