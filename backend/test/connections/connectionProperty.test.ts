import { HOUR_MS, normalizeSearchText } from '@sidelight/contracts';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createNamedUser, fetchAllConnections, markAccountDeleted } from '../support/connectionFactories.ts';
import { createBlock, createParticipation, createPublishedWalk, getRelativeTime } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const USER_COUNT = 6;
const TIMEOUT_MS = 240_000;

const userIndexArbitrary = fc.nat(USER_COUNT - 1);
const createPerUserArbitrary = (arbitrary) => fc.array(arbitrary, { minLength: USER_COUNT, maxLength: USER_COUNT });

const historyArbitrary = fc.record({
  users: createPerUserArbitrary(
    fc.record({
      displayName: fc.constantFrom('Åsa Berg', 'asa berg', 'Inês', 'Leif Night', 'Zoe'),
      cameraBrands: fc.subarray(['Leica', 'Nikon']),
      isDeleted: fc.constantFrom(false, false, false, false, false, true),
      sort: fc.constantFrom('walks', 'recent', 'name'),
      query: fc.constantFrom('', '', '', 'lei', 'ASA', 'leica night', 'ni cafe'),
    }),
  ),
  walks: fc.uniqueArray(
    fc.record({
      hostIndex: userIndexArbitrary,
      title: fc.constantFrom('Night trams', 'Café windows', 'Harbour'),
      status: fc.constantFrom('published', 'published', 'published', 'cancelled'),
      // A walk lasts 2 hours, so these are ended, live and upcoming walks.
      startOffsetHours: fc.integer({ min: -14, max: 2 }),
      states: createPerUserArbitrary(
        fc.oneof(fc.constant('confirmed'), fc.constantFrom(null, 'requested', 'waitlisted', 'declined', 'withdrawn')),
      ),
    }),
    { minLength: 2, maxLength: 8, selector: (walk) => walk.startOffsetHours },
  ),
  blocks: fc.uniqueArray(fc.uniqueArray(userIndexArbitrary, { minLength: 2, maxLength: 2 }), {
    maxLength: 3,
    selector: String,
  }),
});

async function insertHistory(history) {
  const accounts = await Promise.all(
    history.users.map(({ displayName, cameraBrands }) => createNamedUser(server, displayName, { cameraBrands })),
  );
  for (const { hostIndex, title, status, startOffsetHours, states } of history.walks) {
    const startAt = getRelativeTime(server, startOffsetHours * HOUR_MS);
    const { walk } = await createPublishedWalk(server, { host: accounts[hostIndex], title, status, startAt });
    for (const [index, state] of states.entries()) {
      if (state && index !== hostIndex) await createParticipation(server, walk, state, accounts[index]);
    }
  }
  for (const [blockerIndex, blockedIndex] of history.blocks) {
    await createBlock(server, accounts[blockerIndex], accounts[blockedIndex]);
  }
  for (const [index, { isDeleted }] of history.users.entries()) {
    if (isDeleted) await markAccountDeleted(server, accounts[index]);
  }
  return accounts;
}

function computeSharedWalks(history, userIndexes) {
  if (history.blocks.some((block) => userIndexes.every((index) => block.includes(index)))) return [];
  return history.walks
    .filter((walk) => walk.status === 'published' && walk.startOffsetHours <= -2)
    .filter((walk) => userIndexes.every((index) => walk.hostIndex === index || walk.states[index] === 'confirmed'))
    .toSorted((first, second) => second.startOffsetHours - first.startOffsetHours);
}

function hasEveryWord(texts, query) {
  const words = normalizeSearchText(texts.join(' ')).split(' ');
  return normalizeSearchText(query)
    .split(' ')
    .every((prefix) => words.some((word) => word.startsWith(prefix)));
}

function computeConnections(history, accounts, viewerIndex) {
  const { sort, query } = history.users[viewerIndex];
  const getScore = ({ walks }) => ({ walks: walks.length, recent: walks[0].startOffsetHours, name: 0 })[sort];
  return history.users
    .map((user, index) => ({
      ...user,
      id: accounts[index].id,
      walks: computeSharedWalks(history, [viewerIndex, index]),
    }))
    .filter((user, index) => index !== viewerIndex && !user.isDeleted && user.walks.length > 0)
    .filter((user) =>
      hasEveryWord([user.displayName, ...user.cameraBrands, ...user.walks.map(({ title }) => title)], query),
    )
    .toSorted(
      (first, second) =>
        hasEveryWord([second.displayName], query) - hasEveryWord([first.displayName], query) ||
        getScore(second) - getScore(first) ||
        first.displayName.localeCompare(second.displayName, 'en', { sensitivity: 'base' }) ||
        (first.id < second.id ? -1 : 1),
    )
    .map(({ id, walks }) => [id, walks.length, walks[0].title]);
}

it('agrees with a naive computation over random histories', { timeout: TIMEOUT_MS }, async () => {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const accounts = await insertHistory(history);

    for (const [viewerIndex, { isDeleted, sort, query }] of history.users.entries()) {
      if (isDeleted) continue;
      const connections = await fetchAllConnections(accounts[viewerIndex], { sort, query });

      expect(
        connections.map(({ user, sharedWalkCount, lastWalk }) => [user.id, sharedWalkCount, lastWalk.title]),
      ).toEqual(computeConnections(history, accounts, viewerIndex));
    }
  });

  await fc.assert(property, { seed: 20270108, numRuns: 60 });
});
