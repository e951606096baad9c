import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sidelight/contracts';
import { createPublishedWalk, createTestUser } from '../../backend/test/support/factories.ts';
import { createDraft } from '../../backend/test/support/walkInput.ts';
import { enterText, getButton, pressButton } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { HAGA_MEETING_POINT, HAGA_ROUTE, openDraftField, waitForStreets } from '../support/mapControls.ts';
import {
  captureScreen,
  failRequests,
  LONGEST_TITLE,
  SMALL_VIEWPORT,
  suspendRequests,
} from '../support/screenCapture.ts';
import { createLocationValues } from '../support/simulatedLocation.ts';
import { getFieldButton } from '../support/walkEditor.ts';

const LONGEST_STOP_NAME = 'The stairway behind Skansen Kronan with the view of the port';
const LONGEST_MEETING_POINT = {
  ...HAGA_MEETING_POINT,
  name: LONGEST_TITLE,
  address: 'Olof Palmes plats 3, the entrance on the side of Första Långgatan, 413 04 Göteborg, Sweden',
  note: 'Come out of the tram stop on the river side, cross the square and look for a yellow tote bag under the clock.',
};
/** The last waypoint is in the river, so its leg is straight. */
const LONGEST_ROUTE = {
  waypoints: [...HAGA_ROUTE.waypoints, [57.7035, 11.9445]],
  stops: [1, 2, 3, 4, 5, 6].map((waypointIndex) => ({ waypointIndex, name: LONGEST_STOP_NAME })),
};

async function selectPlace(page, searchText, name) {
  await page.getByRole('searchbox').fill(searchText);
  await page.getByRole('button', { name }).first().click();
}

/** Opens Walk Detail of a walk that starts 65 minutes before a sunset, scrolled to its route. */
async function openRouteSection({ openApp, backend }, { route = HAGA_ROUTE, ...walkOptions } = {}, appOptions = {}) {
  const user = await createTestUser(backend);
  const snappedRoute = (await user.post('/geo/routes', { waypoints: route.waypoints })).body;
  const sunsetMs = Date.UTC(new Date().getFullYear() + 1, 2, 6, 16, 53);
  const { walk } = await createPublishedWalk(backend, {
    host: await createTestUser(backend, { displayName: 'Jon Reyes' }),
    title: 'Haga at golden hour',
    startAt: new Date(sunsetMs - 65 * MINUTE_MS),
    meetingPoint: HAGA_MEETING_POINT,
    route: { ...snappedRoute, stops: route.stops },
    ...walkOptions,
  });
  const page = await openApp({ user, path: `/#/w/${walk.id}`, ...appOptions });
  await waitForStreets(page, 'Map of the route');
  await getButton(page, 'Open the full map').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return page;
}

test('meeting point picker', async ({ openApp, backend }) => {
  const { page } = await openDraftField({ openApp, backend }, 'Meeting point');
  await waitForStreets(page, 'Meeting point map');
  await captureScreen(page, 'route/picker');

  await page.getByRole('searchbox').fill('Haga');
  await page.getByRole('button', { name: /^Haga Nygata/ }).waitFor();
  await captureScreen(page, 'route/picker-search');

  await page.getByRole('searchbox').fill('zzzzzz');
  await page.getByText('Nothing by that name').waitFor();
  await captureScreen(page, 'route/picker-search-empty');

  await page.getByRole('searchbox').fill('97.6984, 11.9572');
  await page.getByText('Check what you typed').waitFor();
  await captureScreen(page, 'route/picker-search-invalid');

  await selectPlace(page, 'Götaplatsen', /^Götaplatsen/);
  await pressButton(page, 'Edit name and address');
  await captureScreen(page, 'route/picker-name-and-address');
  await pressButton(page, 'Done');

  await pressButton(page, 'Set meeting point');
  await captureScreen(page, 'route/picker-route-choice');
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 200 } });

  await selectPlace(page, 'Oslo', /^Oslo,/);
  await pressButton(page, 'Set meeting point');
  await captureScreen(page, 'route/picker-route-too-far');
});

test('meeting point picker without answers', async ({ openApp, backend }) => {
  const preparePage = (page) => suspendRequests(page, '**/geo/**');
  const { page } = await openDraftField(
    { openApp, backend },
    'Meeting point',
    { meetingPoint: null, route: null },
    { preparePage },
  );
  await waitForStreets(page, 'Meeting point map');
  await page.getByRole('searchbox').fill('Haga');
  await captureScreen(page, 'route/picker-loading');

  await failRequests(page, '**/geo/**');
  await page.mouse.move(100, 450);
  await page.mouse.wheel(0, -300);
  await getButton(page, 'Retry the address').waitFor();
  await page.getByRole('searchbox').fill('Vasa');
  await page.getByText('Search didn’t work').waitFor();
  await captureScreen(page, 'route/picker-failed');
});

test('meeting point picker without location', async ({ openApp, backend }) => {
  const storedValues = createLocationValues({ foreground: 'denied' });
  const { page } = await openDraftField(
    { openApp, backend },
    'Meeting point',
    { meetingPoint: null, route: null },
    { storedValues },
  );
  await captureScreen(page, 'route/picker-no-location');

  await pressButton(page, 'Use my location');
  await captureScreen(page, 'route/picker-location-denied');
});

