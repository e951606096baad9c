import { run, type TaskList } from 'graphile-worker';
import type { ServiceContext } from '../context.ts';
import { deleteExpiredSignInCodes } from '../services/auth.service.ts';
import { createJobLogger } from './jobLogger.ts';
import { createMediaTasks } from './media.job.ts';

const CRONTAB = ['0 * * * * delete_expired_sign_in_codes'].join('\n');

/** Returns a function that stops the runner after the jobs in progress. */
export async function startJobRunner(context: ServiceContext): Promise<() => Promise<void>> {
  const taskList: TaskList = {
    ...createMediaTasks(context),
    delete_expired_sign_in_codes: () => deleteExpiredSignInCodes(context),
  };
  const runner = await run({
    pgPool: context.databasePool,
    taskList,
    crontab: CRONTAB,
    concurrency: 4,
    noHandleSignals: true,
    logger: createJobLogger(context.logger),
  });
  return () => runner.stop();
}
