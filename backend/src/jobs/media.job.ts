import { idSchema } from '@sidelight/contracts';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { ServiceContext } from '../context.ts';
import { FILE_DELETION_TASK } from '../models/mediaFile.model.ts';
import { deleteUnreferencedFiles } from '../services/media.service.ts';

const fileDeletionSchema = z.object({ fileIds: z.array(idSchema) });

export function createMediaTasks(context: ServiceContext): TaskList {
  return {
    [FILE_DELETION_TASK]: (payload) => deleteUnreferencedFiles(context, fileDeletionSchema.parse(payload).fileIds),
  };
}
