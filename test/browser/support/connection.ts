import type { Locator, Page } from '@playwright/test';

import type { FakeHost } from '../../../dev/fakes/bluetooth/hosts';
import { createSavedDevice, PAIRED_TV } from '../../fixtures/devices';

import type { Phone } from './createPhone';

const DAY_MS = 24 * 60 * 60 * 1000;

export function getDeviceRow(page: Page, name: string): Locator {
  return page.getByTestId('device-list').getByRole('button', { name });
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
