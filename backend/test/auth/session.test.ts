import { expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { createTestUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';

const server = setUpTestServer({ settings: { userRequestsPerMinute: 3 } });

it.each([undefined, 'unknown-token'])('rejects a request with the token %s', async (token) => {
  const response = await createApiClient(server, token).get('/me');

  expect(response.status).toBe(401);
});

it('rejects a socket with an unknown token', async () => {
  const connection = connectTestSocket(server, { token: 'unknown-token' });

  await expect(connection).rejects.toMatchObject({ data: { code: 'UNAUTHENTICATED' } });
});

it('rejects the token of a revoked session', async () => {
  const user = await createTestUser(server);
  await user.delete('/auth/session');

  const response = await user.get('/me');

  expect(response.status).toBe(401);
});

it('closes the sockets of a revoked session', async () => {
  const user = await createTestUser(server);
  const socket = await connectTestSocket(server, user);

  await user.delete('/auth/session');

  await expect.poll(() => socket.connected).toBe(false);
});

it('limits requests per user instead of per IP address', async () => {
  const [limitedUser, otherUser] = [await createTestUser(server), await createTestUser(server)];
  await Promise.all([limitedUser.get('/me'), limitedUser.get('/me'), limitedUser.get('/me')]);

  const responses = [await limitedUser.get('/me'), await otherUser.get('/me')];

  expect(responses.map(({ status }) => status)).toEqual([429, 200]);
});
