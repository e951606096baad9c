import { pageQuerySchema, pushTokenSchema } from '@sidelight/contracts';
import { Router } from 'express';
import type { ServiceContext } from '../context.ts';
import { listNotifications, markNotificationsRead } from '../services/notification.service.ts';
import { registerPushDevice, unregisterPushDevice } from '../services/notificationDelivery.service.ts';
import { parseIdParameter } from './pathParameters.ts';

export function createNotificationRoutes(context: ServiceContext): Router {
  const router = Router();

  router.get('/me/notifications', async (request, response) => {
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listNotifications(context, request.session.userId, cursor));
  });

  router.post('/me/notifications/read', async (request, response) => {
    await markNotificationsRead(context, request.session.userId);
    response.sendStatus(204);
  });

  router.post('/me/notifications/:notificationId/read', async (request, response) => {
    await markNotificationsRead(context, request.session.userId, parseIdParameter(request, 'notificationId'));
    response.sendStatus(204);
  });

  router.put('/me/push-devices', async (request, response) => {
    await registerPushDevice(context, request.session, pushTokenSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.delete('/me/push-devices', async (request, response) => {
    await unregisterPushDevice(context, request.session);
    response.sendStatus(204);
  });

  return router;
}
