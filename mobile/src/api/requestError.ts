import type { ApiErrorBody, FieldErrors } from '@sidelight/contracts';
import { onlineManager } from '@tanstack/react-query';
import type { AxiosError } from 'axios';

/** A failed request. `message` is written for the user; `status` is null when the API sent no response. */
export class RequestError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors: FieldErrors;
  readonly retryAfterS: number;

  constructor(status: number | null, body: ApiErrorBody, retryAfterS: number = 0) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.retryAfterS = retryAfterS;
  }
}

export function toRequestError({ response }: AxiosError<ApiErrorBody | undefined>): RequestError {
  // A response without `code` comes from a proxy or a captive portal, not from the API.
  if (response?.data?.code) {
    return new RequestError(response.status, response.data, Number(response.headers['retry-after'] ?? 0));
  }
  const message = onlineManager.isOnline()
    ? 'We couldn’t reach Sidelight. Check your connection and try again.'
    : 'You’re offline. Try again when you’re connected.';
  return new RequestError(null, { code: 'SERVER_UNREACHABLE', message });
}

/** True when the API refused the request, so that repeating it would give the same result. */
export function isRefusal(error: unknown): error is RequestError {
  return error instanceof RequestError && error.status !== null && error.status < 500 && error.status !== 429;
}

/** True when the resource does not exist or the user may not see it. */
export function isAccessRefusal(error: unknown): error is RequestError {
  return error instanceof RequestError && (error.status === 403 || error.status === 404);
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : 'That didn’t work. Try again.';
}

/** For a background call whose failure the user cannot act on. */
export function ignoreError(): void {}
