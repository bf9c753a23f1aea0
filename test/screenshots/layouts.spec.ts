import { PRESETS } from '../../src/model/presets';
import { expect, test } from '../browser/support';
import {
  chooseLayoutOption,
  getLayoutCard,
  importFile,
  openLayoutOptions,
} from '../browser/support/layoutsTab';
import { getTab } from '../browser/support/locators';
import { createCustomLayout, createFullLayouts, createLayoutFileText } from '../fixtures/layouts';

const LONG_NAME = 'Saturday night fighting league';

const fighter = createCustomLayout('Fighter');
const longNamedLayout = createCustomLayout(LONG_NAME, { elements: PRESETS.classic.elements });
const layouts = [
  fighter,
  longNamedLayout,
  createCustomLayout('レースゲーム用', { elements: PRESETS.racing.elements }),
];

test('Layouts tab without custom layouts', async ({ page, phone, captureScreenshot }) => {
  await phone.open();
  await getTab(page, 'Layouts').click();
  await captureScreenshot('layouts-presets');

  await page.getByRole('button', { name: 'Create a layout' }).scrollIntoViewIfNeeded();
  await captureScreenshot('layouts-empty');

  await openLayoutOptions(page, 'Racing');
  await captureScreenshot('layouts-preset-options');

  await page.getByRole('button', { name: 'Duplicate' }).click();
  await expect(getLayoutCard(page, 'Racing copy')).toBeInViewport();
  await captureScreenshot('layouts-duplicated');
});

test('Layouts tab with custom layouts', async ({ page, phone, captureScreenshot }) => {
  await phone.open({ layouts, settings: { currentLayoutId: fighter.id } });
  await getTab(page, 'Layouts').click();
  await getLayoutCard(page, 'レースゲーム用').scrollIntoViewIfNeeded();
  await captureScreenshot('layouts-custom');

  await openLayoutOptions(page, LONG_NAME);
  await captureScreenshot('layouts-custom-options');

  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Fighter');
  await captureScreenshot('layouts-rename-invalid');

  await page.getByRole('button', { name: 'Close' }).click();
  await chooseLayoutOption(page, 'Fighter', 'Delete');
  await captureScreenshot('layouts-delete');
});

test('import', async ({ page, phone, captureScreenshot }) => {
  await phone.open({ storedValues: { 'layout/unreadable': '{' } });
  await getTab(page, 'Layouts').click();
  await page.getByRole('button', { name: 'Create a layout' }).scrollIntoViewIfNeeded();
  await captureScreenshot('layouts-unreadable');

  await importFile(
    page,
    createLayoutFileText([{ ...fighter, elements: [{ ...fighter.elements[0], w: 0.01 }] }]),
  );
  await page.getByRole('dialog').waitFor();
  await captureScreenshot('layouts-import-failed');

  await page.getByRole('button', { name: 'Close' }).click();
  await importFile(page, createLayoutFileText(createFullLayouts(200)));
  await expect(getLayoutCard(page, 'Layout 1')).toBeInViewport();
  await captureScreenshot('layouts-imported');
});

test('Home with a long layout name', async ({ phone, captureScreenshot }) => {
  await phone.open({ layouts, settings: { currentLayoutId: longNamedLayout.id } });
  await captureScreenshot('home-long-layout-name');
});

test('layout picker', async ({ phone, captureScreenshot }) => {
  await phone.open({ layouts });
  await phone.connectToTv();
  await captureScreenshot('layout-picker');
});
