import type { Clock } from '../../modules/hid-device/src';

import { createEventEmitter } from './bluetooth/createEventEmitter';
import { createFakeAcl } from './bluetooth/createFakeAcl';
import { createFakeBonding } from './bluetooth/createFakeBonding';
import { createFakeChannel } from './bluetooth/createFakeChannel';
import { createFakeDiscovery } from './bluetooth/createFakeDiscovery';
import { createFakeProfile } from './bluetooth/createFakeProfile';
import { createFakeSystemUi } from './bluetooth/createFakeSystemUi';
import { createFakeTimers } from './bluetooth/createFakeTimers';
import { createReportRecorder } from './bluetooth/createReportRecorder';
import type { Environment } from './bluetooth/Environment';
import type { FakeBluetooth, FakeBluetoothOptions } from './bluetooth/FakeBluetooth';
import { DEFAULT_HOSTS, type FakeHost } from './bluetooth/hosts';
import { DEFAULT_PHONE, isPermitted, type FakePhone } from './bluetooth/phone';

export type * from './bluetooth/FakeBluetooth';

/** A `HidDeviceBinding` that behaves like Android's Bluetooth stack, with the hosts around the phone. */
export function createFakeBluetooth(clock: Clock, options: FakeBluetoothOptions = {}): FakeBluetooth {
  const events = createEventEmitter(clock);
  const phone = { ...DEFAULT_PHONE, ...options.phone };
  const hostsByAddress = new Map<string, FakeHost>();
  const environment: Environment = { clock, events, phone, hostsByAddress };

  const timers = createFakeTimers(environment);
  const systemUi = createFakeSystemUi(environment, updatePhone);
  const discovery = createFakeDiscovery(environment);
  const recorder = createReportRecorder(environment);
  const acl = createFakeAcl(environment);
  const bonding = createFakeBonding(environment, acl);
  const channel = createFakeChannel(environment, acl, {
    onOpen: recorder.deliverHeldReport,
    onClose: recorder.releaseAll,
  });
  const profile = createFakeProfile(environment, channel, recorder.setDescriptor);

  const repliesByReportId = new Map<number, number[]>();
  const droppedAddresses = new Set<string>();
  let isGestureExclusionEnabled = false;

  function addHosts(hosts: FakeHost[]): void {
    for (const host of hosts) hostsByAddress.set(host.address, { ...host });
  }

  function getHost(address: string): FakeHost {
    const host = hostsByAddress.get(address);
    if (!host) throw new RangeError(`no fake host has the address ${address}`);
    return host;
  }

  function updatePhone(changes: Partial<FakePhone>): void {
    const previousAdapterState = phone.adapterState;
    Object.assign(phone, changes);
    profile.applyPhoneState();
    if (phone.adapterState === previousAdapterState) return;
    if (phone.adapterState !== 'on') {
      discovery.binding.cancelDiscovery();
      bonding.finishPairing(false);
      acl.closeAll();
      systemUi.stopBeingDiscoverable();
    }
    // The adapter's event comes last: Android stops the profiles before it reports STATE_OFF.
    events.emit('onAdapterStateChanged', { state: phone.adapterState });
  }

  function updateHost(address: string, changes: Partial<FakeHost>): void {
    const host = getHost(address);
    const losesLink =
      (host.isBluetoothOn && changes.isBluetoothOn === false) ||
      (host.isBonded && changes.isBonded === false);
    if (losesLink) {
      if (channel.getState().address === address) channel.close();
      if (bonding.getBondingAddress() === address) bonding.finishPairing(false);
      acl.close(address);
    }
    if (changes.isBonded === false) bonding.removeBond(host);
    Object.assign(host, changes);
  }

  addHosts(options.hosts ?? DEFAULT_HOSTS);

  return {
    binding: {
      ...timers.binding,
      ...systemUi.binding,
      ...discovery.binding,
      ...bonding.binding,
      ...profile.binding,
      addListener: events.addListener,
      getApiLevel: () => phone.apiLevel,
      getAdapterState: () => phone.adapterState,
      getAdapterName: () =>
        isPermitted(phone) && phone.adapterState !== 'absent' ? phone.adapterName : null,
      sendReport: (address, reportId, payload) =>
        recorder.recordReport(address, reportId, payload, channel.getState()),
      setGetReportReply(reportId, payload) {
        repliesByReportId.set(reportId, Array.from(payload));
      },
      setGestureExclusion(isEnabled) {
        isGestureExclusionEnabled = isEnabled;
      },
    },

    getPhone: () => phone,
    updatePhone,
    removeTask: () => events.emit('onTaskRemoved', {}),

    getHosts: () => [...hostsByAddress.values()],
    addHosts,
    updateHost,
    answerPairing: bonding.finishPairing,
    pairFromHost(address) {
      const host = getHost(address);
      return host.isBluetoothOn && systemUi.isPhoneDiscoverable() && bonding.acceptIncomingPairing(host);
    },
    connectFromHost(address) {
      const { isBluetoothOn, isBonded } = getHost(address);
      return isBluetoothOn && isBonded && profile.isRegistered() && channel.acceptIncomingConnection(address);
    },

    disconnectFromHost: channel.close,
    dropLink() {
      const { address } = channel.getState();
      if (address === null || !hostsByAddress.has(address)) return;
      droppedAddresses.add(address);
      updateHost(address, { isBluetoothOn: false });
    },
    restoreLink() {
      for (const address of droppedAddresses) updateHost(address, { isBluetoothOn: true });
      droppedAddresses.clear();
    },
    unplugVirtualCable() {
      const { address, state } = channel.getState();
      if (address === null || state !== 'connected') return;
      channel.close();
      events.emit('onVirtualCableUnplug', { address });
      updateHost(address, { isBonded: false });
    },
    setBootProtocol: channel.setBootProtocol,

    getStatus() {
      const { address, state, isBootProtocol, droppedConnectCount } = channel.getState();
      return {
        isRegistered: profile.isRegistered(),
        isDiscovering: discovery.isDiscovering(),
        isNetworkDiscovering: discovery.isNetworkDiscovering(),
        isPhoneDiscoverable: systemUi.isPhoneDiscoverable(),
        isServiceRunning: profile.getNotificationTitle() !== null,
        notificationTitle: profile.getNotificationTitle(),
        isGestureExclusionEnabled,
        bondingAddress: bonding.getBondingAddress(),
        connectionState: state,
        hostAddress: address,
        isBootProtocol,
        droppedConnectCount,
        listenerCount: events.getListenerCount(),
        timerCount: timers.getPendingTimerCount(),
      };
    },
    getDescriptor: recorder.getDescriptor,
    getReportReply: (reportId) => repliesByReportId.get(reportId),
    getTvState: recorder.getTvState,
    reports: recorder.reports,
    sentReports: recorder.sentReports,
    openedSystemScreens: systemUi.openedScreens,
  };
}
