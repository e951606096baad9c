import { DAY_MS, HOUR_MS, toLocalTime } from '@sidelight/contracts';
import { getPosition } from 'suncalc';
import { describe, expect, it } from 'vitest';
import { getWalkLight } from '../../src/walks/light.ts';
import { createTestUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createDraft } from '../support/walkInput.ts';

const server = setUpTestServer();

const WASHINGTON = { lat: 38.9134, lng: -77.0661, address: 'Washington' };
const TROMSO = { lat: 69.6492, lng: 18.9553, address: 'Tromsø' };
const TAVEUNI = { lat: -16.8, lng: 179.995, address: 'Taveuni' };
const NORTH_POLE = { lat: 90, lng: 0, address: 'North Pole' };

async function fetchLightPreview({ lat, lng }, startAt, endAt) {
  const user = await createTestUser(server);
  return (await user.get('/light').query({ lat, lng, startAt, endAt })).body;
}

describe('GET /light', () => {
  it('converts the local times in the zone of the point', async () => {
    const preview = await fetchLightPreview(WASHINGTON, '2027-03-06T16:30', '2027-03-06T18:30');

    expect(preview).toMatchObject({ timeZone: 'America/New_York', startAt: '2027-03-06T21:30:00.000Z' });
  });

  it('finds the sunset of an evening walk', async () => {
    const { light } = await fetchLightPreview(WASHINGTON, '2027-03-06T16:30', '2027-03-06T18:30');

    expect(toLocalTime(light.sunEvent.at, light.sunEvent.utcOffsetMinutes)).toBe('2027-03-06T18:06');
  });

  it.each([
    [
      'an evening',
      WASHINGTON,
      '03-06T16:30',
      '03-06T18:30',
      'sunset',
      ['daylight', 'golden_hour', 'blue_hour', 'night'],
    ],
    [
      'a morning',
      WASHINGTON,
      '03-06T06:00',
      '03-06T08:00',
      'sunrise',
      ['night', 'blue_hour', 'golden_hour', 'daylight'],
    ],
    ['a night across midnight', WASHINGTON, '03-06T22:00', '03-07T00:30', 'sunset', ['night']],
    ['an evening at the 180th meridian', TAVEUNI, '03-06T17:00', '03-06T17:45', 'sunset', ['daylight', 'golden_hour']],
  ])('describes %s', async (_name, point, start, end, expectedEvent, expectedKinds) => {
    const { light } = await fetchLightPreview(point, `2027-${start}`, `2027-${end}`);

    expect(light.periods.map((period) => period.kind)).toEqual(expectedKinds);
    expect(light).toMatchObject({ sunEvent: { kind: expectedEvent }, polarSeason: null });
  });

  it.each([
    ['day', TROMSO, '06-21T23:45', '06-22T01:30', ['golden_hour']],
    ['night', TROMSO, '12-21T12:00', '12-21T15:00', ['golden_hour', 'blue_hour', 'night']],
    ['day', NORTH_POLE, '06-21T10:00', '06-21T12:00', ['daylight']],
    ['night', NORTH_POLE, '12-21T10:00', '12-21T12:00', ['night']],
  ])('describes polar %s at %j', async (expectedSeason, point, start, end, expectedKinds) => {
    const { light } = await fetchLightPreview(point, `2027-${start}`, `2027-${end}`);

    expect(light.periods.map((period) => period.kind)).toEqual(expectedKinds);
    expect(light).toMatchObject({ sunEvent: null, polarSeason: expectedSeason });
  });

  it('returns no light for an end before the start', async () => {
    expect((await fetchLightPreview(WASHINGTON, '2027-03-06T16:30', '2027-03-06T15:00')).light).toBeNull();
  });

  it('names each invalid parameter', async () => {
    const { fieldErrors } = await fetchLightPreview({ lat: 91, lng: 0 }, 'soon', '2027-03-06T15:00');

    expect(Object.keys(fieldErrors)).toEqual(['lat', 'startAt']);
  });
});

it.each([
  ['golden_hour', '16:30', '18:30'],
  ['blue_hour', '18:15', '20:00'],
  ['daylight', '14:00', '17:35'],
  ['night', '20:00', '22:00'],
])('gives lightKind %s to a March walk from %s to %s', async (expectedKind, start, end) => {
  const { walk } = await createDraft(server, {
    meetingPoint: WASHINGTON,
    startAt: `2027-03-06T${start}`,
    endAt: `2027-03-06T${end}`,
  });

  expect(walk.lightKind).toBe(expectedKind);
});

it.each([-77.8, 0, 57.7, 66.5, 69.6, 78.2])('matches the sun’s altitude throughout a year at latitude %d', (lat) => {
  // The ranges allow for refraction, which `getPosition` adds.
  const altitudeRanges = { daylight: [6, 90], golden_hour: [-4, 6.5], blue_hour: [-8, -3.5], night: [-90, -7.5] };
  const periods = Array.from({ length: 350 }, (_, index) => {
    const startAt = new Date(Date.UTC(2027, 0) + index * (DAY_MS + HOUR_MS));
    const endAt = new Date(startAt.getTime() + 12 * HOUR_MS);
    return getWalkLight({ startAt, endAt, timeZone: 'UTC', meetingPoint: { lat, lng: 15 } }).periods;
  }).flat();

  const mismatchedPeriods = periods.filter(({ kind, startAt, endAt }) => {
    const { altitude } = getPosition(new Date((Date.parse(startAt) + Date.parse(endAt)) / 2), lat, 15);
    return altitude < altitudeRanges[kind][0] || altitude > altitudeRanges[kind][1];
  });

  expect(mismatchedPeriods).toEqual([]);
});
