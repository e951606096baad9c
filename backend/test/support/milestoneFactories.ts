import { DAY_MS, MILESTONE_KEYS } from '@sidelight/contracts';
import { createEndedWalk, createLiveWalk, createParticipation, createTestUser, getRelativeTime } from './factories.ts';

/** Inserts ended walks, one a day and oldest first, on which `user` was checked in at the start. Awards nothing. */
export async function createAttendedWalks(server, user, walkCount, walkOptions = {}) {
  const host = await createTestUser(server, { displayName: 'Test Host' });
  const walks = [];
  for (let ageDays = walkCount; ageDays > 0; ageDays--) {
    const startAt = getRelativeTime(server, -ageDays * DAY_MS);
    const { walk } = await createEndedWalk(server, { host, members: [user], startAt, ...walkOptions });
    await server.databasePool.query(
      'UPDATE participations SET checked_in_at = $3 WHERE walk_id = $1 AND user_id = $2',
      [walk.id, user.id, startAt],
    );
    walks.push(walk);
  }
  return walks;
}

/** Creates a user who has attended `walkCount` walks and has seen their awards. */
export async function createUserWithAwards(server, walkCount, userOptions = {}) {
  const user = await createTestUser(server, userOptions);
  await createAttendedWalks(server, user, walkCount);
  await user.get('/me/milestones').expect(200);
  await user.post('/me/milestones/seen', { keys: MILESTONE_KEYS }).expect(204);
  return user;
}

/** Confirms `user` on a new live walk. `setCheckIn` sends the host's request. */
export async function createLiveAttendance(server, user) {
  const { host, walk } = await createLiveWalk(server);
  const { id } = await createParticipation(server, walk, 'confirmed', user);
  return { host, walk, setCheckIn: (checkedIn) => host.patch(`/participations/${id}`, { checkedIn }).expect(200) };
}

export async function checkInOnNewWalk(server, user) {
  const attendance = await createLiveAttendance(server, user);
  await attendance.setCheckIn(true);
  return attendance;
}

export async function fetchMilestone(user, key) {
  const { body } = await user.get('/me/milestones').expect(200);
  return body.items.find((milestone) => milestone.key === key);
}

/** Reads the table, because `GET /me/milestones` would add the missing awards. */
export async function selectAwardedKeys(server, user) {
  const { rows } = await server.databasePool.query('SELECT key FROM awarded_milestones WHERE user_id = $1', [user.id]);
  return MILESTONE_KEYS.filter((key) => rows.some((row) => row.key === key));
}
