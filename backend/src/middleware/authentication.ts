import type { RequestHandler } from 'express';
import type { ServiceContext } from '../context.ts';
import type { Session } from '../models/session.model.ts';
import { authenticateToken } from '../services/session.service.ts';

declare module 'express-serve-static-core' {
  interface Request {
    /** Set by `requireSession`. */
    session: Session;
  }
}

export function requireSession(context: ServiceContext): RequestHandler {
  return async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    request.session = await authenticateToken(context, token);
    next();
  };
}
