import { DAY_MS } from '@sidelight/contracts';
import { expect, it } from 'vitest';
import { createMessage, emitMessage, fetchMessageBodies } from '../support/chatFactories.ts';
import { createBlock, getRelativeTime } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createChat } from './chatSetup.ts';

const server = setUpTestServer();

/** The walk has ended, because only then does a member whom the host blocked keep their spot. */
async function createChatWithBlock(blockerRole) {
  const chat = await createChat(server, { startAt: getRelativeTime(server, -DAY_MS) });
  await createBlock(server, chat[blockerRole], chat.member);
  return { walk: chat.walk, blocker: chat[blockerRole], blocked: chat.member };
}

it('omits a blocked author from the blocker’s history', async () => {
  const { walk, blocker, blocked } = await createChatWithBlock('otherMember');
  await createMessage(server, walk, blocked, 'Hidden');
  await createMessage(server, walk, blocker, 'Shown');

  expect(await fetchMessageBodies(blocker, walk)).toEqual(['Shown']);
});

it('does not emit a blocked author’s message to the blocker', async () => {
  const { walk, blocker, blocked } = await createChatWithBlock('otherMember');
  const blockerSocket = await connectTestSocket(server, blocker);

  await emitMessage(await connectTestSocket(server, blocked), walk, 'Hidden');
  await emitMessage(blockerSocket, walk, 'Shown');

  expect(blockerSocket.getEvents('chat:message')).toMatchObject([{ body: 'Shown' }]);
});

it('keeps the block silent by still showing the blocker’s messages', async () => {
  const { walk, blocker, blocked } = await createChatWithBlock('otherMember');
  await createMessage(server, walk, blocker, 'Shown');

  expect(await fetchMessageBodies(blocked, walk)).toEqual(['Shown']);
});

it('gives a blocking host a placeholder in the history', async () => {
  const { walk, blocker, blocked } = await createChatWithBlock('host');
  const { id } = await createMessage(server, walk, blocked, 'Hidden');

  const response = await blocker.get(`/walks/${walk.id}/messages`);

  expect(response.body.items).toMatchObject([{ id, status: 'blocked', body: null }]);
});

it('emits a placeholder to a blocking host', async () => {
  const { walk, blocker, blocked } = await createChatWithBlock('host');
  const hostSocket = await connectTestSocket(server, blocker);

  const { id } = await emitMessage(await connectTestSocket(server, blocked), walk, 'Hidden');

  await expect.poll(() => hostSocket.getEvents('chat:message')).toMatchObject([{ id, status: 'blocked', body: null }]);
});

it('lets a blocking host remove the message behind a placeholder', async () => {
  const { walk, blocker, blocked } = await createChatWithBlock('host');
  const { id } = await createMessage(server, walk, blocked, 'Hidden');

  await blocker.delete(`/messages/${id}`);

  expect((await blocker.get(`/walks/${walk.id}/messages`)).body.items).toMatchObject([{ status: 'removed' }]);
});
