import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

interface TcpProxy {
  /** `targetUrl` with the proxy's address. */
  url: string;
  /** Stops forwarding on the open connections without closing them, as a lost signal does. New connections work. */
  freezeConnections: () => void;
  /** Closes the first connection whose requests from now on match `pattern`, when the target responds to them. */
  dropResponse: (pattern: RegExp) => void;
  stop: () => Promise<void>;
}

interface Connection {
  sockets: Socket[];
  state: 'forwarding' | 'frozen' | 'droppingResponse';
  /** What the client has sent since the call of `dropResponse`. */
  requestText: string;
}

/** Forwards a loopback port to the test's own backend or database, and injects network faults. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const { hostname, port } = new URL(targetUrl);
  const connections = new Set<Connection>();
  let requestPattern: RegExp | undefined;

  function closeConnection(connection: Connection): void {
    connections.delete(connection);
    for (const socket of connection.sockets) socket.destroy();
  }

  function inspectRequest(connection: Connection, chunk: Buffer): void {
    if (!requestPattern) return;
    connection.requestText += chunk.toString();
    if (!requestPattern.test(connection.requestText)) return;
    connection.state = 'droppingResponse';
    requestPattern = undefined;
  }

  function forwardClosure(connection: Connection, source: Socket, destination: Socket): void {
    // Every error is followed by `close`.
    source.on('error', () => undefined);
    source.on('close', () => {
      if (connection.state === 'frozen') return;
      connections.delete(connection);
      destination.destroySoon();
    });
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const targetSocket = connect({ host: hostname, port: Number(port || DEFAULT_POSTGRES_PORT), noDelay: true });
    const connection: Connection = { sockets: [clientSocket, targetSocket], state: 'forwarding', requestText: '' };
    connections.add(connection);

    clientSocket.on('data', (chunk) => {
      if (connection.state === 'frozen') return;
      inspectRequest(connection, chunk);
      targetSocket.write(chunk);
    });
    targetSocket.on('data', (chunk) => {
      if (connection.state === 'forwarding') clientSocket.write(chunk);
      if (connection.state === 'droppingResponse') closeConnection(connection);
    });
    forwardClosure(connection, clientSocket, targetSocket);
    forwardClosure(connection, targetSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    freezeConnections() {
      for (const connection of connections) connection.state = 'frozen';
    },
    dropResponse(pattern) {
      for (const connection of connections) connection.requestText = '';
      requestPattern = pattern;
    },
    async stop() {
      connections.forEach(closeConnection);
      await once(server.close(), 'close');
    },
  };
}
