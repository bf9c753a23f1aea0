import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

import type { SimulatorOptions } from '../../../dev/phone/Simulator';
import type { TvState } from '../../../dev/tv/tvState';

import { getLayoutCard } from './layoutsTab';
import { getButton } from './locators';
import { seedStorage, type StoredRecords } from './seedStorage';
import { waitForFrames } from './waitForFrames';

export type StartOptions = SimulatorOptions & StoredRecords;
export type Orientation = 'portrait' | 'landscape';
export type SafeAreaInsets = { top?: number; right?: number; bottom?: number; left?: number };

/** The app alone in the page. For any other hook, see simulator.ts. */
export type Phone = {
  /** Starts the app in the given simulated state, with the given records stored. */
  open(options?: StartOptions): Promise<void>;
  /** Restarts the app. Stored records and bonds remain. */
  restart(): Promise<void>;
  /** Swaps the viewport's sides if necessary. A page cannot turn itself, as the app turns a phone. */
  rotate(orientation: Orientation): Promise<void>;
  setSafeAreaInsets(insets: SafeAreaInsets): Promise<void>;
  pressBack(): Promise<void>;
  /** Advances the native timers and the fakes, so that a test need not wait for a timeout. */
  skipTimeMs(durationMs: number): Promise<void>;
  waitForRoute(routeName: string): Promise<void>;
  /** From Home: Connect, then "Living Room TV". Ends on the layout picker. */
  connectToTv(): Promise<void>;
  /** From the layout picker: opens the layout. Ends on the Controller, in landscape. */
  pickLayout(layoutName: string): Promise<void>;
  /** The accessibility view of the control with this binding. */
  getControl(binding: string): Locator;
  getTvState(): Promise<TvState>;
  /** Waits until the input that the TV decoded matches. */
  expectTvState(expectedState: Partial<TvState>): Promise<void>;
};

/** Loading includes the compilation of Skia's WebAssembly. */
export const STARTUP_TIMEOUT_MS = 90_000;

export function createPhone(page: Page, session: CDPSession): Phone {
  async function waitForFirstScreen(): Promise<void> {
    await page.waitForFunction(() => window.simulator?.getRouteName(), undefined, {
      timeout: STARTUP_TIMEOUT_MS,
    });
  }

  async function waitForRoute(routeName: string): Promise<void> {
    await expect.poll(() => page.evaluate(() => window.simulator.getRouteName())).toBe(routeName);
  }

  async function rotate(orientation: Orientation): Promise<void> {
    const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
    const currentOrientation = width > height ? 'landscape' : 'portrait';
    if (orientation === currentOrientation) return;
    await page.setViewportSize({ width: height, height: width });
    await waitForFrames(page);
  }

  function getTvState(): Promise<TvState> {
    return page.evaluate(() => window.simulator.getTvState());
  }

  return {
    async open({ phone, hosts, motion, ...records } = {}) {
      await seedStorage(page, records);
      await page.addInitScript((options) => (window.simulatorOptions = options), { phone, hosts, motion });
      await page.goto('/?phone');
      await waitForFirstScreen();
    },
    async restart() {
      await page.reload();
      await waitForFirstScreen();
    },
    rotate,
    async setSafeAreaInsets(insets) {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await waitForFrames(page);
    },
    async pressBack() {
      // React Native for Web ignores Escape until a modal has faded in, and sets its role at that moment.
      await expect(page.locator('[aria-modal="true"]:not([role="dialog"])')).toHaveCount(0);
      await page.evaluate(() => window.simulator.pressBack());
    },
    skipTimeMs: (durationMs) => page.evaluate((timeMs) => window.simulator.skipTimeMs(timeMs), durationMs),
    waitForRoute,
    async connectToTv() {
      await getButton(page, 'Connect').click();
      await waitForRoute('DeviceScan');
      await page.getByRole('button', { name: 'Living Room TV' }).click();
      await waitForRoute('LayoutPicker');
    },
    async pickLayout(layoutName) {
      await getLayoutCard(page, layoutName).click();
      await waitForRoute('Controller');
      await rotate('landscape');
    },
    getControl: (binding) => page.getByTestId(`control-${binding}`),
    getTvState,
    expectTvState: (expectedState) => expect.poll(getTvState).toMatchObject(expectedState),
  };
}
