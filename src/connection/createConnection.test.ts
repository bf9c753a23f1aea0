import * as fc from 'fast-check';

import type { FakePhone } from '../../dev/fakes/bluetooth/phone';
import { NEUTRAL_GAMEPAD, PROFILE_TIMEOUT_MS } from '../../modules/hid-device/src';
import { createCommandRunner, type CommandRunner } from '../../test/fixtures/createCommandRunner';
import { commandSequences, initialPhones, type Command } from '../../test/fixtures/randomCommands';

import { needsRegistration, type ConnectionState, type ConnectionStatus } from './connectionState';

const RUN_COUNT = 2000;
const TEST_TIMEOUT_MS = 600_000;
/** Longer than any chain of timeouts. */
const SETTLING_DURATION_MS = 600_000;
/** The fake's channel closes within this time. */
const CLOSING_DURATION_MS = 100;

/** The player can scan, connect or disconnect at any time. Only a link leads to `reconnecting`. */
const LEGAL_TRANSITIONS: Record<ConnectionStatus, ConnectionStatus[]> = {
  idle: ['scanning', 'connecting', 'failed'],
  scanning: ['idle', 'scanning', 'connecting', 'failed'],
  connecting: ['idle', 'scanning', 'connecting', 'connected', 'failed'],
  connected: ['idle', 'scanning', 'connecting', 'reconnecting', 'failed'],
  reconnecting: ['idle', 'scanning', 'connecting', 'connected', 'failed'],
  failed: ['idle', 'scanning', 'connecting', 'connected', 'failed'],
};

const ALL_STATES = [
  'idle',
  'connected',
  'reconnecting',
  ...['scan', 'name', 'discoverable', 'systemSettings'].map((method) => `scanning ${method}`),
  ...['registering', 'bonding', 'openingLink'].map((step) => `connecting ${step}`),
  ...[
    'permissionUndetermined',
    'permissionDenied',
    'bluetoothOff',
    'unsupported',
    'profileBusy',
    'pairingRejected',
    'refused',
    'refused waiting',
    'timeout',
    'linkLost',
    'pairingLost',
    'nameNotFound',
    'nameAmbiguous',
    'discoverabilityDeclined',
    'noHostPaired',
  ].map((reason) => `failed ${reason}`),
];

function describeState(state: ConnectionState): string {
  if (state.status === 'scanning') return `scanning ${state.search.method}`;
  if (state.status === 'connecting') return `connecting ${state.step}`;
  if (state.status === 'failed') return `failed ${state.reason}${state.isWaitingForHost ? ' waiting' : ''}`;
  return state.status;
}

function expectNoOverlappingAttempts({ connection, bluetooth }: CommandRunner): void {
  const { droppedConnectCount, isDiscovering, isNetworkDiscovering } = bluetooth.getStatus();
  expect(droppedConnectCount).toBe(0);
  if (isDiscovering || isNetworkDiscovering) expect(connection.getState().status).toBe('scanning');
}

function expectReportsOnlyToChosenHost({ connection, hidDevice, bluetooth, isChosen }: CommandRunner): void {
  hidDevice.sendGamepad(NEUTRAL_GAMEPAD);
  const addresses = bluetooth.sentReports.splice(0).map(({ address }) => address);
  expect(addresses.filter((address) => !isChosen(address))).toEqual([]);

  const { status, device } = connection.getState();
  if (status === 'connected') expect(addresses).toEqual([device.id]);
}

async function expectStateToSettle({ connection, bluetooth, advanceByMs }: CommandRunner): Promise<void> {
  await advanceByMs(SETTLING_DURATION_MS);
  const state = connection.getState();
  expect(['idle', 'connected', 'failed']).toContain(state.status);
  expect(needsRegistration(state)).toBe(state.status === 'connected');
  expect(bluetooth.getStatus()).toMatchObject({ isRegistered: state.status === 'connected', timerCount: 0 });
}

async function expectNothingAfterDisconnect(runner: CommandRunner, listenerCount: number): Promise<void> {
  const { connection, bluetooth, advanceByMs } = runner;
  connection.disconnect();
  // The support check does not belong to a connection, and runs until its timeout.
  await advanceByMs(bluetooth.getPhone().hasHidProfile ? CLOSING_DURATION_MS : PROFILE_TIMEOUT_MS);
  expect(connection.getState().status).toBe('idle');
  expect(bluetooth.getStatus()).toMatchObject({
    timerCount: 0,
    listenerCount,
    isDiscovering: false,
    isNetworkDiscovering: false,
    isRegistered: false,
    isServiceRunning: false,
    connectionState: 'disconnected',
  });
}

/** Returns every state of the run. */
async function checkSequence(
  phone: Partial<FakePhone>,
  commands: Command[],
  settlesBeforeDisconnect: boolean,
): Promise<ConnectionState[]> {
  const runner = createCommandRunner(phone);
  const { listenerCount } = runner.bluetooth.getStatus();
  const states = [runner.connection.getState()];
  runner.connection.onState((state) => states.push(state));
  await runner.advanceByMs(0);

  for (const command of commands) {
    runner.applyCommand(command);
    for (const durationMs of [0, command.delayMs]) {
      await runner.advanceByMs(durationMs);
      expectNoOverlappingAttempts(runner);
      expectReportsOnlyToChosenHost(runner);
    }
  }
  if (settlesBeforeDisconnect) await expectStateToSettle(runner);
  await expectNothingAfterDisconnect(runner, listenerCount);
  return states;
}

test(
  'random sequences of actions, events and delays keep every invariant and reach every state',
  async () => {
    const reachedStates = new Set<string>();
    const reachedTransitions = new Set<string>();
    const legalTransitions = Object.entries(LEGAL_TRANSITIONS).flatMap(([status, nextStatuses]) =>
      nextStatuses.map((nextStatus) => `${status} to ${nextStatus}`),
    );

    const property = fc.asyncProperty(
      initialPhones,
      commandSequences,
      fc.boolean(),
      async (...parameters) => {
        const states = await checkSequence(...parameters);
        const transitions = states
          .slice(1)
          .map(({ status }, index) => `${states[index]?.status} to ${status}`);
        expect(transitions.filter((transition) => !legalTransitions.includes(transition))).toEqual([]);
        for (const state of states) reachedStates.add(describeState(state));
        for (const transition of transitions) reachedTransitions.add(transition);
      },
    );
    await fc.assert(property, { seed: 20270110, numRuns: RUN_COUNT });

    expect(reachedStates).toEqual(new Set(ALL_STATES));
    // The fake always reports the end of the link before its cause, which Android does not guarantee.
    expect(legalTransitions.filter((transition) => !reachedTransitions.has(transition))).toEqual([
      'connected to failed',
    ]);
  },
  TEST_TIMEOUT_MS,
);
