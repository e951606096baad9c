import { z } from 'zod';
import { pageQuerySchema, type Page } from './api.ts';
import { pointQuerySchema, queryNumberSchema } from './geometry.ts';
import type { PublishedWalkSummary } from './walk.ts';

export const SEARCH_RADII_KM = [5, 25, 50] as const;
export type SearchRadiusKm = (typeof SEARCH_RADII_KM)[number];
export const DEFAULT_SEARCH_RADIUS_KM: SearchRadiusKm = 25;

/** Counting stops here, so that its cost does not depend on the number of walks in the area. */
export const MAX_NEARBY_WALK_TOTAL = 100;

export const nearbyWalkQuerySchema = z.object({
  ...pointQuerySchema.shape,
  ...pageQuerySchema.shape,
  radiusKm: queryNumberSchema
    .pipe(z.literal(SEARCH_RADII_KM, 'The radius must be 5, 25 or 50 km.'))
    .default(DEFAULT_SEARCH_RADIUS_KM),
});
export type NearbyWalkQuery = z.infer<typeof nearbyWalkQuerySchema>;

/** `distanceM` is the distance from the search origin to the meeting point. */
export type NearbyWalk = PublishedWalkSummary & { distanceM: number };

export interface NearbyWalkPage extends Page<NearbyWalk> {
  /** At most `MAX_NEARBY_WALK_TOTAL`. */
  total: number;
}

const myWalkSectionSchema = z.enum(['upcoming', 'past'], 'The section must be upcoming or past.');
export type MyWalkSection = z.infer<typeof myWalkSectionSchema>;

export const myWalkQuerySchema = pageQuerySchema.extend({ section: myWalkSectionSchema.optional() });
export type MyWalkQuery = z.infer<typeof myWalkQuerySchema>;

export interface MyWalkPage extends Page<PublishedWalkSummary> {
  counts: Record<MyWalkSection, number>;
}
