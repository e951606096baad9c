import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createMediaRoutes(_context: ServiceContext): Router {
  return Router();
}
