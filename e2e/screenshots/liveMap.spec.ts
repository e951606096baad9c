import { createRouteTrack, getTrackPoint, HOUR_MS, MINUTE_MS, SECOND_MS } from '@sidelight/contracts';
import { createLiveWalk, createTestUser, getRelativeTime } from '../../backend/test/support/factories.ts';
import { postFix } from '../../backend/test/support/fixes.ts';
import { pressButton } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { openLiveMap, startSharing, toggleSharing } from '../support/liveMap.ts';
import {
  captureScreen,
  failRequests,
  LONGEST_NAME,
  LONGEST_TITLE,
  SMALL_VIEWPORT,
  suspendRequests,
} from '../support/screenCapture.ts';
import { createLocationValues, updateSimulatedLocation } from '../support/simulatedLocation.ts';

const NAMES = ['Jon Reyes', 'Kenji Sato', 'Aiko Mori', 'Theo Lindqvist', 'Lena Fischer', 'Noor Haddad'];
const WAYPOINTS = [
  [57.7045, 11.9652],
  [57.7034, 11.9612],
  [57.7013, 11.9578],
  [57.6985, 11.9572],
  [57.6989, 11.9622],
];
const HOST_PROGRESS_FRACTION = 0.66;
const UNASKED_ACCESS = { foreground: 'promptable', background: 'promptable', foregroundAnswer: 'promptable' };

async function createGroup(backend, { names = NAMES, stopName = 'Haga Nygata', ...walkOptions } = {}) {
  const viewer = await createTestUser(backend, { displayName: 'Maya Okafor' });
  const walkers = await Promise.all(names.map((displayName) => createTestUser(backend, { displayName })));
  const stopNames = ['Kungshöjd', 'Feskekörka', stopName, 'Hagakyrkan'];
  const route = {
    ...(await viewer.post('/geo/routes', { waypoints: WAYPOINTS }).expect(200)).body,
    stops: stopNames.map((name, index) => ({ waypointIndex: index + 1, name })),
  };
  const { host, walk } = await createLiveWalk(backend, {
    title: 'Canals and wooden houses at golden hour',
    host: walkers[0],
    members: [viewer, ...walkers.slice(1)],
    capacity: 100,
    route,
    ...walkOptions,
  });
  const track = createRouteTrack(route.geometry);
  const getPoint = (leadM) => getTrackPoint(track, HOST_PROGRESS_FRACTION * track.lengthM + leadM);
  return { viewer, walkers, host, walk, getPoint };
}

/** Five of the six other walkers share: four with fresh positions and one with a stale position. */
async function postGroupFixes(backend, { walk, walkers, getPoint }) {
  await backend.setClockOffset(-4.2 * MINUTE_MS);
  await postFix(backend, walk, walkers[4], getPoint(-640));
  await backend.setClockOffset(0);
  for (const [index, leadM] of [0, -220, -330, 110].entries()) {
    const at = getRelativeTime(backend, -index * 6 * SECOND_MS).toISOString();
    await postFix(backend, walk, walkers[index], { ...getPoint(leadM), at });
  }
}

function createViewerOptions({ viewer, getPoint }, location = {}) {
  return { user: viewer, storedValues: createLocationValues({ ...getPoint(-120), ...location }) };
}

const toggleDrawer = (page) => page.getByRole('button', { name: /^Walking with you/ }).click();

test('following the group', async ({ openApp, backend }) => {
  const group = await createGroup(backend);
  await postGroupFixes(backend, group);
  const page = await openApp({ path: `/#/w/${group.walk.id}`, ...createViewerOptions(group, UNASKED_ACCESS) });
  await page.getByText('Help the group find you').waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'live-map/card-invitation');

  await pressButton(page, 'Open map');
  await captureScreen(page, 'live-map/without-permission');
  await toggleSharing(page);
  await captureScreen(page, 'live-map/explanation');
  await updateSimulatedLocation(page, { foregroundAnswer: 'granted' });
  await pressButton(page, 'Continue');
  await page
    .getByText(/^Stops at/)
    .last()
    .waitFor();
  await captureScreen(page, 'live-map/sharing');

  await toggleDrawer(page);
  await captureScreen(page, 'live-map/drawer');
  await page.context().setOffline(true);
  await captureScreen(page, 'live-map/offline');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: /^Kenji Sato, / }).click();
  await captureScreen(page, 'live-map/person-selected');

  await pressButton(page, 'Back');
  await captureScreen(page, 'live-map/card-sharing');
  await pressButton(page, 'Back');
  await captureScreen(page, 'live-map/sharing-bar');
});

