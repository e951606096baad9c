import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { HOUR_MS } from '@sidelight/contracts';
import { expect, it } from 'vitest';
import { createHttpServer } from '../../src/httpServer.ts';

/** Sends one request on a connection that the client never closes. `responseText` resolves when the server closes it. */
async function openConnection(headerLines = 'Connection: keep-alive') {
  const { httpServer, closeHttpServer } = createHttpServer(() => undefined);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const socket = connect(httpServer.address().port, '127.0.0.1');
  socket.write(`GET / HTTP/1.1\r\nHost: localhost\r\n${headerLines}\r\n\r\n`);
  return { httpServer, closeHttpServer, responseText: text(socket) };
}

it('closes a keep-alive connection after the response that was in progress', async () => {
  const { httpServer, closeHttpServer, responseText } = await openConnection();
  const [, response] = await once(httpServer, 'request');

  const shutdown = closeHttpServer(HOUR_MS);
  response.end('Saved');
  await shutdown;

  expect(await responseText).toMatch(/Saved$/);
});

it('closes an upgraded connection whose client does not respond', async () => {
  const { httpServer, closeHttpServer } = await openConnection('Connection: Upgrade\r\nUpgrade: websocket');
  const [, upgradedSocket] = await once(httpServer, 'upgrade');

  await closeHttpServer(HOUR_MS);

  expect(upgradedSocket.destroyed).toBe(true);
});

it('closes an unanswered request after the timeout', async () => {
  const { httpServer, closeHttpServer, responseText } = await openConnection();
  await once(httpServer, 'request');

  await closeHttpServer(0);

  expect(await responseText).toBe('');
});
