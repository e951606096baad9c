import { expect, it, onTestFinished, vi } from 'vitest';
import { runInTransaction } from '../../src/database/pool.ts';
import { startWorkerPool } from '../../src/jobs/workerPool.ts';
import { insertJob } from '../../src/models/job.model.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** Leaves the state that follows a lost response to the query that locks a job. The queue has no function for this. */
function insertAbandonedJob(taskName) {
  return runInTransaction(server.databasePool, async (client) => {
    await insertJob(client, taskName, {});
    await client.query(
      `UPDATE graphile_worker._private_jobs SET locked_by = 'lost-worker', locked_at = now() - interval '2 minutes'
       WHERE id IN (SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1)`,
      [taskName],
    );
  });
}

it('runs a job whose lock has expired, without a restart', async () => {
  const runTask = vi.fn();
  onTestFinished(await startWorkerPool(server.context, { taskList: { test_task: runTask }, parsedCronItems: [] }));

  await insertAbandonedJob('test_task');

  await expect.poll(() => runTask.mock.calls, { timeout: 45_000 }).toHaveLength(1);
});
