import { z } from 'zod';
import { idSchema, type Page } from './api.ts';
import { createTextSchema } from './text.ts';
import type { UserSummary } from './user.ts';

export const MAX_REPORT_DETAILS_LENGTH = 500;

export const REPORT_TARGET_TYPES = ['user', 'walk', 'message', 'photo', 'comment'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = ['harassment', 'inappropriate', 'safety', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment or hate',
  inappropriate: 'Nudity or violence',
  safety: 'Safety or privacy',
  spam: 'Spam or a scam',
  other: 'Something else',
};

export const reportInputSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES, 'You can report a user, walk, message, photo or comment.'),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  details: createTextSchema({ label: 'Your note', maxLength: MAX_REPORT_DETAILS_LENGTH, isMultiline: true }).default(
    '',
  ),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export interface BlockedUser {
  user: UserSummary;
  blockedAt: string;
}

export interface BlockedUserPage extends Page<BlockedUser> {
  totalCount: number;
}
