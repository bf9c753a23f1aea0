import { expect, test } from '../browser/support';
import {
  chooseOption,
  getCanvasPoint,
  getElement,
  openEditor,
  tapPaletteItems,
} from '../browser/support/editor';
import { getButton } from '../browser/support/locators';

/** What a landscape keyboard leaves of a phone's screen. */
const HEIGHT_ABOVE_KEYBOARD_DP = 130;

test.beforeEach(async ({ page, phone }) => {
  await phone.open();
  await openEditor(page, phone);
});

test('empty editor', async ({ page, captureScreenshot }) => {
  await captureScreenshot('editor-empty');

  await getButton(page, 'Save').tap();
  await expect(page.getByText('Add at least one control.')).toBeVisible();
  await captureScreenshot('editor-empty-invalid');
});

test('editing a layout', async ({ page, touchScreen, captureScreenshot }) => {
  await page.getByLabel('Layout name').fill('Fighter');
  await tapPaletteItems(page, ['Stick', 'Button', 'Button', 'Button', 'Button']);
  await captureScreenshot('editor-selected');

  const finger = await touchScreen.press(getButton(page, 'Add Button'));
  await finger.moveBy({ x: 20, y: -12 });
  await captureScreenshot('editor-dragging-from-palette');
  await finger.moveTo(await getCanvasPoint(page, 403, 226));
  await captureScreenshot('editor-dragging');
  await finger.lift();

  await chooseOption(page, 'Turbo');
  await chooseOption(page, 'B11');
  await captureScreenshot('editor-more-bindings');

  await chooseOption(page, 'Nothing');
  await getElement(page, 'LS').tap();
  await captureScreenshot('editor-stick');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot('editor-invalid');

  await getButton(page, 'Close editor').tap();
  await captureScreenshot('editor-leave-prompt');
});

test('every type of control', async ({ page, captureScreenshot }) => {
  await tapPaletteItems(page, ['Stick', 'Button', 'D-pad', 'Trigger', 'Tilt', 'Touchpad']);
  await captureScreenshot('editor-touchpad');
});

test('keyboard open', async ({ page, captureScreenshot }) => {
  await tapPaletteItems(page, ['Button']);
  await page.setViewportSize({ width: page.viewportSize()!.width, height: HEIGHT_ABOVE_KEYBOARD_DP });

  await page.getByLabel('Label', { exact: true }).fill('Uppercuts');
  await captureScreenshot('editor-keyboard-label');

  await page.getByLabel('Layout name').fill('A name that is far too long for a layout');
  await captureScreenshot('editor-keyboard-name');
});
