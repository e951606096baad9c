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
import { createCancelledWalk } from '../support/walkStates.ts';

const server = setUpTestServer();

async function createAttendee(state, createWalk = createPublishedWalk) {
  const { host, walk } = await createWalk(server);
  const { id, user } = await createParticipation(server, walk, state);
  return { host, walk, user, path: `/participations/${id}` };
}

async function getHostParticipationPath(host, walk) {
  return `/participations/${(await host.get(`/walks/${walk.id}`)).body.participation.id}`;
}

describe('a decision', () => {
  const TRANSITIONS = [
    ['requested', 'confirmed'],
    ['requested', 'waitlisted'],
    ['requested', 'declined'],
    ['waitlisted', 'confirmed'],
    ['waitlisted', 'declined'],
    ['confirmed', 'waitlisted'],
    ['confirmed', 'declined'],
    ['declined', 'confirmed'],
    ['declined', 'waitlisted'],
  ];

  it.each(TRANSITIONS)('moves a participation from %s to %s', async (previousState, state) => {
    const { host, path } = await createAttendee(previousState);

    const response = await host.patch(path, { state });

    expect(response.body).toMatchObject({ state, decidedAt: expect.any(String) });
  });

  it.each(['confirmed', 'waitlisted', 'declined'])('notifies the user who becomes %s', async (state) => {
    const { host, user, path } = await createAttendee('requested');

    await host.patch(path, { state });

    expect(await getNotificationKinds(server, user)).toEqual([state]);
  });

  it('sends no notification when it repeats the state', async () => {
    const { host, user, path } = await createAttendee('waitlisted');

    await host.patch(path, { state: 'waitlisted' }).expect(200);

    expect(await getNotificationKinds(server, user)).toEqual([]);
  });

  it('appends an earlier request to the end of the waitlist', async () => {
    const { host, walk, path } = await createAttendee('requested');
    await createParticipation(server, walk, 'waitlisted');

    const response = await host.patch(path, { state: 'waitlisted' });

    expect(response.body.waitlistPosition).toBe(2);
  });

  it.each([
    ['requested', 'confirmed', 1],
    ['confirmed', 'waitlisted', 0],
    ['confirmed', 'declined', 0],
  ])('from %s to %s lets an open socket receive %i member events', async (previousState, state, expectedCount) => {
    const { host, walk, user, path } = await createAttendee(previousState);
    const socket = await connectTestSocket(server, user);

    await host.patch(path, { state });
    server.context.realtimePublisher.toWalk(walk.id).emit('test:memberEvent');

    // Events on one socket arrive in order, so the member event cannot arrive after the sentinel.
    server.context.realtimePublisher.toUsers([user.id]).emit('test:sentinel');
    await expect.poll(() => socket.getEvents('test:sentinel')).toHaveLength(1);
    expect(socket.getEvents('test:memberEvent')).toHaveLength(expectedCount);
  });

  it('is rejected from anyone but the host', async () => {
    const { user, path } = await createAttendee('requested');

    const response = await user.patch(path, { state: 'confirmed' });

    expect([response.status, response.body.code]).toEqual([403, 'NOT_THE_HOST']);
  });

  it('is rejected for a user who withdrew', async () => {
    const { host, path } = await createAttendee('withdrawn');

    const response = await host.patch(path, { state: 'confirmed' });

    expect([response.status, response.body.code]).toEqual([409, 'PARTICIPANT_WITHDREW']);
  });

  it('treats a declined user who blocked the host as withdrawn', async () => {
    const { host, user, path } = await createAttendee('declined');
    await createBlock(server, user, host);

    const response = await host.patch(path, { state: 'confirmed' });

    expect([response.status, response.body.code]).toEqual([409, 'PARTICIPANT_WITHDREW']);
  });

  it('is rejected for the host’s own spot', async () => {
    const { host, walk } = await createPublishedWalk(server);

    const response = await host.patch(await getHostParticipationPath(host, walk), { state: 'declined' });

    expect([response.status, response.body.code]).toEqual([409, 'HOST_CANNOT_WITHDRAW']);
  });

  it.each([
    ['live', createLiveWalk, 200],
    ['ended', createEndedWalk, 409],
    ['cancelled', createCancelledWalk, 409],
  ])('is allowed only before the walk is over: %s', async (_phase, createWalk, expectedStatus) => {
    const { host, path } = await createAttendee('requested', createWalk);

    const response = await host.patch(path, { state: 'confirmed' });

    expect(response.status).toBe(expectedStatus);
  });

  it('clears the check-in of a user who loses their spot', async () => {
    const { host, path } = await createAttendee('confirmed', createLiveWalk);
    await host.patch(path, { checkedIn: true }).expect(200);

    const response = await host.patch(path, { state: 'waitlisted' });

    expect(response.body).toMatchObject({ checkedIn: false, checkedInAt: null });
  });
});

