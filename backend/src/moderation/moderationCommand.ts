import { formatCount, idSchema, REPORT_TARGET_TYPES } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import { describeReport } from '../emails/report.email.ts';
import { selectReports, type Report } from '../models/report.model.ts';
import { deleteUser, dismissReport, removeContent, restoreUser, suspendUser } from '../services/moderation.service.ts';

export const MODERATION_USAGE = `Usage: npm run moderate -- COMMAND

  reports [--all]      List the open reports, or all of them
  dismiss REPORT_ID    Close a report without an action
  suspend USER         Sign an account out, refuse its sign-ins and cancel its active walks
  restore USER         Let a suspended account sign in again
  delete-account USER  Delete an account for good, as its owner can in the app
  remove TYPE ID       Remove content and close its reports

USER is an id or an email address. TYPE is ${REPORT_TARGET_TYPES.join(', ')}; "user" clears a profile.`;

/** Resolves with the text to print. */
type ModerationCommand = (client: PoolClient, now: Date) => Promise<string>;

export function parseModerationCommand([name, ...operands]: string[]): ModerationCommand {
  if (name === 'reports' && operands.every((operand) => operand === '--all')) {
    return async (client) => formatReports(await selectReports(client, operands.length > 0 ? 'all' : 'open'));
  }
  if (name === 'dismiss' && operands.length === 1) {
    const reportId = parseId(operands[0]);
    return async (client, now) => {
      await dismissReport(client, reportId, now);
      return `Dismissed report ${reportId}`;
    };
  }
  if (name === 'suspend' && operands.length === 1) {
    return async (client, now) => {
      const walkCount = await suspendUser(client, operands[0], now);
      return `Suspended ${operands[0]} and cancelled ${formatCount(walkCount, 'walk')}`;
    };
  }
  if (name === 'restore' && operands.length === 1) {
    return async (client) => {
      await restoreUser(client, operands[0]);
      return `Restored ${operands[0]}`;
    };
  }
  if (name === 'delete-account' && operands.length === 1) {
    return async (client, now) => {
      await deleteUser(client, operands[0], now);
      return `Deleted ${operands[0]}`;
    };
  }
  if (name === 'remove' && operands.length === 2) return parseRemoval(operands[0], parseId(operands[1]));
  throw new Error(MODERATION_USAGE);
}

function parseRemoval(typeName: string, targetId: string): ModerationCommand {
  const targetType = REPORT_TARGET_TYPES.find((type) => type === typeName);
  if (!targetType) throw new Error(`TYPE must be one of ${REPORT_TARGET_TYPES.join(', ')}, got "${typeName}"`);
  return async (client, now) => {
    const reportCount = await removeContent(client, targetType, targetId, now);
    return `Removed the content of ${targetType} ${targetId} and closed ${formatCount(reportCount, 'report')}`;
  };
}

function parseId(operand: string): string {
  const result = idSchema.safeParse(operand);
  if (!result.success) throw new Error(`The id must be a UUID, got "${operand}"`);
  return result.data;
}

function formatReports(reports: Report[]): string {
  if (reports.length === 0) return 'No reports';
  const sections = reports.map((report) =>
    [`Report ${report.id}${report.resolvedAt ? ' (closed)' : ''}`, ...describeReport(report)].join('\n'),
  );
  // Users' text can contain control characters, which a terminal would execute.
  return sections.join('\n\n').replace(/(?!\n)\p{Cc}/gu, '�');
}
