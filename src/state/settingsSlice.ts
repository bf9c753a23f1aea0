import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '../model/settings';

import { attemptWrite, type Thunk } from './thunks';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export function selectSettings(state: { settings: Settings }): Settings {
  return state.settings;
}

/** The change takes effect even when it cannot be stored. */
export function changeSettings(changes: Partial<Settings>): Thunk {
  return (dispatch) => {
    dispatch(settingsSlice.actions.settingsChanged(changes));
    dispatch(attemptWrite((storage) => storage.saveSettings(changes), "Couldn't save this setting."));
  };
}
