import type { Point } from './geometry.ts';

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
