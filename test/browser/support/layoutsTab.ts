import type { Locator, Page } from '@playwright/test';

/** The card's accessible name is "<layout name>, <caption>". */
export function getLayoutCard(page: Page, layoutName: string): Locator {
  return page.getByRole('button', { name: `${layoutName}, ` });
}

export async function openLayoutOptions(page: Page, layoutName: string): Promise<void> {
  await page.getByRole('button', { name: `Options for ${layoutName}`, exact: true }).click();
}

export async function chooseLayoutOption(page: Page, layoutName: string, optionLabel: string): Promise<void> {
  await openLayoutOptions(page, layoutName);
  await page.getByRole('dialog').getByRole('button', { name: optionLabel, exact: true }).click();
}

export async function importFile(page: Page, content: string | Buffer): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'layouts.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}
