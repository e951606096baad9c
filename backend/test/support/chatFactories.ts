import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../src/database/pool.ts';
import { insertMessage } from '../../src/models/message.model.ts';
import { insertNotifications } from '../../src/models/notification.model.ts';

/** Saves a message without emitting an event or a notification. */
export function createMessage(server, walk, author, body, sentAt = server.clock.getCurrentTime()) {
  const input = { walkId: walk.id, clientId: randomUUID(), body };
  return runInTransaction(server.databasePool, (client) => insertMessage(client, author.id, input, sentAt));
}

/** Saves "Message 1" to "Message <messageCount>". */
export async function createNumberedMessages(server, walk, author, messageCount) {
  for (let number = 1; number <= messageCount; number += 1) {
    await createMessage(server, walk, author, `Message ${number}`);
  }
}

/** Saves a notification without delivering it, and returns its id. */
export async function createNotification(server, user, notification) {
  const createdAt = server.clock.getCurrentTime();
  const [id] = await insertNotifications(server.databasePool, [user.id], { createdAt, ...notification });
  return id;
}

/** Emits `chat:send` and resolves with its acknowledgement. */
export function emitMessage(socket, walk, body, clientId = randomUUID()) {
  return socket.emitWithAck('chat:send', { walkId: walk.id, clientId, body });
}

/** The bodies on the newest page as `user` sees them, oldest first. */
export async function fetchMessageBodies(user, walk) {
  const response = await user.get(`/walks/${walk.id}/messages`).expect(200);
  return response.body.items.map((message) => message.body).reverse();
}
