import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createAccountRoutes(_context: ServiceContext): Router {
  return Router();
}
