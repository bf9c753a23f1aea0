import type { ReactElement } from 'react';

import type { Simulator, SimulatorOptions } from '../../phone/Simulator';

import { AppGroup } from './AppGroup';
import { HostGroup } from './HostGroup';
import styles from './panel.module.css';
import { PhoneGroup } from './PhoneGroup';
import { SensorGroup } from './SensorGroup';
import { StatusGroup } from './StatusGroup';

type SimulatorPanelProps = { simulator: Simulator; onRestart: (options: SimulatorOptions) => void };

export function SimulatorPanel({ simulator, onRestart }: SimulatorPanelProps): ReactElement {
  /** Keeps the simulated state, apart from `changes`. */
  function restartApp(changes: SimulatorOptions): void {
    onRestart({
      phone: { ...simulator.bluetooth.getPhone(), isInForeground: true, ...changes.phone },
      hosts: changes.hosts ?? simulator.bluetooth.getHosts(),
      motion: simulator.motionSensors.getState(),
    });
  }

  return (
    <div className={styles.panel}>
      <HostGroup bluetooth={simulator.bluetooth} />
      <SensorGroup simulator={simulator} />
      <PhoneGroup bluetooth={simulator.bluetooth} onRestart={restartApp} />
      <AppGroup simulator={simulator} onRestart={restartApp} />
      <StatusGroup simulator={simulator} />
    </div>
  );
}
