import type { Page } from '@playwright/test';

import { createCustomLayout } from '../fixtures/layouts';

import { expect, test } from './support';
import { chooseOption, getCanvasPoint, getElement, openEditor, tapPaletteItems } from './support/editor';
import { getLayoutCard } from './support/layoutsTab';
import { getButton } from './support/locators';
import { getToasts } from './support/simulator';

/** What a landscape keyboard leaves of a phone's screen. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 640, height: 130 };

async function countRedPixels(page: Page, binding: string): Promise<number> {
  const screenshot = await getElement(page, binding).screenshot();
  return page.evaluate(async (bytes) => {
    const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return data.filter((red, index) => index % 4 === 0 && red > 200 && data[index + 1]! < 140).length;
  }, Array.from(screenshot));
}

test('acceptance check 8: a new layout is listed, can be picked and survives a restart', async ({
  page,
  phone,
  touchScreen,
}) => {
  await phone.open();
  await openEditor(page, phone);
  await page.getByLabel('Layout name').fill('Fighter');
  await touchScreen.drag(getButton(page, 'Add Stick'), await getCanvasPoint(page, 160, 200));
  for (const x of [440, 520, 600, 680]) {
    await touchScreen.drag(getButton(page, 'Add Button'), await getCanvasPoint(page, x, 200));
  }

  // A click, because Chromium takes a tap right after a fast drag for the end of a fling.
  await getButton(page, 'Save').click();

  await phone.waitForRoute('Layouts');
  await phone.rotate('portrait');
  await expect(getLayoutCard(page, 'Fighter')).toBeVisible();
  expect(await getToasts(page)).toEqual(['Saved “Fighter”']);

  await phone.restart();
  await phone.connectToTv();
  await getLayoutCard(page, 'Fighter').click();
  await expect(page.getByTestId(/^control-/)).toHaveCount(5);
  for (const binding of ['LS', 'A', 'B', 'X', 'Y']) await expect(phone.getControl(binding)).toBeVisible();
});

test.describe('a new layout', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.open({ layouts: [createCustomLayout('Retro')] });
    await openEditor(page, phone);
    await page.getByLabel('Layout name').fill('Fighter');
    await tapPaletteItems(page, ['Button']);
  });

  test('acceptance check 9: an unbound button blocks Save and is highlighted', async ({
    page,
    phone,
    touchScreen,
  }) => {
    await chooseOption(page, 'Nothing');
    await touchScreen.drag(getButton(page, 'Add Stick'), await getCanvasPoint(page, 160, 200));

    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toHaveText('Choose what this control sends.');
    await expect(getElement(page, 'unbound')).toHaveAttribute('aria-selected', 'true');
    await expect.poll(() => countRedPixels(page, 'unbound')).toBeGreaterThan(100);
    expect(await countRedPixels(page, 'LS')).toBe(0);
    await phone.waitForRoute('Editor');
    expect(await getToasts(page)).toEqual([]);
  });

  test('Save succeeds once the error is fixed', async ({ page, phone }) => {
    await chooseOption(page, 'Nothing');
    await getButton(page, 'Save').tap();
    await page.getByRole('alert').waitFor();

    await chooseOption(page, 'B');
    await getButton(page, 'Save').tap();

    await phone.waitForRoute('Layouts');
  });

  test('a failed write keeps the draft for another attempt', async ({ page, phone }) => {
    await page.evaluate(() => (window.simulator.keyValueStore.failsWrites = true));
    await getButton(page, 'Save').tap();
    await expect.poll(() => getToasts(page)).toEqual([expect.stringContaining("Couldn't save the layout.")]);
    await expect(getElement(page, 'A')).toBeVisible();

    await page.evaluate(() => (window.simulator.keyValueStore.failsWrites = false));
    await getButton(page, 'Save').tap();

    await phone.waitForRoute('Layouts');
    await expect(getLayoutCard(page, 'Fighter')).toBeVisible();
  });

  test('the close button asks first, and Keep editing keeps the draft', async ({ page }) => {
    await getButton(page, 'Close editor').tap();

    await getButton(page, 'Keep editing').tap();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getElement(page, 'A')).toBeVisible();
  });

  test('system Back asks first, and Discard stores nothing', async ({ page, phone }) => {
    await phone.pressBack();

    await getButton(page, 'Discard').tap();

    await phone.waitForRoute('Layouts');
    await expect(getLayoutCard(page, 'Retro')).toBeVisible();
    await expect(getLayoutCard(page, 'Fighter')).toBeHidden();
  });

  test('the leave prompt can save', async ({ page, phone }) => {
    await phone.pressBack();

    await page.getByRole('dialog').getByRole('button', { name: 'Save' }).tap();

    await expect(getLayoutCard(page, 'Fighter')).toBeVisible();
  });

  test('Test plays the draft and returns to it with its history', async ({ page, phone }) => {
    await getButton(page, 'Test').tap();
    await expect(phone.getControl('A')).toBeVisible();

    await phone.pressBack();

    await expect(page.getByLabel('Layout name')).toHaveValue('Fighter');
    await getButton(page, 'Undo').tap();
    await expect(getElement(page, 'A')).toBeHidden();
  });

  for (const { field, text, message } of [
    { field: 'Label', text: 'Uppercuts', message: 'Shorten the label to 8 characters.' },
    {
      field: 'Layout name',
      text: 'retro',
      message: 'You already have a layout with this name. Choose another.',
    },
  ]) {
    test(`the field "${field}" and its error stay above the keyboard`, async ({ page }) => {
      const input = page.getByLabel(field, { exact: true });
      await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

      await input.fill(text);

      await expect(input).toBeInViewport({ ratio: 1 });
      await expect(page.getByText(message)).toBeInViewport({ ratio: 1 });
    });
  }
});

test.describe('an existing layout', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.open({ layouts: [createCustomLayout('Retro')] });
    await openEditor(page, phone, 'Retro');
  });

  test('closes without a question when only the selection changed', async ({ page, phone }) => {
    await getElement(page, 'A').tap();

    await phone.pressBack();

    await phone.waitForRoute('Layouts');
  });

  test('is replaced by Save under its own name', async ({ page, phone }) => {
    await getElement(page, 'A').tap();
    await page.getByLabel('Label', { exact: true }).fill('ジャンプ');
    await getButton(page, 'Save').tap();
    await phone.waitForRoute('Layouts');

    await phone.restart();
    await openEditor(page, phone, 'Retro');

    await expect(getElement(page, 'A')).toHaveAccessibleName('Button ジャンプ, sends A');
  });
});

test.describe('after a restart', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.open();
    await openEditor(page, phone);
    await tapPaletteItems(page, ['Stick']);
    await expect(getElement(page, 'LS')).toBeVisible();
  });

  test('an interrupted draft is restored', async ({ page, phone }) => {
    await phone.restart();
    await openEditor(page, phone);

    await expect(getElement(page, 'LS')).toBeVisible();
  });

  test('a discarded draft stays discarded', async ({ page, phone }) => {
    await phone.pressBack();
    await getButton(page, 'Discard').click();

    await phone.restart();
    await openEditor(page, phone);

    await expect(page.getByTestId(/^element-/)).toHaveCount(0);
  });
});
