import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { toast } from 'burnt';

import type { LandscapeSide } from '../../src/input/startTiltTracking';
import type { StackRoutes } from '../../src/navigation/routes';
import type { Services } from '../../src/services/Services';
import type { MotionState } from '../fakes/createFakeMotionSensors';
import { createFakeServices } from '../fakes/createFakeServices';

import { browserFiles } from './browserFiles';
import { createLocalStorageStore, persistBonds } from './browserStorage';
import { createRealTimeClock } from './createRealTimeClock';
import type { Simulator, SimulatorOptions } from './Simulator';

/** Android's `Toast.LENGTH_SHORT`. */
const TOAST_DURATION_SECONDS = 2;

function getDisplayRotationDeg(
  { orientation }: NativeStackNavigationOptions,
  landscapeSide: LandscapeSide,
): MotionState['displayRotationDeg'] {
  switch (orientation) {
    case 'landscape':
      return landscapeSide;
    case 'landscape_right':
      return 90;
    case 'landscape_left':
      return -90;
    default:
      return 0;
  }
}

/** On Android a `Modal` is a window that takes Back for itself. In a browser, Escape has the same effect. */
function sendBackToModal(): boolean {
  const modal = document.querySelector('[aria-modal="true"]');
  modal?.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape', bubbles: true }));
  return modal !== null;
}

/** The services of a simulated phone in the browser, and the hooks that control them. */
export function createSimulator(
  navigationRef: NavigationContainerRefWithCurrent<StackRoutes>,
  options: SimulatorOptions = {},
): { services: Services; simulator: Simulator } {
  const clock = createRealTimeClock();
  const fakes = createFakeServices(clock, { ...options, backingStore: createLocalStorageStore() });
  const { bluetooth, keyValueStore, haptics, keepAwake, motionSensors, activity, shownToasts } = fakes;
  let landscapeSide: LandscapeSide = options.motion?.displayRotationDeg === -90 ? -90 : 90;
  let screenOptions: NativeStackNavigationOptions = {};

  function rotateDisplay(): void {
    motionSensors.update({ displayRotationDeg: getDisplayRotationDeg(screenOptions, landscapeSide) });
  }

  persistBonds(bluetooth);
  rotateDisplay();
  navigationRef.addListener('options', ({ data }) => {
    screenOptions = data.options;
    rotateDisplay();
  });

  const services: Services = {
    ...fakes,
    files: browserFiles,
    getDate: () => new Date(performance.timeOrigin + clock.getTimeMs()),
    showToast(title) {
      fakes.showToast(title);
      toast({ title, preset: 'none', duration: TOAST_DURATION_SECONDS });
    },
  };

  const simulator: Simulator = {
    bluetooth,
    keyValueStore,
    haptics,
    keepAwake,
    motionSensors,
    activity,
    shownToasts,
    get descriptor() {
      return bluetooth.getDescriptor();
    },
    reports: bluetooth.reports,
    getTvState: bluetooth.getTvState,
    dropLink: bluetooth.dropLink,
    restoreLink: bluetooth.restoreLink,
    setTiltAngle: (degrees) => motionSensors.update({ tiltAngleDeg: degrees }),
    setLandscapeSide(side) {
      landscapeSide = side;
      rotateDisplay();
    },
    getLandscapeSide: () => landscapeSide,
    pressBack() {
      if (sendBackToModal() || activity.pressBack()) return;
      if (navigationRef.canGoBack()) navigationRef.goBack();
      else activity.setForeground(false);
    },
    skipTimeMs: clock.skipTimeMs,
    pauseTime: clock.pauseTime,
    getRouteName: () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined),
  };

  return { services, simulator };
}
