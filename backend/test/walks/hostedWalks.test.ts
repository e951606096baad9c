import { DAY_MS } from '@sidelight/contracts';
import { expect, it } from 'vitest';
import { createLiveWalk, createPublishedWalk, createTestUser, getRelativeTime } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createDraft } from '../support/walkInput.ts';

const server = setUpTestServer();

it('orders the walks by section: live, published, draft, ended', async () => {
  const host = await createTestUser(server);
  const createWalk = (title, dayOffset, status = 'published') =>
    createPublishedWalk(server, { host, title, status, startAt: getRelativeTime(server, dayOffset * DAY_MS) });
  await createWalk('Last week', -7);
  await createWalk('Next week', 7);
  await createDraft(server, { host, title: 'Draft', startAt: null });
  await createWalk('Yesterday', -1);
  await createWalk('Cancelled', 3, 'cancelled');
  await createWalk('Tomorrow', 1);
  await createLiveWalk(server, { host, title: 'Live' });

  const response = await host.get('/me/hosted-walks');

  expect(response.body.items.map((walk) => walk.title)).toEqual([
    'Live',
    'Tomorrow',
    'Next week',
    'Draft',
    'Cancelled',
    'Yesterday',
    'Last week',
  ]);
});

it('omits walks that the user only attends', async () => {
  const member = await createTestUser(server);
  await createPublishedWalk(server, { members: [member] });

  expect((await member.get('/me/hosted-walks')).body).toEqual({ items: [], nextCursor: null });
});

it('returns each walk once across pages when start times are equal', async () => {
  const host = await createTestUser(server);
  const startAt = getRelativeTime(server, DAY_MS);
  const walks = await Promise.all(Array.from({ length: 23 }, () => createPublishedWalk(server, { host, startAt })));

  const { body: firstPage } = await host.get('/me/hosted-walks');
  const { body: secondPage } = await host.get(`/me/hosted-walks?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map((walk) => walk.id)).toEqual(
    walks.map(({ walk }) => walk.id).sort(),
  );
  expect(secondPage.nextCursor).toBeNull();
});

it('rejects a malformed cursor', async () => {
  const host = await createTestUser(server);

  const response = await host.get('/me/hosted-walks?cursor=abc');

  expect(Object.keys(response.body.fieldErrors)).toEqual(['cursor']);
});
