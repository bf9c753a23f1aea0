import type { Page } from '@playwright/test';

import { SAMSUNG_TV } from '../../dev/fakes/bluetooth/hosts';
import { HID_DESCRIPTOR, REPORT_IDS } from '../../modules/hid-device/src';

import { expect, getBounds, getPoint, test } from './support';
import { getButton } from './support/locators';
import { getApp, getAppControl, openPreviewPage, playLayoutInFrame } from './support/previewPage';
import { dropLink, restoreLink, setTiltAngle } from './support/simulator';

const FULL_DEFLECTION_PX = 100;

test.use({ viewport: { width: 1440, height: 900 } });

test.beforeEach(({ page }) => openPreviewPage(page));

async function expectStickAndButtonsOnTv(page: Page): Promise<void> {
  await expect(page.getByTestId('tv-left-stick')).toHaveText('127, 0');
  await expect(page.getByTestId('tv-button-LB')).toHaveAttribute('data-pressed', 'true');
  await expect(page.getByTestId('tv-button-A')).toHaveAttribute('data-pressed', 'true');
}

async function expectReconnectingBanner(page: Page): Promise<void> {
  await expect(getApp(page).getByTestId('connection-banner')).toContainText('Disconnected — Reconnecting…');
}

async function shiftClickControl(page: Page, binding: string): Promise<void> {
  const { x, y } = await getPoint(getAppControl(page, binding));
  await page.keyboard.down('Shift');
  await page.mouse.click(x, y);
}

test('three taps reach Classic, and the TV shows the left stick, LB and A held together', async ({
  page,
  touchScreen,
}) => {
  await playLayoutInFrame(page, 'Classic');

  const stickFinger = await touchScreen.press(getAppControl(page, 'LS'));
  await stickFinger.moveBy({ x: FULL_DEFLECTION_PX, y: 0 });
  await touchScreen.press(getAppControl(page, 'LB'));
  await touchScreen.press(getAppControl(page, 'A'));

  await expectStickAndButtonsOnTv(page);
});

test('a mouse holds several controls while Shift is down', async ({ page }) => {
  await playLayoutInFrame(page, 'Classic');
  const stickCenter = await getPoint(getAppControl(page, 'LS'));

  await shiftClickControl(page, 'LB');
  await shiftClickControl(page, 'A');
  await page.mouse.move(stickCenter.x, stickCenter.y);
  await page.mouse.down();
  await page.mouse.move(stickCenter.x + FULL_DEFLECTION_PX, stickCenter.y);
  await page.mouse.up();

  await expectStickAndButtonsOnTv(page);
});

test('releasing Shift releases a pinned control', async ({ page }) => {
  await playLayoutInFrame(page, 'Classic');
  await shiftClickControl(page, 'A');
  await expect(page.getByTestId('tv-button-A')).toHaveAttribute('data-pressed', 'true');

  await page.keyboard.up('Shift');

  await expect(page.getByTestId('tv-button-A')).toHaveAttribute('data-pressed', 'false');
});

test("the TV's pointer follows the touchpad", async ({ page, touchScreen }) => {
  await playLayoutInFrame(page, 'Touchpad');
  const finger = await touchScreen.press(getAppControl(page, 'POINTER'));
  await finger.moveBy({ x: 30, y: 0 });
  const initialBounds = await getBounds(page.getByTestId('tv-pointer'));

  await finger.moveBy({ x: 0, y: 60 });

  await expect
    .poll(async () => (await getBounds(page.getByTestId('tv-pointer'))).y)
    .toBeGreaterThan(initialBounds.y);
});

test('the TV shows a right click', async ({ page, touchScreen }) => {
  await playLayoutInFrame(page, 'Mouse');

  await touchScreen.tap(getAppControl(page, 'RCLICK'));

  await expect(page.getByTestId('tv-click-right')).toBeAttached();
});

test("the TV's list follows the scroll strip", async ({ page, touchScreen }) => {
  await playLayoutInFrame(page, 'Touchpad');
  const initialBounds = await getBounds(page.getByTestId('tv-list'));

  const finger = await touchScreen.press(getAppControl(page, 'SCROLL'));
  await finger.moveBy({ x: 0, y: -80 });

  await expect
    .poll(async () => (await getBounds(page.getByTestId('tv-list'))).y)
    .toBeLessThan(initialBounds.y);
});

test('the TV shows a held remote key', async ({ page, touchScreen }) => {
  await playLayoutInFrame(page, 'Touchpad');
  await getApp(page).getByRole('button', { name: 'TV remote' }).click();
  const upKey = getApp(page).getByRole('button', { name: 'Up', exact: true });
  await upKey.click({ trial: true });

  await touchScreen.press(upKey);

  await expect(page.getByTestId('tv-key-up')).toHaveAttribute('data-pressed', 'true');
});

test("the panel's switch for the TV's Bluetooth drops the link", async ({ page }) => {
  await playLayoutInFrame(page, 'Classic');

  await page.getByRole('switch', { name: 'Its Bluetooth is on' }).click();

  await expectReconnectingBanner(page);
});

test('the panel pairs from a Samsung TV', async ({ page }) => {
  await getApp(page).getByRole('button', { name: 'Connect' }).click();
  await getApp(page).getByRole('button', { name: 'Samsung Q60 Series' }).click();

  await page.getByRole('combobox', { name: 'Device' }).selectOption(SAMSUNG_TV.address);
  await getButton(page, 'Pair from it').click();

  await expect(page.getByTestId('tv-connection')).toHaveText('Controller connected');
});

test('a restart from the panel keeps the simulated state', async ({ page }) => {
  await page.getByRole('switch', { name: 'Wi-Fi' }).click();

  await page.getByRole('combobox', { name: 'Android' }).selectOption('30');

  await expect
    .poll(() => page.evaluate(() => window.simulator.bluetooth.getPhone()))
    .toMatchObject({ apiLevel: 30, hasWifi: false });
});

test.describe('window.simulator', () => {
  test('descriptor is the registered descriptor', async ({ page }) => {
    await playLayoutInFrame(page, 'Classic');

    expect(await page.evaluate(() => window.simulator.descriptor)).toEqual([...HID_DESCRIPTOR]);
  });

  test('reports lists what the TV received', async ({ page, touchScreen }) => {
    await playLayoutInFrame(page, 'Classic');

    await touchScreen.press(getAppControl(page, 'A'));

    await expect
      .poll(() => page.evaluate(() => window.simulator.reports.at(-1)))
      .toEqual({
        timeMs: expect.any(Number),
        reportId: REPORT_IDS.gamepad,
        payloadBytes: [1, 0, 8, 0, 0, 0, 0, 0, 0],
      });
  });

  test('dropLink and restoreLink interrupt and restore the connection', async ({ page }) => {
    await playLayoutInFrame(page, 'Classic');

    await dropLink(page);
    await expectReconnectingBanner(page);
    await restoreLink(page);

    await expect(page.getByTestId('tv-connection')).toHaveText('Controller connected');
  });

  test('setTiltAngle steers', async ({ page }) => {
    await playLayoutInFrame(page, 'Racing');

    await setTiltAngle(page, -70);

    await expect(page.getByTestId('tv-left-stick')).toHaveText('-127, 0');
  });
});
