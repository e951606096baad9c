import type { TaskList } from 'graphile-worker';
import type { ServiceContext } from '../context.ts';
import { deleteExpiredSignInCodes } from '../services/auth.service.ts';
import { createMediaTasks } from './media.job.ts';
import { createModerationTasks } from './moderation.job.ts';
import { createNotificationSocketTasks, createNotificationTasks } from './notification.job.ts';
import { startWorkerPool } from './workerPool.ts';

const CRONTAB = ['* * * * * create_due_reminders', '0 * * * * delete_expired_sign_in_codes'].join('\n');

/** Returns a function that stops the runner after the jobs in progress. */
export async function startJobRunner(context: ServiceContext): Promise<() => Promise<void>> {
  const taskList: TaskList = {
    ...createMediaTasks(context),
    ...createModerationTasks(context),
    ...createNotificationTasks(context),
    delete_expired_sign_in_codes: () => deleteExpiredSignInCodes(context),
  };
  const stopMainPool = await startWorkerPool(context, { taskList, crontab: CRONTAB, concurrency: 4 });
  // Socket events have their own worker, so that a slow mail server or push gateway cannot delay them.
  const stopSocketPool = await startWorkerPool(context, {
    taskList: createNotificationSocketTasks(context),
    parsedCronItems: [],
    concurrency: 1,
  });

  return async () => {
    await Promise.all([stopMainPool(), stopSocketPool()]);
  };
}
