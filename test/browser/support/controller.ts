import type { Page } from '@playwright/test';

import { IDLE_DELAY_MS } from '../../../src/screens/controller/createTouchActivityTracker';

import type { Phone, StartOptions } from './createPhone';
import { getButton } from './locators';

/** Starts the app, connects to the TV and opens the layout. */
export async function playLayout(phone: Phone, layoutName: string, options?: StartOptions): Promise<void> {
  await phone.open(options);
  await phone.connectToTv();
  await phone.pickLayout(layoutName);
}

export async function chooseMenuItem(page: Page, phone: Phone, itemName: string): Promise<void> {
  await phone.skipTimeMs(IDLE_DELAY_MS);
  await getButton(page, 'Menu').click();
  await getButton(page, itemName).click();
}
