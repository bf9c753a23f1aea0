import type { Locator, Page } from '@playwright/test';

import type { FakeHost } from '../../../dev/fakes/bluetooth/hosts';
import type { FakePhone } from '../../../dev/fakes/bluetooth/phone';
import type { FakeBluetoothStatus } from '../../../dev/fakes/createFakeBluetooth';
import { createSavedDevice, PAIRED_TV } from '../../fixtures/devices';

import type { Phone } from './createPhone';

const DAY_MS = 24 * 60 * 60 * 1000;

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getDeviceRow(page: Page, name: string): Locator {
  return page.getByTestId('device-list').getByRole('button', { name });
}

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

/** Starts the app with a TV that was paired and played yesterday. */
export function openWithKnownTv(
  phone: Phone,
  hostChanges: Partial<FakeHost> = {},
  otherHosts: FakeHost[] = [],
): Promise<void> {
  const host = { ...PAIRED_TV, ...hostChanges };
  return phone.open({
    hosts: [host, ...otherHosts],
    devices: [createSavedDevice(host, new Date(Date.now() - DAY_MS).toISOString())],
    settings: { lastDeviceId: host.address },
  });
}
