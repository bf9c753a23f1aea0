/** The unsent changes of one report type. The scheduler decides when each channel sends. */
export type ReportChannel = {
  /** The earliest time at which the next press or release can be sent; `Infinity` when none is queued. */
  getDigitalReadyTimeMs(): number;
  hasAnalogChange(): boolean;
  /** Sends one report, with the next digital change if it is due. Returns whether it released an input. */
  sendChanges(timeMs: number): boolean;
  /** Repeats the state of the last report. */
  retransmitState(): void;
  /** Discards unsent changes and assumes that the host holds nothing. */
  reset(): void;
};
