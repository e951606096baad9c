import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'winston';
import { ApiError, toApiError } from '../errors.ts';

export function rejectUnknownRoute(): never {
  throw new ApiError(404, 'ROUTE_NOT_FOUND', 'We couldn’t find that.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const apiError = toApiError(error, logger);
    const { retryAfterS } = apiError.details;
    if (retryAfterS !== undefined) response.set('Retry-After', String(retryAfterS));
    response.status(apiError.status).json(apiError.toBody());
  };
}
