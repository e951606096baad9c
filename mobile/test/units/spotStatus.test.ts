import { formatRemainingCapacity, getSpotStatus } from '../../src/components/walk/spotStatus.ts';

const TIMES = {
  upcoming: new Date('2027-03-06T09:59:59Z'),
  live: new Date('2027-03-06T10:00:00Z'),
  ended: new Date('2027-03-06T12:00:00Z'),
};

const WALK = {
  hostId: 'host',
  status: 'published',
  startAt: '2027-03-06T10:00:00Z',
  endAt: '2027-03-06T12:00:00Z',
  capacity: 3,
  confirmedCount: 2,
  participation: null,
};

it.each([
  ['upcoming', null, 'open'],
  ['upcoming', 'withdrawn', 'open'],
  ['upcoming', 'requested', 'requested'],
  ['upcoming', 'waitlisted', 'waitlisted'],
  ['upcoming', 'confirmed', 'confirmed'],
  ['upcoming', 'declined', 'declined'],
  ['live', null, 'closed'],
  ['live', 'withdrawn', 'closed'],
  ['live', 'requested', 'requested'],
  ['live', 'confirmed', 'confirmed'],
  ['ended', null, 'ended'],
  ['ended', 'requested', 'unanswered'],
  ['ended', 'waitlisted', 'waitlistExpired'],
  ['ended', 'confirmed', 'ended'],
  ['ended', 'declined', 'declined'],
])('maps the phase %s with the participation state %s to %s', (phase, state, expectedStatus) => {
  const walk = { ...WALK, participation: state && { state, checkedIn: false } };

  expect(getSpotStatus(walk, 'walker', TIMES[phase])).toBe(expectedStatus);
});

it.each([
  ['published', 'live', 'hosting'],
  ['published', 'ended', 'hosted'],
  ['cancelled', 'upcoming', 'cancelled'],
  ['draft', 'ended', 'draft'],
])('maps the host’s %s walk at the %s time to %s', (status, phase, expectedStatus) => {
  expect(getSpotStatus({ ...WALK, status }, 'host', TIMES[phase])).toBe(expectedStatus);
});

it('is full at capacity', () => {
  expect(getSpotStatus({ ...WALK, confirmedCount: 3 }, 'walker', TIMES.upcoming)).toBe('full');
});

it('is attended after a walk with a check-in', () => {
  const walk = { ...WALK, participation: { state: 'confirmed', checkedIn: true } };

  expect(getSpotStatus(walk, 'walker', TIMES.ended)).toBe('attended');
});

it.each([
  [0, 'Full'],
  [1, '1 spot left'],
  [4, '4 spots left'],
])('formats a remaining capacity of %i as "%s"', (remainingCapacity, expectedText) => {
  expect(formatRemainingCapacity(remainingCapacity)).toBe(expectedText);
});
