import type { Page } from '@playwright/test';

import {
  BEDROOM_TV,
  createHost,
  DEFAULT_HOSTS,
  FIRE_TV_STICK,
  generateHosts,
  LIVING_ROOM_TV,
} from '../../dev/fakes/bluetooth/hosts';
import { expect, test } from '../browser/support';
import { getDeviceRow, openWithKnownTv } from '../browser/support/connection';
import { getButton } from '../browser/support/locators';
import { dropLink, restoreLink, updateHost, updatePhone } from '../browser/support/simulator';
import { SAVED_TV } from '../fixtures/devices';

const LONG_NAME = '客厅的电视 — The very large television in the meeting room on the third floor';

function waitForText(page: Page, text: string): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test('home', async ({ page, phone, captureScreenshot }) => {
  await openWithKnownTv(phone, { connectAnswer: 'ignore' });
  await captureScreenshot('home-known-device');
  await getButton(page, 'Connect').click();
  await captureScreenshot('home-connecting');
  await phone.skipTimeMs(16_000);
  await waitForText(page, 'No answer');
  await captureScreenshot('home-timeout');

  await updateHost(page, LIVING_ROOM_TV, { connectAnswer: 'refuse' });
  await getButton(page, 'Retry').click();
  await waitForText(page, 'Choose Connect');
  await captureScreenshot('home-refused-waiting');
  await phone.skipTimeMs(121_000);
  await captureScreenshot('home-refused');

  await updateHost(page, LIVING_ROOM_TV, { connectAnswer: 'accept' });
  await getButton(page, 'Retry').click();
  await getButton(page, 'Start').waitFor();
  await captureScreenshot('home-connected');
  await updatePhone(page, { adapterState: 'off' });
  await captureScreenshot('home-bluetooth-off');
  await getButton(page, 'Turn on Bluetooth').click();
  await getButton(page, 'Start').waitFor();

  await dropLink(page);
  await captureScreenshot('home-reconnecting');
  await restoreLink(page);
  await getButton(page, 'Start').waitFor();
  await page.evaluate(() => window.simulator.bluetooth.unplugVirtualCable());
  await captureScreenshot('home-pairing-lost');
});

test('a long device name', async ({ page, phone, captureScreenshot }) => {
  await openWithKnownTv(phone, { name: LONG_NAME });
  await getButton(page, 'Connect').click();
  await getButton(page, 'Start').waitFor();
  await captureScreenshot('home-long-name');

  await getButton(page, 'Remote').click();
  await captureScreenshot('remote-long-name');

  await phone.pressBack();
  await getButton(page, 'Start').click();
  await phone.rotate('landscape');
  await getButton(page, 'Menu').click();
  await getButton(page, 'TV remote').click();
  await captureScreenshot('overlay-long-name');

  await getButton(page, 'Close').click();
  await page.evaluate(() => window.simulator.bluetooth.unplugVirtualCable());
  await captureScreenshot('banner-long-name');
});

test('unsupported phone', async ({ page, phone, captureScreenshot }) => {
  await phone.open({ phone: { hasHidProfile: false } });
  await phone.skipTimeMs(9000);
  await captureScreenshot('home-unsupported');
  await getButton(page, 'Check again').click();
  await captureScreenshot('home-checking');
});

test('first use', async ({ page, phone, captureScreenshot }) => {
  await phone.open({
    hosts: [],
    phone: { permission: 'undetermined', acceptsPermissionDialog: false, adapterState: 'off' },
  });
  await captureScreenshot('home-first-use');
  await getButton(page, 'Connect').click();
  await getButton(page, 'Open settings').waitFor();
  await captureScreenshot('scan-permission-denied');

  await page.evaluate(() => {
    window.simulator.activity.setForeground(false);
    window.simulator.bluetooth.updatePhone({ permission: 'granted' });
    window.simulator.activity.setForeground(true);
  });
  await captureScreenshot('scan-bluetooth-off');
  await getButton(page, 'Turn on Bluetooth').click();
  await waitForText(page, 'Searching');
  await captureScreenshot('scan-searching');
  await phone.skipTimeMs(21_000);
  await captureScreenshot('scan-empty');
});

test('permission reset by Android', async ({ page, phone, captureScreenshot }) => {
  await phone.open({
    devices: [SAVED_TV],
    settings: { lastDeviceId: SAVED_TV.id },
    phone: { permission: 'undetermined' },
  });
  await getButton(page, 'Change').click();
  await captureScreenshot('scan-permission');
});

test('scan and help', async ({ page, phone, captureScreenshot }) => {
  await openWithKnownTv(phone, {}, DEFAULT_HOSTS.slice(1));
  await getButton(page, 'Change').click();
  await getDeviceRow(page, 'raspberrypi').waitFor();
  await captureScreenshot('scan-results');

  await getButton(page, "My TV isn't listed").click();
  await captureScreenshot('help');
  for (const [index, title] of ['Android TV', 'Samsung TV', 'Paired before'].entries()) {
    await page.getByRole('dialog').getByRole('button', { name: title }).click();
    await captureScreenshot(`help-guide-${index + 1}`);
    await phone.pressBack();
  }
  await getButton(page, 'Enter a Bluetooth address').click();
  await page.getByLabel('Bluetooth address').fill('3c-5a-b4');
  await page.keyboard.press('Enter');
  await captureScreenshot('help-address-invalid');
});

