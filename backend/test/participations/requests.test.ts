import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createBlock,
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
  getNotificationKinds,
} from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createCancelledWalk, createFullWalk } from '../support/walkStates.ts';

const server = setUpTestServer();

const requestSpot = (user, walk) => user.post(`/walks/${walk.id}/participations`);
const withdrawFromWalk = (user, walk) => user.delete(`/walks/${walk.id}/participations/me`);

describe('requesting a spot', () => {
  it('creates a requested participation', async () => {
    const { walk } = await createPublishedWalk(server);
    const user = await createTestUser(server);

    const response = await requestSpot(user, walk);

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      walkId: walk.id,
      userId: user.id,
      state: 'requested',
      checkedIn: false,
      checkedInAt: null,
      requestedAt: expect.any(String),
      decidedAt: null,
      waitlistPosition: null,
    });
  });

  it('notifies the host', async () => {
    const { host, walk } = await createPublishedWalk(server);

    await requestSpot(await createTestUser(server), walk);

    expect(await getNotificationKinds(server, host)).toEqual(['spot_requested']);
  });

  it('announces the change on the host’s socket', async () => {
    const { host, walk } = await createPublishedWalk(server);
    const socket = await connectTestSocket(server, host);

    await requestSpot(await createTestUser(server), walk);

    await expect.poll(() => socket.getEvents('walk:changed')).toEqual([{ walkId: walk.id }]);
  });

  it('joins the end of the waitlist on a full walk', async () => {
    const { walk } = await createFullWalk(server);
    await createParticipation(server, walk, 'waitlisted');

    const response = await requestSpot(await createTestUser(server), walk);

    expect(response.body).toMatchObject({ state: 'waitlisted', waitlistPosition: 2 });
  });

  it('accepts one of several parallel requests by the same user', async () => {
    const { walk } = await createPublishedWalk(server);
    const user = await createTestUser(server);

    const responses = await Promise.all([1, 2, 3].map(() => requestSpot(user, walk)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it.each([
    ['requested', 'ALREADY_PARTICIPATING'],
    ['waitlisted', 'ALREADY_PARTICIPATING'],
    ['confirmed', 'ALREADY_PARTICIPATING'],
    ['declined', 'REQUEST_DECLINED'],
  ])('rejects a user who is %s', async (state, expectedCode) => {
    const { walk } = await createPublishedWalk(server);
    const { user } = await createParticipation(server, walk, state);

    const response = await requestSpot(user, walk);

    expect([response.status, response.body.code]).toEqual([409, expectedCode]);
  });

  it('puts a user who asks again after withdrawing at the end of the waitlist', async () => {
    const { walk } = await createFullWalk(server);
    const { user } = await createParticipation(server, walk, 'withdrawn');
    await createParticipation(server, walk, 'waitlisted');

    const response = await requestSpot(user, walk);

    expect(response.body.waitlistPosition).toBe(2);
  });

  it.each([
    ['live', createLiveWalk, 'REQUESTS_CLOSED'],
    ['ended', createEndedWalk, 'WALK_ENDED'],
    ['cancelled', createCancelledWalk, 'WALK_CANCELLED'],
  ])('rejects a request when the walk is %s', async (_phase, createWalk, expectedCode) => {
    const { walk } = await createWalk(server);

    const response = await requestSpot(await createTestUser(server), walk);

    expect([response.status, response.body.code]).toEqual([409, expectedCode]);
  });

  it('reports another user’s draft as missing', async () => {
    const { walk } = await createPublishedWalk(server, { status: 'draft' });

    const response = await requestSpot(await createTestUser(server), walk);

    expect(response.status).toBe(404);
  });

  it('reports the walk of a host who blocked the user as missing', async () => {
    const { host, walk } = await createPublishedWalk(server);
    const user = await createTestUser(server);
    await createBlock(server, host, user);

    const response = await requestSpot(user, walk);

    expect(response.status).toBe(404);
  });

  it.each([
    ['an unknown', randomUUID(), 404],
    ['a malformed', 'walk-1', 400],
  ])('rejects %s walk id', async (_description, id, expectedStatus) => {
    const response = await requestSpot(await createTestUser(server), { id });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('withdrawing', () => {
  it.each(['requested', 'waitlisted', 'confirmed'])('withdraws a user who is %s', async (state) => {
    const { walk } = await createPublishedWalk(server);
    const { user } = await createParticipation(server, walk, state);

    await withdrawFromWalk(user, walk).expect(204);

    expect((await user.get(`/walks/${walk.id}`)).body.participation.state).toBe('withdrawn');
  });

  it.each([
    ['confirmed', ['participant_withdrew']],
    ['requested', []],
    ['waitlisted', []],
  ])('of a user who is %s sends the host %j', async (state, expectedKinds) => {
    const { host, walk } = await createPublishedWalk(server);
    const { user } = await createParticipation(server, walk, state);

    await withdrawFromWalk(user, walk);

    expect(await getNotificationKinds(server, host)).toEqual(expectedKinds);
  });

  it('moves the rest of the waitlist up', async () => {
    const { walk } = await createFullWalk(server);
    const first = await createParticipation(server, walk, 'waitlisted');
    const second = await createParticipation(server, walk, 'waitlisted');

    await withdrawFromWalk(first.user, walk);

    expect((await second.user.get(`/walks/${walk.id}`)).body.participation.waitlistPosition).toBe(1);
  });

  it('promotes nobody from the waitlist', async () => {
    const { host, walk, member } = await createFullWalk(server);
    await createParticipation(server, walk, 'waitlisted');

    await withdrawFromWalk(member, walk);

    expect((await host.get(`/walks/${walk.id}`)).body).toMatchObject({ confirmedCount: 1, waitlistCount: 1 });
  });

  it('clears the check-in during the walk', async () => {
    const { host, walk } = await createLiveWalk(server);
    const { id, user } = await createParticipation(server, walk, 'confirmed');
    await host.patch(`/participations/${id}`, { checkedIn: true }).expect(200);

    await withdrawFromWalk(user, walk);

    expect((await user.get(`/walks/${walk.id}`)).body.participation.checkedIn).toBe(false);
  });

  it('rejects the host', async () => {
    const { host, walk } = await createPublishedWalk(server);

    const response = await withdrawFromWalk(host, walk);

    expect([response.status, response.body.code]).toEqual([409, 'HOST_CANNOT_WITHDRAW']);
  });

  it.each(['declined', 'withdrawn'])('rejects a user who is %s', async (state) => {
    const { walk } = await createPublishedWalk(server);
    const { user } = await createParticipation(server, walk, state);

    const response = await withdrawFromWalk(user, walk);

    expect([response.status, response.body.code]).toEqual([404, 'PARTICIPATION_NOT_FOUND']);
  });

  it.each([
    ['ended', createEndedWalk, 'WALK_ENDED'],
    ['cancelled', createCancelledWalk, 'WALK_CANCELLED'],
  ])('is rejected when the walk is %s', async (_phase, createWalk, expectedCode) => {
    const { walk } = await createWalk(server);
    const { user } = await createParticipation(server, walk, 'confirmed');

    const response = await withdrawFromWalk(user, walk);

    expect([response.status, response.body.code]).toEqual([409, expectedCode]);
  });
});
