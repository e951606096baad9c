import { z } from 'zod';
import { createTextSchema } from './text.ts';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 160;
export const MAX_FLAIR_TAG_LENGTH = 30;
export const MAX_FLAIR_TAG_COUNTS = { cameraBrands: 5, subjects: 8, favoriteStocks: 5 };

export type FlairListName = keyof typeof MAX_FLAIR_TAG_COUNTS;
export type Medium = 'film' | 'digital' | 'both';

/** How a person appears inside another resource. */
export interface UserSummary {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  isDeleted: boolean;
}

export interface Flair {
  medium: Medium | null;
  cameraBrands: string[];
  subjects: string[];
  favoriteStocks: string[];
}

export interface CurrentUser {
  id: string;
  email: string;
  /** Null until the user completes the first sign-in. */
  displayName: string | null;
  bio: string;
  avatarUrl: string | null;
  flair: Flair;
  isEmailNotificationEnabled: boolean;
  createdAt: string;
}

export interface UserProfile extends UserSummary {
  bio: string;
  flair: Flair;
  createdAt: string;
  /** Ended walks. Null on another user's profile, where the moment of its change would reveal the walk. */
  walkCount: number | null;
  hostedWalkCount: number;
  /** 0 unless the user is a connection of the viewer. */
  sharedWalkCount: number;
  /** Whether the viewer has blocked the user. A block in the other direction is never reported. */
  isBlocked: boolean;
}

export const displayNameSchema = createTextSchema({
  label: 'Your name',
  minLength: 2,
  maxLength: MAX_DISPLAY_NAME_LENGTH,
});

export const flairTagSchema = createTextSchema({ label: 'A tag', minLength: 1, maxLength: MAX_FLAIR_TAG_LENGTH });

export function isSameFlairTag(first: string, second: string): boolean {
  return first.normalize().toLowerCase() === second.normalize().toLowerCase();
}

/** Keeps the first spelling of tags that differ in letter case only. */
export function mergeFlairTags(tags: string[]): string[] {
  return tags.filter((tag, index) => tags.findIndex((other) => isSameFlairTag(tag, other)) === index);
}

/** Bounds the input of `mergeFlairTags`, which takes quadratic time. */
const MAX_UNMERGED_TAG_COUNT = 50;

function createFlairListSchema(listName: FlairListName, label: string): z.ZodType<string[]> {
  const maxCount = MAX_FLAIR_TAG_COUNTS[listName];
  const tooManyMessage = `Choose at most ${maxCount} ${label}.`;
  return z
    .array(flairTagSchema, `Your ${label} must be a list.`)
    .max(MAX_UNMERGED_TAG_COUNT, tooManyMessage)
    .transform(mergeFlairTags)
    .pipe(z.array(z.string()).max(maxCount, tooManyMessage));
}

const flairUpdateSchema = z.object({
  medium: z.enum(['film', 'digital', 'both'], 'Choose film, digital or both.').nullish(),
  cameraBrands: createFlairListSchema('cameraBrands', 'camera brands').optional(),
  subjects: createFlairListSchema('subjects', 'subjects').optional(),
  favoriteStocks: createFlairListSchema('favoriteStocks', 'film stocks').optional(),
});

export const userUpdateSchema = z.object({
  displayName: displayNameSchema.optional(),
  bio: createTextSchema({ label: 'Your bio', maxLength: MAX_BIO_LENGTH, isMultiline: true }).optional(),
  flair: flairUpdateSchema.optional(),
  isEmailNotificationEnabled: z.boolean().optional(),
});
export type UserUpdate = z.infer<typeof userUpdateSchema>;
