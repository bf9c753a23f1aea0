const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS_PER_MONTH = 30;

function getLocalMidnightMs(date: Date): number {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate()).getTime();
}

/** Counts calendar days in the phone's time zone. Hermes has no `Intl.RelativeTimeFormat`. */
export function formatLastPlayed(lastConnectedAt: string, now: Date): string {
  // Rounding absorbs a change to or from daylight saving time.
  const dayCount = Math.round(
    (getLocalMidnightMs(now) - getLocalMidnightMs(new Date(lastConnectedAt))) / DAY_MS,
  );
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return dayCount <= DAYS_PER_MONTH ? `${dayCount} days ago` : 'over a month ago';
}
