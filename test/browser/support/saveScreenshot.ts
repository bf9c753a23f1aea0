import type { JSHandle, Page } from '@playwright/test';

import { waitForFrames } from './waitForFrames';

/** Longer than the app's transitions, which run in JavaScript, where Playwright cannot finish them. */
const TRANSITION_TIMEOUT_MS = 400;

/** Emulates Android's font scale, which a browser lacks. The result is a function that undoes it. */
function scaleText(page: Page, textScale: number): Promise<JSHandle<() => void>> {
  return page.evaluateHandle((scale) => {
    const textElements = [...document.querySelectorAll<HTMLElement>('body *')].filter(
      (element) =>
        element.matches('input, textarea') ||
        [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
    );
    // All sizes are read before the first is changed, because nested text inherits them.
    const originals = textElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { style: element.style, fontSize, lineHeight };
    });
    const inlineSizes = originals.map(({ style }) => ({
      fontSize: style.fontSize,
      lineHeight: style.lineHeight,
    }));
    for (const { style, fontSize, lineHeight } of originals) {
      style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    return () => originals.forEach(({ style }, index) => Object.assign(style, inlineSizes[index]));
  }, textScale);
}

export async function saveScreenshot(page: Page, filePath: string, textScale: number): Promise<void> {
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  const restoreText = await scaleText(page, textScale);
  await waitForFrames(page);
  // A toast is the system's drawing on a phone, and would cover the screen at random.
  await page.screenshot({ path: filePath, style: '[data-sonner-toaster] { display: none }' });
  await restoreText.evaluate((restore) => restore());
}
