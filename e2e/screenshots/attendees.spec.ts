import { createLiveWalk, createParticipation, createTestUser } from '../../backend/test/support/factories.ts';
import { getButton, pressButton, selectTab } from '../support/controls.ts';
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

const NAMES = ['Elin Berg', 'Omar Said', 'Yuki Tanaka', 'Lars Holm', 'Nina Petrov', 'Tom Avery', 'Rosa Vidal'];

async function openAttendees(openApp, walkId, options) {
  const page = await openApp({ path: `/#/w/${walkId}`, ...options });
  await page.getByRole('button', { name: /^You and/ }).click();
  return page;
}

async function createFullLiveWalk(backend, { capacity, requesterName, title }) {
  const displayNames = Array.from({ length: capacity - 1 }, (_, index) => NAMES[index % NAMES.length]);
  const members = await Promise.all(displayNames.map((displayName) => createTestUser(backend, { displayName })));
  const { host, walk } = await createLiveWalk(backend, { capacity, members, title });
  await createParticipation(backend, walk, 'requested', await createTestUser(backend, { displayName: requesterName }));
  return { host, walk };
}

test('host tabs', async ({ openApp, backend }) => {
  const page = await openAttendees(openApp, getDemoWalkId('hosted'), { user: await getDemoUser(backend, 'maya') });
  await selectTab(page, 'Requests');
  await getButton(page, 'Approve Jon Reyes').waitFor();
  await captureScreen(page, 'attendees/requests');

  await pressButton(page, 'Declined, 1');
  await suspendRequests(page, '**/participations/*');
  await pressButton(page, 'Approve Åsa Sjöberg');
  await captureScreen(page, 'attendees/declined-busy');

  await selectTab(page, 'Confirmed');
  await captureScreen(page, 'attendees/confirmed');

  await selectTab(page, 'Waitlist');
  await page.context().setOffline(true);
  await captureScreen(page, 'attendees/waitlist-offline');

  await pressButton(page, 'Decline Camille Roy');
  await captureScreen(page, 'attendees/decline');
});

test('check-in', async ({ openApp, backend }) => {
  const page = await openAttendees(openApp, getDemoWalkId('live'), { user: await getDemoUser(backend, 'jon') });
  await getButton(page, 'Actions for Aiko Mori').waitFor();
  await captureScreen(page, 'attendees/check-in');

  await pressButton(page, 'Actions for Aiko Mori');
  await captureScreen(page, 'attendees/check-in-menu');
});

for (const { name, account, walk, text } of [
  { name: 'ended', account: 'maya', walk: 'ended', text: 'Check-in closed' },
  { name: 'members', account: 'maya', walk: 'live', text: '7 walkers' },
]) {
  test(`state ${name}`, async ({ openApp, backend }) => {
    const page = await openAttendees(openApp, getDemoWalkId(walk), { user: await getDemoUser(backend, account) });
    await page.getByText(text).waitFor();
    await captureScreen(page, `attendees/${name}`);
  });
}

test('empty', async ({ openApp, backend }) => {
  const page = await openAttendees(openApp, getDemoWalkId('confirmed'), { user: await getDemoUser(backend, 'lena') });
  await selectTab(page, 'Requests');
  await captureScreen(page, 'attendees/empty');
});

test('not allowed', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  const { walk } = await createLiveWalk(backend, { members: [user] });
  const page = await openAttendees(openApp, walk.id, { user });
  await page.getByText('2 walkers').waitFor();

  await user.delete(`/walks/${walk.id}/participations/me`);
  await page.getByText('This is private').waitFor();
  await captureScreen(page, 'attendees/not-allowed');
});

test('full walk', async ({ openApp, backend }) => {
  const { host, walk } = await createFullLiveWalk(backend, {
    capacity: 8,
    requesterName: 'Clara Nyström',
    title: 'Harbour light',
  });
  const page = await openAttendees(openApp, walk.id, { user: host });
  await selectTab(page, 'Requests');
  await pressButton(page, 'Approve Clara Nyström');
  await getButton(page, 'Waitlist Clara').waitFor();
  await captureScreen(page, 'attendees/walk-full');
});

test('loading and failed', async ({ openApp, backend }) => {
  const user = await getDemoUser(backend, 'maya');
  const walkId = getDemoWalkId('hosted');
  const loadingPage = await openAttendees(openApp, walkId, {
    user,
    preparePage: (page) => suspendRequests(page, '**/participations'),
  });
  await captureScreen(loadingPage, 'attendees/loading');

  const failedPage = await openAttendees(openApp, walkId, {
    user,
    preparePage: (page) => failRequests(page, '**/participations'),
  });
  await getButton(failedPage, 'Retry').waitFor();
  await captureScreen(failedPage, 'attendees/failed');
});

test('100 attendees on a small phone', async ({ openApp, backend }) => {
  const { host, walk } = await createFullLiveWalk(backend, {
    capacity: 100,
    requesterName: LONGEST_NAME,
    title: LONGEST_TITLE,
  });
  const page = await openAttendees(openApp, walk.id, { user: host, viewport: SMALL_VIEWPORT });
  await page.getByText('100 to go').waitFor();
  await captureScreen(page, 'attendees/check-in-small');

  await selectTab(page, 'Requests');
  await captureScreen(page, 'attendees/requests-small');

  await pressButton(page, `Approve ${LONGEST_NAME}`);
  await getButton(page, 'Waitlist Wilhelmina').waitFor();
  await captureScreen(page, 'attendees/walk-full-small');
});
