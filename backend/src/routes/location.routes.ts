import { fixInputSchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { listFixes, recordFix, removeOwnFix } from '../services/location.service.ts';
import { parseIdParameter } from './pathParameters.ts';

export function createLocationRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/walks/:walkId/fixes', async (request, response) => {
    response.json(await listFixes(context, parseIdParameter(request, 'walkId'), request.session.userId));
  });

  router.post('/walks/:walkId/fixes', async (request, response) => {
    const walkId = parseIdParameter(request, 'walkId');
    response.json(await recordFix(context, walkId, request.session.userId, fixInputSchema.parse(request.body)));
  });

  router.delete('/walks/:walkId/fixes', async (request, response) => {
    await removeOwnFix(context, parseIdParameter(request, 'walkId'), request.session.userId);
    response.sendStatus(204);
  });

  return router;
}
