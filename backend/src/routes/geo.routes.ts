import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createGeoRoutes(_context: ServiceContext): Router {
  return Router();
}
