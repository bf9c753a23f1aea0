import type { Subscription } from '../../modules/hid-device/src';
import type { LandscapeSide } from '../../src/input/startTiltTracking';
import type { ReceivedReport } from '../fakes/bluetooth/createReportRecorder';
import type { FakeServices, FakeServicesOptions } from '../fakes/createFakeServices';
import type { TvState } from '../tv/tvState';

/** The simulated state in which the app starts. Plain data. */
export type SimulatorOptions = Omit<FakeServicesOptions, 'backingStore'>;

/** The hooks for tests and for the preview page; see docs/preview.md. */
export type Simulator = Pick<
  FakeServices,
  'bluetooth' | 'keyValueStore' | 'haptics' | 'keepAwake' | 'motionSensors' | 'activity' | 'shownToasts'
> & {
  /** The registered descriptor; empty before the first registration. */
  readonly descriptor: number[];
  /** Every report that the TV received. */
  reports: ReceivedReport[];
  getTvState(): TvState;
  /** The TV's Bluetooth goes off. */
  dropLink(): void;
  restoreLink(): void;
  /** A clockwise roll from level. */
  setTiltAngle(degrees: number): void;
  /** The side to which the display turns on a landscape screen that has not locked one. */
  setLandscapeSide(side: LandscapeSide): void;
  getLandscapeSide(): LandscapeSide;
  /** System Back. On the first screen it moves the app to the background. */
  pressBack(): void;
  /** Advances the native timers and the fakes. JavaScript timers and animations keep their own time. */
  skipTimeMs(durationMs: number): Promise<void>;
  /** Stops the native clock and the fakes until the subscription is removed. */
  pauseTime(): Subscription;
  /** Undefined until the app has rendered its first screen. */
  getRouteName(): string | undefined;
};

declare global {
  interface Window {
    simulator: Simulator;
    /** Read once, from the top window, before the app starts. */
    simulatorOptions?: SimulatorOptions;
  }
}
