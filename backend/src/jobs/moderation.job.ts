import { idSchema } from '@sidelight/contracts';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { ServiceContext } from '../context.ts';
import { moderationEventSchema, publishModerationEvent } from '../services/moderationEvent.service.ts';
import { sendReportEmail } from '../services/report.service.ts';

const reportJobSchema = z.object({ reportId: idSchema });

export function createModerationTasks(context: ServiceContext): TaskList {
  return {
    send_report_email: (payload) => sendReportEmail(context, reportJobSchema.parse(payload).reportId),
    publish_moderation_event: (payload) => publishModerationEvent(context, moderationEventSchema.parse(payload)),
  };
}
