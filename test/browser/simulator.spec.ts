import { LIVING_ROOM_TV } from '../../dev/fakes/bluetooth/hosts';

import { expect, getBounds, getPoint, test } from './support';
import { getTab } from './support/locators';
import { waitForFrames } from './support/waitForFrames';

test('a bond survives a restart of the app', async ({ page, phone }) => {
  await phone.open();
  await page.evaluate(
    (address) => window.simulator.bluetooth.binding.createBond(address),
    LIVING_ROOM_TV.address,
  );
  await phone.skipTimeMs(5000);

  await phone.restart();

  const bondedDevices = await page.evaluate(() => window.simulator.bluetooth.binding.getBondedDevices());
  expect(bondedDevices).toMatchObject([{ address: LIVING_ROOM_TV.address }]);
});

test('the app starts in the given simulated state with the given records', async ({ page, phone }) => {
  await phone.open({ phone: { adapterState: 'off' }, settings: { pointerSpeed: 9 } });

  expect(await page.evaluate(() => window.simulator.bluetooth.binding.getAdapterState())).toBe('off');
  expect(await page.evaluate(() => window.simulator.keyValueStore.getAllKeys())).toEqual([
    'setting/pointerSpeed',
  ]);
});

test('system Back returns from a tab to the first one', async ({ page, phone, touchScreen }) => {
  await phone.open();
  await touchScreen.tap(getTab(page, 'Layouts'));
  await phone.waitForRoute('Layouts');

  await phone.pressBack();

  await expect(getTab(page, 'Play')).toHaveAttribute('aria-selected', 'true');
});

test('system Back closes a sheet without leaving its screen', async ({ page, phone, touchScreen }) => {
  await phone.open();
  await touchScreen.tap(getTab(page, 'Layouts'));
  await touchScreen.tap(page.getByRole('button', { name: 'Options for Classic' }));
  await expect(page.getByRole('dialog')).toBeVisible();

  await phone.pressBack();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getTab(page, 'Layouts')).toHaveAttribute('aria-selected', 'true');
});

test('a bottom inset moves the tabs up', async ({ page, phone }) => {
  await phone.open();
  const tab = getTab(page, 'Play');
  const initialBounds = await getBounds(tab);

  await phone.setSafeAreaInsets({ bottom: 48 });

  await expect.poll(async () => (await getBounds(tab)).y).toBeLessThan(initialBounds.y);
});

test('every slider follows a touch drag, one after the other', async ({ page, phone, touchScreen }) => {
  await phone.open();
  await getTab(page, 'Settings').click();

  for (const expectedName of ['Tilt sensitivity, 10', 'Button size, 150 %', 'Pointer speed, 10']) {
    const slider = page.getByRole('slider', { name: expectedName.split(',')[0] });
    await slider.scrollIntoViewIfNeeded();
    await waitForFrames(page);

    await touchScreen.drag(slider, await getPoint(slider, { x: 1, y: 0.5 }));

    await expect(slider).toHaveAccessibleName(expectedName);
  }
});
