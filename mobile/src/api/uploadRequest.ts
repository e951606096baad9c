import { MINUTE_MS, SECOND_MS } from '@sidelight/contracts';
import type { UploadBody } from '../device/photos/photoAdapter.ts';
import { waitForDelay } from '../utils/delay.ts';
import { sendRequest } from './client.ts';
import { RequestError } from './requestError.ts';

/** On Android the timeout covers the whole transfer, which takes minutes on a weak signal. */
const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;
/** The time without progress after which the connection counts as dead. It includes the server's processing. */
const STALL_TIMEOUT_MS = 45 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 6;

export interface UploadControls {
  /** `progress` is 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

interface UploadRequest extends UploadControls {
  url: string;
  body: UploadBody;
  token: string | null;
}

/** A 429 response is retried after its `Retry-After`. Rejects with a `RequestError`. */
export async function sendUploadRequest<Body>(request: UploadRequest, attemptNumber: number = 1): Promise<Body> {
  try {
    return await sendAttempt<Body>(request);
  } catch (error) {
    const isServerBusy = error instanceof RequestError && error.status === 429;
    if (!isServerBusy || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
    await waitForDelay(Math.max(error.retryAfterS, 1) * SECOND_MS);
    return sendUploadRequest(request, attemptNumber + 1);
  }
}

async function sendAttempt<Body>({ url, body, token, onProgress, signal }: UploadRequest): Promise<Body> {
  const abortController = new AbortController();
  let stallTimer = setTimeout(abortAttempt, STALL_TIMEOUT_MS);

  function abortAttempt(): void {
    clearTimeout(stallTimer);
    abortController.abort();
  }

  function onUploadProgress({ progress = 0 }: { progress?: number }): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortAttempt, STALL_TIMEOUT_MS);
    onProgress?.(Math.min(progress, 1));
  }

  if (signal?.aborted) abortAttempt();
  signal?.addEventListener('abort', abortAttempt);
  try {
    return await sendRequest<Body>(
      { ...body, method: 'POST', url, timeout: UPLOAD_TIMEOUT_MS, signal: abortController.signal, onUploadProgress },
      token,
    );
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortAttempt);
  }
}
