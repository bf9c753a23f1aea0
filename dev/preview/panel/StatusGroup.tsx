import type { ReactElement } from 'react';

import type { SystemScreen } from '../../fakes/bluetooth/createFakeSystemUi';
import type { Simulator } from '../../phone/Simulator';
import { usePolledData, usePolledValue } from '../usePolledValue';

import { Group, Readout } from './fields';

const SYSTEM_SCREEN_LABELS: Record<SystemScreen, string> = {
  permissionDialog: 'Permission dialog',
  enableDialog: 'Turn-on dialog',
  discoverableDialog: 'Visibility dialog',
  appSettings: 'App settings',
  bluetoothSettings: 'Bluetooth settings',
};

/** The effects that a phone has and a browser cannot show. */
export function StatusGroup({ simulator }: { simulator: Simulator }): ReactElement {
  const { bluetooth, haptics, keepAwake, motionSensors } = simulator;
  const status = usePolledData(bluetooth.getStatus);
  const isKeptAwake = usePolledValue(keepAwake.isActive);
  const isSampling = usePolledValue(() => motionSensors.getListenerCount() > 0);
  const tickCount = usePolledValue(() => haptics.playedTicks.length);
  const systemScreen = usePolledValue(() => bluetooth.openedSystemScreens.at(-1));

  return (
    <Group title="What the phone is doing">
      <Readout label="Registered as a gamepad" value={status.isRegistered} />
      <Readout label="Scanning" value={status.isDiscovering || status.isNetworkDiscovering} />
      <Readout label="Visible to others" value={status.isPhoneDiscoverable} />
      <Readout label="Foreground service" value={status.isServiceRunning} />
      <Readout label="Screen kept on" value={isKeptAwake} />
      <Readout label="Reading the sensors" value={isSampling} />
      <Readout label="Haptic ticks" value={tickCount} />
      <Readout label="Last opened" value={systemScreen ? SYSTEM_SCREEN_LABELS[systemScreen] : 'Nothing'} />
    </Group>
  );
}
