import type { BondState, HidDeviceBinding } from '../../../modules/hid-device/src';

import type { FakeAcl } from './createFakeAcl';
import { createTimerGroup } from './createTimerGroup';
import { DELAYS_MS } from './delays';
import type { Environment } from './Environment';
import { DEVICE_CLASSES, getDeviceRecord, type FakeHost } from './hosts';
import { canUseAdapter } from './phone';

export type FakeBonding = {
  binding: Pick<HidDeviceBinding, 'getBondedDevices' | 'createBond'>;
  getBondingAddress(): string | null;
  /** Starts a pairing that the host initiates. False while another one runs. */
  acceptIncomingPairing(host: FakeHost): boolean;
  /** Ends the running pairing, if any. */
  finishPairing(isAccepted: boolean): void;
  removeBond(host: FakeHost): void;
};

export function createFakeBonding(environment: Environment, acl: FakeAcl): FakeBonding {
  const { clock, events, phone, hostsByAddress } = environment;
  const timers = createTimerGroup(clock);
  let bondingAddress: string | null = null;

  function setBondState(address: string, state: BondState): void {
    const host = hostsByAddress.get(address);
    if (host) host.isBonded = state === 'bonded';
    const record = host
      ? getDeviceRecord(host)
      : { address, name: null, deviceClass: DEVICE_CLASSES.unknown };
    events.emit('onBondStateChanged', { ...record, state });
  }

  function startPairing(address: string): boolean {
    if (bondingAddress !== null) return false;
    bondingAddress = address;
    setBondState(address, 'bonding');
    return true;
  }

  function finishPairing(isAccepted: boolean): void {
    if (bondingAddress === null) return;
    timers.cancelAll();
    setBondState(bondingAddress, isAccepted ? 'bonded' : 'none');
    acl.closeWhenIdle(bondingAddress);
    bondingAddress = null;
  }

  function scheduleAnswer({ pairingAnswer }: FakeHost): void {
    if (pairingAnswer === 'pending') return;
    timers.start(DELAYS_MS.pairing, () => finishPairing(pairingAnswer === 'accept'));
  }

  return {
    binding: {
      getBondedDevices() {
        if (!canUseAdapter(phone)) return [];
        return [...hostsByAddress.values()].filter((host) => host.isBonded).map(getDeviceRecord);
      },
      createBond(address) {
        if (!canUseAdapter(phone) || hostsByAddress.get(address)?.isBonded) return false;
        if (!startPairing(address)) return false;
        acl.page(address, timers, { onReached: scheduleAnswer, onTimeout: () => finishPairing(false) });
        return true;
      },
    },
    getBondingAddress: () => bondingAddress,
    acceptIncomingPairing(host) {
      if (!startPairing(host.address)) return false;
      acl.open(host.address);
      scheduleAnswer(host);
      return true;
    },
    finishPairing,
    removeBond(host) {
      if (host.isBonded) setBondState(host.address, 'none');
    },
  };
}
