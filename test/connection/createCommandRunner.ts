import type { FakePhone } from '../../dev/fakes/bluetooth/phone';
import { createFakeActivity } from '../../dev/fakes/createFakeActivity';
import { createFakeBluetooth } from '../../dev/fakes/createFakeBluetooth';
import { createVirtualClock } from '../../dev/fakes/createVirtualClock';
import { createClock, createHidDevice } from '../../modules/hid-device/src';
import { createConnection } from '../../src/connection/createConnection';
import type { ListedDevice } from '../../src/connection/listedDevice';

import { createSavedDevice } from './devices';
import { RANDOM_TEST_HOSTS, type Command } from './randomCommands';

/** Applies commands to a connection, and keeps its own record of the hosts that the player has chosen. */
export function createCommandRunner(phone: Partial<FakePhone>) {
  const virtualClock = createVirtualClock();
  const bluetooth = createFakeBluetooth(virtualClock, { phone, hosts: RANDOM_TEST_HOSTS });
  const { binding } = bluetooth;
  const activity = createFakeActivity(bluetooth);
  const clock = createClock(binding);
  const hidDevice = createHidDevice(binding, clock);
  const connection = createConnection({ binding, hidDevice, clock, activity, getSavedDevices: () => [] });

  let rows: readonly ListedDevice[] = [];
  let chosenAddresses = new Set<string>();
  let choosesByBonding = false;

  connection.onListedDevices((devices) => (rows = devices));
  binding.addListener('onBondStateChanged', ({ address, state }) => {
    if (choosesByBonding && state !== 'none') chosenAddresses.add(address);
  });

  function chooseHosts(addresses: string[], byBonding = false): void {
    chosenAddresses = new Set(addresses);
    choosesByBonding = byBonding;
  }

  function selectRow(row: ListedDevice): void {
    const namesakes = RANDOM_TEST_HOSTS.filter(({ name }) => name === row.name).map(({ address }) => address);
    const bondsOutsideApp = !row.isPaired && (row.brand === 'samsung' || bluetooth.getPhone().apiLevel < 31);
    chooseHosts(row.isOnBluetooth && row.address !== null ? [row.address] : namesakes, bondsOutsideApp);
    connection.connectListedDevice(row);
  }

  function applyCommand(command: Command): unknown {
    const { address, rowIndex } = command;
    const row = rows[rowIndex];
    switch (command.type) {
      case 'startScan':
        chooseHosts([]);
        return connection.startScan();
      case 'disconnect':
        chooseHosts([]);
        return connection.disconnect();
      case 'connect':
        chooseHosts([address]);
        return connection.connect(createSavedDevice({ address, name: null }));
      case 'selectRow':
        return row && selectRow(row);
      case 'makeDiscoverable':
      case 'pairInSettings':
        chooseHosts([], true);
        return connection.pairFromHost(
          command.type === 'makeDiscoverable' ? 'discoverable' : 'systemSettings',
        );
      case 'stopScan':
      case 'retry':
        return connection[command.type]();
      case 'resolveBlocker':
        connection.availabilityMonitor.recheckSupport();
        return connection.availabilityMonitor.requestPermission().then(binding.requestEnable);
      case 'pairFromHost':
      case 'connectFromHost':
        return bluetooth[command.type](address);
      case 'disconnectFromHost':
      case 'dropLink':
      case 'restoreLink':
      case 'unplugVirtualCable':
      case 'removeTask':
        return bluetooth[command.type]();
      case 'acceptPairing':
        return bluetooth.answerPairing(true);
      case 'toggleForeground':
        return activity.setForeground(!activity.isInForeground());
      case 'showAllHosts':
        return RANDOM_TEST_HOSTS.forEach((host) =>
          bluetooth.updateHost(host.address, { isDiscoverable: true }),
        );
      case 'updateHost':
        return bluetooth.updateHost(address, command.changes);
      case 'updatePhone':
        return bluetooth.updatePhone(command.changes);
    }
  }

  return {
    connection,
    hidDevice,
    bluetooth,
    applyCommand,
    advanceByMs: virtualClock.advanceByMsAsync,
    isChosen: (address: string) => chosenAddresses.has(address),
  };
}

export type CommandRunner = ReturnType<typeof createCommandRunner>;
