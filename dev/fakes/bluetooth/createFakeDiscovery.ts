import type { HidDeviceBinding, NetworkServiceRecord } from '../../../modules/hid-device/src';

import { createTimerGroup, type TimerGroup } from './createTimerGroup';
import { DELAYS_MS } from './delays';
import type { Environment } from './Environment';
import { getDeviceRecord, type FakeHost } from './hosts';
import { canUseAdapter, NEARBY_DEVICES_API_LEVEL } from './phone';

export type FakeDiscovery = {
  binding: Pick<
    HidDeviceBinding,
    'startDiscovery' | 'cancelDiscovery' | 'startNetworkDiscovery' | 'stopNetworkDiscovery'
  >;
  isDiscovering(): boolean;
  isNetworkDiscovering(): boolean;
};

/** Repeats `poll`, so that a host which appears during a discovery is found too. */
function startPolling(timers: TimerGroup, poll: () => void): void {
  timers.start(DELAYS_MS.discoveryInterval, () => {
    poll();
    startPolling(timers, poll);
  });
}

export function createFakeDiscovery({ clock, events, phone, hostsByAddress }: Environment): FakeDiscovery {
  const inquiryTimers = createTimerGroup(clock);
  const networkTimers = createTimerGroup(clock);
  let isDiscovering = false;
  let isNetworkDiscovering = false;

  function reportHost(host: FakeHost): void {
    const record = getDeviceRecord(host);
    const hasLateName = host.nameDelayMs > 0 && host.name !== null;
    events.emit('onDeviceFound', { ...record, name: hasLateName ? null : host.name, rssi: host.rssi });
    if (hasLateName) {
      inquiryTimers.start(host.nameDelayMs, () => events.emit('onDeviceFound', { ...record, rssi: null }));
    }
  }

  function startDiscovery(): boolean {
    // Below API level 31 an inquiry needs the location permission, which the app does not declare.
    if (!canUseAdapter(phone) || phone.apiLevel < NEARBY_DEVICES_API_LEVEL) return false;
    if (isDiscovering) return true;
    isDiscovering = true;
    const reportedHosts = new Set<FakeHost>();
    startPolling(inquiryTimers, () => {
      for (const host of hostsByAddress.values()) {
        if (!host.isBluetoothOn || !host.isDiscoverable || reportedHosts.has(host)) continue;
        reportedHosts.add(host);
        reportHost(host);
      }
    });
    inquiryTimers.start(DELAYS_MS.inquiry, finishDiscovery);
    return true;
  }

  function finishDiscovery(): void {
    if (!isDiscovering) return;
    isDiscovering = false;
    inquiryTimers.cancelAll();
    events.emit('onDiscoveryFinished', {});
  }

  function startNetworkDiscovery(serviceTypes: string[]): void {
    networkTimers.cancelAll();
    isNetworkDiscovering = true;
    const reportedServices = new Set<NetworkServiceRecord>();
    startPolling(networkTimers, () => {
      if (!phone.hasWifi) return;
      for (const service of [...hostsByAddress.values()].flatMap((host) => host.networkServices)) {
        if (!serviceTypes.includes(service.serviceType) || reportedServices.has(service)) continue;
        reportedServices.add(service);
        events.emit('onNetworkServiceFound', service);
      }
    });
  }

  function stopNetworkDiscovery(): void {
    networkTimers.cancelAll();
    isNetworkDiscovering = false;
  }

  return {
    binding: {
      startDiscovery,
      cancelDiscovery: finishDiscovery,
      startNetworkDiscovery,
      stopNetworkDiscovery,
    },
    isDiscovering: () => isDiscovering,
    isNetworkDiscovering: () => isNetworkDiscovering,
  };
}
