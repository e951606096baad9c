import {
  lightQuerySchema,
  pageQuerySchema,
  walkCancellationSchema,
  walkCreationSchema,
  walkUpdateSchema,
} from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { hostWalkAgain } from '../services/hostAgain.service.ts';
import { cancelWalk, createWalk, deleteDraft, publishWalk, updateWalk } from '../services/walk.service.ts';
import { getWalk, listHostedWalks } from '../services/walkQuery.service.ts';
import { getLightPreview } from '../walks/light.ts';
import { parseIdParameter } from './pathParameters.ts';

export function createWalkRoutes(context: ServiceContext): Router {
  const router = Router();

  router.post('/walks', async (request, response) => {
    const creation = walkCreationSchema.parse(request.body);
    response.status(201).json(await createWalk(context, request.session.userId, creation));
  });

  router.get('/walks/:walkId', async (request, response) => {
    response.json(await getWalk(context, parseIdParameter(request, 'walkId'), request.session.userId));
  });

  router.patch('/walks/:walkId', async (request, response) => {
    const update = walkUpdateSchema.parse(request.body);
    response.json(await updateWalk(context, parseIdParameter(request, 'walkId'), request.session.userId, update));
  });

  router.delete('/walks/:walkId', async (request, response) => {
    await deleteDraft(context, parseIdParameter(request, 'walkId'), request.session.userId);
    response.sendStatus(204);
  });

  router.post('/walks/:walkId/publish', async (request, response) => {
    response.json(await publishWalk(context, parseIdParameter(request, 'walkId'), request.session.userId));
  });

  router.post('/walks/:walkId/cancel', async (request, response) => {
    const { note } = walkCancellationSchema.parse(request.body);
    response.json(await cancelWalk(context, parseIdParameter(request, 'walkId'), request.session.userId, note));
  });

  router.post('/walks/:walkId/host-again', async (request, response) => {
    const walkId = parseIdParameter(request, 'walkId');
    response.status(201).json(await hostWalkAgain(context, walkId, request.session.userId));
  });

  router.get('/me/hosted-walks', async (request, response) => {
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listHostedWalks(context, request.session.userId, cursor));
  });

  router.get('/light', (request, response) => {
    response.json(getLightPreview(lightQuerySchema.parse(request.query)));
  });

  return router;
}
