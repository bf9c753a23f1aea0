import { createVirtualClock, type VirtualClock } from '../../dev/fakes/createVirtualClock';
import type { GamepadReport, MouseReport, RemoteKeysReport } from '../../modules/hid-device/src';
import { createReportScheduler, type ReportScheduler } from '../../src/input/createReportScheduler';

export type SchedulerFixture = {
  scheduler: ReportScheduler;
  clock: VirtualClock;
  gamepadReports: GamepadReport[];
  mouseReports: MouseReport[];
  remoteKeysReports: RemoteKeysReport[];
  /** The type and time of every report, in order. */
  reportTypes: ('gamepad' | 'mouse' | 'remoteKeys')[];
  reportTimesMs: number[];
};

export function createSchedulerFixture(timerLatenessMs = 0): SchedulerFixture {
  const clock = createVirtualClock({ timerLatenessMs });
  const gamepadReports: GamepadReport[] = [];
  const mouseReports: MouseReport[] = [];
  const remoteKeysReports: RemoteKeysReport[] = [];
  const reportTypes: SchedulerFixture['reportTypes'] = [];
  const reportTimesMs: number[] = [];

  function createRecorder<Report>(type: (typeof reportTypes)[number], reports: Report[]) {
    return (report: Report) => {
      reports.push(report);
      reportTypes.push(type);
      reportTimesMs.push(clock.getTimeMs());
    };
  }

  const sender = {
    sendGamepad: createRecorder('gamepad', gamepadReports),
    sendMouse: createRecorder('mouse', mouseReports),
    sendRemoteKeys: createRecorder('remoteKeys', remoteKeysReports),
  };
  const scheduler = createReportScheduler(sender, clock);
  return { scheduler, clock, gamepadReports, mouseReports, remoteKeysReports, reportTypes, reportTimesMs };
}
