import { subDays } from 'date-fns/subDays';
import { formatFirstMeeting, formatNameList, formatTimeSinceWalk } from '../../src/utils/peopleFormat.ts';

const NOW = new Date(2027, 1, 10, 12);

it.each([
  [['Aiko'], 'Aiko'],
  [['Aiko', 'Jon'], 'Aiko and Jon'],
  [['Aiko', 'Jon', 'Noor'], 'Aiko, Jon and Noor'],
  [['Aiko', 'Jon', 'Noor', 'Sam'], 'Aiko, Jon and 2 others'],
])('formats the names %j', (names, expectedText) => {
  expect(formatNameList(names)).toBe(expectedText);
});

it.each([
  [0, 'today'],
  [1, 'yesterday'],
  [6, '6 days ago'],
  [7, '1 week ago'],
  [34, '4 weeks ago'],
  [35, '1 month ago'],
  [800, '2 years ago'],
])('formats a walk of %i days ago', (ageDays, expectedText) => {
  expect(formatTimeSinceWalk(subDays(NOW, ageDays).toISOString(), NOW)).toBe(expectedText);
});

it.each([
  ['2026-09-11T23:00:00Z', '12 Sep'],
  ['2024-09-11T23:00:00Z', 'Sep ’24'],
])('formats a first meeting at %s in the walk’s zone', (startAt, expectedText) => {
  expect(formatFirstMeeting({ startAt, startUtcOffsetMinutes: 120 }, NOW)).toBe(expectedText);
});
