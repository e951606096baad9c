import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createWalkListRoutes(_context: ServiceContext): Router {
  return Router();
}
