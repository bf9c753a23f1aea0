import { test } from '../browser/support';
import { getDeviceRow } from '../browser/support/connection';
import { getButton } from '../browser/support/locators';

test('error screen', async ({ page, phone, captureScreenshot }) => {
  await phone.open();
  // The page for pairing from the TV reads the adapter's name while it renders.
  await page.evaluate(() => {
    window.simulator.bluetooth.binding.getAdapterName = () => {
      throw new Error('simulated failure of getAdapterName');
    };
  });
  await getButton(page, 'Connect').click();
  await getDeviceRow(page, 'Samsung').click();
  await getButton(page, 'Restart').waitFor();
  await captureScreenshot('error');
});
