import { describe, expect, it } from 'vitest';
import {
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  getNotificationKinds,
  TEST_WAYPOINTS,
} from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createDraft } from '../support/walkInput.ts';

const server = setUpTestServer();

describe('POST /walks/:walkId/publish', () => {
  it.each([
    ['30 minutes', '2090-05-01T10:30'],
    ['12 hours', '2090-05-01T22:00'],
  ])('publishes a walk of %s', async (_duration, endAt) => {
    const { host, walk } = await createDraft(server, { startAt: '2090-05-01T10:00', endAt });

    const response = await host.post(`/walks/${walk.id}/publish`);

    expect(response.body.status).toBe('published');
  });

  it.each([
    [{ startAt: 'Choose a start time.' }, { startAt: null }],
    [{ endAt: 'Choose an end time.' }, { endAt: null }],
    [{ startAt: 'The start time must be in the future.' }, { startAt: '2020-05-01T10:00', endAt: '2020-05-01T12:00' }],
    [
      { endAt: 'The end time must be after the start time.' },
      { startAt: '2090-05-01T10:00', endAt: '2090-05-01T10:00' },
    ],
    [
      { endAt: 'A walk needs to last at least 30 minutes.' },
      { startAt: '2090-05-01T10:00', endAt: '2090-05-01T10:29' },
    ],
    [{ endAt: 'A walk can last at most 12 hours.' }, { startAt: '2090-05-01T10:00', endAt: '2090-05-01T22:01' }],
    [{ meetingPoint: 'Choose a meeting point.' }, { meetingPoint: null }],
    [{ route: 'Draw a route with at least 2 points.' }, { route: { waypoints: [] } }],
    [{ route: 'Draw a route with at least 2 points.' }, { route: { waypoints: [TEST_WAYPOINTS[0]] } }],
  ])('rejects an invalid draft with %j', async (expectedErrors, values) => {
    const { host, walk } = await createDraft(server, values);

    const response = await host.post(`/walks/${walk.id}/publish`);

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it('keeps a rejected draft unpublished', async () => {
    const { host, walk } = await createDraft(server, { startAt: '2020-05-01T10:00', endAt: '2020-05-01T12:00' });

    await host.post(`/walks/${walk.id}/publish`).expect(400);

    expect((await host.get(`/walks/${walk.id}`)).body.status).toBe('draft');
  });

  it('accepts a repeated request', async () => {
    const { host, walk } = await createPublishedWalk(server);

    expect((await host.post(`/walks/${walk.id}/publish`)).status).toBe(200);
  });

  it('does not restore a cancelled walk', async () => {
    const { host, walk } = await createPublishedWalk(server, { status: 'cancelled' });

    expect((await host.post(`/walks/${walk.id}/publish`)).body.code).toBe('WALK_CANCELLED');
  });
});

describe('POST /walks/:walkId/cancel', () => {
  it('stores the note', async () => {
    const { host, walk } = await createPublishedWalk(server);

    const response = await host.post(`/walks/${walk.id}/cancel`, { note: ' Storm warning. ' });

    expect(response.body).toMatchObject({ status: 'cancelled', cancellationNote: 'Storm warning.' });
  });

  it('cancels a live walk', async () => {
    const { host, walk } = await createLiveWalk(server);

    expect((await host.post(`/walks/${walk.id}/cancel`)).body.status).toBe('cancelled');
  });

  it.each([
    ['requested', ['walk_cancelled']],
    ['waitlisted', ['walk_cancelled']],
    ['confirmed', ['walk_cancelled']],
    ['declined', []],
    ['withdrawn', []],
  ])('sends a %s user %j', async (state, expectedKinds) => {
    const { host, walk } = await createPublishedWalk(server);
    const { user } = await createParticipation(server, walk, state);

    await host.post(`/walks/${walk.id}/cancel`).expect(200);

    expect(await getNotificationKinds(server, user)).toEqual(expectedKinds);
  });

  it('notifies once for parallel requests', async () => {
    const { host, walk } = await createPublishedWalk(server);
    const { user } = await createParticipation(server, walk, 'confirmed');

    await Promise.all(Array.from({ length: 5 }, () => host.post(`/walks/${walk.id}/cancel`)));

    expect(await getNotificationKinds(server, user)).toEqual(['walk_cancelled']);
  });

  it('announces the cancellation on open sockets', async () => {
    const { host, walk } = await createPublishedWalk(server);
    const { user } = await createParticipation(server, walk, 'requested');
    const socket = await connectTestSocket(server, user);

    await host.post(`/walks/${walk.id}/cancel`);

    await expect.poll(() => socket.getEvents('walk:changed')).toEqual([{ walkId: walk.id }]);
  });

  it.each([
    ['WALK_NOT_PUBLISHED', createDraft],
    ['WALK_ENDED', createEndedWalk],
  ])('responds with %s for a walk that is not active', async (expectedCode, createWalk) => {
    const { host, walk } = await createWalk(server);

    expect((await host.post(`/walks/${walk.id}/cancel`)).body.code).toBe(expectedCode);
  });

  it('rejects a note over 500 characters', async () => {
    const { host, walk } = await createPublishedWalk(server);

    const response = await host.post(`/walks/${walk.id}/cancel`, { note: 'a'.repeat(501) });

    expect(response.body.fieldErrors).toEqual({ note: 'The note can have at most 500 characters.' });
  });
});
