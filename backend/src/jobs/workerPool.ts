import { run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import { describeError } from '../config/logger.ts';
import type { ServiceContext } from '../context.ts';
import { releaseJobLocks } from '../models/jobLock.model.ts';
import { createJobLogger } from './jobLogger.ts';

const RESTART_DELAY_MS = 5000;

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
  let runner: Runner | undefined;
  let restartTimer: NodeJS.Timeout | undefined;
  let isStopping = false;
  let startup = startRunner();

  async function startRunner(): Promise<void> {
    // The backend is one process and each task belongs to one pool, so a lock that exists now has a dead owner.
    // graphile-worker itself would release it only after 4 hours.
    await releaseJobLocks(databasePool, Object.keys(options.taskList));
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

  await startup;
  return async () => {
    isStopping = true;
    clearTimeout(restartTimer);
    await startup;
    await runner?.stop();
  };
}
