import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createMilestoneRoutes(_context: ServiceContext): Router {
  return Router();
}
