import type { ReactElement } from 'react';

import type { ProfileConnectionState } from '../../../modules/hid-device/src';
import type { FakeBluetooth } from '../../fakes/createFakeBluetooth';
import type { Simulator } from '../../phone/Simulator';
import { usePolledValue } from '../usePolledValue';

import { GamepadTester } from './GamepadTester';
import { Pointer, ScrollingList } from './MouseTester';
import { RemoteKeysTester } from './RemoteKeysTester';
import { SCREEN_HEIGHT, SCREEN_WIDTH } from './screenSize';
import styles from './Tv.module.css';

const CONNECTION_LABELS: Record<ProfileConnectionState, string> = {
  disconnected: 'No controller connected',
  connecting: 'Controller connecting…',
  connected: 'Controller connected',
  disconnecting: 'Controller disconnecting…',
};

function getHostName(bluetooth: FakeBluetooth): string {
  const { hostAddress } = bluetooth.getStatus();
  return bluetooth.getHosts().find(({ address }) => address === hostAddress)?.name ?? 'Simulated TV';
}

function formatBytes(bytes: number[]): string {
  return bytes.map((byte) => byte.toString(16).toUpperCase().padStart(2, '0')).join(' ');
}

/** The input tester of the host that the phone most recently connected to. */
export function Tv({ simulator }: { simulator: Simulator }): ReactElement {
  const { bluetooth, reports } = simulator;
  const tvState = usePolledValue(simulator.getTvState);
  const connectionState = usePolledValue(() => bluetooth.getStatus().connectionState);
  const hostName = usePolledValue(() => getHostName(bluetooth));
  const reportCount = usePolledValue(() => reports.length);
  const lastReport = reports[reportCount - 1];

  return (
    <section className={styles.tv} aria-label="Simulated TV">
      <svg
        className={styles.screen}
        viewBox={`0 0 ${SCREEN_WIDTH} ${SCREEN_HEIGHT}`}
        data-connection={connectionState}
      >
        <text className={styles.title} x={32} y={44}>
          {hostName}
        </text>
        <text className={styles.connection} x={904} y={44} data-testid="tv-connection">
          {CONNECTION_LABELS[connectionState]}
        </text>
        <circle className={styles.connectionDot} cx={921} cy={44} r={7} />
        <g className={styles.testers}>
          <GamepadTester state={tvState} />
          <ScrollingList wheel={tvState.wheel} />
          <RemoteKeysTester state={tvState} />
        </g>
        <text className={styles.bytes} x={32} y={506} data-testid="tv-last-report">
          {lastReport
            ? `ID ${lastReport.reportId}: ${formatBytes(lastReport.payloadBytes)}`
            : 'No report yet'}
        </text>
        <text className={styles.reportCount} x={928} y={506}>
          Reports: {reportCount}
        </text>
        <Pointer state={tvState} />
      </svg>
      <div className={styles.stand} />
    </section>
  );
}
