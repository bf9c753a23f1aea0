import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

import { STARTUP_TIMEOUT_MS } from './createPhone';

/** The app inside the preview page's phone frame. */
export function getApp(page: Page): FrameLocator {
  return page.frameLocator('iframe');
}

export function getAppControl(page: Page, binding: string): Locator {
  return getApp(page).getByTestId(`control-${binding}`);
}

export async function openPreviewPage(page: Page): Promise<void> {
  await page.goto('/');
  await getApp(page).getByRole('button', { name: 'Connect' }).waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** The three clicks from Home to playing. Ends when the phone frame has turned to landscape. */
export async function playLayoutInFrame(page: Page, layoutName: string): Promise<void> {
  const app = getApp(page);
  await app.getByRole('button', { name: 'Connect' }).click();
  await app.getByRole('button', { name: 'Living Room TV' }).click();
  await app.getByRole('button', { name: `${layoutName}, ` }).click();
  await expect(page.getByRole('main')).toHaveAttribute('data-landscape', 'true');
  // Waits until the Controller has laid itself out for the new size.
  await app.getByRole('button', { name: 'Menu' }).click({ trial: true });
}
