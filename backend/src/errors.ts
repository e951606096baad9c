import { getFieldErrors, type ApiErrorBody, type FieldErrors } from '@sidelight/contracts';
import pg from 'pg';
import type { Logger } from 'winston';
import { ZodError } from 'zod';
import { describeError } from './config/logger.ts';

interface ApiErrorDetails {
  fieldErrors?: FieldErrors;
  retryAfterS?: number;
}

/** A refusal. `code` is for programs; the app shows `message` to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }

  toBody(): ApiErrorBody {
    return { code: this.code, message: this.message, fieldErrors: this.details.fieldErrors };
  }
}

export function createValidationError(fieldErrors: FieldErrors): ApiError {
  return new ApiError(400, 'VALIDATION_FAILED', Object.values(fieldErrors)[0], { fieldErrors });
}

export function createAccountDeletedError(): ApiError {
  return new ApiError(401, 'UNAUTHENTICATED', 'This account has been deleted.');
}

/** Converts any thrown value to a response. An unexpected one is logged and its details are withheld. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return createValidationError(getFieldErrors(error));
  if (error instanceof pg.DatabaseError && error.constraint === 'account_not_deleted') {
    return createAccountDeletedError();
  }

  // Express and its body parser mark client errors with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError(413, 'BODY_TOO_LARGE', 'That is too much to send at once.');
  if (status === 404) return new ApiError(404, 'NOT_FOUND', 'We couldn’t find that.');
  if (status >= 400 && status < 500) {
    return new ApiError(status, 'MALFORMED_REQUEST', 'The request’s address or JSON body could not be read.');
  }

  logger.error('Unhandled error', describeError(error));
  return new ApiError(500, 'INTERNAL_ERROR', 'Something went wrong on our side. Try again.');
}
