import { randomUUID } from 'node:crypto';
import type { PoolClient } from 'pg';
import { describeError } from '../config/logger.ts';
import type { ServiceContext } from '../context.ts';
import { runInTransaction, UnknownCommitError } from '../database/pool.ts';
import type { ProcessedImage } from '../media/imageTask.ts';
import type { ImageVisibility } from '../media/mediaStorage.ts';
import { insertJob } from '../models/job.model.ts';
import {
  deleteDelayedDeletionJob,
  FILE_DELETION_TASK,
  insertDelayedDeletionJob,
  selectUnreferencedFileIds,
} from '../models/mediaFile.model.ts';

export interface StoredImage extends ProcessedImage {
  fileId: string;
}

/**
 * Processes the file at `sourcePath`, then runs `saveReference` in a transaction. The image is kept only if that
 * transaction commits a row that refers to its `fileId`.
 */
export function storeImage<Result>(
  context: ServiceContext,
  sourcePath: string,
  visibility: ImageVisibility,
  saveReference: (client: PoolClient, image: StoredImage) => Promise<Result>,
): Promise<Result> {
  return runWithNewFileId(context, async (fileId) => {
    const image = await context.mediaStorage.writeImage(sourcePath, { fileId, visibility });
    return runInTransaction(context.databasePool, (client) => saveReference(client, { ...image, fileId }));
  });
}

/** As `storeImage`, for a copy of a stored cover. Without a source, `saveReference` receives null. */
export function copyCoverImage<Result>(
  context: ServiceContext,
  sourceFileId: string | null,
  saveReference: (client: PoolClient, fileId: string | null) => Promise<Result>,
): Promise<Result> {
  if (sourceFileId === null) return runInTransaction(context.databasePool, (client) => saveReference(client, null));
  return runWithNewFileId(context, async (fileId) => {
    await context.mediaStorage.copyImage(
      { fileId: sourceFileId, visibility: 'public' },
      { fileId, visibility: 'public' },
    );
    return runInTransaction(context.databasePool, (client) => saveReference(client, fileId));
  });
}

/** After the commit, a job deletes each file to which no photo, cover or avatar refers. Null ids are skipped. */
export async function enqueueFileDeletion(client: PoolClient, fileIds: (string | null)[]): Promise<void> {
  const nonNullFileIds = fileIds.filter((fileId) => fileId !== null);
  if (nonNullFileIds.length > 0) await insertJob(client, FILE_DELETION_TASK, { fileIds: nonNullFileIds });
}

export async function deleteUnreferencedFiles(context: ServiceContext, fileIds: string[]): Promise<void> {
  for (const fileId of await selectUnreferencedFileIds(context.databasePool, fileIds)) {
    await context.mediaStorage.deleteImage(fileId);
  }
}

/** Deletes the files that `operation` wrote under `fileId`, unless it committed a row that refers to them. */
async function runWithNewFileId<Result>(
  context: ServiceContext,
  operation: (fileId: string) => Promise<Result>,
): Promise<Result> {
  const fileId = randomUUID();
  await insertDelayedDeletionJob(context.databasePool, fileId);
  try {
    const result = await operation(fileId);
    await runDeletionJobEarly(context, fileId);
    return result;
  } catch (error) {
    // The commit may still be in progress, so its row may appear after a check that is made now.
    if (!(error instanceof UnknownCommitError)) await runDeletionJobEarly(context, fileId);
    throw error;
  }
}

/** Never rejects. After a failure, as after the end of the process, the delayed job remains and runs later. */
async function runDeletionJobEarly(context: ServiceContext, fileId: string): Promise<void> {
  try {
    await deleteUnreferencedFiles(context, [fileId]);
    await deleteDelayedDeletionJob(context.databasePool, fileId);
  } catch (error) {
    context.logger.warn('File deletion left to its delayed job', describeError(error));
  }
}
