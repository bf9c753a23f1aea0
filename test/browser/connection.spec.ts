import type { Page } from '@playwright/test';

import { generateHosts, LIVING_ROOM_TV, SAMSUNG_TV } from '../../dev/fakes/bluetooth/hosts';

import { expect, getBounds, test } from './support';
import { getDeviceRow, openWithKnownTv } from './support/connection';
import { getLayoutCard } from './support/layoutsTab';
import { getButton } from './support/locators';
import { dropLink, getBluetoothStatus, getToasts, restoreLink } from './support/simulator';

const RECONNECTING_TEXT = 'Disconnected — Reconnecting…';

function getStoredDevices(page: Page): Promise<string[]> {
  return page.evaluate((address) => {
    const { keyValueStore } = window.simulator;
    const keys = keyValueStore.getAllKeys().filter((key) => key.includes(address));
    return keys.map((key) => keyValueStore.getString(key) ?? '');
  }, LIVING_ROOM_TV.address);
}

test('acceptance check 2: with Bluetooth off, Connect shows the turn-on prompt and starts no scan', async ({
  page,
  phone,
}) => {
  await phone.open({ phone: { adapterState: 'off' } });

  await getButton(page, 'Connect').click();

  await expect(page.getByRole('heading', { name: 'Bluetooth is off' })).toBeVisible();
  await expect(getButton(page, 'Turn on Bluetooth')).toBeVisible();
  expect(await getBluetoothStatus(page)).toMatchObject({ isDiscovering: false, isNetworkDiscovering: false });
});

