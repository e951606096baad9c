import { HOUR_MS } from '@sidelight/contracts';
import { createMessage, createNotification } from '../../backend/test/support/chatFactories.ts';
import {
  createParticipation,
  createPublishedWalk,
  createTestUser,
  getRelativeTime,
  TEST_MEETING_POINT,
} from '../../backend/test/support/factories.ts';
import { pressButton, selectTab } from '../support/controls.ts';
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

test.use({ backendOptions: { hasDemoData: true } });

const LIST_URL = '**/me/notifications*';
/** Keeps this file's walks out of the demo's Discover list, which other files capture. */
const DISTANT_MEETING_POINT = { ...TEST_MEETING_POINT, lat: 43.65, lng: -79.38 };

async function openNotifications(openApp, appOptions) {
  const page = await openApp(appOptions);
  await selectTab(page, 'My Walks');
  await page.getByRole('button', { name: /^Notifications/ }).click();
  return page;
}

test('content, offline and busy', async ({ openApp, backend }) => {
  const page = await openNotifications(openApp, { user: await getDemoUser(backend, 'maya') });
  await page.getByText('Mark all read').waitFor();
  await captureScreen(page, 'notifications/content');

  await page.context().setOffline(true);
  await captureScreen(page, 'notifications/offline');

  await page.context().setOffline(false);
  await suspendRequests(page, '**/me/notifications/read');
  await pressButton(page, 'Mark all read');
  await captureScreen(page, 'notifications/busy');
});

test('empty with permission denied', async ({ openApp, backend }) => {
  const storedValues = { simulatedNotificationPermission: 'denied' };
  const page = await openNotifications(openApp, { user: await createTestUser(backend), storedValues });
  await page.getByText('All quiet').waitFor();
  await captureScreen(page, 'notifications/empty-permission-denied');
});

test('loading', async ({ openApp, backend }) => {
  const preparePage = (newPage) => suspendRequests(newPage, LIST_URL);
  const page = await openNotifications(openApp, { user: await createTestUser(backend), preparePage });
  await captureScreen(page, 'notifications/loading');
});

test('failed', async ({ openApp, backend }) => {
  const preparePage = (newPage) => failRequests(newPage, LIST_URL);
  const page = await openNotifications(openApp, { user: await createTestUser(backend), preparePage });
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'notifications/failed');
});

test('toast', async ({ openApp, backend }) => {
  const { host, walk } = await createPublishedWalk(backend, { meetingPoint: DISTANT_MEETING_POINT });
  const { id, user } = await createParticipation(backend, walk, 'requested');
  const page = await openNotifications(openApp, { user });
  await page.getByText('All quiet').waitFor();
  await captureScreen(page, 'notifications/empty');

  await host.patch(`/participations/${id}`, { state: 'confirmed' });
  await page.getByRole('status').getByText('You’re in!').waitFor();
  await captureScreen(page, 'notifications/toast');
});

test('longest content on a small phone', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  const host = await createTestUser(backend, { displayName: LONGEST_NAME });
  const walkOptions = { title: LONGEST_TITLE, host, members: [user], meetingPoint: DISTANT_MEETING_POINT };
  const { walk } = await createPublishedWalk(backend, { ...walkOptions, timeZone: 'America/Toronto' });
  const message = await createMessage(backend, walk, host, 'Bring a warm layer');
  const source = { walkId: walk.id, actorId: host.id };
  await createNotification(backend, user, { ...source, kind: 'host_message', messageId: message.id });
  await createNotification(backend, user, {
    ...source,
    kind: 'confirmed',
    createdAt: getRelativeTime(backend, -HOUR_MS),
  });

  const storedValues = { simulatedNotificationPermission: 'promptable' };
  const page = await openNotifications(openApp, { user, storedValues, viewport: SMALL_VIEWPORT, locale: 'en-US' });
  await page.getByText('Mark all read').waitFor();
  await captureScreen(page, 'notifications/small');
});
