import type { FakeHost } from '../../dev/fakes/bluetooth/hosts';
import { createFakeServices, type FakeServicesOptions } from '../../dev/fakes/createFakeServices';
import { createVirtualClock } from '../../dev/fakes/createVirtualClock';
import type { ConnectionState } from '../../src/connection/connectionState';
import { createRuntime } from '../../src/runtime/createRuntime';
import { selectAvailability, selectListedDevices } from '../../src/state/connectionSlice';

import { createSavedDevice, PAIRED_TV } from './devices';

/** Long enough for the fake to register, bond and connect. */
export const ATTEMPT_DURATION_MS = 4000;

/** The app's runtime on the fake phone and a virtual clock, just after its start. */
export async function createConnectionFixture(options: FakeServicesOptions = {}) {
  const clock = createVirtualClock();
  const services = createFakeServices(clock, options);
  const { connection, store, hidDevice, reportScheduler } = createRuntime(services);
  const states: ConnectionState[] = [];
  connection.onState((state) => states.push(state));
  await clock.advanceByMsAsync(100);

  const getListedDevices = () => selectListedDevices(store.getState());

  return {
    connection,
    store,
    hidDevice,
    reportScheduler,
    services,
    bluetooth: services.bluetooth,
    activity: services.activity,
    advanceByMs: clock.advanceByMsAsync,
    getTimeMs: clock.getTimeMs,
    getAvailability: () => selectAvailability(store.getState()),
    getListedDevices,
    /** Every status so far, without repetitions in a row. */
    getStatuses: () =>
      states.map(({ status }) => status).filter((status, index, all) => status !== all[index - 1]),
    async connectTo(host: FakeHost) {
      connection.connect(createSavedDevice(host));
      await clock.advanceByMsAsync(ATTEMPT_DURATION_MS);
    },
    /** Scans, and taps the row that has the name of `host`. */
    async selectFromScan(host: FakeHost) {
      connection.startScan();
      await clock.advanceByMsAsync(2000);
      const entry = getListedDevices().find(({ name }) => name === host.name);
      if (!entry) throw new Error(`the scan did not list a device with the name ${host.name}`);
      connection.connectListedDevice(entry);
      await clock.advanceByMsAsync(ATTEMPT_DURATION_MS);
    },
  };
}

/** Has been connected to `PAIRED_TV` for long enough that the link counts as stable. */
export async function createConnectedFixture(otherHosts: FakeHost[] = []) {
  const fixture = await createConnectionFixture({ hosts: [PAIRED_TV, ...otherHosts] });
  await fixture.connectTo(PAIRED_TV);
  await fixture.advanceByMs(10_000);
  return fixture;
}
