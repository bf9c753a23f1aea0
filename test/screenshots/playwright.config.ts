import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { ScreenshotOptions } from '../browser/support';

const SMALL_PHONE = { width: 360, height: 640 };

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testDir: '.',
  use: { ...baseConfig.use, deviceScaleFactor: 1.5 },
  projects: [
    { name: 'smallest-phone', use: { viewport: { width: 320, height: 568 } } },
    { name: 'small-phone', use: { viewport: SMALL_PHONE } },
    { name: 'large-phone', use: { viewport: { width: 412, height: 915 } } },
    { name: 'tablet', use: { viewport: { width: 768, height: 1024 } } },
    { name: 'large-text', use: { viewport: SMALL_PHONE, textScale: 1.3 } },
  ],
});
