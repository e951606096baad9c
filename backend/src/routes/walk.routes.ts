import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createWalkRoutes(_context: ServiceContext): Router {
  return Router();
}
