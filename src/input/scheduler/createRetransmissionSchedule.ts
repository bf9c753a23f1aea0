/** Measured from the report that carried a release. */
const RETRANSMISSION_DELAYS_MS = [50, 150, 400];

/** When one channel repeats its state, because Android discards reports under congestion. */
export type RetransmissionSchedule = {
  /** `Infinity` when no retransmission is scheduled. */
  getDueTimeMs(): number;
  recordRelease(timeMs: number): void;
  /**
   * A newer report carries the whole state, so it replaces the next retransmission. The later ones stay,
   * because the congestion that discarded the release may discard this report too.
   */
  recordNewerReport(timeMs: number): void;
  recordRetransmission(timeMs: number): void;
  reset(): void;
};

export function createRetransmissionSchedule(): RetransmissionSchedule {
  /** The times that no report has reached yet. */
  let dueTimesMs: number[] = [];
  let isNextReplaced = false;

  function removeElapsedTimes(timeMs: number): void {
    while ((dueTimesMs[0] ?? Infinity) <= timeMs) dueTimesMs.shift();
  }

  return {
    getDueTimeMs: () => dueTimesMs[isNextReplaced ? 1 : 0] ?? Infinity,
    recordRelease(timeMs) {
      dueTimesMs = RETRANSMISSION_DELAYS_MS.map((delayMs) => timeMs + delayMs);
      isNextReplaced = false;
    },
    recordNewerReport(timeMs) {
      removeElapsedTimes(timeMs);
      isNextReplaced = true;
    },
    recordRetransmission(timeMs) {
      removeElapsedTimes(timeMs);
      isNextReplaced = false;
    },
    reset() {
      dueTimesMs = [];
    },
  };
}
