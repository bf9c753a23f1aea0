import type { Locator, Page } from '@playwright/test';

import { getButton } from './locators';

/** The card's accessible name is "<layout name>, <caption>". */
export function getLayoutCard(page: Page, layoutName: string): Locator {
  return page.getByRole('button', { name: `${layoutName}, ` });
}

export async function openLayoutOptions(page: Page, layoutName: string): Promise<void> {
  await getButton(page, `Options for ${layoutName}`).click();
}

export async function chooseLayoutOption(page: Page, layoutName: string, optionLabel: string): Promise<void> {
  await openLayoutOptions(page, layoutName);
  await page.getByRole('dialog').getByRole('button', { name: optionLabel, exact: true }).click();
}

export async function importFile(page: Page, content: string | Buffer): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Import').click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'layouts.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}
