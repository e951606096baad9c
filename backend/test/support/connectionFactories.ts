import { DAY_MS, type Connection, type Flair } from '@sidelight/contracts';
import { updateUser } from '../../src/models/user.model.ts';
import {
  createEndedWalk,
  createTestUser,
  getRelativeTime,
  type TestBackend,
  type TestUser,
  type TestWalk,
} from './factories.ts';

export async function createNamedUser(
  server: TestBackend,
  displayName: string,
  flair?: Partial<Flair>,
): Promise<TestUser> {
  const user = await createTestUser(server, { displayName });
  if (flair) await updateUser(server.databasePool, user.id, { flair });
  return user;
}

/** An ended walk that the first of `users` hosted. */
export async function createSharedWalk(
  server: TestBackend,
  [host, ...members]: TestUser[],
  { title = 'Harbour light', ageDays = 1 } = {},
): Promise<TestWalk> {
  const startAt = getRelativeTime(server, -ageDays * DAY_MS);
  return (await createEndedWalk(server, { host, members, title, startAt, capacity: 100 })).walk;
}

export async function createConnectedUsers(
  server: TestBackend,
): Promise<{ maya: TestUser; noor: TestUser; walk: TestWalk }> {
  const maya = await createNamedUser(server, 'Maya Okafor');
  const noor = await createNamedUser(server, 'Noor Haddad');
  return { maya, noor, walk: await createSharedWalk(server, [maya, noor]) };
}

/** Inserts confirmed users without sessions, one per name, and returns their ids. */
export async function insertMembers(
  server: TestBackend,
  walk: { id: string },
  displayNames: string[],
): Promise<string[]> {
  const { rows } = await server.databasePool.query<{ id: string }>(
    `WITH members AS (
       INSERT INTO users (email, display_name, created_at)
       SELECT gen_random_uuid() || '@example.com', name, $3 FROM unnest($2::text[]) AS name RETURNING id
     )
     INSERT INTO participations (walk_id, user_id, state, requested_at)
     SELECT $1, id, 'confirmed', $3 FROM members RETURNING user_id AS id`,
    [walk.id, displayNames, server.clock.getCurrentTime()],
  );
  return rows.map((row) => row.id);
}

export async function fetchAllConnections(user: TestUser, query: object = {}): Promise<Connection[]> {
  const { items, nextCursor } = (await user.get('/me/connections').query(query).expect(200)).body;
  return nextCursor ? [...items, ...(await fetchAllConnections(user, { ...query, cursor: nextCursor }))] : items;
}

export async function fetchConnectionNames(user: TestUser, query: object = {}): Promise<string[]> {
  return (await fetchAllConnections(user, query)).map((connection) => connection.user.displayName);
}

export async function markAccountDeleted(server: TestBackend, user: { id: string }): Promise<void> {
  await server.databasePool.query('UPDATE users SET email = NULL, display_name = NULL, deleted_at = $2 WHERE id = $1', [
    user.id,
    server.clock.getCurrentTime(),
  ]);
}
