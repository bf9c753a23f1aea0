import type { Locator, Page } from '@playwright/test';

import { createElementAt } from '../fixtures/elements';
import { createCustomLayout, createFullLayouts } from '../fixtures/layouts';

import { expect, getBounds, getPoint, test } from './support';
import { getCanvasPoint, getElement, openEditor } from './support/editor';
import { getButton } from './support/locators';
import { getToasts } from './support/simulator';
import { waitForFrames } from './support/waitForFrames';
import { countWorkDuring, installWorkCounters } from './support/workCounters';

const SMALLEST_BUTTON = { x: 100, y: 60, width: 40, height: 18 };
const STICK = { x: 500, y: 163, width: 120, height: 120 };

const layout = createCustomLayout('Fighter', {
  elements: [createElementAt(SMALLEST_BUTTON), createElementAt(STICK, { type: 'stick', binding: 'LS' })],
});

/** The bounds of an editor control in whole dp of the 800 × 360 reference canvas. */
async function getReferenceRect(page: Page, element: Locator) {
  const canvas = await getBounds(page.getByTestId('editor-canvas'));
  const { x, y, width, height } = await getBounds(element);
  const convertToReferenceDp = (length: number) => Math.round((length * 800) / canvas.width);
  return {
    x: convertToReferenceDp(x - canvas.x),
    y: convertToReferenceDp(y - canvas.y),
    width: convertToReferenceDp(width),
    height: convertToReferenceDp(height),
  };
}

function expectRect(page: Page, binding: string) {
  return expect.poll(() => getReferenceRect(page, getElement(page, binding)));
}

test.describe('on a 640 × 360 phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test.beforeEach(async ({ page, phone }) => {
    await phone.open({ layouts: [layout] });
    await openEditor(page, phone, 'Fighter');
  });

  test("a drag snaps to a neighbour's axis", async ({ page, touchScreen }) => {
    await touchScreen.drag(getElement(page, 'A'), await getCanvasPoint(page, 240, 229));

    await expectRect(page, 'A').toEqual({ ...SMALLEST_BUTTON, x: 220, y: 214 });
  });

  test("a guide shows while a control is on a neighbour's axis", async ({ page, touchScreen }) => {
    const clip = { ...(await getCanvasPoint(page, 340, 210)), width: 20, height: 14 };
    const withoutGuide = await page.screenshot({ clip });

    const finger = await touchScreen.press(getElement(page, 'A'));
    await finger.moveTo(await getCanvasPoint(page, 240, 229));
    await expect.poll(async () => withoutGuide.equals(await page.screenshot({ clip }))).toBe(false);

    await finger.lift();
    await expect.poll(async () => withoutGuide.equals(await page.screenshot({ clip }))).toBe(true);
  });

  test('the smallest button resizes by a handle into a circle', async ({ page, touchScreen }) => {
    await getElement(page, 'A').tap();
    const center = await getPoint(getElement(page, 'A'));

    const finger = await touchScreen.press({ x: center.x + 22, y: center.y + 22 });
    await finger.moveBy({ x: 22, y: 30 });
    await finger.lift();

    await expectRect(page, 'A').toEqual({ x: 100, y: 60, width: 80, height: 80 });
  });

  test('a whole drag is one undo step, which redo repeats', async ({ page, touchScreen }) => {
    await touchScreen.drag(getElement(page, 'LS'), await getCanvasPoint(page, 300, 220), 12);

    // A click, because Chromium takes a tap right after a fast drag for the end of a fling.
    await getButton(page, 'Undo').click();
    await expectRect(page, 'LS').toEqual(STICK);
    await expect(getButton(page, 'Undo')).toBeDisabled();

    await getButton(page, 'Redo').click();
    await expectRect(page, 'LS').toEqual({ ...STICK, x: 240, y: 160 });
  });

  test('undo restores a deleted control', async ({ page }) => {
    await getElement(page, 'LS').tap();
    await getButton(page, 'Delete control').tap();
    await expect(getElement(page, 'LS')).toBeHidden();

    await getButton(page, 'Undo').tap();

    await expectRect(page, 'LS').toEqual(STICK);
  });

  test('Duplicate adds a copy', async ({ page }) => {
    await getElement(page, 'A').tap();

    await getButton(page, 'Duplicate control').tap();

    await expect(getElement(page, 'A')).toHaveCount(2);
  });

  test('Mirror swaps left and right', async ({ page }) => {
    await getButton(page, 'Mirror layout').tap();

    await expectRect(page, 'LS').toEqual({ ...STICK, x: 180 });
  });

  test('a mouse drag from the palette adds one control', async ({ page }) => {
    await getButton(page, 'Add D-pad').dragTo(page.getByTestId('editor-canvas'));

    await expectRect(page, 'DPAD').toEqual({ x: 338, y: 118, width: 124, height: 124 });
    await expect(page.getByText('3 of 24 controls')).toBeVisible();
  });

  test('everything outside the canvas has a 48 dp target', async ({ page }) => {
    await getElement(page, 'A').tap();
    await page.getByRole('radio', { name: 'Turbo' }).waitFor();
    const targets = page
      .getByRole('button')
      .or(page.getByRole('radio'))
      .or(page.getByRole('textbox'))
      .and(page.locator(':not([data-testid^="element-"])'));

    const shortSides = await targets.evaluateAll((nodes: HTMLElement[]) =>
      nodes.map(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight)),
    );

    expect(Math.min(...shortSides)).toBe(48);
  });
});

