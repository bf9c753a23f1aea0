import type { Connection } from '../connection/createConnection';
import { connectionSlice } from '../state/connectionSlice';
import type { AppStore } from '../state/createStore';
import { saveConnectedDevice } from '../state/devicesSlice';

const { connectionChanged } = connectionSlice.actions;

/** Copies the connection into the store, saves each connected device, and disconnects a forgotten one. */
export function bindConnectionToStore(connection: Connection, store: AppStore): void {
  connection.onState((state) => {
    store.dispatch(connectionChanged({ state }));
    if (state.status === 'connected') store.dispatch(saveConnectedDevice(state.device));
  });
  connection.availabilityMonitor.onChange((availability) => {
    store.dispatch(connectionChanged({ availability }));
  });
  connection.onListedDevices((listedDevices) => {
    if (listedDevices !== store.getState().connection.listedDevices) {
      store.dispatch(connectionChanged({ listedDevices }));
    }
  });

  let savedDevices = store.getState().devices.entities;
  store.subscribe(() => {
    const previousDevices = savedDevices;
    savedDevices = store.getState().devices.entities;
    const { device } = connection.getState();
    if (device && previousDevices[device.id] && !savedDevices[device.id]) connection.disconnect();
  });
}
