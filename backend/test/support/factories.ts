// These factories insert rows directly, so they can create live and ended walks. They import no test runner:
// Vitest, Jest, Playwright and the benchmarks all use them. Create memberships before connecting a socket.
import { randomUUID } from 'node:crypto';
import {
  HOUR_MS,
  MINUTE_MS,
  type Coordinate,
  type MeetingPoint,
  type ParticipationState,
  type Route,
  type WalkStatus,
} from '@sidelight/contracts';
import type { Pool } from 'pg';
import type { Clock } from '../../src/adapters/clock.ts';
import { insertSession } from '../../src/models/session.model.ts';
import { createApiClient, type ApiClient } from './apiClient.ts';
import { createStraightRoute } from './fakeGeoProvider.ts';

export interface TestBackend {
  baseUrl: string;
  databasePool: Pool;
  clock: Clock;
}

export interface TestUser extends ApiClient {
  id: string;
  email: string;
  displayName: string;
  token: string;
}

export interface TestWalk {
  id: string;
  title: string;
  description: string;
  status: WalkStatus;
  startAt: Date;
  endAt: Date;
  timeZone: string;
  capacity: number;
  meetingPoint: MeetingPoint;
  route: Route;
}

export interface WalkOptions extends Partial<Omit<TestWalk, 'id'>> {
  host?: TestUser;
  /** Confirmed in addition to the host. */
  members?: TestUser[];
}

export interface HostedWalk {
  host: TestUser;
  walk: TestWalk;
}

export const TEST_MEETING_POINT: MeetingPoint = {
  lat: 57.7045,
  lng: 11.9652,
  address: 'Kyrkogatan 28, Göteborg',
  name: 'Domkyrkan',
  note: 'On the front steps',
};

export const TEST_WAYPOINTS: Coordinate[] = [
  [57.7045, 11.9652],
  [57.7045, 11.9552],
  [57.6999, 11.9529],
];

export async function createTestUser(
  server: TestBackend,
  { displayName = 'Test Walker', email = `${randomUUID()}@example.com` } = {},
): Promise<TestUser> {
  const id = randomUUID();
  const now = server.clock.getCurrentTime();
  await server.databasePool.query('INSERT INTO users (id, email, display_name, created_at) VALUES ($1, $2, $3, $4)', [
    id,
    email,
    displayName,
    now,
  ]);
  const token = await insertSession(server.databasePool, id, now);
  return { id, email, displayName, token, ...createApiClient(server, token) };
}

/** By default the walk starts in 24 hours, lasts 2 hours and has 10 spots. */
export async function createPublishedWalk(server: TestBackend, options: WalkOptions = {}): Promise<HostedWalk> {
  const { host = await createTestUser(server, { displayName: 'Test Host' }), members = [], ...overrides } = options;
  const now = server.clock.getCurrentTime();
  const startAt = overrides.startAt ?? getRelativeTime(server, 24 * HOUR_MS);
  const walk: TestWalk = {
    id: randomUUID(),
    title: 'Harbour light',
    description: '',
    status: 'published',
    startAt,
    endAt: new Date(startAt.getTime() + 2 * HOUR_MS),
    timeZone: 'Europe/Stockholm',
    capacity: 10,
    meetingPoint: TEST_MEETING_POINT,
    route: { ...createStraightRoute(TEST_WAYPOINTS), stops: [{ waypointIndex: 2, name: 'Järntorget' }] },
    ...overrides,
  };

  const { meetingPoint, route } = walk;
  await server.databasePool.query(
    `INSERT INTO walks (id, host_id, title, description, status, start_at, end_at, time_zone, capacity,
       meeting_lat, meeting_lng, meeting_address, meeting_name, meeting_note,
       route, route_outline, route_distance_m, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $18)`,
    [
      ...[walk.id, host.id, walk.title, walk.description, walk.status],
      ...[walk.startAt, walk.endAt, walk.timeZone, walk.capacity],
      ...[meetingPoint.lat, meetingPoint.lng, meetingPoint.address, meetingPoint.name, meetingPoint.note],
      ...[route, JSON.stringify(route.geometry), route.distanceM, now],
    ],
  );
  for (const member of [host, ...members]) await createParticipation(server, walk, 'confirmed', member);
  return { host, walk };
}

export function createLiveWalk(server: TestBackend, options: WalkOptions = {}): Promise<HostedWalk> {
  return createPublishedWalk(server, { startAt: getRelativeTime(server, -20 * MINUTE_MS), ...options });
}

export function createEndedWalk(server: TestBackend, options: WalkOptions = {}): Promise<HostedWalk> {
  return createPublishedWalk(server, { startAt: getRelativeTime(server, -24 * HOUR_MS), ...options });
}

/** Creates the user too, unless `existingUser` is given. */
export async function createParticipation(
  server: TestBackend,
  walk: { id: string },
  state: ParticipationState,
  existingUser?: TestUser,
): Promise<{ id: string; user: TestUser }> {
  const id = randomUUID();
  const user = existingUser ?? (await createTestUser(server));
  await server.databasePool.query(
    'INSERT INTO participations (id, walk_id, user_id, state, requested_at) VALUES ($1, $2, $3, $4, $5)',
    [id, walk.id, user.id, state, server.clock.getCurrentTime()],
  );
  return { id, user };
}

export async function createBlock(server: TestBackend, blocker: TestUser, blocked: TestUser): Promise<void> {
  await server.databasePool.query('INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)', [
    blocker.id,
    blocked.id,
    server.clock.getCurrentTime(),
  ]);
}

export function getRelativeTime(server: TestBackend, offsetMs: number): Date {
  return new Date(server.clock.getCurrentTime().getTime() + offsetMs);
}

/** The kinds of the notifications stored for `user`, oldest first. */
export async function getNotificationKinds(server: TestBackend, user: TestUser): Promise<string[]> {
  const { rows } = await server.databasePool.query<{ kind: string }>(
    'SELECT kind FROM notifications WHERE user_id = $1 ORDER BY created_at',
    [user.id],
  );
  return rows.map((row) => row.kind);
}
