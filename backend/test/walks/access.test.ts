import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createBlock,
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
} from '../support/factories.ts';
import { insertPhotoRows } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createDraft } from '../support/walkInput.ts';

const server = setUpTestServer();

const HOST_CALLS = [
  ['patch', ''],
  ['delete', ''],
  ['post', '/publish'],
  ['post', '/cancel'],
  ['post', '/host-again'],
];

describe('authorization', () => {
  it.each([['get', ''], ...HOST_CALLS])(
    'hides a draft from another user in %s /walks/:walkId%s',
    async (method, path) => {
      const { walk } = await createDraft(server);
      const user = await createTestUser(server);

      const response = await user[method](`/walks/${walk.id}${path}`, {});

      expect(response.status).toBe(404);
    },
  );

  it.each(HOST_CALLS)('rejects a member who is not the host in %s /walks/:walkId%s', async (method, path) => {
    const member = await createTestUser(server);
    const { walk } = await createPublishedWalk(server, { members: [member] });

    const response = await member[method](`/walks/${walk.id}${path}`, {});

    expect(response.status).toBe(403);
    expect(response.body.code).toBe('NOT_THE_HOST');
  });

  it('hides a walk from a user whom the host blocked', async () => {
    const { host, walk } = await createPublishedWalk(server);
    const user = await createTestUser(server);
    await createBlock(server, host, user);

    expect((await user.get(`/walks/${walk.id}`)).status).toBe(404);
  });
});

describe('GET /walks/:walkId', () => {
  async function createPopulatedWalk() {
    const member = await createTestUser(server, { displayName: 'Maya' });
    const { host, walk } = await createLiveWalk(server, { members: [member] });
    await createParticipation(server, walk, 'requested');
    await createParticipation(server, walk, 'waitlisted');
    await insertPhotoRows(server, walk, member, 3);
    return { host, member, walk };
  }

  it('shows a non-member only the public counts', async () => {
    const { walk } = await createPopulatedWalk();
    const user = await createTestUser(server);

    const response = await user.get(`/walks/${walk.id}`);

    expect(response.body).toMatchObject({
      confirmedCount: 2,
      waitlistCount: 1,
      requestCount: 0,
      photoCount: 0,
      members: [],
      participation: null,
    });
  });

  it('shows a member the other members, host first', async () => {
    const { member, walk } = await createPopulatedWalk();

    const response = await member.get(`/walks/${walk.id}`);

    expect(response.body.members.map((user) => user.displayName)).toEqual(['Test Host', 'Maya']);
  });

  it('shows the host the private counts', async () => {
    const { host, walk } = await createPopulatedWalk();

    const response = await host.get(`/walks/${walk.id}`);

    expect(response.body).toMatchObject({ requestCount: 1, photoCount: 3 });
  });

  it('contains no email address', async () => {
    const { host, walk } = await createPopulatedWalk();

    expect((await host.get(`/walks/${walk.id}`)).text).not.toContain('@example.com');
  });

  it('reports the viewer’s waitlist position', async () => {
    const { walk } = await createPopulatedWalk();
    const { user } = await createParticipation(server, walk, 'waitlisted');

    const response = await user.get(`/walks/${walk.id}`);

    expect(response.body.participation).toMatchObject({ state: 'waitlisted', waitlistPosition: 2 });
  });

  it('counts the walks that the viewer shared with the host', async () => {
    const user = await createTestUser(server);
    const { host } = await createEndedWalk(server, { members: [user] });
    const { walk } = await createPublishedWalk(server, { host });

    expect((await user.get(`/walks/${walk.id}`)).body.hostSharedWalkCount).toBe(1);
  });

  it('links to the public page', async () => {
    const { host, walk } = await createPublishedWalk(server);

    expect((await host.get(`/walks/${walk.id}`)).body.shareUrl).toBe(`https://sidelight.example/w/${walk.id}`);
  });

  it.each([
    ['a malformed id', 'abc', 400],
    ['an unknown id', randomUUID(), 404],
  ])('rejects %s', async (_name, walkId, expectedStatus) => {
    const user = await createTestUser(server);

    expect((await user.get(`/walks/${walkId}`)).status).toBe(expectedStatus);
  });
});
