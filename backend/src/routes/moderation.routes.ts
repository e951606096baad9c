import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createModerationRoutes(_context: ServiceContext): Router {
  return Router();
}
