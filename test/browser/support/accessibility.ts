import { expect, type Page } from '@playwright/test';

import { sizes } from '../../../src/ui/theme';

import { waitForFrames } from './waitForFrames';

const INTERACTIVE_ROLES = ['button', 'link', 'radio', 'slider', 'switch', 'tab', 'textbox'];

/** Controls drawn on a canvas. Their views have the drawn bounds, and their hit areas are larger. */
const DRAWN_CONTROL_SELECTOR = '[data-testid^="control-"], [data-testid^="element-"]';

type InteractiveElement = {
  role: string | null;
  name: string;
  width: number;
  height: number;
  isDrawnControl: boolean;
  markup: string;
};

/** Lists what has an interactive role or takes focus, and is not hidden from a screen reader. */
function listInteractiveElements(page: Page): Promise<InteractiveElement[]> {
  const selector = ['input', '[tabindex="0"]', ...INTERACTIVE_ROLES.map((role) => `[role="${role}"]`)].join();
  return page.locator(selector).evaluateAll(
    (elements: HTMLElement[], drawnControlSelector) =>
      elements
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], [inert]'))
        // A toast is the system's drawing on a phone.
        .filter((element) => !element.closest('[data-sonner-toaster]'))
        // The two ends of react-native-web's focus trap around a modal.
        .filter((element) => !element.matches('[role="presentation"]:empty'))
        .map((element) => ({
          role: element.matches('input') ? 'textbox' : element.getAttribute('role'),
          name: (element.getAttribute('aria-label') ?? element.innerText).trim(),
          width: element.offsetWidth,
          height: element.offsetHeight,
          isDrawnControl: element.matches(drawnControlSelector),
          markup: element.outerHTML.slice(0, 200),
        })),
    DRAWN_CONTROL_SELECTOR,
  );
}

function hasSmallTarget({ width, height, isDrawnControl }: InteractiveElement): boolean {
  return !isDrawnControl && Math.min(width, height) < sizes.touchTarget;
}

/** Asserts that each interactive element on the screen has a name, a role and a 48 dp target. */
export async function expectAccessibleElements(page: Page, stateName: string): Promise<void> {
  await waitForFrames(page);
  const elements = await listInteractiveElements(page);

  expect(elements.length, `interactive element count of ${stateName}`).toBeGreaterThan(0);
  expect
    .soft(
      {
        withoutName: elements.filter(({ name }) => name === ''),
        withoutRole: elements.filter(({ role }) => role === null || !INTERACTIVE_ROLES.includes(role)),
        withSmallTarget: elements.filter(hasSmallTarget),
      },
      `interactive elements of ${stateName}`,
    )
    .toEqual({ withoutName: [], withoutRole: [], withSmallTarget: [] });
}
