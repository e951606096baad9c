import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createLocationRoutes(_context: ServiceContext): Router {
  return Router();
}
