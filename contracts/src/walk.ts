import type { Coordinate, Point } from './geometry.ts';
import type { LightKind, WalkLight } from './light.ts';
import type { OwnParticipation } from './participation.ts';
import type { Route } from './route.ts';
import type { UserSummary } from './user.ts';

export interface MeetingPoint extends Point {
  address: string;
  name: string;
  note: string;
}

interface WalkBase {
  id: string;
  hostId: string;
  host: UserSummary;
  title: string;
  coverUrl: string | null;
  coverThumbnailUrl: string | null;
  coverThumbhash: string | null;
  /** IANA zone of the meeting point. */
  timeZone: string;
  capacity: number;
  /** Includes the host. */
  confirmedCount: number;
  waitlistCount: number;
  /** 0 unless the viewer is the host. */
  requestCount: number;
  /** This and the next two counts are 0 unless the viewer is a member. */
  checkedInCount: number;
  photoCount: number;
  unreadMessageCount: number;
  /** The route's geometry, simplified for thumbnails; empty without a route. */
  routeOutline: Coordinate[];
  routeDistanceM: number;
  /** The most notable light during the walk. */
  lightKind: LightKind | null;
  /** The viewer's own participation. */
  participation: OwnParticipation | null;
  isInvited: boolean;
}

/** The fields that publishing requires and a draft may lack. */
interface WalkPlan {
  startAt: string;
  endAt: string;
  startUtcOffsetMinutes: number;
  endUtcOffsetMinutes: number;
  meetingPoint: MeetingPoint;
}

interface WalkDetails {
  description: string;
  light: WalkLight | null;
  cancellationNote: string;
  /** The walk from which "Host again" made this one; null unless the viewer is the host. */
  sourceWalkId: string | null;
  /** Ended walks that the viewer and the host shared. */
  hostSharedWalkCount: number;
  /** Confirmed people, host first; empty unless the viewer is a member. */
  members: UserSummary[];
  shareUrl: string;
  createdAt: string;
  updatedAt: string;
}

export type PublishedWalkSummary = WalkBase & WalkPlan & { status: 'published' | 'cancelled' };
export type DraftWalkSummary = WalkBase & { [Field in keyof WalkPlan]: WalkPlan[Field] | null } & { status: 'draft' };
export type WalkSummary = PublishedWalkSummary | DraftWalkSummary;

export type PublishedWalk = PublishedWalkSummary & WalkDetails & { route: Route };
export type DraftWalk = DraftWalkSummary & WalkDetails & { route: Route | null };
export type Walk = PublishedWalk | DraftWalk;

export interface WalkServerEvents {
  /** The walk or one of its participations changed; clients fetch it again. */
  'walk:changed': (event: { walkId: string }) => void;
}

export function getRemainingCapacity(walk: Pick<WalkBase, 'capacity' | 'confirmedCount'>): number {
  return Math.max(0, walk.capacity - walk.confirmedCount);
}

export function isWalkMember(walk: Pick<WalkBase, 'participation'>): boolean {
  return walk.participation?.state === 'confirmed';
}
