import type { UserSummary } from '@sidelight/contracts';
import { getPublicImageUrl } from '../media/mediaUrl.ts';

export interface UserSummaryRow {
  id: string;
  displayName: string | null;
  avatarFileId: string | null;
  isDeleted: boolean;
}

/** SQL expression of a `UserSummaryRow`, for a query that joins `users`. */
export const USER_SUMMARY_JSON = `json_build_object(
  'id', users.id, 'displayName', users.display_name,
  'avatarFileId', users.avatar_file_id, 'isDeleted', users.deleted_at IS NOT NULL
)`;

/**
 * SQL expression of the `UserSummaryRow` of the user `userIdSql`. Unlike a join, it is always one index lookup per
 * returned row, whatever the planner estimates.
 */
export function getUserSummarySql(userIdSql: string): string {
  return `(SELECT ${USER_SUMMARY_JSON} FROM users WHERE users.id = ${userIdSql})`;
}

/** SQL expression of a `Flair`, for a query that joins `users`. */
export const FLAIR_JSON = `json_build_object(
  'medium', users.medium, 'cameraBrands', users.camera_brands,
  'subjects', users.subjects, 'favoriteStocks', users.favorite_stocks
)`;

export function toUserSummary({ id, displayName, avatarFileId, isDeleted }: UserSummaryRow): UserSummary {
  return {
    id,
    displayName: isDeleted ? 'Deleted user' : (displayName ?? 'New walker'),
    avatarUrl: getPublicImageUrl(avatarFileId, 'thumbnail'),
    isDeleted,
  };
}
