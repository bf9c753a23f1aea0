/** 16 taps, which take 256 ms to send. */
export const MAX_QUEUE_LENGTH = 32;

/** The unsent states of a set of digital inputs. A state is a bit mask with one bit for each input. */
export type DigitalQueue = {
  /** Merges `mask` into the newest unsent state, unless that would cancel an unsent press or release. */
  enqueue(mask: number): void;
  /** Makes the oldest unsent state, if any, the sent state. Returns whether that released an input. */
  advance(): boolean;
  isEmpty(): boolean;
  getSentMask(): number;
  reset(): void;
};

export function createDigitalQueue(): DigitalQueue {
  let unsentMasks: number[] = [];
  let sentMask = 0;

  function getNewestMask(): number {
    return unsentMasks[unsentMasks.length - 1] ?? sentMask;
  }

  function cancelsUnsentChange(mask: number): boolean {
    const newestMask = getNewestMask();
    const precedingMask = unsentMasks[unsentMasks.length - 2] ?? sentMask;
    return ((precedingMask ^ newestMask) & (newestMask ^ mask)) !== 0;
  }

  return {
    enqueue(mask) {
      if (mask === getNewestMask()) return;
      const isFull = unsentMasks.length === MAX_QUEUE_LENGTH;
      if (isFull || !cancelsUnsentChange(mask)) unsentMasks.pop();
      if (mask !== getNewestMask()) unsentMasks.push(mask);
    },
    advance() {
      const previousMask = sentMask;
      sentMask = unsentMasks.shift() ?? sentMask;
      return (previousMask & ~sentMask) !== 0;
    },
    isEmpty: () => unsentMasks.length === 0,
    getSentMask: () => sentMask,
    reset() {
      unsentMasks = [];
      sentMask = 0;
    },
  };
}
