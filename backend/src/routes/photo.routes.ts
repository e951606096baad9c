import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createPhotoRoutes(_context: ServiceContext): Router {
  return Router();
}
