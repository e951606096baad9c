import { SECOND_MS } from '@sidelight/contracts';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/pool.ts';
import { findLiveWalk, type LiveWalk } from '../models/liveWalk.model.ts';

const MAX_WALK_COUNT = 5000;
/** Services invalidate a walk when they change it. The expiry covers changes made outside this process. */
const TIME_TO_LIVE_MS = 30 * SECOND_MS;

/** Lets a fix be authorized and broadcast without a query. */
export class LiveWalkCache {
  private readonly queries = new LRUCache<string, Promise<LiveWalk | null>>({
    max: MAX_WALK_COUNT,
    ttl: TIME_TO_LIVE_MS,
    ttlAutopurge: true,
  });

  async getWalk(database: Database, walkId: string): Promise<LiveWalk | null> {
    const query = this.queries.get(walkId) ?? this.startQuery(database, walkId);
    const walk = await query;
    // After an invalidation during the query, its result may predate the change.
    return this.queries.get(walkId) === query ? walk : this.getWalk(database, walkId);
  }

  invalidateWalk(walkId: string): void {
    this.queries.delete(walkId);
  }

  invalidateAllWalks(): void {
    this.queries.clear();
  }

  private startQuery(database: Database, walkId: string): Promise<LiveWalk | null> {
    const query = findLiveWalk(database, walkId);
    this.queries.set(walkId, query);
    query.catch(() => this.invalidateWalk(walkId));
    return query;
  }
}
