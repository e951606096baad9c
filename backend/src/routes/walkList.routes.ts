import { myWalkQuerySchema, nearbyWalkQuerySchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { listNearbyWalks, listOwnWalks } from '../services/walkList.service.ts';

export function createWalkListRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/walks', async (request, response) => {
    response.json(await listNearbyWalks(context, request.session.userId, nearbyWalkQuerySchema.parse(request.query)));
  });

  router.get('/me/walks', async (request, response) => {
    response.json(await listOwnWalks(context, request.session.userId, myWalkQuerySchema.parse(request.query)));
  });

  return router;
}
