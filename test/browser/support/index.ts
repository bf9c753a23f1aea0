import path from 'node:path';

import { test as baseTest, expect, type CDPSession } from '@playwright/test';

import { blockNetworkRequests } from './blockNetworkRequests';
import { createPhone, type Phone } from './createPhone';
import { createTouchScreen, type TouchScreen } from './createTouchScreen';
import { saveScreenshot } from './saveScreenshot';

export { expect };
export type { Phone, StartOptions } from './createPhone';
export { getBounds, getPoint, type TouchScreen } from './createTouchScreen';

export type ScreenshotOptions = { textScale: number };

type Fixtures = {
  phone: Phone;
  touchScreen: TouchScreen;
  /** Writes `screenshots/<project>/<name>.png`. */
  captureScreenshot(name: string): Promise<void>;
  devToolsSession: CDPSession;
  previewOrigin: string;
  blockedUrls: string[];
  pageGuard: void;
};

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

export const test = baseTest.extend<Fixtures & ScreenshotOptions>({
  textScale: [1, { option: true }],

  previewOrigin: ({ baseURL }, provide) => provide(new URL(baseURL ?? '').origin),

  devToolsSession: async ({ context, page }, provide) => provide(await context.newCDPSession(page)),

  phone: ({ page, devToolsSession }, provide) => provide(createPhone(page, devToolsSession)),

  touchScreen: ({ page, devToolsSession }, provide) => provide(createTouchScreen(page, devToolsSession)),

  captureScreenshot: ({ page, textScale }, provide, { project }) =>
    provide((name) =>
      saveScreenshot(page, path.join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`), textScale),
    ),

  blockedUrls: async ({ context, previewOrigin }, provide) => {
    const blockedUrls: string[] = [];
    await blockNetworkRequests(context, previewOrigin, (url) => blockedUrls.push(url));
    await provide(blockedUrls);
  },

  // Fails every test in which the page throws or makes a network request.
  pageGuard: [
    async ({ page, blockedUrls }, provide) => {
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));

      await provide();

      expect(pageErrors, 'uncaught errors in the page').toEqual([]);
      expect(blockedUrls, 'network requests').toEqual([]);
    },
    { auto: true },
  ],
});
