import { userUpdateSchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { getCurrentUser, updateCurrentUser } from '../services/user.service.ts';

export function createUserRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await getCurrentUser(context, request.session.userId));
  });

  router.patch('/me', async (request, response) => {
    response.json(await updateCurrentUser(context, request.session.userId, userUpdateSchema.parse(request.body)));
  });

  return router;
}
