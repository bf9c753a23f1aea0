import { createSavedDevice, PAIRED_TV } from '../fixtures/devices';

import { expect, test } from './support';
import { openWithKnownTv } from './support/connection';
import { playLayout } from './support/controller';
import { getButton } from './support/locators';

const KEYS_BY_LABEL = {
  Up: 'up',
  Down: 'down',
  Left: 'left',
  Right: 'right',
  OK: 'enter',
  Back: 'back',
  Home: 'home',
  'Play/Pause': 'playPause',
  'Volume down': 'volumeDown',
  'Volume up': 'volumeUp',
  Mute: 'mute',
};

function getRemoteKey(page, label) {
  return page.getByRole('group', { name: 'TV remote' }).getByRole('button', { name: label, exact: true });
}

test('opens from Home and holds each key while it is pressed', async ({ page, phone, touchScreen }) => {
  await openWithKnownTv(phone);
  await getButton(page, 'Connect').click();
  await getButton(page, 'Remote').click();

  for (const [label, key] of Object.entries(KEYS_BY_LABEL)) {
    const finger = await touchScreen.press(getRemoteKey(page, label));
    await expect.poll(async () => (await phone.getTvState()).remoteKeys).toEqual([key]);
    await finger.lift();
    await phone.expectTvState({ remoteKeys: [] });
  }
});

for (const layoutName of ['Touchpad', 'Mouse']) {
  test(`is one tap away from ${layoutName}`, async ({ page, phone }) => {
    await playLayout(phone, layoutName);

    await getButton(page, 'TV remote').click();
    await getRemoteKey(page, 'OK').click();

    await phone.expectTvState({ remoteKeyPressCounts: { enter: 1 }, remoteKeys: [] });
  });
}

test('sends Escape for Back to an LG TV', async ({ page, phone }) => {
  await phone.open({
    hosts: [PAIRED_TV],
    devices: [{ ...createSavedDevice(PAIRED_TV), brand: 'lg' }],
    settings: { lastDeviceId: PAIRED_TV.address },
  });
  await getButton(page, 'Connect').click();
  await getButton(page, 'Remote').click();

  await getRemoteKey(page, 'Back').click();

  await phone.expectTvState({ remoteKeyPressCounts: { escape: 1 } });
});
