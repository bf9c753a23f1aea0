import { waitFor } from '../../modules/hid-device/src';
import type { DeviceBrand } from '../model/device';

import { attemptConnection } from './attemptConnection';
import { IDLE_STATE } from './connectionState';
import type { DeviceList } from './createDeviceList';
import { convertToDevice, type ListedDevice } from './listedDevice';
import type { OperationContext } from './operation';
import { pairFromHost } from './pairFromHost';
import { superviseLink } from './superviseLink';

export const SCAN_DURATION_MS = 20_000;
export const NAME_SEARCH_TIMEOUT_MS = 60_000;
/** How long a second device with the same name has to appear before the first one is connected. */
export const AMBIGUITY_WINDOW_MS = 2000;
/** The list is read at this interval instead of at each result, which limits the renders of a busy scan. */
const LIST_CHECK_INTERVAL_MS = 250;

/** These TVs pair input devices from their own menu; see docs/pairing.md. */
const HOST_PAIRING_BRANDS: readonly (DeviceBrand | undefined)[] = ['samsung', 'lg'];

export function needsPairingFromHost({ isPaired, brand }: ListedDevice): boolean {
  return !isPaired && HOST_PAIRING_BRANDS.includes(brand);
}

/** Scans into `list` for `durationMs`, or until `onInterval` calls `stopScan`. */
async function fillList(
  context: OperationContext,
  list: DeviceList,
  durationMs: number,
  onInterval: (stopScan: () => void) => void,
): Promise<void> {
  const { hidDevice, clock } = context;
  await waitFor<void>(context, durationMs, (resolve) => {
    let timer = clock.startTimer(LIST_CHECK_INTERVAL_MS, handleInterval);
    function handleInterval(): void {
      timer = clock.startTimer(LIST_CHECK_INTERVAL_MS, handleInterval);
      onInterval(resolve);
    }
    return [hidDevice.scan(durationMs, list.addResult), { remove: () => timer.remove() }];
  });
}

export async function scanForDevices(
  context: OperationContext,
  list: DeviceList,
  publishEntries: (entries: readonly ListedDevice[]) => void,
): Promise<void> {
  const endTimeMs = context.clock.getTimeMs() + SCAN_DURATION_MS;
  context.setState({ status: 'scanning', device: null, search: { method: 'scan', endTimeMs } });
  publishEntries(list.getEntries());

  await fillList(context, list, SCAN_DURATION_MS, () => publishEntries(list.getEntries()));

  list.appendUnnamedDevices();
  publishEntries(list.getEntries());
  context.setState(IDLE_STATE);
}

/** Takes the shortest way to a link that the entry allows. */
export async function connectListedDevice(
  context: OperationContext,
  list: DeviceList,
  entry: ListedDevice,
): Promise<void> {
  if (needsPairingFromHost(entry)) return pairFromHost(context, 'discoverable', entry.brand);
  const canDiscoverBluetooth = context.hidDevice.canDiscoverBluetooth();

  if (entry.address !== null) {
    const attempt = await attemptConnection(context, convertToDevice(entry, entry.address));
    // The address in a network record is not always the real one.
    const isAddressUnconfirmed =
      attempt.failure === 'timeout' &&
      !entry.isOnBluetooth &&
      !context.hidDevice.findBondedDevice(entry.address);
    if (!isAddressUnconfirmed || !canDiscoverBluetooth) return superviseLink(context, attempt);
  }

  if (!canDiscoverBluetooth) return pairFromHost(context, 'systemSettings', entry.brand);
  return connectByName(context, list, entry);
}

async function connectByName(
  context: OperationContext,
  list: DeviceList,
  entry: ListedDevice,
): Promise<void> {
  const { clock, setState } = context;
  const name = entry.name ?? '';
  const endTimeMs = clock.getTimeMs() + NAME_SEARCH_TIMEOUT_MS;
  setState({
    status: 'scanning',
    device: null,
    search: { method: 'name', name, brand: entry.brand, endTimeMs },
  });

  let firstMatchTimeMs: number | undefined;
  await fillList(context, list, NAME_SEARCH_TIMEOUT_MS, (stopScan) => {
    if (list.findBluetoothDevicesByName(name).length === 0) return;
    firstMatchTimeMs ??= clock.getTimeMs();
    if (clock.getTimeMs() - firstMatchTimeMs >= AMBIGUITY_WINDOW_MS) stopScan();
  });

  const candidates = list.findBluetoothDevicesByName(name);
  const [device] = candidates;
  if (!device) return setState({ status: 'failed', device: null, reason: 'nameNotFound' });
  if (candidates.length > 1)
    return setState({ status: 'failed', device: null, reason: 'nameAmbiguous', candidates });
  return superviseLink(context, await attemptConnection(context, device));
}
