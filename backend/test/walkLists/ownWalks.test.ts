import { DAY_MS } from '@sidelight/contracts';
import { beforeEach, expect, it } from 'vitest';
import {
  createBlock,
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
  getRelativeTime,
} from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createCancelledWalk } from '../support/walkStates.ts';

const server = setUpTestServer();
let user;

const fetchPage = async (query = {}) => (await user.get('/me/walks').query(query)).body;
const getTitles = (page) => page.items.map(({ title }) => title);

function createWalkOnDay(dayOffset) {
  const startAt = getRelativeTime(server, dayOffset * DAY_MS);
  return createPublishedWalk(server, { title: `Day ${dayOffset}`, startAt, members: [user] });
}

beforeEach(async () => {
  user = await createTestUser(server);
});

it.each([
  ['upcoming', ['Live', 'Day 1', 'Day 2']],
  ['past', ['Day -1', 'Day -2']],
  [undefined, ['Day 2', 'Day 1', 'Live', 'Day -1', 'Day -2']],
])('lists the section %s as %j', async (section, expectedTitles) => {
  await Promise.all([2, -1, 1, -2].map(createWalkOnDay));
  await createLiveWalk(server, { title: 'Live', members: [user] });

  expect(getTitles(await fetchPage({ section }))).toEqual(expectedTitles);
});

it('counts both sections', async () => {
  await Promise.all([1, -1, -2].map(createWalkOnDay));

  expect((await fetchPage({ section: 'upcoming' })).counts).toEqual({ upcoming: 1, past: 2 });
});

it.each([
  ['requested', ['requested']],
  ['waitlisted', ['waitlisted']],
  ['declined', ['declined']],
  ['withdrawn', []],
])('lists a participation that is %s as %j', async (state, expectedStates) => {
  const { walk } = await createPublishedWalk(server);
  await createParticipation(server, walk, state, user);

  const { items } = await fetchPage();

  expect(items.map(({ participation }) => participation.state)).toEqual(expectedStates);
});

it('keeps a cancelled walk under upcoming until its end', async () => {
  await createCancelledWalk(server, { members: [user] });

  expect((await fetchPage({ section: 'upcoming' })).items).toMatchObject([{ status: 'cancelled' }]);
});

it('lists the walks that the user hosts, except drafts', async () => {
  await createPublishedWalk(server, { host: user, title: 'Published' });
  await createPublishedWalk(server, { host: user, title: 'Draft', status: 'draft' });

  expect(getTitles(await fetchPage())).toEqual(['Published']);
});

it.each([
  ['requested', 0],
  ['confirmed', 1],
])('after a block with the host, shows a user who was %s %i ended walks', async (state, expectedCount) => {
  const { host, walk } = await createEndedWalk(server);
  await createParticipation(server, walk, state, user);

  await createBlock(server, host, user);

  expect((await fetchPage()).items).toHaveLength(expectedCount);
});

it.each([
  ['upcoming', 1, ['Day 21', 'Day 22']],
  ['past', -1, ['Day -21', 'Day -22']],
])('continues the section %s after 20 walks', async (section, sign, expectedTitles) => {
  await Promise.all(Array.from({ length: 22 }, (_, index) => createWalkOnDay(sign * (index + 1))));
  const { nextCursor } = await fetchPage({ section });

  expect(getTitles(await fetchPage({ section, cursor: nextCursor }))).toEqual(expectedTitles);
});

it.each([
  ['section', 'soon'],
  ['cursor', 'not-a-cursor'],
])('rejects the %s value %j', async (field, value) => {
  const response = await user.get('/me/walks').query({ [field]: value });

  expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [field]]);
});
