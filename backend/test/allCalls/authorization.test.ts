import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { API_CALLS } from './apiCalls.ts';
import { createCallScenario } from './callScenario.ts';
import { sendCall } from './callSender.ts';

const server = setUpTestServer();

const ROLES = [
  'signedOut',
  'stranger',
  'requested',
  'waitlisted',
  'declined',
  'withdrawn',
  'blocked',
  'confirmed',
  'host',
];

/** The status for each of `ROLES`, where 200 stands for any success. */
const STATUSES_BY_ACCESS = {
  anyone: [200, 200, 200, 200, 200, 200, 200, 200, 200],
  signedIn: [401, 200, 200, 200, 200, 200, 200, 200, 200],
  notBlocked: [401, 200, 200, 200, 200, 200, 404, 200, 200],
  notBlockedOrHost: [401, 200, 200, 200, 200, 200, 404, 200, 400],
  newRequester: [401, 200, 409, 409, 409, 200, 404, 409, 409],
  participant: [401, 404, 200, 200, 404, 404, 404, 200, 409],
  member: [401, 403, 403, 403, 403, 403, 404, 200, 200],
  host: [401, 403, 403, 403, 403, 403, 404, 403, 200],
  draftHost: [401, 404, 404, 404, 404, 404, 404, 404, 200],
};

function listRouteNames(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listRouteNames(handle) : [];
  });
}

it('covers every route of the app', () => {
  const coveredNames = API_CALLS.map(({ name }) => name).filter((name) => !name.startsWith('EMIT'));

  expect([...new Set(coveredNames)].sort()).toEqual(listRouteNames(createApp(server.context).router).sort());
});

describe.each(API_CALLS)('$name, open to $access', (call) => {
  const cases = ROLES.map((role, index) => [role, STATUSES_BY_ACCESS[call.access][index]]);

  it.each(cases)('answers %s with %i', async (role, expectedStatus) => {
    const scenario = await createCallScenario(server, role, call);

    const { status } = await sendCall(call, scenario);

    expect(status < 300 ? 200 : status).toBe(expectedStatus);
  });
});

it.each(API_CALLS.filter(({ name }) => name.startsWith('GET')))(
  '$name does not reveal the email address of another user',
  async (call) => {
    const scenario = await createCallScenario(server, 'host', call);

    const response = await sendCall(call, scenario);

    expect(response.text ?? '').not.toContain(scenario.author.email);
  },
);

describe('server events', () => {
  const MEMBER_EVENTS = ['album:changed', 'chat:message', 'chat:removed', 'loc:update', 'walk:changed'];

  /** Causes each server event. Those that are addressed to one user are addressed to `author`. */
  async function causeEveryEvent({ host, author, ids }) {
    const { walkId } = ids;
    const socket = await connectTestSocket(server, author);
    await socket.emitWithAck('chat:send', { walkId, clientId: randomUUID(), body: 'Hello' });
    await socket.emitWithAck('loc:fix', { walkId, lat: 57.7, lng: 11.96, accuracyM: 5, at: new Date().toISOString() });
    await author.delete(`/messages/${ids.messageId}`);
    await host.post(`/photos/${ids.photoId}/comments`, { body: 'Lovely' });
    await host.patch(`/participations/${ids.participationId}`, { checkedIn: true });
    await host.patch(`/walks/${walkId}`, { title: 'Cranes' });
    for (const eventName of [...MEMBER_EVENTS, 'milestone:awarded', 'notification:new']) {
      await expect.poll(() => socket.getEvents(eventName)).not.toEqual([]);
    }
  }

  it.each([
    ['stranger', []],
    ['requested', ['walk:changed']],
    ['waitlisted', ['walk:changed']],
    ['declined', ['walk:changed']],
    ['withdrawn', ['walk:changed']],
    ['blocked', []],
    ['confirmed', MEMBER_EVENTS],
    ['host', MEMBER_EVENTS],
  ])('sends %s only %j', async (role, expectedEventNames) => {
    const scenario = await createCallScenario(server, role);
    const socket = await connectTestSocket(server, scenario.actor);
    const eventNames = new Set();
    socket.onAny((eventName) => eventNames.add(eventName));

    await causeEveryEvent(scenario);
    // A socket delivers in order, so every earlier event has arrived once this one is acknowledged.
    await socket.emitWithAck('chat:send', {});

    expect([...eventNames].sort()).toEqual(expectedEventNames);
  });
});
