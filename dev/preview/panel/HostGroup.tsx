import { useState, type ReactElement } from 'react';

import type { ConnectAnswer, PairingAnswer } from '../../fakes/bluetooth/hosts';
import type { FakeBluetooth } from '../../fakes/createFakeBluetooth';
import { usePolledData } from '../usePolledValue';

import { Action, ActionRow, Group, Select, Switch } from './fields';
import styles from './panel.module.css';

const PAIRING_ANSWER_LABELS: Record<PairingAnswer, string> = {
  accept: 'Accepts',
  reject: 'Rejects',
  pending: 'Waits for you',
};

const CONNECT_ANSWER_LABELS: Record<ConnectAnswer, string> = {
  accept: 'Accepts',
  refuse: 'Refuses',
  refuseAfterConnect: 'Drops at once',
  ignore: 'Never answers',
  keyMissing: 'Lost the pairing',
};

export function HostGroup({ bluetooth }: { bluetooth: FakeBluetooth }): ReactElement {
  const hosts = usePolledData(bluetooth.getHosts);
  const status = usePolledData(bluetooth.getStatus);
  const [selectedAddress, setSelectedAddress] = useState<string>();
  const host = hosts.find(({ address }) => address === selectedAddress) ?? hosts[0];

  if (!host) {
    return (
      <Group title="Nearby device">
        <p className={styles.hint}>No device is nearby. Restart with the default devices to get them back.</p>
      </Group>
    );
  }

  const { address } = host;
  const isConnected = status.connectionState === 'connected' && status.hostAddress === address;
  const canConnect = host.isBonded && status.isRegistered && status.connectionState === 'disconnected';

  return (
    <Group title="Nearby device">
      <Select
        label="Device"
        labelsByValue={Object.fromEntries(
          hosts.map((option) => [option.address, option.name ?? option.address]),
        )}
        value={address}
        onChange={setSelectedAddress}
      />
      <Switch
        label="Its Bluetooth is on"
        isOn={host.isBluetoothOn}
        onChange={(isBluetoothOn) => bluetooth.updateHost(address, { isBluetoothOn })}
      />
      <Switch
        label="Discoverable"
        isOn={host.isDiscoverable}
        onChange={(isDiscoverable) => bluetooth.updateHost(address, { isDiscoverable })}
      />
      <Switch
        label="Paired"
        isOn={host.isBonded}
        onChange={(isBonded) => bluetooth.updateHost(address, { isBonded })}
      />
      <Switch
        label="Boot protocol"
        isOn={isConnected && status.isBootProtocol}
        disabled={!isConnected}
        onChange={bluetooth.setBootProtocol}
      />
      <Select
        label="Pairing"
        labelsByValue={PAIRING_ANSWER_LABELS}
        value={host.pairingAnswer}
        onChange={(pairingAnswer) => bluetooth.updateHost(address, { pairingAnswer })}
      />
      <Select
        label="Connection"
        labelsByValue={CONNECT_ANSWER_LABELS}
        value={host.connectAnswer}
        onChange={(connectAnswer) => bluetooth.updateHost(address, { connectAnswer })}
      />
      <ActionRow>
        <Action
          label="Pair from it"
          disabled={!host.isBluetoothOn || !status.isPhoneDiscoverable}
          onClick={() => bluetooth.pairFromHost(address)}
        />
        <Action
          label="Connect from it"
          disabled={!host.isBluetoothOn || !canConnect}
          onClick={() => bluetooth.connectFromHost(address)}
        />
        <Action label="Close link" disabled={!isConnected} onClick={bluetooth.disconnectFromHost} />
        <Action label="Unpair from it" disabled={!isConnected} onClick={bluetooth.unplugVirtualCable} />
        <Action
          label="Pair in Android's settings"
          disabled={host.isBonded}
          onClick={() => bluetooth.binding.createBond(address)}
        />
      </ActionRow>
      {status.bondingAddress === address && host.pairingAnswer === 'pending' && (
        <ActionRow>
          <Action label="Accept pairing" onClick={() => bluetooth.answerPairing(true)} />
          <Action label="Reject pairing" onClick={() => bluetooth.answerPairing(false)} />
        </ActionRow>
      )}
    </Group>
  );
}
