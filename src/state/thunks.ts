import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/Services';
import type { Storage } from '../storage/createStorage';

export type ThunkContext = { services: Services; storage: Storage };

/** `State` is the part of the root state that the thunk reads. */
export type Thunk<Result = void, State = object> = ThunkAction<Result, State, ThunkContext, UnknownAction>;

/** Runs a storage write. When it throws, shows the player `failureMessage` and returns false. */
export function attemptWrite(write: (storage: Storage) => void, failureMessage: string): Thunk<boolean> {
  return (_dispatch, _getState, { services, storage }) => {
    try {
      write(storage);
      return true;
    } catch {
      services.showToast(`${failureMessage} Free up some storage and try again.`);
      return false;
    }
  };
}
