import { expect, getPoint, test } from '../browser/support';
import { getButton } from '../browser/support/locators';
import { dropLink, setTiltAngle } from '../browser/support/simulator';

const PRESSED_CONTROLS_BY_PRESET = {
  Classic: [
    { binding: 'LS', offset: { x: 40, y: -40 } },
    { binding: 'A' },
    { binding: 'RT' },
    { binding: 'DPAD', fraction: { x: 0.85, y: 0.5 } },
  ],
  Racing: [{ binding: 'GAS', fraction: { x: 0.5, y: 0.55 } }, { binding: 'BRAKE' }],
  Arcade: [{ binding: 'LS', offset: { x: -90, y: 0 } }, { binding: 'X' }],
  Touchpad: [{ binding: 'POINTER', offset: { x: 60, y: -10 } }, { binding: 'LCLICK' }],
  Mouse: [{ binding: 'SCROLL', offset: { x: 0, y: 30 } }, { binding: 'RCLICK' }],
};

test.beforeEach(async ({ phone }) => {
  await phone.open();
  await phone.connectToTv();
});

for (const [presetName, pressedControls] of Object.entries(PRESSED_CONTROLS_BY_PRESET)) {
  test(`${presetName}, idle and pressed`, async ({ page, phone, touchScreen, captureScreenshot }) => {
    await phone.pickLayout(presetName);
    await captureScreenshot(`controller-${presetName.toLowerCase()}-idle`);

    await setTiltAngle(page, 24);
    for (const { binding, offset, fraction } of pressedControls) {
      const finger = await touchScreen.press(await getPoint(phone.getControl(binding), fraction));
      if (offset) await finger.moveBy(offset);
    }
    await captureScreenshot(`controller-${presetName.toLowerCase()}-pressed`);
  });
}

test('the overlay and its panels', async ({ page, phone, captureScreenshot }) => {
  await phone.pickLayout('Racing');
  await getButton(page, 'Menu').click();
  await captureScreenshot('overlay-menu');

  for (const panelName of ['Switch layout', 'TV remote', 'Adjust']) {
    await getButton(page, panelName).click();
    await captureScreenshot(`overlay-${panelName.toLowerCase().replace(' ', '-')}`);
    await phone.pressBack();
  }

  await getButton(page, 'Recalibrate tilt').click();
  await expect(page.getByText('Hold still')).toBeVisible();
  await captureScreenshot('controller-calibrating');
});

test('the remote screen', async ({ page, phone, touchScreen, captureScreenshot }) => {
  await phone.pressBack();
  await getButton(page, 'Remote').click();
  await touchScreen.press(getButton(page, 'Right'));
  await captureScreenshot('remote');

  await dropLink(page);
  await captureScreenshot('remote-reconnecting');
});
