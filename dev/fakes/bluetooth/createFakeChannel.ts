import type { ProfileConnectionState } from '../../../modules/hid-device/src';

import type { FakeAcl } from './createFakeAcl';
import { createTimerGroup } from './createTimerGroup';
import { DELAYS_MS } from './delays';
import type { Environment } from './Environment';
import type { FakeHost } from './hosts';
import { KEY_MISSING_API_LEVEL } from './phone';

export type ChannelState = {
  /** The host of the current or the most recent connection or attempt. */
  address: string | null;
  state: ProfileConnectionState;
  isBootProtocol: boolean;
  /** Calls of `connect` that were dropped because the channel was in use. */
  droppedConnectCount: number;
};

/** The profile's single HID channel. */
export type FakeChannel = {
  getState(): ChannelState;
  connect(address: string): void;
  /** False while the channel is in use. */
  acceptIncomingConnection(address: string): boolean;
  /** An orderly close, which also cancels a pending attempt. */
  disconnect(): void;
  /** Reports DISCONNECTED at once, without DISCONNECTING. */
  close(): void;
  setBootProtocol(isBootProtocol: boolean): void;
};

type ChannelCallbacks = { onOpen(channel: ChannelState): void; onClose(): void };

export function createFakeChannel(
  environment: Environment,
  acl: FakeAcl,
  { onOpen, onClose }: ChannelCallbacks,
): FakeChannel {
  const { clock, events, phone } = environment;
  const timers = createTimerGroup(clock);
  const channel: ChannelState = {
    address: null,
    state: 'disconnected',
    isBootProtocol: false,
    droppedConnectCount: 0,
  };

  function setState(address: string, state: ProfileConnectionState): void {
    channel.address = address;
    channel.state = state;
    events.emit('onConnectionStateChanged', { address, state });
    if (state === 'connected') onOpen(channel);
  }

  function close(): void {
    if (channel.address === null || channel.state === 'disconnected') return;
    timers.cancelAll();
    channel.isBootProtocol = false;
    setState(channel.address, 'disconnected');
    acl.closeWhenIdle(channel.address);
    onClose();
  }

  function answerConnect({ address, connectAnswer, isBonded }: FakeHost): void {
    switch (isBonded ? connectAnswer : 'refuse') {
      case 'accept':
        return setState(address, 'connected');
      case 'refuse':
        return close();
      case 'refuseAfterConnect':
        setState(address, 'connected');
        return timers.start(DELAYS_MS.refusalAfterConnect, close);
      case 'keyMissing':
        if (phone.apiLevel >= KEY_MISSING_API_LEVEL) events.emit('onKeyMissing', { address });
        return close();
      case 'ignore':
        return;
    }
  }

  return {
    getState: () => channel,
    connect(address) {
      if (channel.state !== 'disconnected') {
        channel.droppedConnectCount++;
        return;
      }
      setState(address, 'connecting');
      acl.page(address, timers, {
        onReached: (host) => timers.start(DELAYS_MS.channelSetup, () => answerConnect(host)),
        onTimeout: close,
      });
    },
    acceptIncomingConnection(address) {
      if (channel.state !== 'disconnected') return false;
      acl.open(address);
      setState(address, 'connected');
      return true;
    },
    disconnect() {
      if (channel.address === null || channel.state === 'disconnected') return;
      if (channel.state === 'disconnecting') return;
      timers.cancelAll();
      setState(channel.address, 'disconnecting');
      timers.start(DELAYS_MS.channelClose, close);
    },
    close,
    setBootProtocol(isBootProtocol) {
      if (channel.address === null || channel.state !== 'connected') return;
      channel.isBootProtocol = isBootProtocol;
      events.emit('onProtocolChanged', { address: channel.address, isBootProtocol });
    },
  };
}
