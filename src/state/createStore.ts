import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/Services';
import { createStorage } from '../storage/createStorage';

import { connectionSlice } from './connectionSlice';
import { devicesAdapter, devicesSlice } from './devicesSlice';
import { editorReducer } from './editorSlice';
import { layoutsAdapter, layoutsSlice } from './layoutsSlice';
import { settingsSlice } from './settingsSlice';
import type { ThunkContext } from './thunks';

const rootReducer = combineSlices(connectionSlice, devicesSlice, layoutsSlice, settingsSlice, {
  editor: editorReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store with everything that the player has stored. */
export function createStore(services: Services): AppStore {
  const storage = createStorage(services.keyValueStore);
  const { records: layouts, unreadableCount } = storage.layouts.loadAll();
  const extraArgument: ThunkContext = { services, storage };

  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      devices: devicesAdapter.getInitialState({}, storage.devices.loadAll().records),
      layouts: layoutsAdapter.getInitialState({ unreadableCount }, layouts),
      settings: storage.loadSettings(),
    },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument } }),
  });
}