test('limited location access', async ({ openApp, backend }) => {
  const group = await createGroup(backend);
  await postGroupFixes(backend, group);
  const page = await openLiveMap(openApp, group.walk, createViewerOptions(group, { lat: 57.7005, lng: 11.9685 }));
  await captureScreen(page, 'live-map/late-arrival');

  await startSharing(page, 'Share only while the app is open');
  await captureScreen(page, 'live-map/foreground-only');
  await updateSimulatedLocation(page, { isPrecise: false });
  await captureScreen(page, 'live-map/approximate');
  await updateSimulatedLocation(page, { isServiceEnabled: false });
  await captureScreen(page, 'live-map/paused');
  await pressButton(page, 'Turn on');
  await captureScreen(page, 'live-map/services-disabled');
  await updateSimulatedLocation(page, { isServiceEnabled: true, foreground: 'denied' });
  await captureScreen(page, 'live-map/permission-denied');
});

test('outside the walk’s time', async ({ openApp, backend }) => {
  const group = await createGroup(backend, { startAt: getRelativeTime(backend, 12 * MINUTE_MS) });
  const { host, walk } = group;
  await postFix(backend, walk, host);
  const page = await openLiveMap(openApp, walk, createViewerOptions(group, { lat: 57.7066, lng: 11.9685 }));
  await captureScreen(page, 'live-map/before-start');

  // The app reads the server's clock from the requests that follow a reconnection.
  async function setClockOffset(offsetMs, expectedText) {
    await backend.setClockOffset(offsetMs);
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await page.getByText(expectedText).last().waitFor();
  }

  await setClockOffset(3 * HOUR_MS, 'no positions were kept');
  await captureScreen(page, 'live-map/ended');
  await setClockOffset(HOUR_MS, 'Nobody else is sharing');
  await captureScreen(page, 'live-map/nobody-sharing');
  await setClockOffset(-3 * HOUR_MS, 'From 30 minutes before the start');
  await captureScreen(page, 'live-map/before-window');
  await pressButton(page, 'Back');
  await page
    .getByText(/^Opens (today|tomorrow) at/)
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'live-map/card-before-window');
});

test('unavailable states', async ({ openApp, backend }) => {
  const { viewer, host, walk } = await createGroup(backend);
  const share = { walkId: walk.id, walkTitle: walk.title, endAt: walk.endAt, isBackgroundRequested: true };
  const storedValues = { locationSharing: JSON.stringify({ state: { share } }) };

  async function openFromSharingBar(preparePage) {
    const newPage = await openApp({ user: viewer, storedValues, preparePage });
    await newPage.getByRole('button', { name: /Open the Live Map$/ }).click();
    return newPage;
  }

  const loadingPage = await openFromSharingBar((newPage) => suspendRequests(newPage, `**/walks/${walk.id}`));
  await captureScreen(loadingPage, 'live-map/loading');
  await loadingPage.close();

  const page = await openFromSharingBar((newPage) => failRequests(newPage, `**/walks/${walk.id}`));
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'live-map/failed');

  await page.unrouteAll();
  await failRequests(page, '**/fixes');
  await pressButton(page, 'Retry');
  await page.getByText('Positions didn’t load').waitFor();
  await captureScreen(page, 'live-map/positions-failed');

  await viewer.delete(`/walks/${walk.id}/participations/me`);
  await page.getByText('This is private').waitFor();
  await captureScreen(page, 'live-map/not-a-member');

  const hostPage = await openLiveMap(openApp, walk, { user: host });
  await host.post(`/walks/${walk.id}/cancel`, {});
  await hostPage.getByText('no positions were kept').waitFor();
  await captureScreen(hostPage, 'live-map/cancelled');
});

test('weak signal', async ({ openApp, backend }) => {
  const group = await createGroup(backend);
  await postGroupFixes(backend, group);
  const preparePage = (newPage) => newPage.routeWebSocket(/socket\.io/, (webSocket) => webSocket.close());
  const page = await openLiveMap(openApp, group.walk, { ...createViewerOptions(group), preparePage });
  await page.getByText('Positions update less often').waitFor();
  await captureScreen(page, 'live-map/weak-signal');
});

test('100 people', async ({ openApp, backend }) => {
  const names = Array.from({ length: 99 }, (_, index) => (index < 2 ? LONGEST_NAME : NAMES[index % NAMES.length]));
  const stopName = 'The wooden houses and courtyards at the end of Haga Nygata';
  const group = await createGroup(backend, { names, stopName, title: LONGEST_TITLE });
  for (const [index, walker] of group.walkers.entries()) {
    const { lat, lng } = group.getPoint(index === 0 ? 0 : 150 - index * 5);
    await postFix(backend, group.walk, walker, {
      lat: lat + Math.sin(index * 7) / 4000,
      lng: lng + Math.sin(index * 5) / 2000,
    });
  }

  const page = await openLiveMap(openApp, group.walk, createViewerOptions(group, group.getPoint(-40)));
  await captureScreen(page, 'live-map/crowd');

  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, 'live-map/crowd-small');
  await toggleDrawer(page);
  await captureScreen(page, 'live-map/drawer-small');
  await toggleSharing(page);
  await captureScreen(page, 'live-map/explanation-small');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Back');
  await page.getByRole('switch', { name: 'Share my location' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'live-map/card-small');
});
