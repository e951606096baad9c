import type { Contact } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { deleteAccount } from '../services/account.service.ts';

export function createAccountRoutes(context: ServiceContext): Router {
  const router = Router();

  router.delete('/me', async (request, response) => {
    await deleteAccount(context, request.session.userId);
    response.sendStatus(204);
  });

  router.get('/contact', (_request, response) => {
    response.json({ email: context.settings.moderationEmail } satisfies Contact);
  });

  return router;
}
