import { expect, it, onTestFinished } from 'vitest';
import { createLiveWalk, createTestUser } from '../../backend/test/support/factories.ts';
import { fetchFixes } from '../../backend/test/support/fixes.ts';
import { setUpTestServer } from '../../backend/test/support/testServer.ts';
import { startSimulatedWalkers } from '../seed/simulatedWalkers.ts';

const server = setUpTestServer();

it('spreads the walkers along the route on both sides of the host', async () => {
  const [rearWalker, frontWalker] = [await createTestUser(server), await createTestUser(server)];
  const { host, walk } = await createLiveWalk(server, { members: [rearWalker, frontWalker] });
  const tokens = [host.token, rearWalker.token, frontWalker.token];

  onTestFinished(startSimulatedWalkers({ baseUrl: server.baseUrl, walkId: walk.id, tokens }));

  await expect.poll(() => fetchFixes(walk, host)).toHaveLength(3);
  const fixes = (await fetchFixes(walk, host)).sort((first, second) => first.progressM - second.progressM);
  expect(fixes.map((fix) => fix.userId)).toEqual([rearWalker.id, host.id, frontWalker.id]);
});
