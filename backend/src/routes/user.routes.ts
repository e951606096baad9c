import { userUpdateSchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { getCurrentUser, getUserProfile, updateCurrentUser } from '../services/user.service.ts';
import { parseIdParameter } from './pathParameters.ts';

export function createUserRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await getCurrentUser(context, request.session.userId));
  });

  router.patch('/me', async (request, response) => {
    response.json(await updateCurrentUser(context, request.session.userId, userUpdateSchema.parse(request.body)));
  });

  router.get('/users/:userId', async (request, response) => {
    response.json(await getUserProfile(context, request.session.userId, parseIdParameter(request, 'userId')));
  });

  return router;
}
