import { createClock, type Clock } from '../../modules/hid-device/src';
import type { Services } from '../services/Services';
import { createStore, type AppStore } from '../state/createStore';

/** The app's long-lived objects. */
export type Runtime = {
  store: AppStore;
  clock: Clock;
};

export function createRuntime(services: Services): Runtime {
  const store = createStore(services);
  const clock = createClock(services.hidBinding);
  return { store, clock };
}
