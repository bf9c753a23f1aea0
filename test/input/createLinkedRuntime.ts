import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createVirtualClock, type VirtualClock } from '../../dev/fakes/createVirtualClock';
import type { ConnectionStatus } from '../../src/connection/connectionState';
import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';
import { createSavedDevice, PAIRED_TV } from '../connection/devices';

const STATUS_TIMEOUT_MS = 30_000;
const STATUS_POLL_INTERVAL_MS = 100;

/** The app without its screens, on a fake Bluetooth stack with one paired TV. */
export type LinkedRuntime = {
  runtime: Runtime;
  services: FakeServices;
  clock: VirtualClock;
  connect(): Promise<void>;
  /** Advances the clock until the connection has this status. */
  waitForStatus(status: ConnectionStatus): Promise<void>;
};

/** Resolves when the TV is connected. `adaptServices` can replace parts of the fakes before the app starts. */
export async function createLinkedRuntime(
  adaptServices?: (services: FakeServices) => void,
): Promise<LinkedRuntime> {
  const clock = createVirtualClock();
  const services = createFakeServices(clock, { hosts: [PAIRED_TV] });
  adaptServices?.(services);
  const runtime = createRuntime(services);

  async function waitForStatus(expectedStatus: ConnectionStatus): Promise<void> {
    const deadlineMs = clock.getTimeMs() + STATUS_TIMEOUT_MS;
    while (runtime.connection.getState().status !== expectedStatus) {
      if (clock.getTimeMs() > deadlineMs) {
        throw new Error(`status is ${runtime.connection.getState().status}, expected ${expectedStatus}`);
      }
      await clock.advanceByMsAsync(STATUS_POLL_INTERVAL_MS);
    }
  }

  async function connect(): Promise<void> {
    runtime.connection.connect(createSavedDevice(PAIRED_TV));
    await waitForStatus('connected');
  }

  await clock.advanceByMsAsync(STATUS_POLL_INTERVAL_MS);
  await connect();
  return { runtime, services, clock, connect, waitForStatus };
}
