import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createVirtualClock } from '../../../dev/fakes/createVirtualClock';
import { createSavedDevice, PAIRED_TV } from '../../../test/fixtures/devices';
import { getRuntime } from '../../runtime/useRuntime';
import { ServicesContext } from '../../services/ServicesContext';

import { CancelButton, DOUBLE_TAP_DURATION_MS } from './CancelButton';

test.each([
  [DOUBLE_TAP_DURATION_MS - 1, 'connecting'],
  [DOUBLE_TAP_DURATION_MS, 'idle'],
])('a tap %i ms after the start of an attempt leaves the status %s', async (delayMs, expectedStatus) => {
  const clock = createVirtualClock();
  const services = createFakeServices(clock, { hosts: [{ ...PAIRED_TV, isBluetoothOn: false }] });
  const { connection } = getRuntime(services);
  connection.connect(createSavedDevice(PAIRED_TV));
  await render(
    <ServicesContext value={services}>
      <CancelButton />
    </ServicesContext>,
  );

  await clock.advanceByMsAsync(delayMs);
  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(connection.getState().status).toBe(expectedStatus);
});
