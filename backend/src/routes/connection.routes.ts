import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createConnectionRoutes(_context: ServiceContext): Router {
  return Router();
}
