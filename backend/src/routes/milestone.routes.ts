import { seenMilestonesSchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import {
  awardSecretMilestone,
  listOwnMilestones,
  listUserMilestones,
  markMilestonesSeen,
} from '../services/milestone.service.ts';
import { parseIdParameter } from './pathParameters.ts';

export function createMilestoneRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/me/milestones', async (request, response) => {
    response.json(await listOwnMilestones(context, request.session.userId));
  });

  router.post('/me/milestones/secret', async (request, response) => {
    response.json(await awardSecretMilestone(context, request.session.userId));
  });

  router.post('/me/milestones/seen', async (request, response) => {
    await markMilestonesSeen(context, request.session.userId, seenMilestonesSchema.parse(request.body).keys);
    response.sendStatus(204);
  });

  router.get('/users/:userId/milestones', async (request, response) => {
    response.json(await listUserMilestones(context, parseIdParameter(request, 'userId')));
  });

  return router;
}
