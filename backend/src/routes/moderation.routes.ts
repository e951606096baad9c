import { pageQuerySchema, reportInputSchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { blockUser, listBlockedUsers, unblockUser } from '../services/block.service.ts';
import { createReport } from '../services/report.service.ts';
import { parseIdParameter } from './pathParameters.ts';

export function createModerationRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/me/blocks', async (request, response) => {
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listBlockedUsers(context, request.session.userId, cursor));
  });

  router.put('/me/blocks/:userId', async (request, response) => {
    await blockUser(context, request.session.userId, parseIdParameter(request, 'userId'));
    response.sendStatus(204);
  });

  router.delete('/me/blocks/:userId', async (request, response) => {
    await unblockUser(context, request.session.userId, parseIdParameter(request, 'userId'));
    response.sendStatus(204);
  });

  router.post('/reports', async (request, response) => {
    const id = await createReport(context, request.session.userId, reportInputSchema.parse(request.body));
    response.status(201).json({ id });
  });

  return router;
}