test('pairing from the TV', async ({ page, phone, captureScreenshot }) => {
  await phone.open();
  await getButton(page, 'Connect').click();
  await getDeviceRow(page, 'Samsung').click();
  await waitForText(page, 'Visible');
  await captureScreenshot('pair-from-tv');
  await phone.skipTimeMs(121_000);
  await captureScreenshot('pair-from-tv-expired');
  await updatePhone(page, { acceptsDiscoverableDialog: false });
  await getButton(page, 'Retry').click();
  await waitForText(page, "isn't visible");
  await captureScreenshot('pair-from-tv-declined');
});

test('network-only TV', async ({ page, phone, captureScreenshot }) => {
  await phone.open({ hosts: [BEDROOM_TV] });
  await getButton(page, 'Connect').click();
  await getDeviceRow(page, 'Bedroom TV').click();
  await captureScreenshot('pair-by-name');
  await phone.skipTimeMs(61_000);
  await captureScreenshot('pair-by-name-not-found');

  const sameNameHosts = ['0A', '0B'].map((suffix) =>
    createHost({ address: `02:00:00:00:00:${suffix}`, name: BEDROOM_TV.name }),
  );
  await page.evaluate((hosts) => window.simulator.bluetooth.addHosts(hosts), sameNameHosts);
  await getButton(page, 'Retry').click();
  await waitForText(page, 'Which one');
  await captureScreenshot('pair-by-name-ambiguous');
});

test('failed pairing', async ({ page, phone, captureScreenshot }) => {
  await phone.open({
    hosts: [{ ...FIRE_TV_STICK, pairingAnswer: 'pending', connectAnswer: 'refuse' }],
    phone: { isProfileHeldByOtherApp: true },
  });
  await getButton(page, 'Connect').click();
  await getDeviceRow(page, 'Fire TV Stick').click();
  await waitForText(page, 'Another app');
  await captureScreenshot('scan-profile-busy');

  await updatePhone(page, { isProfileHeldByOtherApp: false });
  await getButton(page, 'Retry').click();
  await waitForText(page, 'Pairing…');
  await captureScreenshot('scan-pairing');
  await page.evaluate(() => window.simulator.bluetooth.answerPairing(false));
  await captureScreenshot('scan-pairing-rejected');

  await getButton(page, 'Retry').click();
  await waitForText(page, 'Pairing…');
  await page.evaluate(() => window.simulator.bluetooth.answerPairing(true));
  await waitForText(page, 'Choose Connect');
  await captureScreenshot('scan-refused');
});

test('Android 9 to 11', async ({ page, phone, captureScreenshot }) => {
  await phone.open({ phone: { apiLevel: 30 } });
  await getButton(page, 'Connect').click();
  await getDeviceRow(page, 'Living Room TV').waitFor();
  await captureScreenshot('scan-android-11');
  await getDeviceRow(page, 'Pair a new TV').click();
  await captureScreenshot('pair-in-settings');
});

test('crowded scan', async ({ page, phone, captureScreenshot }) => {
  await phone.open({ hosts: generateHosts(200) });
  await getButton(page, 'Connect').click();
  await getDeviceRow(page, 'Smart TV').first().waitFor();
  await phone.skipTimeMs(21_000);
  await captureScreenshot('scan-crowded');
});

test('connection banner', async ({ page, phone, captureScreenshot }) => {
  await openWithKnownTv(phone, { connectAnswer: 'refuse' });
  await page.getByRole('button', { name: 'Layout: Classic' }).click();
  await phone.pickLayout('Touchpad');
  await captureScreenshot('banner-not-connected');
  await page.getByRole('button', { name: 'Not connected' }).click();
  await waitForText(page, 'Choose Connect');
  await captureScreenshot('banner-refused');

  await updateHost(page, LIVING_ROOM_TV, { connectAnswer: 'ignore' });
  await getButton(page, 'Reconnect').click();
  await captureScreenshot('banner-connecting');
  await phone.skipTimeMs(16_000);
  await updateHost(page, LIVING_ROOM_TV, { connectAnswer: 'accept' });
  await getButton(page, 'Reconnect').click();
  await expect(page.getByTestId('connection-banner')).toBeHidden();

  await dropLink(page);
  await captureScreenshot('banner-reconnecting');
  await phone.skipTimeMs(31_000);
  await captureScreenshot('banner-link-lost');
  await updatePhone(page, { adapterState: 'off' });
  await captureScreenshot('banner-bluetooth-off');
});

test('connection banner on the TV remote', async ({ page, phone, captureScreenshot }) => {
  await openWithKnownTv(phone);
  await getButton(page, 'Connect').click();
  await getButton(page, 'Remote').click();
  await dropLink(page);
  await captureScreenshot('banner-remote-reconnecting');
  await phone.skipTimeMs(31_000);
  await captureScreenshot('banner-remote-link-lost');
});
