import { REPORT_REASON_LABELS } from '@sidelight/contracts';
import type { Email } from '../adapters/mailer.ts';
import type { Report } from '../models/report.model.ts';
import { renderEmail } from './emailLayout.ts';

/** Marks each line as the user's text, so that it cannot pass for one of the commands below it. */
function quoteText(text: string): string {
  return text.replace(/\n+/g, '\n').replace(/^/gm, '> ');
}

/** The paragraphs of the email, which the moderation command prints too. */
export function describeReport(report: Report): string[] {
  const { targetType, targetId, authorId, content, imageFileId, details } = report;
  return [
    [
      `Reason: ${REPORT_REASON_LABELS[report.reason]}`,
      `Target: ${targetType} ${targetId}`,
      `Author: ${report.authorName ?? 'no name'} (${authorId})`,
      `Reporter: ${report.reporterName ?? 'no name'} (${report.reporterId})`,
      `Time: ${report.createdAt.toISOString()}`,
    ].join('\n'),
    content && `Reported text:\n${quoteText(content)}`,
    imageFileId === null ? '' : `Image: find "$MEDIA_DIRECTORY" -name '${imageFileId}*'`,
    details && `Reporter’s note:\n${quoteText(details)}`,
  ].filter((paragraph) => paragraph !== '');
}

export function renderReportEmail(to: string, report: Report): Email {
  const commands = [
    `remove ${report.targetType} ${report.targetId}`,
    `suspend ${report.authorId}`,
    `dismiss ${report.id}`,
  ];
  return renderEmail({
    to,
    subject: `Reported ${report.targetType}: ${REPORT_REASON_LABELS[report.reason]}`,
    heading: `A ${report.targetType} was reported`,
    paragraphs: [...describeReport(report), commands.map((command) => `npm run moderate -- ${command}`).join('\n')],
    footer: 'You receive this because this address is the server’s MODERATION_EMAIL.',
  });
}
