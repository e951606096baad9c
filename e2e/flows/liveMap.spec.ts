import { createLiveWalk, createTestUser } from '../../backend/test/support/factories.ts';
import { postFix } from '../../backend/test/support/fixes.ts';
import { getButton, pressButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { openLiveMap, startSharing, toggleSharing } from '../support/liveMap.ts';
import { updateSimulatedLocation } from '../support/simulatedLocation.ts';

async function createGroup(backend) {
  const walker = await createTestUser(backend, { displayName: 'Kenji Sato' });
  return { walker, ...(await createLiveWalk(backend, { members: [walker] })) };
}

test('two users see each other move', async ({ openApp, backend }) => {
  const { host, walker, walk } = await createGroup(backend);
  const hostPage = await openLiveMap(openApp, walk, { user: host });
  const walkerPage = await openLiveMap(openApp, walk, { user: walker });
  await startSharing(hostPage);
  await startSharing(walkerPage);

  await updateSimulatedLocation(hostPage, { lng: 11.9602 });
  await expect(walkerPage.getByText('Host 300 m ahead')).toBeVisible();

  await updateSimulatedLocation(walkerPage, { lng: 11.9622 });
  await expect(hostPage.getByText('Furthest walker 120 m behind')).toBeVisible();
});

test('turning sharing off removes the avatar from the other user’s map', async ({ openApp, backend }) => {
  const { host, walker, walk } = await createGroup(backend);
  const hostPage = await openLiveMap(openApp, walk, { user: host });
  const walkerPage = await openLiveMap(openApp, walk, { user: walker });
  await startSharing(walkerPage);
  await getButton(hostPage, 'Kenji Sato on the map').waitFor();

  await toggleSharing(walkerPage);

  await expect(getButton(hostPage, 'Kenji Sato on the map')).toBeHidden();
});

test('the map follows the host on a signal that cannot hold a socket', async ({ openApp, backend }) => {
  const { host, walker, walk } = await createGroup(backend);
  const preparePage = (newPage) => newPage.routeWebSocket(/socket\.io/, (webSocket) => webSocket.close());
  const page = await openLiveMap(openApp, walk, { user: walker, preparePage });

  await postFix(backend, walk, host, { lng: 11.9602 });

  await expect(page.getByText('Host 300 m ahead')).toBeVisible({ timeout: 60_000 });
});

test('the sharing bar leads from a tab back to the map', async ({ openApp, backend }) => {
  const { walker, walk } = await createGroup(backend);
  const page = await openLiveMap(openApp, walk, { user: walker });
  await startSharing(page);
  await page.goto('/');

  await pressButton(page, 'Sharing your location. Harbour light. Open the Live Map');

  await expect(page.getByText('Walking with you')).toBeVisible();
});

test('the preview’s panel moves the simulated phone along the route', async ({ openApp, backend }) => {
  const { host, walker, walk } = await createGroup(backend);
  await postFix(backend, walk, host);
  const page = await openLiveMap(openApp, walk, { user: walker, viewport: { width: 1200, height: 1100 } });

  await page.getByRole('switch', { name: 'Follow the open walk’s route' }).click();

  await expect(page.getByText(/^Host \d+ m behind/)).toBeVisible();
});
