import type { LocationFix, LocationUpdate, RouteProgress } from '@sidelight/contracts';
import { LiveWalkCache } from './liveWalkCache.ts';

interface Sharer {
  /** Null after the user stopped sharing. */
  fix: LocationFix | null;
  /** The last progress on the route, which is kept while the user is away from it. */
  progress: RouteProgress | null;
  /** A fix dated at or before this time is out of order, or was in flight when the user stopped sharing. */
  cutoffMs: number;
}

interface WalkSharers {
  sharersByUserId: Map<string, Sharer>;
  /** The users whose fix was set or removed since the last `takeUpdate`. */
  changedUserIds: Set<string>;
}

/** The newest fix of each user on each walk. Fixes exist only here: never write one to the database or to a log. */
export class LocationFixStore {
  readonly walkCache = new LiveWalkCache();
  private readonly sharersByWalkId = new Map<string, WalkSharers>();

  getWalkIds(): string[] {
    return [...this.sharersByWalkId.keys()];
  }

  getSharer(walkId: string, userId: string): Sharer | undefined {
    return this.sharersByWalkId.get(walkId)?.sharersByUserId.get(userId);
  }

  getFixes(walkId: string): LocationFix[] {
    const sharers = this.sharersByWalkId.get(walkId)?.sharersByUserId.values() ?? [];
    return Array.from(sharers, ({ fix }) => fix).filter((fix) => fix !== null);
  }

  setSharer(walkId: string, userId: string, sharer: Sharer): void {
    const walkSharers: WalkSharers = this.sharersByWalkId.get(walkId) ?? {
      sharersByUserId: new Map(),
      changedUserIds: new Set(),
    };
    this.sharersByWalkId.set(walkId, walkSharers);
    if (sharer.fix || this.getSharer(walkId, userId)?.fix) walkSharers.changedUserIds.add(userId);
    walkSharers.sharersByUserId.set(userId, sharer);
  }

  removeFix(walkId: string, userId: string, now: Date): void {
    const cutoffMs = Math.max(now.getTime(), this.getSharer(walkId, userId)?.cutoffMs ?? 0);
    this.setSharer(walkId, userId, { fix: null, progress: null, cutoffMs });
  }

  removeUserFixes(userId: string, now: Date): void {
    for (const [walkId, { sharersByUserId }] of this.sharersByWalkId) {
      if (sharersByUserId.has(userId)) this.removeFix(walkId, userId, now);
    }
  }

  /** Returns what changed since the previous call. */
  takeUpdate(walkId: string): LocationUpdate {
    const update: LocationUpdate = { walkId, fixes: [], removedUserIds: [] };
    const changedUserIds = this.sharersByWalkId.get(walkId)?.changedUserIds;
    for (const userId of changedUserIds ?? []) {
      const fix = this.getSharer(walkId, userId)?.fix;
      if (fix) update.fixes.push(fix);
      else update.removedUserIds.push(userId);
    }
    changedUserIds?.clear();
    return update;
  }

  deleteWalk(walkId: string): void {
    this.sharersByWalkId.delete(walkId);
  }
}