test('route editor', async ({ openApp, backend }) => {
  const { page } = await openDraftField({ openApp, backend }, 'Route');
  await waitForStreets(page, 'Route editor map');
  await captureScreen(page, 'route/editor');

  await pressButton(page, 'Stop 2, Haga Nygata');
  await captureScreen(page, 'route/editor-stop');

  await pressButton(page, 'Close loop');
  await pressButton(page, 'Point 4');
  await pressButton(page, 'Move point');
  await captureScreen(page, 'route/editor-moving');

  await pressButton(page, 'Back');
  await captureScreen(page, 'route/editor-discard');
});

test('route editor from an empty route', async ({ openApp, backend }) => {
  const { page } = await openDraftField({ openApp, backend }, 'Route', { route: null });
  await waitForStreets(page, 'Route editor map');
  await captureScreen(page, 'route/editor-empty');

  await page.mouse.click(310, 440);
  await captureScreen(page, 'route/editor-first-point');

  await suspendRequests(page, '**/geo/routes');
  await page.mouse.click(150, 520);
  await pressButton(page, 'Done');
  await captureScreen(page, 'route/editor-busy');

  await failRequests(page, '**/geo/routes');
  await page.mouse.click(60, 440);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'route/editor-failed');

  await page.context().setOffline(true);
  await captureScreen(page, 'route/editor-offline');

  await page.mouse.wheel(0, 6000);
  await page.mouse.click(360, 260);
  await page.getByText('A route can be at most 50 km long.').waitFor();
  await captureScreen(page, 'route/editor-too-long');
});

test('planning outside the imported regions', async ({ openApp, backend }) => {
  const { page } = await openDraftField({ openApp, backend }, 'Meeting point', { meetingPoint: null, route: null });
  await selectPlace(page, 'lisboa', /^Lisbo/);
  await captureScreen(page, 'route/picker-outside-region');
  await pressButton(page, 'Set meeting point');

  await getFieldButton(page, 'Route').click();
  await page.getByText('Tap the map to draw').waitFor();
  await page.mouse.click(310, 440);
  await page.mouse.click(230, 530);
  await enterText(page, 'Stop name', 'Miradouro');
  await page.mouse.click(80, 480);
  await page.getByText('No mapped paths here, so tap each turn').waitFor();
  await captureScreen(page, 'route/editor-outside-region');
});

test('full map without a route to show', async ({ openApp, backend }) => {
  const { host, walk } = await createDraft(backend, { meetingPoint: HAGA_MEETING_POINT, route: HAGA_ROUTE });
  const page = await openApp({ user: host, path: `/#/w/${walk.id}` });
  await pressButton(page, 'Open the full map');

  async function refetchWalk(expectedText) {
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await page.getByText(expectedText).last().waitFor();
  }

  await host.patch(`/walks/${walk.id}`, { route: null }).expect(200);
  await refetchWalk('Edit the walk to draw its route.');
  await captureScreen(page, 'route/full-map-empty');

  await host.delete(`/walks/${walk.id}`);
  await refetchWalk('Out of frame');
  await captureScreen(page, 'route/full-map-not-found');
});

test('route sections and full map', async ({ openApp, backend }) => {
  const page = await openRouteSection({ openApp, backend });
  await captureScreen(page, 'route/section');

  await getButton(page, 'Directions').evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'route/meeting-point-section');

  await pressButton(page, 'Open the full map');
  await captureScreen(page, 'route/full-map');

  await page.context().setOffline(true);
  await captureScreen(page, 'route/full-map-offline');
});

test('longest content on a small phone', async ({ openApp, backend }) => {
  const walkInput = { title: LONGEST_TITLE, meetingPoint: LONGEST_MEETING_POINT, route: LONGEST_ROUTE };
  const appOptions = { viewport: SMALL_VIEWPORT };
  const startAtMs = Date.now() + DAY_MS;
  const shortWalkInput = {
    ...walkInput,
    startAt: new Date(startAtMs).toISOString(),
    endAt: new Date(startAtMs + HOUR_MS).toISOString(),
  };

  const picker = await openDraftField({ openApp, backend }, 'Meeting point', walkInput, appOptions);
  await waitForStreets(picker.page, 'Meeting point map');
  await captureScreen(picker.page, 'route/picker-small');

  const editor = await openDraftField({ openApp, backend }, 'Route', shortWalkInput, appOptions);
  await waitForStreets(editor.page, 'Route editor map');
  await pressButton(editor.page, `Stop 4, ${LONGEST_STOP_NAME}`);
  await captureScreen(editor.page, 'route/editor-small');

  const page = await openRouteSection({ openApp, backend }, walkInput, appOptions);
  await captureScreen(page, 'route/section-small');
  await getButton(page, 'Directions').evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'route/meeting-point-section-small');
  await pressButton(page, 'Open the full map');
  await captureScreen(page, 'route/full-map-small');
});
