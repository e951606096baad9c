import { MINUTE_MS } from '@sidelight/contracts';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { ServerSettings } from '../config/environment.ts';

const SHARED_OPTIONS = {
  windowMs: MINUTE_MS,
  message: { code: 'RATE_LIMITED', message: 'That was a lot at once. Try again in a minute.' },
};

export function limitRequestsPerUser(settings: ServerSettings): RequestHandler {
  return rateLimit({
    ...SHARED_OPTIONS,
    limit: settings.userRequestsPerMinute,
    keyGenerator: (request) => request.session.userId,
  });
}

export function limitSignInRequestsPerIp(settings: ServerSettings): RequestHandler {
  return rateLimit({ ...SHARED_OPTIONS, limit: settings.signInRequestsPerMinute });
}
