import { registerDevice } from '../../src/device/device.ts';
import { formatDistance, formatDuration, formatOrdinal } from '../../src/utils/numberFormat.ts';
import { formatDay, formatTime, formatTimeWindow } from '../../src/utils/timeFormat.ts';

const setClockFormat = (is24HourClock) => registerDevice({ system: { is24HourClock: () => is24HourClock } });

it.each([
  [244, '240 m'],
  [996, '1.0 km'],
  [3420, '3.4 km'],
  [1_250_400, '1,250 km'],
])('formatDistance writes %i m as %s', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});

it.each([
  [45, '45 min'],
  [60, '1 hour'],
  [125, '2 h 05'],
])('formatDuration writes %i minutes as %s', (durationMinutes, expectedText) => {
  expect(formatDuration(durationMinutes)).toBe(expectedText);
});

it.each([
  [1, '1st'],
  [12, '12th'],
  [22, '22nd'],
  [100, '100th'],
])('formatOrdinal writes %i as %s', (position, expectedText) => {
  expect(formatOrdinal(position)).toBe(expectedText);
});

it.each([
  [true, '00:05'],
  [false, '12:05 AM'],
])('formatTime follows a 24-hour setting of %s', (is24HourClock, expectedText) => {
  setClockFormat(is24HourClock);

  expect(formatTime('2027-06-11T04:05:00Z', -240)).toBe(expectedText);
});

it('formatTime shows a wall-clock time that daylight saving skips in the zone of the phone', () => {
  setClockFormat(true);

  expect(formatTime('2027-03-28T06:30:00Z', -240)).toBe('02:30');
});

it.each([
  ['Europe/Stockholm', 120, '16:00 – 18:00'],
  ['America/Toronto', -240, '10:00 – 12:00 Toronto time'],
])('formatTimeWindow names %s only if its offset differs from that of the phone', (timeZone, offset, expectedText) => {
  setClockFormat(true);
  const walk = {
    startAt: '2027-06-11T14:00:00Z',
    endAt: '2027-06-11T16:00:00Z',
    startUtcOffsetMinutes: offset,
    endUtcOffsetMinutes: offset,
    timeZone,
  };

  expect(formatTimeWindow(walk)).toBe(expectedText);
});

it.each([
  ['2027-02-10T23:30:00Z', 'Tomorrow'],
  ['2027-02-12T12:00:00Z', 'Fri 12 Feb'],
  ['2026-12-12T12:00:00Z', '12 Dec 2026'],
])('formatDay writes %s as %s', (instant, expectedText) => {
  expect(formatDay(instant, new Date('2027-02-10T12:00:00Z'), 60)).toBe(expectedText);
});
