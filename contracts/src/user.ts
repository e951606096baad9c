import { z } from 'zod';
import { createTextSchema } from './text.ts';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 160;

/** How a person appears inside another resource. */
export interface UserSummary {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  isDeleted: boolean;
}

export interface Flair {
  medium: 'film' | 'digital' | 'both' | null;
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

export const displayNameSchema = createTextSchema({
  label: 'Your name',
  minLength: 2,
  maxLength: MAX_DISPLAY_NAME_LENGTH,
});

export const userUpdateSchema = z.object({
  displayName: displayNameSchema.optional(),
  bio: createTextSchema({ label: 'Your bio', maxLength: MAX_BIO_LENGTH, isMultiline: true }).optional(),
  isEmailNotificationEnabled: z.boolean().optional(),
});
export type UserUpdate = z.infer<typeof userUpdateSchema>;
