import type { Locator, Page } from '@playwright/test';

import appConfig from '../../app.json';
import { SAVED_COMPUTER, SAVED_TV } from '../fixtures/devices';

import { expect, getBounds, getPoint, test, type Phone, type StartOptions } from './support';
import { getButton, getTab } from './support/locators';
import { getPlayedTicks, getSensorListenerCount, moveAppToBackground } from './support/simulator';
import { waitForFrames } from './support/waitForFrames';

async function openSettings(page: Page, phone: Phone, options?: StartOptions): Promise<void> {
  await phone.open(options);
  await getTab(page, 'Settings').click();
}

function getSlider(page: Page, label: string): Locator {
  return page.getByRole('slider', { name: label });
}

async function setSliderToMaximum(page: Page, label: string): Promise<void> {
  const slider = getSlider(page, label);
  const { width, height } = await getBounds(slider);
  await slider.click({ position: { x: width - 1, y: height / 2 } });
}

test('keeps every setting across a restart', async ({ page, phone }) => {
  const maximumsByLabel = {
    'Button size': '150 %',
    'Stick dead zone': '30 %',
    'Pointer speed': '10',
    'Tilt sensitivity': '10',
    'Tilt dead zone': '20°',
  };
  await openSettings(page, phone);
  await page.getByRole('radio', { name: 'Heavy' }).click();
  await page.getByRole('switch', { name: 'Haptics' }).click();
  await page.getByRole('switch', { name: 'Keep screen on' }).click();
  for (const label of Object.keys(maximumsByLabel)) await setSliderToMaximum(page, label);

  await phone.restart();
  await getTab(page, 'Settings').click();

  await expect(page.getByRole('radio', { name: 'Heavy' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Keep screen on' })).not.toBeChecked();
  for (const [label, maximum] of Object.entries(maximumsByLabel)) {
    await expect(getSlider(page, label)).toHaveAccessibleName(`${label}, ${maximum}`);
  }
});

test('plays a haptic strength when it is chosen', async ({ page, phone }) => {
  await openSettings(page, phone);

  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('radio', { name: 'Heavy' }).click();

  expect(await getPlayedTicks(page)).toEqual(['light', 'heavy']);
});

test.describe('previews', () => {
  test('resize the button with the button size', async ({ page, phone }) => {
    await openSettings(page, phone);
    const initialBounds = await getBounds(phone.getControl('A'));

    await setSliderToMaximum(page, 'Button size');

    await expect
      .poll(async () => (await getBounds(phone.getControl('A'))).width)
      .toBeCloseTo(initialBounds.width * 1.5);
  });

  test('apply the dead zone to the stick', async ({ page, phone, touchScreen }) => {
    await openSettings(page, phone, { settings: { stickDeadZone: 0.3 } });
    const radius = (await getBounds(phone.getControl('LS'))).width / 2;

    const finger = await touchScreen.press(phone.getControl('LS'));
    await finger.moveBy({ x: 0, y: -radius * 0.65 });

    await expect(page.getByText('Stick sends 50 %')).toBeVisible();
  });

  test('move the pointer twice as far at twice the speed', async ({ page, phone, touchScreen }) => {
    async function measureCursorTravel(): Promise<number> {
      const cursor = page.getByTestId('preview-cursor');
      await phone.getControl('POINTER').scrollIntoViewIfNeeded();
      const start = await getPoint(cursor);
      const finger = await touchScreen.press(phone.getControl('POINTER'));
      await finger.moveBy({ x: 50, y: 0 });
      await finger.lift();
      await waitForFrames(page);
      return (await getPoint(cursor)).x - start.x;
    }
    await openSettings(page, phone, { settings: { pointerSpeed: 5 } });
    const initialTravel = await measureCursorTravel();

    await setSliderToMaximum(page, 'Pointer speed');

    expect((await measureCursorTravel()) / initialTravel).toBeCloseTo(2, 1);
  });

  test('send nothing to a connected TV', async ({ page, phone, touchScreen }) => {
    await phone.open();
    await phone.connectToTv();
    await phone.pressBack();
    await getTab(page, 'Settings').click();

    await touchScreen.press(phone.getControl('A'));

    await expect.poll(() => getPlayedTicks(page)).toEqual(['medium']);
    expect(await page.evaluate(() => window.simulator.reports)).toEqual([]);
  });
});

test.describe('the tilt sensor', () => {
  test('runs only between Try tilt and Stop', async ({ page, phone }) => {
    await openSettings(page, phone);
    await phone.getControl('STEER').scrollIntoViewIfNeeded();
    expect(await getSensorListenerCount(page)).toBe(0);

    await page.getByRole('button', { name: 'Try tilt' }).click();
    await expect.poll(() => getSensorListenerCount(page)).toBe(1);

    await page.getByRole('button', { name: 'Stop' }).click();
    await expect.poll(() => getSensorListenerCount(page)).toBe(0);
  });

  test('stops on another tab', async ({ page, phone }) => {
    await openSettings(page, phone);
    await page.getByRole('button', { name: 'Try tilt' }).click();

    await getTab(page, 'Layouts').click();

    await expect.poll(() => getSensorListenerCount(page)).toBe(0);
  });

  test('stops in the background', async ({ page, phone }) => {
    await openSettings(page, phone);
    await page.getByRole('button', { name: 'Try tilt' }).click();

    await moveAppToBackground(page);

    await expect.poll(() => getSensorListenerCount(page)).toBe(0);
  });
});

test('says when the tilt sensitivity cannot reach full lock', async ({ page, phone }) => {
  await openSettings(page, phone, { settings: { tiltSensitivity: 2, tiltDeadZoneDeg: 0 } });

  await expect(page.getByText('Steering stops at 60 %.')).toBeVisible();
});

test.describe('forgetting devices', () => {
  const devices = [SAVED_TV, SAVED_COMPUTER];

  test('removes one device and keeps the other', async ({ page, phone }) => {
    await openSettings(page, phone, { devices });

    await page.getByRole('button', { name: `Forget ${SAVED_TV.name}` }).click();
    await page.getByRole('button', { name: 'Forget device' }).click();

    await expect(page.getByText(SAVED_TV.name)).toBeHidden();
    await expect(page.getByText(SAVED_COMPUTER.name)).toBeVisible();
  });

  test('removes all devices, also after a restart', async ({ page, phone }) => {
    await openSettings(page, phone, { devices });

    await page.getByRole('button', { name: 'Forget all devices' }).click();
    await page.getByRole('button', { name: 'Forget 2 devices' }).click();
    await phone.restart();
    await getTab(page, 'Settings').click();

    await expect(page.getByText('No saved devices')).toBeVisible();
  });

  test('disconnects the connected device', async ({ page, phone }) => {
    await phone.open();
    await phone.connectToTv();
    await phone.pressBack();
    await getTab(page, 'Settings').click();

    await page.getByRole('button', { name: 'Forget Living Room TV' }).click();
    await page.getByRole('button', { name: 'Forget device' }).click();
    await getTab(page, 'Play').click();

    await expect(getButton(page, 'Connect')).toBeVisible();
  });

  test("links to the system's pairing list", async ({ page, phone }) => {
    await openSettings(page, phone);

    await page.getByRole('link', { name: 'Bluetooth settings' }).click();

    expect(await page.evaluate(() => window.simulator.bluetooth.openedSystemScreens)).toEqual([
      'bluetoothSettings',
    ]);
  });
});

test("shows the app's version", async ({ page, phone }) => {
  await openSettings(page, phone);

  await expect(page.getByText(`Version ${appConfig.expo.version}`)).toBeVisible();
});

test("shows the font's license text", async ({ page, phone }) => {
  await openSettings(page, phone);

  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  await page.getByRole('button', { name: 'Read the SIL Open Font License' }).click();

  await expect(page.getByText('PERMISSION & CONDITIONS')).toBeVisible();
});
