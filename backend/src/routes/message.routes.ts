import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createMessageRoutes(_context: ServiceContext): Router {
  return Router();
}
