import { idSchema } from '@sidelight/contracts';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { ServiceContext } from '../context.ts';
import { createDueReminders } from '../services/notification.service.ts';
import { deliverNotification, publishNotifications } from '../services/notificationDelivery.service.ts';

const deliveryPayloadSchema = z.object({ notificationId: idSchema });
const publicationPayloadSchema = z.object({ notificationIds: z.array(idSchema) });

export function createNotificationTasks(context: ServiceContext): TaskList {
  return {
    create_due_reminders: () => createDueReminders(context),
    deliver_notification: (payload) =>
      deliverNotification(context, deliveryPayloadSchema.parse(payload).notificationId),
  };
}

export function createNotificationSocketTasks(context: ServiceContext): TaskList {
  return {
    publish_notifications: (payload) =>
      publishNotifications(context, publicationPayloadSchema.parse(payload).notificationIds),
  };
}
