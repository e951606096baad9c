import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestUser, getNotificationKinds } from '../support/factories.ts';
import { createComment } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createAlbum, markWalkCancelled } from './albumScenario.ts';

const server = setUpTestServer();

const postComment = (user, photo, body) => user.post(`/photos/${photo.id}/comments`, { body });

describe('adding a comment', () => {
  it('shows it to another member', async () => {
    const { host, member, photo } = await createAlbum(server);
    await createComment(member, photo, '  That <b>pink</b>.\r\nHow? ');

    const response = await host.get(`/photos/${photo.id}/comments`);

    expect(response.body.items).toMatchObject([
      { body: 'That <b>pink</b>.\nHow?', author: { displayName: 'Maya Okafor' } },
    ]);
  });

  it('returns the saved comment for a repeated clientId', async () => {
    const { member, photo } = await createAlbum(server);
    const input = { body: 'Lovely', clientId: randomUUID() };
    const path = `/photos/${photo.id}/comments`;

    const responses = await Promise.all([member.post(path, input).expect(201), member.post(path, input).expect(201)]);

    expect(responses[1].body.id).toBe(responses[0].body.id);
  });

  it('raises the photo’s comment count', async () => {
    const { member, photo } = await createAlbum(server);
    await createComment(member, photo);

    expect((await member.get(`/photos/${photo.id}`)).body.commentCount).toBe(1);
  });

  it.each([
    ['500 emoji', '📷'.repeat(500), 201],
    ['501 letters', 'a'.repeat(501), 400],
    ['white space', ' \n', 400],
    ['NUL', 'a\0', 400],
    ['a lone surrogate', '\ud83d', 400],
    ['a number', 5, 400],
  ])('with %s', async (_description, body, status) => {
    const { member, photo } = await createAlbum(server);

    expect((await postComment(member, photo, body)).status).toBe(status);
  });

  it('needs membership', async () => {
    const { photo } = await createAlbum(server);

    expect((await postComment(await createTestUser(server), photo, 'Hello')).status).toBe(403);
  });

  it('is rejected on a cancelled walk', async () => {
    const { walk, member, photo } = await createAlbum(server);
    await markWalkCancelled(server, walk);

    expect((await postComment(member, photo, 'Hello')).body.code).toBe('WALK_CANCELLED');
  });

  it('causes no server error while the photo is being deleted', async () => {
    const { photographer, member, photo } = await createAlbum(server);
    const commentRequests = Array.from({ length: 8 }, () => postComment(member, photo, 'Hello'));

    const responses = await Promise.all([photographer.delete(`/photos/${photo.id}`), ...commentRequests]);

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  });

  it('notifies the photographer', async () => {
    const { photographer, member, photo } = await createAlbum(server);

    await createComment(member, photo);

    expect(await getNotificationKinds(server, photographer)).toEqual(['photo_commented']);
  });

  it('does not notify the photographer of their own comment', async () => {
    const { photographer, photo } = await createAlbum(server);

    await createComment(photographer, photo);

    expect(await getNotificationKinds(server, photographer)).toEqual([]);
  });

  it('does not notify a photographer who is no longer a member', async () => {
    const { photographer, member, photo } = await createAlbum(server);
    await server.databasePool.query(`UPDATE participations SET state = 'withdrawn' WHERE user_id = $1`, [
      photographer.id,
    ]);

    await createComment(member, photo);

    expect(await getNotificationKinds(server, photographer)).toEqual([]);
  });

  it('emits album:changed', async () => {
    const { host, walk, member, photo } = await createAlbum(server);
    const socket = await connectTestSocket(server, host);

    await createComment(member, photo);

    await expect.poll(() => socket.getEvents('album:changed')).toEqual([{ walkId: walk.id, photoId: photo.id }]);
  });
});

it('pages through comments oldest first', async () => {
  const { member, photo } = await createAlbum(server);
  await server.databasePool.query(
    `INSERT INTO comments (photo_id, user_id, body, created_at)
     SELECT $1, $2, number, now() + number * interval '1 second' FROM generate_series(1, 52) AS number`,
    [photo.id, member.id],
  );
  const { nextCursor } = (await member.get(`/photos/${photo.id}/comments`)).body;

  const response = await member.get(`/photos/${photo.id}/comments?cursor=${nextCursor}`);

  expect(response.body).toMatchObject({ items: [{ body: '51' }, { body: '52' }], nextCursor: null });
});

describe('deleting a member’s comment', () => {
  it.each([
    ['member', 204],
    ['host', 204],
    ['photographer', 403],
  ])('by the %s returns %i', async (role, status) => {
    const album = await createAlbum(server);
    const comment = await createComment(album.member, album.photo);

    expect((await album[role].delete(`/comments/${comment.id}`)).status).toBe(status);
  });

  it('removes it from the list', async () => {
    const { member, photo } = await createAlbum(server);
    const comment = await createComment(member, photo);

    await member.delete(`/comments/${comment.id}`);

    expect((await member.get(`/photos/${photo.id}/comments`)).body.items).toEqual([]);
  });

  it('returns 404 after its photo was deleted', async () => {
    const { photographer, member, photo } = await createAlbum(server);
    const comment = await createComment(member, photo);
    await photographer.delete(`/photos/${photo.id}`);

    expect((await member.delete(`/comments/${comment.id}`)).body.code).toBe('COMMENT_NOT_FOUND');
  });
});
