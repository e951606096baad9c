import type { PhotoComment } from '@sidelight/contracts';
import type { PageRange } from '../database/pagination.ts';
import type { Database } from '../database/pool.ts';
import type { AlbumViewer } from './albumViewer.ts';
import { getUserSummarySql, toUserSummary, type UserSummaryRow } from './userSummary.model.ts';

interface NewComment {
  photoId: string;
  userId: string;
  clientId?: string;
  body: string;
  createdAt: Date;
}

interface CommentRow extends Omit<NewComment, 'clientId'> {
  id: string;
  author: UserSummaryRow;
}

const COMMENT_COLUMNS = `
  comments.id, comments.photo_id AS "photoId", comments.user_id AS "userId", comments.body,
  comments.created_at AS "createdAt", ${getUserSummarySql('comments.user_id')} AS author`;

function toComment(row: CommentRow): PhotoComment {
  return { ...row, author: toUserSummary(row.author), createdAt: row.createdAt.toISOString() };
}

/** Oldest first. */
export async function selectComments(
  database: Database,
  viewer: AlbumViewer,
  photoId: string,
  { after, limit }: PageRange,
): Promise<PhotoComment[]> {
  const { rows } = await database.query<CommentRow>(
    `SELECT ${COMMENT_COLUMNS} FROM comments
     WHERE comments.photo_id = $1 AND comments.user_id <> ALL($2)
       AND ($3::timestamptz IS NULL OR (comments.created_at, comments.id) > ($3, $4::uuid))
     ORDER BY comments.created_at, comments.id LIMIT $5`,
    [photoId, viewer.excludedUserIds, after?.time, after?.id, limit],
  );
  return rows
    .map(toComment)
    .map((comment) => (viewer.hiddenUserIds.includes(comment.userId) ? { ...comment, body: null } : comment));
}

export async function findComment(database: Database, commentId: string): Promise<PhotoComment | null> {
  const { rows } = await database.query<CommentRow>(`SELECT ${COMMENT_COLUMNS} FROM comments WHERE comments.id = $1`, [
    commentId,
  ]);
  return rows.map(toComment).at(0) ?? null;
}

export async function findCommentByClientId(
  database: Database,
  { photoId, userId, clientId }: { photoId: string; userId: string; clientId: string },
): Promise<PhotoComment | null> {
  const { rows } = await database.query<CommentRow>(
    `SELECT ${COMMENT_COLUMNS} FROM comments
     WHERE comments.photo_id = $1 AND comments.user_id = $2 AND comments.client_id = $3`,
    [photoId, userId, clientId],
  );
  return rows.map(toComment).at(0) ?? null;
}

export async function insertComment(database: Database, comment: NewComment): Promise<PhotoComment> {
  const { rows } = await database.query<CommentRow>(
    `INSERT INTO comments (photo_id, user_id, client_id, body, created_at) VALUES ($1, $2, $3, $4, $5)
     RETURNING ${COMMENT_COLUMNS}`,
    [comment.photoId, comment.userId, comment.clientId, comment.body, comment.createdAt],
  );
  return toComment(rows[0]);
}

export async function deleteCommentRow(database: Database, commentId: string): Promise<void> {
  await database.query('DELETE FROM comments WHERE id = $1', [commentId]);
}
