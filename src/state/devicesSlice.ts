import { createEntityAdapter, createSlice, type EntityState } from '@reduxjs/toolkit';

import type { Device } from '../model/device';
import type { Settings } from '../model/settings';

import { changeSettings } from './settingsSlice';
import { attemptWrite, type Thunk } from './thunks';

type State = { devices: EntityState<Device, string>; settings: Settings };

export const devicesAdapter = createEntityAdapter<Device>({
  sortComparer: (first, second) => (second.lastConnectedAt ?? '').localeCompare(first.lastConnectedAt ?? ''),
});

export const devicesSlice = createSlice({
  name: 'devices',
  initialState: devicesAdapter.getInitialState(),
  reducers: { deviceSaved: devicesAdapter.setOne, deviceRemoved: devicesAdapter.removeOne },
});

/** Saved devices, most recently connected first. */
export const { selectAll: selectSavedDevices } = devicesAdapter.getSelectors((state: State) => state.devices);

export function selectLastDevice({ devices, settings }: State): Device | undefined {
  return settings.lastDeviceId === null ? undefined : devices.entities[settings.lastDeviceId];
}

export function saveConnectedDevice(device: Device): Thunk {
  return (dispatch, _getState, { services }) => {
    const connectedDevice = { ...device, lastConnectedAt: services.getDate().toISOString() };
    dispatch(devicesSlice.actions.deviceSaved(connectedDevice));
    dispatch(
      attemptWrite((storage) => storage.devices.save(connectedDevice), "Couldn't remember this device."),
    );
    dispatch(changeSettings({ lastDeviceId: device.id }));
  };
}

export function forgetDevice(deviceId: string): Thunk<void, State> {
  return (dispatch, getState) => {
    if (
      !dispatch(attemptWrite((storage) => storage.devices.remove(deviceId), "Couldn't forget this device."))
    )
      return;
    dispatch(devicesSlice.actions.deviceRemoved(deviceId));
    if (getState().settings.lastDeviceId === deviceId) dispatch(changeSettings({ lastDeviceId: null }));
  };
}
