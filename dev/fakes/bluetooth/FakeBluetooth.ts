import type { HidDeviceBinding, ProfileConnectionState } from '../../../modules/hid-device/src';
import type { TvState } from '../../tv/tvState';

import type { SystemScreen } from './createFakeSystemUi';
import type { ReceivedReport, SentReport } from './createReportRecorder';
import type { FakeHost } from './hosts';
import type { FakePhone } from './phone';

/** Plain data, so that a browser test can pass it to the page. */
export type FakeBluetoothOptions = { phone?: Partial<FakePhone>; hosts?: FakeHost[] };

export type FakeBluetoothStatus = {
  isRegistered: boolean;
  isDiscovering: boolean;
  isNetworkDiscovering: boolean;
  isPhoneDiscoverable: boolean;
  isServiceRunning: boolean;
  notificationTitle: string | null;
  isGestureExclusionEnabled: boolean;
  bondingAddress: string | null;
  connectionState: ProfileConnectionState;
  /** The host of the current or the most recent connection or attempt. */
  hostAddress: string | null;
  isBootProtocol: boolean;
  /** Calls of `connect` that Android would drop, because an attempt or a connection existed. */
  droppedConnectCount: number;
  listenerCount: number;
  /** Pending timers that the app started through the binding. */
  timerCount: number;
};

/** A function that takes an `address` throws when no host has it. */
export type FakeBluetooth = {
  binding: HidDeviceBinding;

  getPhone(): Readonly<FakePhone>;
  /** Applies the changes with their consequences, such as the loss of the registration. */
  updatePhone(changes: Partial<FakePhone>): void;
  /** The player swipes the app out of the recent apps. */
  removeTask(): void;

  getHosts(): Readonly<FakeHost>[];
  addHosts(hosts: FakeHost[]): void;
  /** Switching `isBluetoothOn` off drops the host's link. Clearing `isBonded` removes the phone's bond. */
  updateHost(address: string, changes: Partial<Omit<FakeHost, 'address'>>): void;
  /** Answers a pairing that a host with the answer `pending` left open. */
  answerPairing(isAccepted: boolean): void;
  /** The player picks the phone in the host's menu. False unless the phone is discoverable. */
  pairFromHost(address: string): boolean;
  /** False unless the host is bonded, the app is registered and the channel is free. */
  connectFromHost(address: string): boolean;

  /** The most recent host closes the HID channel and stays reachable. */
  disconnectFromHost(): void;
  /** The most recent host's Bluetooth goes off: DISCONNECTED, then the ACL event. */
  dropLink(): void;
  /** Switches the Bluetooth of every host that `dropLink` switched off on again. */
  restoreLink(): void;
  /** The connected host unpairs the phone: DISCONNECTED, the unplug event, then the bond's removal. */
  unplugVirtualCable(): void;
  setBootProtocol(isBootProtocol: boolean): void;

  getStatus(): FakeBluetoothStatus;
  /** The most recently registered descriptor; empty before the first registration. */
  getDescriptor(): number[];
  /** What a host's GET_REPORT request for `reportId` would receive. */
  getReportReply(reportId: number): number[] | undefined;
  /** The input that the hosts have decoded from `reports`. */
  getTvState(): TvState;
  /** Every report that a host received. */
  reports: ReceivedReport[];
  /** Every call of `sendReport`, whether or not it reached a host. */
  sentReports: SentReport[];
  openedSystemScreens: SystemScreen[];
};
