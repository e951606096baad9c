import type { Point } from './geometry.ts';

export interface LocationFix extends Point {
  userId: string;
  accuracyM: number;
  at: string;
}

export interface LocationServerEvents {
  'loc:update': (update: { walkId: string; fixes: LocationFix[]; removedUserIds: string[] }) => void;
}

export interface LocationClientEvents {
  'loc:fix': (fix: Omit<LocationFix, 'userId'> & { walkId: string }) => void;
}
