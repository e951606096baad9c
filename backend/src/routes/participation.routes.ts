import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createParticipationRoutes(_context: ServiceContext): Router {
  return Router();
}
