import { expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { createMessage } from '../support/chatFactories.ts';
import {
  createBlock,
  createEndedWalk,
  createPublishedWalk,
  createTestUser,
  getNotificationKinds,
} from '../support/factories.ts';
import { readImageFixture } from '../support/imageFixtures.ts';
import { createUserWithAwards, selectAwardedKeys } from '../support/milestoneFactories.ts';
import { createComment, createPhoto, listMediaFiles, postPhoto } from '../support/photoFactories.ts';
import { createPushDevice } from '../support/pushDeviceFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function signIn(email) {
  const client = createApiClient(server);
  await client.post('/auth/code', { email }).expect(200);
  return (await client.post('/auth/verify', { email, code: server.mailer.findLatestCode(email) })).body;
}

async function createMemberOfEndedWalk() {
  const user = await createTestUser(server);
  return { user, ...(await createEndedWalk(server, { members: [user] })) };
}

async function createUserWithEveryRow() {
  const { user, host, walk } = await createMemberOfEndedWalk();
  await signIn(user.email);
  await createPushDevice(server, user);
  await user.post('/me/milestones/secret');
  await user.put(`/walks/${walk.id}/read-position`, { sequenceNumber: 1 });
  await createPhoto(user, walk);
  const hostPhoto = await createPhoto(host, walk);
  await createComment(user, hostPhoto);
  for (const [inviter, invitee] of [
    [user, host],
    [host, user],
  ]) {
    const { walk: nextWalk } = await createPublishedWalk(server, { host: inviter });
    await inviter.post(`/walks/${nextWalk.id}/invitations`, { userIds: [invitee.id] });
  }
  await createBlock(server, user, await createTestUser(server));
  await createBlock(server, await createTestUser(server), user);
  return user;
}

it.each([
  ['sign_in_codes', 'email'],
  ['sessions', 'user_id'],
  ['push_devices', 'user_id'],
  ['photos', 'user_id'],
  ['comments', 'user_id'],
  ['notifications', 'user_id'],
  ['blocks', 'blocker_id'],
  ['blocks', 'blocked_id'],
  ['invitations', 'inviter_id'],
  ['invitations', 'invitee_id'],
  ['awarded_milestones', 'user_id'],
  ['chat_read_positions', 'user_id'],
])('deletes the rows of %s by %s', async (tableName, columnName) => {
  const user = await createUserWithEveryRow();
  const value = columnName === 'email' ? user.email : user.id;
  const countRows = async () =>
    (await server.databasePool.query(`SELECT FROM ${tableName} WHERE ${columnName} = $1`, [value])).rowCount;
  expect(await countRows()).toBeGreaterThan(0);

  await user.delete('/me').expect(204);

  expect(await countRows()).toBe(0);
});

it('leaves a users row without personal data', async () => {
  const user = await createTestUser(server);
  const flair = { medium: 'film', cameraBrands: ['Nikon'], subjects: ['Street'], favoriteStocks: ['Portra 400'] };
  await user.patch('/me', { bio: 'Long shadows', flair }).expect(200);
  await user.post('/me/avatar').attach('file', readImageFixture('quadrants.jpg'), 'avatar.jpg');

  await user.delete('/me');

  const { rows } = await server.databasePool.query('SELECT * FROM users WHERE id = $1', [user.id]);
  expect(rows[0]).toMatchObject({
    email: null,
    display_name: null,
    bio: '',
    avatar_file_id: null,
    medium: null,
    camera_brands: [],
    subjects: [],
    favorite_stocks: [],
  });
});

it('removes every image file that the user uploaded', async () => {
  const { host, walk } = await createPublishedWalk(server);
  const { walk: draft } = await createPublishedWalk(server, { host, status: 'draft' });
  const { walk: endedWalk } = await createEndedWalk(server, { host });
  const previousFiles = await listMediaFiles(server);
  const listNewFiles = async () => (await listMediaFiles(server)).filter((name) => !previousFiles.includes(name));
  await host.post('/me/avatar').attach('file', readImageFixture('quadrants.jpg'), 'avatar.jpg');
  await postPhoto(host, walk, { fields: { photoType: 'cover' } });
  await postPhoto(host, draft, { fields: { photoType: 'cover' } });
  await createPhoto(host, endedWalk);
  await expect.poll(listNewFiles).toHaveLength(8);

  await host.delete('/me');

  await expect.poll(listNewFiles).toEqual([]);
});

it('keeps the photos of other members', async () => {
  const { user, host, walk } = await createMemberOfEndedWalk();
  const hostPhoto = await createPhoto(host, walk);
  await createPhoto(user, walk);

  await user.delete('/me');

  const { body } = await host.get(`/walks/${walk.id}/photos`);
  expect(body.items.map((photo) => photo.id)).toEqual([hostPhoto.id]);
});

it('keeps messages under the name Deleted user', async () => {
  const { user, host, walk } = await createMemberOfEndedWalk();
  await createMessage(server, walk, user, 'See you there');

  await user.delete('/me');

  const { body } = await host.get(`/walks/${walk.id}/messages`);
  expect(body.items).toMatchObject([{ body: 'See you there', user: { displayName: 'Deleted user' } }]);
});

it('deletes the notifications about the deleted photos', async () => {
  const { user, host, walk } = await createMemberOfEndedWalk();
  await createPhoto(user, walk);

  await user.delete('/me');

  expect(await getNotificationKinds(server, host)).toEqual([]);
});

it('does not award canisters again when the deleted profile is opened', async () => {
  const [user, viewer] = await Promise.all([createUserWithAwards(server, 1), createTestUser(server)]);
  await user.delete('/me');

  await viewer.get(`/users/${user.id}/milestones`).expect(200);

  expect(await selectAwardedKeys(server, user)).toEqual([]);
});

it('lets the address sign up again as a new user', async () => {
  const user = await createTestUser(server);
  await user.delete('/me');

  const { user: newUser } = await signIn(user.email);

  expect(newUser).toMatchObject({ id: expect.not.stringMatching(user.id), email: user.email, displayName: null });
});
