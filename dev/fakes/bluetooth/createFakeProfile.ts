import type { HidDeviceBinding } from '../../../modules/hid-device/src';

import type { FakeChannel } from './createFakeChannel';
import { createTimerGroup } from './createTimerGroup';
import { DELAYS_MS } from './delays';
import type { Environment } from './Environment';
import { canUseAdapter } from './phone';

/** The profile proxy, the app's registration, and the foreground service on which the registration depends. */
export type FakeProfile = {
  binding: Pick<
    HidDeviceBinding,
    | 'openProfile'
    | 'registerApp'
    | 'unregisterApp'
    | 'connect'
    | 'disconnect'
    | 'startForegroundService'
    | 'stopForegroundService'
  >;
  isRegistered(): boolean;
  /** Null while the foreground service is stopped. */
  getNotificationTitle(): string | null;
  /** Opens or closes the proxy and removes the registration, as the phone's state now requires. */
  applyPhoneState(): void;
};

export function createFakeProfile(
  { clock, events, phone, hostsByAddress }: Environment,
  channel: FakeChannel,
  onRegister: (descriptor: Uint8Array) => void,
): FakeProfile {
  const proxyTimers = createTimerGroup(clock);
  const registrationTimers = createTimerGroup(clock);
  let proxyState: 'unrequested' | 'requested' | 'open' = 'unrequested';
  let registrationState: 'none' | 'pending' | 'registered' | 'closing' = 'none';
  // Android accepts `unregisterApp` once for each `registerApp`, whether or not the stack can act on it.
  let canUnregister = false;
  let notificationTitle: string | null = null;

  function hasForegroundImportance(): boolean {
    return phone.isInForeground || notificationTitle !== null;
  }

  function canUseProxy(): boolean {
    return proxyState === 'open' && canUseAdapter(phone);
  }

  function scheduleProxyDelivery(): void {
    if (!phone.hasHidProfile || phone.adapterState !== 'on') return;
    proxyTimers.cancelAll();
    proxyTimers.start(DELAYS_MS.profileProxy, () => {
      proxyState = 'open';
      events.emit('onProfileStateChanged', { isOpen: true });
    });
  }

  function closeProxy(): void {
    proxyTimers.cancelAll();
    removeRegistration();
    if (proxyState !== 'open') return;
    // The Kotlin module closes the proxy, so it returns only after another `openProfile`.
    proxyState = 'unrequested';
    events.emit('onProfileStateChanged', { isOpen: false });
  }

  function removeRegistration(): void {
    if (registrationState === 'none') return;
    registrationTimers.cancelAll();
    registrationState = 'none';
    channel.close();
    events.emit('onAppStatusChanged', { isRegistered: false });
  }

  function unregisterApp(): boolean {
    if (!canUseProxy() || !canUnregister || registrationState === 'none') return false;
    canUnregister = false;
    // The stack ignores the request until it has completed the registration.
    if (registrationState !== 'registered') return true;
    const { address, state } = channel.getState();
    if (address !== null && state !== 'disconnected' && !hostsByAddress.get(address)?.isBluetoothOn) {
      registrationState = 'closing';
      registrationTimers.start(DELAYS_MS.unregistrationWithoutHost, removeRegistration);
    } else {
      removeRegistration();
    }
    return true;
  }

  function applyPhoneState(): void {
    if (phone.adapterState !== 'on' || !phone.hasHidProfile) closeProxy();
    else if (proxyState === 'requested') scheduleProxyDelivery();
    if (!hasForegroundImportance()) removeRegistration();
  }

  return {
    binding: {
      openProfile() {
        if (proxyState === 'unrequested') proxyState = 'requested';
        scheduleProxyDelivery();
      },
      registerApp(descriptor) {
        canUnregister = true;
        const isProfileInUse = registrationState !== 'none' || phone.isProfileHeldByOtherApp;
        if (!canUseProxy() || isProfileInUse || !hasForegroundImportance()) return false;
        registrationState = 'pending';
        onRegister(descriptor);
        registrationTimers.start(DELAYS_MS.registration, () => {
          registrationState = 'registered';
          events.emit('onAppStatusChanged', { isRegistered: true });
        });
        return !phone.hasFalseRegisterResult;
      },
      unregisterApp,
      connect(address) {
        if (!canUseProxy() || registrationState !== 'registered') return false;
        channel.connect(address);
        return true;
      },
      disconnect(address) {
        if (!canUseProxy() || registrationState !== 'registered') return false;
        if (channel.getState().address === address) channel.disconnect();
        return true;
      },
      startForegroundService(title) {
        if (!hasForegroundImportance()) return false;
        notificationTitle = title;
        return true;
      },
      stopForegroundService() {
        notificationTitle = null;
        if (!hasForegroundImportance()) removeRegistration();
      },
    },
    isRegistered: () => registrationState === 'registered',
    getNotificationTitle: () => notificationTitle,
    applyPhoneState,
  };
}
