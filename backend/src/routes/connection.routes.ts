import { connectionQuerySchema, invitationInputSchema, pageQuerySchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { getConnection, listNewConnections, listSharedWalks } from '../services/connection.service.ts';
import { listConnections } from '../services/connectionList.service.ts';
import { getWalkInvitations, inviteToWalk, listInvitableWalks } from '../services/invitation.service.ts';
import { parseIdParameter } from './pathParameters.ts';

export function createConnectionRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/me/connections', async (request, response) => {
    response.json(await listConnections(context, request.session.userId, connectionQuerySchema.parse(request.query)));
  });

  router.get('/me/connections/:userId', async (request, response) => {
    response.json(await getConnection(context, request.session.userId, parseIdParameter(request, 'userId')));
  });

  router.get('/me/connections/:userId/walks', async (request, response) => {
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listSharedWalks(context, request.session.userId, parseIdParameter(request, 'userId'), cursor));
  });

  router.get('/me/connections/:userId/invitable-walks', async (request, response) => {
    response.json(await listInvitableWalks(context, request.session.userId, parseIdParameter(request, 'userId')));
  });

  router.get('/walks/:walkId/new-connections', async (request, response) => {
    response.json(await listNewConnections(context, parseIdParameter(request, 'walkId'), request.session.userId));
  });

  router.get('/walks/:walkId/invitations', async (request, response) => {
    response.json(await getWalkInvitations(context, parseIdParameter(request, 'walkId'), request.session.userId));
  });

  router.post('/walks/:walkId/invitations', async (request, response) => {
    const { userIds } = invitationInputSchema.parse(request.body);
    await inviteToWalk(context, parseIdParameter(request, 'walkId'), request.session.userId, userIds);
    response.sendStatus(204);
  });

  return router;
}
