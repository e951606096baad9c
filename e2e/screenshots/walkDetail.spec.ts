import { randomUUID } from 'node:crypto';
import {
  createEndedWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
} from '../../backend/test/support/factories.ts';
import { getButton, pressButton } from '../support/controls.ts';
import { getDemoUser, getDemoWalkId } from '../support/demoData.ts';
import { test } from '../support/fixtures.ts';
import {
  captureScreen,
  failRequests,
  LONGEST_NAME,
  LONGEST_TITLE,
  SMALL_VIEWPORT,
  suspendRequests,
} from '../support/screenCapture.ts';

test.use({ backendOptions: { hasDemoData: true } });

const STATES = [
  { name: 'open', account: 'maya', walk: 'open' },
  { name: 'invited', account: 'maya', walk: 'invited' },
  { name: 'full', account: 'zoe', walk: 'full' },
  { name: 'requested', account: 'maya', walk: 'requested' },
  { name: 'waitlisted', account: 'maya', walk: 'full' },
  { name: 'confirmed', account: 'maya', walk: 'confirmed' },
  { name: 'live', account: 'maya', walk: 'live' },
  { name: 'closed', account: 'zoe', walk: 'live' },
  { name: 'declined', account: 'asa', walk: 'hosted' },
  { name: 'cancelled', account: 'maya', walk: 'cancelled' },
  { name: 'attended', account: 'maya', walk: 'cranes' },
  { name: 'hosting', account: 'maya', walk: 'hosted' },
  { name: 'hosting-live', account: 'jon', walk: 'live' },
  { name: 'hosted', account: 'maya', walk: 'ended' },
  { name: 'draft', account: 'maya', walk: 'draft' },
];

async function openWalk(openApp, walkId, options) {
  const page = await openApp({ path: `/#/w/${walkId}`, ...options });
  await page.getByText(/^Room for/).waitFor();
  return page;
}

for (const { name, account, walk } of STATES) {
  test(`state ${name}`, async ({ openApp, backend }) => {
    const page = await openWalk(openApp, getDemoWalkId(walk), { user: await getDemoUser(backend, account) });
    await captureScreen(page, `walk-detail/${name}`);
  });
}

test('never answered', async ({ openApp, backend }) => {
  const { walk } = await createEndedWalk(backend);
  const { user } = await createParticipation(backend, walk, 'requested');
  await captureScreen(await openWalk(openApp, walk.id, { user }), 'walk-detail/never-answered');
});

test('scrolled, busy and offline', async ({ openApp, backend }) => {
  const page = await openWalk(openApp, getDemoWalkId('open'), { user: await getDemoUser(backend, 'maya') });
  await page.context().setOffline(true);
  await pressButton(page, 'Request spot');
  await captureScreen(page, 'walk-detail/offline');

  await page.context().setOffline(false);
  await page.getByText('Try again when you’re connected').waitFor({ state: 'hidden' });
  await suspendRequests(page, '**/participations');
  await page.getByText('on waitlist').scrollIntoViewIfNeeded();
  await pressButton(page, 'Request spot');
  await captureScreen(page, 'walk-detail/scrolled-busy');
});

test('sheets', async ({ openApp, backend }) => {
  const user = await getDemoUser(backend, 'maya');
  const memberPage = await openWalk(openApp, getDemoWalkId('confirmed'), { user });
  await pressButton(memberPage, 'More actions');
  await captureScreen(memberPage, 'walk-detail/menu');
  await memberPage.getByText('Leave walk').click();
  await captureScreen(memberPage, 'walk-detail/leave');

  const hostPage = await openWalk(openApp, getDemoWalkId('hosted'), { user });
  await pressButton(hostPage, 'More actions');
  await captureScreen(hostPage, 'walk-detail/host-menu');
});

test('loading, failed and not found', async ({ openApp, backend }) => {
  const walkId = randomUUID();
  const options = { user: await createTestUser(backend), path: `/#/w/${walkId}` };
  const loadingPage = await openApp({ ...options, preparePage: (page) => suspendRequests(page, `**/walks/${walkId}`) });
  await getButton(loadingPage, 'Back').waitFor();
  await captureScreen(loadingPage, 'walk-detail/loading');

  const failedPage = await openApp({ ...options, preparePage: (page) => failRequests(page, `**/walks/${walkId}`) });
  await getButton(failedPage, 'Retry').waitFor();
  await captureScreen(failedPage, 'walk-detail/failed');

  await failedPage.unrouteAll();
  await pressButton(failedPage, 'Retry');
  await failedPage.getByText('This walk isn’t available.').waitFor();
  await captureScreen(failedPage, 'walk-detail/not-found');
});

test('small phone', async ({ openApp, backend }) => {
  const host = await createTestUser(backend, { displayName: LONGEST_NAME });
  const members = await Promise.all(Array.from({ length: 98 }, () => createTestUser(backend)));
  const { walk } = await createPublishedWalk(backend, {
    host,
    members,
    title: LONGEST_TITLE,
    capacity: 100,
    timeZone: 'America/Los_Angeles',
  });
  const user = await createTestUser(backend);
  const page = await openWalk(openApp, walk.id, { user, viewport: SMALL_VIEWPORT });
  await captureScreen(page, 'walk-detail/open-small');

  const memberPage = await openWalk(openApp, walk.id, { user: members[0], viewport: SMALL_VIEWPORT });
  await memberPage.getByText('Live Map', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(memberPage, 'walk-detail/confirmed-small');

  const hostPage = await openWalk(openApp, walk.id, { user: host, viewport: SMALL_VIEWPORT });
  await getButton(hostPage, 'Invite connections').scrollIntoViewIfNeeded();
  await captureScreen(hostPage, 'walk-detail/hosting-small');

  // Keeps the walk out of the other screenshots of Discover.
  await host.post(`/walks/${walk.id}/cancel`, {});
});
