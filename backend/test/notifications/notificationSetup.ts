import { expect } from 'vitest';
import { runInTransaction } from '../../src/database/pool.ts';
import { enqueueNotifications } from '../../src/services/notification.service.ts';
import { createPublishedWalk, createTestUser } from '../support/factories.ts';

export async function createWalkWithMember(server, walkOptions = {}) {
  const member = await createTestUser(server);
  const host = await createTestUser(server, { displayName: 'Jon Reyes' });
  const { walk } = await createPublishedWalk(server, { host, members: [member], ...walkOptions });
  return { host, member, walk };
}

/** Enqueues a notification from the host to the member. */
export function notifyMember(server, { host, member, walk }, kind) {
  const notification = { kind, walkId: walk.id, actorId: host.id, createdAt: server.clock.getCurrentTime() };
  return runInTransaction(server.databasePool, (client) => enqueueNotifications(client, [member.id], notification));
}

export function getPushes(server, user) {
  return server.pushSender.pushes.filter((push) => push.userId === user.id);
}

export async function fetchNotificationPage(user) {
  return (await user.get('/me/notifications').expect(200)).body;
}

export async function waitForDeliveryJobs(server) {
  const sql = `SELECT FROM graphile_worker.jobs WHERE task_identifier IN ('publish_notifications', 'deliver_notification')`;
  await expect.poll(async () => (await server.databasePool.query(sql)).rowCount, { timeout: 40_000 }).toBe(0);
}
