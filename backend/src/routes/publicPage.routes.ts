import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createPublicPageRoutes(_context: ServiceContext): Router {
  return Router();
}