test('acceptance check 3: a scanned TV connects within 15 s and is saved with lastConnectedAt', async ({
  page,
  phone,
}) => {
  await phone.open();
  await getButton(page, 'Connect').click();

  await getDeviceRow(page, 'Living Room TV').click();
  await phone.skipTimeMs(15_000);

  expect(await getToasts(page)).toEqual(['Connected to Living Room TV']);
  expect(await getStoredDevices(page)).toEqual([expect.stringMatching(/"lastConnectedAt":"\d{4}-/)]);
  await phone.waitForRoute('LayoutPicker');
});

test('acceptance check 7: after a 10 s dropout the banner shows reconnecting and the link returns', async ({
  page,
  phone,
  touchScreen,
}) => {
  await phone.open();
  await phone.connectToTv();
  await phone.pickLayout('Classic');
  const banner = page.getByTestId('connection-banner');

  await dropLink(page);
  await expect(banner).toHaveText(RECONNECTING_TEXT);
  await phone.skipTimeMs(10_000);
  await expect(banner).toHaveText(RECONNECTING_TEXT);
  await restoreLink(page);

  await expect(banner).toBeHidden();
  await touchScreen.press(phone.getControl('A'));
  await expect.poll(() => page.evaluate(() => window.simulator.reports.at(-1)?.payloadBytes[0])).toBe(1);
});

test('the permission and Bluetooth prompts lead into the scan', async ({ page, phone }) => {
  await phone.open({ phone: { permission: 'undetermined', adapterState: 'off' } });

  await getButton(page, 'Connect').click();
  await getButton(page, 'Turn on Bluetooth').click();

  await expect(getDeviceRow(page, 'Living Room TV')).toBeVisible();
});

test("a new player reaches the Controller with three taps besides Android's dialogs", async ({
  page,
  phone,
}) => {
  await phone.open({ phone: { permission: 'undetermined' } });

  await getButton(page, 'Connect').click();
  await getDeviceRow(page, 'Living Room TV').click();
  await getLayoutCard(page, 'Classic').click();

  await phone.waitForRoute('Controller');
});

test('an unsupported phone says so and disables Connect', async ({ page, phone }) => {
  await phone.open({ phone: { hasHidProfile: false } });

  await phone.skipTimeMs(9000);

  await expect(page.getByText("This phone can't act as a Bluetooth controller")).toBeVisible();
  await expect(getButton(page, 'Connect')).toBeDisabled();
});

test('a Samsung TV pairs from its own menu while the phone shows its name and the menu path', async ({
  page,
  phone,
}) => {
  await phone.open();
  await getButton(page, 'Connect').click();
  await getDeviceRow(page, 'Samsung Q60 Series').click();
  await expect(page.getByRole('timer')).toContainText('Visible');
  await expect(page.getByText('This phone appears as “Pixel 8”')).toBeVisible();
  await expect(page.getByText('Input Device Manager')).toBeVisible();

  await page.evaluate((address) => window.simulator.bluetooth.pairFromHost(address), SAMSUNG_TV.address);

  await phone.waitForRoute('LayoutPicker');
  expect(await getBluetoothStatus(page)).toMatchObject({
    connectionState: 'connected',
    hostAddress: SAMSUNG_TV.address,
  });
});

test('a TV that refused connects when the player chooses Connect on it', async ({ page, phone }) => {
  await phone.open({ hosts: [{ ...LIVING_ROOM_TV, connectAnswer: 'refuse' }] });
  await getButton(page, 'Connect').click();
  await getDeviceRow(page, 'Living Room TV').click();
  await expect(page.getByRole('heading', { name: 'Choose Connect on the TV' }).last()).toBeVisible();

  await page.evaluate(
    (address) => window.simulator.bluetooth.connectFromHost(address),
    LIVING_ROOM_TV.address,
  );

  await phone.waitForRoute('LayoutPicker');
});

test('the help gives the menu path of a TV that is not listed', async ({ page, phone }) => {
  await phone.open({ hosts: [] });
  await getButton(page, 'Connect').click();

  await getButton(page, "My TV isn't listed").click();
  await getButton(page, 'Android TV or Google TV').click();

  await expect(page.getByText('Remotes & Accessories › Pair remote or accessory')).toBeVisible();
});

test('Back in a pairing guide returns to the help topics', async ({ page, phone }) => {
  await phone.open({ hosts: [] });
  await getButton(page, 'Connect').click();
  await getButton(page, "My TV isn't listed").click();
  await getButton(page, 'Fire TV').click();

  await phone.pressBack();

  await expect(page.getByRole('heading', { name: 'Pairing help' })).toBeVisible();
});

test('Rescan in a pairing guide closes the help and starts a scan', async ({ page, phone }) => {
  await phone.open({ hosts: [] });
  await getButton(page, 'Connect').click();
  await page.getByRole('timer').waitFor();
  await phone.skipTimeMs(21_000);
  await getButton(page, "My TV isn't listed").click();
  await getButton(page, 'Android TV or Google TV').click();

  await page.getByRole('dialog').getByRole('button', { name: 'Rescan' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('timer')).toContainText('Searching');
});

test('a hidden TV connects by its address after the player corrects a mistake', async ({ page, phone }) => {
  await phone.open({ hosts: [{ ...LIVING_ROOM_TV, isDiscoverable: false, networkServices: [] }] });
  await getButton(page, 'Connect').click();
  await getButton(page, "My TV isn't listed").click();
  await getButton(page, 'Enter a Bluetooth address').click();
  const field = page.getByLabel('Bluetooth address');

  await field.fill('02-00-00');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Enter 12 characters');
  await field.fill('02-00-00-00-00-01');
  await field.press('Enter');

  await phone.waitForRoute('LayoutPicker');
});

test('leaving Device Scan stops the scan', async ({ page, phone }) => {
  await phone.open();
  await getButton(page, 'Connect').click();
  await getDeviceRow(page, 'Living Room TV').waitFor();

  await phone.pressBack();
  await phone.waitForRoute('Play');

  expect(await getBluetoothStatus(page)).toMatchObject({ isDiscovering: false, isNetworkDiscovering: false });
});

test('Connect on the Controller returns to that Controller', async ({ page, phone }) => {
  await phone.open();
  await getButton(page, 'Layout: Classic').click();
  await phone.pickLayout('Arcade');

  await page.getByTestId('connection-banner').getByRole('button').click();
  await phone.rotate('portrait');
  await getDeviceRow(page, 'Living Room TV').click();

  await phone.waitForRoute('Controller');
  await expect(page.getByTestId('connection-banner')).toBeHidden();
});

test("Connect on the Controller keeps clear of Touchpad's click buttons", async ({ page, phone }) => {
  await phone.open();
  await getButton(page, 'Layout: Classic').click();
  await phone.pickLayout('Touchpad');

  const connectBounds = await getBounds(page.getByTestId('connection-banner').getByRole('button'));
  const leftClickBounds = await getBounds(phone.getControl('LCLICK'));

  expect(connectBounds.x + connectBounds.width).toBeLessThan(leftClickBounds.x);
});

test('the Controller offers Reconnect when reconnection has failed', async ({ page, phone }) => {
  await openWithKnownTv(phone);
  await getButton(page, 'Connect').click();
  await getButton(page, 'Start').click();
  await phone.rotate('landscape');
  await dropLink(page);
  await phone.skipTimeMs(31_000);
  await restoreLink(page);

  await getButton(page, 'Reconnect').click();

  await expect(page.getByTestId('connection-banner')).toBeHidden();
});

test.describe('a scan with 200 devices', () => {
  const HOST_COUNT = 200;

  test.beforeEach(async ({ page, phone }) => {
    await phone.open({ hosts: [LIVING_ROOM_TV] });
    await getButton(page, 'Connect').click();
    await getDeviceRow(page, 'Living Room TV').waitFor();
  });

  function addHosts(page: Page): Promise<void> {
    return page.evaluate((hosts) => window.simulator.bluetooth.addHosts(hosts), generateHosts(HOST_COUNT));
  }

  test('does not move a row that is already listed', async ({ page, phone }) => {
    const initialBounds = await getBounds(getDeviceRow(page, 'Living Room TV'));

    await addHosts(page);
    await phone.skipTimeMs(20_000);
    await getButton(page, 'Rescan').waitFor();

    expect(await getBounds(getDeviceRow(page, 'Living Room TV'))).toEqual(initialBounds);
  });

  test('mounts only part of the rows, and connects to the last one', async ({ page, phone }) => {
    const list = page.getByTestId('device-list');
    const lastAddress = generateHosts(HOST_COUNT).findLast(({ name }) => name === null)?.address ?? '';
    await addHosts(page);
    await phone.skipTimeMs(20_000);

    await expect(async () => {
      await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
      await expect(getDeviceRow(page, lastAddress)).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 60_000 });
    expect(await list.getByRole('button').count()).toBeLessThan(HOST_COUNT / 2);
    await getDeviceRow(page, lastAddress).click();

    await phone.waitForRoute('LayoutPicker');
    expect(await getBluetoothStatus(page)).toMatchObject({ hostAddress: lastAddress });
  });
});
