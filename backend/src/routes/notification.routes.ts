import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createNotificationRoutes(_context: ServiceContext): Router {
  return Router();
}
