import type { Page } from '@playwright/test';

import { test } from '../browser/support';
import { getTab } from '../browser/support/locators';
import { setTiltAngle } from '../browser/support/simulator';
import { SAVED_COMPUTER, SAVED_TV } from '../fixtures/devices';

async function scrollToSection(page: Page, title: string): Promise<void> {
  await page
    .getByRole('heading', { name: title, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('default settings', async ({ page, phone, captureScreenshot }) => {
  await phone.open();
  await getTab(page, 'Settings').click();
  await captureScreenshot('settings');

  await scrollToSection(page, 'Touchpad and mouse');
  await captureScreenshot('settings-pointer');

  await scrollToSection(page, 'Devices');
  await captureScreenshot('settings-about');

  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  await captureScreenshot('settings-licenses');

  await page.getByRole('button', { name: 'Read the ISC License' }).click();
  await captureScreenshot('settings-license-text');
});

test('previews in use', async ({ page, phone, touchScreen, captureScreenshot }) => {
  await phone.open({
    settings: { hapticsOn: false, buttonScale: 1.5, stickDeadZone: 0.3, tiltSensitivity: 3 },
  });
  await getTab(page, 'Settings').click();
  await captureScreenshot('settings-haptics-off');

  await scrollToSection(page, 'Controls');
  const finger = await touchScreen.press(phone.getControl('LS'));
  await finger.moveBy({ x: 36, y: -30 });
  await touchScreen.press(phone.getControl('A'));
  await captureScreenshot('settings-stick-pressed');
  await touchScreen.liftAll();

  await scrollToSection(page, 'Tilt steering');
  await page.getByRole('button', { name: 'Try tilt' }).click();
  await setTiltAngle(page, 35);
  await captureScreenshot('settings-tilt');
});

test('saved devices', async ({ page, phone, captureScreenshot }) => {
  const longNamedTv = {
    ...SAVED_TV,
    id: '02:00:00:00:01:00',
    name: '客厅的电视 Samsung Q80 Series (65) upstairs',
  };
  await phone.open({ devices: [SAVED_TV, longNamedTv, SAVED_COMPUTER] });
  await getTab(page, 'Settings').click();
  await scrollToSection(page, 'Devices');
  await captureScreenshot('settings-devices');

  await page.getByRole('button', { name: `Forget ${SAVED_TV.name}` }).click();
  await captureScreenshot('settings-forget-device');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Forget all devices' }).click();
  await captureScreenshot('settings-forget-all');
});
