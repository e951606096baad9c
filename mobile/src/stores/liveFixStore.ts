import type { LocationFix, LocationUpdate } from '@sidelight/contracts';
import { create } from 'zustand';

/** A fix keeps its identity until its user sends another, so that memoized markers and rows skip rendering. */
export type FixesByUserId = ReadonlyMap<string, LocationFix>;

const NO_FIXES: FixesByUserId = new Map();

const useLiveFixStore = create<Partial<Record<string, FixesByUserId>>>(() => ({}));

/** For each snapshot request in progress, the updates that have arrived since it was sent. */
const updateBuffers = new Set<LocationUpdate[]>();

export function useWalkFixes(walkId: string): FixesByUserId {
  return useLiveFixStore((fixesByWalkId) => fixesByWalkId[walkId] ?? NO_FIXES);
}

export function applyLocationUpdate(update: LocationUpdate): void {
  updateBuffers.forEach((buffer) => buffer.push(update));
  useLiveFixStore.setState((state) => ({ [update.walkId]: mergeUpdate(state[update.walkId] ?? NO_FIXES, update) }));
}

/** Replaces the walk's fixes. Updates that arrive during the request can be newer than its result, and are kept. */
export async function loadFixSnapshot(walkId: string, fetchFixes: () => Promise<LocationFix[]>): Promise<void> {
  const buffer: LocationUpdate[] = [];
  updateBuffers.add(buffer);
  const fixes = await fetchFixes().finally(() => updateBuffers.delete(buffer));

  const snapshot: FixesByUserId = new Map(fixes.map((fix) => [fix.userId, fix]));
  const walkUpdates = buffer.filter((update) => update.walkId === walkId);
  useLiveFixStore.setState({ [walkId]: walkUpdates.reduce(mergeUpdate, snapshot) });
}

export function clearLiveFixes(): void {
  useLiveFixStore.setState({}, true);
}

function mergeUpdate(currentFixes: FixesByUserId, { fixes, removedUserIds }: LocationUpdate): FixesByUserId {
  const mergedFixes = new Map(currentFixes);
  for (const fix of fixes) {
    const currentFix = mergedFixes.get(fix.userId);
    if (!currentFix || currentFix.at < fix.at) mergedFixes.set(fix.userId, fix);
  }
  removedUserIds.forEach((userId) => mergedFixes.delete(userId));
  return mergedFixes;
}
