import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createCustomLayout, createFullLayouts, createLayoutFileText } from '../fixtures/layouts';

import { expect, test, type Phone, type StartOptions } from './support';
import { chooseLayoutOption, getLayoutCard, importFile } from './support/layoutsTab';
import { getTab } from './support/locators';

const EMPTY_STATE_TEXT = 'No custom layouts yet — create one.';

const fighter = createCustomLayout('Fighter');
const racer = createCustomLayout('Racer');

async function openLayoutsTab(page: Page, phone: Phone, records?: StartOptions): Promise<void> {
  await phone.open(records);
  await getTab(page, 'Layouts').click();
}

async function renameLayout(page: Page, layoutName: string, newName: string): Promise<void> {
  await chooseLayoutOption(page, layoutName, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(newName);
  await page.getByRole('button', { name: 'Save' }).click();
}

test('acceptance check 1: a fresh install lists 5 presets and the empty state', async ({ page, phone }) => {
  await openLayoutsTab(page, phone);

  for (const presetName of ['Classic', 'Racing', 'Arcade', 'Touchpad', 'Mouse']) {
    await expect(getLayoutCard(page, presetName)).toBeVisible();
  }
  await expect(page.getByRole('button', { name: 'Options for' })).toHaveCount(5);
  await expect(page.getByText(EMPTY_STATE_TEXT)).toBeVisible();
});

test('acceptance check 10: deleting the current layout makes Classic current', async ({ page, phone }) => {
  await openLayoutsTab(page, phone, { layouts: [fighter], settings: { currentLayoutId: fighter.id } });
  await expect(getLayoutCard(page, 'Fighter')).toHaveAccessibleName('Fighter, Current');

  await chooseLayoutOption(page, 'Fighter', 'Delete');
  await page.getByRole('button', { name: 'Delete layout' }).click();

  await expect(getLayoutCard(page, 'Classic')).toHaveAccessibleName('Classic, Current');
  await expect(page.getByText(EMPTY_STATE_TEXT)).toBeVisible();
});

test('keeps a layout when its deletion is cancelled', async ({ page, phone }) => {
  await openLayoutsTab(page, phone, { layouts: [fighter] });

  await chooseLayoutOption(page, 'Fighter', 'Delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getLayoutCard(page, 'Fighter')).toBeVisible();
});

test('plays a custom layout from its card', async ({ page, phone }) => {
  const leftStickOnly = createCustomLayout('Stick', { elements: fighter.elements.slice(2, 3) });
  await openLayoutsTab(page, phone, { layouts: [leftStickOnly] });

  await getLayoutCard(page, 'Stick').click();

  await phone.waitForRoute('Controller');
  await expect(phone.getControl('LS')).toBeVisible();
  await expect(phone.getControl('A')).toBeHidden();
});

test('keeps a new name across a restart', async ({ page, phone }) => {
  await openLayoutsTab(page, phone, { layouts: [fighter] });

  await renameLayout(page, 'Fighter', '格闘 <b>&');
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.restart();
  await getTab(page, 'Layouts').click();

  await expect(page.getByText('格闘 <b>&')).toBeVisible();
});

test("refuses another layout's name", async ({ page, phone }) => {
  await openLayoutsTab(page, phone, { layouts: [fighter, racer] });

  await renameLayout(page, 'Fighter', 'racer');

  await expect(page.getByRole('alert')).toHaveText(
    'You already have a layout with this name. Choose another.',
  );
});

test('keeps the typed name when the write fails', async ({ page, phone }) => {
  await openLayoutsTab(page, phone, { layouts: [fighter] });
  await page.evaluate(() => (window.simulator.keyValueStore.failsWrites = true));

  await renameLayout(page, 'Fighter', 'Brawler');

  await expect(page.getByText("Couldn't save the layout.")).toBeAttached();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Brawler');
});

test('scrolls the duplicate of a preset into view', async ({ page, phone }) => {
  await openLayoutsTab(page, phone);
  await page.setViewportSize({ width: 320, height: 568 });

  await chooseLayoutOption(page, 'Classic', 'Duplicate');

  await expect(getLayoutCard(page, 'Classic copy')).toBeInViewport({ ratio: 1 });
});

test('scrolls a layout saved in the editor into view', async ({ page, phone }) => {
  await openLayoutsTab(page, phone);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('button', { name: 'New layout' }).click();
  await phone.rotate('landscape');

  await page.getByRole('button', { name: 'Add stick' }).tap();
  await page.getByRole('textbox', { name: 'Layout name' }).fill('Fighter');
  await page.getByRole('button', { name: 'Save' }).click();
  await phone.waitForRoute('Layouts');
  await phone.rotate('portrait');

  await expect(getLayoutCard(page, 'Fighter')).toBeInViewport({ ratio: 1 });
});

test('imports its own export beside the originals', async ({ page, phone }) => {
  await openLayoutsTab(page, phone, { layouts: [fighter, racer] });

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export all' }).click();
  await importFile(page, await readFile(await (await downloadPromise).path()));

  for (const layoutName of ['Fighter', 'Racer', 'Fighter (2)', 'Racer (2)']) {
    await expect(getLayoutCard(page, layoutName)).toBeVisible();
  }
});

test('exports one layout to a file with its name', async ({ page, phone }) => {
  await openLayoutsTab(page, phone, { layouts: [fighter, racer] });

  const downloadPromise = page.waitForEvent('download');
  await chooseLayoutOption(page, 'Racer', 'Export');
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe('Racer.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).layouts).toEqual([racer]);
});

test('names the cause of an invalid file and imports nothing', async ({ page, phone }) => {
  await openLayoutsTab(page, phone);

  await importFile(page, createLayoutFileText([fighter, { ...racer, elements: [] }]));

  await expect(page.getByRole('dialog')).toContainText('Layout 2 ("Racer")');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText(EMPTY_STATE_TEXT)).toBeVisible();
});

test('lists the readable layouts beside a notice for an unreadable one', async ({ page, phone }) => {
  await openLayoutsTab(page, phone, { layouts: [fighter], storedValues: { [`layout/${racer.id}`]: '{' } });

  await expect(page.getByText("1 saved layout can't be shown")).toBeVisible();
  await expect(getLayoutCard(page, 'Fighter')).toBeVisible();
});

test.describe('with 200 layouts', () => {
  const layouts = createFullLayouts(200);

  test('scrolls to the last one with only a window of cards mounted', async ({ page, phone }) => {
    await openLayoutsTab(page, phone, { layouts });
    await getLayoutCard(page, 'Classic').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(getLayoutCard(page, 'Layout 200')).toBeInViewport({ timeout: 1000 });
    }).toPass();

    expect(await page.getByRole('button', { name: 'Options for' }).count()).toBeLessThan(70);
  });

  test('scrolls to an imported layout that sorts last', async ({ page, phone }) => {
    await openLayoutsTab(page, phone, { layouts });
    const oldLayout = createCustomLayout('Veteran', { createdAt: '2020-01-01T00:00:00.000Z' });

    await importFile(page, createLayoutFileText([oldLayout]));

    await expect(getLayoutCard(page, 'Veteran')).toBeInViewport({ ratio: 1 });
  });
});
