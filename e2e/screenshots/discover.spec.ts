import { createPublishedWalk, createTestUser, TEST_MEETING_POINT } from '../../backend/test/support/factories.ts';
import { pressButton } from '../support/controls.ts';
import { getDemoUser } from '../support/demoData.ts';
import { test } from '../support/fixtures.ts';
import {
  captureScreen,
  failRequests,
  LONGEST_NAME,
  LONGEST_TITLE,
  SMALL_VIEWPORT,
  suspendRequests,
} from '../support/screenCapture.ts';
import { createLocationValues } from '../support/simulatedLocation.ts';

test.use({ backendOptions: { hasDemoData: true } });

const NEARBY_WALKS_URL = /\/walks\?lat/;
const TORONTO = { lat: 43.65, lng: -79.38 };

const searchCity = (page, text) => page.getByRole('searchbox').fill(text);

test('nearby walks', async ({ openApp, backend }) => {
  const page = await openApp({ user: await getDemoUser(backend, 'maya') });
  await page.getByText('Tram light trails').waitFor();
  await captureScreen(page, 'discover/list');

  await page.getByText('Masthugget on a single roll').scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await captureScreen(page, 'discover/offline');
});

test('loading and failed', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  const page = await openApp({ user, preparePage: (newPage) => suspendRequests(newPage, NEARBY_WALKS_URL) });
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'discover/loading');

  await failRequests(page, NEARBY_WALKS_URL);
  await page.getByRole('radio', { name: '50 km' }).click();
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'discover/failed');
});

test('location denied and city search', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  const page = await openApp({ user, storedValues: createLocationValues({ foreground: 'denied' }) });
  await page.getByText('Where are you walking?').waitFor();
  await captureScreen(page, 'discover/location-denied');

  await searchCity(page, 'Wa');
  await page
    .getByRole('button', { name: /^Warsaw/ })
    .first()
    .waitFor();
  await captureScreen(page, 'discover/city-results');

  await page
    .getByRole('button', { name: /^Warsaw/ })
    .first()
    .click();
  await page.getByText('No walks nearby yet').waitFor();
  await captureScreen(page, 'discover/empty');

  await pressButton(page, 'Change city, Warsaw');
  await captureScreen(page, 'discover/city-search');

  await searchCity(page, 'Xqzzy');
  await page.getByText('No city by that name').waitFor();
  await captureScreen(page, 'discover/city-search-empty');

  await page.context().setOffline(true);
  await searchCity(page, 'Oslo');
  await page.getByText('The search didn’t work').waitFor();
  await captureScreen(page, 'discover/city-search-offline');
});

test('small phone', async ({ openApp, backend }) => {
  const host = await createTestUser(backend, { displayName: LONGEST_NAME });
  const meetingPoint = { ...TEST_MEETING_POINT, lat: 43.75, lng: TORONTO.lng };
  await createPublishedWalk(backend, {
    host,
    title: LONGEST_TITLE,
    capacity: 100,
    meetingPoint,
    timeZone: 'America/Toronto',
  });
  const user = await createTestUser(backend);
  const page = await openApp({ user, viewport: SMALL_VIEWPORT, storedValues: createLocationValues(TORONTO) });
  await page.getByText(LONGEST_TITLE).waitFor();
  await captureScreen(page, 'discover/list-small');

  await page.getByRole('radio', { name: '5 km', exact: true }).click();
  await page.getByText('No walks nearby yet').waitFor();
  await captureScreen(page, 'discover/empty-small');
});
