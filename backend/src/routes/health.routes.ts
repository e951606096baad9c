import { Router } from 'express';
import type { ServiceContext } from '../context.ts';

export function createHealthRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await context.databasePool.query('SELECT 1');
    response.json({ status: 'ok' });
  });

  return router;
}
