import {
  encodeGamepadReport,
  getGamepadButtonMask,
  HID_DESCRIPTOR,
  NEUTRAL_GAMEPAD,
  REPORT_IDS,
  type HidDeviceEvents,
} from '../../modules/hid-device/src';

import { DELAYS_MS } from './bluetooth/delays';
import { LIVING_ROOM_TV, RASPBERRY_PI, SAMSUNG_TV, type FakeHost } from './bluetooth/hosts';
import { createFakeBluetooth, type FakeBluetoothOptions } from './createFakeBluetooth';
import { createVirtualClock } from './createVirtualClock';

const { address } = LIVING_ROOM_TV;
const A_PRESSED = encodeGamepadReport({ ...NEUTRAL_GAMEPAD, buttons: getGamepadButtonMask('A') });

function createFixture(options?: FakeBluetoothOptions) {
  const clock = createVirtualClock();
  const bluetooth = createFakeBluetooth(clock, options);
  const { binding } = bluetooth;

  function recordEvents<Name extends keyof HidDeviceEvents>(eventName: Name) {
    const events: HidDeviceEvents[Name][] = [];
    binding.addListener(eventName, (event) => events.push(event));
    return events;
  }

  return { clock, bluetooth, binding, recordEvents };
}

function createRegisteredFixture(hostChanges: Partial<FakeHost> = {}) {
  const fixture = createFixture({ hosts: [{ ...LIVING_ROOM_TV, isBonded: true, ...hostChanges }] });
  fixture.binding.openProfile();
  fixture.clock.advanceByMs(DELAYS_MS.profileProxy);
  fixture.binding.registerApp(HID_DESCRIPTOR);
  fixture.clock.advanceByMs(DELAYS_MS.registration);
  return fixture;
}

function createConnectedFixture() {
  const fixture = createRegisteredFixture();
  fixture.binding.connect(address);
  fixture.clock.advanceByMs(1000);
  return fixture;
}

test('delivers no event during the call that causes it', () => {
  const { binding, recordEvents } = createRegisteredFixture();
  const events = recordEvents('onConnectionStateChanged');

  binding.connect(address);

  expect(events).toEqual([]);
});

test.each([
  ['accept', ['connecting', 'connected']],
  ['refuse', ['connecting', 'disconnected']],
  ['refuseAfterConnect', ['connecting', 'connected', 'disconnected']],
  ['ignore', ['connecting']],
] as const)('a host with the answer %s gives the states %j', (connectAnswer, expectedStates) => {
  const { clock, binding, recordEvents } = createRegisteredFixture({ connectAnswer });
  const events = recordEvents('onConnectionStateChanged');

  binding.connect(address);
  clock.advanceByMs(60_000);

  expect(events.map(({ state }) => state)).toEqual(expectedStates);
});

test('a page timeout opens no ACL link', () => {
  const { clock, bluetooth, binding, recordEvents } = createRegisteredFixture({ isBluetoothOn: false });
  const aclEvents = recordEvents('onAclStateChanged');

  binding.connect(address);
  clock.advanceByMs(DELAYS_MS.pageTimeout);

  expect(bluetooth.getStatus().connectionState).toBe('disconnected');
  expect(aclEvents).toEqual([]);
});

test('drops a connect during a pending attempt although it returns true', () => {
  const { bluetooth, binding } = createRegisteredFixture();
  binding.connect(address);

  expect(binding.connect(RASPBERRY_PI.address)).toBe(true);
  expect(bluetooth.getStatus()).toMatchObject({ hostAddress: address, droppedConnectCount: 1 });
});

test('removes the registration when Bluetooth goes off', () => {
  const { bluetooth } = createConnectedFixture();

  bluetooth.updatePhone({ adapterState: 'off' });

  expect(bluetooth.getStatus()).toMatchObject({ isRegistered: false, connectionState: 'disconnected' });
});

test('removes the registration in the background without the foreground service', () => {
  const { bluetooth } = createConnectedFixture();

  bluetooth.updatePhone({ isInForeground: false });

  expect(bluetooth.getStatus().isRegistered).toBe(false);
});

test('keeps the link in the background with the foreground service', () => {
  const { bluetooth, binding } = createConnectedFixture();
  binding.startForegroundService('Connected');

  bluetooth.updatePhone({ isInForeground: false });

  expect(bluetooth.getStatus().connectionState).toBe('connected');
});

test('never delivers the proxy on a phone without the profile', () => {
  const { clock, binding, recordEvents } = createFixture({ phone: { hasHidProfile: false } });
  const events = recordEvents('onProfileStateChanged');

  binding.openProfile();
  clock.advanceByMs(60_000);

  expect(events).toEqual([]);
});

test('reports a late name in a second event without a signal strength', () => {
  const { clock, binding, recordEvents } = createFixture({ hosts: [RASPBERRY_PI] });
  const events = recordEvents('onDeviceFound');

  binding.startDiscovery();
  clock.advanceByMs(DELAYS_MS.inquiry);

  expect(events).toMatchObject([
    { name: null, rssi: RASPBERRY_PI.rssi },
    { name: 'raspberrypi', rssi: null },
  ]);
});

test('starts no inquiry below API level 31', () => {
  const { binding } = createFixture({ phone: { apiLevel: 30 } });

  expect(binding.startDiscovery()).toBe(false);
});

test('lets a host pair only while the phone is discoverable', async () => {
  const { clock, bluetooth, binding } = createFixture();
  expect(bluetooth.pairFromHost(SAMSUNG_TV.address)).toBe(false);

  void binding.requestDiscoverable(120);
  await clock.advanceByMsAsync(DELAYS_MS.systemDialog);
  bluetooth.pairFromHost(SAMSUNG_TV.address);
  clock.advanceByMs(DELAYS_MS.pairing);

  expect(binding.getBondedDevices()).toMatchObject([{ address: SAMSUNG_TV.address }]);
});

test('removes the bond after a virtual cable unplug', () => {
  const { bluetooth, binding } = createConnectedFixture();

  bluetooth.unplugVirtualCable();

  expect(binding.getBondedDevices()).toEqual([]);
});

test('discards reports during congestion', () => {
  const { bluetooth, binding } = createConnectedFixture();
  bluetooth.updatePhone({ isCongested: true });

  binding.sendReport(address, REPORT_IDS.gamepad, A_PRESSED);

  expect(bluetooth.reports).toEqual([]);
});

test('the host releases a held button when the link drops', () => {
  const { bluetooth, binding } = createConnectedFixture();
  binding.sendReport(address, REPORT_IDS.gamepad, A_PRESSED);

  bluetooth.dropLink();

  expect(bluetooth.getTvState()).toMatchObject({ buttons: [], buttonPressCounts: { A: 1 } });
});
