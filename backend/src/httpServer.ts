import { createServer, type RequestListener, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { SECOND_MS } from '@sidelight/contracts';

/** Exceeds the usual 60 s of a reverse proxy, so that the proxy never reuses a connection that is being closed. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

interface ClosableHttpServer {
  httpServer: Server;
  /** Stops listening, and resolves when the requests in progress have finished or `timeoutMs` has passed. */
  closeHttpServer: (timeoutMs: number) => Promise<void>;
}

export function createHttpServer(requestListener: RequestListener): ClosableHttpServer {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, requestListener);

  // `closeAllConnections` skips upgraded sockets, and a WebSocket waits 30 s for an unreachable phone's close frame.
  const upgradedSockets = new Set<Duplex>();
  httpServer.on('upgrade', (_request, socket) => {
    upgradedSockets.add(socket);
    socket.once('close', () => upgradedSockets.delete(socket));
  });

  function closeIdleConnections(): void {
    httpServer.closeIdleConnections();
    for (const socket of upgradedSockets) socket.destroy();
  }

  async function closeHttpServer(timeoutMs: number): Promise<void> {
    // `close` ends only the connections that are idle when it is called.
    const idleCheckTimer = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
    await new Promise((resolve) => httpServer.close(resolve));
    clearInterval(idleCheckTimer);
    clearTimeout(timeoutTimer);
  }

  return { httpServer, closeHttpServer };
}
