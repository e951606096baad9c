import type { Exposure, Photo, Photographer } from '@sidelight/contracts';
import type { PageRange } from '../database/pagination.ts';
import type { Database } from '../database/pool.ts';
import { getAlbumImageUrl } from '../media/mediaUrl.ts';
import type { AlbumViewer } from './albumViewer.ts';
import { getHasBlockedSql } from './block.model.ts';
import { getUserSummarySql, toUserSummary, type UserSummaryRow } from './userSummary.model.ts';

export interface PhotoRecord {
  id: string;
  walkId: string;
  userId: string;
  fileId: string;
}

interface NewPhoto extends Omit<PhotoRecord, 'id'> {
  clientId: string | null;
  width: number;
  height: number;
  thumbhash: string;
  exposure: Exposure | null;
  createdAt: Date;
}

interface PhotoRow extends NewPhoto {
  id: string;
  author: UserSummaryRow;
  commentCount: number;
}

interface PhotoFilter {
  walkId: string;
  photographerId?: string;
}

const RECORD_COLUMNS = `
  photos.id, photos.walk_id AS "walkId", photos.user_id AS "userId", photos.file_id AS "fileId"`;

/** For a query whose $1 is the viewer's `excludedUserIds`. */
const PHOTO_COLUMNS = `${RECORD_COLUMNS},
  photos.client_id AS "clientId", photos.width, photos.height, photos.thumbhash, photos.exposure,
  photos.created_at AS "createdAt", ${getUserSummarySql('photos.user_id')} AS author,
  (SELECT count(*)::int FROM comments WHERE photo_id = photos.id AND comments.user_id <> ALL($1)) AS "commentCount"`;

/** SQL expression of the number of photos that user `$1` sees in the albums that `walkConditionSql` selects. */
export function getVisiblePhotoCountSql(walkConditionSql: string): string {
  return `(
    SELECT count(*)::int FROM photos WHERE ${walkConditionSql} AND NOT ${getHasBlockedSql('$1', 'photos.user_id')}
  )`;
}

const PLACEHOLDER_FIELDS = {
  isHidden: true,
  fileId: null,
  url: null,
  thumbnailUrl: null,
  thumbhash: null,
  exposure: null,
};

function toPhoto(row: PhotoRow, viewer: AlbumViewer): Photo {
  const photo: Photo = {
    ...row,
    author: toUserSummary(row.author),
    isHidden: false,
    url: getAlbumImageUrl(row.id, 'full'),
    thumbnailUrl: getAlbumImageUrl(row.id, 'thumbnail'),
    createdAt: row.createdAt.toISOString(),
  };
  return viewer.hiddenUserIds.includes(row.userId) ? { ...photo, ...PLACEHOLDER_FIELDS } : photo;
}

export async function findPhotoRecord(database: Database, photoId: string): Promise<PhotoRecord | null> {
  const { rows } = await database.query<PhotoRecord>(`SELECT ${RECORD_COLUMNS} FROM photos WHERE id = $1`, [photoId]);
  return rows.at(0) ?? null;
}

export async function findPhoto(database: Database, viewer: AlbumViewer, photoId: string): Promise<Photo | null> {
  const { rows } = await database.query<PhotoRow>(`SELECT ${PHOTO_COLUMNS} FROM photos WHERE photos.id = $2`, [
    viewer.excludedUserIds,
    photoId,
  ]);
  return rows.length > 0 ? toPhoto(rows[0], viewer) : null;
}

/** Newest first. The subquery limits the rows before authors and comment counts are read. */
export async function selectPhotos(
  database: Database,
  viewer: AlbumViewer,
  { walkId, photographerId }: PhotoFilter,
  { after, limit }: PageRange,
): Promise<Photo[]> {
  const { rows } = await database.query<PhotoRow>(
    `SELECT ${PHOTO_COLUMNS}
     FROM (
       SELECT * FROM photos
       WHERE walk_id = $2 AND user_id <> ALL($1)
         AND ($3::uuid IS NULL OR user_id = $3)
         AND ($4::timestamptz IS NULL OR (created_at, id) < ($4, $5::uuid))
       ORDER BY created_at DESC, id DESC LIMIT $6
     ) AS photos
     ORDER BY photos.created_at DESC, photos.id DESC`,
    [viewer.excludedUserIds, walkId, photographerId, after?.time, after?.id, limit],
  );
  return rows.map((row) => toPhoto(row, viewer));
}

export async function selectPhotographers(
  database: Database,
  viewer: AlbumViewer,
  walkId: string,
): Promise<Photographer[]> {
  const { rows } = await database.query<{ user: UserSummaryRow; photoCount: number }>(
    `SELECT ${getUserSummarySql('photos.user_id')} AS "user", count(*)::int AS "photoCount"
     FROM photos WHERE walk_id = $2 AND user_id <> ALL($1) GROUP BY user_id
     ORDER BY user_id = $3 DESC, count(*) DESC, (SELECT search_name FROM users WHERE id = user_id), user_id`,
    [viewer.excludedUserIds, walkId, viewer.id],
  );
  return rows.map(({ user, photoCount }) => ({ user: toUserSummary(user), photoCount }));
}

export async function countVisiblePhotos(database: Database, viewerId: string, walkIds: string[]): Promise<number> {
  const { rows } = await database.query<{ photoCount: number }>(
    `SELECT ${getVisiblePhotoCountSql('photos.walk_id = ANY($2)')} AS "photoCount"`,
    [viewerId, walkIds],
  );
  return rows[0].photoCount;
}

export async function selectUserUploads(
  database: Database,
  walkId: string,
  userId: string,
): Promise<Pick<Photo, 'id' | 'clientId'>[]> {
  const { rows } = await database.query<Pick<Photo, 'id' | 'clientId'>>(
    'SELECT id, client_id AS "clientId" FROM photos WHERE user_id = $1 AND walk_id = $2',
    [userId, walkId],
  );
  return rows;
}

/** Returns the id of the new row. */
export async function insertPhoto(database: Database, photo: NewPhoto): Promise<string> {
  const { walkId, userId, clientId, fileId, width, height, thumbhash, exposure, createdAt } = photo;
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO photos (walk_id, user_id, client_id, file_id, width, height, thumbhash, exposure, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id`,
    [walkId, userId, clientId, fileId, width, height, thumbhash, exposure, createdAt],
  );
  return rows[0].id;
}

export async function deletePhotoRow(database: Database, photoId: string): Promise<void> {
  await database.query('DELETE FROM photos WHERE id = $1', [photoId]);
}
