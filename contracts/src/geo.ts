import { z } from 'zod';
import { pointQuerySchema, type Point } from './geometry.ts';
import { createTextSchema } from './text.ts';

/** Long enough for a pasted map link. */
const MAX_GEO_QUERY_LENGTH = 1000;

export const citySearchQuerySchema = z.object({
  query: createTextSchema({ label: 'The search', maxLength: MAX_GEO_QUERY_LENGTH }),
});

export const placeSearchQuerySchema = citySearchQuerySchema.extend(pointQuerySchema.shape);

export interface City extends Point {
  name: string;
  region: string | null;
  /** English country name. */
  country: string;
}

export type PlaceCategory =
  | 'address'
  | 'city'
  | 'coordinates'
  | 'culture'
  | 'education'
  | 'food'
  | 'landmark'
  | 'park'
  | 'shop'
  | 'street'
  | 'transit'
  | 'other';

export interface Place extends Point {
  name: string;
  category: PlaceCategory;
  /** Street address or city; never empty. */
  address: string;
  /** Distance from the search origin. */
  distanceM: number;
}

export interface AddressLookup {
  /** The nearest address, else street, else city; never empty. */
  address: string;
  /** The nearest named place, suggested as the name of a stop or meeting point. */
  placeName: string | null;
  city: string | null;
}
