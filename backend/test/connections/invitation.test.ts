import { DAY_MS } from '@sidelight/contracts';
import { describe, expect, it } from 'vitest';
import { createConnectedUsers, createSharedWalk, insertMembers } from '../support/connectionFactories.ts';
import {
  createBlock,
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
  getNotificationKinds,
  getRelativeTime,
} from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const sendInvitations = (inviter, walk, userIds) => inviter.post(`/walks/${walk.id}/invitations`, { userIds });

/** Maya and Noor are connections, and Maya has a spot on the upcoming walk of a third person. */
async function createInvitableWalk() {
  const { maya, noor } = await createConnectedUsers(server);
  return { maya, noor, ...(await createPublishedWalk(server, { members: [maya] })) };
}

describe('inviting', () => {
  it('notifies the invitee once for repeated parallel invitations', async () => {
    const { maya, noor, walk } = await createInvitableWalk();

    await Promise.all([1, 2, 3].map(() => sendInvitations(maya, walk, [noor.id, noor.id]).expect(204)));

    expect(await getNotificationKinds(server, noor)).toEqual(['invited']);
  });

  it('notifies the invitee once when two members invite them', async () => {
    const { maya, noor, host, walk } = await createInvitableWalk();
    await createSharedWalk(server, [host, noor]);

    await Promise.all([maya, host].map((inviter) => sendInvitations(inviter, walk, [noor.id]).expect(204)));

    expect(await getNotificationKinds(server, noor)).toEqual(['invited']);
  });

  it('marks the walk as invited without giving a spot', async () => {
    const { maya, noor, walk } = await createInvitableWalk();

    await sendInvitations(maya, walk, [noor.id]);

    expect((await noor.get(`/walks/${walk.id}`)).body).toMatchObject({ isInvited: true, participation: null });
  });

  it('invites nobody when one of the people is no connection', async () => {
    const { maya, noor, walk } = await createInvitableWalk();
    const stranger = await createTestUser(server);

    await sendInvitations(maya, walk, [noor.id, stranger.id]).expect(403);

    expect(await getNotificationKinds(server, noor)).toEqual([]);
  });

  it('treats someone who blocked the inviter as a stranger', async () => {
    const { maya, noor, walk } = await createInvitableWalk();
    await createBlock(server, noor, maya);

    expect((await sendInvitations(maya, walk, [noor.id])).body.code).toBe('NOT_A_CONNECTION');
  });

  it('refuses an inviter without a spot', async () => {
    const { maya, noor, walk } = await createInvitableWalk();

    expect((await sendInvitations(noor, walk, [maya.id])).body.code).toBe('NOT_A_MEMBER');
  });

  it.each([
    ['WALK_NOT_PUBLISHED', createPublishedWalk, 'draft'],
    ['WALK_CANCELLED', createPublishedWalk, 'cancelled'],
    ['WALK_STARTED', createLiveWalk, 'published'],
    ['WALK_ENDED', createEndedWalk, 'published'],
  ])('answers %s for a walk that is not upcoming', async (expectedCode, createWalk, status) => {
    const { maya, noor } = await createConnectedUsers(server);
    const { walk } = await createWalk(server, { host: maya, status });

    expect((await sendInvitations(maya, walk, [noor.id])).body.code).toBe(expectedCode);
  });

  it.each([[undefined], [[]], [['noor']], ['noor']])('rejects the userIds %j', async (userIds) => {
    const { maya, walk } = await createInvitableWalk();

    expect((await sendInvitations(maya, walk, userIds)).status).toBe(400);
  });
});

