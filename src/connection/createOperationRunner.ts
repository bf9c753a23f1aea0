import {
  CancellationError,
  createEmitter,
  throwIfAborted,
  type Clock,
  type HidDevice,
  type HidDeviceBinding,
  type Subscription,
} from '../../modules/hid-device/src';

import { IDLE_STATE, needsRegistration, type ConnectionState } from './connectionState';
import type { Operation } from './operation';

/** Holds the state, runs one operation at a time, and ties the service and the registration to the state. */
export type OperationRunner = {
  getState(): ConnectionState;
  onState(listener: (state: ConnectionState) => void): Subscription;
  /** Cancels the current operation, closes its link, and starts `operation`. */
  runOperation(operation: Operation): void;
  /** Cancels the current operation and closes its link. */
  stopOperation(finalState: ConnectionState): void;
  /** Starts the foreground service if the state needs it. Android allows that only in the foreground. */
  startServiceIfNeeded(): void;
};

function getNotificationTitle({ status, device }: ConnectionState): string {
  if (device === null) return 'Ready to pair';
  if (status === 'connected') return `Connected to ${device.name}`;
  if (status === 'reconnecting') return `Reconnecting to ${device.name}…`;
  return status === 'failed' ? `Waiting for ${device.name}…` : `Connecting to ${device.name}…`;
}

export function createOperationRunner(
  binding: HidDeviceBinding,
  hidDevice: HidDevice,
  clock: Clock,
): OperationRunner {
  const stateChanges = createEmitter<ConnectionState>();
  let state = IDLE_STATE;
  let abortController = new AbortController();

  function startServiceIfNeeded(): void {
    if (needsRegistration(state)) binding.startForegroundService(getNotificationTitle(state));
  }

  function setState(nextState: ConnectionState): void {
    if (nextState === state) return;
    if (needsRegistration(state) && !needsRegistration(nextState)) {
      hidDevice.disconnect();
      hidDevice.unregister();
      binding.stopForegroundService();
    }
    state = nextState;
    startServiceIfNeeded();
    stateChanges.emit(state);
  }

  function cancelOperation(): void {
    abortController.abort();
    hidDevice.disconnect();
  }

  function runOperation(operation: Operation): void {
    cancelOperation();
    abortController = new AbortController();
    const { signal } = abortController;

    function setOperationState(nextState: ConnectionState): void {
      throwIfAborted(signal);
      setState(nextState);
      // A state listener can have started another operation.
      throwIfAborted(signal);
    }

    operation({ binding, hidDevice, clock, signal, setState: setOperationState }).catch((error: unknown) => {
      if (!(error instanceof CancellationError)) throw error;
    });
  }

  return {
    getState: () => state,
    onState: stateChanges.addListener,
    runOperation,
    stopOperation(finalState) {
      cancelOperation();
      setState(finalState);
    },
    startServiceIfNeeded,
  };
}
