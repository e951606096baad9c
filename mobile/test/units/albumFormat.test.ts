import { formatCommentAge, formatExposureSettings, formatRecapDate } from '../../src/screens/Album/albumFormat.ts';

const NOW = new Date('2027-02-10T12:00:00Z');

it.each([
  [
    { focalLengthMm: 3.99, fNumber: 1.7799999, exposureTimeS: 0.0011274, iso: 20 },
    ['4 mm', 'f/1.8', '1/887', 'ISO 20'],
  ],
  [{ fNumber: 0.95, exposureTimeS: 0.25 }, ['f/0.95', '1/4']],
  [{ exposureTimeS: 0.8 }, ['0.8 s']],
  [{ camera: 'Leica M6' }, []],
])('formats the exposure %j', (exposure, expectedSettings) => {
  expect(formatExposureSettings(exposure)).toEqual(expectedSettings);
});

it.each([
  ['2027-02-10T12:00:05Z', 'now'],
  ['2027-02-10T11:55:00Z', '5 min'],
  ['2027-02-09T12:00:01Z', '23 h'],
  ['2027-01-16T18:00:00Z', '3 wk'],
])('formats the age of a comment from %s as "%s"', (createdAt, expectedAge) => {
  expect(formatCommentAge(createdAt, NOW)).toBe(expectedAge);
});

it.each([
  ['2027-01-17T00:30:00Z', 'Sat 16 January'],
  ['2026-12-12T15:00:00Z', '12 December 2026'],
])('dates the recap of a Toronto walk at %s "%s"', (startAt, expectedDate) => {
  expect(formatRecapDate({ startAt, startUtcOffsetMinutes: -300 }, NOW)).toBe(expectedDate);
});
