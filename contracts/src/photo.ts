import { z } from 'zod';
import { idSchema, pageQuerySchema } from './api.ts';
import { exposureSchema, type Exposure } from './exposure.ts';
import { createTextSchema } from './text.ts';
import type { UserSummary } from './user.ts';
import { getWalkPhase, type WalkTiming } from './walkPhase.ts';

export { readExposure, type Exposure } from './exposure.ts';

export const MAX_PHOTOS_PER_USER = 50;
export const MAX_UPLOAD_MEGABYTES = 25;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
export const FULL_IMAGE_EDGE_PX = 3072;
export const MAX_COMMENT_LENGTH = 500;

export interface Photo {
  id: string;
  walkId: string;
  userId: string;
  author: UserSummary;
  clientId: string | null;
  /** True for the placeholder that a host gets after blocking the author. The next five fields are then null. */
  isHidden: boolean;
  fileId: string | null;
  /** This URL and `thumbnailUrl` need a member's token. */
  url: string | null;
  thumbnailUrl: string | null;
  thumbhash: string | null;
  exposure: Exposure | null;
  width: number;
  height: number;
  commentCount: number;
  createdAt: string;
}

export interface PhotoComment {
  id: string;
  photoId: string;
  userId: string;
  author: UserSummary;
  /** Null in the placeholder that a host gets after blocking the author. */
  body: string | null;
  createdAt: string;
}

export interface Photographer {
  user: UserSummary;
  photoCount: number;
}

export interface AlbumSummary {
  photoCount: number;
  /** How many more photos the viewer may add. */
  remainingPhotoCount: number;
  /** The viewer first, then by descending `photoCount`. */
  photographers: Photographer[];
  /** The newest three photos. */
  previewPhotos: Photo[];
}

export interface AlbumServerEvents {
  /** The photo was added or deleted, or its comments changed; clients fetch it again. */
  'album:changed': (event: { walkId: string; photoId: string }) => void;
}

/** Text that is not JSON is returned unchanged, so that the schema reports it. */
function parseJsonField(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

/** The text fields of the multipart body. */
export const photoUploadSchema = z.object({
  photoType: z.enum(['album', 'cover'], 'The photo type must be album or cover.').default('album'),
  clientId: idSchema.optional(),
  exposure: z.preprocess(parseJsonField, exposureSchema.nullable()).optional(),
});

export const photoListQuerySchema = pageQuerySchema.extend({ photographerId: idSchema.optional() });
export type PhotoListQuery = z.infer<typeof photoListQuerySchema>;

export const commentInputSchema = z.object({
  body: createTextSchema({ label: 'Your comment', minLength: 1, maxLength: MAX_COMMENT_LENGTH, isMultiline: true }),
  clientId: idSchema.optional(),
});
export type CommentInput = z.infer<typeof commentInputSchema>;

/** An album accepts photos from `startAt` on, with no end, unless the walk is cancelled. */
export function isAlbumOpen(walk: WalkTiming, now: Date): boolean {
  const phase = getWalkPhase(walk, now);
  return phase === 'live' || phase === 'ended';
}

/** `content` is a photo or a comment. */
export function canDeleteContent(content: { userId: string }, walk: { hostId: string }, userId: string): boolean {
  return content.userId === userId || walk.hostId === userId;
}
