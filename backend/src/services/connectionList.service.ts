import {
  idSchema,
  isStorableText,
  normalizeSearchText,
  type Connection,
  type ConnectionPage,
  type ConnectionQuery,
  type TopConnection,
} from '@sidelight/contracts';
import { z } from 'zod';
import type { ServiceContext } from '../context.ts';
import { createPage, cursorTimeSchema, decodeCursor } from '../database/pagination.ts';
import { selectSharedWalks, type SharedWalk } from '../models/connection.model.ts';
import { selectConnections } from '../models/connectionList.model.ts';
import { selectConnectionMatches } from '../models/connectionSearch.model.ts';
import { selectPublishedWalkSummaries } from '../models/walkSummary.model.ts';

const PAGE_SIZE = 30;
const TOP_CONNECTION_COUNT = 3;

/** Ignored beside other words, so that "the one with the Leica from the night walk" searches for "leica night". */
const STOP_WORDS = new Set(['a', 'and', 'at', 'from', 'in', 'of', 'on', 'one', 'the', 'walk', 'who', 'with']);

// Every page uses the time of the first one, so that a walk that ends meanwhile moves nobody between pages.
const cursorSchema = z.object({
  asOf: cursorTimeSchema,
  sortKey: z.object({
    isIndirectMatch: z.boolean(),
    sortValue: z.number(),
    sortName: z.string().refine(isStorableText),
    userId: idSchema,
  }),
});

export async function listConnections(
  context: ServiceContext,
  userId: string,
  { sort, query, cursor }: ConnectionQuery,
): Promise<ConnectionPage> {
  const position = decodeCursor(cursor, cursorSchema);
  const now = context.clock.getCurrentTime();
  const asOf = position && position.asOf < now ? position.asOf : now;
  const searchWords = getSearchWords(query);
  const isSearch = query !== '';
  if (isSearch && searchWords.length === 0) return { items: [], nextCursor: null, totalCount: 0, topConnections: [] };

  const options = { sort, searchWords, asOf, after: position?.sortKey, limit: PAGE_SIZE + 1 };
  const { connections, totalCount } = await selectConnections(context.databasePool, userId, options);
  const page = createPage(connections, PAGE_SIZE, ({ sortKey }) => ({ asOf, sortKey }));

  const pageUserIds = page.items.map(({ user }) => user.id);
  const matches = isSearch ? await selectConnectionMatches(context.databasePool, userId, pageUserIds, options) : null;
  const items = page.items.map(({ user, sharedWalkCount, lastWalk }) => ({
    user,
    sharedWalkCount,
    lastWalk,
    match: matches?.get(user.id) ?? null,
  }));

  const hasTopConnections = sort === 'walks' && !isSearch && !position;
  const topConnections = hasTopConnections ? await getTopConnections(context, userId, items, asOf) : [];
  return { items, nextCursor: page.nextCursor, totalCount, topConnections };
}

function getSearchWords(query: string): string[] {
  const words = [...new Set(normalizeSearchText(query).split(' '))].filter((word) => /[\p{L}\p{N}]/u.test(word));
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

async function getTopConnections(
  context: ServiceContext,
  userId: string,
  connections: Connection[],
  asOf: Date,
): Promise<TopConnection[]> {
  const topConnections = connections.slice(0, TOP_CONNECTION_COUNT);
  const histories = await Promise.all(
    topConnections.map(({ user }) => selectSharedWalks(context.databasePool, userId, user.id, asOf)),
  );
  const coverWalkIds: string[] = [];
  for (const sharedWalks of histories) coverWalkIds.push(chooseCoverWalk(sharedWalks, coverWalkIds).id);

  const walks = await selectPublishedWalkSummaries(context.databasePool, userId, coverWalkIds);
  return topConnections.map(({ user, sharedWalkCount }, index) => ({ user, sharedWalkCount, walk: walks[index] }));
}

/** Prefers the newest walk with a cover photo that does not already illustrate another connection. */
function chooseCoverWalk(sharedWalks: SharedWalk[], usedWalkIds: string[]): SharedWalk {
  const unusedWalks = sharedWalks.filter((walk) => !usedWalkIds.includes(walk.id));
  const candidates = unusedWalks.length > 0 ? unusedWalks : sharedWalks;
  return candidates.find((walk) => walk.hasCover) ?? candidates[0];
}
