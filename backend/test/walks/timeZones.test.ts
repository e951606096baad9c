import { expect, it } from 'vitest';
import { TEST_MEETING_POINT } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createDraft } from '../support/walkInput.ts';

const server = setUpTestServer();

const TORONTO = { lat: 43.6532, lng: -79.3832, address: 'Toronto' };
const BERLIN = { lat: 52.52, lng: 13.405, address: 'Berlin' };
const KATHMANDU = { lat: 27.7172, lng: 85.324, address: 'Kathmandu' };
const AUCKLAND = { lat: -36.8485, lng: 174.7633, address: 'Auckland' };

it('returns the zone of the meeting point, not of the server or the phone', async () => {
  const { walk } = await createDraft(server, {
    meetingPoint: TORONTO,
    startAt: '2027-06-11T23:30Z',
    timeZone: 'Europe/London',
  });

  expect(walk).toMatchObject({
    startAt: '2027-06-11T23:30:00.000Z',
    timeZone: 'America/Toronto',
    startUtcOffsetMinutes: -240,
  });
});

it.each([
  ['a local time', TORONTO, '2027-06-11T19:30', '2027-06-11T23:30:00.000Z'],
  ['a local time with seconds', TORONTO, '2027-06-11T19:30:15', '2027-06-11T23:30:15.000Z'],
  ['an instant with an offset', TORONTO, '2027-06-12T00:30:00+01:00', '2027-06-11T23:30:00.000Z'],
  ['a local time at a 45-minute offset', KATHMANDU, '2027-06-11T06:00', '2027-06-11T00:15:00.000Z'],
  ['a skipped local time east of UTC', BERLIN, '2027-03-28T02:30', '2027-03-28T01:30:00.000Z'],
  ['a skipped local time west of UTC', TORONTO, '2027-03-14T02:30', '2027-03-14T07:30:00.000Z'],
  ['a repeated local time east of UTC', BERLIN, '2027-10-31T02:30', '2027-10-31T00:30:00.000Z'],
  ['a repeated local time west of UTC', TORONTO, '2027-11-07T01:30', '2027-11-07T05:30:00.000Z'],
  ['a local time just after a clock change', AUCKLAND, '2027-09-26T03:00', '2027-09-25T14:00:00.000Z'],
])('converts %s', async (_name, meetingPoint, startAt, expectedStartAt) => {
  const { walk } = await createDraft(server, { meetingPoint, startAt });

  expect(walk.startAt).toBe(expectedStartAt);
});

it('returns two offsets for a walk across a clock change', async () => {
  const { walk } = await createDraft(server, {
    meetingPoint: BERLIN,
    startAt: '2027-03-28T01:00',
    endAt: '2027-03-28T05:00',
  });

  expect(walk).toMatchObject({ startUtcOffsetMinutes: 60, endUtcOffsetMinutes: 120 });
});

it('reads local times in timeZone while there is no meeting point', async () => {
  const { walk } = await createDraft(server, {
    meetingPoint: null,
    timeZone: 'america/toronto',
    startAt: '2027-06-11T19:30',
  });

  expect(walk).toMatchObject({ startAt: '2027-06-11T23:30:00.000Z', timeZone: 'America/Toronto' });
});

it('reads a local time in the zone of a meeting point from the same request', async () => {
  const { host, walk } = await createDraft(server, { meetingPoint: TEST_MEETING_POINT, startAt: '2027-06-11T19:30' });

  const response = await host.patch(`/walks/${walk.id}`, { meetingPoint: TORONTO, startAt: '2027-06-11T19:30' });

  expect(response.body.startAt).toBe('2027-06-11T23:30:00.000Z');
});

it('keeps the instants when only the meeting point moves to another zone', async () => {
  const { host, walk } = await createDraft(server, { startAt: '2027-06-11T17:30Z' });

  const response = await host.patch(`/walks/${walk.id}`, { meetingPoint: TORONTO });

  expect(response.body.startAt).toBe('2027-06-11T17:30:00.000Z');
});

it('keeps the second occurrence of a repeated local time that is sent back', async () => {
  const { host, walk } = await createDraft(server, { meetingPoint: BERLIN, startAt: '2027-10-31T02:30+01:00' });

  const response = await host.patch(`/walks/${walk.id}`, { startAt: '2027-10-31T02:30' });

  expect(response.body.startAt).toBe('2027-10-31T01:30:00.000Z');
});
