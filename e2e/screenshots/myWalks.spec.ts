import {
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
} from '../../backend/test/support/factories.ts';
import { getButton, selectTab } from '../support/controls.ts';
import { getDemoUser } from '../support/demoData.ts';
import { test } from '../support/fixtures.ts';
import {
  captureScreen,
  failRequests,
  LONGEST_TITLE,
  SMALL_VIEWPORT,
  suspendRequests,
} from '../support/screenCapture.ts';

test.use({ backendOptions: { hasDemoData: true } });

test('upcoming and past', async ({ openApp, backend }) => {
  const page = await openApp({ user: await getDemoUser(backend, 'maya') });
  await selectTab(page, 'My Walks');
  await getButton(page, 'Open map').waitFor();
  await captureScreen(page, 'my-walks/upcoming');

  await selectTab(page, 'Past');
  await page.getByText('Neon after rain').waitFor();
  await captureScreen(page, 'my-walks/past');

  await page.context().setOffline(true);
  await captureScreen(page, 'my-walks/offline');
});

test('empty', async ({ openApp, backend }) => {
  const page = await openApp({ user: await createTestUser(backend) });
  await selectTab(page, 'My Walks');
  await page.getByText('Nothing planned yet').waitFor();
  await captureScreen(page, 'my-walks/empty');
});

test('loading and failed', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  const page = await openApp({ user, preparePage: (newPage) => suspendRequests(newPage, /section=upcoming/) });
  await failRequests(page, /section=past/);
  await selectTab(page, 'My Walks');
  await captureScreen(page, 'my-walks/loading');

  await selectTab(page, 'Past');
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'my-walks/failed');
});

test('small phone', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  await createLiveWalk(backend, { title: LONGEST_TITLE, members: [user] });
  await createPublishedWalk(backend, { title: LONGEST_TITLE, members: [user], status: 'cancelled' });
  for (const state of ['requested', 'waitlisted', 'declined', 'confirmed']) {
    const { walk } = await createEndedWalk(backend, { title: LONGEST_TITLE });
    await createParticipation(backend, walk, state, user);
  }
  const page = await openApp({ user, viewport: SMALL_VIEWPORT });
  await selectTab(page, 'My Walks');
  await getButton(page, 'Open map').waitFor();
  await captureScreen(page, 'my-walks/upcoming-small');

  await selectTab(page, 'Past');
  await page.getByText('Never answered').scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-walks/past-small');
});
