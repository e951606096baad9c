import { createEndedWalk, createPublishedWalk, createTestUser } from '../../backend/test/support/factories.ts';
import { createDraft } from '../../backend/test/support/walkInput.ts';
import { selectTab } from '../support/controls.ts';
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

const HOSTED_WALKS_URL = '**/me/hosted-walks*';

async function openHosting(openApp, options) {
  const page = await openApp(options);
  await selectTab(page, 'Hosting');
  return page;
}

test('content', async ({ openApp, backend }) => {
  const page = await openHosting(openApp, { user: await getDemoUser(backend, 'maya') });
  await page.getByRole('heading', { name: 'Draft' }).waitFor();
  await captureScreen(page, 'hosting/content');

  await page.context().setOffline(true);
  await captureScreen(page, 'hosting/offline');
});

test('live walk', async ({ openApp, backend }) => {
  const page = await openHosting(openApp, { user: await getDemoUser(backend, 'jon') });
  await page.getByText(/ checked in$/).waitFor();
  await captureScreen(page, 'hosting/live');

  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, 'hosting/live-small');
});

test('empty', async ({ openApp, backend }) => {
  const page = await openHosting(openApp, { user: await createTestUser(backend) });
  await page.getByText('Lead your first walk').waitFor();
  await captureScreen(page, 'hosting/empty');
});

test('loading', async ({ openApp, backend }) => {
  const preparePage = (newPage) => suspendRequests(newPage, HOSTED_WALKS_URL);
  const page = await openHosting(openApp, { user: await createTestUser(backend), preparePage });
  await captureScreen(page, 'hosting/loading');
});

test('failed', async ({ openApp, backend }) => {
  const preparePage = (newPage) => failRequests(newPage, HOSTED_WALKS_URL);
  const page = await openHosting(openApp, { user: await createTestUser(backend), preparePage });
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'hosting/failed');
});

test('small phone', async ({ openApp, backend }) => {
  const { host } = await createDraft(backend, { title: LONGEST_TITLE, startAt: null, endAt: null });
  const meetingPoint = { lat: 43.6532, lng: -79.3832, address: 'Toronto', name: '', note: '' };
  await createPublishedWalk(backend, {
    host,
    title: LONGEST_TITLE,
    capacity: 100,
    meetingPoint,
    timeZone: 'America/Toronto',
  });
  await createEndedWalk(backend, { host, status: 'cancelled' });
  const page = await openHosting(openApp, { user: host, viewport: SMALL_VIEWPORT });
  await page.getByText('No date yet').waitFor();
  await captureScreen(page, 'hosting/small');
});
