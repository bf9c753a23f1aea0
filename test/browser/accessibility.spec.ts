import { DEFAULT_HOSTS } from '../../dev/fakes/bluetooth/hosts';
import { SAVED_COMPUTER, SAVED_TV } from '../fixtures/devices';
import { createCustomLayout } from '../fixtures/layouts';

import { test } from './support';
import { expectAccessibleElements } from './support/accessibility';
import { getDeviceRow, openWithKnownTv } from './support/connection';
import { openEditor, tapPaletteItems } from './support/editor';
import { chooseLayoutOption, openLayoutOptions } from './support/layoutsTab';
import { getButton, getTab } from './support/locators';
import { dropLink } from './support/simulator';

// The smallest supported screen, where targets are most likely to shrink.
test.use({ viewport: { width: 320, height: 568 } });

test.describe('every interactive element has a name, a role and a 48 dp target', () => {
  test('on Home and the TV remote', async ({ page, phone }) => {
    await openWithKnownTv(phone);
    await expectAccessibleElements(page, 'Home, not connected');

    await getButton(page, 'Connect').click();
    await getButton(page, 'Start').waitFor();
    await expectAccessibleElements(page, 'Home, connected');

    await getButton(page, 'Remote').click();
    await phone.waitForRoute('Remote');
    await expectAccessibleElements(page, 'the TV remote');
  });

  test('in Device Scan and its help', async ({ page, phone }) => {
    await phone.open({ hosts: DEFAULT_HOSTS });
    await getButton(page, 'Connect').click();
    await getDeviceRow(page, 'Living Room TV').waitFor();
    await expectAccessibleElements(page, 'the device list');

    await getButton(page, "My TV isn't listed").click();
    await expectAccessibleElements(page, 'the help topics');

    await getButton(page, 'Android TV or Google TV').click();
    await expectAccessibleElements(page, 'a pairing guide');

    await getButton(page, 'Enter a Bluetooth address').click();
    await expectAccessibleElements(page, 'the address form');

    await getButton(page, 'Close').click();
    await getDeviceRow(page, 'Samsung').click();
    await expectAccessibleElements(page, 'pairing from the TV');

    await phone.skipTimeMs(130_000);
    await getButton(page, 'Retry').waitFor();
    await expectAccessibleElements(page, 'a failed pairing');
  });

  test('on the Controller and its overlay', async ({ page, phone }) => {
    await phone.open();
    await phone.connectToTv();
    await expectAccessibleElements(page, 'the layout picker');

    await phone.pickLayout('Touchpad');
    await expectAccessibleElements(page, 'the Controller');

    await getButton(page, 'Menu').click();
    await expectAccessibleElements(page, 'the menu');

    for (const panelName of ['Switch layout', 'TV remote', 'Adjust']) {
      await getButton(page, panelName).click();
      await expectAccessibleElements(page, `the ${panelName} panel`);
      await getButton(page, 'Back to menu').click();
    }

    await getButton(page, 'Resume').click();
    await dropLink(page);
    await phone.skipTimeMs(31_000);
    await getButton(page, 'Reconnect').waitFor();
    await expectAccessibleElements(page, 'the Controller after a lost link');
  });

  test('on the Layouts tab and its sheets', async ({ page, phone }) => {
    await phone.open({ layouts: [createCustomLayout('Fighter')] });
    await getTab(page, 'Layouts').click();
    await expectAccessibleElements(page, 'the Layouts tab');

    await openLayoutOptions(page, 'Fighter');
    await expectAccessibleElements(page, 'the layout options');

    await getButton(page, 'Rename').click();
    await expectAccessibleElements(page, 'the rename form');

    await getButton(page, 'Close').click();
    await chooseLayoutOption(page, 'Fighter', 'Delete');
    await expectAccessibleElements(page, 'the delete confirmation');
  });

  test('in the editor', async ({ page, phone }) => {
    await phone.open();
    await openEditor(page, phone);
    await expectAccessibleElements(page, 'the empty editor');

    for (const typeName of ['Button', 'Touchpad']) {
      await tapPaletteItems(page, [typeName]);
      await expectAccessibleElements(page, `the inspector of a ${typeName}`);
    }

    await getButton(page, 'Close editor').tap();
    await getButton(page, 'Keep editing').waitFor();
    await expectAccessibleElements(page, 'the leave prompt');
  });

  test('in Settings', async ({ page, phone }) => {
    await phone.open({ devices: [SAVED_TV, SAVED_COMPUTER] });
    await getTab(page, 'Settings').click();
    await expectAccessibleElements(page, 'Settings');

    await getButton(page, 'Forget all devices').click();
    await expectAccessibleElements(page, 'the forget confirmation');

    await getButton(page, 'Cancel').click();
    await getButton(page, 'Open-source licenses').click();
    await phone.waitForRoute('Licenses');
    await expectAccessibleElements(page, 'the licenses');
  });
});
