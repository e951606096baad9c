import { isWalkActive, isWalkMember, type Walk } from '@sidelight/contracts';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { getServerTime } from '../utils/serverClock.ts';
import { isWalkKey, isWalkListKey } from './walkKeys.ts';

type CachedQuery = PersistedClient['clientState']['queries'][number];

/** Android cannot read an AsyncStorage value over 2 MB, and a UTF-16 code unit takes up to 3 bytes there. */
const MAX_CACHE_LENGTH = 650_000;

/** Active walks on which the user has a spot come first, then the walk lists, then everything else. */
function getPriority({ queryKey, state }: CachedQuery): number {
  if (isWalkKey(queryKey)) {
    const walk = state.data as Walk;
    return isWalkMember(walk) && isWalkActive(walk, getServerTime()) ? 2 : 0;
  }
  return isWalkListKey(queryKey) ? 1 : 0;
}

/** Serializes the queries that fit in `MAX_CACHE_LENGTH`, by priority and then by recency. */
export function serializeQueryCache(client: PersistedClient): string {
  const sortedQueries = [...client.clientState.queries].sort(
    (first, second) =>
      getPriority(second) - getPriority(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );

  const queries: CachedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of sortedQueries) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength > remainingLength) continue;
    remainingLength -= queryLength;
    // An error does not survive serialization; the restored query is its last successful response.
    queries.push({ ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } });
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
