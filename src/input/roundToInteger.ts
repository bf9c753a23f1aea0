/** Rounds halves away from zero, so that opposite inputs give opposite values. Never returns -0. */
export function roundToInteger(value: number): number {
  return value < 0 ? 0 - Math.round(-value) : Math.round(Math.abs(value));
}
