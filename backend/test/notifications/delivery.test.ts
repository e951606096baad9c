import pg from 'pg';
import { afterEach, expect, it, vi } from 'vitest';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createWalkWithMember, getPushes, notifyMember, waitForDeliveryJobs } from './notificationSetup.ts';

const server = setUpTestServer();

const TERMINATE_CONNECTIONS_SQL = `
  SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
  WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`;

afterEach(async () => {
  vi.restoreAllMocks();
  await waitForDeliveryJobs(server);
});

/** Makes every push wait until the returned function is called. */
function suspendPushes() {
  let resumePushes;
  const resumption = new Promise((resolve) => (resumePushes = resolve));
  vi.spyOn(server.pushSender, 'send').mockReturnValue(resumption);
  return resumePushes;
}

async function connectDatabaseClient(onTestFinished) {
  const client = new pg.Client({ connectionString: server.databaseUrl });
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

it('hands the notification’s text to the push sender', async () => {
  const group = await createWalkWithMember(server);

  await notifyMember(server, group, 'declined');

  await expect
    .poll(() => getPushes(server, group.member).map((push) => push.payload))
    .toMatchObject([
      { title: 'No spot this time', body: 'Jon couldn’t fit you in on Harbour light.', walkId: group.walk.id },
    ]);
});

it('retries a failed push', async () => {
  const group = await createWalkWithMember(server);
  vi.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('The gateway is unreachable'));

  await notifyMember(server, group, 'confirmed');

  await expect.poll(() => getPushes(server, group.member)).toMatchObject([{ kind: 'confirmed' }]);
});

it('emits socket events while every push worker is busy', async () => {
  const group = await createWalkWithMember(server);
  const socket = await connectTestSocket(server, group.member);
  const resumePushes = suspendPushes();

  try {
    for (let count = 0; count < 8; count += 1) await notifyMember(server, group, 'confirmed');

    await expect.poll(() => socket.getEvents('notification:new')).toHaveLength(8);
  } finally {
    resumePushes();
  }
});

it('delivers after every database connection was dropped', async ({ onTestFinished }) => {
  const group = await createWalkWithMember(server);
  const client = await connectDatabaseClient(onTestFinished);
  await client.query(TERMINATE_CONNECTIONS_SQL);

  await notifyMember(server, group, 'confirmed');

  await expect.poll(() => getPushes(server, group.member)).toMatchObject([{ kind: 'confirmed' }]);
});

it('runs a job again when its connection drops before the result is recorded', async ({ onTestFinished }) => {
  const group = await createWalkWithMember(server);
  const lockClient = await connectDatabaseClient(onTestFinished);
  const adminClient = await connectDatabaseClient(onTestFinished);
  const resumePushes = suspendPushes();
  vi.spyOn(server.context.logger, 'error').mockReturnThis();
  await notifyMember(server, group, 'confirmed');
  await expect.poll(() => server.pushSender.send).toHaveBeenCalledTimes(1);

  // The lock makes the statement that records the result wait, so that its connection can be terminated.
  await lockClient.query('BEGIN; LOCK graphile_worker.jobs');
  resumePushes();
  const terminationSql = `${TERMINATE_CONNECTIONS_SQL} AND wait_event_type = 'Lock' AND query ILIKE '%delete from%'`;
  await expect.poll(async () => (await adminClient.query(terminationSql)).rowCount).toBeGreaterThan(0);
  await lockClient.query('COMMIT');

  await expect.poll(() => server.pushSender.send, { timeout: 40_000 }).toHaveBeenCalledTimes(2);
});
