import type { Page } from '@playwright/test';

/** A size change reaches the screen through a resize observer, a React render and a Skia draw, one frame each. */
const LAYOUT_FRAME_COUNT = 6;

export async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}
