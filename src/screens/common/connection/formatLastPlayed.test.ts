import { formatLastPlayed } from './formatLastPlayed';

const NOW = new Date(2027, 2, 10, 0, 30);

test.each([
  [new Date(2027, 2, 10, 0, 5), 'today'],
  [new Date(2027, 2, 9, 23, 55), 'yesterday'],
  [new Date(2027, 2, 7, 12, 0), '3 days ago'],
  [new Date(2026, 11, 24), 'over a month ago'],
  [new Date(2027, 2, 12), 'today'],
])('the local time %s is "%s" just after midnight on 10 March', (date, expectedText) => {
  expect(formatLastPlayed(date.toISOString(), NOW)).toBe(expectedText);
});
