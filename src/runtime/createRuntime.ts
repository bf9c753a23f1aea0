import { createClock, createHidDevice, type Clock, type HidDevice } from '../../modules/hid-device/src';
import { createConnection, type Connection } from '../connection/createConnection';
import { createReportScheduler, type ReportScheduler } from '../input/createReportScheduler';
import type { Services } from '../services/Services';
import { createStore, type AppStore } from '../state/createStore';
import { selectSavedDevices } from '../state/devicesSlice';

import { bindConnectionToStore } from './bindConnectionToStore';
import { notifyConnectionChanges } from './notifyConnectionChanges';

/** The app's long-lived objects. */
export type Runtime = {
  store: AppStore;
  clock: Clock;
  hidDevice: HidDevice;
  connection: Connection;
  reportScheduler: ReportScheduler;
};

export function createRuntime(services: Services): Runtime {
  const { hidBinding: binding, activity } = services;
  const store = createStore(services);
  const clock = createClock(binding);
  const hidDevice = createHidDevice(binding, clock);
  const reportScheduler = createReportScheduler(hidDevice, clock);
  const connection = createConnection({
    binding,
    hidDevice,
    clock,
    activity,
    getSavedDevices: () => selectSavedDevices(store.getState()),
  });

  hidDevice.onState((linkState) => {
    reportScheduler.reset();
    if (linkState === 'connected') reportScheduler.retransmitLastReportType();
  });
  bindConnectionToStore(connection, store);
  notifyConnectionChanges(connection, services);

  return { store, clock, hidDevice, connection, reportScheduler };
}
