import { DAY_MS, type ReportInput } from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { runInTransaction, type Database } from '../database/pool.ts';
import { renderReportEmail } from '../emails/report.email.ts';
import { ApiError } from '../errors.ts';
import { insertJob } from '../models/job.model.ts';
import {
  findReportTarget,
  insertReport,
  lockRecentReportCount,
  selectReport,
  type ReportTarget,
} from '../models/report.model.ts';
import { assertIsMember, getVisibleWalk } from './walkAccess.service.ts';

const MAX_DAILY_REPORT_COUNT = 50;

/** Returns the id of the report. */
export async function createReport(context: ServiceContext, reporterId: string, input: ReportInput): Promise<string> {
  return runInTransaction(context.databasePool, async (client) => {
    const target = await getVisibleTarget(client, reporterId, input);
    const now = context.clock.getCurrentTime();
    if (target.authorId === reporterId) throw new ApiError(400, 'CANNOT_REPORT_SELF', 'You can’t report yourself.');
    const recentReportCount = await lockRecentReportCount(client, reporterId, new Date(now.getTime() - DAY_MS));
    if (recentReportCount >= MAX_DAILY_REPORT_COUNT) {
      const message = `That’s a lot of reports for one day. Write to ${context.settings.moderationEmail}.`;
      throw new ApiError(429, 'DAILY_REPORT_LIMIT', message);
    }

    const reportId = await insertReport(client, reporterId, { ...input, ...target }, now);
    await insertJob(client, 'send_report_email', { reportId });
    return reportId;
  });
}

export async function sendReportEmail(context: ServiceContext, reportId: string): Promise<void> {
  const report = await selectReport(context.databasePool, reportId);
  await context.mailer.send(renderReportEmail(context.settings.moderationEmail, report));
}

/** The reporter's own block does not count as hiding content, so that blocking someone first prevents no report. */
async function getVisibleTarget(
  database: Database,
  reporterId: string,
  { targetType, targetId }: ReportInput,
): Promise<ReportTarget> {
  const target = await findReportTarget(database, targetType, targetId);
  if (!target) throw new ApiError(404, 'REPORT_TARGET_NOT_FOUND', 'This has already been removed.');
  if (target.walkId === null) return target;

  const walk = await getVisibleWalk(database, target.walkId, reporterId);
  if (targetType !== 'walk') assertIsMember(walk);
  return target;
}
