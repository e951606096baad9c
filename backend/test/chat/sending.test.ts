import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@sidelight/contracts';
import { describe, expect, it } from 'vitest';
import { createMessage, emitMessage, fetchMessageBodies } from '../support/chatFactories.ts';
import { createParticipation, createTestUser, getRelativeTime } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createChat } from './chatSetup.ts';

const server = setUpTestServer();

async function connectToChat(walkOptions) {
  const chat = await createChat(server, walkOptions);
  return { ...chat, socket: await connectTestSocket(server, chat.member) };
}

function getReceivedBodies(socket) {
  return socket.getEvents('chat:message').map((message) => message.body);
}

describe('chat:send', () => {
  it('acknowledges with the saved message', async () => {
    const { member, walk, socket } = await connectToChat();
    const clientId = randomUUID();

    const message = await emitMessage(socket, walk, ' On my way\r\nTwo minutes ', clientId);

    expect(message).toEqual({
      id: expect.any(String),
      walkId: walk.id,
      userId: member.id,
      user: { id: member.id, displayName: 'Maya Okafor', avatarUrl: null, isDeleted: false },
      clientId,
      sequenceNumber: 1,
      status: 'visible',
      body: 'On my way\nTwo minutes',
      sentAt: expect.any(String),
    });
  });

  it('broadcasts the message to the other members', async () => {
    const { host, walk, socket } = await connectToChat();
    const hostSocket = await connectTestSocket(server, host);

    const message = await emitMessage(socket, walk, 'Hello');

    await expect.poll(() => hostSocket.getEvents('chat:message')).toEqual([message]);
  });

  it('does not broadcast to a waitlisted user', async () => {
    const { walk, socket } = await connectToChat();
    const { user } = await createParticipation(server, walk, 'waitlisted');
    const waitlistedSocket = await connectTestSocket(server, user);

    await emitMessage(socket, walk, 'Members only');
    // A socket receives in order, so a broadcast would arrive before this acknowledgement.
    await emitMessage(waitlistedSocket, walk, 'Refused');

    expect(getReceivedBodies(waitlistedSocket)).toEqual([]);
  });

  it.each([
    ['during', -HOUR_MS],
    ['long after', -400 * DAY_MS],
  ])('accepts a message %s the walk', async (_phase, startOffsetMs) => {
    const { walk, socket } = await connectToChat({ startAt: getRelativeTime(server, startOffsetMs) });

    expect(await emitMessage(socket, walk, 'Hello')).toMatchObject({ body: 'Hello' });
  });

  it('keeps the order of messages that a socket emits without waiting', async () => {
    const { member, walk, socket } = await connectToChat();

    await Promise.all(['A', 'B', 'C', 'D', 'E', 'F'].map((body) => emitMessage(socket, walk, body)));

    expect(await fetchMessageBodies(member, walk)).toEqual(['A', 'B', 'C', 'D', 'E', 'F']);
  });

  it('numbers concurrent messages of different members without gaps', async () => {
    const { host, member, otherMember, walk } = await createChat(server);
    const sockets = await Promise.all([host, member, otherMember].map((user) => connectTestSocket(server, user)));

    const messages = await Promise.all([...sockets, ...sockets].map((socket) => emitMessage(socket, walk, 'Here')));

    expect(messages.map((message) => message.sequenceNumber).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('counts the length in code points', async () => {
    const { walk, socket } = await connectToChat();

    expect(await emitMessage(socket, walk, '📷'.repeat(2000))).toMatchObject({ sequenceNumber: 1 });
  });
});

describe('refusals', () => {
  it.each(['requested', 'waitlisted', 'declined', 'withdrawn'])('refuses a %s user', async (state) => {
    const { walk } = await createChat(server);
    const { user } = await createParticipation(server, walk, state);

    const result = await emitMessage(await connectTestSocket(server, user), walk, 'Hello');

    expect(result.error.code).toBe('NOT_A_MEMBER');
  });

  it('refuses a member who left after connecting', async () => {
    const { member, walk, socket } = await connectToChat();
    await member.delete(`/walks/${walk.id}/participations/me`);

    expect((await emitMessage(socket, walk, 'Hello')).error.code).toBe('NOT_A_MEMBER');
  });

  it.each([
    ['cancelled', 'WALK_CANCELLED'],
    ['draft', 'WALK_NOT_PUBLISHED'],
  ])('refuses a message on a %s walk', async (status, expectedCode) => {
    const { host, walk } = await createChat(server, { status });

    const result = await emitMessage(await connectTestSocket(server, host), walk, 'Hello');

    expect(result.error.code).toBe(expectedCode);
  });

  it('refuses an unknown walk', async () => {
    const { socket } = await connectToChat();

    expect((await emitMessage(socket, { id: randomUUID() }, 'Hello')).error.code).toBe('WALK_NOT_FOUND');
  });

  it.each([
    ['a blank body', { body: ' \n ' }, { body: 'A message can’t be empty.' }],
    ['a long body', { body: 'a'.repeat(2001) }, { body: 'A message can have at most 2000 characters.' }],
    ['a NUL', { body: 'a\0b' }, { body: 'A message contains a character that can’t be saved.' }],
    ['a numeric body', { body: 7 }, { body: 'A message must be text.' }],
    ['a malformed walkId', { walkId: '7' }, { walkId: 'This id is not valid.' }],
    ['a missing clientId', { clientId: undefined }, { clientId: 'This id is not valid.' }],
  ])('names the field for %s', async (_description, overrides, expectedFieldErrors) => {
    const socket = await connectTestSocket(server, await createTestUser(server));
    const input = { walkId: randomUUID(), clientId: randomUUID(), body: 'Hello', ...overrides };

    const result = await socket.emitWithAck('chat:send', input);

    expect(result.error.fieldErrors).toEqual(expectedFieldErrors);
  });

  it('refuses a payload that is not an object', async () => {
    const { socket } = await connectToChat();

    expect((await socket.emitWithAck('chat:send', null)).error.code).toBe('VALIDATION_FAILED');
  });
});

describe('de-duplication', () => {
  it('acknowledges a resend with the same id after the first acknowledgement was lost', async () => {
    const { member, walk, socket } = await connectToChat();
    const clientId = randomUUID();
    socket.emit('chat:send', { walkId: walk.id, clientId, body: 'Hello' });
    await expect.poll(() => fetchMessageBodies(member, walk)).toEqual(['Hello']);
    socket.close();

    const message = await emitMessage(await connectTestSocket(server, member), walk, 'Hello', clientId);

    expect((await member.get(`/walks/${walk.id}/messages`)).body.items).toEqual([message]);
  });

  it('saves one message for concurrent resends on different sockets', async () => {
    const { member, walk } = await createChat(server);
    const sockets = await Promise.all(Array.from({ length: 5 }, () => connectTestSocket(server, member)));
    const clientId = randomUUID();

    const messages = await Promise.all(sockets.map((socket) => emitMessage(socket, walk, 'Hello', clientId)));

    expect(messages.map((message) => message.sequenceNumber)).toEqual([1, 1, 1, 1, 1]);
  });

  it('does not broadcast a resend', async () => {
    const { walk, socket } = await connectToChat();
    const { clientId } = await emitMessage(socket, walk, 'Hello');

    await emitMessage(socket, walk, 'Hello', clientId);

    expect(getReceivedBodies(socket)).toEqual(['Hello']);
  });

  it('acknowledges a resend after the walk was cancelled', async () => {
    const { member, walk, socket } = await connectToChat({ status: 'cancelled' });
    const message = await createMessage(server, walk, member, 'Hello');

    expect(await emitMessage(socket, walk, 'Hello', message.clientId)).toEqual(message);
  });

  it('does not restore a removed message', async () => {
    const { host, walk, socket } = await connectToChat();
    const { id, clientId } = await emitMessage(socket, walk, 'Hello');
    await host.delete(`/messages/${id}`);

    expect(await emitMessage(socket, walk, 'Hello', clientId)).toMatchObject({ id, status: 'removed', body: null });
  });

  it('scopes a clientId to its author', async () => {
    const { host, walk, socket } = await connectToChat();
    const { clientId } = await createMessage(server, walk, host, 'From the host');

    await emitMessage(socket, walk, 'From a member', clientId);

    expect(await fetchMessageBodies(host, walk)).toEqual(['From the host', 'From a member']);
  });
});
