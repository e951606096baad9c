import { expect, it } from 'vitest';
import { createMessage, createNumberedMessages } from '../support/chatFactories.ts';
import { createBlock, createTestUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createChat } from './chatSetup.ts';

const server = setUpTestServer();

async function createChatWithThreeUnread() {
  const chat = await createChat(server);
  await createNumberedMessages(server, chat.walk, chat.host, 3);
  return chat;
}

function putReadPosition(user, walk, sequenceNumber) {
  return user.put(`/walks/${walk.id}/read-position`, { sequenceNumber });
}

async function fetchUnreadCount(user, walk) {
  return (await user.get(`/walks/${walk.id}`)).body.unreadMessageCount;
}

it('counts the messages after the read position', async () => {
  const { member, walk } = await createChatWithThreeUnread();

  await putReadPosition(member, walk, 1);

  expect(await fetchUnreadCount(member, walk)).toBe(2);
});

it('stops counting at 100', async () => {
  const { host, member, walk } = await createChat(server);

  await createNumberedMessages(server, walk, host, 101);

  expect(await fetchUnreadCount(member, walk)).toBe(100);
});

it('never moves the read position backwards', async () => {
  const { member, walk } = await createChatWithThreeUnread();
  await putReadPosition(member, walk, 3);

  await putReadPosition(member, walk, 1);

  expect((await member.get(`/walks/${walk.id}/messages`)).body.readSequenceNumber).toBe(3);
});

it('does not mark future messages as read', async () => {
  const { host, member, walk } = await createChatWithThreeUnread();
  await putReadPosition(member, walk, 999);

  await createMessage(server, walk, host, 'One more');

  expect(await fetchUnreadCount(member, walk)).toBe(1);
});

it('does not count own messages', async () => {
  const { host, walk } = await createChatWithThreeUnread();

  expect(await fetchUnreadCount(host, walk)).toBe(0);
});

it('does not count a removed message', async () => {
  const { host, member, walk } = await createChatWithThreeUnread();
  const { id } = await createMessage(server, walk, host, 'Wrong chat');

  await host.delete(`/messages/${id}`);

  expect(await fetchUnreadCount(member, walk)).toBe(3);
});

it('does not count a blocked author', async () => {
  const { member, otherMember, walk } = await createChatWithThreeUnread();
  await createMessage(server, walk, otherMember, 'Hidden');

  await createBlock(server, member, otherMember);

  expect(await fetchUnreadCount(member, walk)).toBe(3);
});

it('refuses a read position from a non-member', async () => {
  const { walk } = await createChat(server);

  expect((await putReadPosition(await createTestUser(server), walk, 1)).body.code).toBe('NOT_A_MEMBER');
});

it.each([undefined, -1, 1.5, 2 ** 31, '1'])('rejects the sequenceNumber %s', async (sequenceNumber) => {
  const { member, walk } = await createChat(server);

  const response = await putReadPosition(member, walk, sequenceNumber);

  expect(response.body.fieldErrors).toEqual({ sequenceNumber: 'This position in the chat is not valid.' });
});
