import { io } from 'socket.io-client';

const openSockets = [];

/** Connects as `user`. `socket.getEvents(name)` returns the payloads received so far. */
export async function connectTestSocket(server, user) {
  const socket = io(server.baseUrl, {
    auth: { token: user.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  openSockets.push(socket);

  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.getEvents = (name) => events.filter((event) => event.name === name).map((event) => event.payload);

  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return socket;
}

export function closeTestSockets() {
  openSockets.splice(0).forEach((socket) => socket.close());
}
