import type { Page } from '@playwright/test';

import type { FakeHost } from '../../../dev/fakes/bluetooth/hosts';
import type { FakePhone } from '../../../dev/fakes/bluetooth/phone';
import type { FakeBluetoothStatus } from '../../../dev/fakes/createFakeBluetooth';
import type { HapticStrength } from '../../../src/model/settings';

// The hooks of `window.simulator` that several tests use. They work on both pages of the preview.

export function getBluetoothStatus(page: Page): Promise<FakeBluetoothStatus> {
  return page.evaluate(() => window.simulator.bluetooth.getStatus());
}

export function updatePhone(page: Page, changes: Partial<FakePhone>): Promise<void> {
  return page.evaluate((phoneChanges) => window.simulator.bluetooth.updatePhone(phoneChanges), changes);
}

export function updateHost(page: Page, { address }: FakeHost, changes: Partial<FakeHost>): Promise<void> {
  return page.evaluate((update) => window.simulator.bluetooth.updateHost(update.address, update.changes), {
    address,
    changes,
  });
}

export function setTiltAngle(page: Page, degrees: number): Promise<void> {
  return page.evaluate((angle) => window.simulator.setTiltAngle(angle), degrees);
}

export function dropLink(page: Page): Promise<void> {
  return page.evaluate(() => window.simulator.dropLink());
}

export function restoreLink(page: Page): Promise<void> {
  return page.evaluate(() => window.simulator.restoreLink());
}

export function getToasts(page: Page): Promise<string[]> {
  return page.evaluate(() => window.simulator.shownToasts);
}

export function getPlayedTicks(page: Page): Promise<HapticStrength[]> {
  return page.evaluate(() => window.simulator.haptics.playedTicks);
}

export function getSensorListenerCount(page: Page): Promise<number> {
  return page.evaluate(() => window.simulator.motionSensors.getListenerCount());
}

export function moveAppToBackground(page: Page): Promise<void> {
  return page.evaluate(() => window.simulator.activity.setForeground(false));
}