test.describe('with 24 controls', () => {
  test.beforeEach(async ({ page, phone }) => {
    await installWorkCounters(page);
    await phone.open({ layouts: createFullLayouts(1) });
    await openEditor(page, phone, 'Layout 1');
  });

  /** The work that `action` causes. The editor's two canvases are the page's last. */
  async function measureWork(page: Page, action: () => Promise<unknown>) {
    await waitForFrames(page);
    const { reactCommitCount, reduxActionCount, drawCounts } = await countWorkDuring(page, async () => {
      await action();
      await waitForFrames(page);
    });
    const [isStaticLayerDrawn, isActiveLayerDrawn] = drawCounts.slice(-2).map((count) => count > 0);
    return { hasReactCommit: reactCommitCount > 0, reduxActionCount, isStaticLayerDrawn, isActiveLayerDrawn };
  }

  test('selecting a control renders, dispatches and draws both layers', async ({ page, touchScreen }) => {
    const work = await measureWork(page, async () => {
      await touchScreen.press(getElement(page, 'A').first());
      await page.getByRole('radio', { name: 'Turbo' }).waitFor();
    });

    expect(work).toEqual({
      hasReactCommit: true,
      reduxActionCount: 1,
      isStaticLayerDrawn: true,
      isActiveLayerDrawn: true,
    });
  });

  test('60 moves draw only the active layer, with no React commit and no Redux action', async ({
    page,
    touchScreen,
  }) => {
    const finger = await touchScreen.press(getElement(page, 'A').first());
    await page.getByRole('radio', { name: 'Turbo' }).waitFor();

    const work = await measureWork(page, () => finger.moveBy({ x: 300, y: 120 }, 60));

    expect(work).toEqual({
      hasReactCommit: false,
      reduxActionCount: 0,
      isStaticLayerDrawn: false,
      isActiveLayerDrawn: true,
    });
  });

  test('the release is one Redux action, and does not redraw the other controls', async ({
    page,
    touchScreen,
  }) => {
    const finger = await touchScreen.press(getElement(page, 'A').first());
    await finger.moveBy({ x: 300, y: 120 });
    await page.getByRole('radio', { name: 'Turbo' }).waitFor();

    const work = await measureWork(page, async () => {
      await finger.lift();
      await expect(getButton(page, 'Undo')).toBeEnabled();
    });

    expect(work).toMatchObject({ reduxActionCount: 1, isStaticLayerDrawn: false });
  });

  test('the palette says that the layout is full', async ({ page }) => {
    await getButton(page, 'Add Button').tap();

    await expect
      .poll(() => getToasts(page))
      .toEqual(['A layout holds 24 controls. Delete one to add another.']);
  });
});
