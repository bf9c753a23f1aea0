import { NOTHING_HELD } from '../../dev/tv/tvState';
import { PRESETS } from '../../src/model/presets';

import { expect, getBounds, test } from './support';
import { chooseMenuItem, playLayout } from './support/controller';
import { getButton } from './support/locators';
import { dropLink, getBluetoothStatus, getPlayedTicks, moveAppToBackground } from './support/simulator';
import { waitForFrames } from './support/waitForFrames';

function isScreenKeptOn(page) {
  return page.evaluate(() => window.simulator.keepAwake.isActive());
}

test.describe('with three controls held', () => {
  const INTERRUPTIONS = {
    'the system cancels the touches': ({ touchScreen }) => touchScreen.cancelAll(),
    'the window loses focus': ({ page }) => page.evaluate(() => window.simulator.activity.loseFocus()),
    'the app goes to the background': ({ page }) => moveAppToBackground(page),
    'Back opens the menu': ({ phone }) => phone.pressBack(),
  };

  test.beforeEach(async ({ phone, touchScreen }) => {
    await playLayout(phone, 'Classic');
    await (await touchScreen.press(phone.getControl('LS'))).moveBy({ x: 90, y: 0 });
    await touchScreen.press(phone.getControl('LB'));
    await touchScreen.press(phone.getControl('A'));
    await phone.expectTvState({ lx: 127, buttons: ['A', 'LB'] });
  });

  for (const [description, interrupt] of Object.entries(INTERRUPTIONS)) {
    test(`releases everything when ${description}`, async ({ page, phone, touchScreen }) => {
      await interrupt({ page, phone, touchScreen });

      await phone.expectTvState(NOTHING_HELD);
    });
  }

  test('ignores a stray touch on the menu handle', async ({ page, phone, touchScreen }) => {
    await touchScreen.tap(getButton(page, 'Menu'));
    await touchScreen.press(phone.getControl('B'));

    await phone.expectTvState({ lx: 127, buttons: ['A', 'B', 'LB'] });
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('acceptance check 11: the screen stays on through 60 idle seconds, until the player exits', async ({
  page,
  phone,
}) => {
  await playLayout(phone, 'Classic');

  await phone.skipTimeMs(60_000);
  expect(await isScreenKeptOn(page)).toBe(true);
  await chooseMenuItem(page, phone, 'Exit');

  await expect.poll(() => isScreenKeptOn(page)).toBe(false);
});

test("excludes the system's edge gestures until the player exits", async ({ page, phone }) => {
  await playLayout(phone, 'Classic');
  await expect.poll(() => getBluetoothStatus(page)).toMatchObject({ isGestureExclusionEnabled: true });

  await chooseMenuItem(page, phone, 'Exit');

  await expect.poll(() => getBluetoothStatus(page)).toMatchObject({ isGestureExclusionEnabled: false });
});

test('disables the controls while it reconnects', async ({ page, phone, touchScreen }) => {
  await playLayout(phone, 'Classic');
  await dropLink(page);
  await page.getByTestId('connection-banner').waitFor();

  await touchScreen.tap(phone.getControl('A'));
  await waitForFrames(page);

  await expect(phone.getControl('A')).toHaveAttribute('aria-disabled', 'true');
  expect(await getPlayedTicks(page)).toEqual([]);
});

test('lets the screen turn off when "Keep screen on" is off', async ({ page, phone }) => {
  await playLayout(phone, 'Classic', { settings: { keepAwake: false } });

  expect(await isScreenKeptOn(page)).toBe(false);
});

test('keeps every control clear of a 48 dp notch on both sides at 150 %', async ({ page, phone }) => {
  await playLayout(phone, 'Classic', { settings: { buttonScale: 1.5 } });

  await phone.setSafeAreaInsets({ left: 48, right: 48 });

  await expect(async () => {
    const locators = [
      ...PRESETS.classic.elements.map(({ binding }) => phone.getControl(binding)),
      getButton(page, 'Menu'),
    ];
    for (const { x, width } of await Promise.all(locators.map(getBounds))) {
      expect(x).toBeGreaterThanOrEqual(48);
      expect(x + width).toBeLessThanOrEqual(752);
    }
  }).toPass();
});

test('switches the layout without leaving the Controller or dropping the link', async ({
  page,
  phone,
  touchScreen,
}) => {
  await playLayout(phone, 'Classic');

  await chooseMenuItem(page, phone, 'Switch layout');
  await page.getByRole('button', { name: 'Racing' }).click();
  await touchScreen.press(phone.getControl('BRAKE'));

  await phone.expectTvState({ lt: 255 });
});

test('applies the button size live under Adjust', async ({ page, phone }) => {
  await playLayout(phone, 'Classic');

  await chooseMenuItem(page, phone, 'Adjust');
  await page.getByRole('slider', { name: 'Button size' }).click({ position: { x: 2, y: 24 } });

  await expect.poll(async () => (await getBounds(phone.getControl('LS'))).width).toBeCloseTo(132 * 0.7, 1);
});

test('offers recalibration only for a layout with tilt', async ({ page, phone }) => {
  await playLayout(phone, 'Classic');

  await phone.pressBack();

  await expect(getButton(page, 'Resume')).toBeVisible();
  await expect(getButton(page, 'Recalibrate tilt')).toBeHidden();
});

test('disconnects from the menu and returns to Home', async ({ page, phone }) => {
  await playLayout(phone, 'Classic');

  await chooseMenuItem(page, phone, 'Disconnect');

  await phone.waitForRoute('Play');
  await expect.poll(() => getBluetoothStatus(page)).toMatchObject({ isRegistered: false });
});

test('lets the player try the controls without a connection', async ({ page, phone, touchScreen }) => {
  await phone.open();
  await page.getByRole('button', { name: 'Classic' }).click();
  await phone.waitForRoute('LayoutPicker');
  await phone.pickLayout('Arcade');

  await touchScreen.tap(phone.getControl('A'));

  await expect.poll(() => page.evaluate(() => window.simulator.haptics.playedTicks.length)).toBe(1);
  await expect(page.getByTestId('connection-banner').getByRole('button', { name: 'Connect' })).toBeVisible();
  expect(await page.evaluate(() => window.simulator.reports)).toEqual([]);
});
