import { MINUTE_MS } from '@sidelight/contracts';
import { expect, it } from 'vitest';
import { emitMessage } from '../support/chatFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createChat } from './chatSetup.ts';

// 30 requests a minute correspond to 3 messages.
const server = setUpTestServer({ settings: { userRequestsPerMinute: 30 } });

async function createChatAtLimit() {
  const chat = await createChat(server);
  const socket = await connectTestSocket(server, chat.member);
  for (const body of ['One', 'Two', 'Three']) await emitMessage(socket, chat.walk, body);
  return { ...chat, socket };
}

it('refuses a message over the limit on any socket of the user', async () => {
  const { member, walk } = await createChatAtLimit();

  const result = await emitMessage(await connectTestSocket(server, member), walk, 'Four');

  expect(result.error.code).toBe('RATE_LIMITED');
});

it('accepts messages again after a minute', async () => {
  const { walk, socket } = await createChatAtLimit();

  server.clock.advanceTime(MINUTE_MS);

  expect(await emitMessage(socket, walk, 'Four')).toMatchObject({ sequenceNumber: 4 });
});

it('does not limit the other members', async () => {
  const { otherMember, walk } = await createChatAtLimit();

  const result = await emitMessage(await connectTestSocket(server, otherMember), walk, 'Hello');

  expect(result).toMatchObject({ body: 'Hello' });
});