describe('a check-in', () => {
  it('is recorded during the live window', async () => {
    const { host, path } = await createAttendee('confirmed', createLiveWalk);

    const response = await host.patch(path, { checkedIn: true });

    expect(response.body).toMatchObject({ checkedIn: true, checkedInAt: expect.any(String) });
  });

  it('is possible for the host’s own spot', async () => {
    const { host, walk } = await createLiveWalk(server);

    const response = await host.patch(await getHostParticipationPath(host, walk), { checkedIn: true });

    expect(response.body.checkedIn).toBe(true);
  });

  it('keeps its time when it is repeated', async () => {
    const { host, path } = await createAttendee('confirmed', createLiveWalk);
    const firstResponse = await host.patch(path, { checkedIn: true }).expect(200);
    server.clock.advanceTime(60_000);

    const response = await host.patch(path, { checkedIn: true });

    expect(response.body.checkedInAt).toBe(firstResponse.body.checkedInAt);
  });

  it('can be removed', async () => {
    const { host, path } = await createAttendee('confirmed', createLiveWalk);
    await host.patch(path, { checkedIn: true }).expect(200);

    const response = await host.patch(path, { checkedIn: false });

    expect(response.body).toMatchObject({ checkedIn: false, checkedInAt: null });
  });

  it.each([
    ['upcoming', createPublishedWalk, 'WALK_NOT_LIVE'],
    ['ended', createEndedWalk, 'WALK_ENDED'],
    ['cancelled', createCancelledWalk, 'WALK_CANCELLED'],
  ])('is rejected when the walk is %s', async (_phase, createWalk, expectedCode) => {
    const { host, path } = await createAttendee('confirmed', createWalk);

    const response = await host.patch(path, { checkedIn: true });

    expect([response.status, response.body.code]).toEqual([409, expectedCode]);
  });

  it.each([
    ['host', 1],
    ['attendee', 1],
    ['member', 0],
  ])('sends the %s %i walk:changed events', async (role, expectedCount) => {
    const member = await createTestUser(server);
    const { host, walk } = await createLiveWalk(server, { members: [member] });
    const { id, user: attendee } = await createParticipation(server, walk, 'confirmed');
    const socket = await connectTestSocket(server, { host, attendee, member }[role]);

    await host.patch(`/participations/${id}`, { checkedIn: true });

    // An acknowledgement arrives after every event that was emitted before it.
    await socket.emitWithAck('loc:fix', {});
    expect(socket.getEvents('walk:changed')).toHaveLength(expectedCount);
  });

  it('is rejected for a user without a spot', async () => {
    const { host, path } = await createAttendee('waitlisted', createLiveWalk);

    const response = await host.patch(path, { checkedIn: true });

    expect([response.status, response.body.code]).toEqual([409, 'NOT_CONFIRMED']);
  });

  it('is rejected from anyone but the host', async () => {
    const { user, path } = await createAttendee('confirmed', createLiveWalk);

    const response = await user.patch(path, { checkedIn: true });

    expect([response.status, response.body.code]).toEqual([403, 'NOT_THE_HOST']);
  });
});

it.each([
  [undefined, 'body'],
  [{}, 'body'],
  [{ state: 'confirmed', checkedIn: true }, 'body'],
  [{ state: 'withdrawn' }, 'state'],
  [{ state: null }, 'state'],
  [{ checkedIn: 'yes' }, 'checkedIn'],
])('rejects the update %j at the field %s', async (body, expectedField) => {
  const { host, path } = await createAttendee('requested');

  const response = await host.patch(path, body);

  expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [expectedField]]);
});

it('reports an unknown participation as missing', async () => {
  const user = await createTestUser(server);

  const response = await user.patch(`/participations/${randomUUID()}`, { state: 'confirmed' });

  expect([response.status, response.body.code]).toEqual([404, 'PARTICIPATION_NOT_FOUND']);
});
