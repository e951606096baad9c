import { DAY_MS, getWalkPhase } from '@sidelight/contracts';
import { beforeAll, expect, it } from 'vitest';
import { findWalk } from '../../backend/src/models/walk.model.ts';
import { createParticipation, createPublishedWalk } from '../../backend/test/support/factories.ts';
import { setUpTestServer } from '../../backend/test/support/testServer.ts';
import { getDemoWalkId } from '../seed/demoIds.ts';
import { seedDemoData } from '../seed/seedDemoData.ts';

const server = setUpTestServer();

beforeAll(async () => void (await seedDemoData(server.context)));

async function getDemoWalkPhase(walkKey) {
  return getWalkPhase(await findWalk(server.databasePool, getDemoWalkId(walkKey)), server.clock.getCurrentTime());
}

async function countRows(tableName) {
  return (await server.databasePool.query(`SELECT FROM ${tableName}`)).rowCount;
}

it.each([
  ['draft', 'draft'],
  ['open', 'upcoming'],
  ['live', 'live'],
  ['ended', 'ended'],
  ['cancelled', 'cancelled'],
])('seeds the walk "%s" as %s', async (walkKey, expectedPhase) => {
  expect(await getDemoWalkPhase(walkKey)).toBe(expectedPhase);
});

it.each(['users', 'walks', 'messages', 'photos'])('adds no %s on a second run', async (tableName) => {
  const rowCount = await countRows(tableName);

  await seedDemoData(server.context);

  expect(await countRows(tableName)).toBe(rowCount);
});

it('has a live walk again after a later run', async () => {
  server.clock.advanceTime(30 * DAY_MS);

  await seedDemoData(server.context);

  expect(await getDemoWalkPhase('live')).toBe('live');
});

it('does not change a walk that a user created', async () => {
  const { walk } = await createPublishedWalk(server);
  const originalWalk = await findWalk(server.databasePool, walk.id);
  server.clock.advanceTime(30 * DAY_MS);

  await seedDemoData(server.context);

  expect(await findWalk(server.databasePool, walk.id)).toEqual(originalWalk);
});

it('keeps the request of a user on a demo walk', async () => {
  const walkId = getDemoWalkId('open');
  const { user } = await createParticipation(server, { id: walkId }, 'requested');

  await seedDemoData(server.context);

  expect((await user.get(`/walks/${walkId}`)).body.participation.state).toBe('requested');
});
