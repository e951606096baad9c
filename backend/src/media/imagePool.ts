import { extname } from 'node:path';
import { MINUTE_MS } from '@sidelight/contracts';
import { Piscina } from 'piscina';
// sharp must load on the main thread first, or its shared libraries are unloaded when a worker exits.
import 'sharp';
import { ApiError } from '../errors.ts';
import {
  MAX_MEGAPIXELS,
  type ImageRejection,
  type ImageTask,
  type ImageTaskResult,
  type ProcessedImage,
} from './imageTask.ts';

const WORKER_COUNT = 2;
/** Running and queued tasks. A queued task holds only a path; its file is on disk. */
const MAX_TASK_COUNT = 64;
const RETRY_AFTER_S = 5;

const REJECTION_RESPONSES: Record<ImageRejection, { status: number; message: string }> = {
  UNSUPPORTED_IMAGE: { status: 415, message: 'That file isn’t a JPEG or HEIC photo.' },
  DAMAGED_IMAGE: { status: 422, message: 'That photo is damaged or incomplete.' },
  TOO_MANY_PIXELS: {
    status: 413,
    message: `A photo can have at most ${MAX_MEGAPIXELS.jpeg} megapixels as JPEG, or ${MAX_MEGAPIXELS.heic} as HEIC.`,
  },
};

interface ImagePool {
  processImage: (task: ImageTask) => Promise<ProcessedImage>;
  close: () => Promise<void>;
}

/** Workers start with the first task and exit when idle, which releases the HEIC decoder's memory. */
export function createImagePool(): ImagePool {
  // The worker is TypeScript beside this source file, and JavaScript beside the bundle.
  const extension = extname(import.meta.filename);
  const workerPool = new Piscina<ImageTask, ImageTaskResult>({
    filename: new URL(`image.worker${extension}`, import.meta.url).href,
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    minThreads: 0,
    maxThreads: WORKER_COUNT,
    idleTimeout: MINUTE_MS,
  });
  let taskCount = 0;

  async function processImage(task: ImageTask): Promise<ProcessedImage> {
    if (taskCount >= MAX_TASK_COUNT) {
      throw new ApiError(429, 'IMAGE_QUEUE_FULL', 'Lots of photos are arriving right now. Try again in a moment.', {
        retryAfterS: RETRY_AFTER_S,
      });
    }

    taskCount += 1;
    const result = await workerPool.run(task).finally(() => (taskCount -= 1));
    if (!('rejection' in result)) return result;
    const { status, message } = REJECTION_RESPONSES[result.rejection];
    throw new ApiError(status, result.rejection, message);
  }

  return { processImage, close: () => workerPool.close() };
}
