import {
  createEmitter,
  type Clock,
  type HidDevice,
  type HidDeviceBinding,
  type Subscription,
} from '../../modules/hid-device/src';
import type { Device, DeviceBrand } from '../model/device';
import type { Activity } from '../services/Services';

import { attemptConnection } from './attemptConnection';
import {
  IDLE_STATE,
  isBlocker,
  needsRegistration,
  type Blocker,
  type BondMethod,
  type ConnectionState,
} from './connectionState';
import { createAvailabilityMonitor, type AvailabilityMonitor } from './createAvailabilityMonitor';
import { createDeviceList } from './createDeviceList';
import { createOperationRunner } from './createOperationRunner';
import { convertToDevice, createBluetoothEntry, type ListedDevice } from './listedDevice';
import type { Operation } from './operation';
import { pairFromHost } from './pairFromHost';
import { connectListedDevice, scanForDevices } from './scanOperations';
import { superviseLink } from './superviseLink';

/** Every action cancels the one in progress and closes its link, so attempts never overlap. */
export type Connection = {
  availabilityMonitor: AvailabilityMonitor;
  getState(): ConnectionState;
  onState(listener: (state: ConnectionState) => void): Subscription;
  onListedDevices(listener: (devices: readonly ListedDevice[]) => void): Subscription;

  startScan(): void;
  /** Ends any search for a host, and leaves every other state alone. */
  stopScan(): void;
  connect(device: Device): void;
  connectListedDevice(entry: ListedDevice): void;
  /** `address` is a result of `parseAddress`. */
  connectToAddress(address: string): void;
  pairFromHost(method: BondMethod, brand?: DeviceBrand): void;
  /** Repeats what has failed. */
  retry(): void;
  /** Returns to `idle` from any state. */
  disconnect(): void;
};

type ConnectionOptions = {
  binding: HidDeviceBinding;
  hidDevice: HidDevice;
  clock: Clock;
  activity: Activity;
  getSavedDevices(): readonly Device[];
};

export function createConnection({
  binding,
  hidDevice,
  clock,
  activity,
  getSavedDevices,
}: ConnectionOptions): Connection {
  const availabilityMonitor = createAvailabilityMonitor(binding, hidDevice, activity);
  const runner = createOperationRunner(binding, hidDevice, clock);
  const listChanges = createEmitter<readonly ListedDevice[]>();
  let deviceList = createDeviceList([], []);
  let lastOperation: Operation | null = null;
  let hasFailedInBackground = false;

  /** `device` is the target of `operation`, or null for a search. */
  function runIfAvailable(operation: Operation, device: Device | null): void {
    const availability = availabilityMonitor.getAvailability();
    lastOperation = operation;
    if (isBlocker(availability)) stopForBlocker(availability, device);
    else runner.runOperation(operation);
  }

  function stopForBlocker(reason: Blocker, device: Device | null): void {
    runner.stopOperation(device ? { status: 'failed', device, reason } : IDLE_STATE);
  }

  function connect(device: Device): void {
    runIfAvailable(
      async (context) => superviseLink(context, await attemptConnection(context, device)),
      device,
    );
  }

  function retry(): void {
    const { status, device } = runner.getState();
    if (status !== 'failed') return;
    if (device) connect(device);
    else if (lastOperation) runIfAvailable(lastOperation, null);
  }

  function disconnect(): void {
    runner.stopOperation(IDLE_STATE);
  }

  /** Retries a failure whose cause has gone, or that the player had no chance to see. */
  function resumeIfPossible(): void {
    const state = runner.getState();
    if (state.status !== 'failed') return;
    if (!activity.isInForeground() || availabilityMonitor.getAvailability() !== 'ready') return;
    // In the background without the service, Android rejects a registration as if the profile were busy.
    const isBackgroundFailure =
      hasFailedInBackground && (state.reason === 'linkLost' || state.reason === 'profileBusy');
    if (isBlocker(state.reason) || isBackgroundFailure) retry();
  }

  function handleBondLoss({ address }: { address: string }): void {
    const state = runner.getState();
    // Before `openingLink`, the attempt itself handles a missing bond.
    const isBeforeBond = state.status === 'connecting' && state.step !== 'openingLink';
    if (state.device?.id !== address || !needsRegistration(state) || isBeforeBond) return;
    runner.stopOperation({ status: 'failed', device: state.device, reason: 'pairingLost' });
  }

  runner.onState(({ status }) => {
    hasFailedInBackground = status === 'failed' && !activity.isInForeground();
  });
  availabilityMonitor.onChange((availability) => {
    if (availability === 'ready') resumeIfPossible();
    else if (isBlocker(availability)) stopForBlocker(availability, runner.getState().device);
  });
  activity.addForegroundListener((isInForeground) => {
    if (!isInForeground) return;
    runner.startServiceIfNeeded();
    resumeIfPossible();
  });
  binding.addListener('onVirtualCableUnplug', handleBondLoss);
  binding.addListener('onKeyMissing', handleBondLoss);
  binding.addListener('onBondStateChanged', (event) => {
    if (event.state === 'none') handleBondLoss(event);
  });
  binding.addListener('onTaskRemoved', disconnect);

  return {
    availabilityMonitor,
    getState: runner.getState,
    onState: runner.onState,
    onListedDevices: listChanges.addListener,
    startScan() {
      deviceList = createDeviceList(binding.getBondedDevices(), getSavedDevices());
      runIfAvailable((context) => scanForDevices(context, deviceList, listChanges.emit), null);
    },
    stopScan() {
      if (runner.getState().status === 'scanning') disconnect();
    },
    connect,
    connectListedDevice: (entry) =>
      runIfAvailable((context) => connectListedDevice(context, deviceList, entry), null),
    connectToAddress(address) {
      const entry = deviceList.getEntries().find((listedDevice) => listedDevice.address === address);
      connect(
        convertToDevice(entry ?? createBluetoothEntry({ address, name: null, deviceClass: 0 }), address),
      );
    },
    pairFromHost: (method, brand) => runIfAvailable((context) => pairFromHost(context, method, brand), null),
    retry,
    disconnect,
  };
}
