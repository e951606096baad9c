import { describe, expect, it } from 'vitest';
import { createBlock, getNotificationKinds } from '../support/factories.ts';
import { createComment, createPhoto } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createAlbum } from './albumScenario.ts';

const server = setUpTestServer();

async function createAlbumWithBlock(blockerRole: string, blockedRole: string) {
  const album = await createAlbum(server);
  await createBlock(server, album[blockerRole], album[blockedRole]);
  return album;
}

describe('a member who blocked a photographer', () => {
  it('does not see their photos in the list', async () => {
    const { walk, member } = await createAlbumWithBlock('member', 'photographer');

    expect((await member.get(`/walks/${walk.id}/photos`)).body.items).toEqual([]);
  });

  it('does not see them in the summary', async () => {
    const { walk, member } = await createAlbumWithBlock('member', 'photographer');

    const response = await member.get(`/walks/${walk.id}/album`);

    expect(response.body).toEqual({ photoCount: 0, remainingPhotoCount: 50, photographers: [], previewPhotos: [] });
  });

  it.each(['', '/full.jpg', '/comments'])('gets 404 for /photos/:photoId%s', async (suffix) => {
    const { member, photo } = await createAlbumWithBlock('member', 'photographer');

    expect((await member.get(`/photos/${photo.id}${suffix}`)).status).toBe(404);
  });

  it('gets no event for their uploads', async () => {
    const { host, walk, member, photographer } = await createAlbumWithBlock('member', 'photographer');
    const socket = await connectTestSocket(server, member);

    await createPhoto(photographer, walk);
    const hostPhoto = await createPhoto(host, walk);

    await expect.poll(() => socket.getEvents('album:changed')).toEqual([{ walkId: walk.id, photoId: hostPhoto.id }]);
  });
});

describe('a photographer who blocked a member', () => {
  it('does not see their comments', async () => {
    const { photographer, member, photo } = await createAlbumWithBlock('photographer', 'member');
    await createComment(member, photo);

    expect((await photographer.get(`/photos/${photo.id}/comments`)).body.items).toEqual([]);
  });

  it('does not count their comments', async () => {
    const { photographer, member, photo } = await createAlbumWithBlock('photographer', 'member');
    await createComment(member, photo);

    expect((await photographer.get(`/photos/${photo.id}`)).body.commentCount).toBe(0);
  });

  it('is not notified of their comments', async () => {
    const { photographer, member, photo } = await createAlbumWithBlock('photographer', 'member');

    await createComment(member, photo);

    expect(await getNotificationKinds(server, photographer)).toEqual([]);
  });

  it('stays visible to them, so that the block is silent', async () => {
    const { walk, member, photo } = await createAlbumWithBlock('photographer', 'member');

    expect((await member.get(`/walks/${walk.id}/photos`)).body.items).toEqual([photo]);
  });
});

describe('a host who blocked someone', () => {
  it('gets a placeholder for their photo', async () => {
    const { host, walk, photo } = await createAlbumWithBlock('host', 'photographer');

    const response = await host.get(`/walks/${walk.id}/photos`);

    expect(response.body.items).toMatchObject([
      { id: photo.id, isHidden: true, fileId: null, url: null, thumbnailUrl: null, thumbhash: null },
    ]);
  });

  it('cannot download their photo', async () => {
    const { host, photo } = await createAlbumWithBlock('host', 'photographer');

    expect((await host.get(photo.url)).status).toBe(404);
  });

  it('can remove their photo', async () => {
    const { host, photo } = await createAlbumWithBlock('host', 'photographer');

    expect((await host.delete(`/photos/${photo.id}`)).status).toBe(204);
  });

  it('gets a placeholder for their comment', async () => {
    const { host, member, photo } = await createAlbumWithBlock('host', 'member');
    const comment = await createComment(member, photo);

    expect((await host.get(`/photos/${photo.id}/comments`)).body.items).toMatchObject([{ id: comment.id, body: null }]);
  });

  it('can remove their comment', async () => {
    const { host, member, photo } = await createAlbumWithBlock('host', 'member');
    const comment = await createComment(member, photo);

    expect((await host.delete(`/comments/${comment.id}`)).status).toBe(204);
  });
});