describe('privacy', () => {
  async function fetchInvitationStates(inviter, invitee) {
    const { items } = (await inviter.get(`/me/connections/${invitee.id}/invitable-walks`)).body;
    return items.map(({ invitationState }) => invitationState);
  }

  describe.each([
    ['has requested a spot', ({ walk, noor }) => createParticipation(server, walk, 'requested', noor)],
    ['is waitlisted', ({ walk, noor }) => createParticipation(server, walk, 'waitlisted', noor)],
    ['was declined', ({ walk, noor }) => createParticipation(server, walk, 'declined', noor)],
    ['has blocked the host', ({ host, noor }) => createBlock(server, noor, host)],
  ])('an invitee who %s', (_situation, prepareInvitee) => {
    it('looks like any other invitee to the inviter', async () => {
      const { maya, noor, host, walk } = await createInvitableWalk();
      await prepareInvitee({ noor, host, walk });

      const statesBefore = await fetchInvitationStates(maya, noor);
      const { status } = await sendInvitations(maya, walk, [noor.id]);

      expect([statesBefore, status, await fetchInvitationStates(maya, noor)]).toEqual([
        ['available'],
        204,
        ['invited'],
      ]);
    });

    it('is not notified', async () => {
      const { maya, noor, host, walk } = await createInvitableWalk();
      await prepareInvitee({ noor, host, walk });

      await sendInvitations(maya, walk, [noor.id]);

      expect(await getNotificationKinds(server, noor)).toEqual([]);
    });
  });

  it('reveals a spot only on a walk that both are on', async () => {
    const { maya, noor, walk } = await createInvitableWalk();
    await createParticipation(server, walk, 'confirmed', noor);
    await createPublishedWalk(server, { members: [noor] });

    expect(await fetchInvitationStates(maya, noor)).toEqual(['member']);
  });

  it('shows each member their own invitations only', async () => {
    const { maya, noor, host, walk } = await createInvitableWalk();
    await sendInvitations(maya, walk, [noor.id]);

    const responses = await Promise.all([maya, host].map((member) => member.get(`/walks/${walk.id}/invitations`)));

    expect(responses.map(({ body }) => body.invitedUserIds)).toEqual([[noor.id], []]);
  });
});

describe('after "Host again"', () => {
  async function createRepeatedWalk(sourceState) {
    const { host, walk: sourceWalk } = await createPublishedWalk(server);
    const { user } = await createParticipation(server, sourceWalk, sourceState);
    await host.post(`/walks/${sourceWalk.id}/cancel`, {}).expect(200);
    const { body: walk } = await host.post(`/walks/${sourceWalk.id}/host-again`);
    await host.post(`/walks/${walk.id}/publish`).expect(200);
    return { host, walk, user };
  }

  it.each([
    ['confirmed', 204],
    ['waitlisted', 204],
    ['requested', 204],
    ['declined', 403],
    ['withdrawn', 403],
  ])('answers the host’s invitation of a person who was %s with %i', async (sourceState, expectedStatus) => {
    const { host, walk, user } = await createRepeatedWalk(sourceState);

    expect((await sendInvitations(host, walk, [user.id])).status).toBe(expectedStatus);
  });

  it('shows the original group to the host only', async () => {
    const { host, walk } = await createRepeatedWalk('requested');
    const { user: member } = await createParticipation(server, walk, 'confirmed');

    const responses = await Promise.all([host, member].map((viewer) => viewer.get(`/walks/${walk.id}/invitations`)));

    expect(responses.map(({ body }) => body.sourceWalkUsers.length)).toEqual([1, 0]);
  });

  it('makes no exception across a block', async () => {
    const { host, walk, user } = await createRepeatedWalk('confirmed');
    await createBlock(server, user, host);

    expect((await sendInvitations(host, walk, [user.id])).status).toBe(403);
  });
});

describe('daily limit', () => {
  /** A host with 50 connections and 8 upcoming walks. */
  async function createHostWithManyWalks() {
    const { host, walk: endedWalk } = await createEndedWalk(server, { capacity: 100 });
    const userIds = await insertMembers(server, endedWalk, Array(50).fill('Sam Lee'));
    const startAt = getRelativeTime(server, 7 * DAY_MS);
    const hostedWalks = await Promise.all(
      Array.from({ length: 8 }, () => createPublishedWalk(server, { host, startAt })),
    );
    return { host, userIds, walks: hostedWalks.map(({ walk }) => walk) };
  }

  it('stops at 200 invitations under parallel requests for different walks', async () => {
    const { host, userIds, walks } = await createHostWithManyWalks();

    const responses = await Promise.all(walks.map((walk) => sendInvitations(host, walk, userIds)));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([204, 204, 204, 204, 429, 429, 429, 429]);
  });

  it('says how many invitations remain', async () => {
    const { host, userIds, walks } = await createHostWithManyWalks();
    for (const walk of walks.slice(0, 4)) await sendInvitations(host, walk, userIds.slice(1));

    const response = await sendInvitations(host, walks[4], userIds);

    expect(response.body).toEqual({ code: 'DAILY_INVITATION_LIMIT', message: 'You can invite 4 more people today.' });
  });

  it('accepts invitations again after 24 hours', async () => {
    const { host, userIds, walks } = await createHostWithManyWalks();
    for (const walk of walks.slice(0, 4)) await sendInvitations(host, walk, userIds);

    server.clock.advanceTime(DAY_MS);

    expect((await sendInvitations(host, walks[4], userIds)).status).toBe(204);
  });
});
