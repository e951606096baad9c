import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMessage, createNumberedMessages, fetchMessageBodies } from '../support/chatFactories.ts';
import { markAccountDeleted } from '../support/connectionFactories.ts';
import { createParticipation } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createChat } from './chatSetup.ts';

const server = setUpTestServer();

function getSequenceNumbers(page) {
  return page.items.map((message) => message.sequenceNumber);
}

describe('GET /walks/:walkId/messages', () => {
  it('continues below the newest 50 messages with the cursor', async () => {
    const { host, member, walk } = await createChat(server);
    await createNumberedMessages(server, walk, host, 53);
    const { nextCursor } = (await member.get(`/walks/${walk.id}/messages`)).body;

    const response = await member.get(`/walks/${walk.id}/messages?cursor=${nextCursor}`);

    expect(getSequenceNumbers(response.body)).toEqual([3, 2, 1]);
  });

  it('has no cursor when the last page is exactly full', async () => {
    const { host, member, walk } = await createChat(server);
    await createNumberedMessages(server, walk, host, 50);

    expect((await member.get(`/walks/${walk.id}/messages`)).body.nextCursor).toBeNull();
  });

  it('returns the messages after a sequence number', async () => {
    const { host, member, walk } = await createChat(server);
    await createNumberedMessages(server, walk, host, 5);

    const response = await member.get(`/walks/${walk.id}/messages?afterSequenceNumber=2`);

    expect(getSequenceNumbers(response.body)).toEqual([5, 4, 3]);
  });

  it('pages through more than 200 missed messages', async () => {
    const { host, member, walk } = await createChat(server);
    await createNumberedMessages(server, walk, host, 204);
    const path = `/walks/${walk.id}/messages?afterSequenceNumber=2`;
    const { nextCursor } = (await member.get(path)).body;

    const response = await member.get(`${path}&cursor=${nextCursor}`);

    expect(getSequenceNumbers(response.body)).toEqual([4, 3]);
  });

  it('stays readable after a cancellation', async () => {
    const { host, member, walk } = await createChat(server, { status: 'cancelled' });
    await createMessage(server, walk, host, 'Rain all day');

    expect(await fetchMessageBodies(member, walk)).toEqual(['Rain all day']);
  });

  it('shows the author of a deleted account as "Deleted user"', async () => {
    const { host, member, walk } = await createChat(server);
    await createMessage(server, walk, member, 'First walk for me!');
    await markAccountDeleted(server, member);

    const response = await host.get(`/walks/${walk.id}/messages`);

    expect(response.body.items).toMatchObject([{ body: 'First walk for me!', user: { displayName: 'Deleted user' } }]);
  });

  it.each(['requested', 'waitlisted', 'declined', 'withdrawn'])('refuses a %s user', async (state) => {
    const { walk } = await createChat(server);
    const { user } = await createParticipation(server, walk, state);

    const response = await user.get(`/walks/${walk.id}/messages`);

    expect(response.status).toBe(403);
    expect(response.body.code).toBe('NOT_A_MEMBER');
  });

  it.each([
    ['cursor', 'abc'],
    ['cursor', '2147483648'],
    ['cursor', '1&cursor=2'],
    ['afterSequenceNumber', '-1'],
    ['afterSequenceNumber', '1.5'],
  ])('rejects %s=%s', async (name, value) => {
    const { member, walk } = await createChat(server);

    const response = await member.get(`/walks/${walk.id}/messages?${name}=${value}`);

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual({ [name]: 'This position in the chat is not valid.' });
  });
});

describe('DELETE /messages/:messageId', () => {
  it.each(['member', 'host'])('lets the %s remove the member’s message', async (role) => {
    const chat = await createChat(server);
    const { id } = await createMessage(server, chat.walk, chat.member, 'Wrong chat');

    await chat[role].delete(`/messages/${id}`);

    const response = await chat.otherMember.get(`/walks/${chat.walk.id}/messages`);
    expect(response.body.items).toMatchObject([{ id, status: 'removed', body: null }]);
  });

  it('refuses another member', async () => {
    const { member, otherMember, walk } = await createChat(server);
    const { id } = await createMessage(server, walk, member, 'Hello');

    const response = await otherMember.delete(`/messages/${id}`);

    expect(response.status).toBe(403);
    expect(response.body.code).toBe('NOT_THE_AUTHOR');
  });

  it('announces the removal to the members', async () => {
    const { member, otherMember, walk } = await createChat(server);
    const { id } = await createMessage(server, walk, member, 'Hello');
    const socket = await connectTestSocket(server, otherMember);

    await member.delete(`/messages/${id}`);

    await expect.poll(() => socket.getEvents('chat:removed')).toEqual([{ walkId: walk.id, messageId: id }]);
  });

  it('reports an unknown message as missing', async () => {
    const { host } = await createChat(server);

    expect((await host.delete(`/messages/${randomUUID()}`)).body.code).toBe('MESSAGE_NOT_FOUND');
  });
});
