import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { IDLE_STATE, type Availability, type ConnectionState } from '../connection/connectionState';
import type { ListedDevice } from '../connection/listedDevice';

/** A read-only copy of what `Connection` holds. Screens change it by calling `Connection`. */
type ConnectionSliceState = {
  state: ConnectionState;
  availability: Availability;
  listedDevices: readonly ListedDevice[];
};

type State = { connection: ConnectionSliceState };

const initialState: ConnectionSliceState = { state: IDLE_STATE, availability: 'checking', listedDevices: [] };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged: (slice, { payload }: PayloadAction<Partial<ConnectionSliceState>>) => {
      Object.assign(slice, payload);
    },
  },
});

export function selectConnection({ connection }: State): ConnectionState {
  return connection.state;
}

export function selectAvailability({ connection }: State): Availability {
  return connection.availability;
}

export function selectListedDevices({ connection }: State): readonly ListedDevice[] {
  return connection.listedDevices;
}
