import { messageQuerySchema, readPositionSchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { listMessages, markMessagesRead, removeMessage } from '../services/message.service.ts';
import { parseIdParameter } from './pathParameters.ts';

export function createMessageRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/walks/:walkId/messages', async (request, response) => {
    const query = messageQuerySchema.parse(request.query);
    response.json(await listMessages(context, parseIdParameter(request, 'walkId'), request.session.userId, query));
  });

  router.put('/walks/:walkId/read-position', async (request, response) => {
    const { sequenceNumber } = readPositionSchema.parse(request.body);
    await markMessagesRead(context, parseIdParameter(request, 'walkId'), request.session.userId, sequenceNumber);
    response.sendStatus(204);
  });

  router.delete('/messages/:messageId', async (request, response) => {
    await removeMessage(context, parseIdParameter(request, 'messageId'), request.session.userId);
    response.sendStatus(204);
  });

  return router;
}
