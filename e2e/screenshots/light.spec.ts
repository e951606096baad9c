import { HOUR_MS } from '@sidelight/contracts';
import { createPublishedWalk, createTestUser, TEST_MEETING_POINT } from '../../backend/test/support/factories.ts';
import { createStraightRoute } from '../../backend/test/support/fakeGeoProvider.ts';
import { test } from '../support/fixtures.ts';
import { captureScreen } from '../support/screenCapture.ts';

const BERLIN = { lat: 52.52, lng: 13.405 };
const TROMSO = { lat: 69.6492, lng: 18.9553 };
const NARROW_VIEWPORT = { width: 320, height: 844 };

const CASES = [
  { name: 'evening', point: BERLIN, start: '03-06T16:30+01:00', hours: 2 },
  { name: 'morning', point: BERLIN, start: '03-06T06:00+01:00', hours: 2 },
  { name: 'midday', point: BERLIN, start: '03-06T12:00+01:00', hours: 2 },
  { name: 'night', point: BERLIN, start: '03-06T21:00+01:00', hours: 2 },
  { name: 'polar-day', point: TROMSO, start: '06-21T21:00+02:00', hours: 4 },
  { name: 'polar-night', point: TROMSO, start: '12-21T10:00+01:00', hours: 3 },
  { name: 'shortest-narrow', point: BERLIN, start: '03-06T17:30+01:00', hours: 0.5, viewport: NARROW_VIEWPORT },
  { name: 'longest-narrow', point: BERLIN, start: '12-06T06:00+01:00', hours: 12, viewport: NARROW_VIEWPORT },
];

for (const { name, point, start, hours, ...contextOptions } of CASES) {
  test(name, async ({ openApp, backend }) => {
    const startAt = new Date(`${new Date().getFullYear() + 1}-${start}`);
    const { walk } = await createPublishedWalk(backend, {
      startAt,
      endAt: new Date(startAt.getTime() + hours * HOUR_MS),
      meetingPoint: { ...TEST_MEETING_POINT, ...point },
      route: {
        ...createStraightRoute([
          [point.lat, point.lng],
          [point.lat + 0.004, point.lng + 0.02],
        ]),
        stops: [],
      },
    });
    const page = await openApp({ user: await createTestUser(backend), path: `/#/w/${walk.id}`, ...contextOptions });
    await page.getByRole('img', { name: /^Light around this walk/ }).waitFor();
    await captureScreen(page, `light/${name}`);
  });
}
