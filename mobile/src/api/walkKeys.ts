import type { QueryKey } from '@tanstack/react-query';

/** Prefix of the key of every query that lists walks. */
export const WALK_LISTS_KEY: QueryKey = ['walkLists'];

/** The walk's own key, and the prefix of queries that change with the walk, such as its participations. */
export function getWalkKey(walkId: string): QueryKey {
  return ['walk', walkId];
}

export function isWalkKey(queryKey: QueryKey): boolean {
  return queryKey[0] === 'walk' && queryKey.length === 2;
}

export function isWalkListKey(queryKey: QueryKey): boolean {
  return queryKey[0] === WALK_LISTS_KEY[0];
}
