import { pageQuerySchema, participationUpdateSchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { decideParticipation, listAttendees, setCheckIn } from '../services/attendee.service.ts';
import { requestSpot, withdrawFromWalk } from '../services/participation.service.ts';
import { parseIdParameter } from './pathParameters.ts';

export function createParticipationRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/walks/:walkId/participations', async (request, response) => {
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listAttendees(context, parseIdParameter(request, 'walkId'), request.session.userId, cursor));
  });

  router.post('/walks/:walkId/participations', async (request, response) => {
    response.status(201).json(await requestSpot(context, parseIdParameter(request, 'walkId'), request.session.userId));
  });

  router.delete('/walks/:walkId/participations/me', async (request, response) => {
    await withdrawFromWalk(context, parseIdParameter(request, 'walkId'), request.session.userId);
    response.sendStatus(204);
  });

  router.patch('/participations/:participationId', async (request, response) => {
    const participationId = parseIdParameter(request, 'participationId');
    const { state, checkedIn = false } = participationUpdateSchema.parse(request.body);
    const participation = state
      ? await decideParticipation(context, participationId, request.session.userId, state)
      : await setCheckIn(context, participationId, request.session.userId, checkedIn);
    response.json(participation);
  });

  return router;
}
