import { z } from 'zod';
import { idSchema, pageQuerySchema, type Page } from './api.ts';
import { createTextSchema } from './text.ts';
import type { Flair, UserSummary } from './user.ts';
import type { PublishedWalkSummary } from './walk.ts';

export const MAX_DAILY_INVITATION_COUNT = 200;

const CONNECTION_SORTS = ['walks', 'recent', 'name'] as const;
export type ConnectionSort = (typeof CONNECTION_SORTS)[number];

export const connectionQuerySchema = pageQuerySchema.extend({
  sort: z.enum(CONNECTION_SORTS, 'Sort by walks, recent or name.').default('walks'),
  query: createTextSchema({ label: 'A search', maxLength: 100 }).default(''),
});
export type ConnectionQuery = z.infer<typeof connectionQuerySchema>;

/** What the search words matched, apart from the person's name. */
export interface ConnectionMatch {
  flairTags: string[];
  walkTitles: string[];
}

export interface Connection {
  user: UserSummary;
  sharedWalkCount: number;
  lastWalk: { id: string; title: string; startAt: string };
  /** Null without a search, and when the name alone matches. */
  match: ConnectionMatch | null;
}

export interface TopConnection extends Pick<Connection, 'user' | 'sharedWalkCount'> {
  /** The shared walk whose cover illustrates the connection. */
  walk: PublishedWalkSummary;
}

export interface ConnectionPage extends Page<Connection> {
  /** The number of items on all pages. */
  totalCount: number;
  /** The first three items, on the first page of the `walks` sort without a search; otherwise empty. */
  topConnections: TopConnection[];
}

export interface ConnectionDetail extends Pick<Connection, 'user' | 'sharedWalkCount'> {
  bio: string;
  flair: Flair;
  /** Every shared walk, newest first. */
  walkIds: string[];
  sharedDistanceM: number;
  sharedPhotoCount: number;
  firstWalk: PublishedWalkSummary;
  /** The next walks that the person hosts. */
  hostedWalks: PublishedWalkSummary[];
}

/** `invited` refers to the viewer's own invitation. A request or a waitlist entry reads as `available`. */
export type InvitationState = 'available' | 'invited' | 'member';

export interface InvitableWalk {
  walk: PublishedWalkSummary;
  invitationState: InvitationState;
}

export interface WalkInvitations {
  /** The people whom the viewer has invited. */
  invitedUserIds: string[];
  /** The people of the walk from which "Host again" made this one; empty unless the viewer is the host. */
  sourceWalkUsers: UserSummary[];
}

export const invitationInputSchema = z.object({
  userIds: z
    .array(idSchema, 'Choose someone to invite.')
    .min(1, 'Choose someone to invite.')
    .max(MAX_DAILY_INVITATION_COUNT, `You can invite at most ${MAX_DAILY_INVITATION_COUNT} people a day.`)
    .transform((userIds) => [...new Set(userIds)]),
});
