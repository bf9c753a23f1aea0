/** "1 layout", "2 layouts". `noun` is singular and has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
