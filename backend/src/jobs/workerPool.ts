import { MINUTE_MS, SECOND_MS } from '@sidelight/contracts';
import { run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import { describeError } from '../config/logger.ts';
import type { ServiceContext } from '../context.ts';
import { releaseJobLocks } from '../models/jobLock.model.ts';
import { createJobLogger } from './jobLogger.ts';

const RESTART_DELAY_MS = 5 * SECOND_MS;
/** Longer than the network timeouts of any task. graphile-worker itself releases a lock only after 4 hours. */
const LOCK_TIMEOUT_MS = MINUTE_MS;
const LOCK_CHECK_INTERVAL_MS = 10 * SECOND_MS;

interface WorkerPoolOptions extends Pick<RunnerOptions, 'crontab' | 'parsedCronItems' | 'concurrency'> {
  taskList: TaskList;
}

/**
 * Runs the tasks until the returned function is called. graphile-worker shuts down when a database error prevents it
 * from recording a job's result; it is then restarted, and runs that job again.
 */
export async function startWorkerPool(
  { databasePool, logger }: Pick<ServiceContext, 'databasePool' | 'logger'>,
  options: WorkerPoolOptions,
): Promise<() => Promise<void>> {
  const taskNames = Object.keys(options.taskList);
  let runner: Runner | undefined;
  let restartTimer: NodeJS.Timeout | undefined;
  let isStopping = false;
  let startup = startRunner();

  async function startRunner(): Promise<void> {
    // The backend is one process and each task belongs to one pool, so a lock that exists now has a dead owner.
    await releaseJobLocks(databasePool, taskNames, 0);
    runner = await run({
      ...options,
      pgPool: databasePool,
      noHandleSignals: true,
      logger: createJobLogger(logger),
      // Without batching, a failure to record a job's result is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    runner.events.once('pool:fatalError', ({ error }) => {
      // Not awaited: after a second failure of this kind, the runner never finishes stopping.
      runner?.stop().catch(() => undefined);
      scheduleRestart(error);
    });
  }

  function scheduleRestart(error: unknown): void {
    runner = undefined;
    if (isStopping) return;
    logger.error('Job runner failed; restarting', describeError(error));
    restartTimer = setTimeout(() => {
      startup = startRunner().catch(scheduleRestart);
    }, RESTART_DELAY_MS);
  }

  /** A job stays locked without running when the response to the query that locked it is lost. */
  function releaseExpiredLocks(): void {
    releaseJobLocks(databasePool, taskNames, LOCK_TIMEOUT_MS).catch((error: unknown) =>
      logger.warn('Releasing expired job locks failed', describeError(error)),
    );
  }

  await startup;
  const lockCheckTimer = setInterval(releaseExpiredLocks, LOCK_CHECK_INTERVAL_MS);
  return async () => {
    clearInterval(lockCheckTimer);
    isStopping = true;
    clearTimeout(restartTimer);
    await startup;
    await runner?.stop();
  };
}
