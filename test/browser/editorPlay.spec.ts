import type { Page } from '@playwright/test';

import { expect, test, type Phone } from './support';
import { chooseOption, openEditor, tapPaletteItems } from './support/editor';
import { getButton, getTab } from './support/locators';

async function saveAndPlay(page: Page, phone: Phone): Promise<void> {
  await page.getByLabel('Layout name').fill('Mixed');
  await getButton(page, 'Save').tap();
  await phone.waitForRoute('Layouts');
  await phone.rotate('portrait');
  await getTab(page, 'Play').click();
  await phone.connectToTv();
  await phone.pickLayout('Mixed');
}

test.beforeEach(async ({ page, phone }) => {
  await phone.open();
  await openEditor(page, phone);
});

test('a toggle button stays held on the TV until its second tap', async ({ page, phone, touchScreen }) => {
  await tapPaletteItems(page, ['Button']);
  await chooseOption(page, 'Toggle');
  await saveAndPlay(page, phone);

  await touchScreen.tap(phone.getControl('A'));
  await phone.skipTimeMs(1000);
  await phone.expectTvState({ buttons: ['A'] });

  await touchScreen.tap(phone.getControl('A'));
  await phone.expectTvState({ buttons: [], buttonPressCounts: { A: 1 } });
});

test('a held turbo button presses repeatedly on the TV', async ({ page, phone, touchScreen }) => {
  await tapPaletteItems(page, ['Button']);
  await chooseOption(page, 'X');
  await chooseOption(page, 'Turbo');
  await saveAndPlay(page, phone);

  await touchScreen.press(phone.getControl('X'));

  await expect.poll(async () => (await phone.getTvState()).buttonPressCounts.X ?? 0).toBeGreaterThan(5);
});

test('one layout sends the D-pad from a stick, a mouse button and pointer movement together', async ({
  page,
  phone,
  touchScreen,
}) => {
  await tapPaletteItems(page, ['Stick']);
  await chooseOption(page, 'D-pad');
  await tapPaletteItems(page, ['Button']);
  await chooseOption(page, 'Right click');
  await tapPaletteItems(page, ['Touchpad']);
  await saveAndPlay(page, phone);

  const stickFinger = await touchScreen.press(phone.getControl('DPAD'));
  await stickFinger.moveBy({ x: 0, y: -60 });
  await touchScreen.press(phone.getControl('RCLICK'));
  const pointerFinger = await touchScreen.press(phone.getControl('POINTER'));
  await pointerFinger.moveBy({ x: 50, y: 0 });

  await phone.expectTvState({ hat: 'up', ly: 0, mouseButtons: ['right'] });
  await expect.poll(async () => (await phone.getTvState()).pointerX).toBeGreaterThan(50);
});

test('a touchpad with Tap to click off sends no click', async ({ page, phone, touchScreen }) => {
  await tapPaletteItems(page, ['Button', 'Touchpad']);
  await page.getByRole('switch', { name: 'Tap to click' }).tap();
  await saveAndPlay(page, phone);

  await touchScreen.tap(phone.getControl('POINTER'));
  await phone.skipTimeMs(1000);
  // A later press that has arrived shows that no click is still on its way.
  await touchScreen.tap(phone.getControl('A'));
  await phone.expectTvState({ buttonPressCounts: { A: 1 } });

  expect((await phone.getTvState()).mouseClickCounts).toEqual({});
});
