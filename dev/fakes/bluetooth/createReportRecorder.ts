import { REPORT_IDS } from '../../../modules/hid-device/src';
import { createReportDecoder, type ReportDecoder } from '../../tv/createReportDecoder';
import { INITIAL_TV_STATE, type TvState } from '../../tv/tvState';

import type { ChannelState } from './createFakeChannel';
import type { Environment } from './Environment';

export type ReceivedReport = { timeMs: number; reportId: number; payloadBytes: number[] };
export type SentReport = ReceivedReport & { address: string };

export type ReportRecorder = {
  /** Every report that a host received. */
  reports: ReceivedReport[];
  /** Every call of `sendReport`, whether or not it reached a host. */
  sentReports: SentReport[];
  setDescriptor(descriptor: Uint8Array): void;
  getDescriptor(): number[];
  recordReport(address: string, reportId: number, payload: Uint8Array, channel: ChannelState): void;
  /** Android keeps the last report that found the channel closed, and sends it when the next one opens. */
  deliverHeldReport(channel: ChannelState): void;
  releaseAll(): void;
  getTvState(): TvState;
};

const BOOT_REPORT_IDS: number[] = [REPORT_IDS.keyboard, REPORT_IDS.mouse];

export function createReportRecorder({ clock, phone }: Environment): ReportRecorder {
  const reports: ReceivedReport[] = [];
  const sentReports: SentReport[] = [];
  let descriptorBytes: number[] = [];
  let decoder: ReportDecoder | null = null;
  let heldReport: ReceivedReport | null = null;

  function deliverReport(report: ReceivedReport, channel: ChannelState): void {
    reports.push(report);
    if (channel.isBootProtocol && !BOOT_REPORT_IDS.includes(report.reportId)) return;
    decoder?.decodeReport(report.reportId, Uint8Array.from(report.payloadBytes));
  }

  return {
    reports,
    sentReports,
    setDescriptor(descriptor) {
      descriptorBytes = Array.from(descriptor);
      // A host keeps the first descriptor that it reads.
      decoder ??= createReportDecoder(descriptor);
    },
    getDescriptor: () => descriptorBytes,
    recordReport(address, reportId, payload, channel) {
      const report = { timeMs: clock.getTimeMs(), reportId, payloadBytes: Array.from(payload) };
      sentReports.push({ ...report, address });
      if (channel.address !== address || phone.isCongested) return;
      if (channel.state === 'connected') deliverReport(report, channel);
      else if (channel.state === 'disconnected') heldReport = report;
    },
    deliverHeldReport(channel) {
      if (heldReport) deliverReport({ ...heldReport, timeMs: clock.getTimeMs() }, channel);
      heldReport = null;
    },
    releaseAll: () => decoder?.releaseAll(),
    getTvState: () => decoder?.getState() ?? INITIAL_TV_STATE,
  };
}
