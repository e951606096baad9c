import type { TaskList } from 'graphile-worker';
import type { ServiceContext } from '../context.ts';

export function createMediaTasks(_context: ServiceContext): TaskList {
  return {};
}
