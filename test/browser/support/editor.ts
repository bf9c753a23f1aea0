import type { Locator, Page } from '@playwright/test';

import type { Point } from '../../../src/model/shapes';

import type { Phone } from './createPhone';
import { getPoint } from './createTouchScreen';
import { chooseLayoutOption } from './layoutsTab';
import { getButton, getTab } from './locators';
import { waitForFrames } from './waitForFrames';

/** From any tab: opens the custom layout `layoutName`, or a new layout. Ends in landscape. */
export async function openEditor(page: Page, phone: Phone, layoutName?: string): Promise<void> {
  await getTab(page, 'Layouts').click();
  if (layoutName === undefined) {
    await page.getByRole('button', { name: 'New layout' }).click();
  } else {
    await chooseLayoutOption(page, layoutName, 'Edit');
  }
  await phone.waitForRoute('Editor');
  await phone.rotate('landscape');
  await page.getByTestId('editor-canvas').waitFor();
  await waitForFrames(page);
}

/** The accessibility view of the editor's control with this binding, or of an `unbound` one. */
export function getElement(page: Page, binding: string): Locator {
  return page.getByTestId(`element-${binding}`);
}

/** The page's point for (`x`, `y`) in dp of the 800 × 360 reference canvas. */
export function getCanvasPoint(page: Page, x: number, y: number): Promise<Point> {
  return getPoint(page.getByTestId('editor-canvas'), { x: x / 800, y: y / 360 });
}

export async function tapPaletteItems(page: Page, typeNames: readonly string[]): Promise<void> {
  for (const typeName of typeNames) await getButton(page, `Add ${typeName}`).tap();
}

/** Chooses a binding or a mode of the selected control. */
export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name: new RegExp(`^${name}(,|$)`) }).tap();
}
